package httpapi

import (
	"net/http"
	"regexp"

	"github.com/gofiber/fiber/v3"

	"keyhop/server/api"
	"keyhop/server/internal/config"
)

var pathParameterPattern = regexp.MustCompile(`\{(\w+)\}`)

// registerGuards puts rate limiting, authentication and validation, in that order, before every
// operation of the OpenAPI file. The generated handlers do none of the three.
func registerGuards(app *fiber.App, settings config.API) error {
	spec, err := api.LoadSpec()
	if err != nil {
		return err
	}
	limiters := newLimiters(settings)
	for path, pathItem := range spec.Paths.Map() {
		fiberPath := pathParameterPattern.ReplaceAllString(path, ":$1")
		for method, operation := range pathItem.Operations() {
			methods := []string{method}
			if operation.Responses.Status(http.StatusTooManyRequests) != nil {
				app.Add(methods, fiberPath, limiters.selectLimiter(path))
			}
			if operation.Security != nil {
				app.Add(methods, fiberPath, newAuthenticator(*operation.Security, settings.MaintainerToken))
			}
			app.Add(methods, fiberPath, newValidator(operation))
		}
	}
	return nil
}
