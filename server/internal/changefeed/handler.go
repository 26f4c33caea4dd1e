package changefeed

import (
	"cmp"
	"context"
	"strconv"

	"corbel/server/api"
	"corbel/server/internal/apperror"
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
	afterRevision, err := strconv.ParseInt(cmp.Or(request.Params.Cursor, "0"), 10, 64)
	if err != nil || afterRevision < 0 {
		return nil, apperror.NewInvalidField("cursor", "Pass the nextCursor of the previous page as the cursor.")
	}
	limit := cmp.Or(request.Params.Limit, defaultPageLimit)
	page, err := h.feed.ReadPage(ctx, httpapi.GetCompanyID(ctx), afterRevision, limit)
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
