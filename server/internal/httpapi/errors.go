package httpapi

import (
	"errors"
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gofiber/fiber/v3"

	"keyhop/server/api"
)

var statusByErrorCode = map[api.ErrorCode]int{
	api.ErrorCodeInvalidRequest:        http.StatusBadRequest,
	api.ErrorCodeTokenRejected:         http.StatusUnauthorized,
	api.ErrorCodeAccessDenied:          http.StatusForbidden,
	api.ErrorCodeNotFound:              http.StatusNotFound,
	api.ErrorCodeProviderNotConfigured: http.StatusNotFound,
	api.ErrorCodePayloadTooLarge:       http.StatusRequestEntityTooLarge,
	api.ErrorCodeRateLimited:           http.StatusTooManyRequests,
	api.ErrorCodeInternalError:         http.StatusInternalServerError,
	api.ErrorCodeProviderError:         http.StatusBadGateway,
	api.ErrorCodeDatabaseUnavailable:   http.StatusServiceUnavailable,
	api.ErrorCodeProviderTimeout:       http.StatusGatewayTimeout,
}

// responseError is an error that the client sees. Errors that wrap it are only logged.
type responseError struct {
	body api.Error
}

func (err *responseError) Error() string {
	return err.body.Message
}

// newError returns the error response with code. The message must hold no value of the request.
func newError(code api.ErrorCode, message string) error {
	return &responseError{body: api.Error{Code: code, Message: message}}
}

// newErrorWithCause is newError with a cause, which can name hosts, for the log alone.
func newErrorWithCause(code api.ErrorCode, message string, cause error) error {
	return fmt.Errorf("%w: %w", newError(code, message), cause)
}

func newDatabaseError(cause error) error {
	return newErrorWithCause(api.ErrorCodeDatabaseUnavailable, "the database is unavailable", cause)
}

func newErrorHandler(logger *slog.Logger) fiber.ErrorHandler {
	return func(c fiber.Ctx, err error) error {
		body := describeError(err)
		status := statusByErrorCode[body.Code]
		if status >= http.StatusInternalServerError {
			logger.Error("request failed", "route", c.Route().Path, "status", status, "error", err)
		}
		if status == http.StatusUnauthorized {
			c.Set(fiber.HeaderWWWAuthenticate, "Bearer")
		}
		return c.Status(status).JSON(body)
	}
}

// describeError maps err to the one error shape. Fiber's messages quote the request, so they are
// replaced.
func describeError(err error) api.Error {
	if known, ok := errors.AsType[*responseError](err); ok {
		return known.body
	}
	fiberError, ok := errors.AsType[*fiber.Error](err)
	if !ok || fiberError.Code == http.StatusInternalServerError {
		return api.Error{Code: api.ErrorCodeInternalError, Message: "the server failed to handle the request"}
	}
	switch fiberError.Code {
	case http.StatusNotFound, http.StatusMethodNotAllowed:
		return api.Error{Code: api.ErrorCodeNotFound, Message: "no operation has this method and path"}
	case http.StatusRequestEntityTooLarge:
		return api.Error{Code: api.ErrorCodePayloadTooLarge, Message: fmt.Sprintf("request body exceeds %d bytes", maxBodyBytes)}
	default:
		return api.Error{Code: api.ErrorCodeInvalidRequest, Message: "the request is malformed: " + http.StatusText(fiberError.Code)}
	}
}
