package schema

import (
	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
)

// DecodeJSON matches field names exactly, as validation does. encoding/json ignores letter case, so
// an unvalidated "EMAIL" would replace the validated "email".
//
// Half of a surrogate pair, which a JavaScript string can hold, becomes U+FFFD.
func DecodeJSON(content []byte, target any) error {
	return json.Unmarshal(content, target, jsontext.AllowInvalidUTF8(true))
}

// EncodeJSON writes map keys in sorted order, so that equal values have equal encodings.
func EncodeJSON(value any) ([]byte, error) {
	return json.Marshal(value, json.Deterministic(true))
}
