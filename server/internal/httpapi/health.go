package httpapi

import (
	"context"
	"time"

	"keyhop/server/api"
)

// healthTimeout is below the one second that orchestrators give a probe by default.
const healthTimeout = 800 * time.Millisecond

// GetHealth answers 200 even when the database is down: a load balancer that removed the process
// would also stop suggestions and integrations, which need no database.
func (h *handlers) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, healthTimeout)
	defer cancel()
	if err := h.store.CheckHealth(ctx); err != nil {
		h.logger.Error("database is unavailable", "error", err)
		return api.GetHealth200JSONResponse{Database: api.HealthDatabaseDown}, nil
	}
	return api.GetHealth200JSONResponse{Database: api.HealthDatabaseUp}, nil
}
