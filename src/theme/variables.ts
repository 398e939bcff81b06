import type { Theme } from '../model/theme';
import type { Palette } from './palette';

/** Font size and line height in dp at font scale 1. */
const TEXT_SIZES = {
  display: [28, 36],
  heading: [20, 26],
  body: [16, 22],
  label: [14, 20],
  caption: [13, 18],
  tag: [11, 16],
};

/** In dp: a row of a list, and an action of a sheet. */
const HEIGHTS = {
  compact: { row: 52, action: 48 },
  normal: { row: 64, action: 52 },
};

/** Above and below a shortcut's text, in dp at font scale 1. */
const ROW_PADDING = 6;

// NativeWind parses a variable's `px` value as an integer on Android.
function toPixels(value: number): string {
  return `${Math.round(value)}px`;
}

/** The values behind the tokens of tailwind.config.js. */
export function createVariables(
  theme: Theme,
  palette: Palette,
): Record<string, string> {
  const variables: Record<string, string> = {
    '--radius-card': toPixels(theme.radius),
    '--radius-control': toPixels(theme.radius * 0.75),
    '--radius-tag': toPixels(theme.radius * 0.375),
    // Fully round from the default radius of 16 upwards.
    '--radius-pill': toPixels(theme.radius * 2),
    '--height-row': toPixels(HEIGHTS[theme.density].row),
    '--padding-row': toPixels(ROW_PADDING * theme.fontScale),
    '--height-action': toPixels(HEIGHTS[theme.density].action),
  };
  for (const [name, color] of Object.entries(palette)) {
    if (typeof color === 'string') {
      const token = name.replace(/[A-Z]/g, '-$&').toLowerCase();
      variables[`--color-${token}`] = color;
    }
  }
  for (const [name, [size, lineHeight]] of Object.entries(TEXT_SIZES)) {
    variables[`--text-${name}`] = toPixels(size * theme.fontScale);
    variables[`--leading-${name}`] = toPixels(lineHeight * theme.fontScale);
  }
  return variables;
}
