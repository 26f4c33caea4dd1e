// Command devserver runs the server for development. It creates the database if it is missing, and
// injects an in-process Redis unless REDIS_URL is set.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"

	"github.com/alicebob/miniredis/v2"
	"github.com/caarlos0/env/v11"

	"corbel/server/internal/app"
	"corbel/server/internal/config"
	"corbel/server/internal/database"
)

func main() {
	if err := run(context.Background()); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context) error {
	environment := env.ToMap(os.Environ())
	if environment["REDIS_URL"] == "" {
		redis, err := miniredis.Run()
		if err != nil {
			return fmt.Errorf("start in-process Redis: %w", err)
		}
		defer redis.Close()
		redis.ClockTTL(true)
		environment["REDIS_URL"] = "redis://" + redis.Addr()
	}
	settings, err := config.Parse(environment)
	if err != nil {
		return err
	}
	slog.SetLogLoggerLevel(settings.LogLevel)
	if err := database.CreateIfMissing(ctx, settings.DatabaseURL); err != nil {
		return err
	}
	return app.Run(ctx, settings)
}
