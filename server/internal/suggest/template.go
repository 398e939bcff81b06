package suggest

import (
	"net/url"
	"strings"

	"golang.org/x/text/language"
)

// irregularRegions holds the DuckDuckGo region codes that differ from "<country>-<language>".
var irregularRegions = map[string]string{
	"gb-en": "uk-en",
	"jp-ja": "jp-jp",
	"kr-ko": "kr-kr",
}

// expandTemplate builds the upstream URL. Of the language tag, only the language and the country
// are passed on; a tag without a country gets the language's most likely one.
func expandTemplate(template string, query Query) string {
	tag := language.Make(query.LanguageTag)
	base, _ := tag.Base()
	country, _ := tag.Region()
	region := strings.ToLower(country.String()) + "-" + base.String()
	if irregular, ok := irregularRegions[region]; ok {
		region = irregular
	}

	// "%20" is a space both in a path and in a query; "+" only in a query.
	text := strings.ReplaceAll(url.QueryEscape(query.Text), "+", "%20")
	return strings.NewReplacer("{q}", text, "{language}", base.String(), "{region}", region).Replace(template)
}
