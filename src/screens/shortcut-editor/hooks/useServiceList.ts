import { useEffect, useReducer, useState } from 'react';
import {
  getErrorCode,
  type ServiceErrorCode,
} from '../../../services/service-error';
import { runOnEachOpening } from '../../../store/foreground';
import { useServices } from '../../../store/hooks';

/** Both fields are undefined until the first answer. */
interface ListResult<Item> {
  items?: Item[];
  errorCode?: ServiceErrorCode;
}

/**
 * Reads a list from the phone, and again on each return to Keyhop, since the
 * fix for an error lies in another app. `loadItems` must keep its identity.
 */
export function useServiceList<Item>(
  loadItems: () => Promise<Item[]>,
): ListResult<Item> & { reload: () => void } {
  const { host } = useServices();
  const [result, setResult] = useState<ListResult<Item>>({});
  const [reloadCount, reload] = useReducer((count: number) => count + 1, 0);

  useEffect(
    () =>
      runOnEachOpening(host, () => {
        loadItems().then(
          items => setResult({ items }),
          error => setResult({ errorCode: getErrorCode(error) }),
        );
      }),
    [host, loadItems, reloadCount],
  );

  return { ...result, reload };
}
