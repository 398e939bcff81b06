package triage

import (
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"keyhop/server/internal/config"
)

// isolateAWSEnvironment leaves the default credential chain with no source: no AWS variable, no
// shared file and no instance metadata service.
func isolateAWSEnvironment(t *testing.T) {
	t.Helper()
	for _, entry := range os.Environ() {
		if variable, _, _ := strings.Cut(entry, "="); strings.HasPrefix(variable, "AWS_") {
			t.Setenv(variable, "")
		}
	}
	t.Setenv("AWS_CONFIG_FILE", filepath.Join(t.TempDir(), "config"))
	t.Setenv("AWS_SHARED_CREDENTIALS_FILE", filepath.Join(t.TempDir(), "credentials"))
	t.Setenv("AWS_EC2_METADATA_DISABLED", "true")
}

// captureAuthorization returns the Authorization header of a request for a source map.
func captureAuthorization(t *testing.T, settings config.Worker) string {
	t.Helper()
	sourceMap := readFixture(t, "index.android.bundle.map")
	headers := make(chan string, 1)
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		headers <- request.Header.Get("Authorization")
		_, _ = writer.Write(sourceMap)
	}))
	t.Cleanup(server.Close)
	settings.S3Bucket, settings.S3Region, settings.S3Endpoint = "source-maps", "eu-west-1", server.URL

	bucket, err := newSourceMapBucket(t.Context(), settings)
	require.NoError(t, err)
	_, err = bucket.getSourceMap(t.Context(), "1.0.0")
	require.NoError(t, err)
	return <-headers
}

func TestSourceMapBucketUsesTheDefaultChainWithoutStaticKeys(t *testing.T) {
	isolateAWSEnvironment(t)
	t.Setenv("AWS_ACCESS_KEY_ID", "chain-key")
	t.Setenv("AWS_SECRET_ACCESS_KEY", "secret")

	require.Regexp(t, `Credential=chain-key/\d+/eu-west-1/`, captureAuthorization(t, config.Worker{}))
}

func TestSourceMapBucketIgnoresAWSSettingsWithStaticKeys(t *testing.T) {
	isolateAWSEnvironment(t)
	t.Setenv("AWS_PROFILE", "missing")

	authorization := captureAuthorization(t, config.Worker{S3AccessKeyID: "static-key", S3SecretAccessKey: "secret"})

	require.Contains(t, authorization, "Credential=static-key/")
}

func TestSourceMapBucketReportsAMissingProfile(t *testing.T) {
	isolateAWSEnvironment(t)
	t.Setenv("AWS_PROFILE", "missing")

	_, err := newSourceMapBucket(t.Context(), config.Worker{S3Region: "eu-west-1"})

	require.ErrorContains(t, err, "missing")
}
