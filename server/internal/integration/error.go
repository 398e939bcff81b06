package integration

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"regexp"
	"slices"

	"keyhop/server/api"
)

// Error is a failed provider call. Its text holds no token, URL or response
// body, so it is safe to log and to return to the client.
type Error struct {
	Code      api.ErrorCode
	operation string
	cause     string
	// reason is the vendor's name for the error, if it sent one.
	reason string
}

func (e *Error) Error() string {
	return e.operation + ": " + e.cause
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

// newTransportError drops the text of err, which may quote the request URL.
func newTransportError(ctx context.Context, operation string, err error) *Error {
	if errors.Is(ctx.Err(), context.DeadlineExceeded) || errors.Is(err, context.DeadlineExceeded) {
		return &Error{Code: api.ErrorCodeProviderTimeout, operation: operation, cause: "provider did not respond in time"}
	}
	// The app treats an unreachable provider like a slow one: it keeps its status.
	if _, isNetworkError := errors.AsType[*net.OpError](err); isNetworkError {
		return &Error{Code: api.ErrorCodeProviderTimeout, operation: operation, cause: "provider is unreachable"}
	}
	return newMalformedResponseError(operation)
}

// hasReason reports whether err is an Error that the vendor named one of reasons.
func hasReason(err error, reasons ...string) bool {
	providerError, ok := errors.AsType[*Error](err)
	return ok && slices.Contains(reasons, providerError.reason)
}
