package measurement

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"corbel/server/internal/collection"
)

// Unit is the unit of a result.
type Unit string

// The units of a result.
const (
	UnitLength Unit = "m"
	UnitArea   Unit = "m2"
	UnitVolume Unit = "m3"
)

// Measurement is a shape with its dimensions and its result.
type Measurement struct {
	collection.Base
	SiteID        *uuid.UUID                 `gorm:"type:uuid"`
	Label         string                     `gorm:"not null"`
	Shape         string                     `gorm:"not null"`
	ResultType    string                     `gorm:"not null"`
	Dims          map[string]decimal.Decimal `gorm:"type:jsonb;serializer:json"`
	Count         int                        `gorm:"not null"`
	Calculation   string                     `gorm:"not null"`
	GrossResult   decimal.Decimal            `gorm:"type:numeric;not null"`
	DeductionRows []DeductionRow             `gorm:"type:jsonb;serializer:json"`
	Deductions    decimal.Decimal            `gorm:"type:numeric;not null"`
	Result        decimal.Decimal            `gorm:"type:numeric;not null"`
	Unit          Unit                       `gorm:"not null"`
}

// DeductionRow is one opening or other part that is subtracted. Amount includes Count.
type DeductionRow struct {
	Amount      decimal.Decimal            `json:"amount"`
	Calculation string                     `json:"calculation"`
	Count       int                        `json:"count"`
	Dims        map[string]decimal.Decimal `json:"dims"`
	IsIgnored   bool                       `json:"isIgnored"`
	Label       string                     `json:"label"`
}
