package changefeed

import (
	"cmp"
	"context"
	"strconv"

	"corbel/server/api"
	"corbel/server/internal/httpapi"
)

const defaultPageLimit = 500

// Handler serves the change feed.
type Handler struct {
	feed *Feed
}

// NewHandler returns the handler of feed.
func NewHandler(feed *Feed) *Handler { return &Handler{feed: feed} }

// ListChanges implements GET /sync/changes.
func (h *Handler) ListChanges(ctx context.Context, request api.ListChangesRequestObject) (api.ListChangesResponseObject, error) {
	companyID := httpapi.GetCompanyID(ctx)
	afterRevision, err := ParseCursor("cursor", request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	if err := h.feed.checkRevision(ctx, companyID, afterRevision); err != nil {
		return nil, err
	}
	limit := cmp.Or(request.Params.Limit, defaultPageLimit)
	page, err := h.feed.ReadPage(ctx, companyID, afterRevision, limit)
	if err != nil {
		return nil, err
	}
	return api.ListChanges200JSONResponse{
		Changes:        httpapi.ConvertSlice(page.Entries, encodeEntry),
		NextCursor:     strconv.FormatInt(page.LastRevision, 10),
		HasMore:        page.RemainingCount > 0,
		RemainingCount: int(page.RemainingCount),
	}, nil
}

func encodeEntry(entry Entry) api.Change {
	return api.Change{EntityType: entry.EntityType, ID: entry.EntityID, IsDeleted: entry.IsDeleted, Record: entry.Record}
}
