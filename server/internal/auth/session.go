package auth

import (
	"context"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/httpapi"
)

// RevocationChannel is the PostgreSQL channel that announces the ID of each revoked session.
const RevocationChannel = "revoked_sessions"

const (
	sessionLifetime = 365 * 24 * time.Hour
	// lastUsePrecision spares most requests a write.
	lastUsePrecision = 5 * time.Minute
)

const revokeSessionSQL = `
	WITH revoked AS (DELETE FROM sessions WHERE company_id = ? AND user_id = ? AND id = ? RETURNING id)
	SELECT pg_notify(?, id::text) FROM revoked`

var errUnauthenticated = apperror.NewUnauthenticated(apperror.CodeUnauthenticated, "Please sign in to continue.")

// sessionClaims holds the session's ID in "jti" and the user's ID in "sub".
type sessionClaims struct {
	jwt.RegisteredClaims
	CompanyID uuid.UUID `json:"companyId"`
}

// Authenticate returns the identity of a session token, or an unauthenticated error.
func (s *Service) Authenticate(ctx context.Context, token string) (httpapi.Identity, error) {
	var claims sessionClaims
	getKey := func(*jwt.Token) (any, error) { return []byte(s.settings.JWTSecret), nil }
	_, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.feed.Now))
	if err != nil {
		return httpapi.Identity{}, errUnauthenticated
	}
	var session Session
	lookup := s.feed.DB(ctx).Find(&session, "company_id = ? AND id = ?", claims.CompanyID, claims.ID)
	if lookup.Error != nil {
		return httpapi.Identity{}, lookup.Error
	}
	if lookup.RowsAffected == 0 {
		return httpapi.Identity{}, errUnauthenticated
	}
	if err := s.recordUse(ctx, session); err != nil {
		return httpapi.Identity{}, err
	}
	return httpapi.Identity{CompanyID: session.CompanyID, UserID: session.UserID, SessionID: session.ID}, nil
}

func (s *Service) recordUse(ctx context.Context, session Session) error {
	now := s.feed.Now()
	if now.Sub(session.LastUsedAt) < lastUsePrecision {
		return nil
	}
	return s.feed.DB(ctx).Model(&session).Update("last_used_at", now).Error
}

// ListSessions returns the user's unexpired sessions, most recently used first.
func (s *Service) ListSessions(ctx context.Context, identity httpapi.Identity) ([]Session, error) {
	var sessions []Session
	err := s.feed.DB(ctx).Order("last_used_at DESC").
		Find(&sessions, "company_id = ? AND user_id = ? AND expires_at > ?", identity.CompanyID, identity.UserID, s.feed.Now()).Error
	return sessions, err
}

// RevokeSession invalidates one of the user's sessions and closes its sockets on every instance.
func (s *Service) RevokeSession(ctx context.Context, identity httpapi.Identity, sessionID uuid.UUID) error {
	return s.feed.DB(ctx).Exec(revokeSessionSQL, identity.CompanyID, identity.UserID, sessionID, RevocationChannel).Error
}

func (s *Service) createSession(tx *changefeed.Tx, user User, deviceName string) (SignInResult, error) {
	userCompany, err := s.companies.Find(tx, user.CompanyID)
	if err != nil {
		return SignInResult{}, err
	}
	session := Session{
		CompanyID:  user.CompanyID,
		ID:         uuid.New(),
		UserID:     user.ID,
		DeviceName: deviceName,
		CreatedAt:  tx.Now,
		LastUsedAt: tx.Now,
		ExpiresAt:  tx.Now.Add(sessionLifetime),
	}
	if err := tx.DB.Create(&session).Error; err != nil {
		return SignInResult{}, err
	}
	token, err := s.signToken(session)
	return SignInResult{Token: token, CompanyID: user.CompanyID, IsNew: !userCompany.IsSetupComplete}, err
}

func (s *Service) signToken(session Session) (string, error) {
	claims := sessionClaims{
		CompanyID: session.CompanyID,
		RegisteredClaims: jwt.RegisteredClaims{
			ID:        session.ID.String(),
			Subject:   session.UserID.String(),
			IssuedAt:  jwt.NewNumericDate(session.CreatedAt),
			ExpiresAt: jwt.NewNumericDate(session.ExpiresAt),
		},
	}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(s.settings.JWTSecret))
}
