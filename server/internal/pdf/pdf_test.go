package pdf_test

import (
	"fmt"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/internal/fields"
	"corbel/server/internal/layout"
	"corbel/server/internal/pdf"
	"corbel/server/internal/printable"
	"corbel/server/internal/template/builtin"
	"corbel/server/internal/template/sample"
)

func buildInvoice(lineCount int) *printable.Document {
	company := printable.Company{Name: "Northfield Painting", IBAN: "DE89370400440532013000", Locale: "en-IE", Currency: "EUR"}
	invoice := sample.BuildDocument("invoice", company)
	item := invoice.Positions[1]
	item.Depth = 0
	invoice.Positions = slices.Repeat([]printable.Position{item}, lineCount)
	return invoice
}

func renderPDF(document *printable.Document) ([]byte, error) {
	result, err := layout.Render(builtin.Build(document.Type, document.Company.Locale), fields.NewDocumentScope(document), nil)
	if err != nil {
		return nil, err
	}
	return pdf.Write(pdf.Document{Title: document.Number, Pages: result.Pages})
}

func TestTextSurvivesExtraction(t *testing.T) {
	for _, text := range []string{"Łódź Şişli Ελλάδα Київ ß m² €", "⅜″ pipe"} {
		t.Run(text, func(t *testing.T) {
			invoice := buildInvoice(1)
			invoice.IntroText = text

			file, err := renderPDF(invoice)

			require.NoError(t, err)
			assert.Contains(t, extractText(t, file), text)
		})
	}
}

func TestConcurrentWritesGiveEqualBytes(t *testing.T) {
	expected, err := renderPDF(buildInvoice(50))
	require.NoError(t, err)

	var group sync.WaitGroup
	for range 8 {
		group.Go(func() {
			actual, err := renderPDF(buildInvoice(50))
			if assert.NoError(t, err) {
				assert.Equal(t, expected, actual)
			}
		})
	}
	group.Wait()
}

func BenchmarkRenderInvoice(b *testing.B) {
	for _, lineCount := range []int{50, 500, 2000, 20000} {
		b.Run(fmt.Sprint(lineCount, "Lines"), func(b *testing.B) {
			invoice := buildInvoice(lineCount)
			b.ReportAllocs()
			for b.Loop() {
				_, err := renderPDF(invoice)
				require.NoError(b, err)
			}
		})
	}
}
