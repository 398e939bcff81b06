// Package api holds the OpenAPI file and the code generated from it.
package api

import (
	_ "embed"
	"fmt"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

//go:embed openapi.yaml
var specFile []byte

// LoadSpec parses the embedded OpenAPI file.
func LoadSpec() (*openapi3.T, error) {
	spec, err := openapi3.NewLoader().LoadFromData(specFile)
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	return spec, nil
}
