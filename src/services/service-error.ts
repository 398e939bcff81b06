const SERVICE_ERROR_CODES = [
  /** No installed app handles the intent. */
  'no_handler',
  /** The app, file, task or conversation no longer exists. */
  'not_found',
  'profile_paused',
  'permission_denied',
  /** The intent breaks a safety rule, such as naming a Keyhop component. */
  'refused',
  /** Tasker is switched off, or its Allow External Access setting is. */
  'external_access_off',
  'too_large',
  /** The device, the store or the network cannot do this now. */
  'unavailable',
  'unknown',
] as const;
export type ServiceErrorCode = (typeof SERVICE_ERROR_CODES)[number];

/** A coded rejection, in the shape that a native module's promise has. */
export class ServiceError extends Error {
  constructor(
    readonly code: ServiceErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** Reads the `code` of a rejection from a native module or a `ServiceError`. */
export function getErrorCode(error: unknown): ServiceErrorCode {
  const code = error instanceof Object && 'code' in error && error.code;
  return SERVICE_ERROR_CODES.find(knownCode => knownCode === code) ?? 'unknown';
}
