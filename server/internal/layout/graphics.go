package layout

import (
	"cmp"
	"slices"

	qr "github.com/piglig/go-qr"

	"corbel/server/internal/design"
	"corbel/server/internal/drawing"
)

const (
	defaultImageHeight     = 60
	defaultCodeSize        = 68
	defaultSignatureWidth  = 220
	defaultSignatureHeight = 44
	signatureStrokeWidth   = 1.1
	// moduleOverlap hides the anti-aliased seam between the rows of a QR code.
	moduleOverlap = 0.08
	// automaticMask makes the encoder choose the mask pattern that scans best.
	automaticMask = -1
)

// layOutImage prints the company logo if block names no image.
func (r *renderer) layOutImage(block *design.Block, area frame) []fragment {
	url := cmp.Or(block.ImageURL, r.scope.Company.LogoURL)
	if url == "" {
		return nil
	}
	return r.fitImage(url, area, cmp.Or(block.Style.Height, defaultImageHeight))
}

// fitImage scales the image, keeping its proportions, to the width of area and to maxHeight.
func (r *renderer) fitImage(url string, area frame, maxHeight float64) []fragment {
	size, exists := r.imageSizes[url]
	if !exists {
		r.addWarning(area.blockID, drawing.WarningMissingImage, "This picture hasn’t been uploaded, so it is left out.")
		return nil
	}
	scale := min(area.width/float64(size.X), maxHeight/float64(size.Y))
	width, height := float64(size.X)*scale, float64(size.Y)*scale
	return []fragment{{height: height, elements: []drawing.Element{{
		Kind: drawing.KindImage, BlockID: area.blockID, ImageURL: url,
		X: area.getAlignedX(width), Width: width, Height: height,
	}}}}
}

// layOutSignature prints the signature above a line, or leaves room to sign on paper.
func (r *renderer) layOutSignature(block *design.Block, area frame) []fragment {
	area = area.withMaxWidth(cmp.Or(block.Style.Width, defaultSignatureWidth))
	signingArea := fragment{height: cmp.Or(block.Style.Height, defaultSignatureHeight)}
	caption := cmp.Or(block.Label, r.translate("Date and signature", "Datum und Unterschrift"))
	if signature := r.scope.Document.Signature; signature != nil {
		signingArea.elements = drawStrokes(signature.Strokes, area, signingArea.height-2)
		r.elementCount += len(slices.Concat(signature.Strokes...))
		if signature.ImageURL != "" {
			signingArea.elements = appendElements(nil, r.fitImage(signature.ImageURL, area, signingArea.height), 0)
		}
		caption += "\n" + r.scope.Locale.FormatTimestamp(signature.SignedAt)
		if signature.SignerName != "" {
			caption += " · " + signature.SignerName
		}
	}
	fragments := []fragment{mergeFragments([]fragment{signingArea, newRule(area, hairlineWidth, design.ColorMuted), {height: 3}})}
	keepAllWithNext(fragments)
	return append(fragments, r.layOutText(caption, area.withCaptionText())...)
}

func drawStrokes(strokes [][][2]float64, area frame, height float64) []drawing.Element {
	allPoints := slices.Concat(strokes...)
	if len(allPoints) == 0 {
		return nil
	}
	origin, size := measureBounds(allPoints)
	scale := 1.0
	if size[0] > 0 || size[1] > 0 {
		scale = min(area.width/size[0], max(height, 1)/size[1])
	}
	left, top := area.getAlignedX(size[0]*scale), height-size[1]*scale
	var elements []drawing.Element
	for _, stroke := range strokes {
		var points [][2]float64
		for _, point := range stroke {
			points = append(points, [2]float64{left + (point[0]-origin[0])*scale, top + (point[1]-origin[1])*scale})
		}
		if len(points) == 0 {
			continue
		}
		// A single point is a dot, which needs a length to be visible.
		if len(points) == 1 {
			points = append(points, [2]float64{points[0][0] + signatureStrokeWidth, points[0][1]})
		}
		path := area.newPath(points)
		path.Stroke, path.StrokeWidth = area.color, signatureStrokeWidth
		elements = append(elements, path)
	}
	return elements
}

// layOutPaymentCode draws the QR code with one rectangle for each horizontal run of dark modules.
func (r *renderer) layOutPaymentCode(block *design.Block, area frame) []fragment {
	payload := r.scope.Document.BuildPaymentCode()
	if payload == "" {
		r.addWarning(block.ID, drawing.WarningMissingData,
			"The payment code prints only on invoices and reminders in euros, and needs your IBAN.")
		return nil
	}
	code, err := encodePaymentCode(payload)
	if err != nil {
		r.addWarning(block.ID, drawing.WarningMissingData, "The payment code couldn’t be created.")
		return nil
	}
	area = area.withMaxWidth(min(cmp.Or(block.Style.Width, defaultCodeSize), maxGroupHeight))
	moduleCount := code.Size()
	moduleSize := area.width / float64(moduleCount)
	// About every fourth module starts a run.
	elements := make([]drawing.Element, 0, moduleCount*moduleCount/3)
	for row := range moduleCount {
		for column := 0; column < moduleCount; column++ {
			startColumn := column
			for column < moduleCount && code.Module(column, row) {
				column++
			}
			if column > startColumn {
				run := area.newRect(float64(row)*moduleSize, moduleSize+moduleOverlap, "#000000")
				run.X, run.Width = area.x+float64(startColumn)*moduleSize, float64(column-startColumn)*moduleSize
				elements = append(elements, run)
			}
		}
	}
	r.elementCount += len(elements)
	return []fragment{{height: area.width, elements: elements}}
}

// encodePaymentCode keeps error correction level M, which EPC069-12 prescribes and EncodeBinary would raise.
func encodePaymentCode(payload string) (*qr.QrCode, error) {
	segment, err := qr.MakeBytes([]byte(payload))
	if err != nil {
		return nil, err
	}
	return qr.EncodeSegments([]*qr.QrSegment{segment}, qr.Medium, qr.MinVersion, qr.MaxVersion, automaticMask, false)
}
