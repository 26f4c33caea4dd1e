// Command droptestdb drops the end-to-end test database that DATABASE_URL names.
package main

import (
	"context"
	"fmt"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
)

const testDatabasePrefix = "corbel_e2e_"

func main() {
	if err := dropTestDatabase(context.Background(), os.Getenv("DATABASE_URL")); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func dropTestDatabase(ctx context.Context, databaseURL string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	name := config.Database
	if !strings.HasPrefix(name, testDatabasePrefix) {
		return fmt.Errorf("drop database %q: name does not start with %q", name, testDatabasePrefix)
	}

	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return fmt.Errorf("drop database %q: %w", name, err)
	}
	defer connection.Close(ctx)

	statement := "DROP DATABASE IF EXISTS " + pgx.Identifier{name}.Sanitize() + " WITH (FORCE)"
	if _, err := connection.Exec(ctx, statement); err != nil {
		return fmt.Errorf("drop database %q: %w", name, err)
	}
	return nil
}
