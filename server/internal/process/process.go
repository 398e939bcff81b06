// Package process holds the life cycle that the API and the worker share.
package process

import (
	"context"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
)

// Run calls run with a JSON logger and a context that SIGINT or SIGTERM cancels. If run fails,
// the process exits with status 1.
func Run(run func(context.Context, *slog.Logger) error) {
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))
	slog.SetDefault(logger)
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// With the default handlers restored, a second signal ends a slow shutdown.
	context.AfterFunc(ctx, stop)

	if err := run(ctx, logger); err != nil {
		logger.Error("process failed", "error", err)
		os.Exit(1)
	}
	logger.Info("process stopped")
}
