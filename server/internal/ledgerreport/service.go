// Package ledgerreport computes the financial statements from the journal, and writes them as files.
package ledgerreport

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/civil"
	"corbel/server/internal/company"
	"corbel/server/internal/database"
	"corbel/server/internal/ledger"
	"corbel/server/internal/template"
)

// Period includes both of its dates.
type Period struct {
	StartDate civil.Date
	EndDate   civil.Date
}

// AccountAmount is one row of a statement. Amount is positive on the usual side of its section.
type AccountAmount struct {
	Account *ledger.Account
	Amount  decimal.Decimal
}

// Section holds the rows of a statement that share a heading.
type Section struct {
	Rows  []AccountAmount
	Total decimal.Decimal
}

// addRow omits an amount of zero.
func (s *Section) addRow(account *ledger.Account, amount decimal.Decimal) {
	if !amount.IsZero() {
		s.Rows, s.Total = append(s.Rows, AccountAmount{account, amount}), s.Total.Add(amount)
	}
}

// Service computes reports.
type Service struct {
	feed      *changefeed.Feed
	companies *company.Service
	templates *template.Service
}

// NewService returns the service.
func NewService(feed *changefeed.Feed, companies *company.Service, templates *template.Service) *Service {
	return &Service{feed: feed, companies: companies, templates: templates}
}

// source is one consistent view of a company's ledger, from which a report is computed.
type source struct {
	db     *gorm.DB
	owner  *company.Company
	period Period
	// accounts is sorted by number.
	accounts []*ledger.Account
}

// readReport calls calculate in a snapshot. An unset EndDate is today, and an unset StartDate is the
// first day of the year of EndDate.
func readReport[R any](ctx context.Context, s *Service, companyID uuid.UUID, period Period, calculate func(source) (R, error)) (report R, err error) {
	owner, err := s.companies.Get(ctx, companyID, companyID)
	if err != nil {
		return report, err
	}
	period.EndDate = cmp.Or(period.EndDate, owner.GetToday(s.feed.Now()))
	period.StartDate = cmp.Or(period.StartDate, getYearStart(period.EndDate))
	if period.EndDate.Before(period.StartDate) {
		return report, apperror.NewInvalidField("endDate", "The period can't end before it starts.")
	}
	err = database.ReadSnapshot(s.feed.DB(ctx), func(snapshot *gorm.DB) error {
		// A cached generic plan assumes a short period, and sorts the lines instead of hashing them.
		if err := database.ForceCustomPlans(snapshot); err != nil {
			return err
		}
		view := source{db: snapshot, owner: owner, period: period}
		if err := snapshot.Where("company_id = ?", companyID).Order("sort_key").Find(&view.accounts).Error; err != nil {
			return fmt.Errorf("load accounts: %w", err)
		}
		report, err = calculate(view)
		return err
	})
	return report, err
}

func getYearStart(date civil.Date) civil.Date {
	return civil.NewDate(date.Time().Year(), time.January, 1)
}

func isResultAccount(account *ledger.Account) bool {
	return account.Type == ledger.TypeRevenue || account.Type == ledger.TypeExpense
}
