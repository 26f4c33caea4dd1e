// Package fields defines the fields that templates can print and reads them from printable data.
// Stored templates name fields by path, so a path may be added but never renamed.
package fields

import (
	"cmp"
	"strings"

	"corbel/server/internal/locale"
	"corbel/server/internal/plaintext"
	"corbel/server/internal/printable"
)

const attributePrefix = "contact.attributes."

// Field is a value with its path in expressions and its label in the designer.
type Field struct {
	Path  string
	Label string
	Value printable.Value
}

// Group is a section of the designer's field picker.
type Group struct {
	Label  string
	Fields []Field
}

// Scope is the data of one rendering. Of Document and Report, the one not rendered is empty.
type Scope struct {
	Document *printable.Document
	Report   *printable.Report
	Company  *printable.Company
	Locale   locale.Locale
	Title    string
	Groups   []Group
	values   map[string]printable.Value
}

// NewDocumentScope returns the scope that prints document.
func NewDocumentScope(document *printable.Document) *Scope {
	scope := newScope(document, &printable.Report{}, &document.Company)
	scope.Title = getDocumentTitle(document, scope.Locale)
	scope.setGroups(
		scope.buildDocumentGroup(), scope.buildAmountGroup(), scope.buildContactGroup(), scope.buildWorkGroup(),
		scope.buildReminderGroup(), scope.buildCompanyGroup(), buildPageGroup(1, 1),
	)
	return scope
}

// NewReportScope returns the scope that prints report.
func NewReportScope(report *printable.Report) *Scope {
	scope := newScope(&printable.Document{}, report, &report.Company)
	scope.Title = cmp.Or(report.Title, GetTitle(report.Type, scope.Locale))
	scope.setGroups(scope.buildReportGroup(), scope.buildCompanyGroup(), buildPageGroup(1, 1))
	return scope
}

// IsReport reports whether the scope prints a report.
func (s *Scope) IsReport() bool { return s.Report.Type != "" }

// SetPage sets the fields page.number and page.count.
func (s *Scope) SetPage(pageNumber, pageCount int) {
	s.storeValues(buildPageGroup(pageNumber, pageCount))
}

// LookupField returns the value at path. An attribute that the contact lacks exists and is empty.
func (s *Scope) LookupField(path string) (value printable.Value, exists bool) {
	if key, isAttribute := strings.CutPrefix(path, attributePrefix); isAttribute && !s.IsReport() {
		return printable.Text(s.Document.Contact.Attributes[key]), true
	}
	return s.LookupCatalogField(path)
}

// LookupCatalogField is LookupField without attributes, whose keys can be any text.
func (s *Scope) LookupCatalogField(path string) (value printable.Value, exists bool) {
	value, exists = s.values[path]
	return value, exists
}

func newScope(document *printable.Document, report *printable.Report, company *printable.Company) *Scope {
	return &Scope{
		Document: document,
		Report:   report,
		Company:  company,
		Locale:   locale.New(company.Locale, company.Currency).WithCountry(company.Address.Country),
		values:   map[string]printable.Value{},
	}
}

func (s *Scope) setGroups(groups ...Group) {
	s.Groups = groups
	for _, group := range groups {
		s.storeValues(group)
	}
}

func (s *Scope) storeValues(group Group) {
	for _, field := range group.Fields {
		s.values[field.Path] = field.Value
	}
}

func (s *Scope) buildReportGroup() Group {
	report := s.Report
	period := s.Locale.FormatPeriod(report.StartDate, report.EndDate)
	fields := []Field{
		{"title", "Title", printable.Text(s.Title)},
		{"runningTitle", "Title and period", printable.Text(plaintext.JoinNonEmpty(" · ", s.Title, period))},
		{"subtitle", "Subtitle", printable.Text(report.Subtitle)},
		{"period", "Period", printable.Text(period)},
		{"startDate", "First day", printable.Date(report.StartDate)},
		{"endDate", "Last day", printable.Date(report.EndDate)},
	}
	for _, figure := range report.KeyFigures {
		fields = append(fields, Field{"figures." + figure.Key, figure.Label, figure.Value})
	}
	return Group{"Report", fields}
}

func buildPageGroup(pageNumber, pageCount int) Group {
	return Group{"Page", []Field{
		{"page.number", "Page number", printable.Integer(pageNumber)},
		{"page.count", "Number of pages", printable.Integer(pageCount)},
	}}
}
