package media

import (
	"bytes"
	"fmt"
	"image"
	_ "image/gif" // Registers the GIF decoder.
	"image/jpeg"
	"image/png"
	"math"
	"slices"

	"golang.org/x/image/draw"
	_ "golang.org/x/image/webp" // Registers the WebP decoder.

	"corbel/server/internal/apperror"
)

const (
	maxImageMB    = 15
	maxMegapixels = 50
	jpegQuality   = 85
)

var (
	supportedFormats    = []string{"jpeg", "png", "gif", "webp"}
	errUnsupportedImage = apperror.NewInvalidField("file", "This file can't be read as a picture. Use a JPEG, PNG, GIF or WebP.")
)

// decodeImage returns content as an upright, opaque image within maxEdgePixels, and its format.
func decodeImage(content []byte, maxEdgePixels int) (*image.RGBA, string, error) {
	if len(content) > maxImageMB<<20 {
		return nil, "", apperror.NewTooLarge(fmt.Sprintf("This picture is too large. The limit is %d MB.", maxImageMB))
	}
	header, format, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil || !slices.Contains(supportedFormats, format) || header.Width == 0 || header.Height == 0 {
		return nil, "", errUnsupportedImage
	}
	if int64(header.Width)*int64(header.Height) > maxMegapixels*1_000_000 {
		return nil, "", apperror.NewTooLarge(fmt.Sprintf("This picture is too large. The limit is %d megapixels.", maxMegapixels))
	}
	decoded, _, err := image.Decode(bytes.NewReader(content))
	if err != nil {
		return nil, "", errUnsupportedImage
	}
	return applyOrientation(downscaleImage(decoded, maxEdgePixels), readOrientation(content)), format, nil
}

// downscaleImage fits source within maxEdgePixels on a white background. It at most halves the size
// in each step: bilinear sampling then reads every pixel, in far less memory than a wider kernel needs.
func downscaleImage(source image.Image, maxEdgePixels int) *image.RGBA {
	finalSize := fitSize(source.Bounds().Size(), maxEdgePixels)
	for {
		halfSize := source.Bounds().Size().Div(2)
		target := image.NewRGBA(image.Rect(0, 0, max(finalSize.X, halfSize.X), max(finalSize.Y, halfSize.Y)))
		draw.Draw(target, target.Bounds(), image.White, image.Point{}, draw.Src)
		draw.ApproxBiLinear.Scale(target, target.Bounds(), source, source.Bounds(), draw.Over, nil)
		if target.Bounds().Size() == finalSize {
			return target
		}
		source = target
	}
}

func fitSize(size image.Point, maxEdgePixels int) image.Point {
	scale := min(1, float64(maxEdgePixels)/float64(max(size.X, size.Y)))
	scaleEdge := func(pixelCount int) int { return max(1, int(math.Round(float64(pixelCount)*scale))) }
	return image.Pt(scaleEdge(size.X), scaleEdge(size.Y))
}

// encodeImage keeps line art lossless and compresses photos. It writes no metadata, such as a GPS position.
func encodeImage(source image.Image, sourceFormat string) ([]byte, error) {
	var buffer bytes.Buffer
	var err error
	if sourceFormat == "png" || sourceFormat == "gif" {
		err = png.Encode(&buffer, source)
	} else {
		err = jpeg.Encode(&buffer, source, &jpeg.Options{Quality: jpegQuality})
	}
	return buffer.Bytes(), err
}
