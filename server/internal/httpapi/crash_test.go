package httpapi

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"keyhop/server/api"
	"keyhop/server/internal/storage"
	"keyhop/server/internal/storage/storagetest"
)

const (
	testMaintainerToken = "maintainer-token-for-tests-0123456789"
	validCrashBody      = `{"stackTrace":"TypeError\n    at launch (native)","appVersion":"1.2.0-beta","deviceModel":"Pixel 8"}`
)

func withStore(store *storage.Store) func(*Dependencies) {
	return func(dependencies *Dependencies) { dependencies.Store = store }
}

func withMaintainerToken(dependencies *Dependencies) {
	dependencies.Config.MaintainerToken = testMaintainerToken
}

// buildCrashBody returns validCrashBody with property set to value.
func buildCrashBody(t *testing.T, property string, value any) string {
	t.Helper()
	var report map[string]any
	require.NoError(t, json.Unmarshal([]byte(validCrashBody), &report))
	report[property] = value
	body, err := json.Marshal(report)
	require.NoError(t, err)
	return string(body)
}

func getDatabaseHealth(t *testing.T, server *testServer) api.HealthDatabase {
	t.Helper()
	return decodeBody[api.Health](t, server.get("/healthz")).Database
}

func TestCrashStoresTheReport(t *testing.T) {
	store := storagetest.CreateDatabase(t).OpenMigratedStore()

	response := newTestServer(t, withStore(store)).post("/crash", validCrashBody)

	require.Equal(t, http.StatusNoContent, response.Status)
	report, err := store.GetReport(t.Context(), 1)
	require.NoError(t, err)
	require.NotZero(t, report.ReceivedAt)
	require.Equal(t, storage.CrashReport{
		ID:          1,
		StackTrace:  "TypeError\n    at launch (native)",
		AppVersion:  "1.2.0-beta",
		DeviceModel: "Pixel 8",
		ReceivedAt:  report.ReceivedAt,
	}, report)
}

func TestCrashRejectsAnInvalidBodyWithoutRepeatingIt(t *testing.T) {
	server := newTestServer(t)

	for body, expected := range map[string]string{
		"":                       "must be valid JSON",
		"bella":                  "must be valid JSON",
		validCrashBody + "bella": "must be valid JSON",
		strings.Replace(validCrashBody, "launch", "bella\xff", 1):     "UTF-8",
		`{"stackTrace":"bella","appVersion":"1"}`:                     "deviceModel",
		buildCrashBody(t, "contact", "bella"):                         "contact",
		buildCrashBody(t, "stackTrace", ""):                           "stackTrace",
		buildCrashBody(t, "stackTrace", "bella\x00"):                  "stackTrace",
		buildCrashBody(t, "stackTrace", []string{"bella"}):            "stackTrace",
		buildCrashBody(t, "appVersion", "../bella"):                   "appVersion",
		buildCrashBody(t, "deviceModel", "bella\r\n"):                 "deviceModel",
		buildCrashBody(t, "deviceModel", strings.Repeat("bella", 26)): "deviceModel",
	} {
		response := server.post("/crash", body)

		requireErrorCode(t, response, api.ErrorCodeInvalidRequest)
		require.Contains(t, response.Body, expected)
		require.NotContains(t, response.Body+server.logs.String(), "bella")
	}
}

func TestCrashRejectsOtherContentTypes(t *testing.T) {
	response := newTestServer(t).post("/crash", "stackTrace=a&appVersion=1&deviceModel=b",
		withHeader("Content-Type", "application/x-www-form-urlencoded"))

	requireErrorCode(t, response, api.ErrorCodeInvalidRequest)
}

func TestCrashRejectsAContentEncoding(t *testing.T) {
	response := newTestServer(t).post("/crash", validCrashBody, withHeader("Content-Encoding", "br"))

	requireErrorCode(t, response, api.ErrorCodeInvalidRequest)
	require.Contains(t, response.Body, "Content-Encoding")
}

func TestCrashLimitsTheBodyTo64KB(t *testing.T) {
	server := newTestServer(t, withStore(storagetest.CreateDatabase(t).OpenMigratedStore()))
	largestTrace := strings.Repeat("a", 64*1024-len(buildCrashBody(t, "stackTrace", "")))
	require.Equal(t, http.StatusNoContent, server.post("/crash", buildCrashBody(t, "stackTrace", largestTrace)).Status)

	// The server answers on reading the header, and would reset a client that is still writing.
	response := server.sendRawRequest("POST /crash HTTP/1.1\r\nHost: keyhop\r\nContent-Length: 65537\r\n\r\n")

	requireErrorCode(t, response, api.ErrorCodePayloadTooLarge)
}

