// Package expression evaluates the expressions of templates: field paths, exact decimal arithmetic,
// comparisons, and, or, not and if. It uses the parser of expr and rejects every other kind of node.
package expression

import (
	"fmt"
	"regexp"
	"strings"
	"unicode/utf8"

	"github.com/expr-lang/expr/ast"
	"github.com/expr-lang/expr/conf"
	"github.com/expr-lang/expr/parser"
	"github.com/shopspring/decimal"

	"corbel/server/internal/printable"
)

// MaxLength is the greatest number of characters in an expression.
const MaxLength = 1000

var decimalLiteralPattern = regexp.MustCompile(`^[0-9]*\.[0-9]*$`)

var (
	errEmpty       = &Error{Message: "The formula is empty."}
	errTooLong     = &Error{Message: "A formula can have up to 1,000 characters."}
	errSyntax      = &Error{Message: "The formula can’t be read. Check its brackets and quotes, compare with ==, and write numbers like 1000.50."}
	errUnsupported = &Error{Message: "A formula can only use fields, numbers, quoted text, + - * /, comparisons, and, or, not and if."}
	errIfArguments = &Error{Message: "“if” needs three parts: if(condition, value, other value)."}
)

// Error is the type of every error of Evaluate. Message is written for users.
type Error struct {
	Message        string
	IsUnknownField bool
}

func (e *Error) Error() string { return e.Message }

func newUnknownFieldError(path string) *Error {
	return &Error{Message: fmt.Sprintf("“%s” is not a field, so it stays empty.", path), IsUnknownField: true}
}

// Scope provides the values of fields.
type Scope interface {
	LookupField(path string) (value printable.Value, exists bool)
}

// Evaluate returns the value of source in scope.
func Evaluate(source string, scope Scope) (printable.Value, error) {
	if strings.TrimSpace(source) == "" {
		return printable.Value{}, errEmpty
	}
	if utf8.RuneCountInString(source) > MaxLength {
		return printable.Value{}, errTooLong
	}
	config := conf.CreateNew()
	// Without the operator, "if" parses as a call, which is how spreadsheets write it.
	config.DisableIfOperator = true
	tree, err := parser.ParseWithConfig(source, config)
	if err != nil {
		return printable.Value{}, errSyntax
	}
	evaluate, err := (&compiler{source: []rune(source), scope: scope}).compileNode(tree.Node)
	if err != nil {
		return printable.Value{}, err
	}
	return evaluate()
}

// IsTruthy reports whether value is true, a number other than zero, a date or a non-empty text.
func IsTruthy(value printable.Value) bool {
	if value.IsNumeric() {
		return !value.Number.IsZero()
	}
	return value.Boolean || !value.Date.IsZero() || value.Text != ""
}

type evaluator func() (printable.Value, error)

// compiler checks the whole tree before any of it is evaluated, so that an unsupported node or an
// unknown field is reported even in a branch that the current data does not take.
type compiler struct {
	source         []rune
	scope          Scope
	operationCount int
}

func (c *compiler) compileNode(node ast.Node) (evaluator, error) {
	switch node := node.(type) {
	case *ast.IntegerNode:
		return newConstant(printable.Integer(node.Value)), nil
	case *ast.FloatNode:
		return c.compileDecimal(node)
	case *ast.StringNode:
		return newConstant(printable.Text(node.Value)), nil
	case *ast.BoolNode:
		return newConstant(printable.Boolean(node.Value)), nil
	case *ast.IdentifierNode, *ast.MemberNode:
		return c.compileField(node)
	case *ast.UnaryNode:
		return c.compileOperation(unaryOperators[node.Operator], node.Node)
	case *ast.BinaryNode:
		return c.compileOperation(binaryOperators[node.Operator], node.Left, node.Right)
	case *ast.CallNode:
		return c.compileCall(node)
	default:
		return nil, errUnsupported
	}
}

// compileDecimal reads the literal from the source, since the parser has rounded it to a float64.
func (c *compiler) compileDecimal(node *ast.FloatNode) (evaluator, error) {
	literal := string(c.source[node.Location().From:node.Location().To])
	if !decimalLiteralPattern.MatchString(literal) {
		return nil, errSyntax
	}
	number, err := decimal.NewFromString(literal)
	if err != nil {
		return nil, errSyntax
	}
	return newConstant(printable.Quantity(number, "")), nil
}

func (c *compiler) compileField(node ast.Node) (evaluator, error) {
	path, isPath := buildPath(node)
	if !isPath {
		return nil, errUnsupported
	}
	value, exists := c.scope.LookupField(path)
	if !exists {
		return nil, newUnknownFieldError(path)
	}
	return newConstant(value), nil
}

func (c *compiler) compileCall(node *ast.CallNode) (evaluator, error) {
	if name, _ := buildPath(node.Callee); !strings.EqualFold(name, "if") {
		return nil, errUnsupported
	}
	if len(node.Arguments) != 3 {
		return nil, errIfArguments
	}
	return c.compileOperation(selectBranch, node.Arguments...)
}

func (c *compiler) compileOperation(apply operator, nodes ...ast.Node) (evaluator, error) {
	if apply == nil {
		return nil, errUnsupported
	}
	// The parser shares the middle operand of a < b < c, so nested chains grow exponentially.
	c.operationCount++
	if c.operationCount > MaxLength {
		return nil, errTooLong
	}
	operands := make([]evaluator, len(nodes))
	for index, node := range nodes {
		operand, err := c.compileNode(node)
		if err != nil {
			return nil, err
		}
		operands[index] = operand
	}
	return func() (printable.Value, error) { return apply(operands) }, nil
}

func buildPath(node ast.Node) (path string, isPath bool) {
	switch node := node.(type) {
	case *ast.IdentifierNode:
		return node.Value, true
	case *ast.MemberNode:
		parentPath, isParentPath := buildPath(node.Node)
		if property, isName := node.Property.(*ast.StringNode); isName && isParentPath {
			return parentPath + "." + property.Value, true
		}
	}
	return "", false
}

func newConstant(value printable.Value) evaluator {
	return func() (printable.Value, error) { return value, nil }
}
