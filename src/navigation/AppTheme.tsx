import React, { useEffect } from 'react';
import { useAppSelector, useServices } from '../store/hooks';
import { ThemeProvider, useTheme } from '../theme/ThemeProvider';

function SystemBars(): null {
  const { host } = useServices();
  const { isDark } = useTheme();
  useEffect(() => host.setDarkSystemBars(isDark), [host, isDark]);
  return null;
}

interface AppThemeProps {
  children: React.ReactNode;
}

/** Applies the stored theme to the app and to the system bars. */
export function AppTheme({ children }: AppThemeProps): React.JSX.Element {
  const theme = useAppSelector(state => state.theme);
  const wallpaperColor = useAppSelector(state => state.wallpaper.color);
  return (
    <ThemeProvider theme={theme} wallpaperColor={wallpaperColor}>
      <SystemBars />
      {children}
    </ThemeProvider>
  );
}
