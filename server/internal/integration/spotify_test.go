package integration

import (
	"maps"
	"testing"

	"github.com/stretchr/testify/assert"

	"keyhop/server/api"
)

// newSpotifyFixtures returns an empty account with overrides applied.
func newSpotifyFixtures(overrides fixtures) fixtures {
	result := fixtures{
		"/me/playlists": `{"items":[],"next":null,"limit":50,"total":0}`,
		"/me/albums":    `{"items":[],"next":null,"limit":50,"total":0}`,
		"/me/following": `{"artists":{"items":[],"next":null,"cursors":{"after":null}}}`,
	}
	maps.Copy(result, overrides)
	return result
}

func TestSpotifyMapsEachKind(t *testing.T) {
	snapshot := requireSnapshot(t, api.IntegrationIDSpotify, newSpotifyFixtures(fixtures{
		"/me/playlists": `{"items":[{"id":"p","name":"Focus","owner":{"display_name":"Alex"},"images":[{"url":"https://i.example/p"}]}]}`,
		"/me/following": `{"artists":{"items":[{"id":"r","name":"Sunny Band","images":[]}]}}`,
		"/me/albums": `{"items":[{"album":{"id":"a","name":"Duets","artists":[{"name":"One"},{"name":"Two"}],
			"images":[{"url":"https://i.example/640"},{"url":"https://i.example/300"},{"url":"https://i.example/64"}]}}]}`,
	}))

	assert.Equal(t, []api.IntegrationItem{
		{ID: "playlist:p", Kind: "playlist", Title: "Focus", Detail: "Alex", AppURL: "spotify:playlist:p", WebURL: "https://open.spotify.com/playlist/p", ImageURL: "https://i.example/p"},
		{ID: "artist:r", Kind: "artist", Title: "Sunny Band", AppURL: "spotify:artist:r", WebURL: "https://open.spotify.com/artist/r"},
		{ID: "album:a", Kind: "album", Title: "Duets", Detail: "One, Two", AppURL: "spotify:album:a", WebURL: "https://open.spotify.com/album/a", ImageURL: "https://i.example/300"},
	}, snapshot.Items)
}

func TestSpotifyPagesWithoutRequestingNextURL(t *testing.T) {
	snapshot := requireSnapshot(t, api.IntegrationIDSpotify, newSpotifyFixtures(fixtures{
		"/me/playlists":          `{"items":[{"id":"1","name":"One"}],"limit":1,"total":3,"next":"unusable:next"}`,
		"/me/playlists offset=1": `{"items":[{"id":"2","name":"Two"}],"limit":1,"total":3,"next":"unusable:next"}`,
		"/me/playlists offset=2": `{"items":[{"id":"3","name":"Three"}],"limit":1,"total":3,"next":null}`,
		"/me/following":          `{"artists":{"items":[{"id":"4","name":"Four"}],"next":"unusable:next","cursors":{"after":"4"}}}`,
		"/me/following after=4":  `{"artists":{"items":[{"id":"5","name":"Five"}],"next":null,"cursors":{"after":null}}}`,
	}))

	assert.Equal(t, []string{"One", "Two", "Three", "Four", "Five"}, getTitles(snapshot))
	assert.False(t, snapshot.IsTruncated)
}

func TestSpotifySkipsNullAndDuplicateEntries(t *testing.T) {
	snapshot := requireSnapshot(t, api.IntegrationIDSpotify, newSpotifyFixtures(fixtures{
		"/me/playlists": `{"items":[null,{"id":"1","name":"One","images":null,"owner":null},{"id":"1","name":"One"}]}`,
		"/me/albums":    `{"items":[null,{"album":null}]}`,
		"/me/following": `{"artists":{"items":[null]}}`,
	}))

	assert.Equal(t, []string{"One"}, getTitles(snapshot))
}

func TestSpotifyNextPageWithoutTotalIsTruncated(t *testing.T) {
	snapshot := requireSnapshot(t, api.IntegrationIDSpotify, newSpotifyFixtures(fixtures{
		"/me/playlists": `{"items":[{"id":"1","name":"One"}],"limit":1,"next":"unusable:next"}`,
	}))

	assert.True(t, snapshot.IsTruncated)
}

func TestSpotifyErrors(t *testing.T) {
	runItemErrorCases(t, api.IntegrationIDSpotify, []errorCase{
		{"expired token", 401, `{"error":{"status":401,"message":"The access token expired"}}`, api.ErrorCodeTokenRejected},
		{"user not allowlisted", 403, `The user may not be registered.`, api.ErrorCodeAccessDenied},
		{"quota", 429, `{"error":{"status":429,"reason":"QUOTA_EXCEEDED"}}`, api.ErrorCodeRateLimited},
	})
}
