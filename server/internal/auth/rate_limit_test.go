package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"corbel/server/internal/config"
	"corbel/server/internal/testserver"
)

func requestCode(client *testserver.Client, address string) *testserver.Response {
	return client.Post("/auth/request", testserver.Object{"email": address})
}

func requestCodeForwardedFor(server *testserver.Server, clientIP string) *testserver.Response {
	return requestCode(server.NewClient("").WithHeader("X-Forwarded-For", clientIP), uuid.NewString()+"@example.com")
}

func allowOneCodePerIP(settings *config.Config) { settings.SignInCodesPerIP = 1 }

func trustLoopbackProxy(settings *config.Config) { settings.TrustedProxies = []string{"127.0.0.1"} }

func TestAddressLimitHoldsAcrossInstances(t *testing.T) {
	server := testserver.Start(t)
	clients := []*testserver.Client{server.NewClient(""), server.StartSecondInstance().NewClient("")}

	acceptedCount := countSuccesses(16, func(index int) *testserver.Response { return requestCode(clients[index%2], email) })

	assert.Equal(t, 10, acceptedCount)
}

func TestLimitEndsAfterOneHour(t *testing.T) {
	server := testserver.Start(t, allowOneCodePerIP)
	server.RequestCode(email)

	server.Clock.Advance(time.Hour)

	requestCode(server.NewClient(""), email).RequireStatus(http.StatusAccepted)
}

func TestIPLimitIgnoresForwardedForByDefault(t *testing.T) {
	server := testserver.Start(t, allowOneCodePerIP)
	requestCodeForwardedFor(server, "192.0.2.1").RequireStatus(http.StatusAccepted)

	requestCodeForwardedFor(server, "192.0.2.2").RequireProblem(http.StatusTooManyRequests, "rate_limited")
}

func TestIPLimitSeparatesClientsBehindTrustedProxy(t *testing.T) {
	server := testserver.Start(t, allowOneCodePerIP, trustLoopbackProxy)
	requestCodeForwardedFor(server, "192.0.2.1").RequireStatus(http.StatusAccepted)

	requestCodeForwardedFor(server, "192.0.2.2").RequireStatus(http.StatusAccepted)
}

func TestIPLimitCoversAnIPv6Subnet(t *testing.T) {
	server := testserver.Start(t, allowOneCodePerIP, trustLoopbackProxy)
	requestCodeForwardedFor(server, "2001:db8::1").RequireStatus(http.StatusAccepted)

	requestCodeForwardedFor(server, "2001:db8::2").RequireProblem(http.StatusTooManyRequests, "rate_limited")
}
