package integration

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"keyhop/server/api"
)

func TestYoutubeMapsEachKind(t *testing.T) {
	snapshot := requireSnapshot(t, api.IntegrationIDYoutube, fixtures{
		"/playlists": `{"kind":"list","items":[{"id":"PL1","snippet":{"title":"Recipes"}}]}`,
		"/subscriptions": `{"kind":"list","items":[{"id":"s","snippet":{"title":"Trail Notes","channelId":"UCsubscriber",
			"resourceId":{"channelId":"UC1"},"thumbnails":{"medium":{"url":"https://i.example/1"}}}}]}`,
	})

	assert.Equal(t, []api.IntegrationItem{
		{ID: "watch_later:WL", Kind: "watch_later", Title: "Watch later", WebURL: "https://www.youtube.com/playlist?list=WL"},
		{ID: "playlist:PL1", Kind: "playlist", Title: "Recipes", WebURL: "https://www.youtube.com/playlist?list=PL1"},
		{ID: "subscription:UC1", Kind: "subscription", Title: "Trail Notes", WebURL: "https://www.youtube.com/channel/UC1", ImageURL: "https://i.example/1"},
	}, snapshot.Items)
}

func TestYoutubePagesPastNullEntries(t *testing.T) {
	snapshot := requireSnapshot(t, api.IntegrationIDYoutube, fixtures{
		"/playlists":               `{"kind":"list","items":[null,{"id":"PL1","snippet":null}],"nextPageToken":"a+b"}`,
		"/playlists pageToken=a+b": `{"kind":"list","items":[{"id":"PL2","snippet":{"title":"Second","thumbnails":null}}]}`,
		"/subscriptions":           `{"kind":"list","items":[null]}`,
	})

	assert.Equal(t, []string{"Watch later", "Second"}, getTitles(snapshot))
}

func TestYoutubeRequestsSubscriptionsInStableOrder(t *testing.T) {
	orders := make(chan string, 1)

	requireSnapshot(t, api.IntegrationIDYoutube, http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if request.URL.Path == "/subscriptions" {
			orders <- request.URL.Query().Get("order")
		}
		respondWith(http.StatusOK, `{"kind":"list"}`)(writer, request)
	}))

	assert.Equal(t, "alphabetical", <-orders)
}

func TestYoutubeAccountWithoutChannelHasOnlyWatchLater(t *testing.T) {
	snapshot := requireSnapshot(t, api.IntegrationIDYoutube, respondWith(http.StatusNotFound, formatGoogleError("channelNotFound")))

	assert.Equal(t, []string{"Watch later"}, getTitles(snapshot))
}

func TestYoutubeLongListThatEndsEarlyIsTruncated(t *testing.T) {
	snapshot := requireSnapshot(t, api.IntegrationIDYoutube, respondWith(http.StatusOK, `{"kind":"list","pageInfo":{"totalResults":1400}}`))

	assert.True(t, snapshot.IsTruncated)
}

func TestYoutubeShortListWithDeletedChannelsIsComplete(t *testing.T) {
	snapshot := requireSnapshot(t, api.IntegrationIDYoutube, respondWith(http.StatusOK, `{"kind":"list","pageInfo":{"totalResults":3}}`))

	assert.False(t, snapshot.IsTruncated)
}
