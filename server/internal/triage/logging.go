package triage

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/redis/go-redis/v9"
)

// SetRedisLogger sends the plain-text log of every Redis client in the process to logger.
func SetRedisLogger(logger *slog.Logger) {
	redis.SetLogger(redisLogger{logger})
}

type redisLogger struct {
	logger *slog.Logger
}

func (adapter redisLogger) Printf(ctx context.Context, format string, args ...any) {
	adapter.logger.WarnContext(ctx, fmt.Sprintf(format, args...))
}

// queueLogger adapts slog to asynq.Logger.
type queueLogger struct {
	logger *slog.Logger
}

func (queue queueLogger) Debug(args ...any) { queue.logger.Debug(fmt.Sprint(args...)) }
func (queue queueLogger) Info(args ...any)  { queue.logger.Info(fmt.Sprint(args...)) }
func (queue queueLogger) Warn(args ...any)  { queue.logger.Warn(fmt.Sprint(args...)) }
func (queue queueLogger) Error(args ...any) { queue.logger.Error(fmt.Sprint(args...)) }
func (queue queueLogger) Fatal(args ...any) { panic(fmt.Sprint(args...)) }
