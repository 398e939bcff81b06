package httpapi

import (
	"context"
	"errors"
	"strings"

	"keyhop/server/api"
	"keyhop/server/internal/httpclient"
	"keyhop/server/internal/suggest"
)

func (h *handlers) GetSuggestions(ctx context.Context, request api.GetSuggestionsRequestObject) (api.GetSuggestionsResponseObject, error) {
	// The query becomes a cache key. Copies keep it from retaining the whole query string.
	suggestions, err := h.suggestions.GetSuggestions(ctx, suggest.Query{
		Text:        strings.Clone(request.Params.Q),
		LanguageTag: strings.Clone(getValueOr(request.Params.Language, "en")),
		IsVideo:     getValueOr(request.Params.Kind, api.SuggestionKindWeb) == api.SuggestionKindVideo,
	})
	if errors.Is(err, httpclient.ErrTimeout) {
		return nil, newError(api.ErrorCodeProviderTimeout, "suggestion upstream timed out")
	}
	if err != nil {
		return nil, newErrorWithCause(api.ErrorCodeProviderError, "suggestion upstream failed", err)
	}
	return api.GetSuggestions200JSONResponse{Suggestions: suggestions}, nil
}
