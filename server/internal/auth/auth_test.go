package auth_test

import (
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/api"
	"corbel/server/internal/auth"
	"corbel/server/internal/testserver"
)

const email = "ada+site@example.com"

func verifyCode(server *testserver.Server, code string) *testserver.Response {
	return server.NewClient("").Post("/auth/verify", testserver.Object{"email": email, "code": code})
}

func buildWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

// countSuccesses sends requestCount requests at once and counts the 2xx responses.
func countSuccesses(requestCount int, send func(index int) *testserver.Response) int {
	var requests sync.WaitGroup
	var successCount atomic.Int64
	for index := range requestCount {
		requests.Go(func() {
			if send(index).Status < http.StatusMultipleChoices {
				successCount.Add(1)
			}
		})
	}
	requests.Wait()
	return int(successCount.Load())
}

func TestSignInIsNewUntilCompanyIsSaved(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignInAs(email)
	beforeSetup := testserver.Decode[api.SignInResult](verifyCode(server, server.RequestCode(email)))

	client.Put("/company", api.CompanyInput{Version: 1, Name: "Ada Paints"}).RequireStatus(http.StatusOK)

	assert.True(t, beforeSetup.IsNew)
	assert.False(t, testserver.Decode[api.SignInResult](verifyCode(server, server.RequestCode(email))).IsNew)
}

func TestSignInIgnoresCaseAndSurroundingSpaces(t *testing.T) {
	server := testserver.Start(t)
	expected := server.SignInAs(email).CompanyID
	verification := testserver.Object{"email": " Ada+Site@Example.com ", "code": server.RequestCode(email)}

	result := testserver.Decode[api.SignInResult](server.NewClient("").Post("/auth/verify", verification))

	assert.Equal(t, expected, result.CompanyID)
}

func TestCodeMailContainsSignInLink(t *testing.T) {
	server := testserver.Start(t)

	requestCode(server.NewClient(""), email).RequireStatus(http.StatusAccepted)

	received := server.Inbox.WaitForMail(email)
	assert.Contains(t, received.Text, "corbel://sign-in?email=ada%2Bsite%40example.com&code="+received.Subject[:6])
}

func TestRequestCodeRejectsInvalidAddress(t *testing.T) {
	client := testserver.Start(t).NewClient("")
	for _, address := range []string{"ada", "Ada <ada@example.com>", "a@example.com, b@example.com", "a@example.com\r\nBcc: b@example.com"} {
		requestCode(client, address).RequireFieldError("email")
	}
}

func TestCodeWorksOnFifthAttempt(t *testing.T) {
	server := testserver.Start(t)
	code := server.RequestCode(email)
	for range 4 {
		verifyCode(server, buildWrongCode(code)).RequireProblem(http.StatusUnauthorized, "code_incorrect")
	}

	verifyCode(server, code).RequireStatus(http.StatusOK)
}

func TestCodeExpiresAfterFiveAttempts(t *testing.T) {
	server := testserver.Start(t)
	code := server.RequestCode(email)
	for range 5 {
		verifyCode(server, buildWrongCode(code))
	}

	verifyCode(server, code).RequireProblem(http.StatusUnauthorized, "code_expired")
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	server := testserver.Start(t)
	code := server.RequestCode(email)

	server.Clock.Advance(10 * time.Minute)

	verifyCode(server, code).RequireProblem(http.StatusUnauthorized, "code_expired")
}

func TestCodeWorksOnceUnderConcurrentUse(t *testing.T) {
	server := testserver.Start(t)
	code := server.RequestCode(email)

	sessionCount := countSuccesses(4, func(int) *testserver.Response { return verifyCode(server, code) })

	assert.Equal(t, 1, sessionCount)
}

func TestResendInvalidatesEarlierCode(t *testing.T) {
	server := testserver.Start(t)
	earlierCode := server.RequestCode(email)

	verifyCode(server, server.RequestCode(email)).RequireStatus(http.StatusOK)

	verifyCode(server, earlierCode).RequireProblem(http.StatusUnauthorized, "code_expired")
}

func TestPeriodicTaskErasesExpiredCode(t *testing.T) {
	server := testserver.Start(t)
	server.RequestCode(email)
	server.Clock.Advance(10 * time.Minute)

	server.RunPeriodicTasks()

	var stored auth.SignInCode
	require.NoError(t, server.DB.Take(&stored, "email = ?", email).Error)
	assert.Nil(t, stored.CodeHash)
}

func TestSignOutRevokesOnlyItsSession(t *testing.T) {
	server := testserver.Start(t)
	firstDevice, secondDevice := server.SignInAs(email), server.SignInAs(email)

	firstDevice.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	firstDevice.Get("/company").RequireProblem(http.StatusUnauthorized, "unauthenticated")
	secondDevice.Get("/company").RequireStatus(http.StatusOK)
}

func TestSessionExpiresAfterOneYear(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignIn()

	server.Clock.Advance(365 * 24 * time.Hour)

	client.Get("/company").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestTokenSignedWithAnotherSecretIsRejected(t *testing.T) {
	server := testserver.Start(t)
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(server.SignIn().Token, claims)
	require.NoError(t, err)

	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte("another secret"))

	require.NoError(t, err)
	server.NewClient(token).Get("/company").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}
