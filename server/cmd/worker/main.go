// Command worker triages the crash reports that the API stores.
package main

import (
	"context"
	"log/slog"

	"keyhop/server/internal/config"
	"keyhop/server/internal/process"
	"keyhop/server/internal/storage"
	"keyhop/server/internal/triage"
)

func main() {
	process.Run(runWorker)
}

func runWorker(ctx context.Context, logger *slog.Logger) error {
	settings, err := config.LoadWorker()
	if err != nil {
		return err
	}
	store, err := storage.Open(settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer store.Close()
	triage.SetRedisLogger(logger)
	worker, err := triage.NewWorker(ctx, settings, store, logger)
	if err != nil {
		return err
	}

	store.MigrateOrRetry(ctx, logger, storage.MigrationRetryInterval)
	return worker.Run(ctx)
}
