package company

import (
	"cmp"
	"fmt"
	"strings"
	"time"

	"golang.org/x/text/currency"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/mail"
)

func prepareCompany(tx *changefeed.Tx, company, stored *Company) error {
	company.Name = strings.TrimSpace(company.Name)
	// Email is the Reply-To of sent documents, so it is never cleared.
	company.Email = cmp.Or(strings.TrimSpace(company.Email), stored.Email)
	company.IsSetupComplete, company.HasPostings = true, stored.HasPostings

	if company.Name == "" {
		return apperror.NewInvalidField("name", "Enter your company's name.")
	}
	if !mail.IsValidAddress(company.Email) {
		return apperror.NewInvalidField("email", "Enter a valid e-mail address.")
	}
	if _, err := currency.ParseISO(company.Currency); err != nil {
		return apperror.NewInvalidField("currency", "Choose a currency such as EUR or GBP.")
	}
	if stored.HasPostings && company.Currency != stored.Currency {
		message := fmt.Sprintf("Your books already have entries in %s, so the currency can't change.", stored.Currency)
		return apperror.NewInvalidField("currency", message)
	}
	if _, err := time.LoadLocation(company.TimeZone); err != nil || company.TimeZone == "Local" {
		return apperror.NewInvalidField("timeZone", "Choose a time zone such as Europe/Berlin.")
	}
	if company.IgnoredOpeningArea.IsNegative() {
		return apperror.NewInvalidField("ignoredOpeningArea", "The size of ignored openings can't be negative.")
	}
	if err := validateLockDate(company, stored, tx.Now); err != nil {
		return err
	}
	return validateDunningLevels(company.DunningLevels)
}

func validateLockDate(company, stored *Company, now time.Time) error {
	if company.LockDate == nil || company.LockDate.Before(company.GetToday(now)) {
		return nil
	}
	// A change of time zone can turn the stored lock date into today, which must not block that change.
	if stored.LockDate != nil && *stored.LockDate == *company.LockDate {
		return nil
	}
	return apperror.NewInvalidField("lockDate", "The lock date must be in the past.")
}

func validateDunningLevels(levels []DunningLevel) error {
	for index, level := range levels {
		path := fmt.Sprintf("dunningLevels.%d.", index)
		switch {
		case level.Level != index+1:
			return apperror.NewInvalidField(path+"level", "Number the reminder levels 1, 2, 3 and so on.")
		case index > 0 && level.Days < levels[index-1].Days:
			return apperror.NewInvalidField(path+"days", "A reminder can't come earlier than the one before it.")
		case level.Fee.IsNegative():
			return apperror.NewInvalidField(path+"fee", "A reminder fee can't be negative.")
		}
	}
	return nil
}
