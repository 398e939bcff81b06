package integration

import (
	"strings"

	"keyhop/server/api"
)

// maxTextLength, in code points, keeps a full snapshot small enough for the phone's storage.
const maxTextLength = 200

// normalizeItem turns an adapter's item, whose ID is the vendor's, into the API's.
// It reports false for an item that cannot be shown or opened.
func normalizeItem(item api.IntegrationItem) (api.IntegrationItem, bool) {
	item.Title = normalizeText(item.Title)
	if item.ID == "" || item.Title == "" || !isHTTPSURL(item.WebURL) {
		return api.IntegrationItem{}, false
	}
	item.ID = string(item.Kind) + ":" + item.ID
	item.Detail = normalizeText(item.Detail)
	if !isHTTPSURL(item.ImageURL) {
		item.ImageURL = ""
	}
	return item, true
}

// normalizeText returns text as one line of at most maxTextLength code points.
func normalizeText(text string) string {
	line := []rune(strings.Join(strings.Fields(text), " "))
	if len(line) > maxTextLength {
		return string(line[:maxTextLength-1]) + "…"
	}
	return string(line)
}

func isHTTPSURL(rawURL string) bool {
	return strings.HasPrefix(rawURL, "https://")
}
