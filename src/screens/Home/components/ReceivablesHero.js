import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { HeroFigure } from '../../../components/cards';
import { ProgressBar, Text } from '../../../components/common';
import { spacing } from '../../../constants/spacing';
import { useFormat } from '../../../context/FormatContext';
import { selectReceivablesSummary } from '../../../features/documents/documentsSelectors';
import { useIsCollectionLoading } from '../../../features/records/recordsHooks';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { useToday } from '../../../hooks/useToday';
import { toDecimal } from '../../../utils/decimal';

export const ReceivablesHero = () => {
  const today = useToday();
  const { formatMoney } = useFormat();
  const navigation = useNavigation();
  const { openTotal, overdueTotal, onTimeTotal } = useFocusedSelector(state =>
    selectReceivablesSummary(state, today),
  );
  const isLoading = useIsCollectionLoading('document');
  const hasReceivables = toDecimal(openTotal).gt(0);

  if (isLoading) {
    return (
      <HeroFigure
        label="Waiting to be paid"
        value="–"
        caption="Loading your invoices"
      />
    );
  }

  return (
    <HeroFigure
      label="Waiting to be paid"
      value={formatMoney(openTotal)}
      caption={hasReceivables ? undefined : 'No unpaid invoices'}
      onPress={() => navigation.navigate('Payments', { tab: 'open' })}
    >
      {hasReceivables && (
        <>
          <ProgressBar
            onBrand
            label="Overdue share"
            progress={toDecimal(overdueTotal).div(openTotal).toNumber()}
          />
          <View style={styles.legend}>
            <Text variant="caption" color="onBrandMuted">
              <Text variant="captionStrong" color="accent">
                {formatMoney(overdueTotal)}
              </Text>{' '}
              overdue
            </Text>
            <Text variant="caption" color="onBrandMuted">
              {formatMoney(onTimeTotal)} not overdue
            </Text>
          </View>
        </>
      )}
    </HeroFigure>
  );
};

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
