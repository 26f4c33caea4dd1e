import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/cards';
import { IconTile, Row, SectionHeader, Text } from '../../../components/common';
import { spacing } from '../../../constants/spacing';

const TILES = [
  { label: 'Time', icon: 'schedule', route: 'Time' },
  { label: 'Sites', icon: 'home-work', route: 'Sites' },
  {
    label: 'Payments',
    icon: 'payments',
    route: 'Payments',
    params: { tab: 'open' },
  },
  {
    label: 'Dunning',
    icon: 'notifications-active',
    route: 'Payments',
    params: { tab: 'dunning' },
  },
  { label: 'Accounting', icon: 'account-balance', route: 'Accounting' },
  { label: 'Bills', icon: 'receipt-long', route: 'Bills' },
  { label: 'Showroom', icon: 'collections', route: 'Showroom' },
  { label: 'Sample projects', icon: 'bookmarks', route: 'SampleProjects' },
];

export const BusinessGrid = () => {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title="Business" />
      <Row gap="sm" align="stretch" wrap>
        {TILES.map(({ label, icon, route, params }) => (
          <Card
            key={label}
            label={label}
            style={styles.tile}
            onPress={() => navigation.navigate(route, params)}
          >
            <IconTile icon={icon} />
            <Text
              variant="chip"
              maxFontSizeMultiplier={1.1}
              style={styles.label}
            >
              {label}
            </Text>
          </Card>
        ))}
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    flexBasis: '40%',
    flexGrow: 1,
    gap: spacing.sm,
    padding: spacing.md,
  },
  label: { flex: 1 },
});
