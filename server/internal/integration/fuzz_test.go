package integration

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
)

// handlerTransport serves requests in memory, which keeps fuzzing fast.
type handlerTransport struct{ handler http.Handler }

func (t handlerTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	recorder := httptest.NewRecorder()
	t.handler.ServeHTTP(recorder, request)
	return recorder.Result(), nil
}

// FuzzListItems answers every request of every adapter with the same body.
func FuzzListItems(f *testing.F) {
	for _, provider := range providers {
		list := generatedLists[provider.getDescriptor().id]
		f.Add(fmt.Sprintf(list.pageFormat, formatEntries(list.entryFormat, 0, 2), "", 2))
	}
	f.Add(`{"items":[{"id":"1","name":"A","album":{"id":"2","name":"B"}}],"limit":1,"total":2,"next":"n","artists":{"items":[null]}}`)
	f.Add(`{"team":"A","team_id":"T","channels":[{"id":"C","name":"b","user":"U"}],"members":[null],"user":{"id":"U","name":"c"}}`)
	f.Add(formatGoogleError("quotaExceeded"))

	f.Fuzz(func(t *testing.T, body string) {
		for _, provider := range providers {
			client := newClientForURL(provider.getDescriptor().id, "https://provider.invalid")
			client.apiHTTP.Transport = handlerTransport{respondWith(http.StatusOK, body)}

			snapshot, err := client.ListItems(t.Context(), testAccessToken, testSince)
			if err != nil {
				require.ErrorAs(t, err, new(*Error))
				continue
			}
			require.NotNil(t, snapshot.Items)
			seenIDs := map[string]bool{}
			for _, item := range snapshot.Items {
				require.False(t, seenIDs[item.ID])
				seenIDs[item.ID] = true
				require.True(t, item.Kind.Valid())
				require.NotEmpty(t, item.Title)
				require.LessOrEqual(t, utf8.RuneCountInString(item.Title), maxTextLength)
				require.True(t, isHTTPSURL(item.WebURL))
			}
		}
	})
}

// FuzzRefreshToken covers the adapters that rewrite or reinterpret token responses.
func FuzzRefreshToken(f *testing.F) {
	f.Add(`{"ok":true,"authed_user":{"access_token":"a","expires_in":1}}`)
	f.Add(`{"ok":false,"error":"invalid_refresh_token"}`)
	f.Add(`{"error":400}`)

	f.Fuzz(func(t *testing.T, body string) {
		for _, provider := range providers {
			client := newClientForURL(provider.getDescriptor().id, "https://provider.invalid")
			client.tokenHTTP.Transport = tokenTransport{handlerTransport{respondWith(http.StatusOK, body)}, provider}

			token, err := client.RefreshToken(t.Context(), "refresh")
			if err != nil {
				require.ErrorAs(t, err, new(*Error))
				continue
			}
			require.NotEmpty(t, token.AccessToken)
		}
	})
}
