package gaeb

import (
	"fmt"
	"math"
	"slices"
	"strconv"

	"corbel/server/internal/position"
)

// itemNumberStep is the customary distance between item numbers.
const itemNumberStep = 10

// matching relates the items of an edited offer to its tender.
type matching struct {
	rowsByNumber map[string]*position.Position
	// addedRows holds the items that the tender lacks, by the group that takes them.
	addedRows map[*Group][]*position.Position
}

// matchPositions assigns an added item to the group of the tender item or item group before it, since
// a bid can add no groups. Before the first of those, it takes the first group with items.
func matchPositions(tender *Tender, tree position.Tree) matching {
	itemGroups := listItemGroups(&tender.Root)
	groupsByNumber, groupsByItemNumber := map[string]*Group{}, map[string]*Group{}
	for _, group := range itemGroups {
		groupsByNumber[group.Number] = group
		for _, item := range group.Items {
			groupsByItemNumber[item.Number] = group
		}
	}

	result := matching{rowsByNumber: map[string]*position.Position{}, addedRows: map[*Group][]*position.Position{}}
	currentGroup := itemGroups[0]
	for _, node := range tree {
		number := node.ItemNumber
		switch {
		case node.Kind.IsGroup() && number != "" && groupsByNumber[number] != nil:
			currentGroup = groupsByNumber[number]
		case node.Kind != position.KindItem:
			continue
		case groupsByItemNumber[number] != nil && result.rowsByNumber[number] == nil:
			currentGroup, result.rowsByNumber[number] = groupsByItemNumber[number], node.Position
		default:
			result.addedRows[currentGroup] = append(result.addedRows[currentGroup], node.Position)
		}
	}
	return result
}

func listItemGroups(group *Group) []*Group {
	var groups []*Group
	if len(group.Items) > 0 {
		groups = append(groups, group)
	}
	for _, child := range group.Groups {
		groups = append(groups, listItemGroups(child)...)
	}
	return groups
}

// allocateParts returns count unused item numbers in group: after its last item while they fit the
// numbering scheme, and then the lowest free ones.
func (t *Tender) allocateParts(group *Group, count int) ([]string, error) {
	length := len(group.Items[0].Part)
	if index := slices.IndexFunc(t.Levels, func(level Level) bool { return level.Type == "Item" }); index >= 0 {
		length = t.Levels[index].Length
	}
	isUsed, highest := map[int]bool{}, 0
	for _, part := range group.listUsedParts() {
		if value, err := strconv.Atoi(part); err == nil {
			isUsed[value], highest = true, max(highest, value)
		}
	}

	var parts []string
	allocateFrom := func(start, step int) {
		for value := start; len(parts) < count && value < int(math.Pow10(length)); value += step {
			if !isUsed[value] {
				isUsed[value], parts = true, append(parts, fmt.Sprintf("%0*d", length, value))
			}
		}
	}
	allocateFrom(highest+itemNumberStep, itemNumberStep)
	allocateFrom(1, 1)
	if len(parts) < count {
		return nil, newBidError("The client’s numbering has no room for the lines that you added after %s. Remove some.", group.Items[0].Number)
	}
	return parts, nil
}

func (g *Group) listUsedParts() []string {
	parts := slices.Clone(g.CancelledParts)
	for _, item := range g.Items {
		parts = append(parts, item.Part)
	}
	return parts
}
