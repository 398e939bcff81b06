package storage_test

import (
	"context"
	"io"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"keyhop/server/internal/storage"
	"keyhop/server/internal/storage/storagetest"
)

func createGroup(t *testing.T, store *storage.Store, title string) int64 {
	t.Helper()
	return *storagetest.CreateTriagedReport(t, store, title, time.Now()).GroupID
}

// countConcurrentMails calls MailGroupOnce for all groupIDs at once.
func countConcurrentMails(t *testing.T, store *storage.Store, hourlyLimit int, groupIDs ...int64) int {
	t.Helper()
	var mailCount atomic.Int64
	var tasks errgroup.Group
	for _, groupID := range groupIDs {
		tasks.Go(func() error {
			return store.MailGroupOnce(t.Context(), groupID, hourlyLimit, func(context.Context, storage.CrashGroup, storage.CrashReport) error {
				mailCount.Add(1)
				return nil
			})
		})
	}
	require.NoError(t, tasks.Wait())
	return int(mailCount.Load())
}

func listUnmailedGroupIDs(t *testing.T, store *storage.Store, hourlyLimit int) []int64 {
	t.Helper()
	groupIDs, err := store.ListUnmailedGroupIDs(t.Context(), hourlyLimit)
	require.NoError(t, err)
	return groupIDs
}

func TestGroupIsMailedOnce(t *testing.T) {
	t.Parallel()
	store := storagetest.CreateDatabase(t).OpenMigratedStore()
	groupID := createGroup(t, store, "TypeError")

	require.Equal(t, 1, countConcurrentMails(t, store, 10, groupID, groupID, groupID))
	require.Empty(t, listUnmailedGroupIDs(t, store, 10))
}

func TestHourlyLimitHoldsForConcurrentMails(t *testing.T) {
	t.Parallel()
	store := storagetest.CreateDatabase(t).OpenMigratedStore()

	mailCount := countConcurrentMails(t, store, 2,
		createGroup(t, store, "A"), createGroup(t, store, "B"), createGroup(t, store, "C"), createGroup(t, store, "D"))

	require.Equal(t, 2, mailCount)
}

func TestGroupOverTheLimitIsMailedAnHourLater(t *testing.T) {
	t.Parallel()
	database := storagetest.CreateDatabase(t)
	store := database.OpenMigratedStore()
	countConcurrentMails(t, store, 1, createGroup(t, store, "A"))
	deferredID := createGroup(t, store, "B")
	require.Empty(t, listUnmailedGroupIDs(t, store, 1))

	database.Execute("UPDATE crash_groups SET mailed_at = mailed_at - interval '61 minutes'")

	require.Equal(t, []int64{deferredID}, listUnmailedGroupIDs(t, store, 1))
}

func TestGroupStaysUnmailedAfterAFailedMail(t *testing.T) {
	t.Parallel()
	store := storagetest.CreateDatabase(t).OpenMigratedStore()
	groupID := createGroup(t, store, "TypeError")

	err := store.MailGroupOnce(t.Context(), groupID, 1, func(context.Context, storage.CrashGroup, storage.CrashReport) error {
		return io.ErrUnexpectedEOF
	})

	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
	require.Equal(t, []int64{groupID}, listUnmailedGroupIDs(t, store, 1))
}
