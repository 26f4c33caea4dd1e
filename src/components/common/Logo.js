import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { colors } from '../../constants/colors';

const BAR_WIDTHS = [36, 24, 12];

export const Logo = ({ size = 48 }) => (
  <View aria-hidden>
    <Svg width={size} height={size} viewBox="0 0 48 48">
      {BAR_WIDTHS.map((width, index) => (
        <Rect
          key={width}
          x={6}
          y={8 + index * 11.5}
          width={width}
          height={9}
          rx={2}
          fill={colors.accent}
        />
      ))}
    </Svg>
  </View>
);
