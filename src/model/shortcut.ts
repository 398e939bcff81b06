import * as z from 'zod';
import { customIconSchema, type GlyphName, type Icon } from './icon';
import type { SourceId } from './source';
import { customTargetSchema, type Target } from './target';

/** A second thing that a shortcut can do, such as calling a contact. */
export interface ShortcutAction {
  /** Names the action in full, such as "Call Bella Ortiz" or "Call work". */
  label: string;
  /** Tells similar actions apart in the long-press sheet, such as a number. */
  detail?: string;
  glyph: GlyphName;
  target: Target;
}

/**
 * One thing that search can find. Pins, hidden flags, renames and usage are
 * stored apart, by `id`, so an id must survive restarts, updates and syncs.
 */
export interface Shortcut {
  /** Starts with the source and a colon; see `createShortcutId`. */
  id: string;
  source: SourceId;
  title: string;
  subtitle?: string;
  /** Replaces the source's name in the row's tag, such as "Spotify". */
  tag?: string;
  keywords: readonly string[];
  phoneNumbers?: readonly string[];
  icon: Icon;
  target: Target;
  /** Buttons on the row. */
  buttons?: readonly ShortcutAction[];
  /** Entries of the long-press sheet. */
  actions?: readonly ShortcutAction[];
  /** The app that this is, or belongs to. */
  packageName?: string;
  /** The integration or search provider that this came from. */
  providerId?: string;
  expiresAt?: number;
}

export function createShortcutId(source: SourceId, key: string): string {
  return `${source}:${key}`;
}

/** A shortcut made in the editor (`custom`) or by another app's picker (`widget`). */
export const customShortcutSchema = z.object({
  id: z.string(),
  source: z.enum(['custom', 'widget']),
  title: z.string(),
  keywords: z.array(z.string()),
  icon: customIconSchema,
  target: customTargetSchema,
  createdAt: z.number(),
  updatedAt: z.number(),
});
export type CustomShortcut = z.infer<typeof customShortcutSchema>;

/** The user's changes to a shortcut that another source owns. */
const shortcutOverrideSchema = z.object({
  id: z.string(),
  title: z.string().optional(),
  keywords: z.array(z.string()).optional(),
  icon: customIconSchema.optional(),
});
export type ShortcutOverride = z.infer<typeof shortcutOverrideSchema>;

export const customizationsSchema = z.object({
  /** In the order that the user gave them. */
  pinnedIds: z.array(z.string()),
  hiddenIds: z.array(z.string()),
  overrides: z.array(shortcutOverrideSchema),
});
export type Customizations = z.infer<typeof customizationsSchema>;
