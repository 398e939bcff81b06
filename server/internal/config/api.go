package config

import (
	"errors"
	"fmt"
	"net/netip"
	"strings"
)

const minMaintainerTokenLength = 32

// API holds the settings of the API process. Rate limits are requests per client per minute.
type API struct {
	DatabaseURL          string   `env:"DATABASE_URL,notEmpty"`
	Host                 string   `env:"HOST" envDefault:"127.0.0.1"`
	Port                 uint16   `env:"PORT" envDefault:"8080"`
	PublicURL            string   `env:"PUBLIC_URL"`
	TrustedProxies       []string `env:"TRUSTED_PROXIES"`
	MaintainerToken      string   `env:"MAINTAINER_TOKEN"`
	SuggestWebURL        string   `env:"SUGGEST_WEB_URL" envDefault:"https://duckduckgo.com/ac/?type=list&q={q}&kl={region}"`
	SuggestVideoURL      string   `env:"SUGGEST_VIDEO_URL" envDefault:"https://suggestqueries.google.com/complete/search?client=firefox&ds=yt&ie=UTF-8&oe=UTF-8&hl={language}&q={q}"`
	SuggestRateLimit     int      `env:"SUGGEST_RATE_LIMIT" envDefault:"900"`
	IntegrationRateLimit int      `env:"INTEGRATION_RATE_LIMIT" envDefault:"120"`
	CrashRateLimit       int      `env:"CRASH_RATE_LIMIT" envDefault:"20"`
	MaintainerRateLimit  int      `env:"MAINTAINER_RATE_LIMIT" envDefault:"60"`
}

// LoadAPI reads and validates the API's settings. Each error names its variable.
func LoadAPI() (API, error) {
	settings, err := parseEnvironment[API]()
	if err != nil {
		return API{}, err
	}
	if settings.PublicURL == "" {
		settings.PublicURL = fmt.Sprintf("http://localhost:%d", settings.Port)
	}
	settings.PublicURL = strings.TrimRight(settings.PublicURL, "/")
	for index, proxy := range settings.TrustedProxies {
		settings.TrustedProxies[index] = strings.TrimSpace(proxy)
	}

	return settings, errors.Join(
		validateHTTPURL("PUBLIC_URL", settings.PublicURL),
		validateTrustedProxies(settings.TrustedProxies),
		validateMaintainerToken(settings.MaintainerToken),
		validateURLTemplate("SUGGEST_WEB_URL", settings.SuggestWebURL),
		validateURLTemplate("SUGGEST_VIDEO_URL", settings.SuggestVideoURL),
		validatePositive("SUGGEST_RATE_LIMIT", settings.SuggestRateLimit),
		validatePositive("INTEGRATION_RATE_LIMIT", settings.IntegrationRateLimit),
		validatePositive("CRASH_RATE_LIMIT", settings.CrashRateLimit),
		validatePositive("MAINTAINER_RATE_LIMIT", settings.MaintainerRateLimit),
	)
}

func validateTrustedProxies(proxies []string) error {
	for _, proxy := range proxies {
		_, addressError := netip.ParseAddr(proxy)
		_, prefixError := netip.ParsePrefix(proxy)
		if addressError != nil && prefixError != nil {
			return fmt.Errorf("TRUSTED_PROXIES must list IP addresses or CIDR ranges, got %q", proxy)
		}
	}
	return nil
}

func validateMaintainerToken(token string) error {
	if token != "" && len(token) < minMaintainerTokenLength {
		return fmt.Errorf("MAINTAINER_TOKEN must have at least %d characters, got %d", minMaintainerTokenLength, len(token))
	}
	return nil
}

func validateURLTemplate(variable, template string) error {
	if !strings.Contains(template, "{q}") {
		return fmt.Errorf("%s must contain the placeholder {q}", variable)
	}
	// {q} stays in place: braces are invalid in a host, so a client can never choose the host.
	return validateHTTPURL(variable, strings.NewReplacer("{language}", "en", "{region}", "us-en").Replace(template))
}
