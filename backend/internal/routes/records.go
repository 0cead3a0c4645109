package routes

import (
	"github.com/gin-gonic/gin"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/models"
	"evenkeel/backend/internal/schema"
	"evenkeel/backend/internal/services"
)

func addRecordRoutes(member gin.IRouter, records *services.Records) {
	member.POST("/sync", handle(func(c *gin.Context) error {
		body, err := readSyncRequest(c)
		if err != nil {
			return err
		}
		response, err := records.Sync(c.Request.Context(), getUserID(c), body)
		return respond(c, response, err)
	}))

	byType := member.Group("/records/:type", handle(validateRecordType))

	byType.GET("", handle(func(c *gin.Context) error {
		var cursor *string
		if value, exists := c.GetQuery("cursor"); exists {
			cursor = &value
		}
		page, err := records.List(c.Request.Context(), getUserID(c), getRecordKey(c).Type, cursor)
		return respond(c, page, err)
	}))

	byType.GET("/:id", handle(func(c *gin.Context) error {
		record, err := records.Get(c.Request.Context(), getUserID(c), getRecordKey(c))
		return respond(c, record, err)
	}))

	byType.PUT("/:id", handle(func(c *gin.Context) error {
		body, err := readBody[api.UnvalidatedRecord](c, "UnvalidatedRecord", maxRecordBodyBytes)
		if err != nil {
			return err
		}
		record, err := records.Put(c.Request.Context(), getUserID(c), getRecordKey(c), body)
		return respond(c, record, err)
	}))
}

// readSyncRequest reuses the value that was validated, because decoding dominates the cost of a batch.
func readSyncRequest(c *gin.Context) (api.SyncRequest, error) {
	var request api.SyncRequest
	_, value, err := readJSON(c, "SyncRequest", maxRecordBodyBytes)
	if err != nil {
		return request, err
	}
	// The schema guarantees these types.
	body := value.(map[string]any)
	if cursor, hasCursor := body["cursor"].(string); hasCursor {
		request.Cursor = &cursor
	}
	for _, record := range body["records"].([]any) {
		request.Records = append(request.Records, record.(map[string]any))
	}
	return request, nil
}

func validateRecordType(c *gin.Context) error {
	if err := schema.Validate("RecordType", "type", c.Param("type")); err != nil {
		return models.NewError(models.KindInvalid, "invalid_request", "%v", err)
	}
	return nil
}

func getRecordKey(c *gin.Context) models.RecordKey {
	return models.RecordKey{Type: api.RecordType(c.Param("type")), ID: c.Param("id")}
}
