// Package httpapi serves the operations of the OpenAPI file.
package httpapi

import (
	"context"
	"log/slog"
	"runtime/debug"
	"slices"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/recover"
	"github.com/valyala/fasthttp"

	"keyhop/server/api"
	"keyhop/server/internal/config"
	"keyhop/server/internal/integration"
	"keyhop/server/internal/storage"
	"keyhop/server/internal/suggest"
)

const (
	maxBodyBytes   = 64 * 1024
	maxHeaderBytes = 8 * 1024
	readTimeout    = 15 * time.Second
	writeTimeout   = 20 * time.Second
	idleTimeout    = 2 * time.Minute
)

// Dependencies is what the handlers need.
type Dependencies struct {
	Config       config.API
	Logger       *slog.Logger
	Store        *storage.Store
	Suggestions  *suggest.Service
	Integrations integration.Config
}

// handlers implements api.StrictServerInterface.
type handlers struct {
	logger                  *slog.Logger
	store                   *storage.Store
	suggestions             *suggest.Service
	providerClients         []*integration.Client
	certificateFingerprints []string
}

// NewRouter returns the API. It writes no access log, which would hold queries and addresses.
func NewRouter(dependencies Dependencies) (*fiber.App, error) {
	app := fiber.New(fiber.Config{
		BodyLimit:               maxBodyBytes,
		ReadBufferSize:          maxHeaderBytes,
		ReadTimeout:             readTimeout,
		WriteTimeout:            writeTimeout,
		IdleTimeout:             idleTimeout,
		CaseSensitive:           true,
		StrictRouting:           true,
		DisableHeadAutoRegister: true,
		ErrorHandler:            newErrorHandler(dependencies.Logger),
		TrustProxy:              true,
		TrustProxyConfig:        fiber.TrustProxyConfig{Proxies: dependencies.Config.TrustedProxies},
		ProxyHeader:             fiber.HeaderXForwardedFor,
		EnableIPValidation:      true,
	})
	handleUnknownMethods(app.Server())
	app.Use(newPanicRecovery(dependencies.Logger), setPrivacyHeaders)
	if err := registerGuards(app, dependencies.Config); err != nil {
		return nil, err
	}

	api.RegisterHandlers(app, api.NewStrictHandler(&handlers{
		logger:                  dependencies.Logger,
		store:                   dependencies.Store,
		suggestions:             dependencies.Suggestions,
		providerClients:         integration.NewClients(dependencies.Integrations),
		certificateFingerprints: dependencies.Integrations.CertificateFingerprints,
	}, nil))

	// Fiber's shutdown neither waits for nor closes WebSockets.
	liveContext, closeLiveConnections := context.WithCancel(context.Background())
	app.Hooks().OnPreShutdown(func() error {
		closeLiveConnections()
		return nil
	})
	app.Get("/crash/live", newLiveHandler(liveContext, dependencies.Store, dependencies.Logger))
	return app, nil
}

// handleUnknownMethods gives a nonstandard method the error shape by routing it as TRACE, which no
// operation has. Fiber would answer it in plain text, before any middleware.
func handleUnknownMethods(server *fasthttp.Server) {
	handleRequest := server.Handler
	server.Handler = func(request *fasthttp.RequestCtx) {
		if !slices.Contains(fiber.DefaultMethods, string(request.Method())) {
			request.Request.Header.SetMethod(fiber.MethodTrace)
		}
		handleRequest(request)
	}
}

func newPanicRecovery(logger *slog.Logger) fiber.Handler {
	return recover.New(recover.Config{
		EnableStackTrace: true,
		StackTraceHandler: func(fiber.Ctx, any) {
			logger.Error("handler panicked", "stack", string(debug.Stack()))
		},
	})
}

// setPrivacyHeaders keeps queries, tokens and authorization codes out of caches and referrers.
func setPrivacyHeaders(c fiber.Ctx) error {
	c.Set(fiber.HeaderCacheControl, "no-store")
	c.Set(fiber.HeaderReferrerPolicy, "no-referrer")
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	return c.Next()
}

func getValueOr[T any](optional *T, fallback T) T {
	if optional == nil {
		return fallback
	}
	return *optional
}
