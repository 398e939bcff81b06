package integration

import (
	"fmt"
	"testing"

	"keyhop/server/api"
)

func formatGoogleError(reason string) string {
	return fmt.Sprintf(`{"error":{"message":"Message","errors":[{"domain":"global","reason":%q}]}}`, reason)
}

func TestGoogleErrors(t *testing.T) {
	cases := []errorCase{
		{"expired token", 401, formatGoogleError("authError"), api.ErrorCodeTokenRejected},
		{"deselected scope", 403, formatGoogleError("insufficientPermissions"), api.ErrorCodeTokenRejected},
		{"quota", 403, formatGoogleError("quotaExceeded"), api.ErrorCodeRateLimited},
		{"rate limit with status 403", 403, formatGoogleError("rateLimitExceeded"), api.ErrorCodeRateLimited},
		{"rate limit with status 429", 429, formatGoogleError("rateLimitExceeded"), api.ErrorCodeRateLimited},
		{"suspended account", 403, formatGoogleError("accountSuspended"), api.ErrorCodeAccessDenied},
		{"API not enabled", 403, formatGoogleError("accessNotConfigured"), api.ErrorCodeProviderError},
		{"backend error", 500, formatGoogleError("backendError"), api.ErrorCodeProviderError},
	}
	for _, id := range []api.IntegrationID{api.IntegrationIDYoutube, api.IntegrationIDGoogleCalendar} {
		t.Run(string(id), func(t *testing.T) { runItemErrorCases(t, id, cases) })
	}
}
