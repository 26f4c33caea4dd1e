// Package testserver runs the whole server for a test: real HTTP, a PostgreSQL database that no
// other running test uses, an in-process SMTP inbox and an adjustable clock.
package testserver

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"os"
	"strconv"
	"strings"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"corbel/server/internal/app"
	"corbel/server/internal/config"
	"corbel/server/internal/database"
)

// Server is a running instance. It stops when its test ends.
type Server struct {
	URL      string
	App      *app.App
	DB       *gorm.DB
	Clock    *Clock
	Inbox    *Inbox
	Settings config.Config

	tb         testing.TB
	httpClient *http.Client
}

// Start runs a server, after applying overrides to its settings. The database can hold the
// companies of earlier tests, so direct queries must filter by company.
func Start(tb testing.TB, overrides ...func(settings *config.Config)) *Server {
	tb.Helper()
	slog.SetLogLoggerLevel(slog.LevelError)
	inbox := startInbox(tb)
	smtpHost, smtpPort, err := net.SplitHostPort(inbox.address)
	require.NoError(tb, err)
	leased := leaseMigratedDatabase(tb)
	settings, err := config.Parse(map[string]string{
		"DATABASE_URL":       leased.url,
		"DATABASE_POOL_SIZE": strconv.Itoa(connectionPoolSize),
		"REDIS_URL":          startRedis(tb),
		"JWT_SECRET":         strings.Repeat("s", 32),
		"MEDIA_DIR":          tb.TempDir(),
		"MAIL_FROM":          "Corbel <mail@corbel.test>",
		"SMTP_HOST":          smtpHost,
		"SMTP_PORT":          smtpPort,
		"SMTP_TLS":           config.TLSModeNone,
	})
	require.NoError(tb, err)
	for _, override := range overrides {
		override(&settings)
	}
	db := leased.db
	if settings.DatabaseURL != leased.url || settings.DatabasePoolSize != connectionPoolSize {
		db = openDatabase(tb, settings)
	}
	server := startInstance(tb, settings, db, newClock(), inbox)
	// Only these tables are read without a company ID, so only they carry state from test to test.
	require.NoError(tb, server.DB.Exec("DELETE FROM outgoing_mails; DELETE FROM sign_in_codes; DELETE FROM users").Error)
	return server
}

// StartSecondInstance runs another instance on the same database, Redis, files, clock and inbox.
func (s *Server) StartSecondInstance() *Server {
	return startInstance(s.tb, s.Settings, openDatabase(s.tb, s.Settings), s.Clock, s.Inbox)
}

// RunPeriodicTasks executes every periodic task once, at the time of the server's clock.
func (s *Server) RunPeriodicTasks() {
	s.tb.Helper()
	require.NoError(s.tb, s.App.Jobs.RunPeriodicTasks(s.tb.Context()))
}

func openDatabase(tb testing.TB, settings config.Config) *gorm.DB {
	tb.Helper()
	db, err := database.Open(tb.Context(), settings.DatabaseURL, settings.DatabasePoolSize)
	require.NoError(tb, err)
	tb.Cleanup(func() { assert.NoError(tb, database.Close(db)) })
	return db
}

func startInstance(tb testing.TB, settings config.Config, db *gorm.DB, clock *Clock, inbox *Inbox) *Server {
	tb.Helper()
	instance, err := app.New(settings, db, clock.Now)
	require.NoError(tb, err)

	listener, httpClient := listenOnLoopback(tb), &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: 64}}
	ctx, stop := context.WithCancel(context.Background())
	serveResult := make(chan error, 1)
	go func() { serveResult <- instance.Serve(ctx, listener) }()
	tb.Cleanup(func() {
		httpClient.CloseIdleConnections()
		stop()
		assert.NoError(tb, <-serveResult)
		assert.NoError(tb, instance.Close())
	})
	return &Server{
		URL:        "http://" + listener.Addr().String(),
		App:        instance,
		DB:         db,
		Clock:      clock,
		Inbox:      inbox,
		Settings:   settings,
		tb:         tb,
		httpClient: httpClient,
	}
}

// startRedis returns REDIS_URL, or the URL of an in-process Redis. Tests can share a real Redis,
// because the job queue is named after the database.
func startRedis(tb testing.TB) string {
	tb.Helper()
	if redisURL := os.Getenv("REDIS_URL"); redisURL != "" {
		return redisURL
	}
	redis := miniredis.RunT(tb)
	redis.ClockTTL(true)
	return "redis://" + redis.Addr()
}

func listenOnLoopback(tb testing.TB) net.Listener {
	tb.Helper()
	listener, err := new(net.ListenConfig).Listen(tb.Context(), "tcp", "127.0.0.1:0")
	require.NoError(tb, err)
	return listener
}
