package integration

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"keyhop/server/api"
)

const testAccessToken = "test-access-token"

var testSince = time.Date(2027, time.March, 1, 9, 0, 0, 0, time.UTC)

// newTestClient returns a client whose token endpoint and API are served by handler.
func newTestClient(t testing.TB, id api.IntegrationID, handler http.Handler) *Client {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return newClientForURL(id, server.URL)
}

func newClientForURL(id api.IntegrationID, serverURL string) *Client {
	return NewClients(Config{
		UserAgent: "test-agent",
		publicURL: "https://keyhop.example",
		providers: map[api.IntegrationID]providerConfig{
			id: {ClientID: "client", ClientSecret: "secret", TokenURL: serverURL + "/token", APIURL: serverURL},
		},
	})[0]
}

func respondWith(status int, body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Content-Type", "application/json")
		writer.WriteHeader(status)
		_, _ = io.WriteString(writer, body)
	}
}

// fixtures maps a path, followed by the parameters that select a page, to a response body.
type fixtures map[string]string

func (f fixtures) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	key := []string{request.URL.Path}
	for _, name := range []string{"types", "user", "offset", "after", "pageToken", "cursor"} {
		if query := request.URL.Query(); query.Has(name) {
			key = append(key, name+"="+query.Get(name))
		}
	}
	body, exists := f[strings.Join(key, " ")]
	if !exists || request.Header.Get("Authorization") != "Bearer "+testAccessToken {
		http.NotFound(writer, request)
		return
	}
	respondWith(http.StatusOK, body)(writer, request)
}

func listItems(t testing.TB, id api.IntegrationID, handler http.Handler) (api.IntegrationItems, error) {
	t.Helper()
	return newTestClient(t, id, handler).ListItems(t.Context(), testAccessToken, testSince)
}

func requireSnapshot(t testing.TB, id api.IntegrationID, handler http.Handler) api.IntegrationItems {
	t.Helper()
	snapshot, err := listItems(t, id, handler)
	require.NoError(t, err)
	return snapshot
}

func getTitles(snapshot api.IntegrationItems) []string {
	var titles []string
	for _, item := range snapshot.Items {
		titles = append(titles, item.Title)
	}
	return titles
}

func requireErrorCode(t testing.TB, expected api.ErrorCode, err error) {
	t.Helper()
	var providerError *Error
	require.ErrorAs(t, err, &providerError)
	require.Equal(t, expected, providerError.Code, err.Error())
}

type errorCase struct {
	name     string
	status   int
	body     string
	expected api.ErrorCode
}

func runItemErrorCases(t *testing.T, id api.IntegrationID, cases []errorCase) {
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			_, err := listItems(t, id, respondWith(testCase.status, testCase.body))
			requireErrorCode(t, testCase.expected, err)
		})
	}
}

func runRefreshErrorCases(t *testing.T, id api.IntegrationID, cases []errorCase) {
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			_, err := newTestClient(t, id, respondWith(testCase.status, testCase.body)).RefreshToken(t.Context(), "refresh")
			requireErrorCode(t, testCase.expected, err)
		})
	}
}
