package integration

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"keyhop/server/api"
)

// recordExchange returns the request that a code exchange sends, with its form parsed.
func recordExchange(t *testing.T, id api.IntegrationID, codeVerifier string) *http.Request {
	requests := make(chan *http.Request, 1)
	client := newTestClient(t, id, http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		assert.NoError(t, request.ParseForm())
		requests <- request
		respondWith(http.StatusOK, `{"access_token":"access"}`)(writer, request)
	}))
	_, err := client.ExchangeToken(t.Context(), "a&b", codeVerifier)
	require.NoError(t, err)
	return <-requests
}

func TestExchangeSendsCodeVerifierAndRedirectURI(t *testing.T) {
	assert.Equal(t, url.Values{
		"grant_type":    {"authorization_code"},
		"code":          {"a&b"},
		"code_verifier": {"verifier"},
		"redirect_uri":  {"https://keyhop.example/oauth/spotify/callback"},
	}, recordExchange(t, api.IntegrationIDSpotify, "verifier").PostForm)
}

func TestExchangeOmitsEmptyCodeVerifier(t *testing.T) {
	assert.NotContains(t, recordExchange(t, api.IntegrationIDSlack, "").PostForm, "code_verifier")
}

func TestExchangeSendsUserAgent(t *testing.T) {
	assert.Equal(t, "test-agent", recordExchange(t, api.IntegrationIDReddit, "").UserAgent())
}

func TestExchangeSendsSecretWhereVendorExpectsIt(t *testing.T) {
	runForEachProvider(t, func(t *testing.T, id api.IntegrationID) {
		request := recordExchange(t, id, "")
		_, secret, _ := request.BasicAuth()
		if id == api.IntegrationIDYoutube || id == api.IntegrationIDGoogleCalendar {
			secret = request.PostForm.Get("client_secret")
		}

		assert.Equal(t, "secret", secret)
	})
}

func refreshWithResponse(t *testing.T, id api.IntegrationID, body string) api.Token {
	token, err := newTestClient(t, id, respondWith(http.StatusOK, body)).RefreshToken(t.Context(), "old")
	require.NoError(t, err)
	return token
}

func TestRefreshReturnsRotatedToken(t *testing.T) {
	token := refreshWithResponse(t, api.IntegrationIDSpotify, `{"access_token":"access","refresh_token":"new"}`)

	assert.Equal(t, api.Token{AccessToken: "access", RefreshToken: "new"}, token)
}

func TestRefreshKeepsTokenThatIsNotRotated(t *testing.T) {
	assert.Equal(t, "old", refreshWithResponse(t, api.IntegrationIDYoutube, `{"access_token":"access"}`).RefreshToken)
}

func TestExpiryIsInEpochMilliseconds(t *testing.T) {
	token := refreshWithResponse(t, api.IntegrationIDSpotify, `{"access_token":"access","expires_in":3600}`)

	assert.WithinDuration(t, time.Now().Add(time.Hour), time.UnixMilli(token.ExpiresAt), time.Minute)
}

func TestStandardTokenErrors(t *testing.T) {
	runForEachProvider(t, func(t *testing.T, id api.IntegrationID) {
		runRefreshErrorCases(t, id, []errorCase{
			{"revoked grant", 400, `{"error":"invalid_grant"}`, api.ErrorCodeTokenRejected},
			{"revoked grant with status 200", 200, `{"error":"invalid_grant"}`, api.ErrorCodeTokenRejected},
			{"wrong client secret", 401, `{"error":"invalid_client"}`, api.ErrorCodeProviderError},
			{"blocked by administrator", 400, `{"error":"admin_policy_enforced"}`, api.ErrorCodeAccessDenied},
			{"rate limit", 429, `Too Many Requests`, api.ErrorCodeRateLimited},
			{"outage", 502, `<html>Bad Gateway</html>`, api.ErrorCodeProviderError},
			{"no access token", 200, `{}`, api.ErrorCodeProviderError},
		})
	})
}
