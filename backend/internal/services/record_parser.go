package services

import (
	"fmt"
	"time"

	"github.com/sourcegraph/conc/iter"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/models"
	"evenkeel/backend/internal/schema"
)

const (
	maxClockSkew = 5 * time.Minute
	// Data may hold fields that the schema does not know, so its size and depth have limits of their own.
	maxDataBytes = 512 << 10
	maxDataDepth = 8
)

// parseBatch validates inputs in parallel, and returns the valid records in their order.
func parseBatch(userID string, inputs []api.UnvalidatedRecord, now time.Time) ([]*models.Record, []api.Rejection) {
	records, errorsByIndex := make([]*models.Record, len(inputs)), make([]*models.Error, len(inputs))
	iter.ForEachIdx(inputs, func(index int, input *api.UnvalidatedRecord) {
		records[index], errorsByIndex[index] = parseRecord(userID, *input, now, sourceSync)
	})
	var validRecords []*models.Record
	rejections := []api.Rejection{}
	for index, err := range errorsByIndex {
		if err == nil {
			validRecords = append(validRecords, records[index])
			continue
		}
		recordType, _ := inputs[index]["type"].(string)
		recordID, _ := inputs[index]["id"].(string)
		rejections = append(rejections, api.Rejection{Type: recordType, ID: recordID, Code: err.Code, Message: err.Message})
	}
	return validRecords, rejections
}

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
	if record.UpdatedAtMs < 0 {
		return nil, models.NewError(models.KindInvalid, "clock_skew", "updatedAt is before 1970")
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
	if getDepth(data) > maxDataDepth {
		return nil, newInvalidRecordError(fmt.Sprintf("data: nesting exceeds %d levels", maxDataDepth))
	}
	if err := schema.Validate(rule.SchemaName, "data", data); err != nil {
		return nil, newInvalidRecordError(err.Error())
	}
	encodedData, err := schema.EncodeJSON(data)
	if err != nil {
		return nil, newInvalidRecordError("data: " + err.Error())
	}
	if len(encodedData) > maxDataBytes {
		return nil, newInvalidRecordError(fmt.Sprintf("data: size exceeds %d bytes", maxDataBytes))
	}
	return encodedData, nil
}

// getDepth returns the nesting depth of a decoded JSON value, which is 0 for a scalar.
func getDepth(value any) int {
	depth := 0
	switch container := value.(type) {
	case map[string]any:
		for _, child := range container {
			depth = max(depth, 1+getDepth(child))
		}
	case []any:
		for _, child := range container {
			depth = max(depth, 1+getDepth(child))
		}
	}
	return depth
}

func newInvalidRecordError(message string) *models.Error {
	return models.NewError(models.KindInvalid, "invalid_record", "%s", message)
}
