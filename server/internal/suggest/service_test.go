package suggest

import (
	"context"
	"errors"
	"io"
	"net/http"
	"strconv"
	"strings"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// fakeTransport answers in memory, after release is closed if it is set.
type fakeTransport struct {
	callCount atomic.Int64
	release   chan struct{}
	err       error
}

func (transport *fakeTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	transport.callCount.Add(1)
	if transport.release != nil {
		<-transport.release
	}
	if err := errors.Join(transport.err, request.Context().Err()); err != nil {
		return nil, err
	}
	return &http.Response{StatusCode: http.StatusOK, Body: io.NopCloser(strings.NewReader(`["",["lofi"]]`))}, nil
}

func newServiceWithTransport(transport *fakeTransport) *Service {
	service := NewService(Options{
		WebURLTemplate:   "https://web.example/?q={q}&hl={language}",
		VideoURLTemplate: "https://video.example/?q={q}",
		Timeout:          time.Minute,
	})
	service.client.Transport = transport
	return service
}

func requireSuggestions(t *testing.T, service *Service, query Query) {
	t.Helper()
	suggestions, err := service.GetSuggestions(t.Context(), query)
	require.NoError(t, err)
	require.Equal(t, []string{"lofi"}, suggestions)
}

func TestRepeatedQueryIsServedFromTheCache(t *testing.T) {
	transport := &fakeTransport{}
	service := newServiceWithTransport(transport)

	requireSuggestions(t, service, Query{Text: "lo"})
	requireSuggestions(t, service, Query{Text: "lo"})

	require.EqualValues(t, 1, transport.callCount.Load())
}

func TestLanguagesAndKindsAreCachedSeparately(t *testing.T) {
	transport := &fakeTransport{}
	service := newServiceWithTransport(transport)

	requireSuggestions(t, service, Query{Text: "lo", LanguageTag: "en"})
	requireSuggestions(t, service, Query{Text: "lo", LanguageTag: "de"})
	requireSuggestions(t, service, Query{Text: "lo", LanguageTag: "en", IsVideo: true})

	require.EqualValues(t, 3, transport.callCount.Load())
}

func TestCacheEntryExpires(t *testing.T) {
	transport := &fakeTransport{}
	service := newServiceWithTransport(transport)
	synctest.Test(t, func(t *testing.T) {
		requireSuggestions(t, service, Query{Text: "lo"})
		time.Sleep(cacheTTL + time.Second)
		requireSuggestions(t, service, Query{Text: "lo"})
	})

	require.EqualValues(t, 2, transport.callCount.Load())
}

func TestCacheIsBounded(t *testing.T) {
	service := newServiceWithTransport(&fakeTransport{})

	for index := range cacheCapacity + 10 {
		requireSuggestions(t, service, Query{Text: strconv.Itoa(index)})
	}

	require.Equal(t, cacheCapacity, service.cache.entries.Len())
}

func TestFailureIsNotCached(t *testing.T) {
	transport := &fakeTransport{err: io.ErrUnexpectedEOF}
	service := newServiceWithTransport(transport)
	_, err := service.GetSuggestions(t.Context(), Query{Text: "lo"})
	require.Error(t, err)

	transport.err = nil

	requireSuggestions(t, service, Query{Text: "lo"})
}

func TestBlankQueryMakesNoUpstreamCall(t *testing.T) {
	transport := &fakeTransport{}

	suggestions, err := newServiceWithTransport(transport).GetSuggestions(t.Context(), Query{Text: "  "})

	require.NoError(t, err)
	require.Empty(t, suggestions)
	require.Zero(t, transport.callCount.Load())
}

func TestConcurrentIdenticalQueriesShareOneCallThatOutlivesItsFirstCaller(t *testing.T) {
	transport := &fakeTransport{}
	service := newServiceWithTransport(transport)
	synctest.Test(t, func(t *testing.T) {
		transport.release = make(chan struct{})
		firstContext, cancelFirst := context.WithCancel(t.Context())
		for _, ctx := range []context.Context{firstContext, t.Context(), t.Context()} {
			go func() {
				suggestions, err := service.GetSuggestions(ctx, Query{Text: "lo"})
				assert.NoError(t, err)
				assert.Equal(t, []string{"lofi"}, suggestions)
			}()
			synctest.Wait()
		}

		cancelFirst()
		close(transport.release)
		synctest.Wait()
	})

	require.EqualValues(t, 1, transport.callCount.Load())
}
