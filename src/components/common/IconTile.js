import { StyleSheet, View } from 'react-native';
import { tones } from '../../constants/colors';
import { sizes } from '../../constants/spacing';
import { Icon } from './Icon';

export const IconTile = ({
  icon,
  tone = 'brand',
  size = sizes.iconTile,
  round = false,
}) => (
  <View
    style={[
      styles.tile,
      {
        width: size,
        height: size,
        borderRadius: size * (round ? 0.5 : 0.28),
        backgroundColor: tones[tone].background,
      },
    ]}
  >
    <Icon
      name={icon}
      size={Math.round(size * (round ? 0.46 : 0.55))}
      color={tones[tone].foreground}
    />
  </View>
);

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
