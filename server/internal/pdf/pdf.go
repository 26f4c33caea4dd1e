// Package pdf writes laid-out pages as a PDF. Equal input gives equal bytes.
package pdf

import (
	"compress/zlib"
	"encoding/hex"
	"fmt"
	"strings"
	"sync"

	"github.com/signintech/gopdf"

	"corbel/server/internal/drawing"
	"corbel/server/internal/fonts"
)

const (
	// cornerPointCount is the number of points with which gopdf approximates a rounded corner.
	cornerPointCount = 8
	// gopdf allocates a 1 MB compressor for each page. That is a third of the time of a short
	// document, which is small without compression.
	minCompressedPageCount = 5
)

var loadFontContainer = sync.OnceValues(func() (*gopdf.FontContainer, error) {
	container := &gopdf.FontContainer{}
	for name, content := range fonts.Files {
		if err := container.AddTTFFontData(name, content); err != nil {
			return nil, fmt.Errorf("parse font %s: %w", name, err)
		}
	}
	return container, nil
})

// Document is the content of a PDF.
type Document struct {
	Title  string
	Author string
	// Pages holds at least one page. All pages have the same size.
	Pages []drawing.Page
	// Images maps the URL of each image element to a JPEG or a non-interlaced 8-bit PNG.
	Images map[string][]byte
}

// Write returns document as a PDF with subsets of the fonts that it uses.
func Write(document Document) ([]byte, error) {
	output := &writer{images: document.Images, addedFonts: map[string]bool{}}
	output.pdf.Start(gopdf.Config{PageSize: gopdf.Rect{W: document.Pages[0].Width, H: document.Pages[0].Height}})
	output.pdf.SetNoCompression()
	if len(document.Pages) >= minCompressedPageCount {
		output.pdf.SetCompressLevel(zlib.BestSpeed)
	}
	output.pdf.SetInfo(gopdf.PdfInfo{Title: document.Title, Author: document.Author, Producer: "Corbel"})
	for pageIndex, page := range document.Pages {
		output.pdf.AddPage()
		output.fillColor = ""
		for index := range page.Elements {
			element := &page.Elements[index]
			if err := output.drawElement(element); err != nil {
				return nil, fmt.Errorf("draw %s of block %q on page %d: %w", element.Kind, element.BlockID, pageIndex+1, err)
			}
		}
	}
	content, err := output.pdf.GetBytesPdfReturnErr()
	if err != nil {
		return nil, fmt.Errorf("serialize PDF: %w", err)
	}
	return content, nil
}

type writer struct {
	pdf        gopdf.GoPdf
	images     map[string][]byte
	addedFonts map[string]bool
	// fillColor is the color that the page last set for shapes or text, which share it.
	fillColor string
}

func (w *writer) drawElement(element *drawing.Element) error {
	switch element.Kind {
	case drawing.KindText:
		return w.drawText(element)
	case drawing.KindRect:
		return w.drawRect(element)
	case drawing.KindImage:
		return w.drawImage(element)
	case drawing.KindPath:
		w.drawPath(element)
	}
	return nil
}

func (w *writer) drawText(element *drawing.Element) error {
	if err := w.addFont(element.Font); err != nil {
		return err
	}
	if err := w.pdf.SetFontWithStyle(element.Font, gopdf.Regular, element.FontSize); err != nil {
		return err
	}
	w.pdf.SetTextColor(parseColor(element.Fill))
	w.fillColor = element.Fill
	w.pdf.SetXY(element.X, element.Y+element.Baseline)
	return w.pdf.Text(element.Text)
}

// addFont adds a font on its first use, since gopdf embeds every font that was added.
func (w *writer) addFont(name string) error {
	if w.addedFonts[name] {
		return nil
	}
	container, err := loadFontContainer()
	if err != nil {
		return err
	}
	w.addedFonts[name] = true
	return w.pdf.AddTTFFontFromFontContainer(name, container)
}

func (w *writer) drawRect(element *drawing.Element) error {
	style := w.setPaint(element)
	radius := min(element.CornerRadius, element.Width/2, element.Height/2)
	if radius <= 0 {
		w.pdf.RectFromUpperLeftWithStyle(element.X, element.Y, element.Width, element.Height, style)
		return nil
	}
	right, bottom := element.X+element.Width, element.Y+element.Height
	return w.pdf.Rectangle(element.X, element.Y, right, bottom, style, radius, cornerPointCount)
}

func (w *writer) drawPath(element *drawing.Element) {
	style := w.setPaint(element)
	points := make([]gopdf.Point, len(element.Points))
	for index, point := range element.Points {
		points[index] = gopdf.Point{X: element.X + point[0], Y: element.Y + point[1]}
	}
	if element.Fill != "" {
		w.pdf.Polygon(points, style)
		return
	}
	for index := 1; index < len(points); index++ {
		w.pdf.Line(points[index-1].X, points[index-1].Y, points[index].X, points[index].Y)
	}
}

func (w *writer) drawImage(element *drawing.Element) error {
	holder, err := gopdf.ImageHolderByBytes(w.images[element.ImageURL])
	if err != nil {
		return err
	}
	return w.pdf.ImageByHolder(holder, element.X, element.Y, &gopdf.Rect{W: element.Width, H: element.Height})
}

// setPaint selects the colors of element and returns gopdf's style: D strokes and F fills.
func (w *writer) setPaint(element *drawing.Element) string {
	style := ""
	if element.Stroke != "" {
		w.pdf.SetStrokeColor(parseColor(element.Stroke))
		w.pdf.SetLineWidth(element.StrokeWidth)
		style += "D"
	}
	if element.Fill == "" {
		return style
	}
	if element.Fill != w.fillColor {
		w.pdf.SetFillColor(parseColor(element.Fill))
		w.fillColor = element.Fill
	}
	return style + "F"
}

// parseColor returns black unless color has the form #RRGGBB.
func parseColor(color string) (red, green, blue uint8) {
	channels, err := hex.DecodeString(strings.TrimPrefix(color, "#"))
	if err != nil || len(channels) != 3 {
		return 0, 0, 0
	}
	return channels[0], channels[1], channels[2]
}
