package integration

import (
	"context"
	"fmt"
	"maps"
	"net/http"
	"time"

	"golang.org/x/oauth2"

	"keyhop/server/api"
	"keyhop/server/internal/httpclient"
)

// Both end before the app's 15 s timeout, so that the app receives the cause.
const (
	itemsTimeout = 13 * time.Second
	tokenTimeout = 10 * time.Second
)

// maxResponseBytes leaves room for a page of Spotify albums, which embeds every track.
const maxResponseBytes = 16 << 20

// Client calls one configured provider. Every error that it returns wraps an *Error.
type Client struct {
	provider    provider
	oauthConfig oauth2.Config
	apiURL      string
	apiHTTP     *http.Client
	tokenHTTP   *http.Client
}

// NewClients returns a client for each provider that has credentials, in registry order.
func NewClients(config Config) []*Client {
	httpClient := httpclient.New(config.UserAgent, maxResponseBytes)
	var clients []*Client
	for _, provider := range providers {
		descriptor := provider.getDescriptor()
		settings, isConfigured := config.providers[descriptor.id]
		if !isConfigured {
			continue
		}
		clients = append(clients, &Client{
			provider: provider,
			oauthConfig: oauth2.Config{
				ClientID:     settings.ClientID,
				ClientSecret: settings.ClientSecret,
				RedirectURL:  fmt.Sprintf("%s/oauth/%s/callback", config.publicURL, descriptor.id),
				Endpoint: oauth2.Endpoint{
					AuthURL:   settings.AuthURL,
					TokenURL:  settings.TokenURL,
					AuthStyle: descriptor.authStyle,
				},
			},
			apiURL:    settings.APIURL,
			apiHTTP:   httpClient,
			tokenHTTP: newTokenHTTPClient(httpClient, provider),
		})
	}
	return clients
}

// ID returns the provider's identifier.
func (c *Client) ID() api.IntegrationID {
	return c.provider.getDescriptor().id
}

// DescribeAuthorization returns what the app needs to start the authorization. It holds no secret.
func (c *Client) DescribeAuthorization() api.ProviderAuthorization {
	descriptor := c.provider.getDescriptor()
	authorization := api.ProviderAuthorization{
		ID:                    descriptor.id,
		AuthorizationEndpoint: c.oauthConfig.Endpoint.AuthURL,
		ClientID:              c.oauthConfig.ClientID,
		RedirectURI:           c.oauthConfig.RedirectURL,
		Scopes:                append([]string{}, descriptor.scopes...),
		UsesPkce:              descriptor.usesPKCE,
		AdditionalParameters:  map[string]string{},
	}
	maps.Copy(authorization.AdditionalParameters, descriptor.authorizationParameters)
	return authorization
}

// ListItems returns a snapshot of the account's items. Events that end before since are left out.
func (c *Client) ListItems(ctx context.Context, accessToken string, since time.Time) (api.IntegrationItems, error) {
	ctx, cancel := context.WithTimeout(ctx, itemsTimeout)
	defer cancel()

	client := &apiClient{provider: c.provider, http: c.apiHTTP, baseURL: c.apiURL, accessToken: accessToken}
	collections, err := c.provider.listCollections(ctx, client, since)
	if err != nil {
		return api.IntegrationItems{}, err
	}
	return readSnapshot(ctx, collections)
}
