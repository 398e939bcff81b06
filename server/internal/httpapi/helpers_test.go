package httpapi

import (
	"bufio"
	"bytes"
	"encoding/json"
	"io"
	"log/slog"
	"net"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/gofiber/fiber/v3"
	"github.com/stretchr/testify/require"

	"keyhop/server/api"
	"keyhop/server/internal/config"
)

func init() {
	openapi3filter.RegisterBodyDecoder("text/html", openapi3filter.PlainBodyDecoder)
}

// testServer runs the router on a loopback port and checks each response against the OpenAPI file.
type testServer struct {
	t          *testing.T
	app        *fiber.App
	address    string
	client     *http.Client
	specRouter routers.Router
	logs       *logBuffer
}

type testResponse struct {
	Status int
	Header http.Header
	Body   string
}

type requestOption func(*http.Request)

// logBuffer is safe to read while handlers write to it.
type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (logs *logBuffer) Write(line []byte) (int, error) {
	logs.mutex.Lock()
	defer logs.mutex.Unlock()
	return logs.buffer.Write(line)
}

func (logs *logBuffer) String() string {
	logs.mutex.Lock()
	defer logs.mutex.Unlock()
	return logs.buffer.String()
}

func newTestServer(t *testing.T, options ...func(*Dependencies)) *testServer {
	t.Helper()
	logs := &logBuffer{}
	dependencies := Dependencies{
		Config: config.API{SuggestRateLimit: 1000, IntegrationRateLimit: 1000, CrashRateLimit: 1000, MaintainerRateLimit: 1000},
		Logger: slog.New(slog.NewJSONHandler(logs, nil)),
	}
	for _, applyOption := range options {
		applyOption(&dependencies)
	}
	app, err := NewRouter(dependencies)
	require.NoError(t, err)

	spec, err := api.LoadSpec()
	require.NoError(t, err)
	specRouter, err := legacy.NewRouter(spec)
	require.NoError(t, err)

	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = app.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true}) }()
	t.Cleanup(func() {
		_ = app.Shutdown()
		_ = listener.Close()
	})

	client := &http.Client{Transport: &http.Transport{DisableKeepAlives: true}}
	return &testServer{t: t, app: app, address: listener.Addr().String(), client: client, specRouter: specRouter, logs: logs}
}

func withHeader(name, value string) requestOption {
	return func(request *http.Request) { request.Header.Set(name, value) }
}

func withBearerToken(token string) requestOption {
	return withHeader("Authorization", "Bearer "+token)
}

func (server *testServer) get(path string, options ...requestOption) testResponse {
	server.t.Helper()
	return server.sendRequest(http.MethodGet, path, "", options)
}

func (server *testServer) post(path, body string, options ...requestOption) testResponse {
	server.t.Helper()
	options = append([]requestOption{withHeader("Content-Type", "application/json")}, options...)
	return server.sendRequest(http.MethodPost, path, body, options)
}

func (server *testServer) sendRequest(method, path, body string, options []requestOption) testResponse {
	t := server.t
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, "http://"+server.address+path, strings.NewReader(body))
	require.NoError(t, err)
	for _, applyOption := range options {
		applyOption(request)
	}
	response, err := server.client.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()

	result := readResponse(t, response)
	server.requireDocumentedResponse(request, result)
	return result
}

// sendRawRequest writes text to a new connection, and does not check the response.
func (server *testServer) sendRawRequest(text string) testResponse {
	t := server.t
	t.Helper()
	connection, err := net.Dial("tcp", server.address)
	require.NoError(t, err)
	defer connection.Close()
	_, err = io.WriteString(connection, text)
	require.NoError(t, err)
	response, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	defer response.Body.Close()
	return readResponse(t, response)
}

func readResponse(t *testing.T, response *http.Response) testResponse {
	t.Helper()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return testResponse{Status: response.StatusCode, Header: response.Header, Body: string(body)}
}

func (server *testServer) requireDocumentedResponse(request *http.Request, response testResponse) {
	t := server.t
	t.Helper()
	route, pathParameters, err := server.specRouter.FindRoute(request)
	if err != nil {
		requireErrorCode(t, response, api.ErrorCodeNotFound)
		return
	}
	require.NoError(t, openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(strings.NewReader(response.Body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}), "status %d, body %s", response.Status, response.Body)
}

func decodeBody[T any](t *testing.T, response testResponse) T {
	t.Helper()
	var body T
	require.NoError(t, json.Unmarshal([]byte(response.Body), &body), response.Body)
	return body
}

func requireErrorCode(t *testing.T, response testResponse, expected api.ErrorCode) {
	t.Helper()
	require.Equal(t, expected, decodeBody[api.Error](t, response).Code, response.Body)
	require.Equal(t, statusByErrorCode[expected], response.Status)
}
