package testserver

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/require"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/schema"
)

var getDocumentRouter = sync.OnceValues(func() (routers.Router, error) { return legacy.NewRouter(schema.Document) })

// requireDocumentedResponse checks the status, and a JSON body, of any request that openapi.yaml describes.
func requireDocumentedResponse(t testing.TB, request *http.Request, recorder *httptest.ResponseRecorder) {
	t.Helper()
	router, err := getDocumentRouter()
	require.NoError(t, err)
	route, pathParameters, err := router.FindRoute(request)
	if err != nil {
		return
	}
	isJSON := strings.HasPrefix(recorder.Header().Get("Content-Type"), "application/json")
	require.NoError(t, openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route, PathParams: pathParameters},
		Status:                 recorder.Code,
		Header:                 recorder.Header(),
		Body:                   io.NopCloser(strings.NewReader(recorder.Body.String())),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true, ExcludeResponseBody: !isJSON},
	}))
}

// requireValidData returns the data of a live record, which must match the schema of its type.
func requireValidData(t testing.TB, record api.Record) map[string]any {
	t.Helper()
	var data map[string]any
	require.NoError(t, json.Unmarshal(record.Data, &data))
	require.NoError(t, schema.Validate(schema.RecordRules[record.Type].SchemaName, "data", data))
	return data
}
