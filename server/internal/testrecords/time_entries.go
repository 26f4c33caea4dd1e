package testrecords

import (
	"corbel/server/api"
	"corbel/server/internal/testserver"
)

// PutTimeEntry requests a new time entry, by default of eight hours.
func (w *Workspace) PutTimeEntry(fields Fields) *testserver.Response {
	return w.putNew("/time-entries", Fields{"date": "2027-01-04", "start": "07:30", "end": "16:00", "breakMin": 30}, fields)
}

// CreateTimeEntry stores a time entry with the defaults of PutTimeEntry.
func (w *Workspace) CreateTimeEntry(fields Fields) api.TimeEntry {
	return testserver.Decode[api.TimeEntry](w.PutTimeEntry(fields))
}
