package suggest

import (
	"sync/atomic"
	"time"

	lru "github.com/hashicorp/golang-lru/v2"
)

const (
	cacheCapacity = 10_000
	cacheTTL      = 5 * time.Minute
)

// cache is an LRU cache that is emptied as a whole, so that no query stays in memory beyond
// cacheTTL. The library's per-entry expiry keeps a map per time slot, and these never shrink.
type cache struct {
	entries          *lru.Cache[Query, []string]
	isPurgeScheduled atomic.Bool
}

func newCache() *cache {
	// lru.New fails only for a capacity below 1.
	entries, _ := lru.New[Query, []string](cacheCapacity)
	return &cache{entries: entries}
}

func (cache *cache) get(query Query) ([]string, bool) {
	return cache.entries.Get(query)
}

func (cache *cache) add(query Query, suggestions []string) {
	cache.entries.Add(query, suggestions)
	if cache.isPurgeScheduled.CompareAndSwap(false, true) {
		time.AfterFunc(cacheTTL, func() {
			cache.isPurgeScheduled.Store(false)
			cache.entries.Purge()
		})
	}
}
