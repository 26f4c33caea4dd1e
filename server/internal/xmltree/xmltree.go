// Package xmltree builds, writes and parses XML as a tree of nodes.
package xmltree

import (
	"bytes"
	"encoding/xml"
	"fmt"
	"slices"
	"strings"
)

// Node is an element, or character data if Name is empty. A nil *Node is an absent element: the
// constructors skip it, and the getters return zero values for it.
type Node struct {
	Name       string
	Data       string
	Attributes []xml.Attr
	Children   []*Node
}

// NewElement returns an element with those of children that are not nil.
func NewElement(name string, children ...*Node) *Node {
	return (&Node{Name: name}).Append(children...)
}

// NewOptional is NewElement, but returns nil instead of an element without children.
func NewOptional(name string, children ...*Node) *Node {
	if element := NewElement(name, children...); len(element.Children) > 0 {
		return element
	}
	return nil
}

// NewText returns an element that holds the trimmed text, or nil if text is blank.
func NewText(name, text string) *Node {
	if text = strings.TrimSpace(text); text == "" {
		return nil
	}
	return NewElement(name, &Node{Data: text})
}

// Append adds those of children that are not nil, and returns n.
func (n *Node) Append(children ...*Node) *Node {
	n.Children = slices.Grow(n.Children, len(children))
	for _, child := range children {
		if child != nil {
			n.Children = append(n.Children, child)
		}
	}
	return n
}

// AddAttribute adds an attribute unless n is nil or value is empty, and returns n.
func (n *Node) AddAttribute(name, value string) *Node {
	if n != nil && value != "" {
		n.Attributes = append(n.Attributes, xml.Attr{Name: xml.Name{Local: name}, Value: value})
	}
	return n
}

// GetAttribute returns the trimmed value of the attribute with the given local name.
func (n *Node) GetAttribute(name string) string {
	if n == nil {
		return ""
	}
	for _, attribute := range n.Attributes {
		if attribute.Name.Local == name {
			return strings.TrimSpace(attribute.Value)
		}
	}
	return ""
}

// GetChildren returns the child elements and the character data of n, in document order.
func (n *Node) GetChildren() []*Node {
	if n == nil {
		return nil
	}
	return n.Children
}

// Find follows the first child element of each name in path.
func (n *Node) Find(path ...string) *Node {
	if len(path) == 0 {
		return n
	}
	for _, child := range n.GetChildren() {
		if child.Name == path[0] {
			return child.Find(path[1:]...)
		}
	}
	return nil
}

// FindAll returns the child elements with the given name.
func (n *Node) FindAll(name string) []*Node {
	var matches []*Node
	for _, child := range n.GetChildren() {
		if child.Name == name {
			matches = append(matches, child)
		}
	}
	return matches
}

// GetText returns the trimmed character data directly inside the element at path.
func (n *Node) GetText(path ...string) string {
	var text strings.Builder
	for _, child := range n.Find(path...).GetChildren() {
		text.WriteString(child.Data)
	}
	return strings.TrimSpace(text.String())
}

// Encode returns root as an indented UTF-8 document. Characters that XML forbids become U+FFFD.
func Encode(root *Node) ([]byte, error) {
	output := bytes.NewBufferString(xml.Header)
	encoder := xml.NewEncoder(output)
	encoder.Indent("", "\t")
	if err := encodeNode(encoder, root); err != nil {
		return nil, fmt.Errorf("encode %s: %w", root.Name, err)
	}
	err := encoder.Close()
	return output.Bytes(), err
}

func encodeNode(encoder *xml.Encoder, node *Node) error {
	if node.Name == "" {
		return encoder.EncodeToken(xml.CharData(node.Data))
	}
	start := xml.StartElement{Name: xml.Name{Local: node.Name}, Attr: node.Attributes}
	if err := encoder.EncodeToken(start); err != nil {
		return err
	}
	for _, child := range node.Children {
		if err := encodeNode(encoder, child); err != nil {
			return err
		}
	}
	return encoder.EncodeToken(start.End())
}
