package stacktrace

import (
	"crypto/sha256"
	"fmt"
	"regexp"
	"strings"
)

const (
	topFrameCount        = 5
	maxTitleLength       = 200
	causePrefix          = "Caused by: "
	unknownExceptionType = "Unknown error"
)

// exceptionTypePattern takes the type alone from a header line, never a message after it.
var exceptionTypePattern = regexp.MustCompile(`^([\w.$]+)(?::|\s*$)`)

// Signature is what the reports of one crash have in common.
type Signature struct {
	Fingerprint string
	// Title is one line that names the exception type and the top frame.
	Title string
}

// CalculateSignature derives a Signature from the exception type and the top frames. For a JVM
// trace these are the root cause's: the wrapper's frames are Android's, and alike for most crashes.
func CalculateSignature(stackTrace string) Signature {
	if index := strings.LastIndex(stackTrace, "\n"+causePrefix); index >= 0 {
		stackTrace = stackTrace[index+len("\n"+causePrefix):]
	}
	lines := strings.Split(strings.TrimSpace(stackTrace), "\n")

	exceptionType := unknownExceptionType
	if match := exceptionTypePattern.FindStringSubmatch(lines[0]); match != nil {
		exceptionType = match[1]
	}
	frameNames := listTopFrameNames(lines)
	title := exceptionType
	if len(frameNames) > 0 {
		title += " in " + frameNames[0]
	}

	return Signature{
		Fingerprint: fmt.Sprintf("%x", sha256.Sum256([]byte(exceptionType+"\n"+strings.Join(frameNames, "\n")))),
		Title:       fmt.Sprintf("%.*s", maxTitleLength, strings.Join(strings.Fields(title), " ")),
	}
}

func listTopFrameNames(lines []string) []string {
	var names []string
	for _, line := range lines {
		if parsed, ok := parseFrame(line); ok {
			names = append(names, parsed.getStableName())
		}
		if len(names) == topFrameCount {
			break
		}
	}
	return names
}
