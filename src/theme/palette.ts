import {
  argbFromHex,
  Hct,
  hexFromArgb,
} from '@material/material-color-utilities';
import type { TintName } from '../model/icon';
import { DEFAULT_THEME } from '../model/theme';

/** A colour for text or icons, and a background on which it is legible. */
interface ColorPair {
  strong: string;
  soft: string;
}

export interface Palette {
  background: string;
  card: string;
  control: string;
  outline: string;
  foreground: string;
  muted: string;
  primary: string;
  primarySoft: string;
  /** A stronger tint than `primarySoft`, for icon buttons on any row. */
  primaryTonal: string;
  onPrimary: string;
  success: string;
  successSoft: string;
  warning: string;
  warningSoft: string;
  danger: string;
  dangerSoft: string;
  tints: Record<TintName, ColorPair>;
}

export interface PaletteOptions {
  accent: string;
  isDark: boolean;
  /** Gives the surfaces a trace of the accent's hue, for the wallpaper theme. */
  hasTintedSurfaces: boolean;
}

/**
 * Contrast depends on HCT tone alone. Any tone in `strongTones` has at least
 * 4.5:1 against `softTone` and against each surface of its scheme.
 */
const LIGHT_SCHEME = {
  background: '#F2F2F7',
  card: '#FFFFFF',
  control: '#E9E9EE',
  outline: '#C7C7CE',
  foreground: '#111114',
  muted: '#66666B',
  defaultAccent: DEFAULT_THEME.accent,
  success: '#1B7A3D',
  warning: '#A85A00',
  danger: '#C9281E',
  strongTones: { min: 20, max: 44 },
  softTone: 93,
  tonalTone: 87,
  onStrongTone: 100,
};

const DARK_SCHEME: typeof LIGHT_SCHEME = {
  background: '#1C1C1E',
  card: '#2C2C2E',
  control: '#3A3A3C',
  outline: '#58585D',
  foreground: '#FFFFFF',
  muted: '#A5A5AB',
  // Lightening the default blue at its own hue would turn it violet.
  defaultAccent: '#5AABFF',
  success: '#4CD974',
  warning: '#FFB340',
  danger: '#FF8078',
  strongTones: { min: 69, max: 85 },
  softTone: 24,
  tonalTone: 31,
  onStrongTone: 12,
};

/** White text has at least 4.5:1 on each of these, as avatars need. */
export const TINT_COLORS: Record<TintName, string> = {
  blue: '#0066D6',
  violet: '#6B4EE6',
  pink: '#C7386F',
  red: '#CE3329',
  orange: '#C4490B',
  amber: '#9C6500',
  green: '#1B7F43',
  teal: '#0B7C88',
  gray: '#66666B',
};

const SURFACE_CHROMA = 5;
const SOFT_CHROMA = 16;
const TONAL_CHROMA = 24;

function toHct(color: string): Hct {
  return Hct.fromInt(argbFromHex(color));
}

/** Returns `color`'s hue at `tone`, with no more chroma than `maxChroma`. */
function createShade(color: Hct, tone: number, maxChroma = Infinity): string {
  const chroma = Math.min(color.chroma, maxChroma);
  return hexFromArgb(Hct.from(color.hue, chroma, tone).toInt());
}

export function createPalette(options: PaletteOptions): Palette {
  const scheme = options.isDark ? DARK_SCHEME : LIGHT_SCHEME;
  const accentColor =
    options.accent === DEFAULT_THEME.accent
      ? scheme.defaultAccent
      : options.accent;
  const accent = toHct(accentColor);

  function createPair(color: string): ColorPair {
    const hct = toHct(color);
    const { min, max } = scheme.strongTones;
    return {
      strong: createShade(hct, Math.min(Math.max(hct.tone, min), max)),
      soft: createShade(hct, scheme.softTone, SOFT_CHROMA),
    };
  }

  function createSurface(color: string): string {
    return options.hasTintedSurfaces
      ? createShade(accent, toHct(color).tone, SURFACE_CHROMA)
      : color;
  }

  const primary = createPair(accentColor);
  const success = createPair(scheme.success);
  const warning = createPair(scheme.warning);
  const danger = createPair(scheme.danger);
  const tints = Object.entries(TINT_COLORS).map(([name, color]) => [
    name,
    createPair(color),
  ]);

  return {
    background: createSurface(scheme.background),
    card: createSurface(scheme.card),
    control: createSurface(scheme.control),
    outline: scheme.outline,
    foreground: scheme.foreground,
    muted: scheme.muted,
    primary: primary.strong,
    primarySoft: primary.soft,
    primaryTonal: createShade(accent, scheme.tonalTone, TONAL_CHROMA),
    onPrimary: createShade(accent, scheme.onStrongTone),
    success: success.strong,
    successSoft: success.soft,
    warning: warning.strong,
    warningSoft: warning.soft,
    danger: danger.strong,
    dangerSoft: danger.soft,
    tints: Object.fromEntries(tints),
  };
}
