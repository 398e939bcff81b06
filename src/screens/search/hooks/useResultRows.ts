import {
  formatScope,
  outranksScope,
  parseScope,
  type QueryScope,
} from '../../../app-search/query-scope';
import type { RowButton } from '../../../components/RowButtons';
import { t } from '../../../i18n';
import type { Shortcut } from '../../../model/shortcut';
import type { Target } from '../../../model/target';
import type { SearchResult } from '../../../search';
import { selectEnabledProviders } from '../../../store/app-search/provider-selectors';
import { searchInApp } from '../../../store/app-search/recent-search-thunks';
import { useAppSelector } from '../../../store/hooks';
import { launch } from '../../../store/search/launch';
import { useSearchIndex } from '../../../store/search/useSearchIndex';
import {
  createButtons,
  type ResultRow,
  type ShortcutSelection,
} from '../result-row';
import { useAnswerRow } from './useAnswerRow';
import type { RunLaunch } from './useLaunch';

interface RowHandlers {
  runLaunch: RunLaunch;
  /** Replaces the typed text, and focuses the field so that typing goes on. */
  onFill: (text: string) => void;
  onOpenSheet: (selection: ShortcutSelection) => void;
}

interface RowFactories {
  /** `text` is what found the shortcut, for the ranking to learn. */
  createRow: (shortcut: Shortcut, text: string) => ResultRow;
  /** The rows for the typed `text`. Enter presses the first. */
  listRows: (text: string) => ResultRow[];
}

export function useResultRows({
  runLaunch,
  onFill,
  onOpenSheet,
}: RowHandlers): RowFactories {
  const index = useSearchIndex();
  const providers = useAppSelector(selectEnabledProviders);
  const findAnswerRow = useAnswerRow(runLaunch);

  /** The typed text is the app's name here, so the button starts a scoped query. */
  function listScopeButtons({ source, target }: Shortcut): RowButton[] {
    const provider =
      source === 'app' &&
      target.type === 'app' &&
      target.userSerial === undefined &&
      providers.find(({ packageName }) => packageName === target.packageName);
    return provider
      ? [
          {
            label: t('appSearch.searchWithin', { name: provider.name }),
            glyph: 'search',
            onPress: () => onFill(formatScope({ provider, query: '' })),
          },
        ]
      : [];
  }

  function createRow(shortcut: Shortcut, text: string): ResultRow {
    const openTarget = (target: Target): void =>
      runLaunch(launch({ target, choice: { id: shortcut.id, query: text } }));
    return {
      shortcut,
      buttons: [
        ...createButtons(shortcut.buttons, openTarget),
        ...listScopeButtons(shortcut),
      ],
      onPress: () => openTarget(shortcut.target),
      onLongPress: () => onOpenSheet({ shortcut, query: text }),
    };
  }

  function createRows(
    results: SearchResult<Shortcut>[],
    text: string,
  ): ResultRow[] {
    return results.map(({ item, highlights }) => ({
      ...createRow(item, text),
      highlights,
    }));
  }

  function createScopeRow(scope: QueryScope): ResultRow {
    const { provider, query } = scope;
    const { name, icon } = provider;
    const tag = t('appSearch.scopeTag');
    const appearance = { source: 'recent_search', tag, icon } as const;
    return query === ''
      ? {
          shortcut: {
            ...appearance,
            title: t('appSearch.searchIn', { name }),
            subtitle: t('appSearch.scopeHint'),
          },
          onPress: () => onFill(formatScope(scope)),
        }
      : {
          shortcut: {
            ...appearance,
            title: t('appSearch.searchFor', { name, query }),
          },
          onPress: () => runLaunch(searchInApp(provider, query)),
        };
  }

  function listRows(text: string): ResultRow[] {
    const results = index.search(text);
    const rows = createRows(results, text);
    const scope = parseScope(text, providers);
    if (scope) {
      const listedIds = new Set(results.map(({ item }) => item.id));
      const queryResults = index
        .search(scope.query)
        .filter(({ item }) => !listedIds.has(item.id));
      const isOutranked =
        results.length > 0 && outranksScope(results[0].item, text, scope);
      rows.splice(isOutranked ? 1 : 0, 0, createScopeRow(scope));
      return [...rows, ...createRows(queryResults, scope.query)];
    }
    const answer = findAnswerRow(text, results[0]?.item);
    if (answer) {
      rows.splice(answer.index, 0, answer.row);
    }
    return rows;
  }

  return { createRow, listRows };
}
