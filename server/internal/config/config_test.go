package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/internal/config"
)

func buildEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL": "postgres://localhost/corbel",
		"REDIS_URL":    "redis://localhost",
		"JWT_SECRET":   strings.Repeat("s", 32),
		"MEDIA_DIR":    "media",
		"MAIL_FROM":    "Corbel <mail@example.com>",
		"SMTP_HOST":    "smtp.example.com",
	}
}

func TestParseRequiresTLSByDefault(t *testing.T) {
	settings, err := config.Parse(buildEnvironment())

	require.NoError(t, err)
	assert.Equal(t, config.TLSModeStartTLS, settings.SMTP.TLSMode)
}

func TestParseNamesMissingVariable(t *testing.T) {
	for name := range buildEnvironment() {
		environment := buildEnvironment()
		delete(environment, name)

		_, err := config.Parse(environment)

		assert.ErrorContains(t, err, name)
	}
}

func TestParseNamesInvalidVariable(t *testing.T) {
	invalidValues := map[string]string{"JWT_SECRET": "short", "SMTP_TLS": "ssl", "MAIL_FROM": "Corbel", "DATABASE_POOL_SIZE": "1"}
	for name, value := range invalidValues {
		environment := buildEnvironment()
		environment[name] = value

		_, err := config.Parse(environment)

		assert.ErrorContains(t, err, name)
	}
}
