package integration

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"keyhop/server/api"
)

func TestRedditMapsForum(t *testing.T) {
	snapshot := requireSnapshot(t, api.IntegrationIDReddit, fixtures{
		"/subreddits/mine/subscriber": `{"data":{"after":null,"children":[{"data":{"display_name":"Coffee",
			"display_name_prefixed":"r/Coffee","title":"Coffee & brewing","community_icon":"","icon_img":"https://i.example/c"}}]}}`,
	})

	assert.Equal(t, []api.IntegrationItem{{
		ID: "forum:coffee", Kind: "forum", Title: "r/Coffee", Detail: "Coffee & brewing",
		WebURL: "https://www.reddit.com/r/Coffee", ImageURL: "https://i.example/c",
	}}, snapshot.Items)
}

func TestRedditPagesPastNullEntries(t *testing.T) {
	snapshot := requireSnapshot(t, api.IntegrationIDReddit, fixtures{
		"/subreddits/mine/subscriber":            `{"data":{"after":"t5_1","children":[null,{"data":null},{"data":{"display_name":"one","icon_img":null}}]}}`,
		"/subreddits/mine/subscriber after=t5_1": `{"data":{"after":null,"children":[{"data":{"display_name":"two"}}]}}`,
	})

	assert.Equal(t, []string{"r/one", "r/two"}, getTitles(snapshot))
}

func TestRedditErrors(t *testing.T) {
	runItemErrorCases(t, api.IntegrationIDReddit, []errorCase{
		{"expired token", 401, `{"message":"Unauthorized","error":401}`, api.ErrorCodeTokenRejected},
		{"blocked client", 403, `<html>Blocked</html>`, api.ErrorCodeAccessDenied},
		{"rate limit", 429, `{"message":"Too Many Requests","error":429}`, api.ErrorCodeRateLimited},
	})
}

func TestRedditTokenErrors(t *testing.T) {
	runRefreshErrorCases(t, api.IntegrationIDReddit, []errorCase{
		{"revoked grant", 400, `{"message":"Bad Request","error":400}`, api.ErrorCodeTokenRejected},
		{"wrong client secret", 401, `{"message":"Unauthorized","error":401}`, api.ErrorCodeProviderError},
	})
}
