// Package media stores uploaded images and generated files.
package media

import (
	"context"
	"errors"
	"io/fs"
	"strings"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"corbel/server/internal/apperror"
)

const (
	urlPrefix = "/media/"
	// maxConcurrentDecodes bounds memory: a decoded image of 50 megapixels takes up to 400 MB.
	maxConcurrentDecodes = 2
)

// variant is one stored size of an image.
type variant struct {
	name          string
	maxEdgePixels int
}

var (
	variantFull      = variant{name: "full", maxEdgePixels: 2048}
	variantPrint     = variant{name: "print", maxEdgePixels: 800}
	variantThumbnail = variant{name: "thumbnail", maxEdgePixels: 400}
)

func (v variant) buildFileName(id uuid.UUID) string { return "images/" + id.String() + "." + v.name }

// Service stores and reads images.
type Service struct {
	files       *FileStore
	decodeSlots *semaphore.Weighted
}

// NewService returns a service that keeps its images in files.
func NewService(files *FileStore) *Service {
	return &Service{files: files, decodeSlots: semaphore.NewWeighted(maxConcurrentDecodes)}
}

// StoreImage stores every variant of an uploaded image and returns its URL. An id is stored only once.
func (s *Service) StoreImage(ctx context.Context, companyID, id uuid.UUID, content []byte) (string, error) {
	url := urlPrefix + id.String()
	if _, err := fs.Stat(s.files.getCompanyFS(companyID), variantFull.buildFileName(id)); !errors.Is(err, fs.ErrNotExist) {
		return url, err
	}
	if err := s.decodeSlots.Acquire(ctx, 1); err != nil {
		return "", err
	}
	defer s.decodeSlots.Release(1)

	upright, format, err := decodeImage(content, variantFull.maxEdgePixels)
	if err != nil {
		return "", err
	}
	// The full variant is written last, so its presence means that the upload is complete.
	for _, size := range []variant{variantThumbnail, variantPrint, variantFull} {
		encoded, err := encodeImage(downscaleImage(upright, size.maxEdgePixels), format)
		if err != nil {
			return "", err
		}
		if _, err := s.files.WriteOnce(companyID, size.buildFileName(id), encoded); err != nil {
			return "", err
		}
	}
	return url, nil
}

// ReadPrintImage returns the image at url as an opaque 8-bit PNG or JPEG of at most 800 pixels a side.
func (s *Service) ReadPrintImage(companyID uuid.UUID, url string) ([]byte, error) {
	id, err := uuid.Parse(strings.TrimPrefix(url, urlPrefix))
	if err != nil {
		return nil, apperror.NewNotFound("image")
	}
	return s.readVariant(companyID, id, variantPrint)
}

func (s *Service) readVariant(companyID, id uuid.UUID, size variant) ([]byte, error) {
	content, err := s.files.Read(companyID, size.buildFileName(id))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, apperror.NewNotFound("image")
	}
	return content, err
}
