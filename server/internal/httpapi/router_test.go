package httpapi

import (
	"testing"

	"github.com/stretchr/testify/require"

	"keyhop/server/api"
)

func TestUnknownOperationHasTheErrorShape(t *testing.T) {
	server := newTestServer(t)

	requireErrorCode(t, server.get("/unknown"), api.ErrorCodeNotFound)
	requireErrorCode(t, server.post("/suggest", "{}"), api.ErrorCodeNotFound)
	requireErrorCode(t, server.sendRawRequest("PURGE /suggest?q=a HTTP/1.1\r\nHost: keyhop\r\n\r\n"), api.ErrorCodeNotFound)
}

func TestResponsesAreNotCacheable(t *testing.T) {
	response := newTestServer(t, withEchoUpstream(t)).get("/suggest?q=lofi")

	require.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}

func TestHandlerPanicIsLoggedAndAnsweredWithAnInternalError(t *testing.T) {
	// Without a store, the health handler dereferences nil.
	server := newTestServer(t)

	response := server.sendRawRequest("GET /healthz HTTP/1.1\r\nHost: keyhop\r\n\r\n")

	requireErrorCode(t, response, api.ErrorCodeInternalError)
	require.Contains(t, server.logs.String(), "handler panicked")
}

func TestMalformedHTTPIsRejectedWithoutRepeatingIt(t *testing.T) {
	server := newTestServer(t)

	response := server.sendRawRequest("GET /suggest?q=bella HTTP/1.1\r\nbella\r\n\r\n")

	requireErrorCode(t, response, api.ErrorCodeInvalidRequest)
	require.NotContains(t, response.Body+server.logs.String(), "bella")
}
