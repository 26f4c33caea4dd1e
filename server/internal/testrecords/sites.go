package testrecords

import (
	"corbel/server/api"
	"corbel/server/internal/testserver"
)

// PutSite requests a new site of the default contact.
func (w *Workspace) PutSite(fields Fields) *testserver.Response {
	return w.putNew("/sites", Fields{"name": "Mill Lane 14", "contactId": w.Customer.ID}, fields)
}

// CreateSite stores a site of the default contact.
func (w *Workspace) CreateSite(fields Fields) api.Site {
	return testserver.Decode[api.Site](w.PutSite(fields))
}

// GetSitePath returns the URL path of site.
func GetSitePath(site api.Site) string { return "/sites/" + site.ID.String() }

// PutNote requests a new note on the default contact.
func (w *Workspace) PutNote(fields Fields) *testserver.Response {
	return w.putNew("/notes", Fields{"targetType": "contact", "targetId": w.Customer.ID, "text": "Ring twice"}, fields)
}

// PutMeasurement requests a new rectangle of 5 m by 3 m with 2 m² deducted.
func (w *Workspace) PutMeasurement(fields Fields) *testserver.Response {
	defaults := Fields{"shape": "rectangle", "dims": Fields{"width": "5", "height": "3"}, "deductions": "2", "result": "13", "unit": "m2"}
	return w.putNew("/measurements", defaults, fields)
}

// CreateMeasurement stores the measurement of PutMeasurement.
func (w *Workspace) CreateMeasurement(fields Fields) api.Measurement {
	return testserver.Decode[api.Measurement](w.PutMeasurement(fields))
}

// ReadCursor returns the cursor at the end of a change feed that fits one page.
func (w *Workspace) ReadCursor() string {
	return testserver.Decode[api.ChangePage](w.Get("/sync/changes")).NextCursor
}
