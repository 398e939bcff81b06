package suggest

import (
	"cmp"
	"context"
	"crypto/tls"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"mime"
	"net"
	"net/http"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"golang.org/x/net/html/charset"
)

const (
	maxBodyBytes        = 64 * 1024
	maxSuggestionCount  = 10
	maxSuggestionLength = 200
	maxIdleConnections  = 100
	userAgent           = "Keyhop-Server"
)

// ErrTimeout reports that the upstream did not respond within Options.Timeout.
var ErrTimeout = errors.New("suggestion upstream timed out")

// The decoder's own errors quote the body, which repeats the query.
var errMalformedBody = errors.New("suggestion upstream body is not of the form [query, [suggestions]]")

func newUpstreamClient(timeout time.Duration) *http.Client {
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.MaxIdleConnsPerHost = maxIdleConnections
	return &http.Client{
		Transport: transport,
		Timeout:   timeout,
		// A redirect would send the query to a host that the operator did not choose.
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
}

func fetchSuggestions(ctx context.Context, client *http.Client, upstreamURL string) ([]string, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, upstreamURL, nil)
	if err != nil {
		return nil, redactTransportError(err)
	}
	request.Header.Set("User-Agent", userAgent)

	response, err := client.Do(request)
	if err != nil {
		return nil, redactTransportError(err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return nil, fmt.Errorf("suggestion upstream responded with status %d", response.StatusCode)
	}

	body, err := readBody(response)
	if err != nil {
		return nil, err
	}
	return parseSuggestions(body)
}

// readBody returns the body as UTF-8, decoded from the charset that the response declares.
func readBody(response *http.Response) ([]byte, error) {
	_, parameters, _ := mime.ParseMediaType(response.Header.Get("Content-Type"))
	reader, err := charset.NewReaderLabel(cmp.Or(parameters["charset"], "utf-8"), response.Body)
	if err != nil {
		return nil, fmt.Errorf("suggestion upstream: %w", err)
	}
	body, err := io.ReadAll(io.LimitReader(reader, maxBodyBytes+1))
	if err != nil {
		return nil, redactTransportError(err)
	}
	if len(body) > maxBodyBytes {
		return nil, fmt.Errorf("suggestion upstream body exceeds %d bytes", maxBodyBytes)
	}
	return body, nil
}

// parseSuggestions reads an OpenSearch suggestions body, leaving out blank, repeated and overlong
// entries.
func parseSuggestions(body []byte) ([]string, error) {
	var elements []json.RawMessage
	if json.Unmarshal(body, &elements) != nil || len(elements) < 2 {
		return nil, errMalformedBody
	}
	var candidates []string
	if json.Unmarshal(elements[1], &candidates) != nil {
		return nil, errMalformedBody
	}

	suggestions := []string{}
	for _, candidate := range candidates {
		text := strings.TrimSpace(candidate)
		if text == "" || utf8.RuneCountInString(text) > maxSuggestionLength || slices.Contains(suggestions, text) {
			continue
		}
		suggestions = append(suggestions, text)
		if len(suggestions) == maxSuggestionCount {
			break
		}
	}
	return suggestions, nil
}

// redactTransportError keeps only causes that cannot hold the query: other errors of net/http
// quote the URL or the response.
func redactTransportError(err error) error {
	if errors.Is(err, context.DeadlineExceeded) {
		return ErrTimeout
	}
	if networkError, ok := errors.AsType[*net.OpError](err); ok {
		return fmt.Errorf("suggestion upstream is unreachable: %w", networkError)
	}
	if certificateError, ok := errors.AsType[*tls.CertificateVerificationError](err); ok {
		return fmt.Errorf("suggestion upstream is not trusted: %w", certificateError)
	}
	return errors.New("suggestion upstream sent an incomplete or invalid HTTP response")
}
