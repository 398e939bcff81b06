package integration

import (
	"context"
	"net/url"
	"strconv"
	"strings"
	"time"

	"golang.org/x/oauth2"
	"golang.org/x/oauth2/endpoints"

	"keyhop/server/api"
)

const spotifyPageSize = "50"

type spotify struct{}

func (spotify) getDescriptor() descriptor {
	return descriptor{
		id:        api.IntegrationIDSpotify,
		endpoint:  endpoints.Spotify,
		authStyle: oauth2.AuthStyleInHeader,
		apiURL:    "https://api.spotify.com/v1",
		scopes:    []string{"user-library-read", "user-follow-read", "playlist-read-private", "playlist-read-collaborative"},
		usesPKCE:  true,
	}
}

// parseError reads nothing, since Spotify's status codes tell its errors apart.
func (spotify) parseError([]byte) vendorError {
	return vendorError{}
}

func (spotify) listCollections(_ context.Context, client *apiClient, _ time.Time) ([]collection, error) {
	return []collection{
		newSpotifyOffsetCollection(client, "/me/playlists", func(playlist spotifyObject) api.IntegrationItem {
			return playlist.toItem(api.IntegrationItemKindPlaylist, playlist.Owner.DisplayName)
		}),
		newSpotifyArtistCollection(client),
		newSpotifyOffsetCollection(client, "/me/albums", func(saved struct{ Album spotifyObject }) api.IntegrationItem {
			var artistNames []string
			for _, artist := range saved.Album.Artists {
				artistNames = append(artistNames, artist.Name)
			}
			return saved.Album.toItem(api.IntegrationItemKindAlbum, strings.Join(artistNames, ", "))
		}),
	}, nil
}

// spotifyObject is an album, an artist or a playlist.
type spotifyObject struct {
	ID   string
	Name string
	// Images are ordered widest first.
	Images  []struct{ URL string }
	Artists []struct{ Name string }
	Owner   struct {
		DisplayName string `json:"display_name"`
	}
}

// toItem relies on each kind having the name that Spotify uses in its links.
func (o spotifyObject) toItem(kind api.IntegrationItemKind, detail string) api.IntegrationItem {
	item := api.IntegrationItem{
		ID:     o.ID,
		Kind:   kind,
		Title:  o.Name,
		Detail: detail,
		AppURL: "spotify:" + string(kind) + ":" + url.PathEscape(o.ID),
		WebURL: "https://open.spotify.com/" + string(kind) + "/" + url.PathEscape(o.ID),
	}
	if len(o.Images) > 0 {
		// The second image is the smallest that stays sharp in a result row.
		item.ImageURL = o.Images[min(1, len(o.Images)-1)].URL
	}
	return item
}

type spotifyPage[Entry any] struct {
	Items   []Entry
	Limit   int
	Total   int
	Next    string
	Cursors struct{ After string }
}

func (p *spotifyPage[Entry]) isComplete() bool {
	return p.Items != nil && (p.Next == "" || p.Limit > 0)
}

// newSpotifyOffsetCollection derives every offset from the first page, because
// 100 pages in sequence would not fit the deadline.
func newSpotifyOffsetCollection[Entry any](client *apiClient, path string, toItem func(Entry) api.IntegrationItem) collection {
	return func(ctx context.Context, cursor string) (page, error) {
		var response spotifyPage[Entry]
		if err := client.getJSON(ctx, path, url.Values{"limit": {spotifyPageSize}, "offset": {cursor}}, &response); err != nil {
			return page{}, err
		}
		var result page
		for _, entry := range response.Items {
			result.items = append(result.items, toItem(entry))
		}
		if cursor == "" && response.Next != "" {
			for offset := response.Limit; offset < min(response.Total, maxItemCount); offset += response.Limit {
				result.nextCursors = append(result.nextCursors, strconv.Itoa(offset))
			}
			result.isTruncated = response.Total > maxItemCount || result.nextCursors == nil
		}
		return result, nil
	}
}

type spotifyFollowing struct {
	Artists spotifyPage[spotifyObject]
}

func (f *spotifyFollowing) isComplete() bool {
	return f.Artists.Items != nil && (f.Artists.Next == "" || f.Artists.Cursors.After != "")
}

func newSpotifyArtistCollection(client *apiClient) collection {
	return func(ctx context.Context, cursor string) (page, error) {
		var response spotifyFollowing
		query := url.Values{"type": {"artist"}, "limit": {spotifyPageSize}, "after": {cursor}}
		if err := client.getJSON(ctx, "/me/following", query, &response); err != nil {
			return page{}, err
		}
		var result page
		for _, artist := range response.Artists.Items {
			result.items = append(result.items, artist.toItem(api.IntegrationItemKindArtist, ""))
		}
		if response.Artists.Next != "" {
			result.nextCursors = []string{response.Artists.Cursors.After}
		}
		return result, nil
	}
}
