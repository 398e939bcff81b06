package httpapi

import (
	"errors"
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/adaptor"

	"keyhop/server/api"
)

// newValidator rejects a request whose parameters or body do not match route's operation.
func newValidator(route *routers.Route) fiber.Handler {
	options := &openapi3filter.Options{
		AuthenticationFunc:  openapi3filter.NoopAuthenticationFunc,
		SkipSettingDefaults: true,
	}
	return func(c fiber.Ctx) error {
		request, err := adaptor.ConvertRequest(c, true)
		if err != nil {
			return fiber.ErrBadRequest
		}
		pathParameters := map[string]string{}
		for _, name := range c.Route().Params {
			pathParameters[name] = c.Params(name)
		}

		err = openapi3filter.ValidateRequest(c.Context(), &openapi3filter.RequestValidationInput{
			Request:    request,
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
