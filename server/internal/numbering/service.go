package numbering

import (
	"fmt"
	"strings"
	"unicode"

	"github.com/google/uuid"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/civil"
	"corbel/server/internal/collection"
	"corbel/server/internal/company"
	"corbel/server/internal/doctype"
)

const label = "number range"

// Service stores number ranges and allocates their numbers.
type Service struct {
	*collection.Collection[*NumberRange]
	companies *company.Service
}

// NewService returns the service and creates the ranges of each new company.
func NewService(feed *changefeed.Feed, companies *company.Service) *Service {
	service := &Service{companies: companies}
	service.Collection = collection.New(feed, collection.Options[*NumberRange]{
		EntityType:      "numberRange",
		Label:           label,
		BuildSortKey:    func(r *NumberRange) string { return string(r.DocumentType) },
		ListSearchTerms: func(r *NumberRange) []string { return []string{string(r.DocumentType), r.Prefix} },
		BeforePut:       service.prepareRange,
	})
	companies.OnSave(service.createRanges)
	return service
}

// AllocateNumber takes the next number of documentType. A rollback of tx releases it.
func (s *Service) AllocateNumber(tx *changefeed.Tx, documentType doctype.Type, date civil.Date) (string, error) {
	var numberRange NumberRange
	if err := s.Select(tx).Where("document_type = ?", documentType).Take(&numberRange).Error; err != nil {
		return "", fmt.Errorf("load number range of %s: %w", documentType, err)
	}
	number := numberRange.formatNextNumber(date.Time().Year())

	isInserted, err := insertAllocation(tx, number)
	if err != nil {
		return "", err
	}
	if !isInserted {
		detail := fmt.Sprintf("The number %s is already used. Check the date, or change the number range in Settings.", number)
		return "", apperror.NewConflict("number_taken", detail)
	}

	numberRange.NextValue++
	return number, s.Update(tx, &numberRange, "next_value")
}

func (s *Service) createRanges(tx *changefeed.Tx, _, previous *company.Company) error {
	if previous != nil {
		return nil
	}
	ranges := make([]*NumberRange, 0, len(defaultPrefixes))
	for documentType, prefix := range defaultPrefixes {
		ranges = append(ranges, &NumberRange{
			Base:         collection.Base{ID: uuid.New()},
			DocumentType: documentType,
			Prefix:       prefix,
			Width:        defaultWidth,
			NextValue:    1,
		})
	}
	return s.Insert(tx, ranges...)
}

func (s *Service) prepareRange(tx *changefeed.Tx, edited, stored *NumberRange) error {
	if stored == nil {
		return apperror.NewNotFound(label)
	}
	edited.DocumentType = stored.DocumentType
	if strings.ContainsFunc(edited.Prefix, unicode.IsControl) {
		return apperror.NewInvalidField("prefix", "Use only letters, digits and punctuation.")
	}
	owner, err := s.companies.Find(tx, tx.CompanyID)
	if err != nil {
		return err
	}
	currentYear := owner.GetToday(tx.Now).Time().Year()
	if err := s.checkOtherRanges(tx, edited, currentYear); err != nil {
		return err
	}
	return checkAllocatedNumbers(tx, edited, currentYear)
}

func (s *Service) checkOtherRanges(tx *changefeed.Tx, edited *NumberRange, currentYear int) error {
	var others []*NumberRange
	if err := s.Select(tx).Where("id <> ?", edited.ID).Find(&others).Error; err != nil {
		return fmt.Errorf("load number ranges: %w", err)
	}
	for _, other := range others {
		if edited.overlapsWith(other, currentYear) {
			return apperror.NewInvalidField("prefix", "Another document type would get the same numbers. Choose another prefix.")
		}
	}
	return nil
}

func checkAllocatedNumbers(tx *changefeed.Tx, edited *NumberRange, currentYear int) error {
	var numbers []string
	err := tx.DB.Model(&AllocatedNumber{}).
		Where("company_id = ? AND starts_with(number, ?)", tx.CompanyID, strings.ToUpper(edited.Prefix)).
		Order("length(number) DESC, number DESC").
		Pluck("number", &numbers).Error
	if err != nil {
		return fmt.Errorf("load numbers with prefix %q: %w", edited.Prefix, err)
	}
	for _, number := range numbers {
		if edited.canProduce(number, currentYear) {
			return apperror.NewInvalidField("nextValue", number+" is already used. Choose a higher next number.")
		}
	}
	return nil
}
