import {DarkTheme, type Theme} from '@react-navigation/native';
import {MD3DarkTheme, type MD3Theme} from 'react-native-paper';
import {colors, radii} from './theme';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  roundness: radii.xs,
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onAccent,
    secondary: colors.gold,
    onSecondary: colors.onAccent,
    error: colors.error,
    onError: colors.onAccent,
    background: colors.background,
    onBackground: colors.text,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: colors.header,
    onSurfaceVariant: colors.textSecondary,
    inverseSurface: colors.text,
    inverseOnSurface: colors.onAccent,
    outline: colors.border,
    backdrop: colors.backdrop,
  },
};

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
    notification: colors.gold,
  },
};
