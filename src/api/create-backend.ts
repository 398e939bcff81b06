import axios, { type AxiosError, type AxiosRequestConfig } from 'axios';
import {
  BackendError,
  type ApiSchemas,
  type Backend,
} from '../services/backend';

const SUGGEST_TIMEOUT_MS = 4_000;
const DEFAULT_TIMEOUT_MS = 15_000;

function isErrorBody(body: unknown): body is ApiSchemas['Error'] {
  return (
    typeof body === 'object' &&
    body !== null &&
    'code' in body &&
    typeof body.code === 'string' &&
    'message' in body &&
    typeof body.message === 'string'
  );
}

/** Classifies a response that a proxy or captive portal sent in the server's place. */
function getCodeForStatus(status: number): BackendError['code'] {
  if (status === 429) {
    return 'rate_limited';
  }
  return status >= 500 ? 'provider_error' : 'unreachable';
}

function toBackendError({ response, message }: AxiosError): BackendError {
  if (!response) {
    return new BackendError('unreachable', message);
  }
  const error = isErrorBody(response.data)
    ? response.data
    : { code: getCodeForStatus(response.status), message };
  const code = response.status === 401 ? 'token_rejected' : error.code;
  return new BackendError(code, error.message);
}

/** Creates the client of the server at `baseUrl`. */
export function createBackend(baseUrl: string): Backend {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: DEFAULT_TIMEOUT_MS,
  });

  async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    const { status, data } = await client.request<Body>(config).catch(error => {
      throw toBackendError(error);
    });
    // A captive portal answers 200 with HTML, which must not pass as data.
    if (status !== 204 && (typeof data !== 'object' || data === null)) {
      throw new BackendError('unreachable', 'response body is not JSON');
    }
    return data;
  }

  return {
    async getSuggestions({ query, kind, language }, signal) {
      const body = await sendRequest<ApiSchemas['Suggestions']>({
        url: '/suggest',
        params: { q: query, kind, language },
        timeout: SUGGEST_TIMEOUT_MS,
        signal,
      });
      return body.suggestions;
    },
    async listProviders() {
      const body = await sendRequest<ApiSchemas['IntegrationProviders']>({
        url: '/integrations',
      });
      return body.providers;
    },
    exchangeCode: (id, request) =>
      sendRequest({
        method: 'POST',
        url: `/integrations/${id}/token`,
        data: request,
      }),
    refreshToken: (id, refreshToken) =>
      sendRequest({
        method: 'POST',
        url: `/integrations/${id}/refresh`,
        data: { refreshToken } satisfies ApiSchemas['RefreshRequest'],
      }),
    listItems: (id, accessToken, since) =>
      sendRequest({
        url: `/integrations/${id}/items`,
        params: { since },
        headers: { Authorization: `Bearer ${accessToken}` },
      }),
    async sendCrashReport(report) {
      await sendRequest({ method: 'POST', url: '/crash', data: report });
    },
  };
}
