package services

import (
	"encoding/json"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeel/backend/api"
)

// The app's tests read the same file.
func TestQuietHoursCases(t *testing.T) {
	content, err := os.ReadFile("testdata/quiet-hours-cases.json")
	require.NoError(t, err)
	var testCases []struct {
		api.QuietHours
		Name                string
		Now                 time.Time
		ExpectedAvailableAt *time.Time
	}
	require.NoError(t, json.Unmarshal(content, &testCases))
	require.NotEmpty(t, testCases)
	for _, testCase := range testCases {
		t.Run(testCase.Name, func(t *testing.T) {
			actualTime, err := getNextAvailableTime(testCase.QuietHours, testCase.Now)
			require.NoError(t, err)
			if actualTime != nil {
				actualTime = new(actualTime.UTC())
			}
			assert.Equal(t, testCase.ExpectedAvailableAt, actualTime)
		})
	}
}
