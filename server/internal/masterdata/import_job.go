package masterdata

import (
	"cmp"
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"corbel/server/api"
	"corbel/server/internal/apperror"
	"corbel/server/internal/csvtable"
	"corbel/server/internal/httpapi"
)

const (
	// batchSize is the number of records that an import or export holds at a time.
	batchSize          = 2000
	previewRowCount    = 20
	maxListedSkipCount = 10_000
)

// totalRowPattern matches the joined cells of a row that holds only a label and sums.
var totalRowPattern = regexp.MustCompile(`(?i)^\s*((grand |sub)?totals?|sum|(gesamt|zwischen)?summe|gesamt)\PL*$`)

var errNameMissing = newRowError("The name is missing.")

// ColumnMapping is the user's choice for one column.
type ColumnMapping struct {
	Field            string `json:"field"`
	DecimalSeparator string `json:"decimalSeparator"`
}

// ImportRequest is a file with the user's choices.
type ImportRequest struct {
	Content []byte
	// Mapping is nil to use the suggested one.
	Mapping        []ColumnMapping
	IsHeaderless   bool
	UpdateExisting bool
	IsDryRun       bool
}

// importJob reads the rows of one file into records of type R, and collects the report.
type importJob[R any] struct {
	ImportRequest
	table   *csvtable.Table
	schema  *schema[R]
	columns []*column
	// fields has the field of each column, or nil if it is ignored.
	fields []*field[R]
	// suggestionProblem is set if the suggested mapping needs the user's decision.
	suggestionProblem *apperror.Error
	report            api.CsvImportReport
}

// newImportJob reads the file and settles its mapping. refineSuggestion sees the samples.
func newImportJob[R any](request ImportRequest, buildSchema func(headers []string) *schema[R], refineSuggestion func([]*column) *apperror.Error) (*importJob[R], error) {
	table, err := csvtable.Read(request.Content, csvtable.Options{IsKnownHeader: buildSchema(nil).isKnownHeader, IsHeaderless: request.IsHeaderless})
	if err != nil {
		return nil, err
	}
	job := &importJob[R]{ImportRequest: request, table: table, schema: buildSchema(table.Headers), columns: sampleColumns(table)}
	if request.Mapping == nil {
		job.schema.suggestFields(job.columns)
		job.suggestionProblem = refineSuggestion(job.columns)
	} else if len(request.Mapping) != len(job.columns) {
		return nil, apperror.NewInvalidField("mapping", fmt.Sprintf("The mapping has %d entries, but the file has %d columns.", len(request.Mapping), len(job.columns)))
	}
	for index, mapping := range request.Mapping {
		job.columns[index].Field, job.columns[index].DecimalSeparator = mapping.Field, mapping.DecimalSeparator
	}
	return job, job.resolveFields()
}

func (j *importJob[R]) resolveFields() error {
	var numericColumns []*column
	for _, current := range j.columns {
		target := j.schema.findField(current.Field)
		switch {
		case current.Field == ignoredFieldKey:
		case target == nil:
			return apperror.NewInvalidField("mapping", fmt.Sprintf("There is no field “%s”.", formatExcerpt(current.Field)))
		case !target.isRepeatable && slices.Contains(j.fields, target):
			return apperror.NewInvalidField("mapping", fmt.Sprintf("Only one column can be imported as “%s”.", target.label))
		case target.isNumeric:
			numericColumns = append(numericColumns, current)
		}
		j.fields = append(j.fields, target)
	}
	inferDecimalSeparators(j.table, numericColumns)
	return nil
}

// checkMapping returns the question that the user must answer before the import.
func (j *importJob[R]) checkMapping() *apperror.Error {
	hasValues := slices.ContainsFunc(j.columns, func(current *column) bool { return len(current.Samples) > 0 })
	isEmptyTable := !hasValues && slices.ContainsFunc(j.table.Headers, j.schema.isKnownHeader)
	if !isEmptyTable && findColumn(j.columns, j.schema.nameKeys...) == nil {
		return &apperror.Error{Kind: apperror.KindInvalid, Code: "name_column_missing", Detail: "Choose the column that holds the name."}
	}
	for _, current := range j.columns {
		if current.AmbiguousValue != "" && current.DecimalSeparator == "" {
			detail := fmt.Sprintf("“%s” in row %d of the column “%s” is ambiguous: it can have thousands or decimals. Choose the column's decimal separator.",
				current.AmbiguousValue, current.ambiguousRowNumber, current.Header)
			return &apperror.Error{Kind: apperror.KindInvalid, Code: "ambiguous_column", Detail: detail}
		}
	}
	return j.suggestionProblem
}

// parseRow stores the mapped cells of row in record. An empty cell changes nothing.
func (j *importJob[R]) parseRow(row csvtable.Row, record R) error {
	if row.Problem != "" {
		return newRowError("%s", row.Problem)
	}
	if row.Number == j.table.LastRowNumber && j.table.HasFootnote {
		return newRowError("This row looks like a note below the table.")
	}
	if row.Number == j.table.LastRowNumber && totalRowPattern.MatchString(strings.Join(row.Cells, " ")) {
		return newRowError("This row looks like a total.")
	}
	for index, text := range row.Cells {
		if text == "" || j.fields[index] == nil {
			continue
		}
		source := j.columns[index]
		input := cell{text: text, header: source.Header, decimalSeparator: cmp.Or(source.DecimalSeparator, source.inferredSeparator)}
		if err := j.fields[index].parse(record, input); err != nil {
			return err
		}
	}
	return nil
}

// recordFailure lists the row as skipped if the file caused err, and otherwise returns err.
func (j *importJob[R]) recordFailure(rowNumber int, err error) error {
	rowError, isRowError := errors.AsType[*apperror.Error](err)
	if !isRowError {
		return err
	}
	if j.report.SkippedCount++; j.report.SkippedCount <= maxListedSkipCount {
		j.report.SkippedRows = append(j.report.SkippedRows, api.SkippedRow{RowNumber: rowNumber, Message: rowError.Detail})
	}
	return nil
}

func (j *importJob[R]) recordSuccess(preview api.ImportPreviewRow) {
	if preview.IsUpdate {
		j.report.UpdatedCount++
	} else {
		j.report.CreatedCount++
	}
	if len(j.report.PreviewRows) < previewRowCount {
		j.report.PreviewRows = append(j.report.PreviewRows, preview)
	}
}

func (j *importJob[R]) buildReport() api.CsvImportReport {
	report := j.report
	slices.SortFunc(report.SkippedRows, func(a, b api.SkippedRow) int { return a.RowNumber - b.RowNumber })
	report.SkippedRows, report.PreviewRows = httpapi.EnsureSlice(report.SkippedRows), httpapi.EnsureSlice(report.PreviewRows)
	report.Columns = httpapi.ConvertSlice(j.columns, func(current *column) api.ImportColumn { return current.ImportColumn })
	report.Fields = httpapi.ConvertSlice(j.schema.fields, func(target field[R]) api.ImportField {
		return api.ImportField{Key: target.key, Label: target.label, IsRepeatable: target.isRepeatable}
	})
	return report
}
