import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import type { EntryRequest } from '../services/host';
import { useServices } from '../store/hooks';
import type { RootState } from '../store/types';
import { getEntryRoutes, type StackRoute } from './entry-routes';
import type { RootRoutes } from './routes';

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
    function showRequest(request: EntryRequest | null): void {
      const isOnboarded = store.getState().onboarding.isComplete;
      if (!navigationRef.isReady()) {
        const routes = getEntryRoutes(
          request ?? { type: 'tabs' },
          [],
          isOnboarded,
        );
        setInitialRoutes(current => (request ? routes : (current ?? routes)));
      } else if (request) {
        const currentRoutes = navigationRef.getRootState()?.routes ?? [];
        const routes = getEntryRoutes(request, currentRoutes, isOnboarded);
        navigationRef.reset({ index: routes.length - 1, routes });
      }
    }

    function readRequest(): void {
      void host.takeEntryRequest().then(showRequest);
    }

    readRequest();
    return host.subscribeToEntryRequests(readRequest);
  }, [host, navigationRef, store]);

  return initialRoutes;
}
