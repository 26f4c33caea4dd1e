package gaeb

import (
	"strings"

	"corbel/server/internal/plaintext"
	"corbel/server/internal/xmltree"
)

// richText converts GAEB's text markup to plain lines.
type richText struct {
	content      strings.Builder
	hasImage     bool
	bidderFields []string
}

// flatten returns the text of nodes, and records their images and bidder fields in t.
func (t *richText) flatten(nodes ...*xmltree.Node) string {
	t.content.Reset()
	for _, node := range nodes {
		t.writeChildren(node, "", "\n")
	}
	lines := strings.Split(t.content.String(), "\n")
	for index, line := range lines {
		lines[index] = collapseSpaces(line)
	}
	return joinLines(lines...)
}

func (t *richText) writeNode(node *xmltree.Node) {
	switch node.Name {
	case "":
		t.content.WriteString(strings.ReplaceAll(node.Data, "\n", " "))
	case "image":
		t.hasImage = true
	case "p", "br", "div":
		t.writeChildren(node, "", "\n")
	case "tr":
		t.writeChildren(node, "\n", "\n")
	case "li":
		t.writeChildren(node, "\n– ", "\n")
	case "td", "th", "ComplCaption", "ComplBody", "ComplTail":
		t.writeChildren(node, " ", " ")
	case "TextComplement":
		t.writeComplement(node)
	default:
		t.writeChildren(node, "", "")
	}
}

func (t *richText) writeChildren(node *xmltree.Node, prefix, suffix string) {
	t.content.WriteString(prefix)
	for _, child := range node.GetChildren() {
		t.writeNode(child)
	}
	t.content.WriteString(suffix)
}

// writeComplement writes a bidder's field as "[label: …]", which findBidderAnswer reads back.
func (t *richText) writeComplement(node *xmltree.Node) {
	if node.GetAttribute("Kind") != "Bidder" {
		t.writeChildren(node, "", "")
		return
	}
	label := node.GetAttribute("MarkLbl")
	t.bidderFields = append(t.bidderFields, label)
	t.writeChildren(node.Find("ComplCaption"), " ", " ["+label+": …] ")
	t.writeChildren(node.Find("ComplTail"), "", " ")
}

// findBidderAnswer returns "" if the field with label is missing from text or still holds its dots.
func findBidderAnswer(text, label string) string {
	_, remainder, _ := strings.Cut(text, "["+label+":")
	answer, _, isClosed := strings.Cut(remainder, "]")
	if !isClosed {
		return ""
	}
	return strings.Trim(answer, "… ")
}

func collapseSpaces(text string) string { return strings.Join(strings.Fields(text), " ") }

// joinLines skips empty lines.
func joinLines(lines ...string) string {
	return plaintext.JoinNonEmpty("\n", lines...)
}

// readDescription returns the short and the long text of a Description element. The long text is
// empty if it only repeats the short one.
func (t *richText) readDescription(description *xmltree.Node) (shortText, longText string) {
	shortText = t.flatten(description.Find("CompleteText", "OutlineText", "OutlTxt"), description.Find("OutlineText", "OutlTxt"))
	longText = t.flatten(description.Find("CompleteText", "DetailTxt"))
	if shortText == "" {
		shortText, longText, _ = strings.Cut(longText, "\n")
	}
	if longText == shortText {
		longText = ""
	}
	return collapseSpaces(shortText), longText
}
