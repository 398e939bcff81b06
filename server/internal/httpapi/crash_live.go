package httpapi

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"time"

	"github.com/gofiber/contrib/v3/websocket"
	"github.com/gofiber/fiber/v3"

	"keyhop/server/internal/storage"
)

const (
	// livePingInterval keeps proxies from closing an idle WebSocket.
	livePingInterval    = 30 * time.Second
	liveWriteTimeout    = 10 * time.Second
	maxLiveMessageBytes = 512
)

// newLiveHandler sends each newly triaged report to a WebSocket until either side leaves or
// serverContext ends.
func newLiveHandler(serverContext context.Context, store *storage.Store, logger *slog.Logger) fiber.Handler {
	return websocket.New(func(connection *websocket.Conn) {
		ctx, cancel := context.WithCancel(serverContext)
		var background sync.WaitGroup
		defer background.Wait()
		defer connection.Close()
		defer cancel()
		background.Go(func() {
			discardMessages(connection)
			cancel()
		})

		closeMessage := websocket.FormatCloseMessage(websocket.CloseGoingAway, "")
		if err := streamReports(ctx, store, connection); err != nil && ctx.Err() == nil {
			logger.Error("live crash report stream failed", "error", err)
			closeMessage = websocket.FormatCloseMessage(websocket.CloseTryAgainLater, "the database is unavailable")
		}
		// The client may have left already.
		_ = connection.WriteControl(websocket.CloseMessage, closeMessage, time.Now().Add(liveWriteTimeout))
	})
}

// streamReports returns only database errors: a failed write means that the client left, and its
// error holds the client's address.
func streamReports(ctx context.Context, store *storage.Store, connection *websocket.Conn) error {
	subscription, err := store.SubscribeToReports(ctx)
	if err != nil {
		return err
	}
	defer subscription.Close()

	// The first ping tells the client that no later report will be missed.
	isConnected := sendPing(connection)
	for isConnected {
		waitContext, cancel := context.WithTimeout(ctx, livePingInterval)
		reportID, err := subscription.WaitForReportID(waitContext)
		cancel()
		if errors.Is(err, context.DeadlineExceeded) {
			isConnected = sendPing(connection)
			continue
		}
		if err != nil {
			return err
		}
		report, err := store.GetReport(ctx, reportID)
		if err != nil {
			return err
		}
		isConnected = sendReport(connection, report)
	}
	return nil
}

func sendPing(connection *websocket.Conn) bool {
	return connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(liveWriteTimeout)) == nil
}

func sendReport(connection *websocket.Conn, report storage.CrashReport) bool {
	return connection.SetWriteDeadline(time.Now().Add(liveWriteTimeout)) == nil &&
		connection.WriteJSON(convertTriagedReport(report)) == nil
}

// discardMessages reads until the connection closes; reading is what handles control frames.
func discardMessages(connection *websocket.Conn) {
	connection.SetReadLimit(maxLiveMessageBytes)
	for {
		if _, _, err := connection.ReadMessage(); err != nil {
			return
		}
	}
}
