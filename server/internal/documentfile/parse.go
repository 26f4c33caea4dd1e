package documentfile

import (
	"cmp"
	"encoding/json"
	"fmt"

	"github.com/shopspring/decimal"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"corbel/server/api"
	"corbel/server/internal/apperror"
	"corbel/server/internal/httpapi"
)

const maxDocumentCount = 10_000

// envelope is a document file whose entries are not yet validated.
type envelope struct {
	Format        string            `json:"format"`
	FormatVersion int               `json:"formatVersion"`
	Currency      string            `json:"currency"`
	Documents     []json.RawMessage `json:"documents"`
}

// originalFacts holds the computed fields of an exported document that the report mentions.
type originalFacts struct {
	Number     string `json:"number"`
	Subject    string `json:"subject"`
	GrossTotal string `json:"grossTotal"`
	IsOpening  bool   `json:"isOpening"`
}

func parseEnvelope(content []byte) (file envelope, err error) {
	decoded, _, err := transform.Bytes(unicode.BOMOverride(unicode.UTF8.NewDecoder()), content)
	switch {
	case err != nil || json.Unmarshal(decoded, &file) != nil || file.Format != formatName || file.FormatVersion < 1:
		return file, apperror.NewInvalidField("file", "This isn't a complete document file. Choose a JSON file that Corbel exported.")
	case file.FormatVersion > formatVersion:
		return file, apperror.NewInvalidField("file", fmt.Sprintf("This file has format version %d. This server reads versions up to %d.", file.FormatVersion, formatVersion))
	case len(file.Documents) > maxDocumentCount:
		return file, apperror.NewTooLarge("This file has too many documents. The limit is 10,000, so export a shorter period.")
	default:
		return file, nil
	}
}

// parseEntry returns the facts even of an invalid entry, so that the report can name it.
func parseEntry(content json.RawMessage) (entry api.DocumentFileEntry, facts originalFacts, err error) {
	// The facts are optional, so one of a wrong type counts as absent.
	_ = json.Unmarshal(content, &struct{ Document *originalFacts }{&facts})
	err = httpapi.DecodeJSON(content, "DocumentFileEntry", &entry)
	return entry, facts, err
}

func (f originalFacts) buildLabel(index int) string {
	return fmt.Sprintf("%.100s", cmp.Or(f.Number, f.Subject, fmt.Sprintf("Document %d", index+1)))
}

func (f originalFacts) hasOtherTotal(grossTotal decimal.Decimal) bool {
	return f.GrossTotal != "" && f.GrossTotal != grossTotal.String() && f.GrossTotal != grossTotal.StringFixed(2)
}
