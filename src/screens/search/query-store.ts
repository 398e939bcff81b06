import { createContext, useContext, useSyncExternalStore } from 'react';
import type { Subscribe } from '../../services/subscription';

interface Query {
  text: string;
  /** False while the field still holds what another app handed in. */
  isEdited: boolean;
}

/** The typed text. A keystroke renders its subscribers, and none of the views around them. */
export interface QueryStore {
  getQuery: () => Query;
  setText: (text: string) => void;
  subscribe: Subscribe;
}

export function createQueryStore(initialText: string): QueryStore {
  const listeners = new Set<() => void>();
  let query: Query = { text: initialText, isEdited: false };
  return {
    getQuery: () => query,
    setText(text) {
      query = { text, isEdited: true };
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export const QueryStoreContext = createContext<QueryStore | null>(null);

export function useQueryStore(): QueryStore {
  const store = useContext(QueryStoreContext);
  if (!store) {
    throw new Error('useQueryStore must be called below a SearchPanel');
  }
  return store;
}

export function useQuery(): Query {
  const { subscribe, getQuery } = useQueryStore();
  return useSyncExternalStore(subscribe, getQuery);
}

/** Whether the text is more than white space. Most keystrokes do not change it. */
export function useHasQuery(): boolean {
  const { subscribe, getQuery } = useQueryStore();
  return useSyncExternalStore(subscribe, () => getQuery().text.trim() !== '');
}
