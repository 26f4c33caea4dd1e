package payment

import (
	"corbel/server/api"
	"corbel/server/internal/collection"
	"corbel/server/internal/document"
	"corbel/server/internal/httpapi"
	"corbel/server/internal/totals"
)

func decodePayment(input *api.PaymentInput) *Payment {
	return &Payment{
		Base:       collection.Base{ID: input.ID},
		DocumentID: input.DocumentID,
		Date:       input.Date,
		Amount:     input.Amount,
		Method:     input.Method,
		Note:       input.Note,
	}
}

func encodePayment(payment *Payment) api.Payment {
	return api.Payment{
		ID:              payment.ID,
		Version:         payment.Version,
		CreatedAt:       payment.CreatedAt,
		UpdatedAt:       payment.UpdatedAt,
		DocumentID:      payment.DocumentID,
		Date:            payment.Date,
		Amount:          payment.Amount,
		Note:            payment.Note,
		Method:          payment.Method,
		RecoveredAmount: payment.sumRecoveries(),
		ReversedAt:      payment.ReversedAt,
	}
}

func decodeWriteOff(input *api.WriteOffInput) *WriteOff {
	return &WriteOff{
		Base:       collection.Base{ID: input.ID},
		DocumentID: input.DocumentID,
		PaymentID:  input.PaymentID,
		Kind:       WriteOffKind(input.Kind),
		Date:       input.Date,
	}
}

func encodeWriteOff(writeOff *WriteOff) api.WriteOff {
	return api.WriteOff{
		ID:         writeOff.ID,
		Version:    writeOff.Version,
		CreatedAt:  writeOff.CreatedAt,
		UpdatedAt:  writeOff.UpdatedAt,
		DocumentID: writeOff.DocumentID,
		PaymentID:  writeOff.PaymentID,
		Kind:       api.WriteOffKind(writeOff.Kind),
		Date:       writeOff.Date,
		Amount:     writeOff.Amount,
		ReversedAt: writeOff.ReversedAt,
		VatBreakdown: httpapi.ConvertSlice(writeOff.VatBreakdown, func(amount totals.VatAmount) api.VatAmount {
			return api.VatAmount{VatRate: amount.VatRate, Net: amount.Net, Vat: amount.Vat}
		}),
	}
}

func decodeOpeningReceivable(input *api.OpeningReceivableInput) document.OpeningReceivable {
	return document.OpeningReceivable{
		ID:        input.ID,
		ContactID: input.ContactID,
		Number:    input.Number,
		Date:      input.Date,
		DueDate:   input.DueDate,
		Amount:    input.Amount,
		VatRate:   input.VatRate,
	}
}
