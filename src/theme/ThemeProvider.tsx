import { vars } from 'nativewind';
import React, { createContext, useContext, useMemo } from 'react';
import { useColorScheme, View } from 'react-native';
import type { Theme } from '../model/theme';
import { createPalette, type Palette } from './palette';
import { createVariables } from './variables';

interface ResolvedTheme extends Theme {
  isDark: boolean;
  colors: Palette;
}

const ThemeContext = createContext<ResolvedTheme | null>(null);

/** The theme's values, for props that take no class, such as an icon's colour. */
export function useTheme(): ResolvedTheme {
  const theme = useContext(ThemeContext);
  if (!theme) {
    throw new Error('useTheme must be called below a ThemeProvider');
  }
  return theme;
}

interface ThemeScopeProps {
  children: React.ReactNode;
}

/** Sets the token variables. A modal has a root view of its own and needs one too. */
export function ThemeScope({ children }: ThemeScopeProps): React.JSX.Element {
  const theme = useTheme();
  const style = useMemo(
    () => vars(createVariables(theme, theme.colors)),
    [theme],
  );
  return (
    <View className="flex-1" style={style}>
      {children}
    </View>
  );
}

interface ThemeProviderProps {
  theme: Theme;
  wallpaperColor: string | null;
  children: React.ReactNode;
}

export function ThemeProvider({
  theme,
  wallpaperColor,
  children,
}: ThemeProviderProps): React.JSX.Element {
  const isSystemDark = useColorScheme() === 'dark';
  const isDark = theme.dark === 'system' ? isSystemDark : theme.dark === 'on';
  const wallpaperAccent = theme.useWallpaper ? wallpaperColor : null;
  const colors = useMemo(
    () =>
      createPalette({
        accent: wallpaperAccent ?? theme.accent,
        isDark,
        hasTintedSurfaces: wallpaperAccent !== null,
      }),
    [wallpaperAccent, theme.accent, isDark],
  );
  const resolvedTheme = useMemo(
    () => ({ ...theme, isDark, colors }),
    [theme, isDark, colors],
  );

  return (
    <ThemeContext value={resolvedTheme}>
      <ThemeScope>{children}</ThemeScope>
    </ThemeContext>
  );
}
