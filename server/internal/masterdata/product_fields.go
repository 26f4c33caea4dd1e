package masterdata

import (
	"cmp"
	"regexp"
	"strings"
	"unicode"

	"github.com/shopspring/decimal"

	"corbel/server/internal/apperror"
	"corbel/server/internal/catalog"
	"corbel/server/internal/spreadsheet"
)

const (
	maxProductNumberLength = 60
	maxUnitLength          = 20
	techDataKey            = "techData"
	techDataPrefix         = "Data: "
)

var (
	kindByWord = indexWords(map[catalog.Kind]string{
		catalog.KindMaterial: "material materials product products goods inventory noninventory produkt artikel ware",
		catalog.KindService:  "service services leistung dienstleistung",
		catalog.KindLabor:    "labor labour lohn arbeit arbeitszeit",
		catalog.KindBundle:   "bundle set paket",
	})

	attributeNamePattern  = regexp.MustCompile(`^attribute?\d+name$`)
	attributeValuePattern = regexp.MustCompile(`^attribute?\d+(values?|werte?)$`)
	// Customers see technical data, so prices and a shop's settings are never suggested as such.
	commercialHeaderPattern = regexp.MustCompile(`price|preis|cost|kosten|discount|rabatt|margin|marge|markup|aufschlag|einkauf|purchase|^[ev]k|brutto$|gross$|` +
		`tax|stock|bestand|account|konto|supplier|lieferant|intern|^attribute?\d|^download|^meta[^l]|url$|^allow|allowed$|` +
		`^(id|type|published|isfeatured|visibilityincatalog|soldindividually|shippingclass|images?|parent|groupedproducts|upsells|crosssells|buttontext|position)$`)
)

// productRow is a product with its references as a file names them.
type productRow struct {
	*catalog.Product
	supplierName  string
	accountNumber string
	components    []component
	isArchived    bool
	// grossSellPrice and grossBuyPrice include VAT.
	grossSellPrice, grossBuyPrice decimal.Decimal
	// priceQuantity is the number of units for which the row states its prices, such as 100 screws.
	priceQuantity decimal.Decimal
	// techDataName is the key for the next "techDataValue" cell.
	techDataName string
}

func buildProductSchema([]string) *schema[*productRow] {
	return newSchema(productFields, []string{"name", "number", "description"}, suggestOtherProductField)
}

var productFields = []field[*productRow]{
	{
		key: "number", label: "Number",
		aliases: "sku productnumber itemnumber articlenumber partnumber productno itemno articleno partno artno productcode itemcode stockcode " +
			"artikelnummer artikelnr artnr produktnummer materialnummer bestellnummer code ref reference nummer no nr",
		parse: func(row *productRow, input cell) (err error) {
			row.Number, err = input.parseIdentifier(maxProductNumberLength)
			return err
		},
		format: func(row *productRow) spreadsheet.Cell { return spreadsheet.Text(row.Number) },
	},
	buildTextField("name", "Name", "productname itemname articlename productservicename bezeichnung artikelbezeichnung artikelname produktname "+
		"kurztext kurzbezeichnung bezeichnung1 title label product item article produkt artikel titel",
		maxNameLength, func(row *productRow) *string { return &row.Name }),
	{
		key: "kind", label: "Kind", aliases: "itemtype producttype type artikelart artikeltyp art typ",
		parse: func(row *productRow, input cell) (err error) {
			row.Kind, err = parseChoice(input, kindByWord, "material, service, labor or bundle")
			return err
		},
		format: func(row *productRow) spreadsheet.Cell { return spreadsheet.Text(string(row.Kind)) },
	},
	buildTextField("description", "Description", "salesdescription productdescription itemdescription longdescription beschreibung artikelbeschreibung langtext shortdescription",
		maxLongTextLength, func(row *productRow) *string { return &row.Description }),
	buildDecimalField("sellPrice", "Sales price", "sellprice sellingprice salespricerate salesunitprice regularprice netprice pricenet priceexvat priceexclvat unitprice price "+
		"verkaufspreis verkaufspreisnetto vknetto vkpreis vk nettopreis preisnetto einzelpreis preis listprice listenpreis retailprice saleprice "+
		"preisvk priceperunit priceeach stuckpreis preisproeinheit rate netto",
		func(row *productRow) *decimal.Decimal { return &row.SellPrice }),
	// "Bruttopreis" is no alias: wholesalers also use it for the net price before their discount.
	buildInputOnlyDecimalField("grossSellPrice", "Sales price incl. VAT", "grosssellprice salespricegross grosssalesprice priceinclvat priceincvat priceincludingvat "+
		"pricewithvat pricevatincluded priceincltax unitpriceinclvat grossprice pricegross "+
		"verkaufspreisbrutto bruttoverkaufspreis vkbrutto vkinklmwst verkaufspreisinklmwst preisinklmwst preisinklust",
		func(row *productRow) *decimal.Decimal { return &row.grossSellPrice }),
	buildTextField("sellUnit", "Sales unit", "sellunit unit uom unitofmeasure verkaufseinheit einheit mengeneinheit me",
		maxUnitLength, func(row *productRow) *string { return &row.SellUnit }),
	buildDecimalField("buyPrice", "Purchase price", "buyprice buyingprice purchasecost purchasesunitprice costprice unitcost cost supplierprice "+
		"lieferantenpreis preisek einkaufspreis einkaufspreisnetto eknetto ekpreis ek",
		func(row *productRow) *decimal.Decimal { return &row.BuyPrice }),
	buildInputOnlyDecimalField("grossBuyPrice", "Purchase price incl. VAT", "grossbuyprice purchasepricegross costinclvat costincvat einkaufspreisbrutto ekbrutto ekinklmwst",
		func(row *productRow) *decimal.Decimal { return &row.grossBuyPrice }),
	buildTextField("buyUnit", "Purchase unit", "buyunit einkaufseinheit", maxUnitLength, func(row *productRow) *string { return &row.BuyUnit }),
	buildInputOnlyDecimalField("priceQuantity", "Units per price", "priceunit priceper pricequantity per preiseinheit preisper preisje pe",
		func(row *productRow) *decimal.Decimal { return &row.priceQuantity }),
	buildDecimalField("unitFactor", "Sales units per purchase unit", "unitfactor umrechnungsfaktor",
		func(row *productRow) *decimal.Decimal { return &row.UnitFactor }),
	buildDecimalField("sellMin", "Sales minimum", "sellmin mindestmenge", func(row *productRow) *decimal.Decimal { return &row.SellMin }),
	buildDecimalField("sellMultiple", "Sales multiple", "sellmultiple", func(row *productRow) *decimal.Decimal { return &row.SellMultiple }),
	buildDecimalField("buyMin", "Purchase minimum", "buymin moq mindestbestellmenge", func(row *productRow) *decimal.Decimal { return &row.BuyMin }),
	buildDecimalField("buyMultiple", "Purchase multiple", "buymultiple", func(row *productRow) *decimal.Decimal { return &row.BuyMultiple }),
	{
		key: "vatRate", label: "VAT rate", aliases: "vat taxrate tax mwst mwstsatz ust ustsatz steuersatz mehrwertsteuer umsatzsteuer",
		isNumeric: true, parse: parseVatRate, format: formatVatRate,
	},
	buildTextField("supplier", "Supplier", "suppliername vendor preferredvendor lieferant", maxNameLength, func(row *productRow) *string { return &row.supplierName }),
	buildTextField("revenueAccount", "Revenue account", "erloskonto", maxShortTextLength, func(row *productRow) *string { return &row.accountNumber }),
	{key: "discountTiers", label: "Quantity discounts", aliases: "discounttiers", parse: parseDiscountTiers, format: formatDiscountTiers},
	{key: "bundleItems", label: "Bundle components", aliases: "bundleitems", parse: parseComponents, format: formatComponents},
	buildArchivedField(func(row *productRow) *bool { return &row.isArchived }),
	{
		key: techDataKey, label: "Technical data", isRepeatable: true,
		parse: func(row *productRow, input cell) error {
			return setMapEntry(&row.TechData, trimKeyPrefix(input.header, techDataPrefix), input)
		},
	},
	{
		key: "techDataName", label: "Technical data: name", isRepeatable: true,
		parse: func(row *productRow, input cell) error {
			row.techDataName = input.text
			return nil
		},
	},
	{
		key: "techDataValue", label: "Technical data: value", isRepeatable: true,
		parse: func(row *productRow, input cell) error {
			key := cmp.Or(row.techDataName, input.header)
			row.techDataName = ""
			return setMapEntry(&row.TechData, key, input)
		},
	},
}

