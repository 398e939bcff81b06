import type { SyncError } from '../model/integration';
import { BackendError } from '../services/backend';
import { getErrorCode } from '../services/service-error';

/** Why a connect or a sync failed. Only `reauth` and a `SyncError` change the status. */
export type SyncFailure =
  | SyncError
  | 'reauth'
  | 'offline'
  | 'unreachable'
  | 'rate_limited'
  | 'no_browser'
  | 'device_error';

export function classifyServerFailure(error: unknown): SyncFailure {
  if (!(error instanceof BackendError)) {
    return getErrorCode(error) === 'no_handler' ? 'no_browser' : 'device_error';
  }
  switch (error.code) {
    case 'token_rejected':
      return 'reauth';
    case 'unreachable':
    case 'provider_timeout':
      return 'unreachable';
    case 'provider_not_configured':
      return 'not_configured';
    case 'rate_limited':
    case 'access_denied':
    case 'provider_error':
      return error.code;
    default:
      return 'server_error';
  }
}

export function classifyTaskerFailure(error: unknown): SyncFailure {
  switch (getErrorCode(error)) {
    case 'no_handler':
      return 'tasker_missing';
    case 'permission_denied':
      return 'tasker_permission';
    case 'external_access_off':
      return 'tasker_access_off';
    default:
      return 'tasker_error';
  }
}
