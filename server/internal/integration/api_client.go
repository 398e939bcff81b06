package integration

import (
	"cmp"
	"context"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"net/url"
)

// apiClient reads a provider's API on behalf of one account.
type apiClient struct {
	provider    provider
	http        *http.Client
	baseURL     string
	accessToken string
}

// payload is a decoded response body.
type payload interface {
	// isComplete reports whether the required fields are present. Without this
	// check, a body such as {} would read as an account with no items.
	isComplete() bool
}

// getJSON decodes the response at path into result. It omits empty query values,
// such as the first page's cursor. Adapters pass a constant path and never a
// URL from a response, so paging cannot leave the provider's host.
func (c *apiClient) getJSON(ctx context.Context, path string, query url.Values, result payload) error {
	operation := "GET " + path
	maps.DeleteFunc(query, func(name string, _ []string) bool { return query.Get(name) == "" })
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, c.baseURL+path+"?"+query.Encode(), http.NoBody)
	if err != nil {
		return newTransportError(operation, err)
	}
	request.Header.Set("Authorization", "Bearer "+c.accessToken)
	request.Header.Set("Accept", "application/json")

	response, err := c.http.Do(request)
	if err != nil {
		return newTransportError(operation, err)
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	if err != nil {
		return newTransportError(operation, err)
	}
	isSuccess := response.StatusCode == http.StatusOK
	if isSuccess && json.Unmarshal(body, result) == nil && result.isComplete() {
		return nil
	}
	failure := c.provider.parseError(body)
	if isSuccess && failure.reason == "" {
		return newMalformedResponseError(operation)
	}
	code := cmp.Or(failure.code, classifyStatus(response.StatusCode))
	return newResponseError(operation, response.StatusCode, code, failure.reason)
}
