package catalog

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/database"
)

// assignedNumberSyntax is also the predicate of the index products_assigned_number.
const assignedNumberSyntax = `^p-[0-9]{1,18}$`

var assignedNumberPattern = regexp.MustCompile(assignedNumberSyntax)

// NumberSequence assigns numbers of the form P-0001 within one transaction.
type NumberSequence struct {
	highestValue int64
}

// LoadNumberSequence returns the sequence that continues after the company's highest number.
func LoadNumberSequence(tx *changefeed.Tx) (*NumberSequence, error) {
	var sequence NumberSequence
	err := tx.DB.Model(&Product{}).
		Select("coalesce(max(substr(number_key, 3)::bigint), 0)").
		Where("company_id = ? AND number_key ~ '"+assignedNumberSyntax+"'", tx.CompanyID).
		Scan(&sequence.highestValue).Error
	if err != nil {
		return nil, fmt.Errorf("find highest product number: %w", err)
	}
	return &sequence, nil
}

// ReserveNumber makes the sequence continue after number, if that has the assigned form.
func (s *NumberSequence) ReserveNumber(number string) {
	if key := strings.ToLower(strings.TrimSpace(number)); assignedNumberPattern.MatchString(key) {
		value, _ := strconv.ParseInt(strings.TrimPrefix(key, "p-"), 10, 64)
		s.highestValue = max(s.highestValue, value)
	}
}

// AssignNumber gives product the next number.
func (s *NumberSequence) AssignNumber(product *Product) {
	s.highestValue++
	product.setNumber(fmt.Sprintf("P-%04d", s.highestValue))
}

func assignNumber(tx *changefeed.Tx, product *Product) error {
	sequence, err := LoadNumberSequence(tx)
	if err == nil {
		sequence.AssignNumber(product)
	}
	return err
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
