package gaeb

import (
	"cmp"
	"slices"
	"strings"

	"github.com/shopspring/decimal"

	"corbel/server/internal/position"
	"corbel/server/internal/totals"
	"corbel/server/internal/xmltree"
)

const (
	// numberScale is the number of decimal digits of a quantity or unit price.
	numberScale     = 3
	percentageScale = 6
)

// The smallest magnitudes that the schema cannot hold.
var (
	qtyLimit        = decimal.New(1, 8)
	unitPriceLimit  = decimal.New(1, 10)
	percentageLimit = decimal.New(1, 3)
)

// listTotals holds the running totals of an item list. items and markedItems are the bases of a
// markup. They restart at the first item after a markup.
type listTotals struct {
	all, items, markedItems decimal.Decimal
	followsMarkup           bool
}

func (t *listTotals) add(item *Item, row *position.Position) {
	amount := getCountedAmount(row)
	t.all = t.all.Add(amount)
	if item.Markup != nil {
		t.followsMarkup = true
		return
	}
	if t.followsMarkup {
		*t = listTotals{all: t.all}
	}
	t.items = t.items.Add(amount)
	if item.IsMarked {
		t.markedItems = t.markedItems.Add(amount)
	}
}

func getCountedAmount(row *position.Position) decimal.Decimal {
	if row == nil || row.IsOptional {
		return decimal.Zero
	}
	return row.LineNet
}

// buildItemList returns the Itemlist of group, or nil if it has no items, and its total.
func (w *bidWriter) buildItemList(group *Group) (*xmltree.Node, decimal.Decimal, error) {
	addedItems, err := w.numberAddedRows(group)
	if err != nil {
		return nil, decimal.Zero, err
	}
	var elements []*xmltree.Node
	var sums listTotals
	for _, item := range slices.Concat(group.Items, addedItems) {
		element, err := w.buildListEntry(item, sums)
		if err != nil {
			return nil, decimal.Zero, err
		}
		elements = append(elements, element)
		sums.add(item, w.rowsByNumber[item.Number])
	}
	return xmltree.NewOptional("Itemlist", elements...), sums.all, nil
}

// numberAddedRows returns an item for each row added to group, and matches the row to it.
func (w *bidWriter) numberAddedRows(group *Group) ([]*Item, error) {
	rows := w.addedRows[group]
	if len(rows) == 0 {
		return nil, nil
	}
	parts, err := w.tender.allocateParts(group, len(rows))
	items := make([]*Item, len(parts))
	for index, part := range parts {
		number := joinNumber(group.Number, part)
		items[index] = &Item{Number: number, Part: part, IsQtyOpen: true, IsOptional: rows[index].IsOptional, isAdded: true}
		w.rowsByNumber[number] = rows[index]
		w.notices.add(noticeAdded, number)
	}
	return items, err
}

func (w *bidWriter) buildListEntry(item *Item, preceding listTotals) (*xmltree.Node, error) {
	row := w.rowsByNumber[item.Number]
	if row == nil {
		return w.buildRemovedEntry(item), nil
	}
	w.notices.addIf(row.UnitPrice.IsZero(), noticeUnpriced, item.Number)
	w.notices.addIf(row.IsOptional != item.IsOptional, noticeRecounted, item.Number)
	if item.Markup != nil {
		return w.buildMarkupItem(item, row, w.calculateMarkupBase(item.Markup, preceding))
	}
	return w.buildItem(item, row)
}

// buildRemovedEntry leaves a markup item empty, since the schema has no NotOffered for it.
func (w *bidWriter) buildRemovedEntry(item *Item) *xmltree.Node {
	w.notices.add(noticeRemoved, item.Number)
	if item.Markup != nil {
		return w.buildEntry("MarkupItem", item.Part, item.Index)
	}
	return w.buildEntry("Item", item.Part, item.Index).Append(xmltree.NewText("NotOffered", "Yes"))
}

