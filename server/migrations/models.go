package migrations

import (
	"corbel/server/internal/apikey"
	"corbel/server/internal/auth"
	"corbel/server/internal/bill"
	"corbel/server/internal/catalog"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/company"
	"corbel/server/internal/contact"
	"corbel/server/internal/document"
	"corbel/server/internal/gaeb"
	"corbel/server/internal/ledger"
	"corbel/server/internal/mail"
	"corbel/server/internal/measurement"
	"corbel/server/internal/note"
	"corbel/server/internal/numbering"
	"corbel/server/internal/payment"
	"corbel/server/internal/sampleproject"
	"corbel/server/internal/site"
	"corbel/server/internal/template"
	"corbel/server/internal/timeentry"
)

// models lists every table that AutoMigrate creates and extends.
var models = []any{
	&apikey.APIKey{},
	&auth.Session{},
	&auth.SignInCode{},
	&auth.User{},
	&bill.Bill{},
	&catalog.PriceList{},
	&catalog.Product{},
	&changefeed.Change{},
	&changefeed.CompanyRevision{},
	&changefeed.IdempotencyKey{},
	&company.Company{},
	&contact.Contact{},
	&document.Document{},
	&document.PositionList{},
	&document.Signature{},
	&document.Snapshot{},
	&gaeb.Tender{},
	&ledger.AccountAssignment{},
	&ledger.Account{},
	&ledger.JournalEntry{},
	&ledger.JournalLine{},
	&ledger.ManualEntry{},
	&mail.OutgoingMail{},
	&measurement.Measurement{},
	&note.Note{},
	&numbering.AllocatedNumber{},
	&numbering.NumberRange{},
	&payment.Payment{},
	&payment.WriteOff{},
	&sampleproject.SampleProject{},
	&site.Site{},
	&template.Template{},
	&timeentry.TimeEntry{},
}
