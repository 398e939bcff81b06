package main

import (
	"context"
	"net"
	"net/http"
	"testing"

	"github.com/gofiber/fiber/v3"
	"github.com/stretchr/testify/require"
)

func TestShutdownFinishesTheRequestInFlight(t *testing.T) {
	ctx, requestShutdown := context.WithCancel(t.Context())
	defer requestShutdown()
	app := fiber.New()
	app.Get("/", func(c fiber.Ctx) error {
		requestShutdown()
		// fasthttp closes this channel when its shutdown begins.
		<-c.RequestCtx().Done()
		return c.SendStatus(http.StatusNoContent)
	})
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	serveResult := make(chan error, 1)
	go func() { serveResult <- serveUntilCancelled(ctx, app, listener) }()

	response, err := http.Get("http://" + listener.Addr().String())

	require.NoError(t, err)
	defer response.Body.Close()
	require.Equal(t, http.StatusNoContent, response.StatusCode)
	require.NoError(t, <-serveResult)
}
