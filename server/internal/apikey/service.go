// Package apikey issues and checks the bearer tokens with which other systems use the API.
package apikey

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/httpapi"
)

const (
	secretPrefix       = "corbel_"
	secretSuffixLength = 4
	maxKeyCount        = 50
	// lastUseResolution spares most requests the write of LastUsedAt.
	lastUseResolution = time.Minute
)

// APIKey is a key without its secret.
type APIKey struct {
	CompanyID uuid.UUID `gorm:"type:uuid;primaryKey"`
	ID        uuid.UUID `gorm:"type:uuid;primaryKey"`
	Name      string    `gorm:"not null"`
	// SecretHash needs no salt or stretching, as a secret has 128 random bits.
	SecretHash   []byte    `gorm:"not null;uniqueIndex"`
	SecretSuffix string    `gorm:"not null"`
	CreatedAt    time.Time `gorm:"not null"`
	LastUsedAt   *time.Time
}

// Service stores API keys.
type Service struct {
	feed *changefeed.Feed
}

// NewService returns the service.
func NewService(feed *changefeed.Feed) *Service { return &Service{feed: feed} }

// CreateKey returns a new key and its secret, which is not stored.
func (s *Service) CreateKey(ctx context.Context, companyID uuid.UUID, name string) (key APIKey, secret string, err error) {
	if name = strings.TrimSpace(name); name == "" {
		return key, "", apperror.NewInvalidField("name", "Enter a name.")
	}
	secret = secretPrefix + rand.Text()
	key = APIKey{CompanyID: companyID, ID: uuid.New(), Name: name, SecretHash: hashSecret(secret), SecretSuffix: secret[len(secret)-secretSuffixLength:]}
	err = s.feed.Transact(ctx, companyID, func(tx *changefeed.Tx) error {
		var keyCount int64
		if err := tx.DB.Model(&APIKey{}).Where("company_id = ?", companyID).Count(&keyCount).Error; err != nil {
			return err
		}
		if keyCount >= maxKeyCount {
			return apperror.NewConflict("too_many_api_keys", fmt.Sprintf("The limit is %d API keys. Revoke one first.", maxKeyCount))
		}
		key.CreatedAt = tx.Now
		return tx.DB.Create(&key).Error
	})
	return key, secret, err
}

// ListKeys returns the company's keys, newest first.
func (s *Service) ListKeys(ctx context.Context, companyID uuid.UUID) (keys []APIKey, err error) {
	err = s.feed.DB(ctx).Order("created_at DESC, id").Find(&keys, "company_id = ?", companyID).Error
	return keys, err
}

// RevokeKey deletes a key. Its next request is rejected.
func (s *Service) RevokeKey(ctx context.Context, companyID, id uuid.UUID) error {
	deletion := s.feed.DB(ctx).Delete(&APIKey{}, "company_id = ? AND id = ?", companyID, id)
	if deletion.Error == nil && deletion.RowsAffected == 0 {
		return apperror.NewNotFound("API key")
	}
	return deletion.Error
}

// WrapAuthenticator returns an authenticator that resolves API keys and passes other tokens on.
func (s *Service) WrapAuthenticator(authenticateSession httpapi.Authenticator) httpapi.Authenticator {
	return func(ctx context.Context, token string) (httpapi.Identity, error) {
		if strings.HasPrefix(token, secretPrefix) {
			return s.authenticateKey(ctx, token)
		}
		return authenticateSession(ctx, token)
	}
}

func (s *Service) authenticateKey(ctx context.Context, secret string) (httpapi.Identity, error) {
	var key APIKey
	lookup := s.feed.DB(ctx).Find(&key, "secret_hash = ?", hashSecret(secret))
	if lookup.Error != nil {
		return httpapi.Identity{}, lookup.Error
	}
	if lookup.RowsAffected == 0 {
		return httpapi.Identity{}, apperror.NewUnauthenticated(apperror.CodeUnauthenticated, "This API key doesn't exist or was revoked.")
	}
	identity, now := httpapi.Identity{CompanyID: key.CompanyID}, s.feed.Now()
	if key.LastUsedAt != nil && now.Sub(*key.LastUsedAt) < lastUseResolution {
		return identity, nil
	}
	return identity, s.feed.DB(ctx).Model(&key).Update("last_used_at", now).Error
}

func hashSecret(secret string) []byte {
	hash := sha256.Sum256([]byte(secret))
	return hash[:]
}
