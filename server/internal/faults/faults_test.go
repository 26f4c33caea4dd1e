// Package faults_test checks that outages of PostgreSQL, Redis and the mail server lose nothing.
package faults_test

import (
	"cmp"
	"fmt"
	"maps"
	"net"
	"net/http"
	"net/url"
	"slices"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/api"
	"corbel/server/internal/config"
	"corbel/server/internal/mail"
	"corbel/server/internal/testrecords"
	"corbel/server/internal/testserver"
)

const (
	draftCount = 20
	recipient  = "customer@example.com"
)

// system is a server whose dependencies a test can interrupt without affecting other tests.
type system struct {
	*testrecords.Workspace
	postgres *proxy
	smtp     *proxy
	redis    *miniredis.Miniredis
}

func TestDatabaseOutageDuringFinalizesLeavesNoGapAndPostsOnce(t *testing.T) {
	system := startSystem(t)
	drafts := make([]api.Document, draftCount)
	for index := range drafts {
		drafts[index] = system.CreateDraft(nil)
	}

	// The first response starts the outage, which hits the other requests in flight.
	startOutage := sync.OnceFunc(system.postgres.startOutage)
	var requests sync.WaitGroup
	for _, draft := range drafts[1:] {
		requests.Go(func() {
			system.finalizeWithFixedKey(draft)
			startOutage()
		})
	}
	requests.Wait()
	require.GreaterOrEqual(t, system.finalizeWithFixedKey(drafts[0]).Status, http.StatusInternalServerError)
	system.endDatabaseOutage(t)

	var expectedNumbers, numbers []string
	for index, draft := range drafts {
		expectedNumbers = append(expectedNumbers, fmt.Sprintf("%04d", index+1))
		number := *testserver.Decode[api.Document](system.finalizeWithFixedKey(draft)).Number
		numbers = append(numbers, number[len(number)-4:])
		assert.Len(t, system.ListJournalEntries(draft), 1)
	}
	assert.ElementsMatch(t, expectedNumbers, numbers)
	assert.ElementsMatch(t, []string{"23800", "-20000", "-3800"}, slices.Collect(maps.Values(system.GetAccountBalances())))
}

func TestMailSurvivesSMTPOutage(t *testing.T) {
	system := startSystem(t)
	system.queueUndeliveredInvoice(t)

	system.requireDelivery(t)
}

func TestMailSurvivesRedisFlush(t *testing.T) {
	system := startSystem(t)
	system.queueUndeliveredInvoice(t)

	system.redis.FlushAll()

	system.requireDelivery(t)
}

func TestMailSurvivesDatabaseOutage(t *testing.T) {
	system := startSystem(t)
	system.queueUndeliveredInvoice(t)

	system.postgres.startOutage()
	require.Error(t, system.Server.App.Jobs.RunPeriodicTasks(t.Context()))
	system.endDatabaseOutage(t)

	system.requireDelivery(t)
}

func startSystem(t *testing.T) *system {
	t.Helper()
	started := &system{redis: miniredis.RunT(t)}
	server := testserver.Start(t, func(settings *config.Config) {
		databaseURL, err := url.Parse(settings.DatabaseURL)
		require.NoError(t, err)
		started.postgres = startProxy(t, net.JoinHostPort(databaseURL.Hostname(), cmp.Or(databaseURL.Port(), "5432")))
		databaseURL.Host = started.postgres.address.String()
		settings.DatabaseURL = databaseURL.String()

		started.smtp = startProxy(t, net.JoinHostPort(settings.SMTP.Host, strconv.Itoa(settings.SMTP.Port)))
		settings.SMTP.Port = started.smtp.address.Port
		settings.RedisURL = "redis://" + started.redis.Addr()
	})
	started.Workspace = testrecords.NewWorkspace(server)
	// Interrupting the end of the sign-in mail's delivery would make the server repeat it.
	testserver.WaitUntil(t, "the mail queue is empty", func() bool { return started.countQueuedMails("attempt_count >= 0") == 0 })
	return started
}

// finalizeWithFixedKey repeats its Idempotency-Key for the same draft, as the app does.
func (s *system) finalizeWithFixedKey(draft api.Document) *testserver.Response {
	return s.WithHeader("Idempotency-Key", draft.ID.String()).
		Post(testrecords.GetDocumentPath(draft)+"/finalize", testrecords.Fields{"version": draft.Version})
}

func (s *system) endDatabaseOutage(t *testing.T) {
	t.Helper()
	s.postgres.endOutage()
	testserver.WaitUntil(t, "the server recovers", func() bool { return s.Get("/company").Status == http.StatusOK })
}

// queueUndeliveredInvoice starts an SMTP outage, sends an invoice and waits for the failed attempt.
func (s *system) queueUndeliveredInvoice(t *testing.T) {
	t.Helper()
	s.smtp.startOutage()
	path := testrecords.GetDocumentPath(s.CreateFinalDocument(nil)) + "/send"
	require.Less(t, s.Post(path, testrecords.Fields{"recipients": []string{recipient}}).Status, http.StatusMultipleChoices)
	testserver.WaitUntil(t, "the first attempt has failed", func() bool {
		// A running attempt holds a lease of more than a minute.
		return s.countQueuedMails("attempt_count > 0 AND next_attempt_at < ?", s.Server.Clock.Now().Add(time.Minute)) == 1
	})
}

func (s *system) countQueuedMails(condition string, args ...any) (count int64) {
	s.Server.DB.Model(&mail.OutgoingMail{}).Where(condition, args...).Count(&count)
	return count
}

func (s *system) requireDelivery(t *testing.T) {
	t.Helper()
	s.smtp.endOutage()
	s.Server.Clock.Advance(time.Minute)
	s.Server.RunPeriodicTasks()
	require.Len(t, s.Server.Inbox.WaitForMail(recipient).Attachments, 1)
}
