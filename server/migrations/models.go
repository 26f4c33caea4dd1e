package migrations

import (
	"corbel/server/internal/auth"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/company"
	"corbel/server/internal/contact"
	"corbel/server/internal/mail"
	"corbel/server/internal/template"
)

// models lists every table that AutoMigrate creates and extends.
var models = []any{
	&auth.Session{},
	&auth.SignInCode{},
	&auth.User{},
	&changefeed.Change{},
	&changefeed.CompanyRevision{},
	&changefeed.IdempotencyKey{},
	&company.Company{},
	&contact.Contact{},
	&mail.OutgoingMail{},
	&template.Template{},
}
