package storage

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// CrashGroup collects the reports that share a fingerprint.
type CrashGroup struct {
	ID          int64
	Fingerprint string
	Title       string
	FirstSeenAt time.Time
	LastSeenAt  time.Time
	MailedAt    *time.Time
}

// GroupSummary is a group with the number of its stored reports and the latest of them.
type GroupSummary struct {
	CrashGroup
	ReportCount    int64
	LatestReportID int64
	LatestReport   CrashReport `gorm:"foreignKey:ID;references:LatestReportID"`
}

// ListGroups returns one page of groups, the most recently seen first.
func (store *Store) ListGroups(ctx context.Context, limit, offset int) ([]GroupSummary, error) {
	var summaries []GroupSummary
	// One snapshot keeps a concurrent purge from deleting a latest report between the two queries.
	err := store.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		const order = "last_seen_at DESC, id DESC"
		page := tx.Model(&CrashGroup{}).Order(order).Limit(limit).Offset(offset)
		return tx.Table("(?) AS page", page).Select("page.*, totals.*").
			Joins(`CROSS JOIN LATERAL (
				SELECT count(*) AS report_count, max(id) AS latest_report_id
				FROM crash_reports WHERE group_id = page.id
			) AS totals`).
			Order(order).Preload("LatestReport").Find(&summaries).Error
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	if err != nil {
		return nil, fmt.Errorf("list crash groups: %w", err)
	}
	return summaries, nil
}

// upsertGroup returns the ID of the result's group, whose period it extends to include seenAt.
func upsertGroup(tx *gorm.DB, result TriageResult, seenAt time.Time) (int64, error) {
	group := CrashGroup{Fingerprint: result.Fingerprint, Title: result.Title, FirstSeenAt: seenAt, LastSeenAt: seenAt}
	err := tx.Clauses(clause.OnConflict{
		Columns: []clause.Column{{Name: "fingerprint"}},
		DoUpdates: clause.Assignments(map[string]any{
			"first_seen_at": gorm.Expr("LEAST(crash_groups.first_seen_at, excluded.first_seen_at)"),
			"last_seen_at":  gorm.Expr("GREATEST(crash_groups.last_seen_at, excluded.last_seen_at)"),
		}),
	}).Create(&group).Error
	return group.ID, err
}
