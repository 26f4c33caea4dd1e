package gaeb_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/api"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
	"corbel/server/internal/xmltree"
)

// importPricedOffer returns an offer with unsaved prices that add up to 1,725.50 net.
func importPricedOffer(t *testing.T, replacements ...string) *importedOffer {
	t.Helper()
	offer := importTender(t, readTender(t, replacements...))
	prices := map[string]string{"01.01.010": "10", "01.01.010.A": "14", "01.01.020": "120.50", "01.02.010": "200", "01.02.999": "50"}
	for itemNumber, price := range prices {
		offer.findPosition(itemNumber).UnitPrice = decimal.RequireFromString(price)
	}
	offer.findPosition("01.02.999").Qty = decimal.NewFromInt(4)
	offer.findPosition("01.01.010").Description = "Make: [1: Alba <matt>]"
	return offer
}

func (o *importedOffer) addItem(groupNumber string) {
	o.Positions = append(o.Positions, api.Position{
		ID: uuid.New(), ParentID: new(o.findPosition(groupNumber).ID), Sort: len(o.Positions), Kind: api.PositionKindItem,
		Text: "Fill cracks", Qty: decimal.NewFromInt(3), Unit: "m", UnitPrice: decimal.NewFromInt(5),
	})
}

// requestBid saves the offer first.
func (o *importedOffer) requestBid() *testserver.Response {
	path := testrecords.GetDocumentPath(o.Document)
	o.Document = testserver.Decode[api.Document](o.workspace.Put(path, o.Document))
	return o.workspace.Get(path + "/gaeb")
}

type exportedBid struct {
	totals          *xmltree.Node
	entriesByNumber map[string]*xmltree.Node
	notices         []string
}

func exportBid(t *testing.T, offer *importedOffer) exportedBid {
	t.Helper()
	file, err := xmltree.Parse(offer.requestBid().RequireStatus(http.StatusOK).Body)
	require.NoError(t, err)
	notices := testserver.Decode[api.ListBidNotices200JSONResponse](offer.workspace.Get(testrecords.GetDocumentPath(offer.Document) + "/gaeb/notices"))
	bill := file.Find("GAEB", "Award", "BoQ")
	bid := exportedBid{totals: bill.Find("BoQInfo", "Totals"), entriesByNumber: map[string]*xmltree.Node{}, notices: formatNotices(notices.Items)}
	bid.indexEntries(bill, "")
	return bid
}

func (b exportedBid) indexEntries(node *xmltree.Node, prefix string) {
	for _, name := range []string{"RNoPart", "RNoIndex"} {
		if value := node.GetAttribute(name); value != "" {
			prefix += "." + value
		}
	}
	if node.GetAttribute("RNoPart") != "" {
		b.entriesByNumber[prefix[1:]] = node
	}
	for _, child := range node.Children {
		b.indexEntries(child, prefix)
	}
}

// formatEntry lists the child elements of an entry that hold a value, such as "UP 10.000".
func (b exportedBid) formatEntry(number string) []string {
	var formatted []string
	for _, child := range b.entriesByNumber[number].GetChildren() {
		if text := child.GetText(); text != "" {
			formatted = append(formatted, child.Name+" "+text)
		}
	}
	return formatted
}

func TestBidStatesPricesAndTotals(t *testing.T) {
	bid := exportBid(t, importPricedOffer(t))

	assert.Equal(t, []string{"UP 10.000", "IT 1205.00"}, bid.formatEntry("01.01.010"))
	assert.Equal(t, []string{"UP 14.000", "IT 0.00"}, bid.formatEntry("01.01.010.A"))
	assert.Equal(t, []string{"Qty 4.000", "UP 50.000", "IT 200.00"}, bid.formatEntry("01.02.999"))
	assert.Equal(t, "1325.50", bid.entriesByNumber["01.01"].GetText("Totals", "Total"))
	assert.Equal(t, "1725.50", bid.totals.GetText("Total"))
	assert.Empty(t, bid.notices)
}

func TestBidStatesMarkupAsPercentage(t *testing.T) {
	bid := exportBid(t, importPricedOffer(t))

	assert.Equal(t, []string{"ITMarkup 1205.00", "Markup 10", "IT 120.50"}, bid.formatEntry("01.01.020"))
}

func TestBidRestartsMarkupBaseAfterEarlierMarkup(t *testing.T) {
	entries := `<Item RNoPart="021"><Qty>2</Qty></Item><MarkupItem RNoPart="022"><MarkupType>AllInCat</MarkupType></MarkupItem>`
	offer := importPricedOffer(t, "</MarkupItem>", "</MarkupItem>"+entries)
	offer.findPosition("01.01.021").UnitPrice = decimal.NewFromInt(30)

	assert.Equal(t, "60.00", exportBid(t, offer).entriesByNumber["01.01.022"].GetText("ITMarkup"))
}

