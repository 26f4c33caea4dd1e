package masterdata

import (
	"fmt"
	"strings"

	"github.com/shopspring/decimal"

	"corbel/server/internal/catalog"
	"corbel/server/internal/httpapi"
	"corbel/server/internal/spreadsheet"
)

const (
	maxDiscountTierCount = 50
	maxComponentCount    = 200
)

// component is a bundle item that names its product by number.
type component struct {
	number     string
	qtyPerUnit decimal.Decimal
}

// parsePairs reads a cell of the form "key=value | key=value", whose numbers have a decimal point.
func parsePairs[T any](input cell, maxCount int, parsePair func(key, value cell) (T, error)) ([]T, error) {
	if strings.Count(input.text, listSeparator) >= maxCount {
		return nil, input.buildError(fmt.Sprintf("has more than %d entries.", maxCount))
	}
	buildCell := func(text string) cell {
		return cell{text: strings.TrimSpace(text), header: input.header, decimalSeparator: "."}
	}
	var items []T
	for pair := range strings.SplitSeq(input.text, listSeparator) {
		separatorIndex := strings.LastIndex(pair, "=")
		if separatorIndex < 0 {
			return nil, input.buildError("isn't a list such as “10=2.5 | 50=5”.")
		}
		item, err := parsePair(buildCell(pair[:separatorIndex]), buildCell(pair[separatorIndex+1:]))
		if err != nil {
			return nil, err
		}
		items = append(items, item)
	}
	return items, nil
}

func formatList[T any](items []T, formatItem func(T) string) spreadsheet.Cell {
	return spreadsheet.Text(strings.Join(httpapi.ConvertSlice(items, formatItem), listSeparator))
}

func parseDiscountTiers(row *productRow, input cell) (err error) {
	row.DiscountTiers, err = parsePairs(input, maxDiscountTierCount, func(key, value cell) (tier catalog.DiscountTier, err error) {
		if tier.MinQty, err = key.parseDecimal(); err == nil {
			tier.Percent, err = value.parsePercentage()
		}
		return tier, err
	})
	return err
}

func formatDiscountTiers(row *productRow) spreadsheet.Cell {
	return formatList(row.DiscountTiers, func(tier catalog.DiscountTier) string {
		return tier.MinQty.String() + "=" + tier.Percent.String() + "%"
	})
}

func parseComponents(row *productRow, input cell) (err error) {
	row.components, err = parsePairs(input, maxComponentCount, func(key, value cell) (component, error) {
		qtyPerUnit, err := value.parseDecimal()
		return component{number: key.text, qtyPerUnit: qtyPerUnit}, err
	})
	return err
}

func formatComponents(row *productRow) spreadsheet.Cell {
	return formatList(row.components, func(item component) string { return item.number + "=" + item.qtyPerUnit.String() })
}
