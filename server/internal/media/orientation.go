package media

import (
	"bytes"
	"encoding/binary"
	"image"
)

const (
	markerPrefix      = 0xFF
	markerApp1        = 0xE1
	markerStartOfScan = 0xDA
	tiffHeaderBytes   = 8
	tiffEntryBytes    = 12
	orientationTag    = 0x0112
)

// orientation turns stored pixels upright: first the mirroring, then the swap of the axes.
type orientation struct {
	mirrorsX, mirrorsY, swapsAxes bool
}

var orientationByEXIFValue = map[uint16]orientation{
	2: {mirrorsX: true},
	3: {mirrorsX: true, mirrorsY: true},
	4: {mirrorsY: true},
	5: {swapsAxes: true},
	6: {mirrorsY: true, swapsAxes: true},
	7: {mirrorsX: true, mirrorsY: true, swapsAxes: true},
	8: {mirrorsX: true, swapsAxes: true},
}

// readOrientation returns the EXIF orientation of a JPEG, or the zero value if content has none.
func readOrientation(content []byte) orientation {
	tiff := findEXIFData(content)
	if len(tiff) < tiffHeaderBytes {
		return orientation{}
	}
	var byteOrder binary.ByteOrder = binary.BigEndian
	if bytes.HasPrefix(tiff, []byte("II")) {
		byteOrder = binary.LittleEndian
	}
	directoryOffset := int64(byteOrder.Uint32(tiff[4:]))
	if directoryOffset+2 > int64(len(tiff)) {
		return orientation{}
	}
	entryCount, entries := int(byteOrder.Uint16(tiff[directoryOffset:])), tiff[directoryOffset+2:]
	for index := range min(entryCount, len(entries)/tiffEntryBytes) {
		if entry := entries[index*tiffEntryBytes:]; byteOrder.Uint16(entry) == orientationTag {
			return orientationByEXIFValue[byteOrder.Uint16(entry[8:])]
		}
	}
	return orientation{}
}

// findEXIFData returns the TIFF structure inside a JPEG's EXIF segment, or nil.
func findEXIFData(content []byte) []byte {
	segments, isJPEG := bytes.CutPrefix(content, []byte("\xFF\xD8"))
	for isJPEG && len(segments) >= 4 && segments[0] == markerPrefix && segments[1] != markerStartOfScan {
		segmentEnd := 2 + int(binary.BigEndian.Uint16(segments[2:]))
		if segmentEnd < 4 || segmentEnd > len(segments) {
			return nil
		}
		if tiff, isEXIF := bytes.CutPrefix(segments[4:segmentEnd], []byte("Exif\x00\x00")); isEXIF && segments[1] == markerApp1 {
			return tiff
		}
		segments = segments[segmentEnd:]
	}
	return nil
}

func applyOrientation(source *image.RGBA, transform orientation) *image.RGBA {
	if transform == (orientation{}) {
		return source
	}
	width, height := source.Bounds().Dx(), source.Bounds().Dy()
	bounds := source.Bounds()
	if transform.swapsAxes {
		bounds = image.Rect(0, 0, height, width)
	}
	target := image.NewRGBA(bounds)
	for y := range height {
		for x := range width {
			targetX, targetY := x, y
			if transform.mirrorsX {
				targetX = width - 1 - x
			}
			if transform.mirrorsY {
				targetY = height - 1 - y
			}
			if transform.swapsAxes {
				targetX, targetY = targetY, targetX
			}
			target.SetRGBA(targetX, targetY, source.RGBAAt(x, y))
		}
	}
	return target
}
