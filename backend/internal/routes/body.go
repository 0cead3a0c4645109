package routes

import (
	"errors"
	"io"
	"net/http"
	"net/url"

	"github.com/gin-gonic/gin"

	"evenkeel/backend/internal/models"
	"evenkeel/backend/internal/schema"
)

const (
	maxBodyBytes       = 16 << 10
	maxRecordBodyBytes = 8 << 20
)

// readJSON returns the body and its decoded value, validated against the OpenAPI schema schemaName.
func readJSON(c *gin.Context, schemaName string, maxBytes int64) (content []byte, value any, err error) {
	content, err = readBytes(c, maxBytes, newBodyTooLargeError(maxBytes))
	if err != nil {
		return nil, nil, err
	}
	if err := schema.DecodeJSON(content, &value); err != nil {
		return nil, nil, models.NewError(models.KindInvalid, "invalid_request", "body is not valid JSON: %v", err)
	}
	return content, value, validateBody(schemaName, value)
}

// readBody decodes the JSON body and validates it against the OpenAPI schema schemaName.
func readBody[Body any](c *gin.Context, schemaName string, maxBytes int64) (Body, error) {
	var body Body
	content, _, err := readJSON(c, schemaName, maxBytes)
	if err != nil {
		return body, err
	}
	if err := schema.DecodeJSON(content, &body); err != nil {
		return body, models.NewError(models.KindInvalid, "invalid_request", "%v", err)
	}
	return body, nil
}

// readForm returns the fields of a URL-encoded body, validated against the OpenAPI schema schemaName.
func readForm(c *gin.Context, schemaName string) (url.Values, error) {
	content, err := readBytes(c, maxBodyBytes, newBodyTooLargeError(maxBodyBytes))
	if err != nil {
		return nil, err
	}
	form, err := url.ParseQuery(string(content))
	if err != nil {
		return nil, models.NewError(models.KindInvalid, "invalid_request", "body is not a URL-encoded form")
	}
	fields := map[string]any{}
	for name := range form {
		fields[name] = form.Get(name)
	}
	return form, validateBody(schemaName, fields)
}

// readBytes returns the body, or tooLargeError when it exceeds maxBytes.
func readBytes(c *gin.Context, maxBytes int64, tooLargeError error) ([]byte, error) {
	if c.Request.ContentLength > maxBytes {
		return nil, tooLargeError
	}
	content, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, tooLargeError
	}
	if err != nil {
		return nil, models.NewError(models.KindInvalid, "invalid_request", "body is incomplete")
	}
	return content, nil
}

func validateBody(schemaName string, value any) error {
	if err := schema.Validate(schemaName, "body", value); err != nil {
		return models.NewError(models.KindInvalid, "invalid_request", "%v", err)
	}
	return nil
}

func newBodyTooLargeError(maxBytes int64) error {
	return models.NewError(models.KindTooLarge, "body_too_large", "body exceeds %d bytes", maxBytes)
}

// handleJSON adapts a handler that takes a body of the OpenAPI schema schemaName and returns JSON.
func handleJSON[Body, Result any](schemaName string, handler func(c *gin.Context, body Body) (Result, error)) gin.HandlerFunc {
	return handle(func(c *gin.Context) error {
		body, err := readBody[Body](c, schemaName, maxBodyBytes)
		if err != nil {
			return err
		}
		result, err := handler(c, body)
		return respond(c, result, err)
	})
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
