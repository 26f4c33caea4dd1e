package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"fmt"
	"math/big"
	"time"

	"github.com/google/uuid"
	"golang.org/x/crypto/blake2b"
	"gorm.io/gorm"

	"corbel/server/internal/apperror"
)

const (
	codeLifetime    = 10 * time.Minute
	maxAttemptCount = 5
	codeValueCount  = 1_000_000
)

// countAttemptSQL counts the attempt before the comparison, so concurrent guesses cannot exceed the limit.
const countAttemptSQL = `
	UPDATE sign_in_codes SET attempt_count = attempt_count + 1
	WHERE email = ? AND code_hash IS NOT NULL AND expires_at > ? AND attempt_count < ?
	RETURNING id, code_hash`

var (
	errCodeIncorrect = apperror.NewUnauthenticated("code_incorrect", "That code isn't right. Check the latest e-mail and try again.")
	errCodeExpired   = apperror.NewUnauthenticated("code_expired", "That code is no longer valid. Ask for a new one.")
)

// RequestCode mails a new code to email and invalidates its earlier ones.
func (s *Service) RequestCode(ctx context.Context, email, clientIP string) error {
	email, err := normalizeEmail(email)
	if err != nil {
		return err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(codeValueCount))
	if err != nil {
		return err
	}
	code, now := fmt.Sprintf("%06d", number), s.feed.Now()
	request := SignInCode{
		ID:            uuid.New(),
		Email:         email,
		ClientNetwork: getClientNetwork(clientIP),
		CreatedAt:     now,
		ExpiresAt:     now.Add(codeLifetime),
	}
	request.CodeHash = s.hashCode(request.ID, code)

	var mailID uuid.UUID
	err = s.feed.DB(ctx).Transaction(func(db *gorm.DB) error {
		if err := s.storeCode(db, request); err != nil {
			return err
		}
		mailID, err = s.mailer.StoreMessage(db, uuid.Nil, buildCodeMessage(request, code))
		return err
	})
	if err != nil {
		return err
	}
	s.mailer.StartDelivery(ctx, mailID)
	return nil
}

func (s *Service) storeCode(db *gorm.DB, request SignInCode) error {
	if err := s.checkRateLimits(db, request); err != nil {
		return err
	}
	if err := invalidateCodes(db.Where("email = ?", request.Email)).Error; err != nil {
		return err
	}
	return db.Create(&request).Error
}

// checkCode spends one attempt, and returns the ID of the address's valid code if code matches it.
func (s *Service) checkCode(ctx context.Context, email, code string) (uuid.UUID, error) {
	var request SignInCode
	attempt := s.feed.DB(ctx).Raw(countAttemptSQL, email, s.feed.Now(), maxAttemptCount).Scan(&request)
	switch {
	case attempt.Error != nil:
		return uuid.Nil, attempt.Error
	case attempt.RowsAffected == 0:
		return uuid.Nil, errCodeExpired
	case !hmac.Equal(request.CodeHash, s.hashCode(request.ID, code)):
		return uuid.Nil, errCodeIncorrect
	default:
		return request.ID, nil
	}
}

func consumeCode(db *gorm.DB, codeID uuid.UUID) error {
	result := invalidateCodes(db.Where("id = ?", codeID))
	if result.Error == nil && result.RowsAffected == 0 {
		return errCodeExpired
	}
	return result.Error
}

func invalidateCodes(selection *gorm.DB) *gorm.DB {
	return selection.Model(&SignInCode{}).Where("code_hash IS NOT NULL").Update("code_hash", nil)
}

// hashCode includes the server's secret, because an unkeyed hash of six digits is reversed by
// trying them all. BLAKE2b is safe to key by prefix.
func (s *Service) hashCode(codeID uuid.UUID, code string) []byte {
	hash := blake2b.Sum256([]byte(s.settings.JWTSecret + codeID.String() + code))
	return hash[:]
}
