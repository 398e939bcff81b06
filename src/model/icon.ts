import * as z from 'zod';

// prettier-ignore
/** Lucide icons that a shortcut can show. Stored data refers to these names. */
export const GLYPH_NAMES = [
  'zap', 'house', 'briefcase', 'globe', 'link', 'star', 'heart', 'bookmark',
  'search', 'history', 'user', 'users', 'phone', 'message-square',
  'message-circle', 'mail', 'video', 'hash', 'bell', 'bell-off', 'calendar',
  'clock', 'alarm-clock', 'timer', 'music', 'headphones', 'mic', 'film',
  'camera', 'image', 'gamepad-2', 'book-open', 'newspaper', 'file', 'file-text',
  'file-spreadsheet', 'file-archive', 'presentation', 'folder', 'package',
  'map', 'map-pin', 'navigation', 'plane', 'train-front', 'bus', 'car', 'bike',
  'fuel', 'square-parking', 'bed', 'utensils', 'coffee', 'pizza', 'beer',
  'shopping-cart', 'shopping-bag', 'store', 'shirt', 'gift', 'landmark',
  'banknote', 'credit-card', 'trending-up', 'calculator', 'ruler', 'pill',
  'hospital', 'dumbbell', 'trophy', 'trees', 'paw-print', 'scissors', 'wrench',
  'graduation-cap', 'lightbulb', 'sun', 'moon', 'cloud-sun', 'languages',
  'list-checks', 'pencil', 'dices', 'sparkles', 'settings', 'wifi', 'bluetooth',
  'signal', 'nfc', 'cast', 'volume-2', 'battery-charging', 'hard-drive',
  'keyboard', 'accessibility', 'shield', 'lock', 'info', 'smartphone', 'code',
  'layout-grid', 'app-window', 'plug', 'workflow', 'copy',
] as const;
export type GlyphName = (typeof GLYPH_NAMES)[number];

// prettier-ignore
export const TINT_NAMES = [
  'blue', 'violet', 'pink', 'red', 'orange', 'amber', 'green', 'teal', 'gray',
] as const;
export type TintName = (typeof TINT_NAMES)[number];

const glyphIconSchema = z.object({
  type: z.literal('glyph'),
  glyph: z.enum(GLYPH_NAMES),
  tint: z.enum(TINT_NAMES),
});
export type GlyphIcon = z.infer<typeof glyphIconSchema>;

/** The icons that a user can choose. They hold no path, so they move between phones. */
export const customIconSchema = z.discriminatedUnion('type', [
  glyphIconSchema,
  z.object({ type: z.literal('app'), packageName: z.string() }),
]);
export type CustomIcon = z.infer<typeof customIconSchema>;

/** A logo as one SVG path in a 24 × 24 box, drawn on a disc of `color`. */
export interface BrandIcon {
  type: 'brand';
  path: string;
  color: string;
}

export type Icon =
  | GlyphIcon
  | BrandIcon
  | { type: 'image'; uri: string }
  /** A photo, or else the initials of `name` on a colour derived from it. */
  | { type: 'avatar'; name: string; photoUri?: string };
