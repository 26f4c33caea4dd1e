// Package workspacearchive streams everything that a company stores as one ZIP file.
package workspacearchive

import (
	"archive/zip"
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"path"
	"strings"

	"github.com/google/uuid"

	"corbel/server/api"
	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/document"
	"corbel/server/internal/documentfile"
	"corbel/server/internal/jsonstream"
	"corbel/server/internal/ledger"
	"corbel/server/internal/masterdata"
	"corbel/server/internal/media"
)

// Dependencies are the sources of an archive.
type Dependencies struct {
	Feed          *changefeed.Feed
	MasterData    *masterdata.Service
	DocumentFiles *documentfile.Service
	Documents     *document.Service
	Journal       *ledger.Journal
	Images        *media.Service
}

type archiveWriter struct {
	Dependencies
	companyID  uuid.UUID
	zipWriter  *zip.Writer
	isNameUsed map[string]bool
}

func writeArchive(ctx context.Context, deps Dependencies, companyID uuid.UUID, output io.Writer) error {
	archive := &archiveWriter{Dependencies: deps, companyID: companyID, zipWriter: zip.NewWriter(output), isNameUsed: map[string]bool{}}
	steps := []func(context.Context) error{archive.addImportableFiles, archive.addRecords, archive.addFinalDocuments, archive.addSignedPDFs, archive.addImages}
	for _, addFiles := range steps {
		if err := addFiles(ctx); err != nil {
			return fmt.Errorf("write archive of company %s: %w", companyID, err)
		}
	}
	return archive.zipWriter.Close()
}

func (a *archiveWriter) addImportableFiles(ctx context.Context) error {
	if err := a.addCSV(ctx, "contacts.csv", a.MasterData.ExportContacts); err != nil {
		return err
	}
	if err := a.addCSV(ctx, "products.csv", a.MasterData.ExportProducts); err != nil {
		return err
	}
	file, err := a.createFile("documents.json", zip.Deflate)
	if err != nil {
		return err
	}
	return a.DocumentFiles.ExportDocuments(ctx, a.companyID, documentfile.Filter{}, file)
}

func (a *archiveWriter) addCSV(ctx context.Context, name string, export func(context.Context, uuid.UUID) (*bytes.Buffer, error)) error {
	content, err := export(ctx, a.companyID)
	if err != nil {
		return err
	}
	return a.addFile(name, zip.Deflate, content.Bytes())
}

func (a *archiveWriter) addRecords(ctx context.Context) error {
	for _, entityType := range a.Feed.ListEntityTypes() {
		err := addRecordFile(a, entityType, func(visit func(json.RawMessage) error) error {
			return a.Feed.ForEachRecord(ctx, a.companyID, entityType, visit)
		})
		if err != nil {
			return err
		}
	}
	return addRecordFile(a, "journalEntry", func(visit func(api.JournalEntry) error) error {
		return a.Journal.ForEachEntry(ctx, a.companyID, visit)
	})
}

func addRecordFile[T any](archive *archiveWriter, entityType string, forEach func(visit func(T) error) error) error {
	file, err := archive.createFile("records/"+entityType+".json", zip.Deflate)
	if err != nil {
		return err
	}
	return jsonstream.WriteArray(file, forEach)
}

func (a *archiveWriter) addFinalDocuments(ctx context.Context) error {
	var ids []uuid.UUID
	err := a.Documents.SelectIn(a.Feed.DB(ctx), a.companyID).Where("finalized_at IS NOT NULL AND NOT is_opening").Order("sort_key").Pluck("id", &ids).Error
	if err != nil {
		return err
	}
	for _, id := range ids {
		pdf, err := a.Documents.GetPDF(ctx, a.companyID, id)
		if err != nil {
			return err
		}
		if err := a.addFile("pdf/"+pdf.FileName, zip.Store, pdf.Content); err != nil {
			return err
		}
		if err := a.addEInvoice(ctx, id); err != nil {
			return err
		}
	}
	return nil
}

// addEInvoice adds nothing if GetEInvoice rejects the document for its type or for incomplete data.
func (a *archiveWriter) addEInvoice(ctx context.Context, documentID uuid.UUID) error {
	invoice, err := a.Documents.GetEInvoice(ctx, a.companyID, documentID)
	if _, isRejection := errors.AsType[*apperror.Error](err); isRejection {
		return nil
	}
	if err != nil {
		return err
	}
	return a.addFile("e-invoices/"+invoice.FileName, zip.Deflate, invoice.Content)
}

func (a *archiveWriter) addSignedPDFs(ctx context.Context) error {
	var signatures []*document.Signature
	if err := a.Feed.DB(ctx).Select("id", "document_id").Order("created_at").Find(&signatures, "company_id = ?", a.companyID).Error; err != nil {
		return err
	}
	for _, signature := range signatures {
		pdf, err := a.Documents.GetSignedPDF(ctx, a.companyID, signature.DocumentID, signature.ID)
		if err != nil {
			return err
		}
		if err := a.addFile("pdf/"+pdf.FileName, zip.Store, pdf.Content); err != nil {
			return err
		}
	}
	return nil
}

func (a *archiveWriter) addImages(context.Context) error {
	return a.Images.ForEachImage(a.companyID, func(id string, content []byte) error {
		return a.addFile("media/"+id+"."+path.Base(http.DetectContentType(content)), zip.Store, content)
	})
}

func (a *archiveWriter) addFile(name string, method uint16, content []byte) error {
	file, err := a.createFile(name, method)
	if err == nil {
		_, err = file.Write(content)
	}
	return err
}

// createFile numbers a name that is taken, as two document types can share a number.
func (a *archiveWriter) createFile(name string, method uint16) (io.Writer, error) {
	uniqueName, extension := name, path.Ext(name)
	for copyNumber := 2; a.isNameUsed[strings.ToLower(uniqueName)]; copyNumber++ {
		uniqueName = fmt.Sprintf("%s (%d)%s", strings.TrimSuffix(name, extension), copyNumber, extension)
	}
	a.isNameUsed[strings.ToLower(uniqueName)] = true
	return a.zipWriter.CreateHeader(&zip.FileHeader{Name: uniqueName, Method: method, Modified: a.Feed.Now()})
}
