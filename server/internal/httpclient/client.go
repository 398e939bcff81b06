// Package httpclient makes the HTTP clients that call suggestion upstreams and providers.
package httpclient

import "net/http"

const maxIdleConnectionsPerHost = 100

// New returns a client that sends userAgent and fails on a body of more than maxBodyBytes. It
// follows no redirect, so that a query or token reaches only the configured host.
func New(userAgent string, maxBodyBytes int64) *http.Client {
	base := http.DefaultTransport.(*http.Transport).Clone()
	base.MaxIdleConnsPerHost = maxIdleConnectionsPerHost
	return &http.Client{
		Transport:     transport{base: base, userAgent: userAgent, maxBodyBytes: maxBodyBytes},
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
}

type transport struct {
	base         http.RoundTripper
	userAgent    string
	maxBodyBytes int64
}

func (t transport) RoundTrip(request *http.Request) (*http.Response, error) {
	request = request.Clone(request.Context())
	request.Header.Set("User-Agent", t.userAgent)
	response, err := t.base.RoundTrip(request)
	if err != nil {
		return nil, err
	}
	response.Body = http.MaxBytesReader(nil, response.Body, t.maxBodyBytes)
	return response, nil
}
