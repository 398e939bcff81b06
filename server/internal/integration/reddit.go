package integration

import (
	"cmp"
	"context"
	"encoding/json"
	"net/http"
	"net/url"
	"strings"
	"time"

	"golang.org/x/oauth2"

	"keyhop/server/api"
)

type reddit struct{}

func (reddit) getDescriptor() descriptor {
	return descriptor{
		id: api.IntegrationIDReddit,
		endpoint: oauth2.Endpoint{
			AuthURL:  "https://www.reddit.com/api/v1/authorize",
			TokenURL: "https://www.reddit.com/api/v1/access_token",
		},
		authStyle: oauth2.AuthStyleInHeader,
		apiURL:    "https://oauth.reddit.com",
		scopes:    []string{"mysubreddits"},
		// Only a permanent grant has a refresh token.
		authorizationParameters: map[string]string{"duration": "permanent"},
	}
}

// parseError reads nothing, since Reddit's error bodies only repeat the status code.
func (reddit) parseError([]byte) vendorError {
	return vendorError{}
}

// normalizeTokenResponse names the error of a revoked refresh token, which Reddit sends as the number 400.
func (reddit) normalizeTokenResponse(body []byte) []byte {
	var response struct{ Error int }
	if json.Unmarshal(body, &response) == nil && response.Error == http.StatusBadRequest {
		return []byte(`{"error":"invalid_grant"}`)
	}
	return body
}

func (reddit) listCollections(_ context.Context, client *apiClient, _ time.Time) ([]collection, error) {
	fetchSubreddits := func(ctx context.Context, cursor string) (page, error) {
		var response redditListing
		// Without raw_json, Reddit escapes &, < and > as HTML.
		query := url.Values{"limit": {"100"}, "raw_json": {"1"}, "after": {cursor}}
		if err := client.getJSON(ctx, "/subreddits/mine/subscriber", query, &response); err != nil {
			return page{}, err
		}
		result := page{nextCursors: []string{response.Data.After}}
		for _, child := range response.Data.Children {
			result.items = append(result.items, child.Data.toItem())
		}
		return result, nil
	}
	return []collection{fetchSubreddits}, nil
}

type redditListing struct {
	Data struct {
		After    string
		Children []struct{ Data subreddit }
	}
}

func (l *redditListing) isComplete() bool {
	return l.Data.Children != nil
}

type subreddit struct {
	DisplayName string `json:"display_name"`
	// PrefixedName is r/name, or u/name for a followed profile.
	PrefixedName  string `json:"display_name_prefixed"`
	Title         string
	CommunityIcon string `json:"community_icon"`
	IconImage     string `json:"icon_img"`
}

func (s subreddit) toItem() api.IntegrationItem {
	return api.IntegrationItem{
		ID:       strings.ToLower(s.DisplayName),
		Kind:     api.IntegrationItemKindForum,
		Title:    cmp.Or(s.PrefixedName, "r/"+s.DisplayName),
		Detail:   s.Title,
		WebURL:   "https://www.reddit.com/r/" + url.PathEscape(s.DisplayName),
		ImageURL: cmp.Or(s.CommunityIcon, s.IconImage),
	}
}
