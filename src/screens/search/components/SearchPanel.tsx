import React, { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useAppSelector, useServices } from '../../../store/hooks';
import { useInputFocus } from '../hooks/useInputFocus';
import { useLaunch } from '../hooks/useLaunch';
import { useResultRows } from '../hooks/useResultRows';
import { createQueryStore, QueryStoreContext } from '../query-store';
import type { ShortcutSelection } from '../result-row';
import { AppRow } from './AppRow';
import { QueryField } from './QueryField';
import { QueryResults } from './QueryResults';
import { ShownWithoutQuery, ShownWithQuery } from './QueryVisibility';
import { ShortcutSheet } from './ShortcutSheet';
import { StartView } from './StartView';
import { SuggestionRow } from './SuggestionRow';
import { TapBarrier } from './TapBarrier';

/** Below this height, in dp, the app row's names and the suggestion offer would cost a result. */
const COMPACT_MAX_HEIGHT = 420;

interface SearchPanelProps {
  isOverlay: boolean;
  /** Text that another app handed in. */
  initialText?: string;
}

/** Arranges the parts of search. It does not render on a keystroke. */
export function SearchPanel({
  isOverlay,
  initialText = '',
}: SearchPanelProps): React.JSX.Element {
  const [queryStore] = useState(() => createQueryStore(initialText));
  const { setText } = queryStore;
  const { host } = useServices();
  const { inputRef, focusInput } = useInputFocus();
  const isReversed = useAppSelector(
    ({ settings }) =>
      (isOverlay ? settings.overlayInputPosition : settings.inputPosition) ===
      'bottom',
  );
  const [selection, setSelection] = useState<ShortcutSelection>();
  const [isCompact, setIsCompact] = useState(false);
  // As the app row's key, it scrolls the row back to its start after a launch.
  const [launchCount, setLaunchCount] = useState(0);

  const runLaunch = useLaunch(
    useCallback(() => {
      setText('');
      setLaunchCount(count => count + 1);
      if (isOverlay) {
        host.close();
      }
    }, [host, isOverlay, setText]),
  );

  // The activity outlives the overlay, so the next opening would flash this text.
  useEffect(
    () =>
      host.subscribeToForeground(isForeground => {
        if (isOverlay && !isForeground) {
          setText('');
        }
      }),
    [host, isOverlay, setText],
  );

  const handleFill = useCallback(
    (newText: string) => {
      setText(newText);
      focusInput();
    },
    [focusInput, setText],
  );

  const { createRow, listRows } = useResultRows({
    runLaunch,
    onFill: handleFill,
    onOpenSheet: setSelection,
  });
  const directionClass = isReversed ? 'flex-col-reverse' : 'flex-col';

  return (
    <QueryStoreContext value={queryStore}>
      <View
        testID="search-panel"
        className={`flex-1 gap-3 py-2 ${directionClass}`}
        onLayout={event =>
          setIsCompact(event.nativeEvent.layout.height < COMPACT_MAX_HEIGHT)
        }
      >
        <TapBarrier className="px-3" onPress={focusInput}>
          <QueryField
            ref={inputRef}
            listRows={listRows}
            runLaunch={runLaunch}
          />
        </TapBarrier>
        <View className={`flex-1 gap-3 ${directionClass}`}>
          <SuggestionRow
            isCompact={isCompact}
            isInputBelow={isReversed}
            runLaunch={runLaunch}
            onFill={handleFill}
          />
          <View className={`flex-1 ${isCompact ? 'gap-2' : 'gap-3'}`}>
            <View className="flex-1">
              <QueryResults
                isCompact={isCompact}
                isReversed={isReversed}
                listRows={listRows}
              />
            </View>
            <ShownWithQuery>
              <AppRow
                key={launchCount}
                isCompact={isCompact}
                runLaunch={runLaunch}
              />
            </ShownWithQuery>
          </View>
          <ShownWithoutQuery>
            <StartView
              isOverlay={isOverlay}
              isReversed={isReversed}
              createRow={shortcut => createRow(shortcut, '')}
            />
          </ShownWithoutQuery>
        </View>
        {selection && (
          <ShortcutSheet
            {...selection}
            runLaunch={runLaunch}
            onClose={() => setSelection(undefined)}
          />
        )}
      </View>
    </QueryStoreContext>
  );
}
