package testserver

import (
	"net/http"
	"regexp"

	"github.com/google/uuid"

	"corbel/server/api"
)

var codePattern = regexp.MustCompile(`\d{6}`)

// SignIn signs in with a new address, and so returns the client of a new company.
func (s *Server) SignIn() *Client {
	return s.SignInAs(uuid.NewString() + "@example.com")
}

// SignInAs signs in with the code mailed to email. Each call creates a session of its own.
func (s *Server) SignInAs(email string) *Client {
	verification := Object{"email": email, "code": s.RequestCode(email)}
	result := Decode[api.SignInResult](s.NewClient("").Post("/auth/verify", verification))
	client := s.NewClient(result.Token)
	client.CompanyID, client.Email = result.CompanyID, email
	return client
}

// RequestCode requests a sign-in code and reads it from the inbox.
func (s *Server) RequestCode(email string) string {
	s.NewClient("").Post("/auth/request", Object{"email": email}).RequireStatus(http.StatusAccepted)
	return codePattern.FindString(s.Inbox.WaitForMail(email).Subject)
}
