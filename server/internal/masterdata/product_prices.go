package masterdata

import (
	"fmt"
	"regexp"
	"slices"
	"strings"

	"github.com/shopspring/decimal"

	"corbel/server/internal/apperror"
	"corbel/server/internal/csvtable"
	"corbel/server/internal/ledger"
)

var (
	priceHeaderPattern = regexp.MustCompile(`price|preis|prix|prijs|precio|prezzo|amount|betrag|^(vk|uvp|rrp|msrp|tarif)|^(net|gross|brutto|eur|euro|usd|gbp|chf)$`)
	// measureHeaderPattern matches technical data whose values can resemble amounts, such as "Weight (kg)".
	measureHeaderPattern = regexp.MustCompile(`(?i)weight|gewicht|length|länge|width|breite|height|höhe|thickness|dicke|stärke|volume|density|dichte|\b(kg|g|mm|cm|m|l|ml)\b`)
	// amountPattern matches a number that has a currency sign or two decimals.
	amountPattern = regexp.MustCompile(`\p{Sc}|[.,]\d\d$`)
)

// buildInputOnlyDecimalField returns a field that only converts prices, and is therefore not exported.
func buildInputOnlyDecimalField(key, label, aliases string, getTarget func(*productRow) *decimal.Decimal) field[*productRow] {
	inputOnly := buildDecimalField(key, label, aliases, getTarget)
	inputOnly.format = nil
	return inputOnly
}

// checkPriceSuggestion rejects a suggestion without a sales price if an unrecognized column could hold one.
func checkPriceSuggestion(columns []*column) *apperror.Error {
	index := slices.IndexFunc(columns, isUnrecognizedPrice)
	if index < 0 || findColumn(columns, "sellPrice", "grossSellPrice") != nil {
		return nil
	}
	detail := fmt.Sprintf("The column “%s” looks like a price, but its heading doesn't say which. Choose what it's imported as.", formatExcerpt(columns[index].Header))
	return &apperror.Error{Kind: apperror.KindInvalid, Code: "price_column_unknown", Detail: detail}
}

func isUnrecognizedPrice(candidate *column) bool {
	if (candidate.Field != ignoredFieldKey && candidate.Field != techDataKey) || strings.HasPrefix(candidate.Header, techDataPrefix) {
		return false
	}
	hasPriceHeader := priceHeaderPattern.MatchString(normalizeWord(candidate.Header))
	hasUnknownHeader := !candidate.hasHeader || (candidate.Field == techDataKey && !measureHeaderPattern.MatchString(candidate.Header))
	return slices.ContainsFunc(candidate.Samples, func(sample string) bool {
		_, isNumber := csvtable.ParseNumber(sample)
		return isNumber && (hasPriceHeader || (hasUnknownHeader && amountPattern.MatchString(sample)))
	})
}

// resolvePrices converts the prices that row states to net prices for one unit. A net cell wins over a gross one.
func (p *productImport) resolvePrices(row csvtable.Row, product *productRow) error {
	quantity := decimal.NewFromInt(1)
	if !product.priceQuantity.IsZero() {
		if quantity = product.priceQuantity; quantity.IntPart() < 1 {
			return newRowError("A price must be for one unit or more.")
		}
	}
	resolvePrice := func(netKey, grossKey string, net, gross decimal.Decimal) decimal.Decimal {
		switch {
		case p.getCell(row, netKey) != "":
			return net.DivRound(quantity, maxDecimals)
		case p.getCell(row, grossKey) != "":
			return gross.Mul(hundred).DivRound(quantity.Mul(hundred.Add(p.getIncludedVatRate(product))), maxDecimals)
		default:
			return net
		}
	}
	product.SellPrice = resolvePrice("sellPrice", "grossSellPrice", product.SellPrice, product.grossSellPrice)
	product.BuyPrice = resolvePrice("buyPrice", "grossBuyPrice", product.BuyPrice, product.grossBuyPrice)
	return nil
}

// getIncludedVatRate returns 0 for an exempt company, which neither charges nor deducts VAT.
func (p *productImport) getIncludedVatRate(product *productRow) decimal.Decimal {
	if p.owner.TaxTreatment == ledger.TreatmentExempt {
		return decimal.Zero
	}
	if product.VatRate != nil {
		return *product.VatRate
	}
	return p.owner.GetDefaultVatRate()
}
