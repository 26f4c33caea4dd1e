// Package app assembles the server from its features and runs it.
package app

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"corbel/server/internal/apikey"
	"corbel/server/internal/auth"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/company"
	"corbel/server/internal/config"
	"corbel/server/internal/database"
	"corbel/server/internal/httpapi"
	"corbel/server/internal/jobs"
	"corbel/server/internal/mail"
	"corbel/server/internal/media"
	"corbel/server/internal/realtime"
)

// App is one instance of the server. Its exported fields are the services that features build on.
type App struct {
	Feed      *changefeed.Feed
	Jobs      *jobs.Runner
	Mailer    *mail.Mailer
	Files     *media.FileStore
	Companies *company.Service
	Auth      *auth.Service
	APIKeys   *apikey.Service

	hub    *realtime.Hub
	router http.Handler
}

// New assembles an instance on db, which must be migrated. Call Close when it is no longer needed.
func New(settings config.Config, db *gorm.DB, now func() time.Time) (*App, error) {
	// Tasks refer to rows, so deployments that share a Redis need a queue per database.
	runner, err := jobs.NewRunner(settings.RedisURL, db.Migrator().CurrentDatabase())
	if err != nil {
		return nil, err
	}
	instance := &App{Feed: changefeed.New(db, now), Jobs: runner}
	if err := instance.buildServices(settings); err != nil {
		return nil, errors.Join(err, instance.Close())
	}
	if err := instance.buildRouter(settings); err != nil {
		return nil, errors.Join(err, instance.Close())
	}
	return instance, nil
}

// Close releases the instance's Redis connection.
func (a *App) Close() error { return a.Jobs.Close() }

func (a *App) buildServices(settings config.Config) (err error) {
	if a.Files, err = media.NewFileStore(settings.MediaDirectory); err != nil {
		return err
	}
	if a.Mailer, err = mail.NewMailer(a.Feed, a.Jobs, settings.SMTP, settings.JWTSecret); err != nil {
		return fmt.Errorf("create mailer: %w", err)
	}
	a.Companies = company.NewService(a.Feed)
	a.Auth = auth.NewService(a.Feed, a.Companies, a.Mailer, settings)
	a.APIKeys = apikey.NewService(a.Feed)
	a.hub = realtime.NewHub(a.Feed, a.Auth.Authenticate, settings.DatabaseURL)

	a.Jobs.RegisterPeriodicTask("auth:delete-expired", 5*time.Minute, a.Auth.DeleteExpired)
	a.Jobs.RegisterPeriodicTask("changefeed:delete-expired-keys", time.Hour, a.Feed.DeleteExpiredKeys)
	a.Jobs.RegisterPeriodicTask("database:analyze", 15*time.Second, func(ctx context.Context) error {
		return database.AnalyzeGrownTables(a.Feed.DB(ctx))
	})
	return nil
}

func (a *App) buildRouter(settings config.Config) error {
	featureHandlers, err := a.buildFeatures()
	if err != nil {
		return err
	}
	router, err := httpapi.NewRouter(featureHandlers, a.APIKeys.WrapAuthenticator(a.Auth.Authenticate), settings.TrustedProxies)
	if err != nil {
		return err
	}
	router.GET("/sync/socket", gin.WrapH(a.hub))
	a.router = router
	return nil
}
