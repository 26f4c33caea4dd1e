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
	"gorm.io/gorm"

	"corbel/server/internal/database"
	"corbel/server/migrations"
)

const (
	defaultServerURL   = "postgres://postgres:postgres@localhost:5432/postgres"
	connectionPoolSize = 8
)

// migratedDatabase stays open from test to test, because a new connection must load PostgreSQL's
// catalog and prepare each statement again.
type migratedDatabase struct {
	url string
	db  *gorm.DB
}

// databasePool hands out the databases corbel_test_0, corbel_test_1 and so on. A process owns a name
// through an advisory lock that lasts until it exits, and recreates that database before its first use.
// Packages and checkouts with different schemas can therefore run at the same time.
type databasePool struct {
	mutex          sync.Mutex
	lockConnection *pgx.Conn
	nextIndex      int
	idleDatabases  []migratedDatabase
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

func leaseMigratedDatabase(tb testing.TB) migratedDatabase {
	tb.Helper()
	leased, isReused := databases.takeIdleDatabase()
	if !isReused {
		leased = createMigratedDatabase(tb)
	}
	tb.Cleanup(func() { databases.addIdleDatabase(leased) })
	return leased
}

func createMigratedDatabase(tb testing.TB) migratedDatabase {
	tb.Helper()
	databaseURL := CreateEmptyDatabase(tb)
	db, err := database.Open(tb.Context(), databaseURL, connectionPoolSize)
	require.NoError(tb, err)
	if err := migrations.Apply(tb.Context(), db); err != nil {
		tb.Fatal(errors.Join(err, database.Close(db)))
	}
	return migratedDatabase{url: databaseURL, db: db}
}

func (p *databasePool) takeIdleDatabase() (idle migratedDatabase, isFound bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if len(p.idleDatabases) == 0 {
		return migratedDatabase{}, false
	}
	idle, p.idleDatabases = p.idleDatabases[0], p.idleDatabases[1:]
	return idle, true
}

func (p *databasePool) addIdleDatabase(idle migratedDatabase) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.idleDatabases = append(p.idleDatabases, idle)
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
	for _, statement := range []string{
		"DROP DATABASE IF EXISTS " + name + " WITH (FORCE)",
		"CREATE DATABASE " + name,
		// A commit does not wait for the disk. Only a crash of PostgreSQL would show a difference.
		"ALTER DATABASE " + name + " SET synchronous_commit = off",
	} {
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
