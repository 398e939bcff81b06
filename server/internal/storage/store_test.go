package storage_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"keyhop/server/internal/storage"
)

func TestOpenKeepsThePasswordOutOfItsError(t *testing.T) {
	_, err := storage.Open("postgres://keyhop:pass/word@database.example/keyhop")

	require.EqualError(t, err, "DATABASE_URL is not a valid PostgreSQL connection string")
}
