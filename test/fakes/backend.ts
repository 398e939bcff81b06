import type { Authorizer } from '../../src/services/authorization';
import {
  BackendError,
  type ApiSchemas,
  type Backend,
} from '../../src/services/backend';
import type { FakePhoneState } from './state';

type AsyncMethods<Service> = {
  [Name in keyof Service]: (...args: never[]) => Promise<unknown>;
};

/** A service whose answers a test replaces and whose calls it reads. */
export interface ScriptedService<Service extends AsyncMethods<Service>> {
  service: Service;
  /** Assign a function here to change what that method does. */
  handlers: Service;
  /** The arguments of each call, by method. */
  calls: { [Name in keyof Service]: Parameters<Service[Name]>[] };
}

function createScriptedService<Service extends AsyncMethods<Service>>(
  handlers: Service,
  beforeCall?: () => void,
): ScriptedService<Service> {
  const service = { ...handlers };
  const calls = {} as ScriptedService<Service>['calls'];
  for (const name of Object.keys(handlers) as (keyof Service)[]) {
    calls[name] = [];
    service[name] = (async (...args: Parameters<Service[typeof name]>) => {
      calls[name].push(args);
      beforeCall?.();
      return handlers[name](...args);
    }) as Service[typeof name];
  }
  return { service, handlers, calls };
}

function assertOnline(state: FakePhoneState): void {
  if (!state.isOnline) {
    throw new BackendError('unreachable', 'isOnline is false');
  }
}

const INTEGRATION_IDS: ApiSchemas['IntegrationId'][] = [
  'spotify',
  'youtube',
  'google_calendar',
  'slack',
  'reddit',
];

export function createFakeBackend(
  state: FakePhoneState,
): ScriptedService<Backend> {
  return createScriptedService<Backend>(
    {
      getSuggestions: async () => [],
      listProviders: async () =>
        INTEGRATION_IDS.map(id => ({
          id,
          authorizationEndpoint: `https://${id}.example/authorize`,
          clientId: `${id}-client`,
          redirectUri: `https://keyhop.example/oauth/${id}/callback`,
          scopes: [],
          usesPkce: true,
          additionalParameters: {},
        })),
      exchangeCode: async id => ({
        accessToken: `${id}-access-token`,
        refreshToken: `${id}-refresh-token`,
      }),
      refreshToken: async id => ({ accessToken: `${id}-refreshed-token` }),
      listItems: async () => ({ items: [], isTruncated: false }),
      sendCrashReport: async () => {},
    },
    () => assertOnline(state),
  );
}

export function createFakeAuthorizer(): ScriptedService<Authorizer> {
  return createScriptedService<Authorizer>({
    authorize: async ({ id }) => ({
      code: `${id}-code`,
      codeVerifier: `${id}-verifier`,
    }),
  });
}
