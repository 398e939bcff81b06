package storage_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"keyhop/server/internal/storage"
	"keyhop/server/internal/storage/storagetest"
)

func listGroups(t *testing.T, store *storage.Store) []storage.GroupSummary {
	t.Helper()
	groups, err := store.ListGroups(t.Context(), 100, 0)
	require.NoError(t, err)
	return groups
}

func TestSecondTriageOfAReportChangesNothing(t *testing.T) {
	t.Parallel()
	store := storagetest.CreateDatabase(t).OpenMigratedStore()
	report := storagetest.CreateTriagedReport(t, store, "TypeError", time.Now())
	expected := listGroups(t, store)

	err := store.SaveTriageResult(t.Context(), report.ID, storage.TriageResult{StackTrace: "other", Fingerprint: "other", Title: "other"})

	require.NoError(t, err)
	require.Equal(t, expected, listGroups(t, store))
}

func TestConcurrentTriageCreatesOneGroup(t *testing.T) {
	t.Parallel()
	store := storagetest.CreateDatabase(t).OpenMigratedStore()
	result := storage.TriageResult{StackTrace: "trace", Fingerprint: "same", Title: "TypeError"}
	var tasks errgroup.Group

	for range 8 {
		reportID := storagetest.CreateReport(t, store, "trace", time.Now())
		tasks.Go(func() error { return store.SaveTriageResult(t.Context(), reportID, result) })
	}

	require.NoError(t, tasks.Wait())
	groups := listGroups(t, store)
	require.Len(t, groups, 1)
	require.EqualValues(t, 8, groups[0].ReportCount)
}

func TestDeleteReportsBeforeKeepsGroupsWithRecentReports(t *testing.T) {
	t.Parallel()
	store := storagetest.CreateDatabase(t).OpenMigratedStore()
	cutoff := time.Now()
	storagetest.CreateTriagedReport(t, store, "Recurring", cutoff.Add(time.Hour))
	storagetest.CreateTriagedReport(t, store, "Recurring", cutoff.Add(-time.Hour))
	storagetest.CreateTriagedReport(t, store, "Fixed", cutoff.Add(-time.Hour))
	untriagedID := storagetest.CreateReport(t, store, "trace", cutoff.Add(-time.Hour))

	require.NoError(t, store.DeleteReportsBefore(t.Context(), cutoff))

	groups := listGroups(t, store)
	require.Len(t, groups, 1)
	require.Equal(t, "Recurring", groups[0].Title)
	require.EqualValues(t, 1, groups[0].ReportCount)
	_, err := store.GetReport(t.Context(), untriagedID)
	require.ErrorIs(t, err, storage.ErrNotFound)
}
