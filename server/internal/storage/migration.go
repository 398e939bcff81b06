package storage

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"

	"keyhop/server/migrations"
)

const (
	// MigrationRetryInterval is the pause between attempts to migrate an unreachable database.
	MigrationRetryInterval = 5 * time.Second

	lockRetrySeconds = 1
	lockAttemptCount = 60
)

// Migrate applies pending migrations. A database lock lets several processes call it at once.
func (store *Store) Migrate(ctx context.Context) error {
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(lockRetrySeconds, lockAttemptCount))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, store.pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	store.isMigrated.Store(true)
	return nil
}

// MigrateOrRetry calls Migrate once. After a failure it logs the cause and returns, and further
// attempts follow in the background until one succeeds or ctx ends.
func (store *Store) MigrateOrRetry(ctx context.Context, logger *slog.Logger, retryInterval time.Duration) {
	err := store.Migrate(ctx)
	if err == nil {
		logger.Info("database is ready")
		return
	}
	if ctx.Err() != nil {
		return
	}
	logger.Error("database is unavailable", "error", err, "retryInterval", retryInterval.String())
	time.AfterFunc(retryInterval, func() { store.MigrateOrRetry(ctx, logger, retryInterval) })
}
