// Package api holds the OpenAPI contract and the types and routes generated from it.
package api

import (
	_ "embed"
	"fmt"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

//go:embed openapi.yaml
var documentYAML []byte

// LoadDocument parses the embedded OpenAPI file.
func LoadDocument() (*openapi3.T, error) {
	document, err := openapi3.NewLoader().LoadFromData(documentYAML)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	return document, nil
}