func TestBidBasesMarkupOnListedQuantity(t *testing.T) {
	listed := `ListInSubQty</MarkupType><MarkupSubQty><RefItem IDRef="walls"/><SubQty>50</SubQty></MarkupSubQty>`

	bid := exportBid(t, importPricedOffer(t, "AllInCat</MarkupType>", listed))

	assert.Equal(t, []string{"ITMarkup 500.00", "Markup 24.1", "IT 120.50"}, bid.formatEntry("01.01.020"))
}

func TestBidCarriesBidderAnswer(t *testing.T) {
	item := exportBid(t, importPricedOffer(t)).entriesByNumber["01.01.010"]

	assert.Equal(t, "Alba <matt>", item.GetText("Description", "CompleteText", "DetailTxt", "TextComplement", "ComplBody", "p", "span"))
}

func TestBidStatesChangedQuantityAndDiscount(t *testing.T) {
	offer := importPricedOffer(t)
	item := offer.findPosition("01.01.010")
	item.Qty, item.DiscountPct = decimal.NewFromInt(130), decimal.NewFromInt(5)

	bid := exportBid(t, offer)

	assert.Equal(t, []string{"Qty 130.000", "UP 10.000", "DiscountPcnt 5", "IT 1235.00"}, bid.formatEntry("01.01.010"))
	assert.Equal(t, []string{"Quantity changed [01.01.010]"}, bid.notices)
}

func TestBidMarksRemovedItemAsNotOffered(t *testing.T) {
	offer := importPricedOffer(t)
	offer.Positions = slices.DeleteFunc(offer.Positions, func(row api.Position) bool { return row.ItemNumber == "01.02.010" })

	bid := exportBid(t, offer)

	assert.Equal(t, []string{"NotOffered Yes"}, bid.formatEntry("01.02.010"))
	assert.Equal(t, "1525.50", bid.totals.GetText("Total"))
}

func TestBidGivesAddedItemsUnusedNumbers(t *testing.T) {
	offer := importPricedOffer(t)
	offer.addItem("01.01")
	offer.addItem("01")

	bid := exportBid(t, offer)

	assert.Equal(t, []string{"Added [01.01.040 01.02.001]"}, bid.notices)
	assert.Equal(t, "Fill cracks", bid.entriesByNumber["01.01.040"].GetText("BidComm", "p", "span"))
	assert.Equal(t, "1755.50", bid.totals.GetText("Total"))
}

func TestBidKeepsMovedItemInItsOriginalGroup(t *testing.T) {
	offer := importPricedOffer(t)
	offer.findPosition("01.02.010").ParentID = nil

	assert.Equal(t, "400.00", exportBid(t, offer).entriesByNumber["01.02"].GetText("Totals", "Total"))
}

func TestBidStatesFixedPriceAsLumpSum(t *testing.T) {
	offer := importPricedOffer(t)
	offer.FixedPrice = new(decimal.NewFromInt(1700))

	assert.Equal(t, "1700.00", exportBid(t, offer).totals.GetText("TotalLSUM"))
}

func TestBidNoticesNameMissingEntries(t *testing.T) {
	bid := exportBid(t, importTender(t, readTender(t)))

	assert.Equal(t, []string{
		"No price yet [01.01.010 01.01.010.A 01.01.020 01.02.010 01.02.999]",
		"Details not filled in [01.01.010]",
		"Quantity to fill in [01.02.999]",
	}, bid.notices)
}

func TestBidRejectsPriceWithFourDecimals(t *testing.T) {
	offer := importPricedOffer(t)
	offer.findPosition("01.01.010").UnitPrice = decimal.RequireFromString("10.1234")

	problem := offer.requestBid().RequireProblem(http.StatusUnprocessableEntity, "bid_not_exportable")

	assert.Contains(t, problem.Detail, "01.01.010")
}

func TestCopyOfADeletedOfferHasItsBid(t *testing.T) {
	offer := importPricedOffer(t)
	offer.workspace.DeleteRecord(testrecords.GetDocumentPath(offer.Document)).RequireStatus(http.StatusNoContent)
	offer.ID, offer.Version = uuid.New(), 0

	assert.Equal(t, "1725.50", exportBid(t, offer).totals.GetText("Total"))
}

func TestOfferWithoutTenderHasNoBid(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	offer := workspace.CreateDraft(testrecords.Fields{"type": "offer"})

	workspace.Get(testrecords.GetDocumentPath(offer)+"/gaeb").RequireProblem(http.StatusConflict, "no_tender")
}

func TestBidIsHiddenFromOtherCompanies(t *testing.T) {
	offer := importTender(t, readTender(t))

	testrecords.NewWorkspace(offer.workspace.Server).Get(testrecords.GetDocumentPath(offer.Document) + "/gaeb").RequireStatus(http.StatusNotFound)
}
