// Package api holds the OpenAPI document and the types generated from it.
package api

import _ "embed"

// Document is the content of openapi.yaml.
//
//go:embed openapi.yaml
var Document []byte
