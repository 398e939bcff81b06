// Package triage symbolicates and groups crash reports, mails new groups and deletes old reports.
//
// PostgreSQL is the only record of pending work. The worker polls it and enqueues idempotent tasks,
// so Redis can be down or lose its data without losing a report.
package triage

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/hibiken/asynq"

	"keyhop/server/internal/config"
	"keyhop/server/internal/storage"
)

const taskConcurrency = 4

// Worker dispatches and runs triage tasks. Any number can run side by side.
type Worker struct {
	settings   config.Worker
	logger     *slog.Logger
	store      *storage.Store
	redis      asynq.RedisConnOpt
	sourceMaps *sourceMapBucket
	mailer     *mailer
}

// NewWorker returns a Worker without connecting to any service.
func NewWorker(ctx context.Context, settings config.Worker, store *storage.Store, logger *slog.Logger) (*Worker, error) {
	redis, err := asynq.ParseRedisURI(settings.RedisURL)
	if err != nil {
		// The parser's error can quote the password.
		return nil, errors.New("REDIS_URL must have the form redis://[:password@]host:port[/database]")
	}
	mailer, err := newMailer(settings)
	if err != nil {
		return nil, err
	}
	sourceMaps, err := newSourceMapBucket(ctx, settings)
	if err != nil {
		return nil, err
	}
	return &Worker{
		settings:   settings,
		logger:     logger,
		store:      store,
		redis:      redis,
		sourceMaps: sourceMaps,
		mailer:     mailer,
	}, nil
}

// Run works until ctx ends, then waits for the running tasks.
func (worker *Worker) Run(ctx context.Context) error {
	client := asynq.NewClient(worker.redis)
	defer client.Close()
	server := asynq.NewServer(worker.redis, asynq.Config{
		Concurrency:       taskConcurrency,
		Queues:            map[string]int{worker.settings.QueueName: 1},
		TaskCheckInterval: worker.settings.PollInterval,
		Logger:            queueLogger{worker.logger},
		ErrorHandler: asynq.ErrorHandlerFunc(func(_ context.Context, task *asynq.Task, err error) {
			worker.logger.Error("task failed", "type", task.Type(), "error", err)
		}),
	})
	if err := server.Start(worker.newTaskMux()); err != nil {
		return fmt.Errorf("start task server: %w", err)
	}
	defer server.Shutdown()

	worker.dispatchUntilCancelled(ctx, client)
	return nil
}
