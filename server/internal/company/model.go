package company

import (
	"time"
	_ "time/tzdata" // Time zones must resolve on hosts without a zoneinfo database.

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"corbel/server/internal/civil"
	"corbel/server/internal/collection"
)

// Company is the workspace that owns every other record. Its ID equals its CompanyID.
type Company struct {
	collection.Base
	Name               string
	Tagline            string
	OwnerName          string
	TaxID              string
	Email              string
	Phone              string
	Website            string
	Address            Address `gorm:"type:jsonb;serializer:json"`
	BankName           string
	IBAN               string
	BIC                string
	BankAccountNumber  string
	BankCode           string
	Currency           string
	Locale             string
	TimeZone           string
	DefaultVAT         []decimal.Decimal `gorm:"type:jsonb;serializer:json"`
	TaxTreatment       string
	PaymentTermDays    int
	OfferValidityDays  int
	LogoURL            *string
	DunningLevels      []DunningLevel `gorm:"type:jsonb;serializer:json"`
	Units              []string       `gorm:"type:jsonb;serializer:json"`
	ChartTemplate      string
	LockDate           *civil.Date
	IgnoredOpeningArea decimal.Decimal `gorm:"type:numeric"`
	DatevAdviserNumber *int
	DatevClientNumber  *int
	IsSetupComplete    bool
	// HasPostings is set by the first journal entry, and fixes the currency.
	HasPostings bool
}

// Address is a postal address. Country is an ISO 3166-1 alpha-2 code.
type Address struct {
	City    string `json:"city"`
	Country string `json:"country"`
	Street  string `json:"street"`
	Zip     string `json:"zip"`
}

// DunningLevel allows a reminder with Fee once an invoice is more than Days past its due date.
type DunningLevel struct {
	Days       int             `json:"days"`
	Fee        decimal.Decimal `json:"fee"`
	Level      int             `json:"level"`
	TemplateID *uuid.UUID      `json:"templateId"`
}

// GetLocation returns the company's time zone.
func (c *Company) GetLocation() *time.Location {
	location, err := time.LoadLocation(c.TimeZone)
	if err != nil {
		return time.UTC
	}
	return location
}

// GetToday returns the date of now in the company's time zone.
func (c *Company) GetToday(now time.Time) civil.Date {
	return civil.DateOf(now.In(c.GetLocation()))
}

func buildDefaultCompany(id uuid.UUID, email string) *Company {
	return &Company{
		Base:              collection.Base{ID: id},
		Email:             email,
		Currency:          "EUR",
		Locale:            "en-GB",
		TimeZone:          "UTC",
		DefaultVAT:        []decimal.Decimal{decimal.NewFromInt(19), decimal.NewFromInt(7), decimal.Zero},
		TaxTreatment:      "standard",
		PaymentTermDays:   14,
		OfferValidityDays: 30,
		DunningLevels: []DunningLevel{
			{Level: 1, Days: 7, Fee: decimal.Zero},
			{Level: 2, Days: 21, Fee: decimal.NewFromInt(5)},
			{Level: 3, Days: 35, Fee: decimal.NewFromInt(10)},
		},
		Units:         []string{"pcs", "h", "m", "m²", "m³", "kg", "l", "day", "lump sum"},
		ChartTemplate: "none",
	}
}
