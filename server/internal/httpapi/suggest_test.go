package httpapi

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"keyhop/server/api"
	"keyhop/server/internal/suggest"
)

func withSuggestUpstream(t *testing.T, timeout time.Duration, handler http.HandlerFunc) func(*Dependencies) {
	t.Helper()
	upstream := httptest.NewServer(handler)
	t.Cleanup(upstream.Close)
	return func(dependencies *Dependencies) {
		dependencies.Suggestions = suggest.NewService(suggest.Options{
			WebURLTemplate:   upstream.URL + "/web?q={q}&kl={region}",
			VideoURLTemplate: upstream.URL + "/video?q={q}&hl={language}",
			Timeout:          timeout,
		})
	}
}

// withEchoUpstream suggests the query that the upstream decoded, then the URL that it received.
func withEchoUpstream(t *testing.T) func(*Dependencies) {
	t.Helper()
	return withSuggestUpstream(t, time.Minute, func(writer http.ResponseWriter, request *http.Request) {
		text := request.URL.Query().Get("q")
		_ = json.NewEncoder(writer).Encode([]any{text, []string{text, request.URL.String()}})
	})
}

func getSuggestions(t *testing.T, server *testServer, queryString string) []string {
	t.Helper()
	response := server.get("/suggest?" + queryString)
	require.Equal(t, http.StatusOK, response.Status, response.Body)
	return decodeBody[api.Suggestions](t, response).Suggestions
}

func TestSuggestSelectsTheUpstreamByKindAndLanguage(t *testing.T) {
	server := newTestServer(t, withEchoUpstream(t))

	require.Contains(t, getSuggestions(t, server, "q=lofi"), "/web?q=lofi&kl=us-en")
	require.Contains(t, getSuggestions(t, server, "q=lofi&kind=web&language=de-AT"), "/web?q=lofi&kl=at-de")
	require.Contains(t, getSuggestions(t, server, "q=lofi&kind=video&language=de-AT"), "/video?q=lofi&hl=de")
}

func TestSuggestForwardsTheTextAsTyped(t *testing.T) {
	server := newTestServer(t, withEchoUpstream(t))

	for _, text := range []string{`R&B #1 + 50% / why? "a,b";c`, "مرحبا", "0123", "null", strings.Repeat("🎧", 200)} {
		require.Equal(t, text, getSuggestions(t, server, "q="+url.QueryEscape(text))[0])
	}
}

func TestSuggestForwardsNoHeaderOfTheDevice(t *testing.T) {
	upstreamHeaders := make(chan http.Header, 1)
	server := newTestServer(t, withSuggestUpstream(t, time.Minute, func(writer http.ResponseWriter, request *http.Request) {
		upstreamHeaders <- request.Header
		_, _ = io.WriteString(writer, `["",[]]`)
	}))

	server.get("/suggest?q=lofi", withHeader("User-Agent", "Pixel 8"), withHeader("Cookie", "id=1"),
		withHeader("X-Forwarded-For", "203.0.113.7"), withHeader("Accept-Language", "de"), withBearerToken("secret"))

	require.Equal(t, http.Header{"User-Agent": {"Keyhop-Server"}, "Accept-Encoding": {"gzip"}}, <-upstreamHeaders)
}

func TestSuggestDecodesTheDeclaredCharset(t *testing.T) {
	server := newTestServer(t, withSuggestUpstream(t, time.Minute, func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Content-Type", "text/javascript; charset=ISO-8859-1")
		_, _ = io.WriteString(writer, "[\"caf\",[\"caf\xe9\"]]")
	}))

	require.Equal(t, []string{"café"}, getSuggestions(t, server, "q=caf"))
}

func TestSuggestRejectsInvalidParametersWithoutRepeatingThem(t *testing.T) {
	server := newTestServer(t)

	for queryString, expected := range map[string]string{
		"":                                 "parameter q is invalid: it is required",
		"q=":                               "parameter q",
		"q=" + strings.Repeat("bella", 41): "parameter q is invalid: maximum string length is 200",
		"q=bella%FF":                       "parameter q is invalid: value must be UTF-8",
		"q=bella%00":                       "parameter q is invalid: value must be UTF-8",
		"q=a&kind=bella":                   "parameter kind is invalid",
		"q=a&language=en%26bella":          "parameter language is invalid",
		"q=bella&q=bella":                  "malformed",
		"q=a&other=%bella%":                "malformed",
	} {
		response := server.get("/suggest?" + queryString)

		requireErrorCode(t, response, api.ErrorCodeInvalidRequest)
		require.Contains(t, response.Body, expected)
		require.NotContains(t, response.Body, "bella")
	}
}

func TestSuggestLogsUpstreamFailuresWithoutQueryOrClientAddress(t *testing.T) {
	for expectedLog, handler := range map[string]http.HandlerFunc{
		"status 401": func(writer http.ResponseWriter, _ *http.Request) {
			http.Error(writer, "bella", http.StatusUnauthorized)
		},
		"status 500": func(writer http.ResponseWriter, _ *http.Request) {
			http.Error(writer, "bella", http.StatusInternalServerError)
		},
		"status 302": func(writer http.ResponseWriter, request *http.Request) {
			http.Redirect(writer, request, "/elsewhere?q=bella", http.StatusFound)
		},
		"not of the form": func(writer http.ResponseWriter, _ *http.Request) { _, _ = io.WriteString(writer, "bella") },
		"exceeds 65536 bytes": func(writer http.ResponseWriter, _ *http.Request) {
			_, _ = io.WriteString(writer, `["",["`+strings.Repeat("bella", 20_000)+`"]]`)
		},
		"invalid HTTP response": func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) },
	} {
		t.Run(expectedLog, func(t *testing.T) {
			server := newTestServer(t, withSuggestUpstream(t, time.Minute, handler), withTrustedLoopbackProxy)

			response := server.get("/suggest?q=bella", withForwardedFor("203.0.113.7"))

			requireErrorCode(t, response, api.ErrorCodeProviderError)
			require.Contains(t, server.logs.String(), expectedLog)
			require.NotRegexp(t, `bella|203\.0\.113\.7`, server.logs.String()+response.Body)
		})
	}
}

func TestSuggestTimesOutOnAStalledUpstream(t *testing.T) {
	for name, sendsHeader := range map[string]bool{"before the header": false, "within the body": true} {
		t.Run(name, func(t *testing.T) {
			server := newTestServer(t, withSuggestUpstream(t, 50*time.Millisecond, func(writer http.ResponseWriter, request *http.Request) {
				if sendsHeader {
					_ = http.NewResponseController(writer).Flush()
				}
				<-request.Context().Done()
			}))

			requireErrorCode(t, server.get("/suggest?q=bella"), api.ErrorCodeProviderTimeout)
			require.NotContains(t, server.logs.String(), "bella")
		})
	}
}
