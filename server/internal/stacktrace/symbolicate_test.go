package stacktrace

import (
	"os"
	"strings"
	"testing"

	"github.com/go-sourcemap/sourcemap"
	"github.com/stretchr/testify/require"
)

// loadFixture returns the files that testdata/generate.sh builds with Metro and hermesc.
func loadFixture(tb testing.TB) (string, *sourcemap.Consumer) {
	tb.Helper()
	stackTrace, err := os.ReadFile("testdata/hermes-trace.txt")
	require.NoError(tb, err)
	content, err := os.ReadFile("testdata/index.android.bundle.map")
	require.NoError(tb, err)
	sourceMap, err := sourcemap.Parse("", content)
	require.NoError(tb, err)
	return string(stackTrace), sourceMap
}

func TestSymbolicateResolvesOnlyFramesOfTheBundle(t *testing.T) {
	stackTrace, sourceMap := loadFixture(t)

	require.Equal(t, `TypeError
    at launchShortcut (server/internal/stacktrace/testdata/launcher.js:3:24)
    at handlePress (server/internal/stacktrace/testdata/entry.js:4:24)
    at apply (native)
    at tryCallOne (address at InternalBytecode.js:1:1180)
`, Symbolicate(stackTrace, sourceMap))
}

func TestOnlyBundleFramesNeedASourceMap(t *testing.T) {
	require.True(t, NeedsSourceMap("at launch (address at index.android.bundle:1:5)"))
	require.True(t, NeedsSourceMap("at launch (address at assets://index.android.bundle:1:5)"))
	require.False(t, NeedsSourceMap("at tryCallOne (address at InternalBytecode.js:1:5)"))
	require.False(t, NeedsSourceMap(jvmTrace))
}

func FuzzSymbolicateIsIdempotentAndKeepsLines(f *testing.F) {
	stackTrace, sourceMap := loadFixture(f)
	for _, seed := range []string{stackTrace, jvmTrace, "(address at index.android.bundle:1:0)", "(address at index.android.bundle:1:999999999)"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, input string) {
		symbolicated := Symbolicate(input, sourceMap)

		require.Equal(t, strings.Count(input, "\n"), strings.Count(symbolicated, "\n"))
		require.Equal(t, symbolicated, Symbolicate(symbolicated, sourceMap))
	})
}