func buildDecimalField(key, label, aliases string, getTarget func(*productRow) *decimal.Decimal) field[*productRow] {
	return field[*productRow]{
		key: key, label: label, aliases: aliases, isNumeric: true,
		parse: func(row *productRow, input cell) (err error) {
			*getTarget(row), err = input.parseDecimal()
			return err
		},
		format: func(row *productRow) spreadsheet.Cell { return spreadsheet.UnambiguousNumber(*getTarget(row)) },
	}
}

// isFraction reports whether rate could be a spreadsheet's unformatted percentage, such as 0.19.
func isFraction(rate decimal.Decimal) bool { return rate.IsPositive() && rate.IntPart() == 0 }

func parseVatRate(row *productRow, input cell) error {
	rate, err := input.parsePercentage()
	if err == nil && isFraction(rate) && !strings.Contains(input.text, "%") {
		return input.buildError("can mean " + rate.String() + "% or " + rate.Mul(hundred).String() + "%. Write it with a percent sign.")
	}
	row.VatRate = &rate
	return err
}

func formatVatRate(row *productRow) spreadsheet.Cell {
	switch {
	case row.VatRate == nil:
		return spreadsheet.Cell{}
	case isFraction(*row.VatRate):
		return spreadsheet.Text(row.VatRate.String() + "%")
	default:
		return spreadsheet.UnambiguousNumber(*row.VatRate)
	}
}

func suggestOtherProductField(header string) string {
	word := normalizeWord(header)
	switch {
	case strings.HasPrefix(header, techDataPrefix):
		return techDataKey
	case attributeNamePattern.MatchString(word):
		return "techDataName"
	case attributeValuePattern.MatchString(word):
		return "techDataValue"
	case commercialHeaderPattern.MatchString(word):
		return ignoredFieldKey
	default:
		return techDataKey
	}
}

func refineProductSuggestion(columns []*column) *apperror.Error {
	remapUnknownChoices(columns, "kind", kindByWord, techDataKey)
	// A column "Price unit" holds either quantities or the units themselves.
	if priceQuantity := findColumn(columns, "priceQuantity"); priceQuantity != nil && !unicode.IsDigit(rune(priceQuantity.Samples[0][0])) {
		priceQuantity.Field = techDataKey
		if findColumn(columns, "sellUnit") == nil {
			priceQuantity.Field = "sellUnit"
		}
	}
	return checkPriceSuggestion(columns)
}
