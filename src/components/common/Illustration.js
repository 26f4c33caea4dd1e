import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors } from '../../constants/colors';
import { recordDrawings } from './illustrations/recordDrawings';
import { statusDrawings } from './illustrations/statusDrawings';

const DRAWINGS = { ...recordDrawings, ...statusDrawings };

export const Illustration = ({ name, width = 180 }) => (
  <View aria-hidden>
    <Svg width={width} height={width * 0.8} viewBox="0 0 160 128">
      <Circle cx={80} cy={64} r={60} fill={colors.brandTint} />
      <G
        fill="none"
        stroke={colors.brand}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M4 112h5M15 112h130M151 112h5" stroke={colors.onBrandMuted} />
        {DRAWINGS[name]}
      </G>
    </Svg>
  </View>
);
