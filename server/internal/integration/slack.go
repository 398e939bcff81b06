package integration

import (
	"context"
	"encoding/json"
	"net/url"
	"time"

	"golang.org/x/oauth2"
	"golang.org/x/oauth2/endpoints"

	"keyhop/server/api"
)

const slackPageSize = "999"

// slackErrorCodes classifies the errors that Slack sends with status 200.
var slackErrorCodes = map[string]api.ErrorCode{
	"not_authed":                api.ErrorCodeTokenRejected,
	"invalid_auth":              api.ErrorCodeTokenRejected,
	"token_revoked":             api.ErrorCodeTokenRejected,
	"token_expired":             api.ErrorCodeTokenRejected,
	"account_inactive":          api.ErrorCodeTokenRejected,
	"missing_scope":             api.ErrorCodeTokenRejected,
	"invalid_refresh_token":     api.ErrorCodeTokenRejected,
	"invalid_code":              api.ErrorCodeTokenRejected,
	"code_already_used":         api.ErrorCodeTokenRejected,
	"access_denied":             api.ErrorCodeAccessDenied,
	"accesslimited":             api.ErrorCodeAccessDenied,
	"ekm_access_denied":         api.ErrorCodeAccessDenied,
	"enterprise_is_restricted":  api.ErrorCodeAccessDenied,
	"no_permission":             api.ErrorCodeAccessDenied,
	"team_access_not_granted":   api.ErrorCodeAccessDenied,
	"two_factor_setup_required": api.ErrorCodeAccessDenied,
	"ratelimited":               api.ErrorCodeRateLimited,
}

type slack struct{}

// getDescriptor leaves PKCE off: enabling it makes a Slack app a public client for good.
func (slack) getDescriptor() descriptor {
	return descriptor{
		id:        api.IntegrationIDSlack,
		endpoint:  endpoints.Slack,
		authStyle: oauth2.AuthStyleInHeader,
		apiURL:    "https://slack.com/api",
		// The scope parameter would request a bot token.
		authorizationParameters: map[string]string{"user_scope": "channels:read,groups:read,im:read,users:read"},
	}
}

func (slack) parseError(body []byte) vendorError {
	var response struct{ Error string }
	if json.Unmarshal(body, &response) != nil {
		return vendorError{}
	}
	return vendorError{reason: response.Error, code: slackErrorCodes[response.Error]}
}

// normalizeTokenResponse unwraps the user token, which a code exchange nests
// under authed_user and a refresh does not.
func (slack) normalizeTokenResponse(body []byte) []byte {
	var response struct {
		AuthedUser json.RawMessage `json:"authed_user"`
	}
	var user struct {
		AccessToken string `json:"access_token"`
	}
	if json.Unmarshal(body, &response) != nil || json.Unmarshal(response.AuthedUser, &user) != nil || user.AccessToken == "" {
		return body
	}
	return response.AuthedUser
}

func (slack) listCollections(ctx context.Context, client *apiClient, _ time.Time) ([]collection, error) {
	var workspace slackWorkspace
	if err := client.getJSON(ctx, "/auth.test", nil, &workspace); err != nil {
		return nil, err
	}
	return []collection{
		newConstantCollection(api.IntegrationItem{
			ID:     workspace.TeamID,
			Kind:   api.IntegrationItemKindWorkspace,
			Title:  workspace.Team,
			AppURL: "slack://open?team=" + url.QueryEscape(workspace.TeamID),
			WebURL: workspace.getWebURL(),
		}),
		newSlackDirectMessageCollection(client, workspace),
		newSlackChannelCollection(client, workspace),
	}, nil
}

type slackWorkspace struct {
	Team   string
	TeamID string `json:"team_id"`
}

func (w *slackWorkspace) isComplete() bool {
	return w.TeamID != ""
}

func (w *slackWorkspace) getWebURL() string {
	return "https://app.slack.com/client/" + url.PathEscape(w.TeamID)
}

type slackMetadata struct {
	NextCursor string `json:"next_cursor"`
}

type slackConversations struct {
	// Channels also holds direct messages, which have a User and no Name.
	Channels []struct {
		ID            string
		Name          string
		User          string
		IsUserDeleted bool `json:"is_user_deleted"`
	}
	Metadata slackMetadata `json:"response_metadata"`
}

func (c *slackConversations) isComplete() bool {
	return c.Channels != nil
}

func fetchSlackConversations(ctx context.Context, client *apiClient, types, cursor string) (slackConversations, error) {
	var response slackConversations
	query := url.Values{"types": {types}, "exclude_archived": {"true"}, "limit": {slackPageSize}, "cursor": {cursor}}
	err := client.getJSON(ctx, "/users.conversations", query, &response)
	return response, err
}

func newSlackChannelCollection(client *apiClient, workspace slackWorkspace) collection {
	return func(ctx context.Context, cursor string) (page, error) {
		response, err := fetchSlackConversations(ctx, client, "public_channel,private_channel", cursor)
		if err != nil {
			return page{}, err
		}
		result := page{nextCursors: []string{response.Metadata.NextCursor}}
		for _, channel := range response.Channels {
			result.items = append(result.items, api.IntegrationItem{
				ID:     channel.ID,
				Kind:   api.IntegrationItemKindChannel,
				Title:  "#" + channel.Name,
				Detail: workspace.Team,
				AppURL: "slack://channel?" + url.Values{"team": {workspace.TeamID}, "id": {channel.ID}}.Encode(),
				WebURL: workspace.getWebURL() + "/" + url.PathEscape(channel.ID),
			})
		}
		return result, nil
	}
}

func newSlackDirectMessageCollection(client *apiClient, workspace slackWorkspace) collection {
	directory := newSlackDirectory(client)
	return func(ctx context.Context, cursor string) (page, error) {
		response, err := fetchSlackConversations(ctx, client, "im", cursor)
		if err != nil {
			return page{}, err
		}
		var userIDs []string
		for _, conversation := range response.Channels {
			if conversation.User != "" && !conversation.IsUserDeleted {
				userIDs = append(userIDs, conversation.User)
			}
		}
		users, isComplete, err := directory.resolveUsers(ctx, userIDs)
		if err != nil {
			return page{}, err
		}
		result := page{nextCursors: []string{response.Metadata.NextCursor}, isTruncated: !isComplete}
		for _, conversation := range response.Channels {
			user := users[conversation.User]
			result.items = append(result.items, api.IntegrationItem{
				ID:       conversation.ID,
				Kind:     api.IntegrationItemKindDirectMessage,
				Title:    user.getName(),
				Detail:   workspace.Team,
				AppURL:   "slack://user?" + url.Values{"team": {workspace.TeamID}, "id": {conversation.User}}.Encode(),
				WebURL:   workspace.getWebURL() + "/" + url.PathEscape(conversation.ID),
				ImageURL: user.getImageURL(),
			})
		}
		return result, nil
	}
}
