package archive

import (
	"encoding/csv"
	"encoding/json"
	"io"
	"maps"
	"slices"
	"strings"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/schema"
)

// byteOrderMark makes spreadsheets read the file as UTF-8.
const byteOrderMark = "\uFEFF"

// writeCSV writes the records of recordType, with one column per field of its schema.
func writeCSV(output io.Writer, recordType api.RecordType, records []api.Record) error {
	fieldNames := slices.Sorted(maps.Keys(schema.Document.Components.Schemas[schema.RecordRules[recordType].SchemaName].Value.Properties))
	rows := [][]string{append([]string{"id", "updatedAt"}, fieldNames...)}
	for _, record := range records {
		if record.Type != recordType {
			continue
		}
		var data map[string]any
		if err := json.Unmarshal(record.Data, &data); err != nil {
			return err
		}
		row := []string{escapeFormula(record.ID), record.UpdatedAt}
		for _, fieldName := range fieldNames {
			row = append(row, formatCell(data[fieldName]))
		}
		rows = append(rows, row)
	}
	if _, err := io.WriteString(output, byteOrderMark); err != nil {
		return err
	}
	return csv.NewWriter(output).WriteAll(rows)
}

// formatCell returns text as it is, and any other decoded JSON value as JSON.
func formatCell(value any) string {
	switch value := value.(type) {
	case nil:
		return ""
	case string:
		return escapeFormula(value)
	default:
		var cell strings.Builder
		encoder := json.NewEncoder(&cell)
		encoder.SetEscapeHTML(false)
		// A value that was decoded from JSON always encodes.
		_ = encoder.Encode(value)
		return strings.TrimSpace(cell.String())
	}
}

// escapeFormula prefixes an apostrophe to text that a spreadsheet would evaluate.
func escapeFormula(text string) string {
	if strings.IndexAny(strings.TrimSpace(text), "=+-@") == 0 {
		return "'" + text
	}
	return text
}
