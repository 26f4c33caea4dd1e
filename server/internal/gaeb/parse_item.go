package gaeb

import (
	"cmp"
	"slices"

	"github.com/shopspring/decimal"

	"corbel/server/internal/plaintext"
	"corbel/server/internal/position"
	"corbel/server/internal/xmltree"
)

const maxUnitLength = 20

var unitsBySpelling = map[string]string{"m2": "m²", "m3": "m³"}

func (r *bodyReader) readItem(node *xmltree.Node, scope bodyScope) (err error) {
	item := &Item{
		Part:       node.GetAttribute("RNoPart"),
		Index:      node.GetAttribute("RNoIndex"),
		IsOptional: scope.isAlternative || isAlternative(node, "ALNSerNo") || node.GetText("Provis") == "WithoutTotal",
		IsMarked:   hasFlag(node, "MarkupIt"),
	}
	if item.Number, err = r.reserveNumber(scope, item.Part, item.Index); err != nil {
		return err
	}
	var text richText
	row := position.Position{Kind: position.KindItem, ItemNumber: item.Number, IsOptional: item.IsOptional}
	row.Text, row.Description = text.readDescription(node.Find("Description"))
	if scope.isCancelled || hasFlag(node, "NotAppl") {
		scope.group.CancelledParts = append(scope.group.CancelledParts, item.Part)
		r.addPosition(position.Position{Kind: position.KindText, Text: item.Number + " " + r.markCancelled(row)}, scope, &richText{})
		return nil
	}

	item.BidderFields = slices.Compact(slices.Sorted(slices.Values(text.bidderFields)))
	if err := cmp.Or(r.readMarkup(node, item), readQuantity(node, item), r.reportItem(node, item)); err != nil {
		return err
	}
	unit := plaintext.Truncate(node.GetText("QU"), maxUnitLength)
	row.Qty, row.Unit = item.Qty, cmp.Or(unitsBySpelling[unit], unit)
	row.Description = joinLines(r.describeKind(node, scope), r.describeReference(node), row.Description, text.readSubDescriptions(node))
	r.addPosition(row, scope, &text)
	r.numbersByID[node.GetAttribute("ID")] = item.Number
	scope.group.Items = append(scope.group.Items, item)
	return nil
}

func readQuantity(node *xmltree.Node, item *Item) error {
	qty, err := parseNumber(node, "Qty", item.Number)
	isLumpSum := node.Name == "MarkupItem" || hasFlag(node, "LumpSumItem")
	switch {
	case isLumpSum:
		item.Qty = decimal.NewFromInt(1)
	case qty != nil:
		item.Qty = *qty
	}
	item.IsQtyOpen = hasFlag(node, "QtyTBD") || qty == nil && !isLumpSum
	return err
}

// readMarkup stores the XML IDs of the listed items, which may follow later in the file.
// resolveMarkups replaces them with item numbers.
func (r *bodyReader) readMarkup(node *xmltree.Node, item *Item) error {
	if node.Name != "MarkupItem" {
		return nil
	}
	item.Markup = &Markup{Type: node.GetText("MarkupType")}
	r.markups = append(r.markups, item.Markup)
	for _, listed := range node.FindAll("MarkupSubQty") {
		qty, err := parseNumber(listed, "SubQty", item.Number)
		if err != nil {
			return err
		}
		reference := MarkupReference{Number: listed.Find("RefItem").GetAttribute("IDRef"), Qty: qty}
		item.Markup.References = append(item.Markup.References, reference)
	}
	return nil
}

func (r *bodyReader) resolveMarkups() {
	for _, markup := range r.markups {
		for index, reference := range markup.References {
			markup.References[index].Number = r.numbersByID[reference.Number]
		}
	}
}

func (r *bodyReader) describeKind(node *xmltree.Node, scope bodyScope) string {
	switch {
	case scope.isAlternative || isAlternative(node, "ALNSerNo"):
		return r.language.Translate("Alternative item", "Wahlposition")
	case node.Find("Provis") != nil:
		return r.language.Translate("Provisional item", "Bedarfsposition")
	default:
		return ""
	}
}

// describeReference names the earlier item whose description node continues.
func (r *bodyReader) describeReference(node *xmltree.Node) string {
	id := node.Find("RefRNo").GetAttribute("IDRef")
	if id == "" || r.numbersByID[id] == "" {
		return ""
	}
	return r.language.Translate("Based on item ", "Bezug auf Position ") + r.numbersByID[id]
}

func (r *bodyReader) reportItem(node *xmltree.Node, item *Item) error {
	vatRate, err := parseNumber(node, "VAT", item.Number)
	r.notices.addIf(vatRate != nil && !vatRate.Equal(r.defaultVatRate), noticeVatRate, item.Number)
	r.notices.addIf(item.IsQtyOpen, noticeOpenQty, item.Number)
	r.notices.addIf(item.IsOptional, noticeOptional, item.Number)
	r.notices.addIf(item.Markup != nil, noticeMarkup, item.Number)
	r.notices.addIf(len(item.BidderFields) > 0, noticeBidderFields, item.Number)
	r.notices.addIf(hasFlag(node, "UPBkdn"), noticePriceParts, item.Number)
	r.notices.addIf(node.Find("QtySplit") != nil || node.Find("CtlgAssign") != nil, noticeAssignments, item.Number)
	return err
}

// readSubDescriptions returns the parts of an item that is priced as a whole.
func (t *richText) readSubDescriptions(item *xmltree.Node) string {
	var lines []string
	for _, part := range item.FindAll("SubDescr") {
		shortText, longText := t.readDescription(part.Find("Description"))
		lines = append(lines, collapseSpaces("– "+formatQuantity(part.GetText("Qty"))+" "+part.GetText("QU")+" "+shortText), longText)
	}
	return joinLines(lines...)
}

// formatQuantity drops trailing zeros, since "2.000" reads as two thousand in German.
func formatQuantity(text string) string {
	if !numberPattern.MatchString(text) {
		return text
	}
	return decimal.RequireFromString(text).String()
}
