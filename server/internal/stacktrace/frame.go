// Package stacktrace symbolicates and fingerprints Hermes and JVM stack traces.
package stacktrace

import (
	"regexp"
	"strings"
)

// framePattern matches "at name (location)" of Hermes and "at name(location)" of the JVM.
var framePattern = regexp.MustCompile(`^\s*at (.*?) ?\((.*)\)\s*$`)

// bytecodePrefix starts the location of a Hermes frame that has no source position.
const bytecodePrefix = "address at "

type frame struct {
	function string
	location string
}

func parseFrame(line string) (frame, bool) {
	match := framePattern.FindStringSubmatch(line)
	if match == nil {
		return frame{}, false
	}
	return frame{function: match[1], location: match[2]}, true
}

// getStableName identifies the frame across releases and build machines, so it leaves out
// directories and line numbers. A bytecode frame keeps its offset: most are named "anonymous".
func (frame frame) getStableName() string {
	file := frame.location[strings.LastIndexAny(frame.location, `/\`)+1:]
	if strings.HasPrefix(frame.location, bytecodePrefix) {
		file = strings.TrimPrefix(file, bytecodePrefix)
	} else {
		file, _, _ = strings.Cut(file, ":")
	}
	return frame.function + " (" + file + ")"
}
