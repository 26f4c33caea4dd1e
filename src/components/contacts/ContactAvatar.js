import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, sizes } from '../../constants/spacing';
import { Text } from '../common';

const isUpperCase = character => character !== character.toLowerCase();

const getInitials = name => {
  const firstCharacters = name
    .trim()
    .split(/\s+/)
    .map(word => [...word][0] ?? '');
  return (
    firstCharacters.filter(isUpperCase).slice(0, 2).join('') ||
    firstCharacters[0].toUpperCase()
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
