package site_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/api"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

type fields = testrecords.Fields

const (
	firstPhoto  = "/media/11111111-1111-4111-8111-111111111111"
	secondPhoto = "/media/22222222-2222-4222-8222-222222222222"
)

func TestPutSiteStoresEveryField(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	input := fields{
		"name": "Observatory", "lat": 51.477928, "lng": 0.0, "photoUrls": []any{firstPhoto},
		"address": fields{"street": "Park Row 1", "zip": "SE10", "city": "London", "country": "GB"},
	}

	site := workspace.CreateSite(input)

	assert.Subset(t, testserver.Decode[fields](workspace.Get(testrecords.GetSitePath(site))), input)
}

func TestPutSiteKeepsArchivedAt(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	path := testrecords.GetSitePath(workspace.CreateSite(fields{}))
	archived := testserver.Decode[api.Site](workspace.Post(path+"/archive", nil))

	updated := testserver.Decode[api.Site](workspace.Put(path, fields{"version": archived.Version, "name": "Observatory"}))

	assert.NotNil(t, updated.ArchivedAt)
}

func TestRestoreSiteClearsArchivedAt(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	path := testrecords.GetSitePath(workspace.CreateSite(fields{}))
	testserver.Decode[api.Site](workspace.Post(path+"/archive", nil))

	restored := testserver.Decode[api.Site](workspace.Post(path+"/restore", nil))

	assert.Nil(t, restored.ArchivedAt)
}

func TestPutSiteRejectsInvalidFields(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	other := testrecords.NewWorkspace(workspace.Server)

	for field, input := range map[string]fields{
		"name":      {"name": " "},
		"lat":       {"lat": 91, "lng": 13},
		"lng":       {"lat": 52},
		"contactId": {"contactId": other.Customer.ID},
	} {
		workspace.PutSite(input).RequireFieldError(field)
	}
}

func TestListSitesFiltersByContact(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	expected := workspace.CreateSite(nil)
	workspace.CreateSite(fields{"contactId": nil})

	page := testserver.Decode[api.SitePage](workspace.Get("/sites?contactId=" + workspace.Customer.ID.String()))

	require.Len(t, page.Items, 1)
	assert.Equal(t, expected.ID, page.Items[0].ID)
}

func TestChangeSitePhotosAppendsEachPhotoOnce(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	path := testrecords.GetSitePath(workspace.CreateSite(fields{"photoUrls": []string{firstPhoto}}))

	workspace.Post(path+"/photos", fields{"added": []string{secondPhoto, firstPhoto}}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{firstPhoto, secondPhoto}, testserver.Decode[api.Site](workspace.Get(path)).PhotoUrls)
}

func TestChangeSitePhotosRemovesPhoto(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	path := testrecords.GetSitePath(workspace.CreateSite(fields{"photoUrls": []string{firstPhoto, secondPhoto}}))

	site := testserver.Decode[api.Site](workspace.Post(path+"/photos", fields{"removed": []string{firstPhoto}}))

	assert.Equal(t, []string{secondPhoto}, site.PhotoUrls)
}

func TestChangeSitePhotosRestoresDeletedSite(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	path := testrecords.GetSitePath(workspace.CreateSite(nil))
	workspace.DeleteRecord(path).RequireStatus(http.StatusNoContent)

	workspace.Post(path+"/photos", fields{"added": []string{firstPhoto}}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{firstPhoto}, testserver.Decode[api.Site](workspace.Get(path)).PhotoUrls)
}

func TestChangeSitePhotosHidesSiteOfAnotherCompany(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	path := testrecords.GetSitePath(workspace.CreateSite(nil))

	testrecords.NewWorkspace(workspace.Server).Post(path+"/photos", fields{"added": []string{firstPhoto}}).RequireStatus(http.StatusNotFound)
}

func TestDeleteContactKeepsItsSites(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	path := testrecords.GetSitePath(workspace.CreateSite(nil))

	workspace.DeleteRecord("/contacts/" + workspace.Customer.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Nil(t, testserver.Decode[api.Site](workspace.Get(path)).ContactID)
}

func TestDeleteSiteIsBlockedByFinalDocument(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	site := workspace.CreateSite(nil)
	workspace.CreateFinalDocument(fields{"siteId": site.ID})

	workspace.DeleteRecord(testrecords.GetSitePath(site)).RequireProblem(http.StatusConflict, "record_in_use")
}
