package integration

import (
	"encoding/json"

	"golang.org/x/oauth2"
	"golang.org/x/oauth2/endpoints"

	"keyhop/server/api"
)

// google holds what the YouTube and Google Calendar adapters share.
type google struct{}

// googleErrorCodes lists the reasons whose status, 403 or 401, misleads.
var googleErrorCodes = map[string]api.ErrorCode{
	"quotaExceeded":         api.ErrorCodeRateLimited,
	"rateLimitExceeded":     api.ErrorCodeRateLimited,
	"userRateLimitExceeded": api.ErrorCodeRateLimited,
	"dailyLimitExceeded":    api.ErrorCodeRateLimited,
	// The user deselected the scope on the consent page.
	"insufficientPermissions": api.ErrorCodeTokenRejected,
	// The operator has not enabled the API in the Cloud project.
	"accessNotConfigured":   api.ErrorCodeProviderError,
	"youtubeSignupRequired": api.ErrorCodeAccessDenied,
}

func newGoogleDescriptor(id api.IntegrationID, apiURL, scope string) descriptor {
	return descriptor{
		id:        id,
		endpoint:  endpoints.Google,
		authStyle: oauth2.AuthStyleInParams,
		apiURL:    apiURL,
		scopes:    []string{"https://www.googleapis.com/auth/" + scope},
		usesPKCE:  true,
		// Without both, a repeated authorization yields no refresh token.
		authorizationParameters: map[string]string{"access_type": "offline", "prompt": "consent"},
	}
}

func (google) parseError(body []byte) vendorError {
	var response struct {
		Error struct{ Errors []struct{ Reason string } }
	}
	if json.Unmarshal(body, &response) != nil || len(response.Error.Errors) == 0 {
		return vendorError{}
	}
	reason := response.Error.Errors[0].Reason
	return vendorError{reason: reason, code: googleErrorCodes[reason]}
}

// googleList is a page of resources. Items may be absent from an empty page,
// and an empty page may still have a NextPageToken.
type googleList[Resource any] struct {
	Kind          string
	Items         []Resource
	NextPageToken string
	PageInfo      struct{ TotalResults int }
}

func (l *googleList[Resource]) isComplete() bool {
	return l.Kind != ""
}

func (l *googleList[Resource]) toPage(toItem func(Resource) api.IntegrationItem) page {
	result := page{nextCursors: []string{l.NextPageToken}}
	for _, resource := range l.Items {
		result.items = append(result.items, toItem(resource))
	}
	return result
}
