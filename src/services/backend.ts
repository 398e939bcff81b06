import type { components } from '../api/schema.gen';

export type ApiSchemas = components['schemas'];
type IntegrationId = ApiSchemas['IntegrationId'];

/** A failed call: the server's error code, or `unreachable` without an answer in time. */
export class BackendError extends Error {
  constructor(
    readonly code: ApiSchemas['Error']['code'] | 'unreachable',
    message: string,
  ) {
    super(message);
  }
}

export interface SuggestionRequest {
  query: string;
  kind: ApiSchemas['SuggestionKind'];
  language: string;
}

/** Keyhop's server. Each method rejects with a `BackendError` and never retries. */
export interface Backend {
  getSuggestions(
    request: SuggestionRequest,
    signal: AbortSignal,
  ): Promise<string[]>;
  listProviders(): Promise<ApiSchemas['ProviderAuthorization'][]>;
  exchangeCode(
    id: IntegrationId,
    request: ApiSchemas['TokenRequest'],
  ): Promise<ApiSchemas['Token']>;
  refreshToken(
    id: IntegrationId,
    refreshToken: string,
  ): Promise<ApiSchemas['Token']>;
  listItems(
    id: IntegrationId,
    accessToken: string,
    since: number,
  ): Promise<ApiSchemas['IntegrationItems']>;
  sendCrashReport(report: ApiSchemas['CrashReport']): Promise<void>;
}
