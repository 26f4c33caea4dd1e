package testserver

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/url"
	"os"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"corbel/server/internal/database"
	"corbel/server/migrations"
)

const defaultServerURL = "postgres://postgres:postgres@localhost:5432/postgres"

// databasePool hands out the databases corbel_test_0, corbel_test_1 and so on. A process owns a name
// through an advisory lock that lasts until it exits, and recreates that database before its first use.
// Packages and checkouts with different schemas can therefore run at the same time.
type databasePool struct {
	mutex          sync.Mutex
	lockConnection *pgx.Conn
	nextIndex      int
	idleURLs       []string
}

var databases databasePool

// CreateEmptyDatabase returns the URL of a database without tables.
func CreateEmptyDatabase(tb testing.TB) string {
	tb.Helper()
	databaseURL, err := databases.createDatabase(tb.Context())
	if err != nil {
		tb.Fatal(err)
	}
	return databaseURL
}

func leaseMigratedDatabase(tb testing.TB) string {
	tb.Helper()
	databaseURL, isReused := databases.takeIdleURL()
	if !isReused {
		databaseURL = CreateEmptyDatabase(tb)
		db, err := database.Open(tb.Context(), databaseURL, 4)
		require.NoError(tb, err)
		require.NoError(tb, errors.Join(migrations.Apply(tb.Context(), db), database.Close(db)))
	}
	tb.Cleanup(func() { databases.addIdleURL(databaseURL) })
	return databaseURL
}

func (p *databasePool) takeIdleURL() (databaseURL string, isFound bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if len(p.idleURLs) == 0 {
		return "", false
	}
	databaseURL, p.idleURLs = p.idleURLs[0], p.idleURLs[1:]
	return databaseURL, true
}

func (p *databasePool) addIdleURL(databaseURL string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.idleURLs = append(p.idleURLs, databaseURL)
}

// createDatabase takes only the host and login from the environment, never the database.
func (p *databasePool) createDatabase(ctx context.Context) (string, error) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	serverURL, err := url.Parse(cmp.Or(os.Getenv("TEST_DATABASE_URL"), os.Getenv("DATABASE_URL"), defaultServerURL))
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if serverURL.Scheme == "" || serverURL.Query().Has("dbname") {
		return "", errors.New("tests need DATABASE_URL in the form postgres://user:password@host:port/database")
	}
	if p.lockConnection == nil {
		if p.lockConnection, err = database.ConnectToMaintenanceDatabase(ctx, serverURL.String()); err != nil {
			return "", err
		}
	}
	name, err := p.lockUnusedName(ctx)
	if err != nil {
		return "", err
	}
	for _, statement := range []string{"DROP DATABASE IF EXISTS " + name + " WITH (FORCE)", "CREATE DATABASE " + name} {
		if _, err := p.lockConnection.Exec(ctx, statement); err != nil {
			return "", fmt.Errorf("%s: %w", statement, err)
		}
	}
	serverURL.Path = "/" + name
	return serverURL.String(), nil
}

func (p *databasePool) lockUnusedName(ctx context.Context) (string, error) {
	for {
		name := fmt.Sprintf("corbel_test_%d", p.nextIndex)
		p.nextIndex++
		var isLocked bool
		err := p.lockConnection.QueryRow(ctx, "SELECT pg_try_advisory_lock(hashtext($1))", name).Scan(&isLocked)
		if err != nil || isLocked {
			return name, err
		}
	}
}
