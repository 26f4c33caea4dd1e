package datev

import (
	"regexp"
	"strconv"
	"strings"
	"unicode"

	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/unicode/norm"

	"corbel/server/internal/plaintext"
	"corbel/server/internal/spreadsheet"
)

const (
	headerFieldCount       = 31
	maxVoucherNumberLength = 36
	maxTextLength          = 60
	headerDateLayout       = "20060102"
)

// The numbers of the columns that a row fills, counted from 1 as in DATEV's documentation.
const (
	columnAmount            = 1
	columnSide              = 2
	columnAccount           = 7
	columnContraAccount     = 8
	columnTaxKey            = 9
	columnDate              = 10
	columnVoucherNumber     = 11
	columnText              = 14
	columnDunningCase       = 18
	columnReverseChargeCase = 43
	columnIsLocked          = 114
	columnDueDate           = 117
)

const (
	dunningCaseFee                = "40"
	reverseChargeCaseConstruction = "4"
)

var voucherNumberExclusions = regexp.MustCompile(`[^A-Za-z0-9$&%*+\-/]+`)

func (b *batch) encode() ([]byte, error) {
	columnNames := listColumnNames()
	lines := []string{joinFields(b.buildHeaderFields(), headerFieldCount), strings.Join(columnNames, ";")}
	for _, posting := range b.rows {
		lines = append(lines, joinFields(posting.buildFields(), len(columnNames)))
	}
	return charmap.Windows1252.NewEncoder().Bytes([]byte(strings.Join(lines, "\r\n") + "\r\n"))
}

func (b *batch) buildHeaderFields() map[int]string {
	startDate, endDate := b.StartDate.Time(), b.EndDate.Time()
	return map[int]string{
		1:  quoteText("EXTF"),
		2:  "700", // Header version.
		3:  "21",  // Format category.
		4:  quoteText("Buchungsstapel"),
		5:  "13", // Format version.
		6:  strings.Replace(b.createdAt.Format("20060102150405.000"), ".", "", 1),
		8:  quoteText("CB"), // Origin.
		9:  quoteText("Corbel"),
		11: strconv.Itoa(b.AdviserNumber),
		12: strconv.Itoa(b.ClientNumber),
		13: startDate.Format("2006") + "0101", // Start of the fiscal year.
		14: strconv.Itoa(b.chart.accountLength),
		15: startDate.Format(headerDateLayout),
		16: endDate.Format(headerDateLayout),
		17: quoteText("Corbel " + startDate.Format("02.01.") + "-" + endDate.Format("02.01.2006")),
		19: "1", // Financial accounting.
		20: "0", // For every accounting purpose.
		21: "0", // Not locked, so that the adviser can correct postings.
		22: quoteText("EUR"),
		27: quoteText(b.chart.code),
	}
}

func (r row) buildFields() map[int]string {
	fields := map[int]string{
		columnAmount:        strings.Replace(r.amount.Abs().StringFixed(2), ".", ",", 1),
		columnSide:          quoteText("S"),
		columnAccount:       r.account,
		columnContraAccount: r.contraAccount,
		columnTaxKey:        quoteText(string(r.key)),
		columnDate:          r.date.Time().Format("0201"),
		columnVoucherNumber: quoteText(formatVoucherNumber(r.voucherNumber)),
		columnText:          quoteText(formatText(r.text)),
		columnIsLocked:      "0",
	}
	if r.amount.IsNegative() {
		fields[columnSide] = quoteText("H")
	}
	if r.isReminderFee {
		fields[columnDunningCase] = dunningCaseFee
	}
	if r.isReverseCharge {
		fields[columnReverseChargeCase] = reverseChargeCaseConstruction
	}
	if r.dueDate != nil {
		fields[columnDueDate] = r.dueDate.Time().Format("02012006")
	}
	return fields
}

func joinFields(fieldsByNumber map[int]string, fieldCount int) string {
	fields := make([]string, fieldCount)
	for number, field := range fieldsByNumber {
		fields[number-1] = field
	}
	return strings.Join(fields, ";")
}

func quoteText(text string) string { return `"` + strings.ReplaceAll(text, `"`, `""`) + `"` }

// formatVoucherNumber also drops a leading sign, with which a spreadsheet would start a formula.
func formatVoucherNumber(number string) string {
	return plaintext.Truncate(strings.TrimLeft(voucherNumberExclusions.ReplaceAllString(number, "-"), "+-"), maxVoucherNumberLength)
}

// formatText replaces control characters with a space, and those that Windows-1252 lacks with "?".
func formatText(text string) string {
	encodable := strings.Map(func(character rune) rune {
		if unicode.IsControl(character) {
			return ' '
		}
		if _, isEncodable := charmap.Windows1252.EncodeRune(character); !isEncodable {
			return '?'
		}
		return character
	}, norm.NFC.String(text))
	return plaintext.Truncate(spreadsheet.EscapeText(encodable), maxTextLength)
}
