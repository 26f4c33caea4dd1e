package document_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"corbel/server/api"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

func TestDeclineReplacesAcceptance(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	offer := workspace.CreateFinalDocument(fields{"type": "offer"})
	workspace.Post(getPath(offer)+"/accept", nil).RequireStatus(http.StatusOK)

	declined := testserver.Decode[api.Document](workspace.Post(getPath(offer)+"/decline", nil))

	assert.Nil(t, declined.AcceptedAt)
	assert.NotNil(t, declined.DeclinedAt)
}

func TestReopenWithdrawsTheDecision(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	offer := workspace.CreateFinalDocument(fields{"type": "offer"})
	workspace.Post(getPath(offer)+"/decline", nil).RequireStatus(http.StatusOK)

	workspace.Post(getPath(offer)+"/reopen", nil).RequireStatus(http.StatusOK)

	assert.Nil(t, workspace.ReloadDocument(offer).DeclinedAt)
}

func TestFinalizingAnOrderAcceptsItsOffer(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	offer := workspace.CreateFinalDocument(fields{"type": "offer"})

	workspace.CreateFinalDocument(fields{"type": "order", "sourceDocId": offer.ID})

	assert.NotNil(t, workspace.ReloadDocument(offer).AcceptedAt)
}

func TestAcceptRejectsAnInvoice(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)

	workspace.Post(getPath(workspace.CreateFinalDocument(nil))+"/accept", nil).RequireProblem(http.StatusConflict, "not_a_final_offer")
}
