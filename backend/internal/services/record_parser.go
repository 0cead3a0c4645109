package services

import (
	"encoding/json"
	"time"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/models"
	"evenkeel/backend/internal/schema"
)

const maxClockSkew = 5 * time.Minute

// parseRecord validates one record of a client's write. The result holds no server-owned fields.
func parseRecord(userID string, input api.UnvalidatedRecord, now time.Time, source writeSource) (*models.Record, *models.Error) {
	if err := schema.Validate("Record", "record", input); err != nil {
		return nil, newInvalidRecordError(err.Error())
	}
	// The schema guarantees these types, and that updatedAt parses.
	updatedAt, _ := time.Parse(time.RFC3339, input["updatedAt"].(string))
	record := &models.Record{
		Type:        api.RecordType(input["type"].(string)),
		ID:          input["id"].(string),
		UpdatedAtMs: updatedAt.UnixMilli(),
		Deleted:     input["deleted"] == true,
	}
	if updatedAt.Sub(now) > maxClockSkew {
		return nil, models.NewError(models.KindInvalid, "clock_skew", "updatedAt exceeds serverTime by more than %s", maxClockSkew)
	}
	if record.Type == api.RecordTypeUser && (record.ID != userID || record.Deleted) {
		return nil, newInvalidRecordError("a user record must have id=userId and deleted=false")
	}
	if record.Deleted {
		return record, nil
	}
	data, isObject := input["data"].(map[string]any)
	if !isObject {
		return nil, newInvalidRecordError("data: required unless deleted is true")
	}
	rule := schema.RecordRules[record.Type]
	if rule.IsServerWritten && source != sourceRestore {
		return nil, newInvalidRecordError("type: only the server writes records of this type")
	}
	var rejection *models.Error
	record.Data, rejection = encodeClientData(rule, data)
	return record, rejection
}

func encodeClientData(rule schema.RecordRule, data map[string]any) ([]byte, *models.Error) {
	for _, fieldName := range rule.ServerFields {
		delete(data, fieldName)
	}
	if err := schema.Validate(rule.SchemaName, "data", data); err != nil {
		return nil, newInvalidRecordError(err.Error())
	}
	encodedData, err := json.Marshal(data)
	if err != nil {
		return nil, newInvalidRecordError("data: " + err.Error())
	}
	return encodedData, nil
}

func newInvalidRecordError(message string) *models.Error {
	return models.NewError(models.KindInvalid, "invalid_record", "%s", message)
}
