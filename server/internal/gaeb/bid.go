package gaeb

import (
	"fmt"
	"strconv"

	"github.com/shopspring/decimal"

	"corbel/server/internal/apperror"
	"corbel/server/internal/company"
	"corbel/server/internal/document"
	"corbel/server/internal/plaintext"
	"corbel/server/internal/position"
	"corbel/server/internal/totals"
	"corbel/server/internal/xmltree"
)

const (
	bidPhase        = "84"
	fallbackVersion = "3.2"
)

// versionDates holds the edition of each GAEB version in which a bid can be written.
var versionDates = map[string]string{"3.2": "2013-10", "3.3": "2021-05"}

// amountLimit is the smallest magnitude that a GAEB total cannot hold.
var amountLimit = decimal.New(1, 11)

// Bid is an X84 file, with the notices that its sender should read first.
type Bid struct {
	FileName string
	Content  []byte
	Notices  []Notice
}

// bidWriter walks the tender, whose structure the bid must repeat however the offer was rearranged.
type bidWriter struct {
	matching
	tender       *Tender
	notices      noticeList
	elementCount int
}

func newBidError(format string, arguments ...any) error {
	return apperror.NewInvalid("bid_not_exportable", fmt.Sprintf(format, arguments...))
}

func writeBid(tender *Tender, offer *document.Document, bidder *company.Company) (Bid, error) {
	tree, err := position.BuildTree(offer.Positions)
	if err != nil {
		return Bid{}, fmt.Errorf("order positions of document %s: %w", offer.ID, err)
	}
	writer := &bidWriter{matching: matchPositions(tender, tree), tender: tender}
	body, total, err := writer.buildBody(&tender.Root)
	if err != nil {
		return Bid{}, err
	}
	bidTotals := xmltree.NewElement("Totals", buildAmount("Total", total))
	if !offer.AdjustmentNet.IsZero() {
		bidTotals.Append(buildAmount("TotalLSUM", offer.NetTotal))
		writer.notices.add(noticeFixedPrice, "")
	}
	bidTotals.Append(buildAmount("TotalGross", offer.GrossTotal))

	content, err := xmltree.Encode(xmltree.NewElement("GAEB",
		xmltree.NewElement("GAEBInfo",
			xmltree.NewText("Version", tender.FormatVersion),
			xmltree.NewText("VersDate", versionDates[tender.FormatVersion]),
			xmltree.NewText("Date", offer.Date.String()),
			xmltree.NewText("ProgSystem", "Corbel"),
		),
		xmltree.NewElement("PrjInfo", buildRequiredText("NamePrj", tender.ProjectName, 60)),
		xmltree.NewElement("Award",
			xmltree.NewText("DP", bidPhase),
			xmltree.NewElement("AwardInfo", xmltree.NewText("Cur", bidder.Currency)),
			buildContractor(bidder),
			writer.buildEntry("BoQ", "", "").Append(buildInfo(tender).Append(bidTotals), body),
		),
	).AddAttribute("xmlns", "http://www.gaeb.de/GAEB_DA_XML/DA84/"+tender.FormatVersion))
	return Bid{FileName: offer.BuildFileName(".x84"), Content: content, Notices: writer.notices}, err
}

// buildBody returns the BoQBody of group and its total.
func (w *bidWriter) buildBody(group *Group) (*xmltree.Node, decimal.Decimal, error) {
	itemList, total, err := w.buildItemList(group)
	if err != nil {
		return nil, total, err
	}
	entries := []*xmltree.Node{itemList}
	for _, child := range group.Groups {
		childBody, childTotal, err := w.buildBody(child)
		if err != nil {
			return nil, total, err
		}
		total = total.Add(childTotal)
		childTotals := xmltree.NewElement("Totals", buildAmount("Total", childTotal))
		entries = append(entries, w.buildEntry("BoQCtgy", child.Part, "").Append(childBody, childTotals))
	}
	if total.Abs().GreaterThanOrEqual(amountLimit) {
		return nil, total, newBidError("A total has more than the 11 digits that GAEB allows. Check the prices.")
	}
	return xmltree.NewOptional("BoQBody", entries...), total, nil
}

// buildEntry returns an element with an ID that is unique in the file.
func (w *bidWriter) buildEntry(name, part, index string) *xmltree.Node {
	w.elementCount++
	return xmltree.NewElement(name).AddAttribute("ID", "ID"+strconv.Itoa(w.elementCount)).AddAttribute("RNoPart", part).AddAttribute("RNoIndex", index)
}

func buildContractor(bidder *company.Company) *xmltree.Node {
	return xmltree.NewElement("CTR", xmltree.NewElement("Address",
		buildRequiredText("Name1", bidder.Name, 40),
		buildRequiredText("Street", bidder.Address.Street, 40),
		buildRequiredText("PCode", bidder.Address.Zip, 20),
		buildRequiredText("City", bidder.Address.City, 40),
	))
}

func buildInfo(tender *Tender) *xmltree.Node {
	info := xmltree.NewElement("BoQInfo", buildRequiredText("Name", tender.Name, 20))
	for _, level := range tender.Levels {
		numericFlag := "No"
		if level.IsNumeric {
			numericFlag = "Yes"
		}
		info.Append(xmltree.NewElement("BoQBkdn",
			xmltree.NewText("Type", level.Type),
			xmltree.NewText("LblBoQBkdn", level.Label),
			xmltree.NewText("Length", strconv.Itoa(level.Length)),
			xmltree.NewText("Num", numericFlag),
			xmltree.NewText("Alignment", level.Alignment),
		))
	}
	return info
}

// buildRequiredText returns an element even for empty text, cut to the schema's maxLength.
func buildRequiredText(name, text string, maxLength int) *xmltree.Node {
	return xmltree.NewElement(name, &xmltree.Node{Data: plaintext.Truncate(collapseSpaces(text), maxLength)})
}

func buildAmount(name string, amount decimal.Decimal) *xmltree.Node {
	return xmltree.NewText(name, amount.StringFixed(totals.AmountScale))
}
