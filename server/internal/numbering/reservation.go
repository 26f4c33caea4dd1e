package numbering

import (
	"fmt"
	"strings"

	"gorm.io/gorm/clause"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/civil"
)

// ReserveNumber takes a number that was issued outside the ranges. It returns an error on the field
// "number" if the number is used, or if a range would reach it.
func (s *Service) ReserveNumber(tx *changefeed.Tx, number string, today civil.Date) error {
	var ranges []*NumberRange
	if err := s.Select(tx).Find(&ranges).Error; err != nil {
		return fmt.Errorf("load number ranges: %w", err)
	}
	for _, numberRange := range ranges {
		if numberRange.canProduce(strings.ToUpper(number), today.Time().Year()) {
			return apperror.NewInvalidField("number", "A new document would get this number too. First raise the next number in Settings.")
		}
	}
	isInserted, err := insertAllocation(tx, number)
	if err == nil && !isInserted {
		return apperror.NewInvalidField("number", number+" is already used.")
	}
	return err
}

// ReleaseNumber undoes ReserveNumber.
func (s *Service) ReleaseNumber(tx *changefeed.Tx, number string) error {
	return tx.DB.Where("company_id = ? AND number = ?", tx.CompanyID, strings.ToUpper(number)).Delete(&AllocatedNumber{}).Error
}

func insertAllocation(tx *changefeed.Tx, number string) (isInserted bool, err error) {
	allocation := &AllocatedNumber{CompanyID: tx.CompanyID, Number: strings.ToUpper(number)}
	result := tx.DB.Clauses(clause.OnConflict{DoNothing: true}).Create(allocation)
	if result.Error != nil {
		return false, fmt.Errorf("allocate number %q: %w", number, result.Error)
	}
	return result.RowsAffected > 0, nil
}
