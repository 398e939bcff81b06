import { useWindowDimensions } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';

/** In dp at font scale 1. */
const MIN_REGULAR_WIDTH = 340;

/** Whether the screen is so narrow, or its text so large, that a row must hold less. */
export function useIsNarrow(): boolean {
  const { fontScale } = useTheme();
  const window = useWindowDimensions();
  return window.width / (fontScale * window.fontScale) < MIN_REGULAR_WIDTH;
}
