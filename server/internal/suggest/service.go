// Package suggest fetches autosuggestions on behalf of the app, so that the upstream sees no
// address, header or identity of a device.
package suggest

import (
	"context"
	"net/http"
	"strings"
	"time"

	"golang.org/x/sync/singleflight"

	"keyhop/server/internal/httpclient"
)

// DefaultTimeout ends an upstream call before the app gives up, at 4 s.
const DefaultTimeout = 3500 * time.Millisecond

// Options configures a Service. The URL templates take {q}, {language} and {region}.
type Options struct {
	WebURLTemplate   string
	VideoURLTemplate string
	Timeout          time.Duration
}

// Query is one request for suggestions.
type Query struct {
	Text        string
	LanguageTag string
	IsVideo     bool
}

// Service answers queries from a bounded cache, or with one upstream call for identical queries.
type Service struct {
	options      Options
	client       *http.Client
	cache        *cache
	pendingCalls singleflight.Group
}

// NewService returns a Service with an empty cache.
func NewService(options Options) *Service {
	client := httpclient.New(userAgent, maxBodyBytes)
	client.Timeout = options.Timeout
	return &Service{options: options, client: client, cache: newCache()}
}

// GetSuggestions returns the suggestions for query, which the caller must not modify.
// An error never holds the query's text.
func (service *Service) GetSuggestions(ctx context.Context, query Query) ([]string, error) {
	if strings.TrimSpace(query.Text) == "" {
		return []string{}, nil
	}
	if suggestions, ok := service.cache.get(query); ok {
		return suggestions, nil
	}

	upstreamURL := expandTemplate(service.selectTemplate(query), query)
	suggestions, err, _ := service.pendingCalls.Do(upstreamURL, func() (any, error) {
		// An identical call may have finished since the look-up above.
		if cached, ok := service.cache.get(query); ok {
			return cached, nil
		}
		// Other requests wait for this call, so it must outlive the one that started it.
		fetched, err := fetchSuggestions(context.WithoutCancel(ctx), service.client, upstreamURL)
		if err == nil {
			service.cache.add(query, fetched)
		}
		return fetched, err
	})
	if err != nil {
		return nil, err
	}
	return suggestions.([]string), nil
}

func (service *Service) selectTemplate(query Query) string {
	if query.IsVideo {
		return service.options.VideoURLTemplate
	}
	return service.options.WebURLTemplate
}
