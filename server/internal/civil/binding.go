package civil

// Bind implements the Binder of oapi-codegen, which would otherwise leave a date in a query unset.
func (d *Date) Bind(text string) error { return d.UnmarshalText([]byte(text)) }
