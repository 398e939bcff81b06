package httpapi

import (
	"context"
	"errors"
	"fmt"
	"time"

	"keyhop/server/api"
	"keyhop/server/internal/integration"
)

// IntegrationHandlers serves the operations under /integrations and /oauth, and assetlinks.json.
type IntegrationHandlers struct {
	clients                 []*integration.Client
	certificateFingerprints []string
}

// NewIntegrationHandlers returns handlers for the providers that have credentials in config.
func NewIntegrationHandlers(config integration.Config) *IntegrationHandlers {
	return &IntegrationHandlers{
		clients:                 integration.NewClients(config),
		certificateFingerprints: config.CertificateFingerprints,
	}
}

// ListIntegrations serves GET /integrations.
func (h *IntegrationHandlers) ListIntegrations(context.Context, api.ListIntegrationsRequestObject) (api.ListIntegrationsResponseObject, error) {
	providers := make([]api.ProviderAuthorization, len(h.clients))
	for index, client := range h.clients {
		providers[index] = client.DescribeAuthorization()
	}
	return api.ListIntegrations200JSONResponse{Providers: providers}, nil
}

// ExchangeToken serves POST /integrations/{id}/token.
func (h *IntegrationHandlers) ExchangeToken(ctx context.Context, request api.ExchangeTokenRequestObject) (api.ExchangeTokenResponseObject, error) {
	client, err := h.findClient(request.ID)
	if err != nil {
		return nil, err
	}
	token, err := client.ExchangeToken(ctx, request.Body.Code, request.Body.CodeVerifier)
	if err != nil {
		return nil, convertProviderError(client, err)
	}
	return api.ExchangeToken200JSONResponse(token), nil
}

// RefreshToken serves POST /integrations/{id}/refresh.
func (h *IntegrationHandlers) RefreshToken(ctx context.Context, request api.RefreshTokenRequestObject) (api.RefreshTokenResponseObject, error) {
	client, err := h.findClient(request.ID)
	if err != nil {
		return nil, err
	}
	token, err := client.RefreshToken(ctx, request.Body.RefreshToken)
	if err != nil {
		return nil, convertProviderError(client, err)
	}
	return api.RefreshToken200JSONResponse(token), nil
}

// ListItems serves GET /integrations/{id}/items.
func (h *IntegrationHandlers) ListItems(ctx context.Context, request api.ListItemsRequestObject) (api.ListItemsResponseObject, error) {
	client, err := h.findClient(request.ID)
	if err != nil {
		return nil, err
	}
	since := time.UnixMilli(getValueOr(request.Params.Since, time.Now().UnixMilli()))
	items, err := client.ListItems(ctx, getBearerToken(ctx), since)
	if err != nil {
		return nil, convertProviderError(client, err)
	}
	return api.ListItems200JSONResponse(items), nil
}

func (h *IntegrationHandlers) findClient(id api.IntegrationID) (*integration.Client, error) {
	for _, client := range h.clients {
		if client.ID() == id {
			return client, nil
		}
	}
	return nil, newError(api.ErrorCodeProviderNotConfigured, "the server has no credentials for this provider")
}

func convertProviderError(client *integration.Client, err error) error {
	if providerError, ok := errors.AsType[*integration.Error](err); ok {
		return newError(providerError.Code, fmt.Sprintf("%s: %s", client.ID(), providerError))
	}
	return err
}
