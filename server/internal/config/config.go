// Package config reads the server's settings from the environment.
package config

import (
	"fmt"
	"log/slog"
	"net/mail"
	"slices"

	"github.com/caarlos0/env/v11"
)

const minSecretBytes = 32

// Values of SMTP_TLS.
const (
	TLSModeStartTLS = "starttls"
	TLSModeImplicit = "tls"
	TLSModeNone     = "none"
)

// Config holds every setting. docs/deployment.md describes each variable.
type Config struct {
	DatabaseURL           string     `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize      int        `env:"DATABASE_POOL_SIZE" envDefault:"10"`
	RedisURL              string     `env:"REDIS_URL,notEmpty"`
	JWTSecret             string     `env:"JWT_SECRET,notEmpty"`
	HTTPAddr              string     `env:"HTTP_ADDR" envDefault:":8080"`
	TrustedProxies        []string   `env:"TRUSTED_PROXIES"`
	MediaDirectory        string     `env:"MEDIA_DIR,notEmpty"`
	LogLevel              slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	SignInCodesPerAddress int        `env:"SIGN_IN_CODES_PER_ADDRESS" envDefault:"10"`
	SignInCodesPerIP      int        `env:"SIGN_IN_CODES_PER_IP" envDefault:"100"`
	SMTP                  SMTP
}

// SMTP holds the settings of outgoing mail.
type SMTP struct {
	From     string `env:"MAIL_FROM,notEmpty"`
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	TLSMode  string `env:"SMTP_TLS" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
}

// Parse reads and validates the settings in environment, a map from variable name to value.
func Parse(environment map[string]string) (Config, error) {
	settings, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	return settings, settings.validate()
}

func (c Config) validate() error {
	if len(c.JWTSecret) < minSecretBytes {
		return fmt.Errorf("JWT_SECRET has %d bytes, expected at least %d", len(c.JWTSecret), minSecretBytes)
	}
	if c.DatabasePoolSize < 2 {
		return fmt.Errorf("DATABASE_POOL_SIZE is %d, expected at least 2", c.DatabasePoolSize)
	}
	if !slices.Contains([]string{TLSModeStartTLS, TLSModeImplicit, TLSModeNone}, c.SMTP.TLSMode) {
		return fmt.Errorf("SMTP_TLS is %q, expected starttls, tls or none", c.SMTP.TLSMode)
	}
	if _, err := mail.ParseAddress(c.SMTP.From); err != nil {
		return fmt.Errorf("MAIL_FROM %q is not an e-mail address: %w", c.SMTP.From, err)
	}
	return nil
}
