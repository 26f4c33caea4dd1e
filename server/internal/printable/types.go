package printable

import "slices"

var (
	documentTypes = []string{
		"inquiry", "offer", "order", "purchaseOrder", "deliveryNote", "invoice",
		"partialInvoice", "finalInvoice", "creditNote", "hourlyReport", "repairOrder", "reminder",
	}
	reportTypes = []string{
		"measurementSheet", "billOfQuantities", "billOfMaterials", "projectAccounting",
		"profitAndLoss", "balanceSheet", "taxSummary", "journal", "accountLedger",
	}
)

// ListTypes returns every document type, followed by every report type.
func ListTypes() []string { return slices.Concat(documentTypes, reportTypes) }

// IsReportType reports whether a template of docType prints a Report instead of a Document.
func IsReportType(docType string) bool { return slices.Contains(reportTypes, docType) }
