package httpapi

import (
	"html"
	"net/http"
	"net/url"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"keyhop/server/api"
)

const expectedIntentFields = "Intent;scheme=app.keyhop;package=app.keyhop;end"

var linkPattern = regexp.MustCompile(`href="([^"]*)"`)

func requestCallback(t *testing.T, query string) (page string, link *url.URL) {
	t.Helper()
	response := newIntegrationServer(t, api.IntegrationIDSlack, http.NotFoundHandler()).get("/oauth/slack/callback?" + query)
	require.Equal(t, http.StatusOK, response.Status, response.Body)
	link, err := url.Parse(html.UnescapeString(linkPattern.FindStringSubmatch(response.Body)[1]))
	require.NoError(t, err)
	return response.Body, link
}

func TestCallbackLinksToAppWithCodeAndState(t *testing.T) {
	page, link := requestCallback(t, "code=abc&state=xyz&scope=unrelated")

	assert.Equal(t, "intent://oauth/slack?code=abc&state=xyz#"+expectedIntentFields, link.String())
	assert.Contains(t, page, "Almost done")
}

func TestCallbackForwardsDenial(t *testing.T) {
	page, link := requestCallback(t, "error=access_denied&state=xyz")

	assert.Equal(t, "error=access_denied&state=xyz", link.RawQuery)
	assert.Contains(t, page, "Account not connected")
}

func TestCallbackWithoutCodeForwardsError(t *testing.T) {
	_, link := requestCallback(t, "code=&state=")

	assert.Equal(t, "error=invalid_request", link.RawQuery)
}

func TestCallbackKeepsParametersAsText(t *testing.T) {
	query := url.Values{"code": {`4/0A+b c"><script>`}, "state": {"#Intent;package=other;end"}}

	page, link := requestCallback(t, query.Encode())

	assert.Equal(t, query, link.Query())
	assert.Equal(t, expectedIntentFields, link.Fragment)
	assert.NotContains(t, page, "<script>")
}

func TestAssetLinksNameSigningCertificate(t *testing.T) {
	fingerprint := strings.Repeat("AB:", 31) + "AB"
	t.Setenv("ANDROID_CERTIFICATE_FINGERPRINTS", fingerprint)

	response := newIntegrationServer(t, api.IntegrationIDSlack, http.NotFoundHandler()).get("/.well-known/assetlinks.json")

	assert.JSONEq(t, `[{
		"relation": ["delegate_permission/common.handle_all_urls"],
		"target": {"namespace": "android_app", "package_name": "app.keyhop", "sha256_cert_fingerprints": ["`+fingerprint+`"]}
	}]`, response.Body)
}

func TestAssetLinksAreEmptyWithoutCertificate(t *testing.T) {
	response := newIntegrationServer(t, api.IntegrationIDSlack, http.NotFoundHandler()).get("/.well-known/assetlinks.json")

	assert.JSONEq(t, `[]`, response.Body)
}
