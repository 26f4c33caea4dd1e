// Package drawing defines laid-out pages, which both the PDF writer and the app draw. Coordinates
// are points from the top left corner of the page, and colors have the form #RRGGBB.
package drawing

import "github.com/shopspring/decimal"

// Result is a template laid out with its data.
type Result struct {
	Pages      []Page      `json:"pages"`
	Warnings   []Warning   `json:"warnings"`
	Conditions []Condition `json:"conditions"`
	Chart      *Chart      `json:"chart,omitempty"`
}

// Chart holds the data that chart blocks draw.
type Chart struct {
	Labels []string `json:"labels"`
	Series []Series `json:"series"`
}

// Series has one value for each label of its chart.
type Series struct {
	Name   string            `json:"name"`
	Values []decimal.Decimal `json:"values"`
}

// Page holds elements in drawing order.
type Page struct {
	Width    float64   `json:"width"`
	Height   float64   `json:"height"`
	Elements []Element `json:"elements"`
}

// Kind selects how an element is drawn.
type Kind string

// The kinds of element.
const (
	KindText  Kind = "text"
	KindRect  Kind = "rect"
	KindPath  Kind = "path"
	KindImage Kind = "image"
)

// Element is one drawing primitive. X, Y, Width and Height are its bounding box.
type Element struct {
	Kind    Kind    `json:"kind"`
	BlockID string  `json:"blockId"`
	X       float64 `json:"x"`
	Y       float64 `json:"y"`
	Width   float64 `json:"width"`
	Height  float64 `json:"height"`

	Text string `json:"text,omitempty"`
	// Font is a PostScript name.
	Font     string  `json:"font,omitempty"`
	FontSize float64 `json:"fontSize,omitempty"`
	// Baseline is the distance from Y to the baseline of the text.
	Baseline float64 `json:"baseline,omitempty"`

	Fill         string  `json:"fill,omitempty"`
	Stroke       string  `json:"stroke,omitempty"`
	StrokeWidth  float64 `json:"strokeWidth,omitempty"`
	CornerRadius float64 `json:"cornerRadius,omitempty"`
	// Points of a path are relative to X and Y. A path with a Fill is closed.
	Points   [][2]float64 `json:"points,omitempty"`
	ImageURL string       `json:"imageUrl,omitempty"`
}

// WarningCode identifies the cause of a warning.
type WarningCode string

// The warning codes.
const (
	WarningUnknownField      WarningCode = "unknown_field"
	WarningInvalidExpression WarningCode = "invalid_expression"
	WarningMissingGlyph      WarningCode = "missing_glyph"
	WarningMissingImage      WarningCode = "missing_image"
	WarningMissingData       WarningCode = "missing_data"
	WarningOverflow          WarningCode = "overflow"
)

// Warning describes, in words for users, something that a block could not print as designed.
type Warning struct {
	BlockID string      `json:"blockId"`
	Code    WarningCode `json:"code"`
	Message string      `json:"message"`
}

// Condition reports whether the expression of a condition block was true on any page.
type Condition struct {
	BlockID string `json:"blockId"`
	IsShown bool   `json:"isShown"`
}
