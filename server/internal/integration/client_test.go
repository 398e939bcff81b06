package integration

import (
	"context"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"keyhop/server/api"
)

func runForEachProvider(t *testing.T, test func(t *testing.T, id api.IntegrationID)) {
	for _, provider := range providers {
		id := provider.getDescriptor().id
		t.Run(string(id), func(t *testing.T) { test(t, id) })
	}
}

func TestAccountBelowLimitIsComplete(t *testing.T) {
	runForEachProvider(t, func(t *testing.T, id api.IntegrationID) {
		constantItemCount := len(requireSnapshot(t, id, newGeneratedAccount(id, 0)).Items)

		snapshot := requireSnapshot(t, id, newGeneratedAccount(id, maxItemCount-constantItemCount))

		assert.Len(t, snapshot.Items, maxItemCount)
		assert.False(t, snapshot.IsTruncated)
	})
}

func TestAccountAboveLimitIsTruncated(t *testing.T) {
	runForEachProvider(t, func(t *testing.T, id api.IntegrationID) {
		snapshot := requireSnapshot(t, id, newGeneratedAccount(id, maxItemCount+1))

		assert.Len(t, snapshot.Items, maxItemCount)
		assert.True(t, snapshot.IsTruncated)
	})
}

func TestUnreadableResponseIsNotAnEmptyAccount(t *testing.T) {
	runForEachProvider(t, func(t *testing.T, id api.IntegrationID) {
		runItemErrorCases(t, id, []errorCase{
			{"empty body", 200, ``, api.ErrorCodeProviderError},
			{"empty object", 200, `{}`, api.ErrorCodeProviderError},
			{"null", 200, `null`, api.ErrorCodeProviderError},
			{"HTML", 200, `<html>Maintenance</html>`, api.ErrorCodeProviderError},
			{"no content", 204, ``, api.ErrorCodeProviderError},
			{"outage", 503, `upstream connect error`, api.ErrorCodeProviderError},
		})
	})
}

func TestFailedLaterPageFailsTheSnapshot(t *testing.T) {
	runForEachProvider(t, func(t *testing.T, id api.IntegrationID) {
		account := newGeneratedAccount(id, 2000)

		_, err := listItems(t, id, http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
			if request.URL.Query().Has(generatedLists[id].cursorParameter) {
				writer.WriteHeader(http.StatusTooManyRequests)
				return
			}
			account(writer, request)
		}))

		requireErrorCode(t, api.ErrorCodeRateLimited, err)
	})
}

func TestRedirectIsNotFollowed(t *testing.T) {
	var requestCount atomic.Int32
	otherHost := httptest.NewServer(http.HandlerFunc(func(http.ResponseWriter, *http.Request) { requestCount.Add(1) }))
	defer otherHost.Close()
	client := newTestClient(t, api.IntegrationIDReddit, http.RedirectHandler(otherHost.URL, http.StatusTemporaryRedirect))

	_, itemsErr := client.ListItems(t.Context(), testAccessToken, testSince)
	_, refreshErr := client.RefreshToken(t.Context(), "refresh")

	requireErrorCode(t, api.ErrorCodeProviderError, itemsErr)
	requireErrorCode(t, api.ErrorCodeProviderError, refreshErr)
	assert.Zero(t, requestCount.Load())
}

func TestOversizedResponseIsRefused(t *testing.T) {
	body := `{"data":{"children":[]}}` + strings.Repeat(" ", maxResponseBytes)

	_, err := listItems(t, api.IntegrationIDReddit, respondWith(http.StatusOK, body))

	requireErrorCode(t, api.ErrorCodeProviderError, err)
}

func TestSlowProviderIsATimeout(t *testing.T) {
	client := newTestClient(t, api.IntegrationIDSpotify, http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) {
		// The server notices a closed connection only after the body is read.
		_ = request.ParseForm()
		<-request.Context().Done()
	}))
	ctx, cancel := context.WithTimeout(t.Context(), 20*time.Millisecond)
	defer cancel()

	_, itemsErr := client.ListItems(ctx, testAccessToken, testSince)
	_, refreshErr := client.RefreshToken(ctx, "refresh")

	requireErrorCode(t, api.ErrorCodeProviderTimeout, itemsErr)
	requireErrorCode(t, api.ErrorCodeProviderTimeout, refreshErr)
}

func TestUnreachableProviderIsATimeout(t *testing.T) {
	server := httptest.NewServer(http.NotFoundHandler())
	server.Close()

	_, err := newClientForURL(api.IntegrationIDSpotify, server.URL).ListItems(t.Context(), testAccessToken, testSince)

	requireErrorCode(t, api.ErrorCodeProviderTimeout, err)
}

func TestDroppedConnectionIsATimeout(t *testing.T) {
	for name, sendsHeader := range map[string]bool{"before the header": false, "within the body": true} {
		t.Run(name, func(t *testing.T) {
			client := newTestClient(t, api.IntegrationIDSpotify, http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
				if sendsHeader {
					_ = http.NewResponseController(writer).Flush()
				}
				panic(http.ErrAbortHandler)
			}))

			_, itemsErr := client.ListItems(t.Context(), testAccessToken, testSince)
			_, refreshErr := client.RefreshToken(t.Context(), "refresh")

			requireErrorCode(t, api.ErrorCodeProviderTimeout, itemsErr)
			requireErrorCode(t, api.ErrorCodeProviderTimeout, refreshErr)
		})
	}
}

func TestErrorOmitsFreeTextOfProvider(t *testing.T) {
	_, err := listItems(t, api.IntegrationIDSlack, respondWith(http.StatusOK, `{"ok":false,"error":"bad token xoxp-1"}`))

	require.EqualError(t, err, "GET /auth.test: provider responded with status 200")
}
