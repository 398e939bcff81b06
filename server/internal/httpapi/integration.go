package httpapi

import (
	"context"
	"errors"
	"fmt"
	"time"

	"keyhop/server/api"
	"keyhop/server/internal/integration"
)

func (h *handlers) ListIntegrations(context.Context, api.ListIntegrationsRequestObject) (api.ListIntegrationsResponseObject, error) {
	providers := make([]api.ProviderAuthorization, len(h.providerClients))
	for index, client := range h.providerClients {
		providers[index] = client.DescribeAuthorization()
	}
	return api.ListIntegrations200JSONResponse{Providers: providers}, nil
}

func (h *handlers) ExchangeToken(ctx context.Context, request api.ExchangeTokenRequestObject) (api.ExchangeTokenResponseObject, error) {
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

func (h *handlers) RefreshToken(ctx context.Context, request api.RefreshTokenRequestObject) (api.RefreshTokenResponseObject, error) {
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

func (h *handlers) ListItems(ctx context.Context, request api.ListItemsRequestObject) (api.ListItemsResponseObject, error) {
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

func (h *handlers) findClient(id api.IntegrationID) (*integration.Client, error) {
	for _, client := range h.providerClients {
		if client.ID() == id {
			return client, nil
		}
	}
	return nil, newError(api.ErrorCodeProviderNotConfigured, "the server has no credentials for this provider")
}

func convertProviderError(client *integration.Client, err error) error {
	providerError, ok := errors.AsType[*integration.Error](err)
	if !ok {
		return err
	}
	message := fmt.Sprintf("%s: %s", client.ID(), providerError)
	if cause := providerError.Unwrap(); cause != nil {
		return newErrorWithCause(providerError.Code, message, cause)
	}
	return newError(providerError.Code, message)
}
