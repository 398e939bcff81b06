package triage

import (
	"errors"
	"fmt"
	"io"
	"mime/quotedprintable"
	"net/mail"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/require"

	"keyhop/server/internal/config"
	"keyhop/server/internal/storage"
	"keyhop/server/internal/storage/storagetest"
)

const symbolicatedFrame = "at launchShortcut (server/internal/stacktrace/testdata/launcher.js:3:24)"

func readFixture(t *testing.T, name string) []byte {
	t.Helper()
	content, err := os.ReadFile("../stacktrace/testdata/" + name)
	require.NoError(t, err)
	return content
}

func createHermesReport(t *testing.T, environment *testEnvironment) int64 {
	t.Helper()
	return storagetest.CreateReport(t, environment.store, string(readFixture(t, "hermes-trace.txt")), time.Now())
}

func TestWorkerSymbolicatesAndMailsAReportStoredBeforeItStarted(t *testing.T) {
	t.Parallel()
	environment := newTestEnvironment(t)
	environment.uploadSourceMap(readFixture(t, "index.android.bundle.map"))
	reportID := createHermesReport(t, environment)

	environment.startWorker()
	environment.waitUntilIdle()

	require.Contains(t, environment.getReport(reportID).StackTrace, symbolicatedFrame)
	messages := environment.inbox.listMessages()
	require.Len(t, messages, 1)
	message, err := mail.ReadMessage(strings.NewReader(messages[0]))
	require.NoError(t, err)
	require.Equal(t, "New Keyhop crash: TypeError in launchShortcut (launcher.js)", message.Header.Get("Subject"))
	require.Equal(t, "<ana@keyhop.example>, <ben@keyhop.example>", message.Header.Get("To"))
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	require.NoError(t, err)
	require.Contains(t, string(body), symbolicatedFrame)
}

func TestWorkersSideBySideMailEachGroupOnce(t *testing.T) {
	t.Parallel()
	environment := newTestEnvironment(t)
	environment.startWorker()
	environment.startWorker()

	for index := range 30 {
		storagetest.CreateReport(t, environment.store, fmt.Sprintf("Error%d", index%3), time.Now())
	}
	environment.waitUntilIdle()

	groups, err := environment.store.ListGroups(t.Context(), 100, 0)
	require.NoError(t, err)
	require.Len(t, groups, 3)
	for _, group := range groups {
		require.EqualValues(t, 10, group.ReportCount)
	}
	require.Len(t, environment.inbox.listMessages(), 3)
}

func TestWorkerCapsMailsPerHour(t *testing.T) {
	t.Parallel()
	environment := newTestEnvironment(t)
	environment.settings.MailHourlyLimit = 2
	for index := range 5 {
		storagetest.CreateReport(t, environment.store, fmt.Sprintf("Error%d", index), time.Now())
	}

	environment.startWorker()
	environment.waitUntilIdle()

	require.Len(t, environment.inbox.listMessages(), 2)
}

func TestWorkerDeletesReportsAfter90Days(t *testing.T) {
	t.Parallel()
	environment := newTestEnvironment(t)
	expired := storagetest.CreateTriagedReport(t, environment.store, "TypeError", time.Now().AddDate(0, 0, -91))
	recent := storagetest.CreateTriagedReport(t, environment.store, "TypeError", time.Now().AddDate(0, 0, -89))

	environment.startWorker()
	environment.waitUntil(func() bool {
		_, err := environment.store.GetReport(t.Context(), expired.ID)
		return errors.Is(err, storage.ErrNotFound)
	})

	require.Equal(t, recent, environment.getReport(recent.ID))
}

func TestReportSurvivesARedisOutageWithDataLoss(t *testing.T) {
	t.Parallel()
	environment := newTestEnvironment(t)
	redis := miniredis.RunT(t)
	environment.settings.RedisURL = "redis://" + redis.Addr()
	reportID := createHermesReport(t, environment)
	worker := environment.createWorker()
	client := asynq.NewClient(worker.redis)
	defer client.Close()
	require.NoError(t, worker.dispatchTasks(t.Context(), client))
	redis.FlushAll()
	redis.SetError("ERR simulated outage")
	require.ErrorContains(t, worker.dispatchTasks(t.Context(), client), "simulated outage")

	redis.SetError("")
	environment.startWorker()
	environment.waitUntilIdle()

	require.NotNil(t, environment.getReport(reportID).GroupID)
}

func TestUnusableSourceMapLeavesTheRawTrace(t *testing.T) {
	t.Parallel()
	for name, content := range map[string][]byte{"missing": nil, "damaged": []byte("<html>")} {
		t.Run(name, func(t *testing.T) {
			environment := newTestEnvironment(t)
			if content != nil {
				environment.uploadSourceMap(content)
			}
			reportID := createHermesReport(t, environment)

			require.NoError(t, environment.createWorker().triageReport(t.Context(), reportID))

			report := environment.getReport(reportID)
			require.Equal(t, string(readFixture(t, "hermes-trace.txt")), report.StackTrace)
			require.NotNil(t, report.GroupID)
		})
	}
}

func TestReportWaitsForAnUnreachableBucket(t *testing.T) {
	t.Parallel()
	environment := newTestEnvironment(t)
	environment.uploadSourceMap(readFixture(t, "index.android.bundle.map"))
	reportID := createHermesReport(t, environment)
	worker := environment.createWorker()
	environment.isBucketDown.Store(true)
	require.ErrorContains(t, worker.triageReport(t.Context(), reportID), "request source map")

	environment.isBucketDown.Store(false)
	require.NoError(t, worker.triageReport(t.Context(), reportID))

	require.Contains(t, environment.getReport(reportID).StackTrace, symbolicatedFrame)
}

func TestMailIsNotSentUnencryptedWhenStartTLSIsRequired(t *testing.T) {
	t.Parallel()
	environment := newTestEnvironment(t)
	environment.settings.SMTPSecurity = config.SMTPSecurityStartTLS
	report := storagetest.CreateTriagedReport(t, environment.store, "TypeError", time.Now())

	err := environment.createWorker().mailGroup(t.Context(), *report.GroupID)

	require.ErrorContains(t, err, "STARTTLS")
	require.Empty(t, environment.inbox.listMessages())
}
