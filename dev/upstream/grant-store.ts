import { createHash, randomUUID } from 'node:crypto';

import type { TestLogin } from './logins';
import type { IssuedTokens, StandInProvider } from './provider';

interface Grant {
  login: TestLogin;
  /** The query of the authorization request. */
  parameters: Record<string, string>;
}

function verifyPkce(
  challenge: string | undefined,
  verifier: string | undefined,
): boolean {
  if (challenge === undefined || verifier === undefined) {
    return challenge === verifier;
  }
  return (
    createHash('sha256').update(verifier).digest('base64url') === challenge
  );
}

/** One provider's authorization codes and tokens, held in memory. */
export class GrantStore {
  private readonly grantsByCode = new Map<string, Grant>();
  private readonly grantsByAccessToken = new Map<string, Grant>();
  private readonly grantsByRefreshToken = new Map<string, Grant>();

  constructor(private readonly provider: StandInProvider) {}

  issueCode(grant: Grant): string {
    const code = randomUUID();
    this.grantsByCode.set(code, grant);
    return code;
  }

  /** Consumes `code`. Returns undefined unless the redirect URI and PKCE verifier match its request. */
  redeemCode(
    code: string,
    redirectUri?: string,
    verifier?: string,
  ): IssuedTokens | undefined {
    const grant = this.grantsByCode.get(code);
    this.grantsByCode.delete(code);
    if (
      grant === undefined ||
      grant.parameters.redirect_uri !== redirectUri ||
      !verifyPkce(grant.parameters.code_challenge, verifier)
    ) {
      return undefined;
    }
    return this.issueTokens(
      grant,
      this.provider.issuesRefreshToken(grant.parameters),
    );
  }

  redeemRefreshToken(refreshToken: string): IssuedTokens | undefined {
    const grant = this.grantsByRefreshToken.get(refreshToken);
    if (grant === undefined) {
      return undefined;
    }
    if (this.provider.rotatesRefreshToken) {
      this.grantsByRefreshToken.delete(refreshToken);
    }
    return this.issueTokens(grant, this.provider.rotatesRefreshToken);
  }

  findLogin(accessToken: string): TestLogin | undefined {
    return this.grantsByAccessToken.get(accessToken)?.login;
  }

  private issueTokens(
    grant: Grant,
    includeRefreshToken: boolean,
  ): IssuedTokens {
    const accessToken = `access-${randomUUID()}`;
    const scope = grant.parameters.user_scope ?? grant.parameters.scope ?? '';
    this.grantsByAccessToken.set(accessToken, grant);
    if (!includeRefreshToken) {
      return { accessToken, scope };
    }
    const refreshToken = `refresh-${randomUUID()}`;
    this.grantsByRefreshToken.set(refreshToken, grant);
    return { accessToken, refreshToken, scope };
  }
}
