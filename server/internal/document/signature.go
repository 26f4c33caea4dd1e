package document

import (
	"context"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/collection"
	"corbel/server/internal/doctype"
)

const (
	signatureLabel         = "signature"
	maxSignaturePointCount = 10000
)

// Signature is a customer's signature on a final document. PostgreSQL rejects every change to it.
type Signature struct {
	collection.Base
	DocumentID uuid.UUID `gorm:"type:uuid;not null"`
	SignerName string    `gorm:"not null"`
	// SignedAt comes from the client, which may have been offline. CreatedAt is the time of receipt.
	SignedAt time.Time      `gorm:"not null"`
	Strokes  [][][2]float64 `gorm:"type:json;serializer:json"`
}

// AddSignature stores signature; signing an offer accepts it. Repeating a signature's ID returns
// the stored one.
func (s *Service) AddSignature(ctx context.Context, companyID uuid.UUID, signature *Signature) (*Signature, error) {
	return s.signatures.Write(ctx, companyID, func(tx *changefeed.Tx) (*Signature, error) {
		stored, err := s.signatures.Find(tx, signature.ID)
		if apperror.HasCode(err, apperror.CodeNotFound) {
			return signature, s.insertSignature(tx, signature)
		}
		if err == nil && stored.DocumentID != signature.DocumentID {
			return nil, apperror.NewConflict("signature_exists", "This signature belongs to another document.")
		}
		return stored, err
	})
}

func (s *Service) insertSignature(tx *changefeed.Tx, signature *Signature) error {
	document, err := s.FindHeader(tx, signature.DocumentID)
	if err != nil {
		return err
	}
	signature.SignerName = strings.TrimSpace(signature.SignerName)
	if signature.SignedAt.IsZero() || signature.SignedAt.After(tx.Now) {
		signature.SignedAt = tx.Now
	}
	if err := checkSignature(signature, document); err != nil {
		return err
	}
	if err := s.signatures.Insert(tx, signature); err != nil {
		return err
	}
	if document.Type == doctype.Offer {
		if err := s.updateDecision(tx, document, DecisionAccepted); err != nil {
			return err
		}
	}
	document.SignedAt = &signature.SignedAt
	return s.UpdateState(tx, document, "signed_at")
}

func checkSignature(signature *Signature, document *Document) error {
	switch {
	case !document.Type.IsSignable():
		return apperror.NewInvalid("not_signable", "Only an offer, hourly report, delivery note or repair order can be signed.")
	case !document.IsFinal():
		return apperror.NewConflict("document_not_final", "Finalize this document before it is signed.")
	case signature.SignerName == "":
		return apperror.NewInvalidField("signerName", "Enter the name of the person who signs.")
	case signature.SignedAt.Unix() < 0:
		return apperror.NewInvalidField("signedAt", "Check the time of this signature.")
	case len(slices.Concat(signature.Strokes...)) > maxSignaturePointCount:
		return apperror.NewInvalidField("strokes", "A signature can have at most 10,000 points.")
	default:
		return nil
	}
}
