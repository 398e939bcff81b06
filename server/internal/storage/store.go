// Package storage holds every database query of the API and of the worker.
package storage

import (
	"cmp"
	"context"
	"database/sql"
	"errors"
	"fmt"
	"sync/atomic"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	maxConnectionCount    = 10
	defaultConnectTimeout = 2 * time.Second
)

// ErrNotFound reports that the requested row does not exist.
var ErrNotFound = gorm.ErrRecordNotFound

// Store is a pool of connections to PostgreSQL.
type Store struct {
	connectionConfig *pgx.ConnConfig
	pool             *sql.DB
	db               *gorm.DB
	isMigrated       atomic.Bool
}

// Open returns a Store without connecting, so that it succeeds while the database is down.
func Open(databaseURL string) (*Store, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		// The parser's error can quote the password.
		return nil, errors.New("DATABASE_URL is not a valid PostgreSQL connection string")
	}
	connectionConfig.ConnectTimeout = cmp.Or(connectionConfig.ConnectTimeout, defaultConnectTimeout)

	pool := stdlib.OpenDB(*connectionConfig)
	pool.SetMaxOpenConns(maxConnectionCount)
	pool.SetMaxIdleConns(maxConnectionCount)
	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		DisableAutomaticPing:   true,
		SkipDefaultTransaction: true,
		// GORM would log failed statements with their values; callers log the error alone.
		Logger: logger.Discard,
	})
	if err != nil {
		return nil, fmt.Errorf("open database: %w", err)
	}
	return &Store{connectionConfig: connectionConfig, pool: pool, db: db}, nil
}

// Close closes the pool's connections.
func (store *Store) Close() error {
	return store.pool.Close()
}

// CheckHealth returns an error unless the database responds and has the current schema.
func (store *Store) CheckHealth(ctx context.Context) error {
	if !store.isMigrated.Load() {
		return errors.New("migrations have not been applied")
	}
	return store.pool.PingContext(ctx)
}
