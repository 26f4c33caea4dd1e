package position_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/internal/position"
)

func buildGroup(parentID *uuid.UUID) position.Position {
	return position.Position{ID: uuid.New(), ParentID: parentID, Kind: position.KindTitle}
}

func buildItem(parentID *uuid.UUID, lineNet int64) position.Position {
	return position.Position{ID: uuid.New(), ParentID: parentID, Kind: position.KindItem, LineNet: decimal.NewFromInt(lineNet)}
}

func TestBuildTreeOrdersChildrenAfterTheirGroup(t *testing.T) {
	group := buildGroup(nil)
	firstChild, secondChild, lastRoot := buildItem(&group.ID, 0), buildItem(&group.ID, 0), buildItem(nil, 0)
	secondChild.Sort, lastRoot.Sort = 1, 1

	tree, err := position.BuildTree([]position.Position{lastRoot, secondChild, firstChild, group})

	require.NoError(t, err)
	var actual []uuid.UUID
	for _, node := range tree {
		actual = append(actual, node.ID)
	}
	assert.Equal(t, []uuid.UUID{group.ID, firstChild.ID, secondChild.ID, lastRoot.ID}, actual)
}

func TestBuildTreeRejectsInvalidTrees(t *testing.T) {
	item := buildItem(nil, 0)
	outer := buildGroup(nil)
	inner := buildGroup(&outer.ID)
	outer.ParentID = &inner.ID
	cases := map[string]struct {
		positions       []position.Position
		expectedMessage string
	}{
		"duplicate ID":       {[]position.Position{item, item}, "positions.1.id"},
		"unknown parent":     {[]position.Position{buildItem(new(uuid.New()), 0)}, "doesn't exist"},
		"child of an item":   {[]position.Position{item, buildItem(&item.ID, 0)}, "Only a title, lot or trade"},
		"parent cycle":       {[]position.Position{item, outer, inner}, "inside itself"},
		"too many positions": {make([]position.Position, position.MaxCount+1), "20,000"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			_, err := position.BuildTree(testCase.positions)

			assert.ErrorContains(t, err, testCase.expectedMessage)
		})
	}
}

func TestSumGroupsExcludesOptionalItems(t *testing.T) {
	group := buildGroup(nil)
	optionalItem := buildItem(&group.ID, 40)
	optionalItem.IsOptional = true
	tree, err := position.BuildTree([]position.Position{group, buildItem(&group.ID, 100), optionalItem})
	require.NoError(t, err)

	tree.SumGroups()

	assert.Equal(t, "100", tree[0].LineNet.String())
}

func TestSumGroupsReachesTheRootAtMaximumDepth(t *testing.T) {
	positions := []position.Position{buildGroup(nil)}
	for len(positions) < position.MaxCount-1 {
		positions = append(positions, buildGroup(new(positions[len(positions)-1].ID)))
	}
	positions = append(positions, buildItem(new(positions[len(positions)-1].ID), 25))
	tree, err := position.BuildTree(positions)
	require.NoError(t, err)

	tree.SumGroups()

	assert.Equal(t, "25", positions[0].LineNet.String())
}
