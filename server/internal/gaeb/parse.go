package gaeb

import (
	"cmp"
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"github.com/shopspring/decimal"

	"corbel/server/internal/apperror"
	"corbel/server/internal/company"
	"corbel/server/internal/locale"
	"corbel/server/internal/plaintext"
	"corbel/server/internal/position"
	"corbel/server/internal/xmltree"
)

const (
	requestPhase       = "83"
	maxLevelCount      = 7
	maxLevelLength     = 14
	maxShortTextLength = 300
)

var (
	awardTermNames = []string{"OpenDate", "EvalEnd", "SubmLoc", "CnstStart", "CnstEnd", "WarrDur"}
	numberPattern  = regexp.MustCompile(`^[+-]?([0-9]{1,11}(\.[0-9]{1,3}0{0,6})?|\.[0-9]{1,3})$`)
)

// parsedTender is an X83 as the content of an offer.
type parsedTender struct {
	tender    Tender
	subject   string
	positions []position.Position
	notices   noticeList
}

func newFileError(format string, arguments ...any) error {
	return apperror.NewInvalidField("file", fmt.Sprintf(format, arguments...))
}

// parseTender reads an X83 for bidder. Every error is an *apperror.Error.
func parseTender(content []byte, bidder *company.Company) (*parsedTender, error) {
	root, err := parseRoot(content)
	if err != nil {
		return nil, err
	}
	award := root.Find("Award")
	info := award.Find("BoQ", "BoQInfo")
	reader := &bodyReader{
		language:       locale.New(bidder.Locale, bidder.Currency),
		numbersByID:    map[string]string{},
		usedNumbers:    map[string]bool{},
		defaultVatRate: bidder.GetDefaultVatRate(),
	}
	reader.tender = Tender{ProjectName: root.GetText("PrjInfo", "NamePrj"), Name: info.GetText("Name")}
	if reader.tender.Levels, err = parseLevels(info); err != nil {
		return nil, err
	}
	subject := cmp.Or(info.GetText("LblBoQ"), root.GetText("PrjInfo", "LblPrj"), reader.tender.ProjectName, reader.tender.Name)
	reader.subject = plaintext.Truncate(collapseSpaces(subject), maxShortTextLength)

	scope := bodyScope{group: &reader.tender.Root}
	for _, body := range []*xmltree.Node{root.Find("PrjInfo"), award, award.Find("BoQ", "BoQBody"), root} {
		if err := reader.readBody(body, scope); err != nil {
			return nil, err
		}
	}
	if reader.countPositions(func(kind position.Kind) bool { return kind == position.KindItem }) == 0 {
		return nil, newFileError("This bill of quantities has no items to price.")
	}
	reader.resolveMarkups()
	reader.readTerms(root, bidder.Currency)
	return &reader.parsedTender, nil
}

func parseRoot(content []byte) (*xmltree.Node, error) {
	file, err := xmltree.Parse(content)
	if errors.Is(err, xmltree.ErrTooLarge) {
		return nil, apperror.NewTooLarge("This file has more than 2,000,000 XML nodes or 100 levels. Ask the client to split it into lots.")
	}
	root := file.Find("GAEB")
	if err != nil || root == nil {
		return nil, newFileError("This isn’t a GAEB XML file, or it is damaged. Ask the client for the X83 file; D83 and P83 files can’t be read.")
	}
	if phase := root.GetText("Award", "DP"); phase != requestPhase {
		return nil, newFileError("This GAEB file isn’t a request for bids. Ask the client for the X83 file.")
	}
	return root, nil
}

func parseLevels(info *xmltree.Node) ([]Level, error) {
	errInvalid := newFileError("This file has no valid numbering scheme. Ask the client to export it again.")
	var levels []Level
	for _, node := range info.FindAll("BoQBkdn") {
		length, err := strconv.Atoi(node.GetText("Length"))
		if err != nil || length < 1 || length > maxLevelLength {
			return nil, errInvalid
		}
		levels = append(levels, Level{
			Type:      node.GetText("Type"),
			Label:     node.GetText("LblBoQBkdn"),
			Length:    length,
			IsNumeric: hasFlag(node, "Num"),
			Alignment: node.GetText("Alignment"),
		})
	}
	if len(levels) == 0 || len(levels) > maxLevelCount {
		return nil, errInvalid
	}
	return levels, nil
}

// readTerms chooses the version of the bid, and reports what concerns the whole file.
func (p *parsedTender) readTerms(root *xmltree.Node, bidderCurrency string) {
	p.tender.FormatVersion = root.GetText("GAEBInfo", "Version")
	if versionDates[p.tender.FormatVersion] == "" {
		p.tender.FormatVersion = fallbackVersion
		p.notices.add(noticeOldVersion, "")
	}
	terms := root.Find("Award", "AwardInfo")
	if slices.ContainsFunc(awardTermNames, func(name string) bool { return terms.GetText(name) != "" }) {
		p.notices.add(noticeTerms, "")
	}
	currency := strings.Replace(cmp.Or(terms.GetText("Cur"), root.GetText("PrjInfo", "Cur"), bidderCurrency), "€", "EUR", 1)
	if currency != bidderCurrency {
		message := fmt.Sprintf("The client asks for prices in %.3s. Your offer and bid are in %s.", currency, bidderCurrency)
		p.notices.add(Notice{Title: "Another currency", Message: message}, "")
	}
}

func (p *parsedTender) countPositions(isCounted func(position.Kind) bool) int {
	count := 0
	for index := range p.positions {
		if isCounted(p.positions[index].Kind) {
			count++
		}
	}
	return count
}

func hasFlag(node *xmltree.Node, name string) bool { return node.GetText(name) == "Yes" }

// parseNumber returns nil if the element is absent or empty.
func parseNumber(node *xmltree.Node, name, itemNumber string) (*decimal.Decimal, error) {
	text := node.GetText(name)
	if text == "" {
		return nil, nil
	}
	if len(node.FindAll(name)) > 1 {
		return nil, newFileError("Item %s has two values for “%s”. Ask the client to correct the file.", itemNumber, name)
	}
	if !numberPattern.MatchString(text) {
		return nil, newFileError("Item %s has the number “%.20s”, which GAEB doesn’t allow. Ask the client to export the file again.", itemNumber, text)
	}
	return new(decimal.RequireFromString(text)), nil
}
