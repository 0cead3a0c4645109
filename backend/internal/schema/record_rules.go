package schema

import (
	"strings"

	"evenkeel/backend/api"
)

// RecordRule is what the OpenAPI document says about one record type.
type RecordRule struct {
	SchemaName string
	// ServerFields are the readOnly fields, which a client's write cannot change.
	ServerFields []string
	// IsServerWritten means that a client can only delete a record of this type.
	IsServerWritten bool
}

// RecordRules has an entry for every record type.
var RecordRules = buildRecordRules()

func buildRecordRules() map[api.RecordType]RecordRule {
	rules := map[api.RecordType]RecordRule{}
	for _, enumValue := range Document.Components.Schemas["RecordType"].Value.Enum {
		typeName := enumValue.(string)
		rule := RecordRule{SchemaName: strings.ToUpper(typeName[:1]) + typeName[1:] + "Data"}
		dataSchema := Document.Components.Schemas[rule.SchemaName].Value
		rule.IsServerWritten = dataSchema.Extensions["x-server-written"] == true
		for fieldName, field := range dataSchema.Properties {
			if field.Value.ReadOnly {
				rule.ServerFields = append(rule.ServerFields, fieldName)
			}
		}
		rules[api.RecordType(typeName)] = rule
	}
	return rules
}
