package integration

import (
	"cmp"
	"context"
	"errors"
	"net/http"
	"net/url"

	"golang.org/x/oauth2"

	"keyhop/server/api"
)

// ExchangeToken redeems an authorization code. codeVerifier is empty without PKCE.
func (c *Client) ExchangeToken(ctx context.Context, code, codeVerifier string) (api.Token, error) {
	var options []oauth2.AuthCodeOption
	if codeVerifier != "" {
		options = append(options, oauth2.VerifierOption(codeVerifier))
	}
	return c.requestToken(ctx, "code exchange", func(ctx context.Context) (*oauth2.Token, error) {
		return c.oauthConfig.Exchange(ctx, code, options...)
	})
}

// RefreshToken redeems refreshToken. The result repeats it unless the provider rotated it.
func (c *Client) RefreshToken(ctx context.Context, refreshToken string) (api.Token, error) {
	return c.requestToken(ctx, "token refresh", func(ctx context.Context) (*oauth2.Token, error) {
		return c.oauthConfig.TokenSource(ctx, &oauth2.Token{RefreshToken: refreshToken}).Token()
	})
}

func (c *Client) requestToken(ctx context.Context, operation string, request func(context.Context) (*oauth2.Token, error)) (api.Token, error) {
	ctx, cancel := context.WithTimeout(context.WithValue(ctx, oauth2.HTTPClient, c.tokenHTTP), tokenTimeout)
	defer cancel()

	token, err := request(ctx)
	if refusal, isRefusal := errors.AsType[*oauth2.RetrieveError](err); isRefusal {
		code := cmp.Or(c.provider.parseError(refusal.Body).code, classifyTokenRefusal(refusal))
		return api.Token{}, newResponseError(operation, refusal.Response.StatusCode, code, refusal.ErrorCode)
	}
	if _, isTransportError := errors.AsType[*url.Error](err); isTransportError {
		return api.Token{}, newTransportError(operation, err)
	}
	if err != nil {
		return api.Token{}, newMalformedResponseError(operation)
	}
	result := api.Token{AccessToken: token.AccessToken, RefreshToken: token.RefreshToken}
	if !token.Expiry.IsZero() {
		result.ExpiresAt = token.Expiry.UnixMilli()
	}
	return result, nil
}

// classifyTokenRefusal does not read status 401 as a rejected token. A token
// endpoint sends it for a wrong client secret, which signing in again cannot fix.
func classifyTokenRefusal(refusal *oauth2.RetrieveError) api.ErrorCode {
	switch {
	case refusal.ErrorCode == "invalid_grant":
		return api.ErrorCodeTokenRejected
	case refusal.ErrorCode == "access_denied" || refusal.ErrorCode == "admin_policy_enforced":
		return api.ErrorCodeAccessDenied
	case refusal.Response.StatusCode == http.StatusTooManyRequests:
		return api.ErrorCodeRateLimited
	default:
		return api.ErrorCodeProviderError
	}
}
