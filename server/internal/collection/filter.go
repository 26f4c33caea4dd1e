package collection

import "gorm.io/gorm"

// FilterByExample returns a filter that matches each field of example that is not zero.
func FilterByExample(example any) func(statement *gorm.DB) *gorm.DB {
	return func(statement *gorm.DB) *gorm.DB { return statement.Where(example) }
}
