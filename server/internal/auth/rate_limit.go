package auth

import (
	"fmt"
	"net/netip"
	"time"

	"gorm.io/gorm"

	"corbel/server/internal/apperror"
)

const (
	rateLimitWindow = time.Hour
	// ipv6PrefixBits is the size of the network that one IPv6 subscriber controls.
	ipv6PrefixBits = 64
)

func (s *Service) checkRateLimits(db *gorm.DB, request SignInCode) error {
	limits := []struct {
		column, value, label string
		maxCount             int
	}{
		{"email", request.Email, "An address", s.settings.SignInCodesPerAddress},
		{"client_network", request.ClientNetwork, "A network", s.settings.SignInCodesPerIP},
	}
	for index, limit := range limits {
		// The lock lasts until the request's row is committed, so the count is exact across instances.
		if err := db.Exec("SELECT pg_advisory_xact_lock(?, hashtext(?))", index, limit.value).Error; err != nil {
			return err
		}
		var requestCount int64
		err := db.Model(&SignInCode{}).Where(map[string]any{limit.column: limit.value}).
			Where("created_at > ?", request.CreatedAt.Add(-rateLimitWindow)).Count(&requestCount).Error
		if err != nil {
			return err
		}
		if requestCount >= int64(limit.maxCount) {
			return apperror.NewRateLimited(fmt.Sprintf("%s gets %d codes an hour. Please try again later.", limit.label, limit.maxCount))
		}
	}
	return nil
}

func getClientNetwork(clientIP string) string {
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, ipv6PrefixBits).Masked().String()
}
