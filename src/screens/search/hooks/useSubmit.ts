import { useEffect, useRef } from 'react';
import { selectDefaultProvider } from '../../../store/app-search/provider-selectors';
import { searchInApp } from '../../../store/app-search/recent-search-thunks';
import { useAppSelector } from '../../../store/hooks';
import { selectIsIndexing } from '../../../store/search/ranking-selectors';
import type { ResultRow } from '../result-row';
import type { RunLaunch } from './useLaunch';

/**
 * Returns the handler of Enter: it opens the first row, and else searches the
 * default provider. Without a row it waits for one or for the whole index, so
 * that a contact's name typed during start-up is not sent to the web.
 */
export function useSubmit(
  currentText: string,
  listRows: (text: string) => ResultRow[],
  runLaunch: RunLaunch,
): (text: string) => void {
  const defaultProvider = useAppSelector(selectDefaultProvider);
  const isIndexing = useAppSelector(selectIsIndexing);
  const pendingTextRef = useRef<string>(null);

  function submitText(text: string): void {
    const [firstRow] = listRows(text);
    if (firstRow) {
      firstRow.onPress();
    } else if (isIndexing) {
      pendingTextRef.current = text;
    } else if (text.trim() !== '') {
      runLaunch(searchInApp(defaultProvider, text.trim()));
    }
  }

  // Each source that finishes indexing causes a render.
  useEffect(() => {
    const pendingText = pendingTextRef.current;
    pendingTextRef.current = null;
    if (pendingText === currentText) {
      submitText(pendingText);
    }
  });

  return submitText;
}
