package integration

import (
	"fmt"
	"net/netip"
	"net/url"
	"regexp"
	"strings"

	"github.com/caarlos0/env/v11"

	"keyhop/server/api"
)

// Config is the integrations' part of the environment.
type Config struct {
	// CertificateFingerprints identify the app's signing certificates in assetlinks.json.
	CertificateFingerprints []string `env:"ANDROID_CERTIFICATE_FINGERPRINTS"`
	UserAgent               string   `env:"PROVIDER_USER_AGENT"              envDefault:"android:app.keyhop:v1"`

	publicURL string
	// providers has an entry for each provider with credentials.
	providers map[api.IntegrationID]providerConfig
}

// providerConfig is read with the provider's upper-case id as prefix, as in SPOTIFY_CLIENT_ID.
type providerConfig struct {
	ClientID     string `env:"CLIENT_ID"`
	ClientSecret string `env:"CLIENT_SECRET"`
	AuthURL      string `env:"AUTH_URL"`
	TokenURL     string `env:"TOKEN_URL"`
	APIURL       string `env:"API_URL"`
}

var fingerprintPattern = regexp.MustCompile(`^[0-9A-F]{2}(:[0-9A-F]{2}){31}$`)

// LoadConfig reads the environment. publicURL is the server's origin, without a trailing slash.
func LoadConfig(publicURL string) (Config, error) {
	config := Config{publicURL: publicURL, providers: map[api.IntegrationID]providerConfig{}}
	if err := env.Parse(&config); err != nil {
		return Config{}, err
	}
	for index, value := range config.CertificateFingerprints {
		fingerprint := strings.ToUpper(strings.TrimSpace(value))
		if !fingerprintPattern.MatchString(fingerprint) {
			return Config{}, fmt.Errorf("ANDROID_CERTIFICATE_FINGERPRINTS must list SHA-256 fingerprints of 32 colon-separated bytes, got %q", value)
		}
		config.CertificateFingerprints[index] = fingerprint
	}
	for _, provider := range providers {
		descriptor := provider.getDescriptor()
		settings, err := loadProviderConfig(descriptor)
		if err != nil {
			return Config{}, err
		}
		if settings.ClientID != "" {
			config.providers[descriptor.id] = settings
		}
	}
	return config, nil
}

func loadProviderConfig(descriptor descriptor) (providerConfig, error) {
	prefix := strings.ToUpper(string(descriptor.id)) + "_"
	config := providerConfig{
		AuthURL:  descriptor.endpoint.AuthURL,
		TokenURL: descriptor.endpoint.TokenURL,
		APIURL:   descriptor.apiURL,
	}
	if err := env.ParseWithOptions(&config, env.Options{Prefix: prefix}); err != nil {
		return providerConfig{}, err
	}
	if (config.ClientID == "") != (config.ClientSecret == "") {
		return providerConfig{}, fmt.Errorf("%[1]sCLIENT_ID and %[1]sCLIENT_SECRET must be set together", prefix)
	}
	for name, value := range map[string]string{"AUTH_URL": config.AuthURL, "TOKEN_URL": config.TokenURL, "API_URL": config.APIURL} {
		if !isSecureURL(value) {
			return providerConfig{}, fmt.Errorf("%s%s must be an https URL, or an http URL with a loopback address, got %q", prefix, name, value)
		}
	}
	config.APIURL = strings.TrimSuffix(config.APIURL, "/")
	return config, nil
}

// isSecureURL reports whether a token sent to rawURL stays off the network in clear text.
func isSecureURL(rawURL string) bool {
	parsedURL, err := url.Parse(rawURL)
	if err != nil || parsedURL.Host == "" {
		return false
	}
	address, err := netip.ParseAddr(parsedURL.Hostname())
	return parsedURL.Scheme == "https" || (parsedURL.Scheme == "http" && err == nil && address.IsLoopback())
}
