package template

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	_ "image/jpeg" // Registers the decoder.
	_ "image/png"  // Registers the decoder.
	"strings"

	"github.com/google/uuid"

	"corbel/server/internal/apperror"
	"corbel/server/internal/design"
	"corbel/server/internal/drawing"
	"corbel/server/internal/fields"
	"corbel/server/internal/layout"
	"corbel/server/internal/media"
	"corbel/server/internal/pdf"
	"corbel/server/internal/printable"
	"corbel/server/internal/template/sample"
)

// Renderer lays out templates with the images of one company's media.
type Renderer struct {
	images *media.Service
}

// NewRenderer returns a renderer that reads images.
func NewRenderer(images *media.Service) *Renderer { return &Renderer{images: images} }

// RenderDocumentPDF returns the PDF of document.
func (r *Renderer) RenderDocumentPDF(ctx context.Context, companyID uuid.UUID, template design.Template, document *printable.Document) ([]byte, error) {
	return r.renderPDF(ctx, companyID, template, fields.NewDocumentScope(document))
}

// PreviewDocument returns the pages that RenderDocumentPDF would write.
func (r *Renderer) PreviewDocument(ctx context.Context, companyID uuid.UUID, template design.Template, document *printable.Document) (drawing.Result, error) {
	result, _, err := r.renderPages(ctx, companyID, template, fields.NewDocumentScope(document))
	return result, err
}

// PreviewSample returns the pages of the sample document or report of docType.
func (r *Renderer) PreviewSample(
	ctx context.Context, companyID uuid.UUID, template design.Template, docType string, issuer printable.Company,
) (drawing.Result, error) {
	result, _, err := r.renderPages(ctx, companyID, template, sample.BuildScope(docType, issuer))
	return result, err
}

func (r *Renderer) renderPDF(ctx context.Context, companyID uuid.UUID, template design.Template, scope *fields.Scope) ([]byte, error) {
	result, images, err := r.renderPages(ctx, companyID, template, scope)
	if err != nil {
		return nil, err
	}
	title := strings.TrimSpace(scope.Title + " " + scope.Document.Number)
	return pdf.Write(pdf.Document{Title: title, Author: scope.Company.Name, Pages: result.Pages, Images: images.contents})
}

func (r *Renderer) renderPages(ctx context.Context, companyID uuid.UUID, template design.Template, scope *fields.Scope) (drawing.Result, imageSet, error) {
	if template.Validate() != nil {
		return drawing.Result{}, imageSet{}, errTooComplex
	}
	images, err := r.loadImages(ctx, companyID, listImageURLs(template, scope))
	if err != nil {
		return drawing.Result{}, imageSet{}, err
	}
	result, err := layout.Render(template, scope, images.sizes)
	if errors.Is(err, layout.ErrTooLarge) {
		err = apperror.NewTooLarge("This would print more than 500,000 lines and shapes. Shorten the document or simplify its template.")
	}
	return result, images, err
}

// imageSet holds images by media URL.
type imageSet struct {
	contents map[string][]byte
	sizes    map[string]image.Point
}

// loadImages skips each URL that is not in the company's media, which the layout then reports.
func (r *Renderer) loadImages(ctx context.Context, companyID uuid.UUID, urls []string) (imageSet, error) {
	images := imageSet{contents: map[string][]byte{}, sizes: map[string]image.Point{}}
	for _, url := range urls {
		content, err := r.images.ReadPrintImage(companyID, url)
		if apperror.HasCode(err, apperror.CodeNotFound) {
			continue
		}
		if err != nil {
			return imageSet{}, fmt.Errorf("read image %s: %w", url, err)
		}
		config, _, err := image.DecodeConfig(bytes.NewReader(content))
		if err != nil {
			return imageSet{}, fmt.Errorf("decode size of image %s: %w", url, err)
		}
		images.contents[url], images.sizes[url] = content, image.Pt(config.Width, config.Height)
	}
	return images, ctx.Err()
}

func listImageURLs(template design.Template, scope *fields.Scope) []string {
	urls := template.ListImageURLs()
	if scope.Company.LogoURL != "" {
		urls = append(urls, scope.Company.LogoURL)
	}
	if signature := scope.Document.Signature; signature != nil && signature.ImageURL != "" {
		urls = append(urls, signature.ImageURL)
	}
	return urls
}
