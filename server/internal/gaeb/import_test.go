package gaeb_test

import (
	"fmt"
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/charmap"

	"corbel/server/api"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

// readTender returns the sample X83 with each pair of old and new text in replacements applied.
func readTender(t *testing.T, replacements ...string) []byte {
	t.Helper()
	content, err := os.ReadFile("../../../testdata/tender.x83")
	require.NoError(t, err)
	return []byte(strings.NewReplacer(replacements...).Replace(string(content)))
}

type importedOffer struct {
	api.Document
	workspace *testrecords.Workspace
	report    api.TenderImportReport
}

func importTender(t *testing.T, content []byte) *importedOffer {
	t.Helper()
	workspace := testrecords.StartWorkspace(t)
	report := testserver.Decode[api.TenderImportReport](workspace.Upload("/imports/gaeb", content, nil))
	return &importedOffer{Document: workspace.ReloadDocument(api.Document{ID: report.DocumentID}), workspace: workspace, report: report}
}

func (o *importedOffer) findPosition(itemNumber string) *api.Position {
	for index := range o.Positions {
		if o.Positions[index].ItemNumber == itemNumber {
			return &o.Positions[index]
		}
	}
	return nil
}

func formatNotices(notices []api.TenderNotice) []string {
	var formatted []string
	for _, notice := range notices {
		formatted = append(formatted, fmt.Sprint(notice.Title, " ", notice.ItemNumbers))
	}
	return formatted
}

func countDocuments(workspace *testrecords.Workspace) int {
	return len(testserver.Decode[api.DocumentPage](workspace.Get("/documents")).Items)
}

func TestImportCreatesDraftOffer(t *testing.T) {
	offer := importTender(t, readTender(t))

	assert.Equal(t, api.DocumentTypeOffer, offer.Type)
	assert.Equal(t, api.DocumentStatusDraft, offer.Status)
	assert.Equal(t, "Mühlbach school, painting", offer.Subject)
}

func TestImportKeepsNestingAndItemNumbers(t *testing.T) {
	offer := importTender(t, readTender(t))

	indents := map[uuid.UUID]string{}
	var outline []string
	for _, row := range offer.Positions {
		if row.ParentID != nil {
			indents[row.ID] = indents[*row.ParentID] + "  "
		}
		outline = append(outline, fmt.Sprintf("%s%s|%s|%s|%s%s", indents[row.ID], row.Kind, row.ItemNumber, row.Text, row.Qty, row.Unit))
	}

	assert.Equal(t, []string{
		"text||Work only in the holidays.|0",
		"title|01|Inside|0",
		"  title|01.01|Classrooms|0",
		"    item|01.01.010|Paint walls|120.5m²",
		"    item|01.01.010.A|Silicate paint|120.5m²",
		"    item|01.01.020|Work at height|1",
		"    text||01.01.030 Cancelled: Radiators|0",
		"  title|01.02|General|0",
		"    item|01.02.010|Cover floors|1psch",
		"    item|01.02.999|Move furniture|0h",
	}, outline)
}

func TestImportFlattensLongText(t *testing.T) {
	offer := importTender(t, readTender(t))

	assert.Equal(t, "Two coats.\nMatt white.\nMake: [1: …]", offer.findPosition("01.01.010").Description)
}

func TestImportMakesUncountedItemsOptional(t *testing.T) {
	for marker, expected := range map[string]bool{
		"<ALNSerNo>1</ALNSerNo>": true, "<ALNSerNo>0</ALNSerNo>": false,
		"<Provis>WithoutTotal</Provis>": true, "<Provis>WithTotal</Provis>": false,
	} {
		t.Run(marker, func(t *testing.T) {
			offer := importTender(t, readTender(t, "<ALNSerNo>1</ALNSerNo>", marker))

			assert.Equal(t, expected, offer.findPosition("01.01.010.A").IsOptional)
		})
	}
}

func TestImportReportsWhatWasNotCarriedOver(t *testing.T) {
	offer := importTender(t, readTender(t, "EUR", "CHF"))

	assert.ElementsMatch(t, []string{
		"Pictures left out [01.01.010]",
		"Details to fill in [01.01.010]",
		"Not counted in the total [01.01.010.A]",
		"Markup as a lump sum [01.01.020]",
		"Cancelled by the client [01.01.030]",
		"Quantity to fill in [01.02.999]",
		"Another currency []",
	}, formatNotices(offer.report.Notices))
}

func TestImportDecodesDeclaredEncoding(t *testing.T) {
	content, err := charmap.Windows1252.NewEncoder().Bytes(readTender(t, "UTF-8", "windows-1252"))
	require.NoError(t, err)

	assert.Equal(t, "Mühlbach school, painting", importTender(t, content).Subject)
}

func TestImportRejectsInvalidFile(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	for expectedMessage, content := range map[string][]byte{
		"isn’t a GAEB XML file":           []byte("%PDF-1.7"),
		"it is damaged":                   readTender(t, "</GAEB>", ""),
		"isn’t a request for bids":        readTender(t, "<DP>83", "<DP>84"),
		"01.01.010 has the number “120,5": readTender(t, "120.500", "120,500"),
		"01.01.010 has two values":        readTender(t, "<QU>m2", "<Qty>2</Qty><QU>m2"),
		"01.02.010 occurs twice":          readTender(t, `"999"`, `"010"`),
	} {
		assert.Contains(t, workspace.Upload("/imports/gaeb", content, nil).RequireFieldError("file"), expectedMessage)
	}

	assert.Zero(t, countDocuments(workspace))
}

func TestImportRejectsTooManyPositions(t *testing.T) {
	var items strings.Builder
	for index := range 20_000 {
		fmt.Fprintf(&items, `<Item RNoPart="%d"><Qty>1</Qty></Item>`, 1000+index)
	}
	content := readTender(t, `<Item ID="floors"`, items.String()+`<Item ID="floors"`)

	testrecords.StartWorkspace(t).Upload("/imports/gaeb", content, nil).RequireProblem(http.StatusRequestEntityTooLarge, "too_large")
}

func TestRepeatedImportRequestCreatesOneOffer(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	client := workspace.WithHeader("Idempotency-Key", uuid.NewString())

	for range 2 {
		client.Upload("/imports/gaeb", readTender(t), nil).RequireStatus(http.StatusOK)
	}

	assert.Equal(t, 1, countDocuments(workspace))
}

func TestImportedDraftCanBeDeleted(t *testing.T) {
	offer := importTender(t, readTender(t))

	offer.workspace.DeleteRecord(testrecords.GetDocumentPath(offer.Document)).RequireStatus(http.StatusNoContent)
}
