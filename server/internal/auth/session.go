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

const sessionLifetime = 365 * 24 * time.Hour

const revokeSessionSQL = `
	WITH revoked AS (DELETE FROM sessions WHERE company_id = ? AND id = ? RETURNING id)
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
	return httpapi.Identity{CompanyID: session.CompanyID, UserID: session.UserID, SessionID: session.ID}, nil
}

// RevokeSession invalidates a session's token and closes its sockets on every instance.
func (s *Service) RevokeSession(ctx context.Context, companyID, sessionID uuid.UUID) error {
	return s.feed.DB(ctx).Exec(revokeSessionSQL, companyID, sessionID, RevocationChannel).Error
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
