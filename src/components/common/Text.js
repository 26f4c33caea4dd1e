import { Text as NativeText } from 'react-native';
import { colors } from '../../constants/colors';
import { MAX_FONT_SCALE, typography } from '../../constants/fonts';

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
      style,
    ]}
    {...props}
  />
);
