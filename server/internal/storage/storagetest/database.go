// Package storagetest gives each test a PostgreSQL database of its own.
package storagetest

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"keyhop/server/internal/storage"
)

const defaultServerURL = "postgres://postgres@127.0.0.1:5432/postgres?sslmode=disable"

// Database is an empty database on the server at DATABASE_URL, dropped when the test ends.
type Database struct {
	url       string
	name      string
	serverURL string
	tb        testing.TB
}

// CreateDatabase creates a Database without tables.
func CreateDatabase(tb testing.TB) *Database {
	tb.Helper()
	database := &Database{
		name:      "keyhop_test_" + strings.ToLower(rand.Text()),
		serverURL: cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL),
		tb:        tb,
	}
	databaseURL, err := url.Parse(database.serverURL)
	require.NoError(tb, err, "DATABASE_URL must be a URL")
	databaseURL.Path = database.name
	// A busy machine can exceed the store's default connect timeout.
	query := databaseURL.Query()
	query.Set("connect_timeout", "60")
	databaseURL.RawQuery = query.Encode()
	database.url = databaseURL.String()

	database.executeOnServer("CREATE DATABASE " + database.name)
	tb.Cleanup(func() { database.executeOnServer("DROP DATABASE " + database.name + " WITH (FORCE)") })
	return database
}

// OpenStore returns a Store on the database, without migrating it.
func (database *Database) OpenStore() *storage.Store {
	database.tb.Helper()
	store, err := storage.Open(database.url)
	require.NoError(database.tb, err)
	database.tb.Cleanup(func() { require.NoError(database.tb, store.Close()) })
	return store
}

// OpenMigratedStore returns a Store on the database, with the current schema.
func (database *Database) OpenMigratedStore() *storage.Store {
	database.tb.Helper()
	store := database.OpenStore()
	require.NoError(database.tb, store.Migrate(database.tb.Context()))
	return store
}

// RefuseConnections simulates an outage of this database alone.
func (database *Database) RefuseConnections() {
	database.tb.Helper()
	database.executeOnServer("ALTER DATABASE " + database.name + " ALLOW_CONNECTIONS false")
	database.executeOnServer(fmt.Sprintf(
		"SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '%s'", database.name))
}

// AcceptConnections ends the outage that RefuseConnections began.
func (database *Database) AcceptConnections() {
	database.tb.Helper()
	database.executeOnServer("ALTER DATABASE " + database.name + " ALLOW_CONNECTIONS true")
}

// Execute runs an SQL statement in the database.
func (database *Database) Execute(statement string) {
	database.tb.Helper()
	executeStatement(database.tb, database.url, statement)
}

func (database *Database) executeOnServer(statement string) {
	database.tb.Helper()
	executeStatement(database.tb, database.serverURL, statement)
}

func executeStatement(tb testing.TB, databaseURL, statement string) {
	tb.Helper()
	// The test's context is already cancelled when cleanup runs.
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, databaseURL)
	require.NoError(tb, err, "the tests need a PostgreSQL server at DATABASE_URL")
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	require.NoError(tb, err)
}
