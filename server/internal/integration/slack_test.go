package integration

import (
	"fmt"
	"maps"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"keyhop/server/api"
)

const (
	slackAuthTestBody      = `{"ok":true,"team":"Northwind","team_id":"T1"}`
	slackChannelsKey       = "/users.conversations types=public_channel,private_channel"
	slackDirectMessagesKey = "/users.conversations types=im"
)

// newSlackFixtures returns an empty workspace with overrides applied.
func newSlackFixtures(overrides fixtures) fixtures {
	result := fixtures{
		"/auth.test":           slackAuthTestBody,
		slackChannelsKey:       `{"ok":true,"channels":[]}`,
		slackDirectMessagesKey: `{"ok":true,"channels":[]}`,
	}
	maps.Copy(result, overrides)
	return result
}

func formatDirectMessages(count int) string {
	return `{"ok":true,"channels":[` + formatEntries(`{"id":"D%[1]d","user":"U%[1]d"}`, 0, count) + `]}`
}

func formatMembers(start, end int, nextCursor string) string {
	members := formatEntries(`{"id":"U%[1]d","name":"user%[1]d"}`, start, end)
	return fmt.Sprintf(`{"ok":true,"members":[%s],"response_metadata":{"next_cursor":%q}}`, members, nextCursor)
}

func TestSlackMapsEachKind(t *testing.T) {
	snapshot := requireSnapshot(t, api.IntegrationIDSlack, newSlackFixtures(fixtures{
		slackChannelsKey:       `{"ok":true,"channels":[{"id":"C1","name":"design"}]}`,
		slackDirectMessagesKey: formatDirectMessages(1),
		"/users.info user=U0":  `{"ok":true,"user":{"id":"U0","name":"priya","profile":{"real_name":"Priya Nair","image_192":"https://i.example/p"}}}`,
	}))

	assert.Equal(t, []api.IntegrationItem{
		{ID: "workspace:T1", Kind: "workspace", Title: "Northwind", AppURL: "slack://open?team=T1", WebURL: "https://app.slack.com/client/T1"},
		{ID: "direct_message:D0", Kind: "direct_message", Title: "Priya Nair", Detail: "Northwind", AppURL: "slack://user?id=U0&team=T1", WebURL: "https://app.slack.com/client/T1/D0", ImageURL: "https://i.example/p"},
		{ID: "channel:C1", Kind: "channel", Title: "#design", Detail: "Northwind", AppURL: "slack://channel?id=C1&team=T1", WebURL: "https://app.slack.com/client/T1/C1"},
	}, snapshot.Items)
}

func TestSlackPagesPastNullEntries(t *testing.T) {
	snapshot := requireSnapshot(t, api.IntegrationIDSlack, newSlackFixtures(fixtures{
		slackChannelsKey:                      `{"ok":true,"channels":[null],"response_metadata":{"next_cursor":"b="}}`,
		slackChannelsKey + " cursor=b=":       `{"ok":true,"channels":[{"id":"C1","name":"design"}],"response_metadata":{"next_cursor":""}}`,
		slackDirectMessagesKey:                `{"ok":true,"channels":[null],"response_metadata":{"next_cursor":"c="}}`,
		slackDirectMessagesKey + " cursor=c=": formatDirectMessages(1),
		"/users.info user=U0":                 `{"ok":true,"user":{"id":"U0","name":"priya","profile":null}}`,
	}))

	assert.Equal(t, []string{"Northwind", "priya", "#design"}, getTitles(snapshot))
}

func TestSlackSkipsDeletedAndInvisibleUsers(t *testing.T) {
	snapshot := requireSnapshot(t, api.IntegrationIDSlack, newSlackFixtures(fixtures{
		slackDirectMessagesKey: `{"ok":true,"channels":[{"id":"D1","user":"U1","is_user_deleted":true},{"id":"D2","user":"U2"}]}`,
		"/users.info user=U2":  `{"ok":false,"error":"user_not_found"}`,
	}))

	assert.Equal(t, []string{"Northwind"}, getTitles(snapshot))
}

func TestSlackOmitsGravatar(t *testing.T) {
	var user slackUser
	user.Profile.Image192 = "https://secure.gravatar.com/avatar/1.jpg"

	assert.Empty(t, user.getImageURL())
}

func TestSlackListsMembersOnlyUntilFewUsersRemain(t *testing.T) {
	snapshot := requireSnapshot(t, api.IntegrationIDSlack, newSlackFixtures(fixtures{
		slackDirectMessagesKey: formatDirectMessages(100),
		"/users.list":          formatMembers(0, 50, "2"),
		"/users.list cursor=2": formatMembers(50, 99, "never-requested"),
		"/users.info user=U99": `{"ok":true,"user":{"id":"U99","name":"external"}}`,
	}))

	assert.Len(t, snapshot.Items, 1+100)
	assert.False(t, snapshot.IsTruncated)
}

func TestSlackUsersBeyondLookupLimitAreTruncated(t *testing.T) {
	responses := newSlackFixtures(fixtures{
		slackDirectMessagesKey: formatDirectMessages(maxSlackLookupCount + 1),
		"/users.list":          formatMembers(0, 0, ""),
	})
	for index := range maxSlackLookupCount {
		responses[fmt.Sprintf("/users.info user=U%d", index)] = `{"ok":true,"user":{"id":"U","name":"external"}}`
	}

	snapshot := requireSnapshot(t, api.IntegrationIDSlack, responses)

	assert.Len(t, snapshot.Items, 1+maxSlackLookupCount)
	assert.True(t, snapshot.IsTruncated)
}

func TestSlackExchangeReadsNestedUserToken(t *testing.T) {
	body := `{"ok":true,"team":null,"authed_user":{"id":"U1","access_token":"xoxp","token_type":"user"}}`

	token, err := newTestClient(t, api.IntegrationIDSlack, respondWith(http.StatusOK, body)).ExchangeToken(t.Context(), "code", "")

	require.NoError(t, err)
	assert.Equal(t, api.Token{AccessToken: "xoxp"}, token)
}

func TestSlackRefreshReadsTopLevelToken(t *testing.T) {
	body := `{"ok":true,"authed_user":{"id":"U1"},"access_token":"xoxe.xoxp","refresh_token":"xoxe-2","token_type":"user"}`

	assert.Equal(t, api.Token{AccessToken: "xoxe.xoxp", RefreshToken: "xoxe-2"}, refreshWithResponse(t, api.IntegrationIDSlack, body))
}

func TestSlackErrors(t *testing.T) {
	runItemErrorCases(t, api.IntegrationIDSlack, []errorCase{
		{"revoked token", 200, `{"ok":false,"error":"token_revoked"}`, api.ErrorCodeTokenRejected},
		{"expired token", 200, `{"ok":false,"error":"token_expired"}`, api.ErrorCodeTokenRejected},
		{"restricted network", 200, `{"ok":false,"error":"accesslimited"}`, api.ErrorCodeAccessDenied},
		{"rate limit", 429, `{"ok":false,"error":"ratelimited"}`, api.ErrorCodeRateLimited},
		{"fault", 200, `{"ok":false,"error":"fatal_error"}`, api.ErrorCodeProviderError},
	})
}

func TestSlackTokenErrors(t *testing.T) {
	runRefreshErrorCases(t, api.IntegrationIDSlack, []errorCase{
		{"revoked grant", 200, `{"ok":false,"error":"invalid_refresh_token"}`, api.ErrorCodeTokenRejected},
		{"wrong client secret", 200, `{"ok":false,"error":"bad_client_secret"}`, api.ErrorCodeProviderError},
	})
}
