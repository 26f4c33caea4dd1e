package layout

import (
	"errors"
	"regexp"
	"slices"
	"strings"

	"corbel/server/internal/design"
	"corbel/server/internal/drawing"
	"corbel/server/internal/expression"
	"corbel/server/internal/printable"
)

// maxInterpolatedBytes bounds what the placeholders of one text block insert.
const maxInterpolatedBytes = 400_000

var placeholderPattern = regexp.MustCompile(`\{\{.*?\}\}`)

// interpolateText replaces the placeholders of block.Text. It omits a line whose placeholders are
// all valid and empty, so that "Phone {{company.phone}}" prints only if there is a phone number.
func (r *renderer) interpolateText(block *design.Block) string {
	var lines []string
	byteCount := 0
	for line := range strings.SplitSeq(block.Text, "\n") {
		placeholderCount, emptyCount := 0, 0
		line = placeholderPattern.ReplaceAllStringFunc(line, func(placeholder string) string {
			value, isValid := r.evaluateExpression(block.ID, placeholder[2:len(placeholder)-2])
			text := r.formatResult(value)
			placeholderCount++
			if isValid && text == "" {
				emptyCount++
			}
			if byteCount += len(text); byteCount > maxInterpolatedBytes {
				r.addWarning(block.ID, drawing.WarningOverflow, "This text is too long. Some of its fields are left out.")
				return ""
			}
			return text
		})
		if placeholderCount == 0 || emptyCount < placeholderCount {
			lines = append(lines, line)
		}
	}
	return strings.Join(lines, "\n")
}

func (r *renderer) formatField(block *design.Block) string {
	value, exists := r.scope.LookupField(block.Field)
	if !exists {
		// The parser reads a path with brackets, and flags any other as unknown.
		value, _ = r.evaluateExpression(block.ID, block.Field)
	}
	return r.formatResult(value)
}

func (r *renderer) formatFormula(block *design.Block) string {
	value, _ := r.evaluateExpression(block.ID, block.Expression)
	if block.Format != "" && value.IsNumeric() {
		value.Kind = printable.ValueKind(block.Format)
	}
	return r.formatResult(value)
}

func (r *renderer) formatResult(value printable.Value) string {
	if value.Kind == printable.KindMoney {
		value.Number = value.Number.Round(2)
	}
	return r.scope.Locale.FormatValue(value)
}

// selectBranch records the outcome of a condition block. An invalid expression counts as false.
func (r *renderer) selectBranch(block *design.Block) []design.Block {
	value, _ := r.evaluateExpression(block.ID, block.Expression)
	index := slices.IndexFunc(r.conditions, func(condition drawing.Condition) bool { return condition.BlockID == block.ID })
	if index < 0 {
		index = len(r.conditions)
		r.conditions = append(r.conditions, drawing.Condition{BlockID: block.ID})
	}
	if !expression.IsTruthy(value) {
		return block.ElseBlocks
	}
	r.conditions[index].IsShown = true
	return block.Blocks
}

// evaluateExpression adds a warning and returns the empty value if source is invalid.
func (r *renderer) evaluateExpression(blockID, source string) (value printable.Value, isValid bool) {
	r.elementCount += 1 + len(source)/expressionBytesPerElement
	if value, isField := r.scope.LookupCatalogField(strings.TrimSpace(source)); isField {
		return value, true
	}
	value, err := expression.Evaluate(source, r.scope)
	if err == nil {
		return value, true
	}
	code := drawing.WarningInvalidExpression
	if cause, isExpressionError := errors.AsType[*expression.Error](err); isExpressionError && cause.IsUnknownField {
		code = drawing.WarningUnknownField
	}
	r.addWarning(blockID, code, err.Error())
	return printable.Value{}, false
}
