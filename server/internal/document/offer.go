package document

import (
	"context"

	"github.com/google/uuid"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/doctype"
)

// Decision is the customer's answer to an offer.
type Decision int

// The decisions.
const (
	DecisionNone Decision = iota
	DecisionAccepted
	DecisionDeclined
)

// SetDecision records decision on a final offer, also on an expired one.
func (s *Service) SetDecision(ctx context.Context, companyID, id uuid.UUID, decision Decision) (*Document, error) {
	return s.Write(ctx, companyID, func(tx *changefeed.Tx) (*Document, error) {
		offer, err := s.Find(tx, id)
		if err != nil {
			return nil, err
		}
		if offer.Type != doctype.Offer || !offer.IsFinal() {
			return nil, apperror.NewConflict("not_a_final_offer", "Only a finalized offer can be accepted or declined.")
		}
		return offer, s.updateDecision(tx, offer, decision)
	})
}

func (s *Service) acceptSourceOffer(f *finalization) error {
	if source := f.related.source; source != nil && source.Type == doctype.Offer {
		return s.updateDecision(f.tx, source, DecisionAccepted)
	}
	return nil
}

func (s *Service) updateDecision(tx *changefeed.Tx, offer *Document, decision Decision) error {
	if offer.getDecision() == decision {
		return nil
	}
	switch decision {
	case DecisionAccepted:
		offer.AcceptedAt, offer.DeclinedAt = &tx.Now, nil
	case DecisionDeclined:
		offer.AcceptedAt, offer.DeclinedAt = nil, &tx.Now
	case DecisionNone:
		offer.AcceptedAt, offer.DeclinedAt = nil, nil
	}
	return s.UpdateState(tx, offer, "accepted_at", "declined_at")
}

func (d *Document) getDecision() Decision {
	switch {
	case d.AcceptedAt != nil:
		return DecisionAccepted
	case d.DeclinedAt != nil:
		return DecisionDeclined
	default:
		return DecisionNone
	}
}
