import * as z from 'zod';

export const RADIUS_RANGE = { min: 0, max: 24 } as const;
export const FONT_SCALE_RANGE = { min: 0.8, max: 1.4 } as const;
export const OVERLAY_OPACITY_RANGE = { min: 0, max: 1 } as const;

export const themeSchema = z.object({
  useWallpaper: z.boolean(),
  accent: z.string().regex(/^#[0-9A-F]{6}$/i),
  radius: z.int().min(RADIUS_RANGE.min).max(RADIUS_RANGE.max),
  density: z.enum(['compact', 'normal']),
  fontScale: z.number().min(FONT_SCALE_RANGE.min).max(FONT_SCALE_RANGE.max),
  dark: z.enum(['system', 'on', 'off']),
  /** How much the overlay's backdrop covers the screen behind it. */
  overlayOpacity: z
    .number()
    .min(OVERLAY_OPACITY_RANGE.min)
    .max(OVERLAY_OPACITY_RANGE.max),
  showSourceTags: z.boolean(),
  showActionButtons: z.boolean(),
});
export type Theme = z.infer<typeof themeSchema>;

export const DEFAULT_THEME: Theme = {
  useWallpaper: true,
  accent: '#0066D6',
  radius: 16,
  density: 'normal',
  fontScale: 1,
  dark: 'system',
  overlayOpacity: 0.8,
  showSourceTags: true,
  showActionButtons: true,
};
