package document

import (
	"context"

	"github.com/google/uuid"

	"corbel/server/internal/apperror"
	"corbel/server/internal/balance"
	"corbel/server/internal/catalog"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/collection"
	"corbel/server/internal/company"
	"corbel/server/internal/contact"
	"corbel/server/internal/ledger"
	"corbel/server/internal/mail"
	"corbel/server/internal/media"
	"corbel/server/internal/numbering"
	"corbel/server/internal/site"
	"corbel/server/internal/template"
	"corbel/server/internal/timeentry"
)

const (
	label = "document"
	// headerSize approximates the JSON bytes of a document without its positions and long texts.
	headerSize = 1200
)

// Dependencies are the services that documents use.
type Dependencies struct {
	Feed        *changefeed.Feed
	Companies   *company.Service
	Contacts    *contact.Service
	Sites       *site.Service
	TimeEntries *timeentry.Service
	Products    *catalog.Service
	Numbers     *numbering.Service
	Journal     *ledger.Journal
	Renderer    *template.Renderer
	Files       *media.FileStore
	Mailer      *mail.Mailer
}

// Service stores documents and runs their commands.
type Service struct {
	*collection.Collection[*Document]
	deps        Dependencies
	signatures  *collection.Collection[*Signature]
	prerenderer *prerenderer
	creditHooks []CreditHook
}

// NewService returns the document service.
func NewService(deps Dependencies) *Service {
	service := &Service{
		deps:        deps,
		signatures:  collection.New(deps.Feed, collection.Options[*Signature]{EntityType: "signature", Label: signatureLabel}),
		prerenderer: newPrerenderer(deps.Renderer),
	}
	service.Collection = collection.New(deps.Feed, collection.Options[*Document]{
		EntityType:      "document",
		Label:           label,
		BuildSortKey:    func(d *Document) string { return collection.BuildDateSortKey(d.Date, d.CreatedAt) },
		IsDescending:    true,
		ListSearchTerms: func(d *Document) []string { return []string{d.GetNumber(), d.Subject, d.ContactName} },
		EstimateSize:    func(d *Document) int { return headerSize + len(d.IntroText) + len(d.ClosingText) + d.PositionsSize },
		CheckWritable:   checkDraft,
		BeforePut:       service.prepareDraft,
		AfterPut:        storePositions,
		BeforeDelete:    service.checkDeletable,
		LoadChildren:    LoadPositions,
	})
	deps.Contacts.AddDeleteHook(service.checkContactDeletable)
	deps.Sites.AddDeleteHook(service.checkSiteDeletable)
	deps.Mailer.OnCompletion(mailTopic, service.recordDeliveryResult)
	return service
}

// FindHeader returns a document without its positions.
func (s *Service) FindHeader(tx *changefeed.Tx, id uuid.UUID) (*Document, error) {
	return findHeader(tx.DB, tx.CompanyID, id)
}

// ApplySettlement adds delta to the paid, credited, written-off and fee totals of an open item, and
// derives its balance and status. The caller posts the matching journal entry in the same tx.
func (s *Service) ApplySettlement(tx *changefeed.Tx, document *Document, delta balance.Settlement) error {
	if !document.IsOpenItem() {
		return apperror.NewInvalidField("documentId", "Only a finalized invoice can be paid or settled.")
	}
	document.Settlement = document.Add(delta)
	if isTooLarge(document.PaidTotal) {
		return apperror.NewInvalidField("amount", "The paid total would have more than 15 digits. Check the amount.")
	}
	return s.UpdateState(tx, document, "paid_total", "credited_total", "written_off_total", "fee_total")
}

// UpdateState stores columns together with the status and the balance that follow from them.
// Commands use it instead of Update.
func (s *Service) UpdateState(tx *changefeed.Tx, document *Document, columns ...string) error {
	document.deriveState()
	return s.Update(tx, document, append(columns, "status", "balance")...)
}

// SetArchived moves a document into or out of the archive.
func (s *Service) SetArchived(ctx context.Context, companyID, id uuid.UUID, isArchived bool) (*Document, error) {
	return s.Write(ctx, companyID, func(tx *changefeed.Tx) (*Document, error) {
		document, err := s.Find(tx, id)
		if err != nil || isArchived == (document.ArchivedAt != nil) {
			return document, err
		}
		document.ArchivedAt = nil
		if isArchived {
			document.ArchivedAt = &tx.Now
		}
		return document, s.UpdateState(tx, document, "archived_at")
	})
}
