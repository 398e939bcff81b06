package httpapi

import (
	"fmt"
	"net/netip"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/limiter"

	"keyhop/server/api"
	"keyhop/server/internal/config"
)

// An IPv6 client can choose any address of its /64 network.
const ipv6ClientPrefixBits = 64

// limiters has one counter per feature, so that fast typing never blocks a sync or a crash report.
type limiters struct {
	suggest     fiber.Handler
	crash       fiber.Handler
	integration fiber.Handler
	maintainer  fiber.Handler
}

func newLimiters(settings config.API) limiters {
	return limiters{
		suggest:     newLimiter(settings.SuggestRateLimit),
		crash:       newLimiter(settings.CrashRateLimit),
		integration: newLimiter(settings.IntegrationRateLimit),
		maintainer:  newLimiter(settings.MaintainerRateLimit),
	}
}

func (limiters limiters) selectLimiter(path string) fiber.Handler {
	switch path {
	case "/suggest":
		return limiters.suggest
	case "/crash":
		return limiters.crash
	case "/crash/groups", "/crash/live":
		return limiters.maintainer
	default:
		return limiters.integration
	}
}

func newLimiter(requestsPerMinute int) fiber.Handler {
	limitError := newError(api.ErrorCodeRateLimited, fmt.Sprintf("the client exceeded %d requests a minute", requestsPerMinute))
	return limiter.New(limiter.Config{
		Max:          requestsPerMinute,
		Expiration:   time.Minute,
		KeyGenerator: func(c fiber.Ctx) string { return getClientKey(c.IP()) },
		// The app reads no quota headers, so only a refusal says when to retry.
		DisableHeaders: true,
		LimitReached: func(c fiber.Ctx) error {
			c.Set(fiber.HeaderRetryAfter, "60")
			return limitError
		},
	})
}

// getClientKey returns the IPv4 address or the IPv6 network of clientIP.
func getClientKey(clientIP string) string {
	// Fiber has validated the address.
	address, _ := netip.ParseAddr(clientIP)
	address = address.Unmap()
	if address.Is4() {
		return address.String()
	}
	return netip.PrefixFrom(address, ipv6ClientPrefixBits).Masked().String()
}
