import { configureFonts, MD3LightTheme } from 'react-native-paper';
import { colors, fonts, radii } from './index';

export const paperTheme = {
  ...MD3LightTheme,
  roundness: radii.small,
  fonts: configureFonts({ config: { fontFamily: fonts.text, fontWeight: '400' } }),
  colors: {
    ...MD3LightTheme.colors,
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
