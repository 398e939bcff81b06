package storage

import (
	"context"
	"errors"
	"fmt"
	"strconv"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// CrashReport is one crash of a beta build. GroupID is nil until the report is triaged.
type CrashReport struct {
	ID          int64
	GroupID     *int64
	StackTrace  string
	AppVersion  string
	DeviceModel string
	ReceivedAt  time.Time `gorm:"autoCreateTime"`
}

// TriageResult is what the worker derives from a report.
type TriageResult struct {
	StackTrace  string
	Fingerprint string
	Title       string
}

// CreateReport inserts report and sets its ID.
func (store *Store) CreateReport(ctx context.Context, report *CrashReport) error {
	if err := store.db.WithContext(ctx).Create(report).Error; err != nil {
		return fmt.Errorf("insert crash report: %w", err)
	}
	return nil
}

// GetReport returns the report with reportID, or ErrNotFound.
func (store *Store) GetReport(ctx context.Context, reportID int64) (CrashReport, error) {
	var report CrashReport
	if err := store.db.WithContext(ctx).Take(&report, reportID).Error; err != nil {
		return CrashReport{}, fmt.Errorf("read crash report %d: %w", reportID, err)
	}
	return report, nil
}

// ListUntriagedReportIDs returns up to limit IDs of reports without a group, oldest first.
func (store *Store) ListUntriagedReportIDs(ctx context.Context, limit int) ([]int64, error) {
	var reportIDs []int64
	err := store.db.WithContext(ctx).Model(&CrashReport{}).
		Where("group_id IS NULL").Order("id").Limit(limit).Pluck("id", &reportIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list untriaged crash reports: %w", err)
	}
	return reportIDs, nil
}

// SaveTriageResult assigns the report to the group with the result's fingerprint, creating it if
// needed, and notifies subscriptions. It does nothing for a deleted or already triaged report.
func (store *Store) SaveTriageResult(ctx context.Context, reportID int64, result TriageResult) error {
	err := store.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var report CrashReport
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
			Where("group_id IS NULL").Take(&report, reportID).Error
		if errors.Is(err, ErrNotFound) {
			return nil
		}
		if err != nil {
			return err
		}

		groupID, err := upsertGroup(tx, result, report.ReceivedAt)
		if err != nil {
			return err
		}
		err = tx.Model(&report).Updates(CrashReport{GroupID: &groupID, StackTrace: result.StackTrace}).Error
		if err != nil {
			return err
		}
		return tx.Exec("SELECT pg_notify(?, ?)", triagedReportChannel, strconv.FormatInt(reportID, 10)).Error
	})
	if err != nil {
		return fmt.Errorf("save triage result of crash report %d: %w", reportID, err)
	}
	return nil
}

// DeleteReportsBefore deletes the reports received before cutoff, and the groups left empty.
func (store *Store) DeleteReportsBefore(ctx context.Context, cutoff time.Time) error {
	err := store.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Where("received_at < ?", cutoff).Delete(&CrashReport{}).Error; err != nil {
			return err
		}
		return tx.Where("last_seen_at < ?", cutoff).Delete(&CrashGroup{}).Error
	})
	if err != nil {
		return fmt.Errorf("delete expired crash reports: %w", err)
	}
	return nil
}
