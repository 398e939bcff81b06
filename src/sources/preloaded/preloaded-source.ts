import { t } from '../../i18n';
import type { preloaded } from '../../i18n/en/preloaded';
import type { GlyphName, TintName } from '../../model/icon';
import { createShortcutId, type Shortcut } from '../../model/shortcut';
import type { Target } from '../../model/target';
import type { Source } from '../source';

type PreloadedTexts = typeof preloaded;
type Definition = [glyph: GlyphName, tint: TintName, target: Target];

/**
 * A source of bundled shortcuts. Each key of `definitions` names the
 * shortcut's text and is part of its stored id, so it must never change.
 */
export function createPreloadedSource<Id extends keyof PreloadedTexts>(
  id: Id,
  definitions: Record<keyof PreloadedTexts[Id], Definition>,
): Source {
  return {
    id,
    async load() {
      const texts: Record<string, { title: string; keywords: string }> = t(
        `sources.preloaded.${id as keyof PreloadedTexts}`,
        { returnObjects: true },
      );
      const shortcuts = Object.entries<Definition>(definitions).map(
        ([key, [glyph, tint, target]]): Shortcut => ({
          id: createShortcutId(id, key),
          source: id,
          title: texts[key].title,
          keywords: texts[key].keywords.split(', '),
          icon: { type: 'glyph', glyph, tint },
          target,
        }),
      );
      return { shortcuts };
    },
  };
}
