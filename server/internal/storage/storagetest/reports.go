package storagetest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"keyhop/server/internal/storage"
)

// CreateReport stores an untriaged report of app version 1.0.0 and returns its ID.
func CreateReport(tb testing.TB, store *storage.Store, stackTrace string, receivedAt time.Time) int64 {
	tb.Helper()
	report := storage.CrashReport{StackTrace: stackTrace, AppVersion: "1.0.0", DeviceModel: "Pixel 8", ReceivedAt: receivedAt}
	require.NoError(tb, store.CreateReport(tb.Context(), &report))
	return report.ID
}

// CreateTriagedReport stores a report in the group with title and returns it.
func CreateTriagedReport(tb testing.TB, store *storage.Store, title string, receivedAt time.Time) storage.CrashReport {
	tb.Helper()
	reportID := CreateReport(tb, store, "raw trace", receivedAt)
	result := storage.TriageResult{StackTrace: "symbolicated trace", Fingerprint: title, Title: title}
	require.NoError(tb, store.SaveTriageResult(tb.Context(), reportID, result))
	report, err := store.GetReport(tb.Context(), reportID)
	require.NoError(tb, err)
	return report
}
