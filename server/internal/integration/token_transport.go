package integration

import (
	"bytes"
	"io"
	"net/http"
)

// newTokenHTTPClient returns a copy of base for provider's token endpoint.
func newTokenHTTPClient(base *http.Client, provider provider) *http.Client {
	client := *base
	client.Transport = tokenTransport{base: base.Transport, provider: provider}
	return &client
}

// tokenTransport hands package oauth2 a complete response in the standard shape. It reads the body
// itself, since that package drops the type of a read error.
type tokenTransport struct {
	base     http.RoundTripper
	provider provider
}

func (t tokenTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	response, err := t.base.RoundTrip(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	if err != nil {
		return nil, err
	}
	if normalizer, ok := t.provider.(tokenResponseNormalizer); ok {
		body = normalizer.normalizeTokenResponse(body)
	}
	response.Body = io.NopCloser(bytes.NewReader(body))
	response.ContentLength = int64(len(body))
	return response, nil
}
