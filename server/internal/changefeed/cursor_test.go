package changefeed_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/internal/testserver"
)

// offsetRevisions is the last step of a restore in docs/deployment.md.
func offsetRevisions(t *testing.T, server *testserver.Server) {
	t.Helper()
	for _, statement := range []string{
		"UPDATE company_revisions SET restore_offset = extract(epoch FROM now())::bigint * 1000",
		"UPDATE changes SET revision = changes.revision + restore_offset FROM company_revisions r WHERE r.company_id = changes.company_id",
		"UPDATE company_revisions SET revision = revision + restore_offset",
	} {
		require.NoError(t, server.DB.Exec(statement).Error)
	}
}

func TestFeedRejectsCursorAheadOfIt(t *testing.T) {
	client := testserver.Start(t).SignIn()

	client.Get("/sync/changes?cursor="+readCursor(client)+"0").RequireProblem(http.StatusConflict, "feed_reset")
}

func TestFeedRejectsCursorFromBeforeRestore(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignIn()
	cursor := readCursor(client)

	offsetRevisions(t, server)

	client.Get("/sync/changes?cursor="+cursor).RequireProblem(http.StatusConflict, "feed_reset")
}

func TestFeedAcceptsCursorFromAfterRestore(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignIn()

	offsetRevisions(t, server)

	assert.Empty(t, readPage(client, readCursor(client)).Changes)
}
