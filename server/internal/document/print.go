package document

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io/fs"
	"mime"
	"regexp"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"corbel/server/internal/apperror"
	"corbel/server/internal/design"
	"corbel/server/internal/drawing"
	"corbel/server/internal/einvoice"
	"corbel/server/internal/template"
)

var unsafeFileNameCharacters = regexp.MustCompile(`[^A-Za-z0-9_-]+`)

// PDF is a rendered document.
type PDF struct {
	// FileName is ASCII and needs no escaping in a header.
	FileName string
	Content  []byte
}

func (p PDF) formatDisposition() string {
	return mime.FormatMediaType("inline", map[string]string{"filename": p.FileName})
}

// GetPDF renders a draft on every call. A final document is rendered from its snapshot on the first
// call, without the company lock, and every call returns the bytes that were stored first.
func (s *Service) GetPDF(ctx context.Context, companyID, id uuid.UUID) (PDF, error) {
	document, err := findHeader(s.deps.Feed.DB(ctx), companyID, id)
	if err != nil {
		return PDF{}, err
	}
	return s.getPDF(ctx, document)
}

// PreviewStored lays out a stored document. The set fields of overrides replace its template's.
func (s *Service) PreviewStored(ctx context.Context, companyID, id uuid.UUID, overrides design.Template) (drawing.Result, error) {
	document, err := findHeader(s.deps.Feed.DB(ctx), companyID, id)
	if err != nil {
		return drawing.Result{}, err
	}
	return s.PreviewDocument(ctx, document, overrides)
}

// PreviewDocument lays out document, which may be a draft that was never stored.
func (s *Service) PreviewDocument(ctx context.Context, document *Document, overrides design.Template) (drawing.Result, error) {
	snapshot, err := s.GetSnapshot(s.deps.Feed.DB(ctx), document)
	if err != nil {
		return drawing.Result{}, err
	}
	return s.deps.Renderer.PreviewDocument(ctx, document.CompanyID, snapshot.Template.Override(overrides), &snapshot.Data)
}

// PreviewSample lays out the sample data of a document or report type.
func (s *Service) PreviewSample(ctx context.Context, companyID uuid.UUID, docType string, overrides design.Template) (drawing.Result, error) {
	issuer, err := s.deps.Companies.Get(ctx, companyID, companyID)
	if err != nil {
		return drawing.Result{}, err
	}
	resolved, err := template.Resolve(s.deps.Feed.DB(ctx), companyID, template.Selector{DocType: docType, Locale: issuer.Locale})
	if err != nil {
		return drawing.Result{}, fmt.Errorf("resolve template for %s: %w", docType, err)
	}
	return s.deps.Renderer.PreviewSample(ctx, companyID, resolved.Override(overrides), docType, template.ToPrintableCompany(*issuer))
}

// GetSnapshot returns the stored snapshot of a final document, or the one that a draft would get now.
func (s *Service) GetSnapshot(db *gorm.DB, document *Document) (*Snapshot, error) {
	if document.IsOpening {
		return nil, apperror.NewConflict("document_not_printable", "This invoice was carried over from your earlier books, so there is no PDF of it.")
	}
	if document.IsFinal() {
		return findSnapshot(db, document)
	}
	if document.Positions == nil {
		if err := LoadPositions(db, []*Document{document}); err != nil {
			return nil, err
		}
	}
	related, err := loadRelations(db, document)
	if err != nil {
		return nil, err
	}
	if err := document.computeDraft(related, s.deps.Feed.Now()); err != nil {
		return nil, err
	}
	document.applyFinalDefaults(related)
	return s.buildSnapshot(db, document, related, nil)
}

func (s *Service) getPDF(ctx context.Context, document *Document) (PDF, error) {
	getContent := s.renderPDF
	if document.IsFinal() {
		getContent = s.getStoredPDF
	}
	content, err := getContent(ctx, document)
	if err != nil {
		return PDF{}, fmt.Errorf("get PDF of document %s: %w", document.ID, err)
	}
	return PDF{FileName: document.BuildFileName(".pdf"), Content: content}, nil
}

// BuildFileName returns the number in ASCII, followed by suffix, which includes the extension.
func (d *Document) BuildFileName(suffix string) string {
	return unsafeFileNameCharacters.ReplaceAllString(cmp.Or(d.GetNumber(), "draft"), "-") + suffix
}

func (s *Service) getStoredPDF(ctx context.Context, document *Document) ([]byte, error) {
	return s.readOrCreateFile(document.CompanyID, "documents/"+document.ID.String()+".pdf", func() ([]byte, error) {
		return s.renderPDF(ctx, document)
	})
}

// readOrCreateFile returns the bytes that were stored first under name.
func (s *Service) readOrCreateFile(companyID uuid.UUID, name string, createContent func() ([]byte, error)) ([]byte, error) {
	content, err := s.deps.Files.Read(companyID, name)
	if !errors.Is(err, fs.ErrNotExist) {
		return content, err
	}
	if content, err = createContent(); err != nil {
		return nil, err
	}
	return s.deps.Files.WriteOnce(companyID, name, content)
}

func (s *Service) renderPDF(ctx context.Context, document *Document) ([]byte, error) {
	snapshot, err := s.GetSnapshot(s.deps.Feed.DB(ctx), document)
	if err != nil {
		return nil, err
	}
	switch {
	case !document.IsFinal():
		return s.deps.Renderer.RenderDocumentPDF(ctx, document.CompanyID, snapshot.Template, &snapshot.Data)
	case einvoice.IsAvailable(&snapshot.Data):
		return s.renderZUGFeRD(ctx, document, snapshot)
	default:
		return s.prerenderer.renderPDF(ctx, snapshot)
	}
}
