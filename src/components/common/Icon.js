import { MaterialIcons } from '@react-native-vector-icons/material-icons/static';
import { colors } from '../../constants/colors';

/** A decorative Material icon. `color` is a key or a value of `colors`. */
export const Icon = ({ name, size = 24, color = 'brand', style }) => (
  <MaterialIcons
    aria-hidden
    name={name}
    size={size}
    color={colors[color] ?? color}
    style={style}
  />
);
