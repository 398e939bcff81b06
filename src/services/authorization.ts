import type { ApiSchemas } from './backend';

export interface Authorizer {
  /**
   * Runs the provider's consent page in the system browser and checks `state`.
   * Resolves to null when the user cancels or declines.
   */
  authorize(
    provider: ApiSchemas['ProviderAuthorization'],
  ): Promise<ApiSchemas['TokenRequest'] | null>;
}

/** Secrets encrypted by the Android Keystore, each under an alias. */
export interface SecretStore {
  /** Resolves to null when the secret is missing or can no longer be decrypted. */
  getSecret(alias: string): Promise<string | null>;
  setSecret(alias: string, secret: string): Promise<void>;
  removeSecret(alias: string): Promise<void>;
}

export interface BackgroundSync {
  /** Starts or cancels the headless sync that runs every 12 hours. */
  setScheduled(isScheduled: boolean): Promise<void>;
}
