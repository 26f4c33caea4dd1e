package document_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"corbel/server/api"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

func postSignature(workspace *testrecords.Workspace, document api.Document, changes fields) *testserver.Response {
	request := fields{"id": uuid.New(), "signerName": "Helen Marsh", "strokes": [][][2]int{{{0, 10}, {20, 0}, {40, 12}}}}
	maps.Copy(request, changes)
	return workspace.Post(getPath(document)+"/signatures", request)
}

func createSignedOffer(workspace *testrecords.Workspace, changes fields) (api.Document, api.Signature) {
	offer := workspace.CreateFinalDocument(fields{"type": "offer"})
	return offer, testserver.Decode[api.Signature](postSignature(workspace, offer, changes))
}

func getSignaturePath(document api.Document, signature api.Signature) string {
	return getPath(document) + "/signatures/" + signature.ID.String()
}

func TestSignedCopyPrintsSignerAndLocalTime(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	workspace.UpdateCompany(fields{"timeZone": "Europe/Berlin"})
	offer, signature := createSignedOffer(workspace, fields{"signedAt": "2027-03-12T15:30:00Z"})

	response := workspace.Get(getSignaturePath(offer, signature) + "/preview")

	assert.Contains(t, string(response.Body), "16:30 · Helen Marsh")
}

func TestSignatureLeavesTheOriginalUnsigned(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)

	offer, signature := createSignedOffer(workspace, nil)

	signedCopy := workspace.Get(getSignaturePath(offer, signature) + "/pdf").RequireStatus(http.StatusOK)
	assert.NotEqual(t, signedCopy.Body, workspace.Get(*offer.PdfURL).Body)
	assert.NotContains(t, getPreviewText(workspace, fields{"documentId": offer.ID}), "Helen Marsh")
}

func TestSignedCopyPrintsSignatureOnTemplateWithoutItsBlock(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	template := fields{"version": 0, "docType": "offer", "blocks": []fields{{"id": "title", "type": "text", "text": "Offer"}}}
	workspace.Put("/templates/"+uuid.NewString(), template).RequireStatus(http.StatusOK)
	offer, signature := createSignedOffer(workspace, nil)

	assert.Contains(t, string(workspace.Get(getSignaturePath(offer, signature)+"/preview").Body), "Helen Marsh")
}

func TestSignatureAcceptsAnOffer(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)

	offer, _ := createSignedOffer(workspace, nil)

	assert.NotNil(t, workspace.ReloadDocument(offer).AcceptedAt)
}

func TestRepeatedSignatureIDKeepsTheFirstSignature(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	offer, signature := createSignedOffer(workspace, nil)

	repeated := testserver.Decode[api.Signature](postSignature(workspace, offer, fields{"id": signature.ID, "signerName": "Jonas Weber"}))

	assert.Equal(t, "Helen Marsh", repeated.SignerName)
}

func TestSignatureIsRejectedOnADraft(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)

	postSignature(workspace, workspace.CreateDraft(fields{"type": "offer"}), nil).RequireProblem(http.StatusConflict, "document_not_final")
}

func TestSignatureIsRejectedOnAnInvoice(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)

	postSignature(workspace, workspace.CreateFinalDocument(nil), nil).RequireProblem(http.StatusUnprocessableEntity, "not_signable")
}

func TestSignatureDoesNotPrintOnAnotherDocument(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	_, signature := createSignedOffer(workspace, nil)
	otherOffer := workspace.CreateFinalDocument(fields{"type": "offer"})

	workspace.Get(getSignaturePath(otherOffer, signature) + "/pdf").RequireStatus(http.StatusNotFound)
}

func TestSignedCopyIsHiddenFromAnotherCompany(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	offer, signature := createSignedOffer(workspace, nil)

	testrecords.NewWorkspace(workspace.Server).Get(getSignaturePath(offer, signature) + "/pdf").RequireStatus(http.StatusNotFound)
}

func TestDatabaseRejectsChangesToSignatures(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	createSignedOffer(workspace, nil)

	for _, statement := range []string{"UPDATE signatures SET signer_name = 'X' WHERE company_id = ?", "DELETE FROM signatures WHERE company_id = ?"} {
		assert.ErrorContains(t, workspace.Server.DB.Exec(statement, workspace.CompanyID).Error, "SQLSTATE 23", statement)
	}
}

func TestSendAttachesTheSignedCopy(t *testing.T) {
	workspace := testrecords.StartWorkspace(t)
	offer, signature := createSignedOffer(workspace, nil)

	workspace.Post(getPath(offer)+"/send", fields{"recipients": []string{recipient}, "signatureId": signature.ID})

	assert.Equal(t, "OFF-0001-signed.pdf", workspace.Server.Inbox.WaitForMail(recipient).Attachments[0].Name)
}
