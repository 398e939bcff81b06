package integration

import (
	"fmt"
	"net/http"
	"strconv"
	"strings"

	"keyhop/server/api"
)

// generatedList describes the one list of a provider that newGeneratedAccount fills.
type generatedList struct {
	path            string
	cursorParameter string
	pageSize        int
	// entryFormat takes the entry's index.
	entryFormat string
	// pageFormat takes the entries, the next cursor and the total.
	pageFormat string
	// otherLists answers every other request.
	otherLists fixtures
}

var generatedLists = map[api.IntegrationID]generatedList{
	api.IntegrationIDSpotify: {
		"/me/albums", "offset", 50,
		`{"album":{"id":"a%[1]d","name":"Album %[1]d","artists":[{"name":"Artist"}]}}`,
		`{"items":[%[1]s],"next":"%[2]s","total":%[3]d,"limit":50}`,
		fixtures{"/me/playlists": `{"items":[]}`, "/me/following": `{"artists":{"items":[]}}`},
	},
	api.IntegrationIDYoutube: {
		"/subscriptions", "pageToken", 50,
		`{"snippet":{"title":"Channel %[1]d","resourceId":{"channelId":"UC%[1]d"}}}`,
		`{"kind":"list","items":[%[1]s],"nextPageToken":"%[2]s","pageInfo":{"totalResults":%[3]d}}`,
		fixtures{"/playlists": `{"kind":"list"}`},
	},
	api.IntegrationIDGoogleCalendar: {
		"/calendars/primary/events", "pageToken", 1000,
		`{"id":"e%[1]d","summary":"Event %[1]d","htmlLink":"https://g.example/%[1]d","start":{"date":"2027-03-02"},"end":{"date":"2027-03-03"}}`,
		`{"kind":"list","items":[%[1]s],"nextPageToken":"%[2]s"}`,
		nil,
	},
	api.IntegrationIDSlack: {
		"/users.conversations", "cursor", 999,
		`{"id":"C%[1]d","name":"channel-%[1]d"}`,
		`{"ok":true,"channels":[%[1]s],"response_metadata":{"next_cursor":"%[2]s"}}`,
		fixtures{"/auth.test": slackAuthTestBody},
	},
	api.IntegrationIDReddit: {
		"/subreddits/mine/subscriber", "after", 100,
		`{"data":{"display_name":"forum%[1]d"}}`,
		`{"data":{"children":[%[1]s],"after":"%[2]s"}}`,
		nil,
	},
}

// formatEntries formats the indexes from start up to end, joined by commas.
func formatEntries(format string, start, end int) string {
	var entries []string
	for index := start; index < end; index++ {
		entries = append(entries, fmt.Sprintf(format, index))
	}
	return strings.Join(entries, ",")
}

// newGeneratedAccount serves an account with entryCount entries, in pages of the vendor's size.
func newGeneratedAccount(id api.IntegrationID, entryCount int) http.HandlerFunc {
	list := generatedLists[id]
	return func(writer http.ResponseWriter, request *http.Request) {
		if request.URL.Path != list.path {
			list.otherLists.ServeHTTP(writer, request)
			return
		}
		total := entryCount
		if request.URL.Query().Get("types") == "im" {
			total = 0
		}
		start, _ := strconv.Atoi(request.URL.Query().Get(list.cursorParameter))
		end := min(start+list.pageSize, total)
		nextCursor := ""
		if end < total {
			nextCursor = strconv.Itoa(end)
		}
		body := fmt.Sprintf(list.pageFormat, formatEntries(list.entryFormat, start, end), nextCursor, total)
		respondWith(http.StatusOK, body)(writer, request)
	}
}
