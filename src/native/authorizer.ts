import { authorize } from 'react-native-app-auth';
import type { Authorizer } from '../services/authorization';
import { ServiceError } from '../services/service-error';

/** AppAuth reports a closed browser under its generic code, with these messages. */
const CANCELLATION_MESSAGES = ['User cancelled flow', 'Data intent is null'];

type AppAuthError = Error & { code?: string };

export const authorizer: Authorizer = {
  async authorize(provider) {
    try {
      const result = await authorize({
        clientId: provider.clientId,
        redirectUrl: provider.redirectUri,
        scopes: provider.scopes,
        additionalParameters: provider.additionalParameters,
        usePKCE: provider.usesPkce,
        useNonce: false,
        // The server exchanges the code. The library requires a tokenEndpoint
        // all the same, and never calls it.
        skipCodeExchange: true,
        serviceConfiguration: {
          authorizationEndpoint: provider.authorizationEndpoint,
          tokenEndpoint: provider.authorizationEndpoint,
        },
      });
      return {
        code: result.authorizationCode,
        codeVerifier: result.codeVerifier,
      };
    } catch (error) {
      const { code, message } = error as AppAuthError;
      if (code === 'access_denied' || CANCELLATION_MESSAGES.includes(message)) {
        return null;
      }
      throw new ServiceError(
        code === 'browser_not_found' ? 'no_handler' : 'unknown',
        message,
      );
    }
  },
};
