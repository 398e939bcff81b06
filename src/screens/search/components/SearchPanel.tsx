import { useIsFocused } from '@react-navigation/native';
import React, { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import { parseScope } from '../../../app-search/query-scope';
import { SearchField } from '../../../components/SearchField';
import { ToastSlot } from '../../../components/ToastProvider';
import { t } from '../../../i18n';
import { selectEnabledProviders } from '../../../store/app-search/provider-selectors';
import { useAppSelector, useServices } from '../../../store/hooks';
import { useInputFocus } from '../hooks/useInputFocus';
import { useLaunch } from '../hooks/useLaunch';
import { useQueryText } from '../hooks/useQueryText';
import { useResultRows } from '../hooks/useResultRows';
import { useSubmit } from '../hooks/useSubmit';
import type { ShortcutSelection } from '../result-row';
import { AppRow } from './AppRow';
import { Deferred } from './Deferred';
import { DeferredReveal } from './DeferredReveal';
import { NoResults } from './NoResults';
import { ResultList } from './ResultList';
import { ShortcutSheet } from './ShortcutSheet';
import { StackedCards } from './StackedCards';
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

export function SearchPanel({
  isOverlay,
  initialText = '',
}: SearchPanelProps): React.JSX.Element {
  const { host } = useServices();
  const isFocused = useIsFocused();
  const { inputRef, focusInput } = useInputFocus();
  const providers = useAppSelector(selectEnabledProviders);
  const isReversed = useAppSelector(
    ({ settings }) =>
      (isOverlay ? settings.overlayInputPosition : settings.inputPosition) ===
      'bottom',
  );
  const { text, isEdited, setText, getText } = useQueryText(initialText);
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
  const submitText = useSubmit(text, listRows, runLaunch);

  const hasQuery = text.trim() !== '';
  const scope = parseScope(text, providers);
  const rows = hasQuery ? listRows(text) : [];
  const directionClass = isReversed ? 'flex-col-reverse' : 'flex-col';

  return (
    <View
      testID="search-panel"
      className={`flex-1 gap-3 py-2 ${directionClass}`}
      onLayout={event =>
        setIsCompact(event.nativeEvent.layout.height < COMPACT_MAX_HEIGHT)
      }
    >
      <TapBarrier className="px-3" onPress={focusInput}>
        <SearchField
          ref={inputRef}
          // Android drops the keyboard request of a field that is not attached yet.
          autoFocus
          variant="search"
          placeholder={t('search.placeholder')}
          enterKeyHint="go"
          submitBehavior="submit"
          value={text}
          onChangeText={setText}
          // The event's text is the field's own, which state may still trail.
          onSubmitEditing={event => submitText(event.nativeEvent.text)}
        />
      </TapBarrier>
      <View className={`flex-1 gap-3 ${directionClass}`}>
        <Deferred>
          <SuggestionRow
            query={scope?.query ?? text.trim()}
            scopedProvider={scope?.provider}
            hasText={hasQuery}
            isEdited={isEdited}
            isCompact={isCompact}
            isInputBelow={isReversed}
            runLaunch={runLaunch}
            onFill={handleFill}
          />
        </Deferred>
        <View className={`flex-1 ${isCompact ? 'gap-2' : 'gap-3'}`}>
          <View className="flex-1">
            <ResultList query={text} rows={rows} isReversed={isReversed} />
            {hasQuery && rows.length === 0 && (
              <StackedCards isReversed={isReversed}>
                <NoResults isCompact={isCompact} />
              </StackedCards>
            )}
            {hasQuery && isFocused && (
              <ToastSlot edge={isReversed ? 'top' : 'bottom'} />
            )}
          </View>
          <DeferredReveal isShown={hasQuery}>
            <AppRow
              key={launchCount}
              isCompact={isCompact}
              getText={getText}
              runLaunch={runLaunch}
            />
          </DeferredReveal>
        </View>
        {/* The first letter hides the start view, and unmounts it after the paint. */}
        <View className={hasQuery ? 'hidden' : 'absolute inset-0'}>
          <Deferred>
            {!hasQuery && (
              <StartView
                isOverlay={isOverlay}
                isReversed={isReversed}
                createRow={shortcut => createRow(shortcut, '')}
              />
            )}
          </Deferred>
        </View>
      </View>
      {selection && (
        <ShortcutSheet
          {...selection}
          runLaunch={runLaunch}
          onClose={() => setSelection(undefined)}
        />
      )}
    </View>
  );
}
