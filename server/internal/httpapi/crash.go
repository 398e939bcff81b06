package httpapi

import (
	"context"
	"time"

	"keyhop/server/api"
	"keyhop/server/internal/storage"
)

const (
	databaseTimeout      = 3 * time.Second
	defaultGroupPageSize = 50
)

func (h *handlers) CreateCrashReport(ctx context.Context, request api.CreateCrashReportRequestObject) (api.CreateCrashReportResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, databaseTimeout)
	defer cancel()
	err := h.store.CreateReport(ctx, &storage.CrashReport{
		StackTrace:  request.Body.StackTrace,
		AppVersion:  request.Body.AppVersion,
		DeviceModel: request.Body.DeviceModel,
	})
	if err != nil {
		return nil, newDatabaseError(err)
	}
	return api.CreateCrashReport204Response{}, nil
}

func (h *handlers) ListCrashGroups(ctx context.Context, request api.ListCrashGroupsRequestObject) (api.ListCrashGroupsResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, databaseTimeout)
	defer cancel()
	summaries, err := h.store.ListGroups(ctx,
		getValueOr(request.Params.Limit, defaultGroupPageSize), getValueOr(request.Params.Offset, 0))
	if err != nil {
		return nil, newDatabaseError(err)
	}

	groups := make([]api.CrashGroup, len(summaries))
	for index, summary := range summaries {
		groups[index] = api.CrashGroup{
			ID:           summary.ID,
			Title:        summary.Title,
			ReportCount:  summary.ReportCount,
			FirstSeenAt:  summary.FirstSeenAt.UTC(),
			LatestReport: convertTriagedReport(summary.LatestReport),
		}
	}
	return api.ListCrashGroups200JSONResponse{Groups: groups}, nil
}

func convertTriagedReport(report storage.CrashReport) api.TriagedCrashReport {
	return api.TriagedCrashReport{
		ID:          report.ID,
		GroupID:     getValueOr(report.GroupID, 0),
		StackTrace:  report.StackTrace,
		AppVersion:  report.AppVersion,
		DeviceModel: report.DeviceModel,
		ReceivedAt:  report.ReceivedAt.UTC(),
	}
}
