import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, sizes } from '../../constants/spacing';
import { Text } from '../common';

const isLetter = character =>
  character.toLowerCase() !== character.toUpperCase();

const getInitials = name => {
  const firstCharacters = name
    .split(/\s+/)
    .filter(Boolean)
    .map(word => [...word][0]);
  return (
    firstCharacters.filter(isLetter).slice(0, 2).join('').toUpperCase() ||
    firstCharacters[0]
  );
};

export const ContactAvatar = ({ name }) => (
  <View style={styles.avatar} aria-hidden>
    <Text variant="captionStrong" color="brand" allowFontScaling={false}>
      {getInitials(name)}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  avatar: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.brandTint,
  },
});