func (w *bidWriter) buildItem(item *Item, row *position.Position) (*xmltree.Node, error) {
	if !fitsSchema(row.UnitPrice, unitPriceLimit) || !fitsSchema(row.Qty, qtyLimit) {
		return nil, newBidError("The price or quantity of %s “%.40s” has too many digits. GAEB allows 3 decimals.", item.Number, row.Text)
	}
	isQtyChanged := !item.IsQtyOpen && !row.Qty.Equal(item.Qty)
	w.notices.addIf(isQtyChanged, noticeQtyChanged, item.Number)
	w.notices.addIf(item.IsQtyOpen && row.Qty.IsZero(), noticeOpenQty, item.Number)

	element := w.buildEntry("Item", item.Part, item.Index)
	if item.IsQtyOpen || isQtyChanged {
		element.Append(xmltree.NewText("Qty", row.Qty.StringFixed(numberScale)))
	}
	element.Append(xmltree.NewText("UP", row.UnitPrice.StringFixed(numberScale)))
	if !row.DiscountPct.IsZero() {
		element.Append(xmltree.NewText("DiscountPcnt", row.DiscountPct.String()))
	}
	element.Append(buildAmount("IT", getCountedAmount(row)), w.buildBidderFields(item, row))
	if item.isAdded {
		element.Append(buildParagraphs("BidComm", joinLines(row.Text, row.Description, row.Qty.String()+" "+row.Unit)))
	}
	return element, nil
}

func (w *bidWriter) buildMarkupItem(item *Item, row *position.Position, base decimal.Decimal) (*xmltree.Node, error) {
	percentage := decimal.Zero
	if !base.IsZero() {
		percentage = row.LineNet.Shift(2).DivRound(base, percentageScale)
	}
	if base.IsZero() && !row.LineNet.IsZero() || percentage.Abs().GreaterThanOrEqual(percentageLimit) {
		return nil, newBidError("The markup %s can’t be stated as a percentage. Price the items that it applies to first.", item.Number)
	}
	return w.buildEntry("MarkupItem", item.Part, item.Index).Append(
		buildAmount("ITMarkup", base),
		xmltree.NewText("Markup", percentage.String()),
		buildAmount("IT", getCountedAmount(row)),
		w.buildBidderFields(item, row),
	), nil
}

func (w *bidWriter) calculateMarkupBase(markup *Markup, preceding listTotals) decimal.Decimal {
	switch markup.Type {
	case "IdentAsMark":
		return preceding.markedItems
	case "ListInSubQty":
		return w.sumReferences(markup.References)
	default:
		return preceding.items
	}
}

func (w *bidWriter) sumReferences(references []MarkupReference) decimal.Decimal {
	total := decimal.Zero
	for _, reference := range references {
		if row := w.rowsByNumber[reference.Number]; row != nil {
			line := totals.Line{Qty: *cmp.Or(reference.Qty, &row.Qty), UnitPrice: row.UnitPrice, DiscountPct: row.DiscountPct}
			total = total.Add(totals.CalculateLineNet(line))
		}
	}
	return total
}

func (w *bidWriter) buildBidderFields(item *Item, row *position.Position) *xmltree.Node {
	var complements []*xmltree.Node
	text := joinLines(row.Description, row.Text)
	for _, label := range item.BidderFields {
		answer := findBidderAnswer(text, label)
		w.notices.addIf(answer == "", noticeEmptyFields, item.Number)
		complement := xmltree.NewOptional("TextComplement", buildParagraphs("ComplBody", answer))
		complements = append(complements, complement.AddAttribute("MarkLbl", label).AddAttribute("Kind", "Bidder"))
	}
	return xmltree.NewOptional("Description", xmltree.NewOptional("CompleteText", xmltree.NewOptional("DetailTxt", complements...)))
}

// buildParagraphs returns nil for blank text.
func buildParagraphs(name, text string) *xmltree.Node {
	var paragraphs []*xmltree.Node
	for line := range strings.Lines(text) {
		paragraphs = append(paragraphs, xmltree.NewOptional("p", xmltree.NewText("span", line)))
	}
	return xmltree.NewOptional(name, paragraphs...)
}

func fitsSchema(value, limit decimal.Decimal) bool {
	return value.Equal(value.Round(numberScale)) && value.Abs().LessThan(limit)
}
