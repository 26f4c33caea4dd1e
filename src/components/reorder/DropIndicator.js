import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius } from '../../constants/spacing';

const THICKNESS = 3;

/** Marks the drop target in a row: a line that starts at `indent`, or an outline around a group. */
export const DropIndicator = ({ edge, indent }) => (
  <View
    style={
      edge === 'outline'
        ? [StyleSheet.absoluteFill, styles.outline]
        : [styles.line, styles[edge], { left: indent }]
    }
  />
);

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    right: 0,
    height: THICKNESS,
    borderRadius: radius.pill,
    backgroundColor: colors.brandMid,
    pointerEvents: 'none',
  },
  top: { top: 0 },
  bottom: { bottom: 0 },
  outline: {
    borderWidth: THICKNESS,
    borderColor: colors.brandMid,
    borderRadius: radius.card,
    pointerEvents: 'none',
  },
});
