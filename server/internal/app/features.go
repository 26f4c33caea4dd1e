package app

import (
	"corbel/server/api"
	"corbel/server/internal/auth"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/company"
	"corbel/server/internal/contact"
	"corbel/server/internal/httpapi"
	"corbel/server/internal/media"
	"corbel/server/internal/template"
)

// The aliases give the embedded handlers distinct field names.
type (
	authHandler     = auth.Handler
	companyHandler  = company.Handler
	contactHandler  = contact.Handler
	feedHandler     = changefeed.Handler
	mediaHandler    = media.Handler
	templateHandler = template.Handler
)

// unwiredOperations satisfies the interface for operations that have no handler below.
type unwiredOperations struct{ api.StrictServerInterface }

// handlers combines the features' handlers into the interface that the contract generates.
type handlers struct {
	unwiredOperations
	httpapi.HealthHandler
	*authHandler
	*companyHandler
	*contactHandler
	*feedHandler
	*mediaHandler
	*templateHandler
}

// buildFeatures constructs each feature's service and handler, dependencies first.
func (a *App) buildFeatures() (api.StrictServerInterface, error) {
	images := media.NewService(a.Files)
	contacts := contact.NewService(a.Feed)
	renderer := template.NewRenderer(images)
	templates := template.NewService(a.Feed, a.Companies, renderer)

	return &handlers{
		authHandler:     auth.NewHandler(a.Auth),
		companyHandler:  company.NewHandler(a.Companies),
		contactHandler:  contact.NewHandler(contacts),
		feedHandler:     changefeed.NewHandler(a.Feed),
		mediaHandler:    media.NewHandler(images),
		templateHandler: template.NewHandler(templates),
	}, nil
}
