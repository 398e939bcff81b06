package httpapi

import (
	"context"
	"crypto/subtle"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gofiber/fiber/v3"

	"keyhop/server/api"
)

type bearerTokenKey struct{}

// newAuthenticator returns the middleware for an operation's security scheme.
func newAuthenticator(security openapi3.SecurityRequirements, maintainerToken string) fiber.Handler {
	if _, ok := security[0]["providerToken"]; ok {
		return requireProviderToken
	}
	return func(c fiber.Ctx) error {
		if maintainerToken == "" {
			return fiber.ErrNotFound
		}
		if subtle.ConstantTimeCompare([]byte(readBearerToken(c)), []byte(maintainerToken)) != 1 {
			return newError(api.ErrorCodeTokenRejected, "the Authorization header must hold the maintainer token")
		}
		return c.Next()
	}
}

// requireProviderToken checks only that a token is present; the provider judges it.
func requireProviderToken(c fiber.Ctx) error {
	token := readBearerToken(c)
	if token == "" {
		return newError(api.ErrorCodeTokenRejected, "the Authorization header must hold a bearer token")
	}
	c.SetContext(context.WithValue(c.Context(), bearerTokenKey{}, token))
	return c.Next()
}

// readBearerToken returns a copy of the request's bearer token, or "" if it has none.
func readBearerToken(c fiber.Ctx) string {
	scheme, token, _ := strings.Cut(c.Get(fiber.HeaderAuthorization), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return strings.Clone(token)
}

// getBearerToken returns the provider's access token in an operation that requires one.
func getBearerToken(ctx context.Context) string {
	token, _ := ctx.Value(bearerTokenKey{}).(string)
	return token
}
