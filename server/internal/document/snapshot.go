package document

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"corbel/server/internal/contact"
	"corbel/server/internal/doctype"
	"corbel/server/internal/position"
	"corbel/server/internal/printable"
	"corbel/server/internal/template"
)

// buildSnapshot collects the template and the values that document prints at this moment.
// templateID optionally selects a template variant.
func (s *Service) buildSnapshot(db *gorm.DB, document *Document, related relations, templateID *uuid.UUID) (*Snapshot, error) {
	selector := template.Selector{DocType: string(document.Type), Locale: related.company.Locale, TemplateID: templateID}
	resolved, err := template.Resolve(db, document.CompanyID, selector)
	if err != nil {
		return nil, fmt.Errorf("resolve template for %s: %w", document.Type, err)
	}
	tree, err := document.buildTree()
	if err != nil {
		return nil, err
	}

	data := buildPrintableDocument(document, tree)
	related.addToPrintable(&data, document.Deductions)
	if len(document.TimeEntryIDs) > 0 {
		if data.TimeEntries, err = s.deps.TimeEntries.ListPrintable(db, document.CompanyID, document.TimeEntryIDs); err != nil {
			return nil, err
		}
	}
	if document.OrderID != nil {
		err := db.Model(&Document{}).Select("coalesce(number, '')").
			Where("company_id = ? AND id = ?", document.CompanyID, *document.OrderID).
			Scan(&data.OrderNumber).Error
		if err != nil {
			return nil, fmt.Errorf("load number of order %s: %w", *document.OrderID, err)
		}
	}
	return &Snapshot{CompanyID: document.CompanyID, DocumentID: document.ID, Template: resolved, Data: data}, nil
}

func (r relations) addToPrintable(data *printable.Document, deductions []Deduction) {
	data.Company = template.ToPrintableCompany(*r.company)
	if r.contact != nil {
		data.Contact = buildPrintableContact(r.contact)
	}
	if r.site != nil {
		address := r.site.Address
		data.Site = printable.Site{
			Name:    r.site.Name,
			Address: printable.Address{Street: address.Street, Zip: address.Zip, City: address.City, Country: address.Country},
		}
	}
	if r.source != nil {
		data.SourceNumber, data.SourceDate = r.source.GetNumber(), r.source.Date
	}
	for _, deduction := range deductions {
		data.Deductions = append(data.Deductions, deduction.buildPrintable(r.billingDocuments))
	}
}

func buildPrintableDocument(document *Document, tree position.Tree) printable.Document {
	data := printable.Document{
		Type:             string(document.Type),
		Number:           document.GetNumber(),
		Date:             document.Date,
		DueDate:          getValueOrZero(document.DueDate),
		ServiceStartDate: getValueOrZero(document.ServiceStartDate),
		ServiceEndDate:   getValueOrZero(document.ServiceEndDate),
		Subject:          document.Subject,
		IntroText:        document.IntroText,
		ClosingText:      document.ClosingText,
		BuyerReference:   document.BuyerReference,
		Fault:            document.Fault,
		WorkDone:         document.WorkDone,
		ArePricesHidden:  document.Type == doctype.Inquiry,
		TaxTreatment:     string(document.TaxTreatment),
		AdjustmentNet:    document.AdjustmentNet,
		NetTotal:         document.NetTotal,
		VatTotal:         document.VatTotal,
		GrossTotal:       document.GrossTotal,
		Positions:        make([]printable.Position, len(tree)),
	}
	data.LaborNet, data.LaborVat = document.calculateLaborShare()
	data.IsLaborIncomplete = slices.ContainsFunc(document.Positions, document.hasUnknownLaborShare)
	for _, amount := range document.VatBreakdown {
		data.VatBreakdown = append(data.VatBreakdown, printable.VatAmount(amount))
	}
	for index, node := range tree {
		data.Positions[index] = printable.Position{
			Kind:          string(node.Kind),
			Depth:         node.Depth,
			ItemNumber:    node.ItemNumber,
			ProductNumber: node.ProductNumber,
			Text:          node.Text,
			Description:   node.Description,
			Qty:           node.Qty,
			Unit:          node.Unit,
			UnitPrice:     node.UnitPrice,
			DiscountPct:   node.DiscountPct,
			VatRate:       document.getChargedRate(node.Position),
			LineNet:       node.LineNet,
			IsOptional:    node.IsOptional,
		}
	}
	return data
}

func buildPrintableContact(recipient *contact.Contact) printable.Contact {
	address := recipient.GetBillingAddress()
	return printable.Contact{
		Name:       recipient.Name,
		TaxID:      recipient.VATID,
		Email:      recipient.Email,
		Phone:      recipient.Phone,
		Address:    printable.Address{Street: address.Street, Zip: address.Zip, City: address.City, Country: address.Country},
		Attributes: recipient.Attributes,
	}
}