func TestDatabaseOutageAffectsOnlyCrashReports(t *testing.T) {
	database := storagetest.CreateDatabase(t)
	server := newTestServer(t, withStore(database.OpenMigratedStore()), withEchoUpstream(t), withMaintainerToken)

	database.RefuseConnections()

	requireErrorCode(t, server.post("/crash", validCrashBody), api.ErrorCodeDatabaseUnavailable)
	requireErrorCode(t, server.get("/crash/groups", withBearerToken(testMaintainerToken)), api.ErrorCodeDatabaseUnavailable)
	require.Contains(t, getSuggestions(t, server, "q=lofi"), "lofi")
	require.Contains(t, server.logs.String(), "insert crash report")
	require.NotContains(t, server.logs.String(), "Pixel 8")
}

func TestHealthReportsAndLogsADatabaseOutage(t *testing.T) {
	database := storagetest.CreateDatabase(t)
	server := newTestServer(t, withStore(database.OpenMigratedStore()))

	database.RefuseConnections()

	require.Equal(t, api.HealthDatabaseDown, getDatabaseHealth(t, server))
	require.Contains(t, server.logs.String(), "database is unavailable")
}

func TestCrashRecoversAfterADatabaseOutage(t *testing.T) {
	database := storagetest.CreateDatabase(t)
	server := newTestServer(t, withStore(database.OpenMigratedStore()))
	database.RefuseConnections()
	server.post("/crash", validCrashBody)

	database.AcceptConnections()

	require.Eventually(t, func() bool { return getDatabaseHealth(t, server) == api.HealthDatabaseUp }, time.Minute, 10*time.Millisecond)
	require.Equal(t, http.StatusNoContent, server.post("/crash", validCrashBody).Status)
}

func TestCrashGroupsListsOnePage(t *testing.T) {
	store := storagetest.CreateDatabase(t).OpenMigratedStore()
	firstSeenAt := time.Date(2027, time.January, 5, 12, 0, 0, 0, time.UTC)
	storagetest.CreateTriagedReport(t, store, "Oldest", firstSeenAt)
	storagetest.CreateTriagedReport(t, store, "TypeError", firstSeenAt)
	latest := storagetest.CreateTriagedReport(t, store, "TypeError", firstSeenAt.Add(time.Hour))
	storagetest.CreateTriagedReport(t, store, "Newest", firstSeenAt.Add(2*time.Hour))
	server := newTestServer(t, withStore(store), withMaintainerToken)

	response := server.get("/crash/groups?limit=1&offset=1", withBearerToken(testMaintainerToken))

	require.Equal(t, []api.CrashGroup{{
		ID:          *latest.GroupID,
		Title:       "TypeError",
		ReportCount: 2,
		FirstSeenAt: firstSeenAt,
		LatestReport: api.TriagedCrashReport{
			ID:          latest.ID,
			GroupID:     *latest.GroupID,
			StackTrace:  "symbolicated trace",
			AppVersion:  "1.0.0",
			DeviceModel: "Pixel 8",
			ReceivedAt:  firstSeenAt.Add(time.Hour),
		},
	}}, decodeBody[api.CrashGroups](t, response).Groups)
}

func TestMaintainerOperationsDoNotExistWithoutAToken(t *testing.T) {
	server := newTestServer(t)

	for _, path := range []string{"/crash/groups", "/crash/groups?limit=0", "/crash/live"} {
		requireErrorCode(t, server.get(path), api.ErrorCodeNotFound)
		requireErrorCode(t, server.get(path, withBearerToken("")), api.ErrorCodeNotFound)
	}
}

func TestMaintainerOperationsRejectOtherTokens(t *testing.T) {
	server := newTestServer(t, withMaintainerToken)

	for _, path := range []string{"/crash/groups", "/crash/live"} {
		requireErrorCode(t, server.get(path), api.ErrorCodeTokenRejected)
		requireErrorCode(t, server.get(path, withBearerToken(testMaintainerToken+"0")), api.ErrorCodeTokenRejected)
		requireErrorCode(t, server.get(path, withHeader("Authorization", "Basic "+testMaintainerToken)), api.ErrorCodeTokenRejected)
	}
}
