package catalog

import (
	"fmt"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/database"
)

// assignNumber gives product the number after the highest one of the form P-0001.
func assignNumber(tx *changefeed.Tx, product *Product) error {
	var highestValue int64
	err := tx.DB.Model(&Product{}).
		Select(`coalesce(max(substring(number_key FROM '^p-([0-9]{1,18})$')::bigint), 0)`).
		Where("company_id = ? AND starts_with(number_key, 'p-')", tx.CompanyID).
		Scan(&highestValue).Error
	if err != nil {
		return fmt.Errorf("find highest product number: %w", err)
	}
	product.setNumber(fmt.Sprintf("P-%04d", highestValue+1))
	return nil
}

func (s *Service) checkNumberAvailable(tx *changefeed.Tx, product *Product) error {
	isTaken, err := s.isNumberTaken(tx, product)
	if isTaken {
		return apperror.NewInvalidField("number", "Another item already has this number.")
	}
	return err
}

func (s *Service) isNumberTaken(tx *changefeed.Tx, product *Product) (bool, error) {
	return database.HasRows(s.Select(tx).Where("number_key = ? AND id <> ?", product.NumberKey, product.ID))
}
