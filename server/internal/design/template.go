// Package design defines templates and their blocks. Their JSON is the API's and is stored in the
// snapshots of final documents. All lengths are in points.
package design

// PageSize names a paper format.
type PageSize string

// The supported paper formats.
const (
	PageA4     PageSize = "a4"
	PageLetter PageSize = "letter"
)

// Template describes the layout of one document or report type.
type Template struct {
	// Version is zero for a built-in template.
	Version  int      `json:"version"`
	PageSize PageSize `json:"pageSize"`
	// Header and Footer repeat on every page.
	Header []Block `json:"header"`
	Blocks []Block `json:"blocks"`
	Footer []Block `json:"footer"`
}

// BlockType selects what a block prints.
type BlockType string

// The block types.
const (
	TypeText      BlockType = "text"
	TypeField     BlockType = "field"
	TypeFormula   BlockType = "formula"
	TypeImage     BlockType = "image"
	TypeTable     BlockType = "table"
	TypeTotals    BlockType = "totals"
	TypeCondition BlockType = "condition"
	TypeLine      BlockType = "line"
	TypeBox       BlockType = "box"
	TypeChart     BlockType = "chart"
	TypeColumns   BlockType = "columns"
	TypeSpacer    BlockType = "spacer"
	TypePageBreak BlockType = "pageBreak"
	TypeSignature BlockType = "signature"
	TypePaymentQR BlockType = "paymentQr"
)

// The values of Block.Source for a table. The default is SourcePositions.
const (
	SourcePositions   = "positions"
	SourceTimeEntries = "timeEntries"
	SourceDeductions  = "deductions"
	SourceReminder    = "reminder"
	SourceReport      = "report"
)

// The values of Style.Align, Style.VerticalAlign and Style.Weight that differ from the default.
const (
	AlignCenter = "center"
	AlignRight  = "right"
	AlignMiddle = "middle"
	AlignBottom = "bottom"
	WeightBold  = "bold"
)

// Block is one element of a template. TemplateBlock in the API contract describes each field.
type Block struct {
	ID             string    `json:"id"`
	Type           BlockType `json:"type"`
	Name           string    `json:"name,omitempty"`
	Text           string    `json:"text,omitempty"`
	Label          string    `json:"label,omitempty"`
	Field          string    `json:"field,omitempty"`
	Expression     string    `json:"expression,omitempty"`
	Format         string    `json:"format,omitempty"`
	ImageURL       string    `json:"imageUrl,omitempty"`
	Source         string    `json:"source,omitempty"`
	Columns        []Column  `json:"columns,omitempty"`
	HasGroupTotals bool      `json:"hasGroupTotals,omitempty"`
	ChartType      string    `json:"chartType,omitempty"`
	Blocks         []Block   `json:"blocks,omitempty"`
	ElseBlocks     []Block   `json:"elseBlocks,omitempty"`
	Style          Style     `json:"style,omitzero"`
}

// Column selects a column of the positions table. An empty Label selects the standard one.
type Column struct {
	Key   string `json:"key"`
	Label string `json:"label,omitempty"`
}

// Style holds the appearance of a block. Nested blocks inherit FontSize, Weight, Color and Align.
type Style struct {
	FontSize        float64 `json:"fontSize,omitempty"`
	Weight          string  `json:"weight,omitempty"`
	Color           string  `json:"color,omitempty"`
	Align           string  `json:"align,omitempty"`
	VerticalAlign   string  `json:"verticalAlign,omitempty"`
	AccentColor     string  `json:"accentColor,omitempty"`
	BackgroundColor string  `json:"backgroundColor,omitempty"`
	BorderColor     string  `json:"borderColor,omitempty"`
	CornerRadius    float64 `json:"cornerRadius,omitempty"`
	Padding         float64 `json:"padding,omitempty"`
	SpaceBefore     float64 `json:"spaceBefore,omitempty"`
	SpaceAfter      float64 `json:"spaceAfter,omitempty"`
	Width           float64 `json:"width,omitempty"`
	Height          float64 `json:"height,omitempty"`
	KeepWithNext    bool    `json:"keepWithNext,omitempty"`
}
