package integration

import (
	"context"
	"errors"

	"golang.org/x/sync/errgroup"

	"keyhop/server/api"
)

const (
	maxItemCount = 5000
	// minTruncatedItemCount separates a collection that is too long to read
	// before the deadline, which is truncated, from a slow provider, which is
	// a timeout and leaves the app its earlier items.
	minTruncatedItemCount = 1000
	// maxConcurrentRequests applies to each collection.
	maxConcurrentRequests = 5
)

// collection fetches one page of one of an account's lists. The first cursor is empty.
type collection func(ctx context.Context, cursor string) (page, error)

type page struct {
	// items may hold duplicates and the incomplete items of null entries; both are dropped.
	items []api.IntegrationItem
	// nextCursors are fetched concurrently. Empty cursors are ignored.
	nextCursors []string
	// isTruncated reports that the provider withheld items.
	isTruncated bool
}

// newConstantCollection returns a collection of one item that needs no request.
func newConstantCollection(item api.IntegrationItem) collection {
	return func(context.Context, string) (page, error) {
		return page{items: []api.IntegrationItem{item}}, nil
	}
}

// readSnapshot reads the collections concurrently and fails if any of them does.
func readSnapshot(ctx context.Context, collections []collection) (api.IntegrationItems, error) {
	results := make([]api.IntegrationItems, len(collections))
	group, ctx := errgroup.WithContext(ctx)
	for index, fetchPage := range collections {
		group.Go(func() (err error) {
			results[index], err = readCollection(ctx, fetchPage)
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return api.IntegrationItems{}, err
	}

	snapshot := api.IntegrationItems{Items: []api.IntegrationItem{}}
	for _, result := range results {
		snapshot.Items = append(snapshot.Items, result.Items...)
		snapshot.IsTruncated = snapshot.IsTruncated || result.IsTruncated
	}
	if len(snapshot.Items) > maxItemCount {
		return api.IntegrationItems{Items: snapshot.Items[:maxItemCount], IsTruncated: true}, nil
	}
	return snapshot, nil
}

// readCollection follows the cursors to the end, or until it has more than maxItemCount items.
func readCollection(ctx context.Context, fetchPage collection) (api.IntegrationItems, error) {
	var result api.IntegrationItems
	seenIDs := map[string]bool{}
	seenCursors := map[string]bool{}

	for pending := []string{""}; len(pending) > 0 && len(result.Items) <= maxItemCount; {
		batchSize := min(len(pending), maxConcurrentRequests)
		pages, err := fetchConcurrently(ctx, pending[:batchSize], fetchPage)
		if err != nil {
			if errors.Is(ctx.Err(), context.DeadlineExceeded) && len(result.Items) >= minTruncatedItemCount {
				result.IsTruncated = true
				return result, nil
			}
			return api.IntegrationItems{}, err
		}
		pending = pending[batchSize:]

		for _, page := range pages {
			result.IsTruncated = result.IsTruncated || page.isTruncated
			for _, rawItem := range page.items {
				if item, isValid := normalizeItem(rawItem); isValid && !seenIDs[item.ID] {
					seenIDs[item.ID] = true
					result.Items = append(result.Items, item)
				}
			}
			for _, cursor := range page.nextCursors {
				if seenCursors[cursor] {
					return api.IntegrationItems{}, &Error{Code: api.ErrorCodeProviderError, operation: "paging", cause: "provider repeated a cursor"}
				}
				if cursor != "" {
					seenCursors[cursor] = true
					pending = append(pending, cursor)
				}
			}
		}
	}
	return result, nil
}

// fetchConcurrently returns the results in the order of keys, or the first error.
func fetchConcurrently[Result any](ctx context.Context, keys []string, fetch func(context.Context, string) (Result, error)) ([]Result, error) {
	results := make([]Result, len(keys))
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(maxConcurrentRequests)
	for index, key := range keys {
		group.Go(func() (err error) {
			results[index], err = fetch(ctx, key)
			return err
		})
	}
	return results, group.Wait()
}
