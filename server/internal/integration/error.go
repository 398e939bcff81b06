package integration

import (
	"errors"
	"fmt"
	"net/http"
	"regexp"
	"slices"

	"keyhop/server/api"
	"keyhop/server/internal/httpclient"
)

// Error is a failed provider call. Its text holds no token, URL or response
// body, so it is safe to log and to return to the client.
type Error struct {
	Code      api.ErrorCode
	operation string
	cause     string
	// reason is the vendor's name for the error, if it sent one.
	reason string
	// transportError can name the server's own address, so it is for the log alone.
	transportError error
}

func (e *Error) Error() string {
	return e.operation + ": " + e.cause
}

func (e *Error) Unwrap() error {
	return e.transportError
}

// vendorError is an error as a response body reports it. An empty code leaves
// the classification to the HTTP status; the zero value means no error.
type vendorError struct {
	reason string
	code   api.ErrorCode
}

// reasonPattern admits an error's name, and no free text that could quote user data.
var reasonPattern = regexp.MustCompile(`^[A-Za-z_]{1,64}$`)

func classifyStatus(status int) api.ErrorCode {
	switch status {
	case http.StatusUnauthorized:
		return api.ErrorCodeTokenRejected
	case http.StatusForbidden:
		return api.ErrorCodeAccessDenied
	case http.StatusTooManyRequests:
		return api.ErrorCodeRateLimited
	default:
		return api.ErrorCodeProviderError
	}
}

func newResponseError(operation string, status int, code api.ErrorCode, reason string) *Error {
	cause := fmt.Sprintf("provider responded with status %d", status)
	if reasonPattern.MatchString(reason) {
		cause += " (" + reason + ")"
	}
	return &Error{Code: code, operation: operation, cause: cause, reason: reason}
}

func newMalformedResponseError(operation string) *Error {
	return &Error{Code: api.ErrorCodeProviderError, operation: operation, cause: "provider response is malformed"}
}

// newTransportError reports a failed connection like a slow provider: after either, the app keeps
// its status.
func newTransportError(operation string, err error) *Error {
	result := &Error{Code: api.ErrorCodeProviderTimeout, operation: operation, transportError: httpclient.RedactError(err)}
	switch {
	case errors.Is(result, httpclient.ErrBodyTooLarge):
		result.Code, result.cause = api.ErrorCodeProviderError, "provider response is too large"
	case errors.Is(result, httpclient.ErrTimeout):
		result.cause = "provider did not respond in time"
	default:
		result.cause = "provider is unreachable"
	}
	return result
}

// hasReason reports whether err is an Error that the vendor named one of reasons.
func hasReason(err error, reasons ...string) bool {
	providerError, ok := errors.AsType[*Error](err)
	return ok && slices.Contains(reasons, providerError.reason)
}
