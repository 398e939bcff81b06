package triage

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/hibiken/asynq"
)

const (
	dispatchBatchSize = 1000
	dispatchTimeout   = 30 * time.Second
	taskTimeout       = time.Minute
	maxTaskRetries    = 3
	// taskLockTTL outlasts a task's retries. A row still pending after it gets a new task.
	taskLockTTL   = 10 * time.Minute
	purgeInterval = time.Hour
)

// dispatchUntilCancelled enqueues pending work at each poll interval.
func (worker *Worker) dispatchUntilCancelled(ctx context.Context, client *asynq.Client) {
	ticker := time.NewTicker(worker.settings.PollInterval)
	defer ticker.Stop()
	for {
		if err := worker.dispatchTasks(ctx, client); err != nil && ctx.Err() == nil {
			worker.logger.Error("task dispatch failed", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}

func (worker *Worker) dispatchTasks(ctx context.Context, client *asynq.Client) error {
	ctx, cancel := context.WithTimeout(ctx, dispatchTimeout)
	defer cancel()
	tasks, err := worker.listPendingTasks(ctx)
	if err != nil {
		return err
	}
	for _, task := range tasks {
		_, err := client.EnqueueContext(ctx, task, asynq.Queue(worker.settings.QueueName),
			asynq.Unique(taskLockTTL), asynq.MaxRetry(maxTaskRetries), asynq.Timeout(taskTimeout))
		if err != nil && !errors.Is(err, asynq.ErrDuplicateTask) && !errors.Is(err, asynq.ErrTaskIDConflict) {
			return fmt.Errorf("enqueue %s task: %w", task.Type(), err)
		}
	}
	return nil
}

func (worker *Worker) listPendingTasks(ctx context.Context) ([]*asynq.Task, error) {
	groupIDs, err := worker.store.ListUnmailedGroupIDs(ctx, worker.settings.MailHourlyLimit)
	if err != nil {
		return nil, err
	}
	reportIDs, err := worker.store.ListUntriagedReportIDs(ctx, dispatchBatchSize)
	if err != nil {
		return nil, err
	}

	tasks := []*asynq.Task{newPurgeTask(time.Now())}
	for _, groupID := range groupIDs {
		tasks = append(tasks, newRowTask(taskMailGroup, groupID))
	}
	for _, reportID := range reportIDs {
		tasks = append(tasks, newRowTask(taskTriageReport, reportID))
	}
	return tasks, nil
}

// newPurgeTask names the task after the current interval, and Redis keeps the name for as long, so
// that all workers together purge once per interval.
func newPurgeTask(now time.Time) *asynq.Task {
	taskID := fmt.Sprintf("purge-%d", now.Truncate(purgeInterval).Unix())
	return asynq.NewTask(taskPurgeReports, nil, asynq.TaskID(taskID), asynq.Retention(purgeInterval))
}
