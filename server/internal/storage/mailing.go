package storage

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
)

// mailLockID is the advisory lock that serializes mails, so that the hourly limit holds across workers.
const mailLockID = 7_400_001

// ListUnmailedGroupIDs returns as many groups without a mail as the hourly limit still allows.
// The newest come first, so that a backlog never delays a new crash.
func (store *Store) ListUnmailedGroupIDs(ctx context.Context, hourlyLimit int) ([]int64, error) {
	db := store.db.WithContext(ctx)
	quota, err := getRemainingMailQuota(db, hourlyLimit)
	if err != nil || quota == 0 {
		return nil, err
	}
	var groupIDs []int64
	err = db.Model(&CrashGroup{}).
		Where("mailed_at IS NULL").Order("first_seen_at DESC").Limit(quota).Pluck("id", &groupIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list unmailed crash groups: %w", err)
	}
	return groupIDs, nil
}

// MailGroupOnce calls sendMail with the group and its first report, and records the mail if that
// succeeds. It does nothing if the group is deleted or mailed, or the hourly limit is reached.
func (store *Store) MailGroupOnce(
	ctx context.Context, groupID int64, hourlyLimit int,
	sendMail func(context.Context, CrashGroup, CrashReport) error,
) error {
	err := store.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT pg_advisory_xact_lock(?)", mailLockID).Error; err != nil {
			return err
		}
		quota, err := getRemainingMailQuota(tx, hourlyLimit)
		if err != nil || quota == 0 {
			return err
		}

		var group CrashGroup
		if err := tx.Where("mailed_at IS NULL").Take(&group, groupID).Error; err != nil {
			return err
		}
		var firstReport CrashReport
		if err := tx.Where("group_id = ?", groupID).First(&firstReport).Error; err != nil {
			return err
		}
		if err := sendMail(ctx, group, firstReport); err != nil {
			return err
		}
		return tx.Model(&group).Update("mailed_at", time.Now()).Error
	})
	if err != nil && !errors.Is(err, ErrNotFound) {
		return fmt.Errorf("mail crash group %d: %w", groupID, err)
	}
	return nil
}

func getRemainingMailQuota(db *gorm.DB, hourlyLimit int) (int, error) {
	var mailCount int64
	err := db.Model(&CrashGroup{}).Where("mailed_at > ?", time.Now().Add(-time.Hour)).Count(&mailCount).Error
	if err != nil {
		return 0, fmt.Errorf("count mails of the last hour: %w", err)
	}
	return max(hourlyLimit-int(mailCount), 0), nil
}
