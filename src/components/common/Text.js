import { Text as NativeText } from 'react-native';
import { colors } from '../../constants/colors';
import { MAX_FONT_SCALE, typography } from '../../constants/fonts';

// A fixed line height doesn't shrink with the font. If rounding makes the frame
// slightly lower than it, no font size fits, and iOS falls back to 4 points.
const AUTOMATIC_LINE_HEIGHT = { lineHeight: null };

/** `variant` is a key of `typography`; `color` is a key or a value of `colors`. */
export const Text = ({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}) => (
  <NativeText
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    style={[
      typography[variant],
      { color: colors[color] ?? color, textAlign: align },
      props.adjustsFontSizeToFit && AUTOMATIC_LINE_HEIGHT,
      style,
    ]}
    {...props}
  />
);
