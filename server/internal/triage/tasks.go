package triage

import (
	"context"
	"errors"
	"fmt"
	"strconv"
	"time"

	"github.com/hibiken/asynq"

	"keyhop/server/internal/stacktrace"
	"keyhop/server/internal/storage"
)

const (
	taskTriageReport = "crash:triage"
	taskMailGroup    = "crash:mail"
	taskPurgeReports = "crash:purge"

	reportRetention = 90 * 24 * time.Hour
)

func (worker *Worker) newTaskMux() *asynq.ServeMux {
	mux := asynq.NewServeMux()
	mux.Handle(taskTriageReport, newRowTaskHandler(worker.triageReport))
	mux.Handle(taskMailGroup, newRowTaskHandler(worker.mailGroup))
	mux.HandleFunc(taskPurgeReports, func(ctx context.Context, _ *asynq.Task) error {
		return worker.store.DeleteReportsBefore(ctx, time.Now().Add(-reportRetention))
	})
	return mux
}

// newRowTask returns a task whose payload is a row's ID, so that Redis holds no report content.
func newRowTask(taskType string, rowID int64) *asynq.Task {
	return asynq.NewTask(taskType, strconv.AppendInt(nil, rowID, 10))
}

func newRowTaskHandler(handleRow func(context.Context, int64) error) asynq.HandlerFunc {
	return func(ctx context.Context, task *asynq.Task) error {
		rowID, err := strconv.ParseInt(string(task.Payload()), 10, 64)
		if err != nil {
			return fmt.Errorf("parse task payload: %w: %w", err, asynq.SkipRetry)
		}
		return handleRow(ctx, rowID)
	}
}

func (worker *Worker) triageReport(ctx context.Context, reportID int64) error {
	report, err := worker.store.GetReport(ctx, reportID)
	if errors.Is(err, storage.ErrNotFound) {
		return nil
	}
	if err != nil {
		return err
	}

	stackTrace, err := worker.symbolicateReport(ctx, report)
	if err != nil {
		return err
	}
	signature := stacktrace.CalculateSignature(stackTrace)
	return worker.store.SaveTriageResult(ctx, reportID, storage.TriageResult{
		StackTrace:  stackTrace,
		Fingerprint: signature.Fingerprint,
		Title:       signature.Title,
	})
}

func (worker *Worker) symbolicateReport(ctx context.Context, report storage.CrashReport) (string, error) {
	if !stacktrace.NeedsSourceMap(report.StackTrace) {
		return report.StackTrace, nil
	}
	sourceMap, err := worker.sourceMaps.getSourceMap(ctx, report.AppVersion)
	if errors.Is(err, errNoSourceMap) {
		worker.logger.Warn("crash report keeps its raw stack trace", "reportId", report.ID, "error", err)
		return report.StackTrace, nil
	}
	if err != nil {
		return "", err
	}
	return stacktrace.Symbolicate(report.StackTrace, sourceMap), nil
}

func (worker *Worker) mailGroup(ctx context.Context, groupID int64) error {
	return worker.store.MailGroupOnce(ctx, groupID, worker.settings.MailHourlyLimit, worker.mailer.sendGroupMail)
}
