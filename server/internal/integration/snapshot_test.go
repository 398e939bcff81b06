package integration

import (
	"context"
	"strconv"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"keyhop/server/api"
)

// newEndlessCollection returns 50 new items after each latency.
func newEndlessCollection(latency time.Duration) collection {
	return func(ctx context.Context, cursor string) (page, error) {
		select {
		case <-ctx.Done():
			return page{}, newTransportError("GET /list", ctx.Err())
		case <-time.After(latency):
		}
		start, _ := strconv.Atoi(cursor)
		result := page{nextCursors: []string{strconv.Itoa(start + 50)}}
		for index := range 50 {
			result.items = append(result.items, api.IntegrationItem{ID: strconv.Itoa(start + index), Title: "Item", WebURL: "https://a.example"})
		}
		return result, nil
	}
}

func readSnapshotWithTimeout(t *testing.T, collections ...collection) (api.IntegrationItems, error) {
	ctx, cancel := context.WithTimeout(t.Context(), itemsTimeout)
	defer cancel()
	return readSnapshot(ctx, collections)
}

func TestCollectionTooLongForDeadlineIsTruncated(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		snapshot, err := readSnapshotWithTimeout(t, newEndlessCollection(300*time.Millisecond))

		require.NoError(t, err)
		assert.True(t, snapshot.IsTruncated)
		assert.Len(t, snapshot.Items, 43*50)
	})
}

func TestSlowCollectionIsATimeoutBesideALongOne(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		_, err := readSnapshotWithTimeout(t, newEndlessCollection(300*time.Millisecond), newEndlessCollection(5*time.Second))

		requireErrorCode(t, api.ErrorCodeProviderTimeout, err)
	})
}

func TestTruncationKeepsEarlierCollections(t *testing.T) {
	first := newConstantCollection(api.IntegrationItem{ID: "first", Title: "First", WebURL: "https://a.example"})

	snapshot, err := readSnapshotWithTimeout(t, first, newEndlessCollection(0))

	require.NoError(t, err)
	assert.Len(t, snapshot.Items, maxItemCount)
	assert.Equal(t, "First", snapshot.Items[0].Title)
}

func TestRepeatedCursorIsAProviderError(t *testing.T) {
	_, err := readSnapshotWithTimeout(t, func(context.Context, string) (page, error) {
		return page{nextCursors: []string{"same"}}, nil
	})

	requireErrorCode(t, api.ErrorCodeProviderError, err)
}
