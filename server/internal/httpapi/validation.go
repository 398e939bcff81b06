package httpapi

import (
	"encoding/json"
	"errors"
	"fmt"
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gofiber/fiber/v3"

	"keyhop/server/api"
)

// newValidator rejects a request whose parameters or JSON body do not match operation's schemas.
// It reads them from Fiber: converting each request for openapi3filter takes as long as serving a
// cached suggestion.
func newValidator(operation *openapi3.Operation) fiber.Handler {
	return func(c fiber.Ctx) error {
		for _, parameter := range operation.Parameters {
			if err := validateParameter(c, parameter.Value); err != nil {
				return newValidationError("parameter "+parameter.Value.Name, err)
			}
		}
		if operation.RequestBody != nil {
			if err := validateBody(c, operation.RequestBody.Value); err != nil {
				return newValidationError("request body", err)
			}
		}
		return c.Next()
	}
}

// validateParameter handles what the OpenAPI file uses: strings and integers, in a path or query.
func validateParameter(c fiber.Ctx, parameter *openapi3.Parameter) error {
	var text string
	switch {
	case parameter.In == openapi3.ParameterInPath:
		text = c.Params(parameter.Name)
	case c.Request().URI().QueryArgs().Has(parameter.Name):
		text = c.Query(parameter.Name)
	case parameter.Required:
		return errors.New("it is required")
	default:
		return nil
	}
	if !utf8.ValidString(text) || strings.ContainsRune(text, 0) {
		return errors.New("value must be UTF-8 without U+0000")
	}

	schema := parameter.Schema.Value
	if !schema.Type.Is(openapi3.TypeInteger) {
		return schema.VisitJSON(text)
	}
	number, err := strconv.ParseInt(text, 10, 64)
	if err != nil {
		return errors.New("value must be an integer")
	}
	return schema.VisitJSON(number)
}

func validateBody(c fiber.Ctx, body *openapi3.RequestBody) error {
	// The handler would read the decoded body, which is not the one validated here.
	if c.HasHeader(fiber.HeaderContentEncoding) {
		return errors.New("it must have no Content-Encoding")
	}
	var value any
	if !c.Is("json") || !utf8.Valid(c.BodyRaw()) || json.Unmarshal(c.BodyRaw(), &value) != nil {
		return errors.New("it must be valid JSON in UTF-8, with the content type application/json")
	}
	return body.Content.Get(fiber.MIMEApplicationJSON).Schema.Value.VisitJSON(value)
}

// newValidationError names the field and the reason. A schema error's own text quotes the value.
func newValidationError(subject string, err error) error {
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return newError(api.ErrorCodeInvalidRequest, fmt.Sprintf("%s is invalid: %s", subject, err))
	}
	if pointer := schemaError.JSONPointer(); len(pointer) > 0 {
		subject = "property " + strings.Join(pointer, ".")
	}
	return newError(api.ErrorCodeInvalidRequest, fmt.Sprintf("%s is invalid: %s", subject, schemaError.Reason))
}
