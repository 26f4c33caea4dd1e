package isolation_test

import (
	"fmt"
	"os"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"corbel/server/internal/testserver"
)

// uploadPrefix marks a body that is sent as the "file" part of a form.
const uploadPrefix = "file:"

// request is a template. ${contact} is the ID of a record of recordSources, and ${contact.version} its
// version. The other variables are those of generators.
type request struct {
	route string
	body  string
}

var generators = map[string]func(*company) string{
	"accountNumber": func(c *company) string { return strconv.Itoa(8000 + c.incrementSequence()) },
	"marker":        func(c *company) string { return c.marker },
	"newID":         func(*company) string { return uuid.NewString() },
	"pastDate":      func(c *company) string { return c.Server.Clock.Now().AddDate(0, -2, 0).Format(time.DateOnly) },
	"sequence":      func(c *company) string { return strconv.Itoa(c.incrementSequence()) },
	"today":         func(c *company) string { return c.Server.Clock.Now().Format(time.DateOnly) },
	"uniqueRate":    func(c *company) string { return fmt.Sprintf("%.2f", float64(c.incrementSequence())/100) },
}

// listRecordNames returns the records whose IDs the request contains.
func (r request) listRecordNames() []string {
	var names []string
	os.Expand(r.route+r.body, func(variable string) string {
		if generators[variable] == nil && !strings.Contains(variable, ".") && !slices.Contains(names, variable) {
			names = append(names, variable)
		}
		return ""
	})
	return names
}

func (s *recordSet) resolveVariable(variable string) string {
	if generate := generators[variable]; generate != nil {
		return generate(s.company)
	}
	name, field, hasField := strings.Cut(variable, ".")
	if !hasField {
		field = "id"
	}
	return fmt.Sprint(s.getRecord(name)[field])
}

// send sends the request as the company of the set.
func (s *recordSet) send(template request) *testserver.Response {
	method, path, _ := strings.Cut(os.Expand(template.route, s.resolveVariable), " ")
	body := os.Expand(template.body, s.resolveVariable)
	if content, isUpload := strings.CutPrefix(body, uploadPrefix); isUpload {
		return s.company.Upload(path, []byte(content), nil)
	}
	return s.company.Send(method, path, []byte(body))
}

// replaceRecordID returns the request with id in place of the ID of one record.
func (r request) replaceRecordID(name, id string) request {
	replacer := strings.NewReplacer("${"+name+"}", id)
	return request{replacer.Replace(r.route), replacer.Replace(r.body)}
}
