package integration

import (
	"context"
	"net/url"
	"time"

	"keyhop/server/api"
)

// youtubeListCutoff is the length at which YouTube may end a list early. Below
// it, totalResults exceeds the entry count only by channels that were deleted.
const youtubeListCutoff = 1000

type youtube struct{ google }

func (youtube) getDescriptor() descriptor {
	return newGoogleDescriptor(api.IntegrationIDYoutube, "https://youtube.googleapis.com/youtube/v3", "youtube.readonly")
}

func (youtube) listCollections(_ context.Context, client *apiClient, _ time.Time) ([]collection, error) {
	return []collection{
		// The API does not list Watch later, but its link is the same for every account.
		newConstantCollection(api.IntegrationItem{
			ID:     "WL",
			Kind:   api.IntegrationItemKindWatchLater,
			Title:  "Watch later",
			WebURL: "https://www.youtube.com/playlist?list=WL",
		}),
		newYoutubeCollection(client, "/playlists", "", youtubeResource.toPlaylist),
		// The default order, relevance, repeats some subscriptions across pages and omits others.
		newYoutubeCollection(client, "/subscriptions", "alphabetical", youtubeResource.toSubscription),
	}, nil
}

func newYoutubeCollection(client *apiClient, path, order string, toItem func(youtubeResource) api.IntegrationItem) collection {
	entryCount := 0
	return func(ctx context.Context, cursor string) (page, error) {
		var response googleList[youtubeResource]
		query := url.Values{"part": {"snippet"}, "mine": {"true"}, "maxResults": {"50"}, "order": {order}, "pageToken": {cursor}}
		err := client.getJSON(ctx, path, query, &response)
		if cursor == "" && hasReason(err, "channelNotFound", "subscriberNotFound") {
			// The account has no channel, and so no entries.
			return page{}, nil
		}
		if err != nil {
			return page{}, err
		}
		entryCount += len(response.Items)
		result := response.toPage(toItem)
		result.isTruncated = response.NextPageToken == "" && response.PageInfo.TotalResults > max(entryCount, youtubeListCutoff)
		return result, nil
	}
}

// youtubeResource is a playlist or a subscription.
type youtubeResource struct {
	ID      string
	Snippet struct {
		Title string
		// ResourceID names the subscribed channel; the snippet's own channelId is the subscriber's.
		ResourceID struct{ ChannelID string }
		Thumbnails struct{ Medium struct{ URL string } }
	}
}

func (r youtubeResource) toPlaylist() api.IntegrationItem {
	return api.IntegrationItem{
		ID:       r.ID,
		Kind:     api.IntegrationItemKindPlaylist,
		Title:    r.Snippet.Title,
		WebURL:   "https://www.youtube.com/playlist?list=" + url.QueryEscape(r.ID),
		ImageURL: r.Snippet.Thumbnails.Medium.URL,
	}
}

func (r youtubeResource) toSubscription() api.IntegrationItem {
	channelID := r.Snippet.ResourceID.ChannelID
	return api.IntegrationItem{
		ID:       channelID,
		Kind:     api.IntegrationItemKindSubscription,
		Title:    r.Snippet.Title,
		WebURL:   "https://www.youtube.com/channel/" + url.PathEscape(channelID),
		ImageURL: r.Snippet.Thumbnails.Medium.URL,
	}
}
