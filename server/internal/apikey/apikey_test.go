package apikey_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/api"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

func createKey(workspace *testrecords.Workspace) (keyPath string, keyClient *testserver.Client) {
	created := testserver.Decode[api.CreatedAPIKey](workspace.Post("/api-keys", api.APIKeyInput{Name: "Web shop"}))
	return "/api-keys/" + created.Key.ID.String(), workspace.Server.NewClient(created.Secret)
}

func TestKeyReadsOnlyItsCompany(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	testrecords.NewWorkspace(workspace.Server)
	_, keyClient := createKey(workspace)

	assert.Equal(t, []api.Contact{workspace.Customer}, testserver.Decode[api.ContactPage](keyClient.Get("/contacts")).Items)
}

func TestSecretIsNeitherStoredNorListed(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	_, keyClient := createKey(workspace)

	var storedRow string
	require.NoError(t, workspace.Server.DB.Raw("SELECT api_keys::text FROM api_keys WHERE company_id = ?", workspace.CompanyID).Scan(&storedRow).Error)

	require.Contains(t, storedRow, "Web shop")
	assert.NotContains(t, storedRow+string(workspace.Get("/api-keys").Body), keyClient.Token)
}

func TestListShowsTheLastUse(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	_, keyClient := createKey(workspace)

	keyClient.Get("/contacts")

	assert.NotNil(t, testserver.Decode[api.APIKeyList](workspace.Get("/api-keys")).Items[0].LastUsedAt)
}

func TestRevokedKeyIsRejected(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	keyPath, keyClient := createKey(workspace)

	workspace.Delete(keyPath).RequireStatus(http.StatusNoContent)

	keyClient.Get("/contacts").RequireStatus(http.StatusUnauthorized)
}

func TestAnotherCompanyCannotRevokeAKey(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	keyPath, _ := createKey(workspace)

	workspace.Server.SignIn().Delete(keyPath).RequireStatus(http.StatusNotFound)
}

func TestKeyCannotManageKeysOrSessions(t *testing.T) {
	keyPath, keyClient := createKey(testrecords.StartWorkspace(t))

	for _, response := range []*testserver.Response{
		keyClient.Get("/api-keys"),
		keyClient.Post("/api-keys", api.APIKeyInput{Name: "Second"}),
		keyClient.Delete(keyPath),
		keyClient.Post("/auth/sign-out", nil),
	} {
		response.RequireProblem(http.StatusForbidden, "session_required")
	}
}
