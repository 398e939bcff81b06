import type { ImportType } from '../../integrations/catalog';
import {
  ImportError,
  type ImportFailure,
} from '../../integrations/imports/import-error';
import {
  checkItemCount,
  MAX_IMPORT_BYTES,
} from '../../integrations/imports/import-limits';
import { parseImportFile } from '../../integrations/imports/parse-import-file';
import { mergeItems } from '../../integrations/item-list';
import { createItemShortcutId } from '../../integrations/item-shortcuts';
import type { IntegrationItem } from '../../model/integration';
import { runInSlices } from '../../search/sliced-task';
import { getErrorCode } from '../../services/service-error';
import { yieldToEventLoop } from '../../sources/yield-to-event-loop';
import { deleteShortcut } from '../search/delete-shortcut';
import type { AppThunk } from '../types';
import { addedItemsChanged } from './integration-events';
import { selectAddedItems } from './integration-selectors';

type ImportOutcome =
  | { type: 'cancelled' }
  | { type: 'failed'; failure: ImportFailure }
  | { type: 'imported'; addedCount: number; skippedCount: number };

function storeAddedItems(id: string, items: IntegrationItem[]): AppThunk {
  return (dispatch, _getState, { services }) => {
    const now = services.clock.now();
    dispatch(addedItemsChanged({ id, items: Object.freeze(items), now }));
  };
}

/** Merges `items` into the provider's, and returns how many were new. */
export function addItems(
  id: string,
  items: readonly IntegrationItem[],
): AppThunk<number> {
  return (dispatch, getState) => {
    const storedItems = selectAddedItems(getState(), id);
    const mergedItems = mergeItems(storedItems, items);
    dispatch(storeAddedItems(id, mergedItems));
    return mergedItems.length - storedItems.length;
  };
}

/** Removes an added item with its pin and usage. Returns the function that undoes it. */
export function removeAddedItem(
  id: string,
  item: IntegrationItem,
): AppThunk<() => void> {
  return (dispatch, getState) => {
    const otherItems = selectAddedItems(getState(), id).filter(
      other => other.id !== item.id,
    );
    dispatch(storeAddedItems(id, otherItems));
    const undoDelete = dispatch(
      deleteShortcut(createItemShortcutId(id, item.id)),
    );
    return () => {
      dispatch(addItems(id, [item]));
      undoDelete();
    };
  };
}

function getImportFailure(error: unknown): ImportFailure {
  if (error instanceof ImportError) {
    return error.failure;
  }
  return getErrorCode(error) === 'too_large' ? 'too_large' : 'unreadable';
}

/** Lets the user pick a file and adds its items. A failure changes nothing. */
export function importFile(
  id: string,
  importType: ImportType,
): AppThunk<Promise<ImportOutcome>> {
  return async (dispatch, getState, { services }) => {
    try {
      const document = await services.documents.openDocument(MAX_IMPORT_BYTES);
      const parsedImport =
        document &&
        (await runInSlices(
          parseImportFile(importType, document.text),
          yieldToEventLoop,
          () => false,
        ));
      if (!parsedImport) {
        return { type: 'cancelled' };
      }
      const { items, skippedCount } = parsedImport;
      checkItemCount(
        mergeItems(selectAddedItems(getState(), id), items).length,
      );
      const addedCount = dispatch(addItems(id, items));
      return { type: 'imported', addedCount, skippedCount };
    } catch (error) {
      return { type: 'failed', failure: getImportFailure(error) };
    }
  };
}
