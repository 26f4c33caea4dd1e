package bill

import (
	"github.com/google/uuid"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/collection"
	"corbel/server/internal/company"
	"corbel/server/internal/contact"
	"corbel/server/internal/database"
	"corbel/server/internal/document"
	"corbel/server/internal/ledger"
	"corbel/server/internal/locale"
	"corbel/server/internal/site"
)

// Dependencies holds the services that bills use.
type Dependencies struct {
	Feed      *changefeed.Feed
	Companies *company.Service
	Contacts  *contact.Service
	Sites     *site.Service
	Documents *document.Service
	Accounts  *ledger.Accounts
	Journal   *ledger.Journal
}

// Service stores bills and keeps the journal in step with them.
type Service struct {
	*collection.Collection[*Bill]
	deps Dependencies
}

// NewService returns the service. A deleted bill keeps its row, as the voucher of its reversed entries.
func NewService(deps Dependencies) *Service {
	service := &Service{deps: deps}
	service.Collection = collection.New(deps.Feed, collection.Options[*Bill]{
		EntityType:      "bill",
		Label:           "bill",
		IsSoftDeleted:   true,
		BuildSortKey:    func(bill *Bill) string { return collection.BuildDateSortKey(bill.Date, bill.CreatedAt) },
		IsDescending:    true,
		ListSearchTerms: func(bill *Bill) []string { return []string{bill.Description, bill.Reference, bill.ContactName} },
		BeforePut:       service.prepareBill,
		AfterPut:        service.repostBill,
		BeforeDelete:    func(tx *changefeed.Tx, stored *Bill) error { return service.repostBill(tx, nil, stored) },
	})
	deps.Sites.AddDeleteHook(service.buildDeleteGuard("site_id", "site"))
	deps.Contacts.AddDeleteHook(service.buildDeleteGuard("contact_id", "contact"))
	return service
}

// buildDeleteGuard returns a hook that rejects the deletion of a record that a bill names in column.
func (s *Service) buildDeleteGuard(column, label string) func(tx *changefeed.Tx, id uuid.UUID) error {
	return func(tx *changefeed.Tx, id uuid.UUID) error {
		hasBills, err := database.HasRows(s.Select(tx).Where(map[string]any{column: id}))
		if err != nil || !hasBills {
			return err
		}
		return apperror.NewConflict(apperror.CodeRecordInUse, "This "+label+" has bills, so it can't be deleted. Archive it instead.")
	}
}

// repostBill replaces the postings of stored with those of bill. Either may be nil.
func (s *Service) repostBill(tx *changefeed.Tx, bill, stored *Bill) error {
	owner, err := s.deps.Companies.Find(tx, tx.CompanyID)
	if err != nil {
		return err
	}
	language := locale.New(owner.Locale, owner.Currency)
	return s.deps.Journal.Repost(tx, owner, stored.buildPostings(language), bill.buildPostings(language))
}
