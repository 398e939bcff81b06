// Command api serves Keyhop's HTTP API.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"strconv"
	"time"

	"github.com/gofiber/fiber/v3"

	"keyhop/server/internal/config"
	"keyhop/server/internal/httpapi"
	"keyhop/server/internal/integration"
	"keyhop/server/internal/process"
	"keyhop/server/internal/storage"
	"keyhop/server/internal/suggest"
)

// shutdownTimeout lets the slowest request, a sync, finish.
const shutdownTimeout = 20 * time.Second

func main() {
	process.Run(runAPI)
}

func runAPI(ctx context.Context, logger *slog.Logger) error {
	settings, err := config.LoadAPI()
	if err != nil {
		return err
	}
	integrationConfig, err := integration.LoadConfig(settings.PublicURL)
	if err != nil {
		return err
	}
	store, err := storage.Open(settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer store.Close()
	store.MigrateOrRetry(ctx, logger, storage.MigrationRetryInterval)

	app, err := httpapi.NewRouter(httpapi.Dependencies{
		Config: settings,
		Logger: logger,
		Store:  store,
		Suggestions: suggest.NewService(suggest.Options{
			WebURLTemplate:   settings.SuggestWebURL,
			VideoURLTemplate: settings.SuggestVideoURL,
			Timeout:          suggest.DefaultTimeout,
		}),
		Integrations: integrationConfig,
	})
	if err != nil {
		return err
	}

	listener, err := net.Listen("tcp", net.JoinHostPort(settings.Host, strconv.Itoa(int(settings.Port))))
	if err != nil {
		return fmt.Errorf("listen on HOST and PORT: %w", err)
	}
	logger.Info("API is listening", "address", listener.Addr().String())
	return serveUntilCancelled(ctx, app, listener)
}

// serveUntilCancelled returns once ctx has ended and the requests in flight have finished.
func serveUntilCancelled(ctx context.Context, app *fiber.App, listener net.Listener) error {
	serveResult := make(chan error, 1)
	go func() { serveResult <- app.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true}) }()
	select {
	case err := <-serveResult:
		return err
	case <-ctx.Done():
		return app.ShutdownWithTimeout(shutdownTimeout)
	}
}
