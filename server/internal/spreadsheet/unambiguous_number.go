package spreadsheet

import (
	"strings"

	"github.com/shopspring/decimal"
)

// UnambiguousNumber is Number, but pads three fraction digits to four so that they don't read as thousands.
func UnambiguousNumber(number decimal.Decimal) Cell {
	cell := Number(number)
	if _, fraction, _ := strings.Cut(cell.content, "."); len(fraction) == 3 {
		cell.content += "0"
	}
	return cell
}
