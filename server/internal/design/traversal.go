package design

import (
	"cmp"
	"errors"
	"slices"
)

// The limits of a template.
const (
	MaxBlockCount = 1000
	MaxDepth      = 12
	MaxImageCount = 20
)

// ErrTooComplex reports a template that exceeds a limit.
var ErrTooComplex = errors.New("template exceeds MaxBlockCount, MaxDepth or MaxImageCount")

// Override returns the template with the page size and the non-nil sections of changes.
func (t Template) Override(changes Template) Template {
	t.PageSize = cmp.Or(changes.PageSize, t.PageSize)
	if changes.Header != nil {
		t.Header = changes.Header
	}
	if changes.Blocks != nil {
		t.Blocks = changes.Blocks
	}
	if changes.Footer != nil {
		t.Footer = changes.Footer
	}
	return t
}

// Validate returns ErrTooComplex if the template exceeds a limit.
func (t Template) Validate() error {
	blockCount, greatestDepth := 0, 0
	t.VisitBlocks(func(_ *Block, depth int) {
		blockCount++
		greatestDepth = max(greatestDepth, depth)
	})
	if blockCount > MaxBlockCount || greatestDepth > MaxDepth || len(t.ListImageURLs()) > MaxImageCount {
		return ErrTooComplex
	}
	return nil
}

// ListImageURLs returns the distinct media URLs that the blocks name.
func (t Template) ListImageURLs() []string {
	var urls []string
	t.VisitBlocks(func(block *Block, _ int) {
		if block.ImageURL != "" && !slices.Contains(urls, block.ImageURL) {
			urls = append(urls, block.ImageURL)
		}
	})
	return urls
}

// VisitBlocks calls visit for every block, parents first. Top-level blocks have depth 1.
func (t Template) VisitBlocks(visit func(block *Block, depth int)) {
	for _, section := range [][]Block{t.Header, t.Blocks, t.Footer} {
		visitBlocks(section, 1, visit)
	}
}

func visitBlocks(blocks []Block, depth int, visit func(*Block, int)) {
	for index := range blocks {
		block := &blocks[index]
		visit(block, depth)
		visitBlocks(block.Blocks, depth+1, visit)
		visitBlocks(block.ElseBlocks, depth+1, visit)
	}
}
