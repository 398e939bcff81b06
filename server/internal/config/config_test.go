package config

import (
	"reflect"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

// setEnvironment blanks every variable of T, then sets values.
func setEnvironment[T any](t *testing.T, values map[string]string) {
	t.Helper()
	for field := range reflect.TypeFor[T]().Fields() {
		variable, _, _ := strings.Cut(field.Tag.Get("env"), ",")
		t.Setenv(variable, values[variable])
	}
}

func setAPIEnvironment(t *testing.T) {
	t.Helper()
	setEnvironment[API](t, map[string]string{"DATABASE_URL": "postgres://database.example/keyhop"})
}

func setWorkerEnvironment(t *testing.T) {
	t.Helper()
	setEnvironment[Worker](t, map[string]string{
		"DATABASE_URL":         "postgres://database.example/keyhop",
		"REDIS_URL":            "redis://redis.example:6379",
		"S3_BUCKET":            "source-maps",
		"S3_ACCESS_KEY_ID":     "key",
		"S3_SECRET_ACCESS_KEY": "secret",
		"SMTP_HOST":            "mail.example",
		"MAIL_FROM":            "Keyhop <crashes@keyhop.example>",
		"MAIL_TO":              "ana@keyhop.example, ben@keyhop.example",
	})
}

func TestLoadAPIDefaultsToLoopbackWithoutTrustedProxies(t *testing.T) {
	setAPIEnvironment(t)

	settings, err := LoadAPI()

	require.NoError(t, err)
	require.Equal(t, "127.0.0.1", settings.Host)
	require.Equal(t, "http://localhost:8080", settings.PublicURL)
	require.Empty(t, settings.TrustedProxies)
}

func TestLoadAPINormalizesValues(t *testing.T) {
	setAPIEnvironment(t)
	t.Setenv("PUBLIC_URL", "https://api.keyhop.example/")
	t.Setenv("TRUSTED_PROXIES", "10.0.0.0/8, ::1")

	settings, err := LoadAPI()

	require.NoError(t, err)
	require.Equal(t, "https://api.keyhop.example", settings.PublicURL)
	require.Equal(t, []string{"10.0.0.0/8", "::1"}, settings.TrustedProxies)
}

func TestLoadAPINamesTheInvalidVariable(t *testing.T) {
	for variable, value := range map[string]string{
		"DATABASE_URL":       "",
		"PORT":               "70000",
		"PUBLIC_URL":         "api.keyhop.example",
		"TRUSTED_PROXIES":    "proxy.example",
		"MAINTAINER_TOKEN":   "short",
		"SUGGEST_WEB_URL":    "https://suggest.example/?query=",
		"SUGGEST_VIDEO_URL":  "https://{q}.example/",
		"SUGGEST_RATE_LIMIT": "0",
		"CRASH_RATE_LIMIT":   "many",
	} {
		t.Run(variable, func(t *testing.T) {
			setAPIEnvironment(t)
			t.Setenv(variable, value)

			_, err := LoadAPI()

			require.ErrorContains(t, err, variable)
		})
	}
}

func TestLoadWorkerDefaultsToEncryptedMail(t *testing.T) {
	setWorkerEnvironment(t)

	settings, err := LoadWorker()

	require.NoError(t, err)
	require.Equal(t, SMTPSecurityStartTLS, settings.SMTPSecurity)
}

func TestLoadWorkerAcceptsNoStaticKeys(t *testing.T) {
	setWorkerEnvironment(t)
	t.Setenv("S3_ACCESS_KEY_ID", "")
	t.Setenv("S3_SECRET_ACCESS_KEY", "")

	_, err := LoadWorker()

	require.NoError(t, err)
}

func TestLoadWorkerNamesTheInvalidVariable(t *testing.T) {
	for variable, value := range map[string]string{
		"REDIS_URL":            "",
		"POLL_INTERVAL":        "0s",
		"S3_ENDPOINT":          "storage.example",
		"S3_ACCESS_KEY_ID":     "",
		"S3_SECRET_ACCESS_KEY": "",
		"SMTP_SECURITY":        "ssl",
		"MAIL_TO":              "ana",
		"MAIL_HOURLY_LIMIT":    "-1",
	} {
		t.Run(variable, func(t *testing.T) {
			setWorkerEnvironment(t)
			t.Setenv(variable, value)

			_, err := LoadWorker()

			require.ErrorContains(t, err, variable)
		})
	}
}
