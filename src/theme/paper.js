import { configureFonts, DefaultTheme } from 'react-native-paper';
import { colors, fonts, radii } from './index';

export const paperTheme = {
  ...DefaultTheme,
  roundness: radii.small,
  fonts: configureFonts({ config: { fontFamily: fonts.text, fontWeight: '400' } }),
  colors: {
    ...DefaultTheme.colors,
    primary: colors.link,
    secondaryContainer: colors.mustard,
    onSecondaryContainer: colors.ink,
    background: colors.white,
    surface: colors.white,
    onSurface: colors.ink,
    onSurfaceVariant: colors.muted,
    outline: colors.ink,
    error: colors.danger,
  },
};
