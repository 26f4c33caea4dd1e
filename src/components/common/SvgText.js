import { Text } from 'react-native-svg';

/** On iOS, SVG text takes only the family from a PostScript name, and the face from `fontWeight`. */
export const SvgText = ({ fontFamily, ...props }) => (
  <Text
    fontFamily={fontFamily}
    fontWeight={fontFamily.endsWith('-Bold') ? 'bold' : 'normal'}
    {...props}
  />
);
