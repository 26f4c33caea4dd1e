// Package auth signs users in with e-mailed one-time codes and manages their sessions.
package auth

import (
	"context"
	"errors"
	"strings"

	"github.com/google/uuid"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/company"
	"corbel/server/internal/config"
	"corbel/server/internal/mail"
)

// Service signs users in and out.
type Service struct {
	feed      *changefeed.Feed
	companies *company.Service
	mailer    *mail.Mailer
	settings  config.Config
}

// SignInResult is a new session. IsNew is true until the company is saved for the first time.
type SignInResult struct {
	Token     string
	CompanyID uuid.UUID
	IsNew     bool
}

// NewService returns the service.
func NewService(feed *changefeed.Feed, companies *company.Service, mailer *mail.Mailer, settings config.Config) *Service {
	return &Service{feed: feed, companies: companies, mailer: mailer, settings: settings}
}

// SignIn exchanges a code for a session. The first sign-in of an address creates its user and company.
func (s *Service) SignIn(ctx context.Context, email, code, deviceName string) (result SignInResult, err error) {
	if email, err = normalizeEmail(email); err != nil {
		return result, err
	}
	codeID, err := s.checkCode(ctx, email, code)
	if err != nil {
		return result, err
	}
	var user User
	if err := s.feed.DB(ctx).Find(&user, "email = ?", email).Error; err != nil {
		return result, err
	}
	isFirstSignIn := user.ID == uuid.Nil
	if isFirstSignIn {
		user = User{CompanyID: uuid.New(), ID: uuid.New(), Email: email, CreatedAt: s.feed.Now()}
	}
	err = s.feed.Transact(ctx, user.CompanyID, func(tx *changefeed.Tx) error {
		if err := consumeCode(tx.DB, codeID); err != nil {
			return err
		}
		if isFirstSignIn {
			if err := s.createAccount(tx, user); err != nil {
				return err
			}
		}
		result, err = s.createSession(tx, user, deviceName)
		return err
	})
	return result, err
}

// DeleteExpired erases the hashes of expired codes, and deletes old code requests and expired sessions.
func (s *Service) DeleteExpired(ctx context.Context) error {
	db, now := s.feed.DB(ctx), s.feed.Now()
	return errors.Join(
		invalidateCodes(db.Where("expires_at <= ?", now)).Error,
		db.Delete(&SignInCode{}, "created_at <= ?", now.Add(-rateLimitWindow)).Error,
		db.Delete(&Session{}, "expires_at <= ?", now).Error,
	)
}

func (s *Service) createAccount(tx *changefeed.Tx, user User) error {
	if err := s.companies.CreateDefault(tx, user.Email); err != nil {
		return err
	}
	return tx.DB.Create(&user).Error
}

func normalizeEmail(email string) (string, error) {
	email = strings.ToLower(strings.TrimSpace(email))
	if !mail.IsValidAddress(email) {
		return "", apperror.NewInvalidField("email", "Enter a valid e-mail address.")
	}
	return email, nil
}
