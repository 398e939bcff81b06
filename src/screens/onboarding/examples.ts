import type { IllustrationRow } from '../../components/SearchIllustration';
import type { ShortcutAppearance } from '../../components/ShortcutSummary';
import { t } from '../../i18n';
import type { onboarding } from '../../i18n/en/onboarding';
import type { GlyphName, TintName } from '../../model/icon';
import type { SourceId } from '../../model/source';
import type { IllustratedStepName } from './steps';

type ExampleKey = keyof typeof onboarding.examples;

/** The search that a step's picture shows. */
interface Example {
  query: string;
  rows: IllustrationRow[];
  gradient: [string, string];
}

function getText(key: ExampleKey): string {
  return t(`onboarding.examples.${key}`);
}

function createTile(
  source: SourceId,
  titleKey: ExampleKey,
  [glyph, tint]: [GlyphName, TintName],
  details?: Pick<ShortcutAppearance, 'subtitle' | 'tag'>,
): ShortcutAppearance {
  const title = getText(titleKey);
  return { source, title, icon: { type: 'glyph', glyph, tint }, ...details };
}

function createPerson(
  source: SourceId,
  titleKey: ExampleKey,
  subtitleKey: ExampleKey,
): ShortcutAppearance {
  const title = getText(titleKey);
  const subtitle = getText(subtitleKey);
  return { source, title, subtitle, icon: { type: 'avatar', name: title } };
}

function matchInitials(shortcut: ShortcutAppearance): IllustrationRow {
  const highlights = [...shortcut.title.matchAll(/\b\w/g)].map(({ index }) => ({
    start: index,
    end: index + 1,
  }));
  return { shortcut, highlights };
}

function matchPrefix(
  query: string,
  shortcuts: ShortcutAppearance[],
): Pick<Example, 'query' | 'rows'> {
  const highlights = [{ start: 0, end: query.length }];
  return { query, rows: shortcuts.map(shortcut => ({ shortcut, highlights })) };
}

export function createExample(step: IllustratedStepName): Example {
  switch (step) {
    case 'welcome':
      return {
        query: 'wf',
        rows: [
          createTile('setting', 'wifi', ['wifi', 'teal']),
          createTile('assistant', 'weather', ['cloud-sun', 'amber']),
        ].map(matchInitials),
        gradient: ['#0066D6', '#2BB8C9'],
      };
    case 'usage':
      return {
        ...matchPrefix('c', [
          createTile('app', 'camera', ['camera', 'pink']),
          createTile('app', 'calendar', ['calendar', 'blue']),
        ]),
        gradient: ['#F08A4B', '#D9507E'],
      };
    case 'contacts':
      return {
        query: 'bo',
        rows: [
          {
            ...matchInitials(
              createPerson('contact', 'contact', 'contactDetail'),
            ),
            buttonGlyphs: ['phone', 'message-square'],
          },
          {
            ...matchInitials(
              createPerson('contact', 'otherContact', 'otherContactDetail'),
            ),
            buttonGlyphs: ['mail'],
          },
        ],
        gradient: ['#3D7FE0', '#8E6BE0'],
      };
    case 'files':
      return {
        ...matchPrefix('tr', [
          createTile('file', 'ticket', ['file-text', 'red'], {
            subtitle: getText('ticketDetail'),
          }),
          createTile('file', 'budget', ['file-spreadsheet', 'green'], {
            subtitle: getText('budgetDetail'),
          }),
        ]),
        gradient: ['#F2B84B', '#E8703A'],
      };
    case 'notifications':
      return {
        ...matchPrefix('ma', [
          createPerson('chat', 'chat', 'chatDetail'),
          createPerson('chat', 'otherChat', 'chatDetail'),
        ]),
        gradient: ['#2FB36B', '#1C8FB0'],
      };
    case 'suggestions': {
      const details = { tag: getText('suggestionTag') };
      return {
        ...matchPrefix('pan', [
          createTile('assistant', 'suggestion', ['search', 'violet'], details),
          createTile(
            'assistant',
            'otherSuggestion',
            ['search', 'violet'],
            details,
          ),
        ]),
        gradient: ['#8E6BE0', '#D9609E'],
      };
    }
  }
}
