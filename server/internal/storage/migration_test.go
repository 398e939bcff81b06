package storage_test

import (
	"log/slog"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"keyhop/server/internal/storage/storagetest"
)

func TestConcurrentMigrationsSucceed(t *testing.T) {
	t.Parallel()
	database := storagetest.CreateDatabase(t)
	var migrations errgroup.Group

	for range 3 {
		store := database.OpenStore()
		migrations.Go(func() error { return store.Migrate(t.Context()) })
	}

	require.NoError(t, migrations.Wait())
}

func TestMigrationIsRetriedUntilTheDatabaseIsUp(t *testing.T) {
	t.Parallel()
	database := storagetest.CreateDatabase(t)
	database.RefuseConnections()
	store := database.OpenStore()
	store.MigrateOrRetry(t.Context(), slog.New(slog.DiscardHandler), 10*time.Millisecond)
	require.Error(t, store.CheckHealth(t.Context()))

	database.AcceptConnections()

	require.Eventually(t, func() bool { return store.CheckHealth(t.Context()) == nil }, time.Minute, 10*time.Millisecond)
}
