package gaeb

import (
	"regexp"
	"strings"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"corbel/server/internal/apperror"
	"corbel/server/internal/locale"
	"corbel/server/internal/plaintext"
	"corbel/server/internal/position"
	"corbel/server/internal/xmltree"
)

const (
	maxTextLength = 20_000
	// maxDraftSize keeps the draft below the 10 MB that a client may send when it saves a price.
	maxDraftSize = 9_000_000
	// positionSize approximates the JSON bytes of a position without its texts.
	positionSize = 320
)

var (
	partPattern  = regexp.MustCompile(`^\w{1,14}$`)
	indexPattern = regexp.MustCompile(`^\w?$`)
)

// bodyReader converts the tree of a bill of quantities to positions.
type bodyReader struct {
	parsedTender
	language       locale.Locale
	defaultVatRate decimal.Decimal
	// numbersByID maps the XML ID of each item to its item number.
	numbersByID map[string]string
	usedNumbers map[string]bool
	markups     []*Markup
	draftSize   int
}

// bodyScope is the group that is being read, with the states that its content inherits.
type bodyScope struct {
	group         *Group
	parentID      *uuid.UUID
	isAlternative bool
	isCancelled   bool
}

func (r *bodyReader) readBody(body *xmltree.Node, scope bodyScope) error {
	for _, node := range body.GetChildren() {
		if err := r.readEntry(node, scope); err != nil {
			return err
		}
		if len(r.positions) > position.MaxCount || r.draftSize > maxDraftSize {
			return apperror.NewTooLarge("An offer holds at most 20,000 lines and 9 MB. Ask the client to split the tender into lots.")
		}
	}
	return nil
}

func (r *bodyReader) readEntry(node *xmltree.Node, scope bodyScope) error {
	switch node.Name {
	case "BoQCtgy":
		return r.readGroup(node, scope)
	case "Itemlist":
		return r.readBody(node, scope)
	case "Item", "MarkupItem":
		return r.readItem(node, scope)
	case "Remark", "PerfDescr", "AddText":
		r.readRemark(node, scope)
	}
	return nil
}

func (r *bodyReader) readGroup(node *xmltree.Node, scope bodyScope) (err error) {
	group := &Group{Part: node.GetAttribute("RNoPart")}
	if group.Number, err = r.reserveNumber(scope, group.Part, ""); err != nil {
		return err
	}
	var text richText
	row := position.Position{Kind: position.KindTitle, ItemNumber: group.Number, Text: text.flatten(node.Find("LblTx"))}
	if scope.parentID == nil && r.tender.Levels[0].Type == "Lot" {
		row.Kind = position.KindLot
	}
	isCancelled := scope.isCancelled || hasFlag(node, "NotApplBoQ")
	if isCancelled {
		row.Text = r.markCancelled(row)
	} else {
		scope.group.Groups = append(scope.group.Groups, group)
	}
	return r.readBody(node.Find("BoQBody"), bodyScope{
		group:         group,
		parentID:      new(r.addPosition(row, scope, &text)),
		isAlternative: scope.isAlternative || isAlternative(node, "ALNBSerNo"),
		isCancelled:   isCancelled,
	})
}

func (r *bodyReader) readRemark(node *xmltree.Node, scope bodyScope) {
	var text richText
	lines := []string{text.flatten(node.Find("PerfLbl"), node.Find("OutlineAddText"), node.Find("DetailAddText"))}
	for _, description := range node.FindAll("Description") {
		lines = append(lines, joinLines(text.readDescription(description)))
	}
	if content := joinLines(lines...); content != "" || text.hasImage {
		r.addPosition(position.Position{Kind: position.KindText, Text: content}, scope, &text)
	}
}

// addPosition appends row, whose texts come from source, and returns its ID.
func (r *bodyReader) addPosition(row position.Position, scope bodyScope, source *richText) uuid.UUID {
	if source.hasImage {
		r.notices.add(noticeImage, row.ItemNumber)
	}
	text, description := plaintext.Truncate(row.Text, maxTextLength), plaintext.Truncate(row.Description, maxTextLength)
	if text != row.Text || description != row.Description {
		r.notices.add(noticeShortened, row.ItemNumber)
	}
	row.ID, row.ParentID, row.Sort = uuid.New(), scope.parentID, len(r.positions)
	row.Text, row.Description = text, description
	r.positions = append(r.positions, row)
	r.draftSize += positionSize + len(text) + len(description)
	return row.ID
}

// reserveNumber returns the full number of an entry, which must be valid and unique.
func (r *bodyReader) reserveNumber(scope bodyScope, part, index string) (string, error) {
	number := joinNumber(joinNumber(scope.group.Number, part), index)
	if !partPattern.MatchString(part) || !indexPattern.MatchString(index) {
		return "", newFileError("The item number “%.40s” is incomplete or not valid. Ask the client to export the file again.", number)
	}
	if len(number) > maxShortTextLength {
		return "", newFileError("The item number “%.40s…” is longer than 300 characters.", number)
	}
	if r.usedNumbers[number] {
		return "", newFileError("The item number %s occurs twice. Ask the client to correct the file.", number)
	}
	r.usedNumbers[number] = true
	return number, nil
}

// markCancelled reports row and returns its text with a label.
func (r *bodyReader) markCancelled(row position.Position) string {
	r.notices.add(noticeCancelled, row.ItemNumber)
	return r.language.Translate("Cancelled: ", "Entfällt: ") + row.Text
}

// isAlternative reports whether the serial number is above 0, which marks the base item or group.
func isAlternative(node *xmltree.Node, serialNumberName string) bool {
	return strings.TrimLeft(node.GetText(serialNumberName), "0") != ""
}
