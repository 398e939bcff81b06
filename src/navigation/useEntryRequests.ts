import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import type { EntryRequest, Host } from '../services/host';
import { useServices } from '../store/hooks';
import type { RootState } from '../store/types';
import { getEntryRoutes, type StackRoute } from './entry-routes';
import type { RootRoutes } from './routes';

/** An unread slice holds its default, which would repeat onboarding. */
function selectIsOnboarded(state: RootState): boolean {
  return state.onboarding.isComplete || state.storageStatus.hasReadFailure;
}

function takeRequest(host: Host): Promise<EntryRequest | null> {
  return host.takeEntryRequest().catch(() => null);
}

/**
 * Shows the screen that each entry request asks for. Returns the stack for the
 * request that started the app, or undefined while that is being read.
 */
export function useEntryRequests(
  navigationRef: NavigationContainerRefWithCurrent<RootRoutes>,
): StackRoute[] | undefined {
  const { host } = useServices();
  const store = useStore<RootState>();
  const [initialRoutes, setInitialRoutes] = useState<StackRoute[]>();

  useEffect(() => {
    void takeRequest(host).then(request =>
      setInitialRoutes(
        getEntryRoutes(
          request ?? { type: 'tabs' },
          [],
          selectIsOnboarded(store.getState()),
        ),
      ),
    );
  }, [host, store]);

  // The host holds a later request until the navigator has mounted and can show it.
  useEffect(() => {
    if (!initialRoutes) {
      return;
    }
    async function showRequest(): Promise<void> {
      const request = await takeRequest(host);
      if (request) {
        const routes = getEntryRoutes(
          request,
          navigationRef.getRootState()?.routes ?? [],
          selectIsOnboarded(store.getState()),
        );
        navigationRef.reset({ index: routes.length - 1, routes });
      }
    }
    void showRequest();
    return host.subscribeToEntryRequests(showRequest);
  }, [host, initialRoutes, navigationRef, store]);

  return initialRoutes;
}
