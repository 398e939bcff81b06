// Package config reads the settings of the API and of the worker from the environment.
package config

import (
	"errors"
	"fmt"
	"net/url"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
)

// parseEnvironment fills T from the environment. The library names the struct field of an
// unparsable value, so its error is rewritten to name the variable.
func parseEnvironment[T any]() (T, error) {
	settings, err := env.ParseAs[T]()
	if parseError, ok := errors.AsType[env.ParseError](err); ok {
		field, _ := reflect.TypeFor[T]().FieldByName(parseError.Name)
		variable, _, _ := strings.Cut(field.Tag.Get("env"), ",")
		return settings, fmt.Errorf("%s is invalid: %w", variable, parseError.Err)
	}
	return settings, err
}

func validateHTTPURL(variable, value string) error {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return fmt.Errorf("%s must be an absolute http or https URL", variable)
	}
	return nil
}

func validatePositive(variable string, value int) error {
	if value < 1 {
		return fmt.Errorf("%s must be at least 1, got %d", variable, value)
	}
	return nil
}
