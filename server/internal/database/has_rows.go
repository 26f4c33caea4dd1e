package database

import "gorm.io/gorm"

// HasRows reports whether query, which must name its model, matches at least one row.
func HasRows(query *gorm.DB) (bool, error) {
	var matches []int
	err := query.Select("1").Limit(1).Scan(&matches).Error
	return len(matches) > 0, err
}
