package ledger

import (
	"context"

	"github.com/google/uuid"

	"corbel/server/api"
	"corbel/server/internal/collection"
	"corbel/server/internal/httpapi"
)

// ListAccountAssignments implements GET /account-assignments.
func (h *Handler) ListAccountAssignments(ctx context.Context, request api.ListAccountAssignmentsRequestObject) (api.ListAccountAssignmentsResponseObject, error) {
	query := collection.Query{Limit: request.Params.Limit, Cursor: request.Params.Cursor}
	page, err := h.accounts.Assignments.List(ctx, httpapi.GetCompanyID(ctx), query)
	if err != nil {
		return nil, err
	}
	return api.ListAccountAssignments200JSONResponse{Items: httpapi.ConvertSlice(page.Items, encodeAssignment), NextCursor: page.NextCursor}, nil
}

// GetAccountAssignment implements GET /account-assignments/{id}.
func (h *Handler) GetAccountAssignment(ctx context.Context, request api.GetAccountAssignmentRequestObject) (api.GetAccountAssignmentResponseObject, error) {
	assignment, err := h.accounts.Assignments.Get(ctx, httpapi.GetCompanyID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetAccountAssignment200JSONResponse(encodeAssignment(assignment)), nil
}

// PutAccountAssignment implements PUT /account-assignments/{id}.
func (h *Handler) PutAccountAssignment(ctx context.Context, request api.PutAccountAssignmentRequestObject) (api.PutAccountAssignmentResponseObject, error) {
	assignment, err := h.accounts.Assignments.Put(ctx, httpapi.GetCompanyID(ctx), decodeAssignment(request.ID, request.Body))
	if err != nil {
		return nil, err
	}
	return api.PutAccountAssignment200JSONResponse(encodeAssignment(assignment)), nil
}

// DeleteAccountAssignment implements DELETE /account-assignments/{id}.
func (h *Handler) DeleteAccountAssignment(ctx context.Context, request api.DeleteAccountAssignmentRequestObject) (api.DeleteAccountAssignmentResponseObject, error) {
	if err := h.accounts.Assignments.Delete(ctx, httpapi.GetCompanyID(ctx), request.ID, request.Params.Version); err != nil {
		return nil, err
	}
	return api.DeleteAccountAssignment204Response{}, nil
}

func decodeAssignment(id uuid.UUID, input *api.AccountAssignmentInput) *AccountAssignment {
	return &AccountAssignment{
		Base:      collection.Base{ID: id, Version: input.Version},
		VatRate:   input.VatRate,
		AccountID: input.AccountID,
		Role:      Role(input.Role),
	}
}

func encodeAssignment(assignment *AccountAssignment) api.AccountAssignment {
	return api.AccountAssignment{
		ID:        assignment.ID,
		Version:   assignment.Version,
		CreatedAt: assignment.CreatedAt,
		UpdatedAt: assignment.UpdatedAt,
		VatRate:   assignment.VatRate,
		AccountID: assignment.AccountID,
		Role:      api.PostingRole(assignment.Role),
	}
}
