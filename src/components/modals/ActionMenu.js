import { StyleSheet } from 'react-native';
import { ListRow } from '../cards';
import { Sheet } from './Sheet';

const getRowAppearance = ({ disabled, destructive, tone }) => {
  if (disabled) {
    // Gray instead of translucent, so that a reason in the subtitle stays legible.
    return { tone: 'neutral', titleColor: 'placeholder', disabledStyle: null };
  }
  return destructive ? { tone: 'danger', titleColor: 'danger' } : { tone };
};

/** A sheet of `actions` that closes when one is chosen. Falsy entries are skipped. */
export const ActionMenu = ({
  title = 'Actions',
  actions,
  onClose,
  ...props
}) => (
  <Sheet
    title={title}
    contentStyle={styles.content}
    onClose={onClose}
    {...props}
  >
    {actions.filter(Boolean).map(action => (
      <ListRow
        key={action.label}
        dense
        icon={action.icon}
        {...getRowAppearance(action)}
        title={action.label}
        subtitle={action.subtitle}
        label={action.label}
        accessibilityHint={action.subtitle}
        disabled={action.disabled}
        onPress={() => {
          onClose();
          action.onPress();
        }}
      />
    ))}
  </Sheet>
);

const styles = StyleSheet.create({
  content: { gap: 0, paddingHorizontal: 0 },
});
