// Package integration exchanges OAuth tokens with outside providers and reads
// an account's items from them. It stores and logs nothing.
package integration

import (
	"context"
	"time"

	"golang.org/x/oauth2"

	"keyhop/server/api"
)

// providers is the registry, in the order that clients see it.
var providers = []provider{
	spotify{},
	youtube{},
	googleCalendar{},
	slack{},
	reddit{},
}

// provider is what differs from one vendor to the next.
type provider interface {
	getDescriptor() descriptor
	// listCollections returns the account's lists, the most useful first:
	// truncation cuts from the end. since bounds items that have a time.
	listCollections(ctx context.Context, client *apiClient, since time.Time) ([]collection, error)
	// parseError reads the vendor's error from a response body of any status.
	parseError(body []byte) vendorError
}

// tokenResponseNormalizer is a provider whose token endpoint departs from RFC 6749.
type tokenResponseNormalizer interface {
	// normalizeTokenResponse rewrites body into the standard shape.
	normalizeTokenResponse(body []byte) []byte
}

// descriptor holds a provider's fixed facts. Config may override its URLs.
type descriptor struct {
	id       api.IntegrationID
	endpoint oauth2.Endpoint
	// authStyle is explicit, because auto-detection repeats a failed request.
	authStyle oauth2.AuthStyle
	apiURL    string
	scopes    []string
	usesPKCE  bool
	// authorizationParameters are added to the authorization request.
	authorizationParameters map[string]string
}
