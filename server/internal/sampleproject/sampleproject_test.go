package sampleproject_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/api"
	"corbel/server/internal/testserver"
)

func buildPath() string { return "/sample-projects/" + uuid.NewString() }

func createSample(client *testserver.Client, name string, positions ...api.Position) (path string) {
	path = buildPath()
	client.Put(path, api.SampleProjectInput{Name: name, Positions: positions}).RequireStatus(http.StatusOK)
	return path
}

func TestPutSampleProjectStoresTree(t *testing.T) {
	client := testserver.Start(t).SignIn()
	group := api.Position{ID: uuid.New(), Kind: "trade", Text: "Painting"}
	item := api.Position{ID: uuid.New(), ParentID: &group.ID, Kind: "item", Qty: decimal.NewFromInt(12)}

	path := createSample(client, "Flat", group, item)

	stored := testserver.Decode[api.SampleProject](client.Get(path))
	require.Len(t, stored.Positions, 2)
	assert.Equal(t, &group.ID, stored.Positions[1].ParentID)
	assert.Equal(t, "12", stored.Positions[1].Qty.String())
}

func TestPutSampleProjectDropsTimeEntryIDs(t *testing.T) {
	client := testserver.Start(t).SignIn()

	path := createSample(client, "Flat", api.Position{ID: uuid.New(), Kind: "item", TimeEntryIds: []uuid.UUID{uuid.New()}})

	assert.Empty(t, testserver.Decode[api.SampleProject](client.Get(path)).Positions[0].TimeEntryIds)
}

func TestPutSampleProjectRejectsBlankName(t *testing.T) {
	client := testserver.Start(t).SignIn()

	client.Put(buildPath(), api.SampleProjectInput{Name: "  "}).RequireFieldError("name")
}

func TestPutSampleProjectRejectsParentCycle(t *testing.T) {
	client := testserver.Start(t).SignIn()
	id := uuid.New()
	input := api.SampleProjectInput{Name: "Flat", Positions: []api.Position{{ID: id, ParentID: &id, Kind: "title"}}}

	client.Put(buildPath(), input).RequireFieldError("positions")
}

func TestListSampleProjectsSearchesNames(t *testing.T) {
	client := testserver.Start(t).SignIn()
	createSample(client, "Stairwell")
	createSample(client, "Two-room flat")

	page := testserver.Decode[api.SampleProjectPage](client.Get("/sample-projects?search=stair"))

	require.Len(t, page.Items, 1)
	assert.Equal(t, "Stairwell", page.Items[0].Name)
}

func TestDeleteSampleProjectRemovesRecord(t *testing.T) {
	client := testserver.Start(t).SignIn()
	path := createSample(client, "Flat")

	client.Delete(path + "?version=1").RequireStatus(http.StatusNoContent)

	client.Get(path).RequireStatus(http.StatusNotFound)
}

func TestGetSampleProjectHidesOtherCompanies(t *testing.T) {
	server := testserver.Start(t)
	path := createSample(server.SignIn(), "Flat")

	server.SignIn().Get(path).RequireStatus(http.StatusNotFound)
}
