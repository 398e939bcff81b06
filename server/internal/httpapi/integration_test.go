package httpapi

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"keyhop/server/api"
	"keyhop/server/internal/integration"
)

// newIntegrationServer configures only the provider id, whose token endpoint and API provider serves.
func newIntegrationServer(t *testing.T, id api.IntegrationID, provider http.Handler) *testServer {
	t.Helper()
	providerServer := httptest.NewServer(provider)
	t.Cleanup(providerServer.Close)
	prefix := strings.ToUpper(string(id))
	t.Setenv(prefix+"_CLIENT_ID", "client-id")
	t.Setenv(prefix+"_CLIENT_SECRET", "client-secret")
	t.Setenv(prefix+"_TOKEN_URL", providerServer.URL+"/token")
	t.Setenv(prefix+"_API_URL", providerServer.URL)

	config, err := integration.LoadConfig("https://keyhop.example")
	require.NoError(t, err)
	return newTestServer(t, func(dependencies *Dependencies) { dependencies.Integrations = config })
}

// providerStub gives every request the same response and keeps the first request.
type providerStub struct {
	status   int
	body     string
	requests chan *http.Request
}

func newProviderStub(status int, body string) *providerStub {
	return &providerStub{status: status, body: body, requests: make(chan *http.Request, 1)}
}

func (stub *providerStub) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	_ = request.ParseForm()
	select {
	case stub.requests <- request:
	default:
	}
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(stub.status)
	_, _ = io.WriteString(writer, stub.body)
}

func TestListIntegrationsDescribesConfiguredProvidersWithoutSecret(t *testing.T) {
	response := newIntegrationServer(t, api.IntegrationIDSlack, http.NotFoundHandler()).get("/integrations")

	assert.JSONEq(t, `{"providers":[{
		"id": "slack",
		"authorizationEndpoint": "https://slack.com/oauth/v2/authorize",
		"clientId": "client-id",
		"redirectUri": "https://keyhop.example/oauth/slack/callback",
		"scopes": [],
		"usesPkce": false,
		"additionalParameters": {"user_scope": "channels:read,groups:read,im:read,users:read"}
	}]}`, response.Body)
}

func TestListIntegrationsIsEmptyWithoutCredentials(t *testing.T) {
	assert.JSONEq(t, `{"providers":[]}`, newTestServer(t).get("/integrations").Body)
}

func TestProviderWithoutCredentialsIsNotConfigured(t *testing.T) {
	server := newIntegrationServer(t, api.IntegrationIDSlack, http.NotFoundHandler())

	for _, response := range []testResponse{
		server.post("/integrations/reddit/token", `{"code":"code"}`),
		server.post("/integrations/reddit/refresh", `{"refreshToken":"refresh"}`),
		server.get("/integrations/reddit/items", withBearerToken("access")),
		server.get("/oauth/reddit/callback?code=code"),
	} {
		requireErrorCode(t, response, api.ErrorCodeProviderNotConfigured)
	}
}

func TestExchangeTokenForwardsCodeAndVerifier(t *testing.T) {
	provider := newProviderStub(http.StatusOK, `{"access_token":"access","refresh_token":"refresh"}`)

	response := newIntegrationServer(t, api.IntegrationIDSpotify, provider).
		post("/integrations/spotify/token", `{"code":"code","codeVerifier":"verifier"}`)

	require.JSONEq(t, `{"accessToken":"access","refreshToken":"refresh"}`, response.Body)
	form := (<-provider.requests).PostForm
	assert.Equal(t, "code", form.Get("code"))
	assert.Equal(t, "verifier", form.Get("code_verifier"))
}

func TestRefreshTokenForwardsRefreshToken(t *testing.T) {
	provider := newProviderStub(http.StatusOK, `{"access_token":"access","refresh_token":"new"}`)

	response := newIntegrationServer(t, api.IntegrationIDSpotify, provider).post("/integrations/spotify/refresh", `{"refreshToken":"old"}`)

	require.JSONEq(t, `{"accessToken":"access","refreshToken":"new"}`, response.Body)
	assert.Equal(t, "old", (<-provider.requests).PostForm.Get("refresh_token"))
}

func TestRejectedGrantIsTokenRejected(t *testing.T) {
	server := newIntegrationServer(t, api.IntegrationIDSpotify, newProviderStub(http.StatusBadRequest, `{"error":"invalid_grant"}`))

	requireErrorCode(t, server.post("/integrations/spotify/token", `{"code":"code"}`), api.ErrorCodeTokenRejected)
	requireErrorCode(t, server.post("/integrations/spotify/refresh", `{"refreshToken":"old"}`), api.ErrorCodeTokenRejected)
}

func TestListItemsForwardsTokenAndSince(t *testing.T) {
	provider := newProviderStub(http.StatusOK, `{"kind":"calendar#events","items":[{"id":"e","summary":"Offsite",
		"htmlLink":"https://g.example/e","start":{"date":"2027-03-02"},"end":{"date":"2027-03-03"}}]}`)

	response := newIntegrationServer(t, api.IntegrationIDGoogleCalendar, provider).
		get("/integrations/google_calendar/items?since=1800000000000", withBearerToken("access"))

	require.JSONEq(t, `{"isTruncated":false,"items":[{"id":"event:e","kind":"event","title":"Offsite",
		"webUrl":"https://g.example/e","startDate":"2027-03-02","endDate":"2027-03-03"}]}`, response.Body)
	request := <-provider.requests
	assert.Equal(t, "Bearer access", request.Header.Get("Authorization"))
	assert.Equal(t, "2027-01-15T08:00:00Z", request.Form.Get("timeMin"))
}

func TestListItemsOfEmptyAccountIsAnEmptyArray(t *testing.T) {
	server := newIntegrationServer(t, api.IntegrationIDReddit, newProviderStub(http.StatusOK, `{"data":{"children":[]}}`))

	assert.JSONEq(t, `{"items":[],"isTruncated":false}`, server.get("/integrations/reddit/items", withBearerToken("access")).Body)
}

func TestListItemsReportsProviderFailure(t *testing.T) {
	for status, expected := range map[int]api.ErrorCode{
		http.StatusUnauthorized:        api.ErrorCodeTokenRejected,
		http.StatusForbidden:           api.ErrorCodeAccessDenied,
		http.StatusTooManyRequests:     api.ErrorCodeRateLimited,
		http.StatusInternalServerError: api.ErrorCodeProviderError,
	} {
		t.Run(string(expected), func(t *testing.T) {
			server := newIntegrationServer(t, api.IntegrationIDReddit, newProviderStub(status, ""))

			requireErrorCode(t, server.get("/integrations/reddit/items", withBearerToken("access")), expected)
		})
	}
}

func TestProviderFailureLeaksNoTokenOrItem(t *testing.T) {
	provider := newProviderStub(http.StatusInternalServerError, `{"error_description":"private-token","title":"private-item"}`)
	server := newIntegrationServer(t, api.IntegrationIDReddit, provider)

	output := server.get("/integrations/reddit/items", withBearerToken("private-token")).Body +
		server.post("/integrations/reddit/token", `{"code":"private-code"}`).Body +
		server.post("/integrations/reddit/refresh", `{"refreshToken":"private-token"}`).Body

	assert.Contains(t, server.logs.String(), "reddit: token refresh: provider responded with status 500")
	assert.NotContains(t, output+server.logs.String(), "private")
}
