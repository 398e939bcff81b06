package suggest

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestExpandTemplateDerivesLanguageAndRegion(t *testing.T) {
	for tag, expected := range map[string]string{
		"en":              "en us-en",
		"de":              "de de-de",
		"de-AT":           "de at-de",
		"PT-br":           "pt br-pt",
		"en-GB":           "en uk-en",
		"ja":              "ja jp-jp",
		"fr-CA-u-ca-roc":  "fr ca-fr",
		"es-MX-x-private": "es mx-es",
		"zz":              "en us-en",
	} {
		require.Equal(t, expected, expandTemplate("{language} {region}", Query{LanguageTag: tag}), tag)
	}
}

func FuzzExpandTemplateKeepsTextAsTyped(f *testing.F) {
	for _, text := range []string{"lofi beats", `a&b=c #1 + 50% /?"'`, "{language}{q}", "🎧", "שלום", "%20", "\r\nHost: x"} {
		f.Add(text, "en-GB")
	}
	f.Fuzz(func(t *testing.T, text, tag string) {
		expanded := expandTemplate("https://suggest.example/{q}?q={q}&hl={language}&kl={region}", Query{Text: text, LanguageTag: tag})

		parsed, err := url.Parse(expanded)
		require.NoError(t, err)
		require.Equal(t, "suggest.example", parsed.Host)
		require.Equal(t, "/"+text, parsed.Path)
		require.Equal(t, []string{text}, parsed.Query()["q"])
		require.Len(t, parsed.Query(), 3)
	})
}
