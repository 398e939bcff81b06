import React, { useCallback, useState } from 'react';
import { View } from 'react-native';
import { SearchField } from '../../../components/SearchField';
import { t } from '../../../i18n';
import type { Shortcut } from '../../../model/shortcut';
import type { Target } from '../../../model/target';
import { useAppSelector, useServices } from '../../../store/hooks';
import { launch } from '../../../store/search/launch';
import { useSearchIndex } from '../../../store/search/useSearchIndex';
import { useInputFocus } from '../hooks/useInputFocus';
import { useLaunch } from '../hooks/useLaunch';
import type { ResultRow } from '../result-row';
import { NoResults } from './NoResults';
import { ResultList } from './ResultList';
import { ShortcutSheet } from './ShortcutSheet';
import { StartView } from './StartView';

interface SearchPanelProps {
  isOverlay: boolean;
  /** Text that another app handed in. */
  initialText?: string;
}

export function SearchPanel({
  isOverlay,
  initialText = '',
}: SearchPanelProps): React.JSX.Element {
  const { host } = useServices();
  const index = useSearchIndex();
  const inputRef = useInputFocus();
  const isReversed = useAppSelector(
    ({ settings }) =>
      (isOverlay ? settings.overlayInputPosition : settings.inputPosition) ===
      'bottom',
  );
  const [query, setQuery] = useState(initialText);
  const [sheetShortcut, setSheetShortcut] = useState<Shortcut | null>(null);

  const runLaunch = useLaunch(
    useCallback(() => {
      setQuery('');
      if (isOverlay) {
        host.close();
      }
    }, [host, isOverlay]),
  );

  function createRow(shortcut: Shortcut, text: string): ResultRow {
    const openTarget = (target: Target): void =>
      runLaunch(launch({ target, choice: { id: shortcut.id, query: text } }));
    return {
      shortcut,
      buttons: shortcut.buttons?.map(({ label, glyph, target }) => ({
        label,
        glyph,
        onPress: () => openTarget(target),
      })),
      onPress: () => openTarget(shortcut.target),
      onLongPress: () => setSheetShortcut(shortcut),
    };
  }

  function listRows(text: string): ResultRow[] {
    return index
      .search(text)
      .map(({ item, highlights }) => ({
        ...createRow(item, text),
        highlights,
      }));
  }

  function renderContent(): React.JSX.Element {
    if (query.trim() === '') {
      return (
        <StartView
          isOverlay={isOverlay}
          isReversed={isReversed}
          createRow={shortcut => createRow(shortcut, '')}
        />
      );
    }
    const rows = listRows(query);
    return rows.length > 0 ? (
      <ResultList query={query} rows={rows} isReversed={isReversed} />
    ) : (
      <NoResults isReversed={isReversed} />
    );
  }

  return (
    <View
      className={`flex-1 gap-3 py-2 ${isReversed ? 'flex-col-reverse' : 'flex-col'}`}
    >
      <View className="px-3">
        <SearchField
          ref={inputRef}
          variant="search"
          placeholder={t('search.placeholder')}
          enterKeyHint="go"
          submitBehavior="submit"
          value={query}
          onChangeText={setQuery}
          // The event's text is the field's own, which state may still trail.
          onSubmitEditing={event =>
            listRows(event.nativeEvent.text)[0]?.onPress()
          }
        />
      </View>
      {renderContent()}
      {sheetShortcut && (
        <ShortcutSheet
          shortcut={sheetShortcut}
          query={query}
          runLaunch={runLaunch}
          onClose={() => setSheetShortcut(null)}
        />
      )}
    </View>
  );
}
