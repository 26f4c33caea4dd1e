package document

import (
	"bytes"
	"cmp"
	"context"
	"mime"
	"strings"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"corbel/server/api"
	"corbel/server/internal/apperror"
	"corbel/server/internal/einvoice"
	"corbel/server/internal/httpapi"
	"corbel/server/internal/mail"
	"corbel/server/internal/pdf"
)

// EInvoice is the EN 16931 XML of a final invoice or credit note.
type EInvoice struct {
	FileName string
	Content  []byte
}

// GetEInvoice implements GET /documents/{id}/e-invoice.
func (h *Handler) GetEInvoice(ctx context.Context, request api.GetEInvoiceRequestObject) (api.GetEInvoiceResponseObject, error) {
	invoice, err := h.service.GetEInvoice(ctx, httpapi.GetCompanyID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	disposition := mime.FormatMediaType("attachment", map[string]string{"filename": invoice.FileName})
	return api.GetEInvoice200ApplicationXMLResponse{
		Body:          bytes.NewReader(invoice.Content),
		ContentLength: int64(len(invoice.Content)),
		Headers:       api.GetEInvoice200ResponseHeaders{ContentDisposition: disposition},
	}, nil
}

// GetEInvoice writes the XML from the snapshot once, and then returns the stored bytes.
func (s *Service) GetEInvoice(ctx context.Context, companyID, id uuid.UUID) (EInvoice, error) {
	document, err := findHeader(s.deps.Feed.DB(ctx), companyID, id)
	if err != nil {
		return EInvoice{}, err
	}
	if !einvoice.SupportsType(document.Type) || document.IsOpening {
		return EInvoice{}, apperror.NewConflict("e_invoice_unsupported", "Only invoices and credit notes written in Corbel have an e-invoice.")
	}
	if !document.IsFinal() {
		return EInvoice{}, apperror.NewConflict("document_not_final", "Finalize this document to get its e-invoice.")
	}
	snapshot, err := findSnapshot(s.deps.Feed.DB(ctx), document)
	if err != nil {
		return EInvoice{}, err
	}
	if missingDetails := einvoice.ListMissingDetails(&snapshot.Data); len(missingDetails) > 0 {
		message := document.GetNumber() + " has no e-invoice, because it was finalized without: " + strings.Join(missingDetails, ", ") + "."
		return EInvoice{}, apperror.NewInvalid("e_invoice_incomplete", message)
	}
	return s.getStoredEInvoice(document, snapshot)
}

func (s *Service) getStoredEInvoice(document *Document, snapshot *Snapshot) (EInvoice, error) {
	content, err := s.readOrCreateFile(document.CompanyID, "documents/"+document.ID.String()+".xml", func() ([]byte, error) {
		return einvoice.Write(&snapshot.Data)
	})
	return EInvoice{FileName: document.BuildFileName(".xml"), Content: content}, err
}

// renderZUGFeRD writes and stores the XML while it renders the pages, and then embeds it.
func (s *Service) renderZUGFeRD(ctx context.Context, document *Document, snapshot *Snapshot) ([]byte, error) {
	var invoice EInvoice
	var group errgroup.Group
	group.Go(func() (err error) {
		invoice, err = s.getStoredEInvoice(document, snapshot)
		return err
	})
	content, err := s.prerenderer.renderPDF(ctx, snapshot)
	if err := cmp.Or(err, group.Wait()); err != nil {
		return nil, err
	}
	return pdf.EmbedInvoice(ctx, content, invoice.Content, *document.FinalizedAt)
}

// listXRechnungAttachments returns the XML of an XRechnung, which authorities expect as a separate file.
func (s *Service) listXRechnungAttachments(ctx context.Context, document *Document) ([]mail.Attachment, error) {
	if !einvoice.SupportsType(document.Type) || document.BuyerReference == "" {
		return nil, nil
	}
	snapshot, err := findSnapshot(s.deps.Feed.DB(ctx), document)
	if err != nil || !einvoice.IsXRechnung(&snapshot.Data) {
		return nil, err
	}
	invoice, err := s.getStoredEInvoice(document, snapshot)
	return []mail.Attachment{{Name: invoice.FileName, ContentType: "application/xml", Content: invoice.Content}}, err
}
