package httpapi

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"keyhop/server/api"
)

func withTrustedLoopbackProxy(dependencies *Dependencies) {
	dependencies.Config.TrustedProxies = []string{"127.0.0.1"}
}

func withOneRequestPerMinute(dependencies *Dependencies) {
	dependencies.Config.SuggestRateLimit = 1
	dependencies.Config.IntegrationRateLimit = 1
	dependencies.Config.CrashRateLimit = 1
	dependencies.Config.MaintainerRateLimit = 1
}

func withForwardedFor(addresses string) requestOption {
	return withHeader("X-Forwarded-For", addresses)
}

func TestEachFeatureHasItsOwnRateLimit(t *testing.T) {
	server := newTestServer(t, withOneRequestPerMinute)

	for _, sendRequest := range []func() testResponse{
		func() testResponse { return server.get("/suggest") },
		func() testResponse { return server.post("/crash", "{}") },
		func() testResponse { return server.post("/integrations/spotify/token", "{}") },
		func() testResponse { return server.get("/crash/groups") },
	} {
		require.NotEqual(t, http.StatusTooManyRequests, sendRequest().Status)
		response := sendRequest()
		requireErrorCode(t, response, api.ErrorCodeRateLimited)
		require.NotEmpty(t, response.Header.Get("Retry-After"))
	}
}

func TestRateLimitIgnoresForwardedHeaderOfAnUntrustedPeer(t *testing.T) {
	server := newTestServer(t, withEchoUpstream(t), withOneRequestPerMinute)
	server.get("/suggest?q=a", withForwardedFor("203.0.113.1"))

	requireErrorCode(t, server.get("/suggest?q=a", withForwardedFor("203.0.113.2")), api.ErrorCodeRateLimited)
}

func TestRateLimitIdentifiesClientsBehindATrustedProxy(t *testing.T) {
	for name, testCase := range map[string]struct {
		first, second  string
		expectedStatus int
	}{
		"two IPv4 clients":           {"203.0.113.1", "203.0.113.2", http.StatusOK},
		"entries set by the client":  {"192.0.2.1, 203.0.113.1", "192.0.2.2, 203.0.113.1", http.StatusTooManyRequests},
		"IPv4 client mapped to IPv6": {"203.0.113.1", "::ffff:203.0.113.1", http.StatusTooManyRequests},
		"one IPv6 network":           {"2001:db8::1", "2001:db8::2", http.StatusTooManyRequests},
		"two IPv6 networks":          {"2001:db8:0:1::1", "2001:db8:0:2::1", http.StatusOK},
	} {
		t.Run(name, func(t *testing.T) {
			server := newTestServer(t, withEchoUpstream(t), withOneRequestPerMinute, withTrustedLoopbackProxy)
			server.get("/suggest?q=a", withForwardedFor(testCase.first))

			require.Equal(t, testCase.expectedStatus, server.get("/suggest?q=a", withForwardedFor(testCase.second)).Status)
		})
	}
}
