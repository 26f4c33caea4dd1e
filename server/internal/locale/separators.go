package locale

// DecimalSeparator returns the symbol between the integer and the fraction digits.
func (l Locale) DecimalSeparator() string { return l.decimalSeparator }

// ListSeparator returns the delimiter at which the region's spreadsheets split a CSV row.
func (l Locale) ListSeparator() rune {
	if l.decimalSeparator == "," || l.isInRegion("CH", "LI") {
		return ';'
	}
	return ','
}
