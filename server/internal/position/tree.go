package position

import (
	"cmp"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
)

// MaxCount is the largest number of positions in a tree.
const MaxCount = 20_000

// TreeError describes the position that makes a tree invalid.
type TreeError struct {
	// Field is the path of the invalid value, such as "positions.3.parentId".
	Field string
	// Message is shown to the user.
	Message string
}

func (e *TreeError) Error() string { return e.Field + ": " + e.Message }

// Node is a position with its location in the tree.
type Node struct {
	*Position
	// Parent is nil at depth 0.
	Parent *Position
	Depth  int
}

// Tree lists nodes in display order: each group is followed by its descendants.
// The nodes point into the slice from which the tree was built.
type Tree []Node

// BuildTree orders positions by parent and sort value, at any depth. Its error is a *TreeError.
func BuildTree(positions []Position) (Tree, error) {
	if len(positions) > MaxCount {
		return nil, &TreeError{Field: "positions", Message: "A document can have at most 20,000 positions."}
	}
	childrenByParent, err := groupByParent(positions)
	if err != nil {
		return nil, err
	}

	tree := make(Tree, 0, len(positions))
	var stack []Node
	pushChildren := func(parent *Position, depth int) {
		children := childrenByParent[parent]
		slices.SortStableFunc(children, func(a, b *Position) int { return cmp.Compare(a.Sort, b.Sort) })
		for _, child := range slices.Backward(children) {
			stack = append(stack, Node{Position: child, Parent: parent, Depth: depth})
		}
	}
	pushChildren(nil, 0)
	for len(stack) > 0 {
		node := stack[len(stack)-1]
		stack = stack[:len(stack)-1]
		tree = append(tree, node)
		pushChildren(node.Position, node.Depth+1)
	}

	// Every parent exists, so a position that no root reaches is in or below a cycle.
	if len(tree) < len(positions) {
		return nil, &TreeError{Field: "positions", Message: "A group can't be placed inside itself."}
	}
	return tree, nil
}

// SumGroups sets the LineNet of every group from the LineNet of the items below it.
func (t Tree) SumGroups() {
	for _, node := range t {
		if node.Kind != KindItem {
			node.LineNet = decimal.Zero
		}
	}
	for _, node := range slices.Backward(t) {
		if node.Parent != nil && (node.Kind.IsGroup() || node.IsCharged()) {
			node.Parent.LineNet = node.Parent.LineNet.Add(node.LineNet)
		}
	}
}

// groupByParent maps each parent to its children. The roots are under the nil key.
func groupByParent(positions []Position) (map[*Position][]*Position, error) {
	positionsByID := make(map[uuid.UUID]*Position, len(positions))
	for index := range positions {
		if positionsByID[positions[index].ID] != nil {
			return nil, newTreeError(index, "id", "Two positions have the same ID.")
		}
		positionsByID[positions[index].ID] = &positions[index]
	}

	childrenByParent := map[*Position][]*Position{}
	for index := range positions {
		child := &positions[index]
		var parent *Position
		if child.ParentID != nil {
			parent = positionsByID[*child.ParentID]
			if parent == nil {
				return nil, newTreeError(index, "parentId", "A position belongs to a group that doesn't exist.")
			}
			if !parent.Kind.IsGroup() {
				return nil, newTreeError(index, "parentId", "Only a title, lot or trade can contain positions.")
			}
		}
		childrenByParent[parent] = append(childrenByParent[parent], child)
	}
	return childrenByParent, nil
}

func newTreeError(index int, field, message string) *TreeError {
	return &TreeError{Field: fmt.Sprintf("positions.%d.%s", index, field), Message: message}
}
