package integration

import (
	"cmp"
	"context"
	"net/url"
	"slices"
	"strings"
)

// Slack allows about 20 users.list and 100 users.info calls a minute per workspace.
const (
	maxSlackListPageCount = 5
	maxSlackLookupCount   = 80
	// slackLookupThreshold is the number of users up to which lookups are cheaper than a list page.
	slackLookupThreshold = 20
)

type slackUser struct {
	ID      string
	Name    string
	Profile struct {
		RealName    string `json:"real_name"`
		DisplayName string `json:"display_name"`
		Image192    string `json:"image_192"`
	}
}

func (u slackUser) getName() string {
	return cmp.Or(u.Profile.RealName, u.Profile.DisplayName, u.Name)
}

// getImageURL omits a Gravatar, since loading it would contact a host that the user did not connect.
func (u slackUser) getImageURL() string {
	if strings.Contains(u.Profile.Image192, "gravatar.com/") {
		return ""
	}
	return u.Profile.Image192
}

type slackUserList struct {
	Members  []slackUser
	Metadata slackMetadata `json:"response_metadata"`
}

func (l *slackUserList) isComplete() bool {
	return l.Members != nil
}

type slackUserInfo struct {
	User slackUser
}

func (i *slackUserInfo) isComplete() bool {
	return i.User.ID != ""
}

// slackDirectory finds the people behind direct messages within Slack's rate
// limits. The member list is too long to read in a large workspace, and omits
// people of other organizations, so single lookups complete it.
type slackDirectory struct {
	client             *apiClient
	listedUsers        map[string]slackUser
	listCursor         string
	remainingListPages int
	remainingLookups   int
}

func newSlackDirectory(client *apiClient) *slackDirectory {
	return &slackDirectory{
		client:             client,
		listedUsers:        map[string]slackUser{},
		remainingListPages: maxSlackListPageCount,
		remainingLookups:   maxSlackLookupCount,
	}
}

// resolveUsers returns the users by ID. isComplete is false when the limits left some unresolved.
func (d *slackDirectory) resolveUsers(ctx context.Context, userIDs []string) (users map[string]slackUser, isComplete bool, err error) {
	for d.remainingListPages > 0 && len(d.findUnlisted(userIDs)) > slackLookupThreshold {
		if err := d.readListPage(ctx); err != nil {
			return nil, false, err
		}
	}
	unlistedIDs := d.findUnlisted(userIDs)
	lookupIDs := unlistedIDs[:min(len(unlistedIDs), d.remainingLookups)]
	d.remainingLookups -= len(lookupIDs)
	foundUsers, err := fetchConcurrently(ctx, lookupIDs, d.lookUpUser)
	if err != nil {
		return nil, false, err
	}

	users = map[string]slackUser{}
	for _, userID := range userIDs {
		users[userID] = d.listedUsers[userID]
	}
	for index, userID := range lookupIDs {
		users[userID] = foundUsers[index]
	}
	return users, len(lookupIDs) == len(unlistedIDs), nil
}

func (d *slackDirectory) findUnlisted(userIDs []string) []string {
	return slices.DeleteFunc(slices.Clone(userIDs), func(userID string) bool {
		_, isListed := d.listedUsers[userID]
		return isListed
	})
}

func (d *slackDirectory) readListPage(ctx context.Context) error {
	var response slackUserList
	if err := d.client.getJSON(ctx, "/users.list", url.Values{"limit": {slackPageSize}, "cursor": {d.listCursor}}, &response); err != nil {
		return err
	}
	for _, user := range response.Members {
		d.listedUsers[user.ID] = user
	}
	d.listCursor = response.Metadata.NextCursor
	d.remainingListPages--
	if d.listCursor == "" {
		d.remainingListPages = 0
	}
	return nil
}

// lookUpUser returns the zero user for one that the account may not see.
func (d *slackDirectory) lookUpUser(ctx context.Context, userID string) (slackUser, error) {
	var response slackUserInfo
	err := d.client.getJSON(ctx, "/users.info", url.Values{"user": {userID}}, &response)
	if hasReason(err, "user_not_found", "user_not_visible") {
		return slackUser{}, nil
	}
	return response.User, err
}
