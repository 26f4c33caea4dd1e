import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../../../constants/colors';

/** Darkens its parent towards `edge`, which is 'top' or 'bottom'. */
export const EdgeGradient = ({ edge, height, opacity = 1 }) => {
  const id = `${edge}EdgeGradient`;
  const [startY, endY] = edge === 'top' ? [0, 1] : [1, 0];
  return (
    <View style={[styles.gradient, styles[edge], { height }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1={0} y1={startY} x2={0} y2={endY}>
            <Stop
              offset={0}
              stopColor={colors.brandDark}
              stopOpacity={opacity}
            />
            <Stop offset={1} stopColor={colors.brandDark} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  gradient: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  top: { top: 0 },
  bottom: { bottom: 0 },
});
