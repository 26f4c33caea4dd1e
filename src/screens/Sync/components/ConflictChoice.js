import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../../components/cards';
import {
  Icon,
  SectionHeader,
  Stack,
  Text,
  Touchable,
} from '../../../components/common';
import { MediaImage } from '../../../components/media/MediaImage';
import { colors } from '../../../constants/colors';
import { spacing } from '../../../constants/spacing';
import { getFieldLabel } from '../../../features/sync/fieldDescriptions';
import { useFieldText } from '../useFieldText';

const EMPTY_TEXT = 'Left empty';

const VersionOption = ({ source, fieldValue, isSelected, onPress }) => {
  const text = useFieldText(fieldValue);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={`${source}: ${text || EMPTY_TEXT}`}
      style={[styles.option, isSelected && styles.selected]}
      pressedStyle={styles.selected}
      onPress={onPress}
    >
      <Icon
        name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
        color={isSelected ? 'brand' : 'textSecondary'}
      />
      <Stack gap={0} style={styles.texts}>
        <Text variant="caption" color="textSecondary">
          {source}
        </Text>
        <Text
          variant={text ? 'bodyMedium' : 'body'}
          color={text ? 'text' : 'textSecondary'}
        >
          {text || EMPTY_TEXT}
        </Text>
      </Stack>
      {fieldValue.field === 'logoUrl' && Boolean(text) && (
        <MediaImage
          url={fieldValue.value}
          resizeMode="contain"
          style={styles.logo}
        />
      )}
    </Touchable>
  );
};

/** Shows both values of a conflict. `choice` is 'local', 'server' or undefined. */
export const ConflictChoice = ({ entityType, conflict, choice, onChange }) => {
  const { field, localValue, serverValue } = conflict;
  const label = getFieldLabel(entityType, field);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <SectionHeader title={label} />
      <ListCard>
        <VersionOption
          source="This phone"
          fieldValue={{ entityType, field, value: localValue }}
          isSelected={choice === 'local'}
          onPress={() => onChange('local')}
        />
        <VersionOption
          source="Other device"
          fieldValue={{ entityType, field, value: serverValue }}
          isSelected={choice === 'server'}
          onPress={() => onChange('server')}
        />
      </ListCard>
    </View>
  );
};

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  selected: { backgroundColor: colors.brandTint },
  texts: { flex: 1 },
  logo: { width: 72, height: 48 },
});
