package changefeed_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"corbel/server/api"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/testserver"
)

func TestBlockedWritesOfOneCompanyLeaveConnectionsForOthers(t *testing.T) {
	server := testserver.Start(t)
	busyClient, otherClient := server.SignIn(), server.SignIn()
	lockAcquired, lockReleased := make(chan struct{}), make(chan struct{})
	reportLockAcquired := sync.OnceFunc(func() { close(lockAcquired) })
	var blockedWrites sync.WaitGroup
	defer blockedWrites.Wait()
	defer close(lockReleased)
	for range 2 * server.Settings.DatabasePoolSize {
		blockedWrites.Go(func() {
			assert.NoError(t, server.App.Feed.Transact(t.Context(), busyClient.CompanyID, func(*changefeed.Tx) error {
				reportLockAcquired()
				<-lockReleased
				return nil
			}))
		})
	}
	<-lockAcquired

	otherClient.Put("/contacts/"+uuid.NewString(), api.ContactInput{Name: "Ada"}).RequireStatus(http.StatusOK)
}
