package project

import (
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"corbel/server/internal/apperror"
	"corbel/server/internal/bill"
	"corbel/server/internal/catalog"
	"corbel/server/internal/database"
	"corbel/server/internal/doctype"
	"corbel/server/internal/document"
	"corbel/server/internal/payment"
)

// documentColumns are the columns that the accounting reads. A site can have hundreds of documents.
const documentColumns = "company_id, id, type, source_doc_id, order_id, net_total, paid_total, balance, accepted_at, declined_at, cancelled_at"

// project holds the records of an order, or of a site if orderID is nil.
type project struct {
	title   string
	orderID *uuid.UUID
	// siteID is the site whose hours and bills all belong to the project. It is nil if isSiteShared.
	siteID       *uuid.UUID
	isSiteShared bool

	documents          []*document.Document
	costItems          []costItem
	writeOffs          []*payment.WriteOff
	bills              []*bill.Bill
	minutes            int
	laborProducts      []*catalog.Product
	materialAccountIDs []uuid.UUID
}

func newOrderProject(order *document.Document) (*project, error) {
	if order.Type != doctype.Order || !order.IsFinal() {
		return nil, apperror.NewInvalidField("orderId", "Project accounting needs a finalized order.")
	}
	titleParts := []string{order.GetNumber(), order.ContactName}
	if order.Subject != "" {
		titleParts = append(titleParts, order.Subject)
	}
	return &project{title: strings.Join(titleParts, " · "), orderID: &order.ID, siteID: order.SiteID}, nil
}

func (p *project) listDocumentIDs() database.UUIDArray {
	ids := make(database.UUIDArray, len(p.documents))
	for index, header := range p.documents {
		ids[index] = header.ID
	}
	return ids
}

type recordLoader struct {
	Dependencies
	db        *gorm.DB
	companyID uuid.UUID
}

func (l recordLoader) loadRecords(target *project) error {
	steps := []func(*project) error{l.loadDocuments, l.detachSharedSite, l.loadMinutes, l.loadBills, l.loadWriteOffs, l.loadLaborProducts}
	for _, load := range steps {
		if err := load(target); err != nil {
			return fmt.Errorf("load project records: %w", err)
		}
	}
	return nil
}

func (l recordLoader) selectFinalDocuments() *gorm.DB {
	return l.Documents.SelectIn(l.db, l.companyID).Where("finalized_at IS NOT NULL")
}

func (l recordLoader) selectSiteOrders(siteID *uuid.UUID) *gorm.DB {
	return l.selectFinalDocuments().Where("type = ? AND site_id = ?", doctype.Order, siteID)
}

func (l recordLoader) loadDocuments(target *project) error {
	query := l.selectFinalDocuments().Select(documentColumns).Order("date, finalized_at")
	if target.orderID != nil {
		return query.Where("id = ? OR order_id = ?", target.orderID, target.orderID).Find(&target.documents).Error
	}
	orderIDs := l.selectSiteOrders(target.siteID).Select("id")
	return query.Where("site_id = ? OR (site_id IS NULL AND order_id = ANY(ARRAY(?)))", target.siteID, orderIDs).Find(&target.documents).Error
}

// detachSharedSite keeps the hours and bills of a site from counting for each of its several orders.
func (l recordLoader) detachSharedSite(target *project) (err error) {
	if target.orderID == nil {
		return nil
	}
	target.isSiteShared, err = database.HasRows(l.selectSiteOrders(target.siteID).Where("id <> ?", target.orderID))
	if target.isSiteShared {
		target.siteID = nil
	}
	return err
}

// loadMinutes sums the entries on the project's invoices, and the unbilled ones of its site or on its
// other documents. A site also keeps its entries that were billed elsewhere.
func (l recordLoader) loadMinutes(target *project) error {
	documentIDs := target.listDocumentIDs()
	query := l.TimeEntries.SelectIn(l.db, l.companyID).Select("COALESCE(SUM(minutes), 0)")
	if target.orderID == nil {
		return query.Where("site_id = ? OR (site_id IS NULL AND document_id = ANY(?))", target.siteID, documentIDs).Scan(&target.minutes).Error
	}
	listedIDs := l.selectFinalDocuments().Where("id = ANY(?) AND jsonb_typeof(time_entry_ids) = 'array'", documentIDs).
		Select("jsonb_array_elements_text(time_entry_ids)::uuid")
	return query.Where("document_id = ANY(?) OR (document_id IS NULL AND (site_id = ? OR id IN (?)))", documentIDs, target.siteID, listedIDs).
		Scan(&target.minutes).Error
}

func (l recordLoader) loadBills(target *project) (err error) {
	if target.materialAccountIDs, err = l.Accounts.ListMaterialAccountIDs(l.db, l.companyID); err != nil {
		return err
	}
	condition := "site_id = ? OR purchase_order_id = ANY(?)"
	if target.orderID == nil {
		condition = "site_id = ? OR (site_id IS NULL AND purchase_order_id = ANY(?))"
	}
	return l.Bills.SelectIn(l.db, l.companyID).Where(condition, target.siteID, target.listDocumentIDs()).
		Order("sort_key").Find(&target.bills).Error
}

func (l recordLoader) loadWriteOffs(target *project) error {
	return l.db.Where("company_id = ? AND document_id = ANY(?) AND reversed_at IS NULL", l.companyID, target.listDocumentIDs()).
		Find(&target.writeOffs).Error
}

func (l recordLoader) loadLaborProducts(target *project) error {
	return l.Products.SelectIn(l.db, l.companyID).Where("kind = ? AND archived_at IS NULL", catalog.KindLabor).
		Find(&target.laborProducts).Error
}
