package httpapi

import (
	"log/slog"
	"net/http"
	"testing"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gofiber/fiber/v3"
	"github.com/stretchr/testify/require"
	"github.com/valyala/fasthttp"

	"keyhop/server/api"
)

func TestSpecUsesOnlyParametersThatTheValidatorHandles(t *testing.T) {
	spec, err := api.LoadSpec()
	require.NoError(t, err)

	for path, pathItem := range spec.Paths.Map() {
		require.Empty(t, pathItem.Parameters, path)
		for _, operation := range pathItem.Operations() {
			for _, parameter := range operation.Parameters {
				require.Contains(t, []string{openapi3.ParameterInPath, openapi3.ParameterInQuery}, parameter.Value.In, path)
				require.Subset(t, []string{openapi3.TypeString, openapi3.TypeInteger}, parameter.Value.Schema.Value.Type.Slice(), path)
			}
		}
	}
}

func TestIntegerParametersAreValidated(t *testing.T) {
	server := newTestServer(t, withMaintainerToken)

	for _, queryString := range []string{"limit=0", "limit=201", "limit=", "limit=1.5", "offset=-1", "offset=99999999999999999999"} {
		requireErrorCode(t, server.get("/crash/groups?"+queryString, withBearerToken(testMaintainerToken)), api.ErrorCodeInvalidRequest)
	}
}

// suggestionParameterChecker asserts that the parameters which reach the handler are valid.
type suggestionParameterChecker struct {
	api.ServerInterface
	t *testing.T
}

func (checker *suggestionParameterChecker) GetSuggestions(_ fiber.Ctx, parameters api.GetSuggestionsParams) error {
	require.NotEmpty(checker.t, parameters.Q)
	require.LessOrEqual(checker.t, utf8.RuneCountInString(parameters.Q), 200)
	require.Regexp(checker.t, `^[A-Za-z0-9-]+$`, getValueOr(parameters.Language, "en"))
	require.True(checker.t, getValueOr(parameters.Kind, api.SuggestionKindWeb).Valid())
	return nil
}

// The validator and the generated code parse the query string separately, and must agree.
func FuzzOnlyValidParametersReachTheHandler(f *testing.F) {
	spec, err := api.LoadSpec()
	require.NoError(f, err)
	checker := &suggestionParameterChecker{}
	app := fiber.New(fiber.Config{ErrorHandler: newErrorHandler(slog.Default())})
	app.Get("/suggest", newValidator(spec.Paths.Value("/suggest").Get))
	api.RegisterHandlers(app, checker)
	handleRequest := app.Handler()

	for _, seed := range []string{"q=a&kind=video&language=de-AT", "q=a&q=", "%71=&q=a", "q=a;kind=x", "q=a&kind", "q=a&kind=web&kind=x", "q=%"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, queryString string) {
		checker.t = t
		var request fasthttp.RequestCtx
		request.Request.SetRequestURI("/suggest?" + queryString)

		handleRequest(&request)

		require.Less(t, request.Response.StatusCode(), http.StatusInternalServerError)
	})
}
