package auth

import (
	"fmt"
	"html"
	"net/url"

	"corbel/server/internal/mail"
)

const codeMessageText = `Your Corbel sign-in code is %[1]s.

Type it into the app, or open this link on your phone:
%[2]s

The code works once, for %[3]d minutes. If you didn't ask for it, you can ignore this e-mail.
`

const codeMessageHTML = `<div style="font-family: sans-serif; font-size: 16px; line-height: 1.5">
<p>Your Corbel sign-in code is</p>
<p style="font-size: 32px; font-weight: bold; letter-spacing: 6px">%[1]s</p>
<p>Type it into the app, or <a href="%[2]s">open Corbel on this phone</a>.</p>
<p>The code works once, for %[3]d minutes. If you didn't ask for it, you can ignore this e-mail.</p>
</div>`

func buildCodeMessage(request SignInCode, code string) mail.Message {
	link := "corbel://sign-in?email=" + url.QueryEscape(request.Email) + "&code=" + code
	lifetimeMinutes := int(codeLifetime.Minutes())
	return mail.Message{
		ExpiresAt:  request.ExpiresAt,
		Recipients: []string{request.Email},
		Subject:    code + " is your Corbel sign-in code",
		Text:       fmt.Sprintf(codeMessageText, code, link, lifetimeMinutes),
		HTML:       fmt.Sprintf(codeMessageHTML, code, html.EscapeString(link), lifetimeMinutes),
	}
}
