package suggest

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
)

func TestParseSuggestionsReadsTheSecondElement(t *testing.T) {
	for name, testCase := range map[string]struct {
		body     string
		expected []string
	}{
		"DuckDuckGo":       {`["lo",["lofi","lotto"]]`, []string{"lofi", "lotto"}},
		"Google":           {`["lo",["lofi"],[],{"google:suggestsubtypes":[[512]]}]`, []string{"lofi"}},
		"no suggestions":   {`["lo",[]]`, []string{}},
		"blank, repeated":  {`["lo",[" ",null,"lofi","lofi "]]`, []string{"lofi"}},
		"overlong entry":   {`["lo",["` + strings.Repeat("o", 201) + `","lofi"]]`, []string{"lofi"}},
		"too many entries": {`["",["0","1","2","3","4","5","6","7","8","9","10"]]`, strings.Split("0123456789", "")},
	} {
		t.Run(name, func(t *testing.T) {
			suggestions, err := parseSuggestions([]byte(testCase.body))

			require.NoError(t, err)
			require.Equal(t, testCase.expected, suggestions)
		})
	}
}

func TestParseSuggestionsRejectsOtherShapes(t *testing.T) {
	for _, body := range []string{"", "null", "<html>", `["lo"]`, `{"error":"x"}`, `[{"phrase":"a"},{"phrase":"b"}]`, `["lo",[1]]`} {
		_, err := parseSuggestions([]byte(body))

		require.ErrorIs(t, err, errMalformedBody, body)
	}
}

func FuzzParseSuggestionsStaysWithinLimits(f *testing.F) {
	for _, body := range []string{`["lo",["lofi","","lofi"]]`, `["",null]`, `[0,["\ud800"],{}]`, "[0,[\"\xff\"]]", "[["} {
		f.Add([]byte(body))
	}
	f.Fuzz(func(t *testing.T, body []byte) {
		suggestions, err := parseSuggestions(body)
		if err != nil {
			require.Equal(t, errMalformedBody, err)
			return
		}
		require.NotNil(t, suggestions)
		require.LessOrEqual(t, len(suggestions), maxSuggestionCount)
		for _, suggestion := range suggestions {
			require.NotEmpty(t, suggestion)
			require.True(t, utf8.ValidString(suggestion))
			require.LessOrEqual(t, utf8.RuneCountInString(suggestion), maxSuggestionLength)
		}
	})
}
