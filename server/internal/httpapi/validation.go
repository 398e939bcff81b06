package httpapi

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gofiber/fiber/v3"

	"keyhop/server/api"
)

// newValidator rejects a request whose parameters or body do not match route's operation.
func newValidator(route *routers.Route) fiber.Handler {
	options := &openapi3filter.Options{
		AuthenticationFunc:  openapi3filter.NoopAuthenticationFunc,
		SkipSettingDefaults: true,
	}
	return func(c fiber.Ctx) error {
		pathParameters := map[string]string{}
		for _, name := range c.Route().Params {
			pathParameters[name] = c.Params(name)
		}

		err := openapi3filter.ValidateRequest(c.Context(), &openapi3filter.RequestValidationInput{
			Request:    convertRequest(c),
			PathParams: pathParameters,
			Route:      route,
			Options:    options,
		})
		if err != nil {
			return newError(api.ErrorCodeInvalidRequest, describeValidationError(err))
		}
		return c.Next()
	}
}

// convertRequest copies only what the OpenAPI file constrains: the query and the body. Fiber's
// adaptor also copies every header, which takes a fifth of the time of a cached suggestion.
func convertRequest(c fiber.Ctx) *http.Request {
	request := &http.Request{Method: c.Method(), URL: &url.URL{RawQuery: string(c.Request().URI().QueryString())}}
	if body := c.BodyRaw(); len(body) > 0 {
		request.Header = http.Header{fiber.HeaderContentType: {c.Get(fiber.HeaderContentType)}}
		request.Body = io.NopCloser(bytes.NewReader(body))
	}
	return request
}

// describeValidationError names the field and the reason. The library's text quotes the value.
func describeValidationError(err error) string {
	subject := "request body"
	requestError, ok := errors.AsType[*openapi3filter.RequestError](err)
	if ok && requestError.Parameter != nil {
		subject = "parameter " + requestError.Parameter.Name
	}

	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		if pointer := schemaError.JSONPointer(); len(pointer) > 0 {
			subject = "property " + strings.Join(pointer, ".")
		}
		return fmt.Sprintf("%s is invalid: %s", subject, schemaError.Reason)
	}
	switch {
	case errors.Is(err, openapi3filter.ErrInvalidRequired), errors.Is(err, openapi3filter.ErrInvalidEmptyValue):
		return subject + " must have a value"
	case ok && requestError.RequestBody != nil:
		return subject + " must be valid JSON with the content type application/json"
	default:
		return subject + " has the wrong type"
	}
}
