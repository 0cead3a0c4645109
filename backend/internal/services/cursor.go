package services

import (
	"strconv"
	"strings"

	"evenkeel/backend/internal/database"
	"evenkeel/backend/internal/models"
)

var errCursorInvalid = models.NewError(models.KindConflict, "cursor_invalid", "cursor was not issued by this database; upload all records and pull with cursor=null")

func formatCursor(epoch string, sequence int64) string {
	return epoch + "." + strconv.FormatInt(sequence, 10)
}

// resolveCursor returns the sequence that cursor names. A nil cursor names the beginning.
func resolveCursor(queries *database.Queries, epoch, userID string, cursor *string) (int64, error) {
	if cursor == nil {
		return 0, nil
	}
	sequenceText, hasEpoch := strings.CutPrefix(*cursor, epoch+".")
	sequence, err := strconv.ParseInt(sequenceText, 10, 64)
	if !hasEpoch || err != nil {
		return 0, errCursorInvalid
	}
	lastSequence, err := queries.GetLastSequence(userID)
	if err == nil && (sequence < 0 || sequence > lastSequence) {
		return 0, errCursorInvalid
	}
	return sequence, err
}
