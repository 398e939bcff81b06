package httpclient

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"net"
	"net/http"
)

var (
	// ErrTimeout reports that the response did not arrive before the deadline.
	ErrTimeout = errors.New("request timed out")
	// ErrBodyTooLarge reports a response body over the client's limit.
	ErrBodyTooLarge = errors.New("response body is too large")
)

// RedactError returns a cause of a failed request that is safe to log. The errors of net/http
// quote the URL or the response, which can hold a query or an item.
func RedactError(err error) error {
	if errors.Is(err, context.DeadlineExceeded) {
		return ErrTimeout
	}
	if limitError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return fmt.Errorf("%w: it exceeds %d bytes", ErrBodyTooLarge, limitError.Limit)
	}
	if networkError, ok := errors.AsType[*net.OpError](err); ok {
		return networkError
	}
	if certificateError, ok := errors.AsType[*tls.CertificateVerificationError](err); ok {
		return certificateError
	}
	return errors.New("incomplete or invalid HTTP response")
}
