package triage

import (
	"bytes"
	"context"
	"crypto/rand"
	"io"
	"log/slog"
	"net"
	"net/http"
	"net/http/httptest"
	"os"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/emersion/go-smtp"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"keyhop/server/internal/config"
	"keyhop/server/internal/storage"
	"keyhop/server/internal/storage/storagetest"
)

// testEnvironment is a database with in-process S3 and SMTP servers. Redis is the server at
// TEST_REDIS_URL, or else in-process too.
type testEnvironment struct {
	t            *testing.T
	settings     config.Worker
	store        *storage.Store
	bucket       *s3mem.Backend
	isBucketDown atomic.Bool
	inbox        *testInbox
}

func newTestEnvironment(t *testing.T) *testEnvironment {
	t.Helper()
	environment := &testEnvironment{
		t:      t,
		store:  storagetest.CreateDatabase(t).OpenMigratedStore(),
		bucket: s3mem.New(),
		inbox:  &testInbox{},
		settings: config.Worker{
			QueueName:         "keyhop-test-" + rand.Text(),
			PollInterval:      20 * time.Millisecond,
			S3Bucket:          "source-maps",
			S3Region:          "us-east-1",
			S3AccessKeyID:     "key",
			S3SecretAccessKey: "secret",
			SMTPHost:          "127.0.0.1",
			SMTPSecurity:      config.SMTPSecurityNone,
			MailFrom:          "crashes@keyhop.example",
			MailTo:            []string{"ana@keyhop.example", " ben@keyhop.example"},
			MailHourlyLimit:   10,
		},
	}
	environment.startRedis()
	environment.startS3()
	environment.startSMTP()
	return environment
}

func (environment *testEnvironment) startRedis() {
	t := environment.t
	environment.settings.RedisURL = os.Getenv("TEST_REDIS_URL")
	if environment.settings.RedisURL == "" {
		environment.settings.RedisURL = "redis://" + miniredis.RunT(t).Addr()
		return
	}
	options, err := redis.ParseURL(environment.settings.RedisURL)
	require.NoError(t, err)
	t.Cleanup(func() {
		ctx, queueName := context.Background(), environment.settings.QueueName
		client := redis.NewClient(options)
		defer client.Close()
		require.NoError(t, client.SRem(ctx, "asynq:queues", queueName).Err())
		for _, key := range client.Keys(ctx, "asynq:{"+queueName+"}:*").Val() {
			require.NoError(t, client.Del(ctx, key).Err())
		}
	})
}

func (environment *testEnvironment) startS3() {
	require.NoError(environment.t, environment.bucket.CreateBucket(environment.settings.S3Bucket))
	handler := gofakes3.New(environment.bucket).Server()
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if environment.isBucketDown.Load() {
			writer.WriteHeader(http.StatusServiceUnavailable)
			return
		}
		handler.ServeHTTP(writer, request)
	}))
	environment.t.Cleanup(server.Close)
	environment.settings.S3Endpoint = server.URL
}

func (environment *testEnvironment) startSMTP() {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(environment.t, err)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return environment.inbox, nil }))
	go func() { _ = server.Serve(listener) }()
	environment.t.Cleanup(func() { _ = server.Close() })
	environment.settings.SMTPPort = listener.Addr().(*net.TCPAddr).Port
}

func (environment *testEnvironment) uploadSourceMap(content []byte) {
	_, err := environment.bucket.PutObject(environment.settings.S3Bucket, "1.0.0/index.android.bundle.map",
		map[string]string{}, bytes.NewReader(content), int64(len(content)), nil)
	require.NoError(environment.t, err)
}

func (environment *testEnvironment) createWorker() *Worker {
	worker, err := NewWorker(environment.t.Context(), environment.settings, environment.store, slog.New(slog.NewTextHandler(environment.t.Output(), nil)))
	require.NoError(environment.t, err)
	return worker
}

// startWorker runs a worker until the test ends.
func (environment *testEnvironment) startWorker() {
	worker := environment.createWorker()
	ctx, cancel := context.WithCancel(context.Background())
	var running sync.WaitGroup
	running.Go(func() { assert.NoError(environment.t, worker.Run(ctx)) })
	environment.t.Cleanup(func() {
		cancel()
		running.Wait()
	})
}

func (environment *testEnvironment) waitUntil(condition func() bool) {
	environment.t.Helper()
	require.Eventually(environment.t, condition, time.Minute, 10*time.Millisecond)
}

// waitUntilIdle returns once no report awaits triage and no group can be mailed.
func (environment *testEnvironment) waitUntilIdle() {
	environment.t.Helper()
	ctx := environment.t.Context()
	environment.waitUntil(func() bool {
		reportIDs, reportError := environment.store.ListUntriagedReportIDs(ctx, 1)
		groupIDs, groupError := environment.store.ListUnmailedGroupIDs(ctx, environment.settings.MailHourlyLimit)
		return reportError == nil && groupError == nil && len(reportIDs)+len(groupIDs) == 0
	})
}

func (environment *testEnvironment) getReport(reportID int64) storage.CrashReport {
	report, err := environment.store.GetReport(environment.t.Context(), reportID)
	require.NoError(environment.t, err)
	return report
}

// testInbox is an smtp.Session that keeps each message.
type testInbox struct {
	mutex    sync.Mutex
	messages []string
}

func (*testInbox) Reset()                               {}
func (*testInbox) Logout() error                        { return nil }
func (*testInbox) Mail(string, *smtp.MailOptions) error { return nil }
func (*testInbox) Rcpt(string, *smtp.RcptOptions) error { return nil }

func (inbox *testInbox) Data(reader io.Reader) error {
	message, err := io.ReadAll(reader)
	inbox.mutex.Lock()
	defer inbox.mutex.Unlock()
	inbox.messages = append(inbox.messages, string(message))
	return err
}

func (inbox *testInbox) listMessages() []string {
	inbox.mutex.Lock()
	defer inbox.mutex.Unlock()
	return slices.Clone(inbox.messages)
}
