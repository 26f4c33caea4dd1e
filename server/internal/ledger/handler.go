package ledger

import (
	"context"

	"github.com/google/uuid"

	"corbel/server/api"
	"corbel/server/internal/collection"
	"corbel/server/internal/httpapi"
)

// Handler serves accounts, their assignments, manual entries and the journal.
type Handler struct {
	accounts      *Accounts
	journal       *Journal
	manualEntries *ManualEntries
}

// NewHandler returns the handler and adds its collections to the change feed.
func NewHandler(accounts *Accounts, journal *Journal) *Handler {
	manualEntries := newManualEntries(accounts, journal)
	accounts.RegisterFeed(func(account *Account) any { return encodeAccount(account) })
	accounts.Assignments.RegisterFeed(func(assignment *AccountAssignment) any { return encodeAssignment(assignment) })
	manualEntries.RegisterFeed(func(entry *ManualEntry) any { return encodeManualEntry(entry) })
	return &Handler{accounts: accounts, journal: journal, manualEntries: manualEntries}
}

// ListAccounts implements GET /accounts.
func (h *Handler) ListAccounts(ctx context.Context, request api.ListAccountsRequestObject) (api.ListAccountsResponseObject, error) {
	params := request.Params
	query := collection.Query{Limit: params.Limit, Cursor: params.Cursor, Search: params.Search}
	page, err := h.accounts.List(ctx, httpapi.GetCompanyID(ctx), query)
	if err != nil {
		return nil, err
	}
	return api.ListAccounts200JSONResponse{Items: httpapi.ConvertSlice(page.Items, encodeAccount), NextCursor: page.NextCursor}, nil
}

// GetAccount implements GET /accounts/{id}.
func (h *Handler) GetAccount(ctx context.Context, request api.GetAccountRequestObject) (api.GetAccountResponseObject, error) {
	account, err := h.accounts.Get(ctx, httpapi.GetCompanyID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetAccount200JSONResponse(encodeAccount(account)), nil
}

// PutAccount implements PUT /accounts/{id}.
func (h *Handler) PutAccount(ctx context.Context, request api.PutAccountRequestObject) (api.PutAccountResponseObject, error) {
	account, err := h.accounts.Put(ctx, httpapi.GetCompanyID(ctx), decodeAccount(request.ID, request.Body))
	if err != nil {
		return nil, err
	}
	return api.PutAccount200JSONResponse(encodeAccount(account)), nil
}

// DeleteAccount implements DELETE /accounts/{id}.
func (h *Handler) DeleteAccount(ctx context.Context, request api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	if err := h.accounts.Delete(ctx, httpapi.GetCompanyID(ctx), request.ID, request.Params.Version); err != nil {
		return nil, err
	}
	return api.DeleteAccount204Response{}, nil
}

// ListJournalEntries implements GET /journal-entries.
func (h *Handler) ListJournalEntries(ctx context.Context, request api.ListJournalEntriesRequestObject) (api.ListJournalEntriesResponseObject, error) {
	params := request.Params
	query := EntryQuery{Limit: params.Limit, Cursor: params.Cursor, Filter: EntryFilter{
		DocumentID:    params.DocumentID,
		BillID:        params.BillID,
		StartDate:     params.StartDate,
		EndDate:       params.EndDate,
		Search:        params.Search,
		AccountID:     params.AccountID,
		AccountTypes:  httpapi.ConvertSlice(params.AccountTypes, func(value api.AccountType) AccountType { return AccountType(value) }),
		TaxCategories: httpapi.ConvertSlice(params.TaxCategories, func(value api.TaxCategory) TaxCategory { return TaxCategory(value) }),
		IsManual:      params.IsManual,
		VatRate:       params.VatRate,
	}}
	page, err := h.journal.List(ctx, httpapi.GetCompanyID(ctx), query)
	if err != nil {
		return nil, err
	}
	return api.ListJournalEntries200JSONResponse{Items: httpapi.ConvertSlice(page.Items, encodeEntry), NextCursor: page.NextCursor}, nil
}

func decodeAccount(id uuid.UUID, input *api.AccountInput) *Account {
	return &Account{
		Base:   collection.Base{ID: id, Version: input.Version},
		Number: input.Number,
		Name:   input.Name,
		Type:   AccountType(input.Type),
	}
}

func encodeAccount(account *Account) api.Account {
	return api.Account{
		ID:        account.ID,
		Version:   account.Version,
		CreatedAt: account.CreatedAt,
		UpdatedAt: account.UpdatedAt,
		Number:    account.Number,
		Name:      account.Name,
		Type:      api.AccountType(account.Type),
	}
}

func encodeEntry(entry *JournalEntry) api.JournalEntry {
	return api.JournalEntry{
		ID:              entry.ID,
		Date:            entry.Date,
		Description:     entry.Description,
		DocumentID:      entry.DocumentID,
		PaymentID:       entry.PaymentID,
		BillID:          entry.BillID,
		ManualEntryID:   entry.ManualEntryID,
		ReversedEntryID: entry.ReversedEntryID,
		IsReversed:      entry.IsReversed,
		CreatedAt:       entry.CreatedAt,
		Lines:           httpapi.ConvertSlice(entry.Lines, encodeLine),
	}
}

func encodeLine(line JournalLine) api.JournalLine {
	return api.JournalLine{
		AccountID:  line.AccountID,
		Debit:      line.Debit,
		Credit:     line.Credit,
		VatRate:    line.VatRate,
		OpenItemID: line.OpenItemID,
	}
}
