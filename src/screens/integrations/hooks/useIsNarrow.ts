import { useWindowDimensions } from 'react-native';
import { useTheme } from '../../../theme/ThemeProvider';

/** In dp at font scale 1. */
const WIDE_LAYOUT_MIN_WIDTH = 340;

export function useIsNarrow(): boolean {
  const { fontScale } = useTheme();
  const window = useWindowDimensions();
  return window.width / (fontScale * window.fontScale) < WIDE_LAYOUT_MIN_WIDTH;
}
