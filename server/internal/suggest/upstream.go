package suggest

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"mime"
	"net/http"
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/net/html/charset"

	"keyhop/server/internal/httpclient"
)

const (
	maxBodyBytes        = 64 * 1024
	maxSuggestionCount  = 10
	maxSuggestionLength = 200
	userAgent           = "Keyhop-Server"
)

// The decoder's own errors quote the body, which repeats the query.
var errMalformedBody = errors.New("response body is not of the form [query, [suggestions]]")

func fetchSuggestions(ctx context.Context, client *http.Client, upstreamURL string) ([]string, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, upstreamURL, nil)
	if err != nil {
		return nil, httpclient.RedactError(err)
	}
	response, err := client.Do(request)
	if err != nil {
		return nil, httpclient.RedactError(err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return nil, fmt.Errorf("response has status %d", response.StatusCode)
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
		return nil, fmt.Errorf("decode response body: %w", err)
	}
	body, err := io.ReadAll(reader)
	if err != nil {
		return nil, httpclient.RedactError(err)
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
