package integration

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"keyhop/server/api"
)

func loadConfigWith(t *testing.T, variables map[string]string) (Config, error) {
	for name, value := range variables {
		t.Setenv(name, value)
	}
	return LoadConfig("https://keyhop.example")
}

func TestLoadConfigDefaultsToVendorURLs(t *testing.T) {
	config, err := loadConfigWith(t, map[string]string{
		"GOOGLE_CALENDAR_CLIENT_ID": "client", "GOOGLE_CALENDAR_CLIENT_SECRET": "secret", "GOOGLE_CALENDAR_API_URL": "",
	})

	require.NoError(t, err)
	assert.Equal(t, providerConfig{
		ClientID:     "client",
		ClientSecret: "secret",
		AuthURL:      "https://accounts.google.com/o/oauth2/auth",
		TokenURL:     "https://oauth2.googleapis.com/token",
		APIURL:       "https://www.googleapis.com/calendar/v3",
	}, config.providers[api.IntegrationIDGoogleCalendar])
}

func TestLoadConfigNormalizesFingerprints(t *testing.T) {
	fingerprint := strings.Repeat("ab:", 31) + "ab"

	config, err := loadConfigWith(t, map[string]string{"ANDROID_CERTIFICATE_FINGERPRINTS": fingerprint + ", " + fingerprint})

	require.NoError(t, err)
	assert.Equal(t, []string{strings.ToUpper(fingerprint), strings.ToUpper(fingerprint)}, config.CertificateFingerprints)
}

func TestLoadConfigNamesInvalidVariable(t *testing.T) {
	for name, value := range map[string]string{
		"SLACK_CLIENT_ID":                  "without-secret",
		"SLACK_CLIENT_SECRET":              "without-id",
		"SPOTIFY_API_URL":                  "http://api.example",
		"REDDIT_TOKEN_URL":                 "reddit.example/token",
		"ANDROID_CERTIFICATE_FINGERPRINTS": "AB:CD",
	} {
		t.Run(name, func(t *testing.T) {
			_, err := loadConfigWith(t, map[string]string{name: value})

			require.ErrorContains(t, err, name)
		})
	}
}
