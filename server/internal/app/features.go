package app

import (
	"corbel/server/api"
	"corbel/server/internal/apikey"
	"corbel/server/internal/auth"
	"corbel/server/internal/bill"
	"corbel/server/internal/catalog"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/company"
	"corbel/server/internal/contact"
	"corbel/server/internal/datev"
	"corbel/server/internal/document"
	"corbel/server/internal/documentfile"
	"corbel/server/internal/documentreport"
	"corbel/server/internal/dunning"
	"corbel/server/internal/gaeb"
	"corbel/server/internal/httpapi"
	"corbel/server/internal/ledger"
	"corbel/server/internal/ledgerreport"
	"corbel/server/internal/masterdata"
	"corbel/server/internal/measurement"
	"corbel/server/internal/media"
	"corbel/server/internal/note"
	"corbel/server/internal/numbering"
	"corbel/server/internal/payment"
	"corbel/server/internal/project"
	"corbel/server/internal/sampleproject"
	"corbel/server/internal/site"
	"corbel/server/internal/template"
	"corbel/server/internal/timeentry"
	"corbel/server/internal/workspacearchive"
)

// The aliases give the embedded handlers distinct field names.
type (
	apiKeyHandler         = apikey.Handler
	archiveHandler        = workspacearchive.Handler
	authHandler           = auth.Handler
	billHandler           = bill.Handler
	catalogHandler        = catalog.Handler
	companyHandler        = company.Handler
	contactHandler        = contact.Handler
	datevHandler          = datev.Handler
	documentHandler       = document.Handler
	documentFileHandler   = documentfile.Handler
	documentReportHandler = documentreport.Handler
	dunningHandler        = dunning.Handler
	feedHandler           = changefeed.Handler
	gaebHandler           = gaeb.Handler
	ledgerHandler         = ledger.Handler
	statementHandler      = ledgerreport.Handler
	masterDataHandler     = masterdata.Handler
	measurementHandler    = measurement.Handler
	mediaHandler          = media.Handler
	noteHandler           = note.Handler
	numberingHandler      = numbering.Handler
	paymentHandler        = payment.Handler
	projectHandler        = project.Handler
	sampleHandler         = sampleproject.Handler
	siteHandler           = site.Handler
	templateHandler       = template.Handler
	timeEntryHandler      = timeentry.Handler
)

// handlers combines the features' handlers into the interface that the contract generates.
type handlers struct {
	httpapi.HealthHandler
	*apiKeyHandler
	*archiveHandler
	*authHandler
	*billHandler
	*catalogHandler
	*companyHandler
	*contactHandler
	*datevHandler
	*documentHandler
	*documentFileHandler
	*documentReportHandler
	*dunningHandler
	*feedHandler
	*gaebHandler
	*ledgerHandler
	*statementHandler
	*masterDataHandler
	*measurementHandler
	*mediaHandler
	*noteHandler
	*numberingHandler
	*paymentHandler
	*projectHandler
	*sampleHandler
	*siteHandler
	*templateHandler
	*timeEntryHandler
}

// buildFeatures constructs each feature's service and handler, dependencies first.
func (a *App) buildFeatures() (api.StrictServerInterface, error) {
	images := media.NewService(a.Files)
	contacts := contact.NewService(a.Feed)
	sites := site.NewService(a.Feed, contacts)
	renderer := template.NewRenderer(images)
	templates := template.NewService(a.Feed, a.Companies, renderer)
	accounts := ledger.NewAccounts(a.Feed, a.Companies)
	journal := ledger.NewJournal(a.Feed, a.Companies)
	products := catalog.NewService(a.Feed, contacts, accounts)
	numbers := numbering.NewService(a.Feed, a.Companies)
	timeEntries := timeentry.NewService(a.Feed, a.Companies, sites)
	documents := document.NewService(document.Dependencies{
		Feed:        a.Feed,
		Companies:   a.Companies,
		Contacts:    contacts,
		Sites:       sites,
		TimeEntries: timeEntries,
		Products:    products,
		Numbers:     numbers,
		Journal:     journal,
		Renderer:    renderer,
		Files:       a.Files,
		Mailer:      a.Mailer,
	})
	payments := payment.NewService(a.Feed, a.Companies, documents, journal)
	bills := bill.NewService(bill.Dependencies{
		Feed:      a.Feed,
		Companies: a.Companies,
		Contacts:  contacts,
		Sites:     sites,
		Documents: documents,
		Accounts:  accounts,
		Journal:   journal,
	})
	projects := project.NewService(project.Dependencies{
		Feed:        a.Feed,
		Companies:   a.Companies,
		Sites:       sites,
		Documents:   documents,
		TimeEntries: timeEntries,
		Bills:       bills,
		Products:    products,
		Accounts:    accounts,
		Templates:   templates,
	})
	masterData := &masterdata.Service{Feed: a.Feed, Companies: a.Companies, Contacts: contacts, Products: products, Accounts: accounts}
	documentFiles := &documentfile.Service{
		Feed:      a.Feed,
		Companies: a.Companies,
		Contacts:  contacts,
		Sites:     sites,
		Products:  products,
		Documents: documents,
	}
	archiveSources := workspacearchive.Dependencies{
		Feed:          a.Feed,
		MasterData:    masterData,
		DocumentFiles: documentFiles,
		Documents:     documents,
		Journal:       journal,
		Images:        images,
	}

	return &handlers{
		apiKeyHandler:         apikey.NewHandler(a.APIKeys),
		archiveHandler:        workspacearchive.NewHandler(archiveSources),
		authHandler:           auth.NewHandler(a.Auth),
		billHandler:           bill.NewHandler(bills),
		catalogHandler:        catalog.NewHandler(products),
		companyHandler:        company.NewHandler(a.Companies),
		contactHandler:        contact.NewHandler(contacts),
		datevHandler:          datev.NewHandler(datev.NewService(a.Feed, a.Companies)),
		documentHandler:       document.NewHandler(documents),
		documentFileHandler:   documentfile.NewHandler(documentFiles),
		documentReportHandler: documentreport.NewHandler(a.Feed, documents, templates),
		dunningHandler:        dunning.NewHandler(dunning.NewService(a.Feed, a.Companies, documents, payments, journal)),
		feedHandler:           changefeed.NewHandler(a.Feed),
		gaebHandler:           gaeb.NewHandler(gaeb.NewService(a.Feed, a.Companies, documents)),
		ledgerHandler:         ledger.NewHandler(accounts, journal),
		masterDataHandler:     masterdata.NewHandler(masterData),
		measurementHandler:    measurement.NewHandler(measurement.NewService(a.Feed, a.Companies, sites, templates)),
		mediaHandler:          media.NewHandler(images),
		noteHandler:           note.NewHandler(note.NewService(a.Feed, contacts, products, sites)),
		numberingHandler:      numbering.NewHandler(numbers),
		paymentHandler:        payment.NewHandler(payments),
		projectHandler:        project.NewHandler(projects),
		sampleHandler:         sampleproject.NewHandler(sampleproject.NewService(a.Feed)),
		siteHandler:           site.NewHandler(sites),
		statementHandler:      ledgerreport.NewHandler(ledgerreport.NewService(a.Feed, a.Companies, templates)),
		templateHandler:       template.NewHandler(templates),
		timeEntryHandler:      timeentry.NewHandler(timeEntries),
	}, nil
}
