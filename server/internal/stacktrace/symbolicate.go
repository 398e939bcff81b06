package stacktrace

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"

	"github.com/go-sourcemap/sourcemap"
)

// bundleLocationPattern matches a location in the app's bundle, and none in Hermes's own bytecode.
// The line is always 1, and the column is the bytecode offset.
var bundleLocationPattern = regexp.MustCompile(`\(address at [^()\n]*index\.android\.bundle:1:(\d{1,9})\)`)

// NeedsSourceMap reports whether stackTrace has a frame that Symbolicate could resolve.
func NeedsSourceMap(stackTrace string) bool {
	return bundleLocationPattern.MatchString(stackTrace)
}

// Symbolicate replaces each bundle location that sourceMap covers with "file:line:column", and
// leaves all other text as it is. sourceMap must be the composed map of Metro and hermesc.
func Symbolicate(stackTrace string, sourceMap *sourcemap.Consumer) string {
	return bundleLocationPattern.ReplaceAllStringFunc(stackTrace, func(location string) string {
		// The pattern admits only digits that fit an int.
		offset, _ := strconv.Atoi(location[strings.LastIndexByte(location, ':')+1 : len(location)-1])
		file, _, line, column, ok := sourceMap.Source(1, offset)
		if !ok || file == "" {
			return location
		}
		// Source maps count columns from 0, editors from 1.
		return fmt.Sprintf("(%s:%d:%d)", file, line, column+1)
	})
}
