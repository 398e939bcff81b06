package integration

import (
	"bytes"
	"io"
	"net/http"
)

// maxResponseBytes leaves room for a page of Spotify albums, which embeds every track.
const maxResponseBytes = 16 << 20

// newHTTPClient returns a client that follows no redirect, so that a token or
// secret reaches only the configured host.
func newHTTPClient(transport http.RoundTripper) *http.Client {
	return &http.Client{
		Transport:     transport,
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
}

// providerTransport sets the User-Agent, without which Reddit throttles a
// client, and bounds the response body.
type providerTransport struct {
	base      http.RoundTripper
	userAgent string
}

func newProviderTransport(userAgent string) http.RoundTripper {
	base := http.DefaultTransport.(*http.Transport).Clone()
	base.MaxIdleConnsPerHost = 4 * maxConcurrentRequests
	return providerTransport{base: base, userAgent: userAgent}
}

func (t providerTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	request = request.Clone(request.Context())
	request.Header.Set("User-Agent", t.userAgent)
	response, err := t.base.RoundTrip(request)
	if err != nil {
		return nil, err
	}
	response.Body = http.MaxBytesReader(nil, response.Body, maxResponseBytes)
	return response, nil
}

// normalizingTransport hands package oauth2 a token response in the standard shape.
type normalizingTransport struct {
	base       http.RoundTripper
	normalizer tokenResponseNormalizer
}

func (t normalizingTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	response, err := t.base.RoundTrip(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	if err != nil {
		return nil, err
	}
	body = t.normalizer.normalizeTokenResponse(body)
	response.Body = io.NopCloser(bytes.NewReader(body))
	response.ContentLength = int64(len(body))
	return response, nil
}
