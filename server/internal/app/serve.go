package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"syscall"
	"time"

	"golang.org/x/sync/errgroup"

	"corbel/server/internal/config"
	"corbel/server/internal/database"
	"corbel/server/migrations"
)

const (
	readHeaderTimeout = 10 * time.Second
	// transferTimeout allows the largest upload or download on a slow mobile connection.
	transferTimeout = 10 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
	maxHeaderBytes  = 32 << 10
)

// Run migrates the database, and then serves HTTP and runs the jobs until SIGINT or SIGTERM.
func Run(ctx context.Context, settings config.Config) (err error) {
	ctx, stop := signal.NotifyContext(ctx, os.Interrupt, syscall.SIGTERM)
	defer stop()

	db, err := database.Open(ctx, settings.DatabaseURL, settings.DatabasePoolSize)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close(db)) }()
	if err := migrations.Apply(ctx, db); err != nil {
		return err
	}
	instance, err := New(settings, db, time.Now)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, instance.Close()) }()
	// Work that fell due while no instance was running must not wait for the next tick.
	if err := instance.Jobs.RunPeriodicTasks(ctx); err != nil {
		slog.ErrorContext(ctx, "periodic tasks failed at start-up", "error", err)
	}

	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.HTTPAddr)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}
	slog.InfoContext(ctx, "listening", "address", listener.Addr().String())
	return instance.Serve(ctx, listener)
}

// Serve handles requests on listener and runs the jobs. When ctx is cancelled, it finishes the
// active requests and tasks and returns.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	server := &http.Server{
		Handler:           a.router,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       transferTimeout,
		WriteTimeout:      transferTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
	}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.Jobs.Run(ctx) })
	group.Go(func() error {
		a.hub.Run(ctx)
		return nil
	})
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return err
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownCtx)
	})
	return group.Wait()
}
