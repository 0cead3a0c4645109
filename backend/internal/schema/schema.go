// Package schema validates requests and records against the OpenAPI document.
package schema

import (
	"errors"
	"fmt"
	"strings"
	"time"
	_ "time/tzdata" // The host may have no time zone database.

	"github.com/getkin/kin-openapi/openapi3"

	"evenkeel/backend/api"
)

// Document is the parsed OpenAPI document.
var Document = mustLoadDocument()

func mustLoadDocument() *openapi3.T {
	defineFormat("date", "a date as YYYY-MM-DD", func(value string) bool { return isParsable(time.DateOnly, value) })
	defineFormat("date-time", "an RFC 3339 instant", func(value string) bool { return isParsable(time.RFC3339, value) })
	defineFormat("time-zone", "an IANA time zone name", isTimeZone)
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	if err != nil {
		panic(fmt.Errorf("parse embedded openapi.yaml: %w", err))
	}
	return document
}

// Validate checks a decoded JSON value against the named schema. The error names the invalid field,
// as a path that starts at rootName.
func Validate(schemaName, rootName string, value any) error {
	err := Document.Components.Schemas[schemaName].Value.VisitJSON(value)
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		return fmt.Errorf("%s: %s", strings.Join(append([]string{rootName}, schemaError.JSONPointer()...), "."), getReason(schemaError))
	}
	return err
}

// getReason returns the innermost reason, because an allOf error only says that a subschema failed.
func getReason(schemaError *openapi3.SchemaError) string {
	if cause, ok := errors.AsType[*openapi3.SchemaError](schemaError.Origin); ok && cause.Reason != "" {
		return getReason(cause)
	}
	return schemaError.Reason
}

func defineFormat(name, description string, isValid func(value string) bool) {
	openapi3.DefineStringFormatValidator(name, openapi3.NewCallbackValidator(func(value string) error {
		if !isValid(value) {
			return fmt.Errorf("must be %s", description)
		}
		return nil
	}))
}

func isParsable(layout, value string) bool {
	_, err := time.Parse(layout, value)
	return err == nil
}

func isTimeZone(name string) bool {
	_, err := time.LoadLocation(name)
	// LoadLocation also accepts "" and "Local", which are not IANA names.
	return err == nil && name != "" && name != "Local"
}
