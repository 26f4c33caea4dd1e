import Svg, { Path } from 'react-native-svg';
import { colors } from '../../constants/colors';

const OUTLINES = {
  rectangle: 'M2 6H26V22H2Z',
  triangle: 'M3 23L14 4L25 23Z',
  circle: 'M4 14a10 10 0 1 0 20 0a10 10 0 1 0 -20 0Z',
  trapezoid: 'M2 22L8 6H20L26 22Z',
  cuboid: 'M3 10H19V24H3ZM3 10L9 4H25V18L19 24M19 10L25 4',
  cylinder: 'M5 7a9 3.5 0 1 0 18 0a9 3.5 0 1 0 -18 0V21a9 3.5 0 0 0 18 0V7',
};

export const ShapeIcon = ({ shape, size = 28, color = 'brand' }) => (
  <Svg width={size} height={size} viewBox="0 0 28 28" aria-hidden>
    <Path
      d={OUTLINES[shape]}
      fill="none"
      stroke={colors[color]}
      strokeWidth={2}
      strokeLinejoin="round"
    />
  </Svg>
);
