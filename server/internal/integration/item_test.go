package integration

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"keyhop/server/api"
)

func TestNormalizeTextJoinsLines(t *testing.T) {
	assert.Equal(t, "Room 4 Main Street", normalizeText(" Room 4\r\n\tMain Street "))
}

func TestNormalizeTextShortensByCodePoint(t *testing.T) {
	assert.Equal(t, strings.Repeat("🎵", maxTextLength-1)+"…", normalizeText(strings.Repeat("🎵", maxTextLength+1)))
}

func TestNormalizeItemRejectsLinkThatIsNotHTTPS(t *testing.T) {
	_, isValid := normalizeItem(api.IntegrationItem{ID: "1", Title: "Title", WebURL: "intent://open"})

	assert.False(t, isValid)
}

func TestNormalizeItemDropsImageThatIsNotHTTPS(t *testing.T) {
	item, _ := normalizeItem(api.IntegrationItem{
		ID: "1", Kind: api.IntegrationItemKindAlbum, Title: "Title", WebURL: "https://a.example", ImageURL: "file:///image",
	})

	assert.Equal(t, api.IntegrationItem{ID: "album:1", Kind: api.IntegrationItemKindAlbum, Title: "Title", WebURL: "https://a.example"}, item)
}
