import type { Store } from '@reduxjs/toolkit';
import type { IdentityIndex } from '../../backup/identity';
import { attachReferences } from '../../backup/references';
import type { Unsubscribe } from '../../services/subscription';
import { slicesReplaced } from '../persistence/persist-slice';
import type { RootState } from '../types';
import {
  createReferenceSlices,
  selectIdentityIndex,
  selectUserData,
} from './user-data';

/** Attaches restored pins, names and usage once their contact or app is on this phone. */
export function watchUnmatchedItems(store: Store<RootState>): Unsubscribe {
  let checkedIndex: IdentityIndex | undefined;
  return store.subscribe(() => {
    const state = store.getState();
    const unmatchedCount = state.backupHistory.unmatchedIdentities.length;
    if (unmatchedCount === 0 || selectIdentityIndex(state) === checkedIndex) {
      return;
    }
    checkedIndex = selectIdentityIndex(state);
    const data = attachReferences(selectUserData(state), checkedIndex);
    if (data.identities.length < unmatchedCount) {
      store.dispatch(slicesReplaced(createReferenceSlices(state, data)));
    }
  });
}
