import { useWindowDimensions } from 'react-native';
import { useTheme } from '../../../theme/ThemeProvider';

/** In dp at font scale 1. */
const NARROW_WIDTH = 320;

/** Whether a button's full label would leave the text beside it too little room. */
export function useIsNarrow(): boolean {
  const window = useWindowDimensions();
  return (
    window.width / (useTheme().fontScale * window.fontScale) < NARROW_WIDTH
  );
}
