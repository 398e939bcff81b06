import type { Provider } from '../../integrations/catalog';
import {
  classifyServerFailure,
  type SyncFailure,
} from '../../integrations/sync-failure';
import { createTokenRef, writeToken } from '../../integrations/token-store';
import type { ApiSchemas } from '../../services/backend';
import { requestPermission } from '../catalog/permissions';
import type { AppThunk } from '../types';
import { configuredProvidersLoaded } from './integration-activity-slice';
import { accountAuthorized } from './integrations-slice';
import { runOperation } from './run-operation';
import { syncIntegration } from './sync-integration';

/** Asks the server which providers it has credentials for. */
export function loadConfiguredProviders(): AppThunk<
  Promise<ApiSchemas['ProviderAuthorization'][]>
> {
  return async (dispatch, _getState, { services }) => {
    const authorizations = await services.backend.listProviders();
    dispatch(configuredProvidersLoaded(authorizations.map(({ id }) => id)));
    return authorizations;
  };
}

function authorizeAccount(
  id: ApiSchemas['IntegrationId'],
  isCancelled: () => boolean,
): AppThunk<Promise<SyncFailure | 'authorized' | 'cancelled'>> {
  return async (dispatch, _getState, { services }) => {
    const { authorizer, backend, network, secretStore } = services;
    if (!(await network.isOnline())) {
      return 'offline';
    }
    try {
      const authorizations = await dispatch(loadConfiguredProviders());
      const authorization = authorizations.find(entry => entry.id === id);
      if (!authorization) {
        return 'not_configured';
      }
      const request = isCancelled()
        ? null
        : await authorizer.authorize(authorization);
      if (!request || isCancelled()) {
        return 'cancelled';
      }
      const token = await backend.exchangeCode(id, request);
      const tokenRef = createTokenRef(id);
      await writeToken(secretStore, tokenRef, token, isCancelled);
      dispatch(accountAuthorized({ id, tokenRef }));
      return 'authorized';
    } catch (error) {
      return isCancelled() ? 'cancelled' : classifyServerFailure(error);
    }
  };
}

/** Signs in through the system browser and runs the first sync. Null is no failure. */
export function connectAccount(
  provider: Provider & { route: 'server' },
): AppThunk<Promise<SyncFailure | null>> {
  return async dispatch => {
    const outcome = await dispatch(
      runOperation(provider.id, 'connecting', isCancelled =>
        dispatch(authorizeAccount(provider.id, isCancelled)),
      ),
    );
    if (outcome === 'authorized') {
      return dispatch(syncIntegration(provider));
    }
    return outcome === 'cancelled' ? null : outcome;
  };
}

/** Syncs, asking for Tasker's permission where it is missing. Null is no failure. */
export function connectTasker(
  provider: Provider,
): AppThunk<Promise<SyncFailure | null>> {
  return async dispatch => {
    const failure = await dispatch(syncIntegration(provider));
    if (failure !== 'tasker_permission') {
      return failure;
    }
    return dispatch(requestPermission('tasker')).then(
      () => dispatch(syncIntegration(provider)),
      () => failure,
    );
  };
}
