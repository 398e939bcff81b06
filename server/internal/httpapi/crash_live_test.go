package httpapi

import (
	"net/http"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/require"

	"keyhop/server/api"
	"keyhop/server/internal/storage/storagetest"
)

// readLiveReport connects, calls onSubscribed at the first ping, and reads one message.
func readLiveReport(t *testing.T, server *testServer, onSubscribed func()) (api.TriagedCrashReport, error) {
	t.Helper()
	header := http.Header{"Authorization": {"Bearer " + testMaintainerToken}}
	connection, response, err := websocket.DefaultDialer.Dial("ws://"+server.address+"/crash/live", header)
	require.NoError(t, err)
	defer response.Body.Close()
	defer connection.Close()
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(livePingInterval)))
	connection.SetPingHandler(func(string) error {
		onSubscribed()
		return nil
	})

	var report api.TriagedCrashReport
	err = connection.ReadJSON(&report)
	return report, err
}

func TestLiveSendsAReportThatAnotherProcessTriaged(t *testing.T) {
	database := storagetest.CreateDatabase(t)
	server := newTestServer(t, withStore(database.OpenMigratedStore()), withMaintainerToken)
	var expected api.TriagedCrashReport

	report, err := readLiveReport(t, server, func() {
		expected = convertTriagedReport(storagetest.CreateTriagedReport(t, database.OpenStore(), "TypeError", time.Now()))
	})

	require.NoError(t, err)
	require.Equal(t, expected, report)
}

func TestLiveClosesWhenTheDatabaseGoesDown(t *testing.T) {
	database := storagetest.CreateDatabase(t)
	server := newTestServer(t, withStore(database.OpenMigratedStore()), withMaintainerToken)

	_, err := readLiveReport(t, server, database.RefuseConnections)

	require.True(t, websocket.IsCloseError(err, websocket.CloseTryAgainLater), err)
}

func TestLiveClosesAtShutdown(t *testing.T) {
	server := newTestServer(t, withStore(storagetest.CreateDatabase(t).OpenMigratedStore()), withMaintainerToken)

	_, err := readLiveReport(t, server, func() { require.NoError(t, server.app.Shutdown()) })

	require.True(t, websocket.IsCloseError(err, websocket.CloseGoingAway), err)
}

func TestLiveRejectsARequestWithoutUpgrade(t *testing.T) {
	response := newTestServer(t, withMaintainerToken).get("/crash/live", withBearerToken(testMaintainerToken))

	requireErrorCode(t, response, api.ErrorCodeInvalidRequest)
}
