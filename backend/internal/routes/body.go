package routes

import (
	"encoding/json"
	"errors"
	"io"
	"net/http"

	"github.com/gin-gonic/gin"

	"evenkeel/backend/internal/models"
	"evenkeel/backend/internal/schema"
)

const (
	maxBodyBytes       = 16 << 10
	maxRecordBodyBytes = 8 << 20
)

// readBody decodes the JSON body and validates it against the OpenAPI schema schemaName.
func readBody[Body any](c *gin.Context, schemaName string, maxBytes int64) (Body, error) {
	var body Body
	content, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return body, models.NewError(models.KindTooLarge, "body_too_large", "body exceeds %d bytes", maxBytes)
	}
	var value any
	if err == nil {
		err = json.Unmarshal(content, &value)
	}
	if err != nil {
		return body, models.NewError(models.KindInvalid, "invalid_request", "body is not valid JSON: %v", err)
	}
	if err := schema.Validate(schemaName, "body", value); err != nil {
		return body, models.NewError(models.KindInvalid, "invalid_request", "%v", err)
	}
	err = json.Unmarshal(content, &body)
	return body, err
}

// respond writes result as JSON unless err is set.
func respond[Result any](c *gin.Context, result Result, err error) error {
	if err == nil {
		c.JSON(http.StatusOK, result)
	}
	return err
}

// respondNoContent sets status 204 unless err is set.
func respondNoContent(c *gin.Context, err error) error {
	if err == nil {
		c.Status(http.StatusNoContent)
	}
	return err
}
