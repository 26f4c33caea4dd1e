package document

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"corbel/server/internal/apperror"
	"corbel/server/internal/design"
	"corbel/server/internal/drawing"
	"corbel/server/internal/printable"
)

const addedSignatureGap = 10

// GetSignedPDF returns the copy of a document that carries a signature. Like the original, which it
// leaves unchanged, it is rendered once.
func (s *Service) GetSignedPDF(ctx context.Context, companyID, id, signatureID uuid.UUID) (PDF, error) {
	document, err := findHeader(s.deps.Feed.DB(ctx), companyID, id)
	if err != nil {
		return PDF{}, err
	}
	name := fmt.Sprintf("documents/%s-%s.pdf", id, signatureID)
	content, err := s.readOrCreateFile(companyID, name, func() ([]byte, error) {
		snapshot, err := s.getSignedSnapshot(ctx, document, signatureID)
		if err != nil {
			return nil, err
		}
		return s.deps.Renderer.RenderDocumentPDF(ctx, companyID, snapshot.Template, &snapshot.Data)
	})
	return PDF{FileName: document.BuildFileName("-signed.pdf"), Content: content}, err
}

// PreviewSignedCopy returns the pages of GetSignedPDF.
func (s *Service) PreviewSignedCopy(ctx context.Context, companyID, id, signatureID uuid.UUID) (drawing.Result, error) {
	document, err := findHeader(s.deps.Feed.DB(ctx), companyID, id)
	if err != nil {
		return drawing.Result{}, err
	}
	snapshot, err := s.getSignedSnapshot(ctx, document, signatureID)
	if err != nil {
		return drawing.Result{}, err
	}
	return s.deps.Renderer.PreviewDocument(ctx, companyID, snapshot.Template, &snapshot.Data)
}

func (s *Service) getSignedSnapshot(ctx context.Context, document *Document, signatureID uuid.UUID) (*Snapshot, error) {
	signature, err := s.signatures.Get(ctx, document.CompanyID, signatureID)
	if err != nil {
		return nil, err
	}
	if signature.DocumentID != document.ID {
		return nil, apperror.NewNotFound(signatureLabel)
	}
	issuer, err := s.deps.Companies.Get(ctx, document.CompanyID, document.CompanyID)
	if err != nil {
		return nil, err
	}
	snapshot, err := findSnapshot(s.deps.Feed.DB(ctx), document)
	if err != nil {
		return nil, err
	}
	snapshot.Data.Signature = &printable.Signature{
		SignerName: signature.SignerName,
		SignedAt:   signature.SignedAt.In(issuer.GetLocation()),
		Strokes:    signature.Strokes,
	}
	ensureSignatureBlock(&snapshot.Template)
	return snapshot, nil
}

// ensureSignatureBlock makes the signature print on a template that has no block for it.
func ensureSignatureBlock(template *design.Template) {
	hasBlock := false
	template.VisitBlocks(func(block *design.Block, _ int) { hasBlock = hasBlock || block.Type == design.TypeSignature })
	if !hasBlock {
		block := design.Block{ID: "added-signature", Type: design.TypeSignature, Style: design.Style{SpaceBefore: addedSignatureGap}}
		template.Blocks = append(template.Blocks, block)
	}
}
