package datev

import (
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"corbel/server/internal/civil"
	"corbel/server/internal/ledger"
)

// voucher is the document or bill by which DATEV matches a payment to its open item.
type voucher struct {
	ID        uuid.UUID
	Number    string
	ContactID *uuid.UUID
	DueDate   *civil.Date
}

type voucherIndex map[uuid.UUID]voucher

func loadVouchers(db *gorm.DB, companyID uuid.UUID) (voucherIndex, error) {
	var vouchers []voucher
	err := db.Raw(`
		SELECT id, number, contact_id, due_date FROM documents WHERE company_id = ? AND number IS NOT NULL
		UNION ALL
		SELECT id, reference, contact_id, due_date FROM bills WHERE company_id = ?`,
		companyID, companyID).Scan(&vouchers).Error
	if err != nil {
		return nil, fmt.Errorf("load documents and bills: %w", err)
	}
	index := make(voucherIndex, len(vouchers))
	for _, item := range vouchers {
		index[item.ID] = item
	}
	return index, nil
}

// findVoucher returns the invoice for its credit notes, fees and payments too.
func (index voucherIndex) findVoucher(entry *ledger.JournalEntry) voucher {
	for _, line := range entry.Lines {
		if line.OpenItemID != nil {
			return index[*line.OpenItemID]
		}
	}
	// A bill can be edited, so its number and contact are those at the time of the entry.
	result := voucher{Number: entry.Reference, ContactID: entry.ContactID}
	if entry.BillID == nil {
		return result
	}
	result.DueDate = index[*entry.BillID].DueDate
	if result.Number == "" {
		id := entry.BillID.String()
		result.Number = strings.ToUpper(id[strings.LastIndex(id, "-")+1:])
	}
	return result
}
