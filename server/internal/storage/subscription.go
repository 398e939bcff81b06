package storage

import (
	"context"
	"errors"
	"fmt"
	"strconv"

	"github.com/jackc/pgx/v5"
)

const triagedReportChannel = "triaged_crash_report"

// Subscription receives the ID of each report that any worker triages after it was opened.
type Subscription struct {
	connection *pgx.Conn
}

// SubscribeToReports opens a Subscription on a connection of its own, outside the pool.
func (store *Store) SubscribeToReports(ctx context.Context) (*Subscription, error) {
	connection, err := pgx.ConnectConfig(ctx, store.connectionConfig)
	if err != nil {
		return nil, fmt.Errorf("connect for crash report subscription: %w", err)
	}
	if _, err := connection.Exec(ctx, "LISTEN "+triagedReportChannel); err != nil {
		return nil, errors.Join(fmt.Errorf("listen for crash reports: %w", err), connection.Close(ctx))
	}
	return &Subscription{connection: connection}, nil
}

// WaitForReportID blocks until a report is triaged, the connection fails or ctx ends.
func (subscription *Subscription) WaitForReportID(ctx context.Context) (int64, error) {
	notification, err := subscription.connection.WaitForNotification(ctx)
	if err != nil {
		return 0, fmt.Errorf("wait for crash report: %w", err)
	}
	reportID, err := strconv.ParseInt(notification.Payload, 10, 64)
	if err != nil {
		return 0, fmt.Errorf("parse crash report notification: %w", err)
	}
	return reportID, nil
}

// Close closes the subscription's connection.
func (subscription *Subscription) Close() error {
	return subscription.connection.Close(context.Background())
}
