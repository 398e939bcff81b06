package stacktrace

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
)

const jvmTrace = `java.lang.RuntimeException
	at android.app.ActivityThread.performLaunchActivity(ActivityThread.java:3782)
Caused by: java.lang.NullPointerException
	at app.keyhop.ContactsModule.listContacts(ContactsModule.kt:42)
	at java.lang.reflect.Method.invoke(Native Method)
	... 11 more
`

func TestTitleNamesTheExceptionTypeAndTheTopFrame(t *testing.T) {
	for stackTrace, expected := range map[string]string{
		jvmTrace: "java.lang.NullPointerException in app.keyhop.ContactsModule.listContacts (ContactsModule.kt)",
		"TypeError\r\n    at launch (/build/src/launcher.ts:3:24)\r\n":   "TypeError in launch (launcher.ts)",
		"Error\n    at anonymous (address at index.android.bundle:1:52)": "Error in anonymous (index.android.bundle:1:52)",
		"TypeError: Bella Ortiz\n    at apply (native)":                  "TypeError in apply (native)",
		"    at apply (native)":                                          "Unknown error in apply (native)",
		"no frames here":                                                 "Unknown error",
	} {
		require.Equal(t, expected, CalculateSignature(stackTrace).Title)
	}
}

func TestFingerprintIsEqualForOneCrash(t *testing.T) {
	topFrames := "Error\n" + strings.Repeat("at launch (launcher.ts:1:1)\n", topFrameCount)
	for name, traces := range map[string][2]string{
		"moved lines":           {"Error\nat launch (launcher.ts:3:24)", "Error\nat launch (launcher.ts:90:2)"},
		"other build directory": {"Error\nat launch (/ci/launcher.ts:3:24)", `Error` + "\n" + `at launch (C:\keyhop\launcher.ts:3:24)`},
		"other deep frames":     {topFrames + "at press (row.ts:1:1)", topFrames + "at submit (field.ts:1:1)"},
		"other JVM wrapper":     {jvmTrace, strings.Replace(jvmTrace, "performLaunch", "performResume", 1)},
	} {
		require.Equal(t, CalculateSignature(traces[0]).Fingerprint, CalculateSignature(traces[1]).Fingerprint, name)
	}
}

func TestFingerprintDiffersBetweenCrashes(t *testing.T) {
	for name, traces := range map[string][2]string{
		"exception type": {"TypeError\nat launch (launcher.ts:3:24)", "RangeError\nat launch (launcher.ts:3:24)"},
		"caller":         {"Error\nat apply (native)\nat press (row.ts:1:1)", "Error\nat apply (native)\nat submit (field.ts:1:1)"},
		"JVM root cause": {jvmTrace, strings.Replace(jvmTrace, "listContacts", "openContact", 1)},
		"bytecode offset": {
			"Error\nat anonymous (address at index.android.bundle:1:52)",
			"Error\nat anonymous (address at index.android.bundle:1:990)",
		},
	} {
		require.NotEqual(t, CalculateSignature(traces[0]).Fingerprint, CalculateSignature(traces[1]).Fingerprint, name)
	}
}

func FuzzTitleIsOneShortLine(f *testing.F) {
	for _, seed := range []string{jvmTrace, "", "\nCaused by: ", "at ()", "E\nat a\rBcc: x (y)", "E\nat " + strings.Repeat("é", 300) + " (/)"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, input string) {
		title := CalculateSignature(strings.ToValidUTF8(input, "")).Title

		require.NotEmpty(t, title)
		require.True(t, utf8.ValidString(title))
		require.False(t, strings.ContainsAny(title, "\r\n"))
		require.LessOrEqual(t, utf8.RuneCountInString(title), maxTitleLength)
	})
}
