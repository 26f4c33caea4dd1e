package xmltree

import (
	"bytes"
	"encoding/xml"
	"errors"
	"io"

	"golang.org/x/net/html/charset"
)

const (
	maxNodeCount = 2_000_000
	maxDepth     = 100
)

// ErrTooLarge reports a document with more than maxNodeCount nodes or maxDepth levels.
var ErrTooLarge = errors.New("XML document exceeds the node count or depth limit")

// Parse returns a node whose child is the root element of content. Names have no namespace.
func Parse(content []byte) (*Node, error) {
	decoder := xml.NewDecoder(bytes.NewReader(content))
	decoder.CharsetReader = charset.NewReaderLabel
	stack := []*Node{{}}
	for nodeCount := 0; nodeCount <= maxNodeCount && len(stack) <= maxDepth; {
		token, err := decoder.Token()
		if errors.Is(err, io.EOF) {
			return stack[0], nil
		}
		if err != nil {
			return nil, err
		}
		parent := stack[len(stack)-1]
		switch token := token.(type) {
		case xml.StartElement:
			element := &Node{Name: token.Name.Local, Attributes: token.Attr}
			parent.Append(element)
			stack = append(stack, element)
			nodeCount += 1 + len(token.Attr)
		case xml.EndElement:
			stack = stack[:len(stack)-1]
		case xml.CharData:
			if !isIndentation(token) {
				parent.Append(&Node{Data: string(token)})
				nodeCount++
			}
		}
	}
	return nil, ErrTooLarge
}

func isIndentation(data []byte) bool {
	return len(bytes.TrimSpace(data)) == 0 && bytes.ContainsRune(data, '\n')
}
