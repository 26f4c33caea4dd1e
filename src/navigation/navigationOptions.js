import { DefaultTheme } from '@react-navigation/native';
import { colors } from '../constants/colors';

export const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.brand,
    background: colors.background,
  },
};

/** Screens draw their own top bar. */
export const STACK_SCREEN_OPTIONS = {
  headerShown: false,
  cardStyle: { flex: 1 },
};
