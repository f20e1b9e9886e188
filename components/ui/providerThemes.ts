import { DarkTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';

import { applyOpacity, colors, fontFamilies, textColors } from './theme';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  fonts: configureFonts({ config: { fontFamily: fontFamilies.regular } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.primary,
    onPrimary: textColors.inverse,
    background: colors.background,
    surface: colors.surface,
    surfaceVariant: colors.highlight,
    onSurface: textColors.primary,
    onSurfaceVariant: textColors.secondary,
    error: textColors.danger,
    backdrop: applyOpacity(colors.black, 0.7),
  },
};

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: textColors.primary,
    border: colors.highlight,
    notification: colors.danger,
  },
};
