package collection_test

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/api"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/collection"
	"corbel/server/internal/contact"
	"corbel/server/internal/testserver"
)

// listNames follows the cursors through pages of two records.
func listNames(client *testserver.Client, search string) (names []string) {
	for cursor := new(""); cursor != nil; {
		page := testserver.Decode[api.ContactPage](client.Get("/contacts?limit=2&search=" + url.QueryEscape(search) + "&cursor=" + *cursor))
		for _, item := range page.Items {
			names = append(names, item.Name)
		}
		cursor = page.NextCursor
	}
	return names
}

func insertContacts(tb testing.TB, server *testserver.Server, companyID uuid.UUID, recordCount int, buildName func(index int) string) {
	tb.Helper()
	records := make([]*contact.Contact, recordCount)
	for index := range records {
		records[index] = &contact.Contact{Base: collection.Base{ID: uuid.New()}, Name: buildName(index)}
	}
	require.NoError(tb, server.App.Feed.Transact(tb.Context(), companyID, func(tx *changefeed.Tx) error {
		return contact.NewService(server.App.Feed).Insert(tx, records...)
	}))
}

func TestListOrderIgnoresCaseAndAccents(t *testing.T) {
	client := testserver.Start(t).SignIn()
	for _, name := range []string{"Zeller", "Öztürk", "becker", "Adler"} {
		createContact(client, name)
	}

	assert.Equal(t, []string{"Adler", "becker", "Öztürk", "Zeller"}, listNames(client, ""))
}

func TestListPagesThroughEqualSortKeys(t *testing.T) {
	client := testserver.Start(t).SignIn()
	for range 5 {
		createContact(client, "Smith")
	}

	assert.Len(t, listNames(client, ""), 5)
}

func TestListRejectsMalformedCursor(t *testing.T) {
	testserver.Start(t).SignIn().Get("/contacts?cursor=abc").RequireFieldError("cursor")
}

func TestSearchMatchesEveryWord(t *testing.T) {
	client := testserver.Start(t).SignIn()
	for _, name := range []string{"Müller Dachbau", "Weiß & Sohn", "100% Paint"} {
		createContact(client, name)
	}
	expectedBySearch := map[string][]string{
		"MULLER":      {"Müller Dachbau"},
		"bau müll":    {"Müller Dachbau"},
		"weiss":       {"Weiß & Sohn"},
		"%":           {"100% Paint"},
		"_":           nil,
		`\`:           nil,
		"müller sohn": nil,
	}
	for search, expected := range expectedBySearch {
		assert.Equal(t, expected, listNames(client, search), "search %q", search)
	}
}

func TestSearchPagesThroughDenseAndSparseMatches(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignIn()
	insertContacts(t, server, client.CompanyID, 200, func(index int) string {
		if index < 4 || index%90 == 0 {
			return fmt.Sprintf("%03d Roofing", index)
		}
		return fmt.Sprintf("%03d Painting", index)
	})

	expected := []string{"000 Roofing", "001 Roofing", "002 Roofing", "003 Roofing", "090 Roofing", "180 Roofing"}
	assert.Equal(t, expected, listNames(client, "roofing"))
}

func BenchmarkSearch50000Records(b *testing.B) {
	server := testserver.Start(b)
	client := server.SignIn()
	materials := []string{"Acrylic", "Lime", "Gypsum", "Silicate", "Oak", "Spruce", "Zinc", "Copper", "Slate", "Clay", "Steel"}
	articles := []string{"primer", "plaster", "batten", "gutter", "tile", "screw", "membrane", "filler", "paint", "board"}
	insertContacts(b, server, client.CompanyID, 50_000, func(index int) string {
		return fmt.Sprintf("%s %s %d mm P-%05d", materials[index%len(materials)], articles[index%len(articles)], index%97, index)
	})
	b.Logf("set-up took %s", b.Elapsed())
	require.NoError(b, server.DB.Exec("VACUUM ANALYZE contacts").Error)

	for _, search := range []string{"mm", "zi", "paint", "zinc", "zinc gutter", "steel screw 45", "P-31415", "unknown"} {
		b.Run(search, func(b *testing.B) {
			for b.Loop() {
				client.Get("/contacts?limit=50&search=" + url.QueryEscape(search)).RequireStatus(http.StatusOK)
			}
		})
	}
}
