package services

import (
	"slices"
	"strings"
	"time"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/companion"
	"evenkeel/backend/internal/database"
	"evenkeel/backend/internal/models"
)

const (
	replyIDSuffix           = ":reply"
	historyWindow           = 24 * time.Hour
	maxHistoryExchangeCount = 5
)

func getReplyKey(messageID string) models.RecordKey {
	return models.RecordKey{Type: api.RecordTypeCompanionMessage, ID: messageID + replyIDSuffix}
}

// findReply returns the live reply to messageID. isDeleted is true when the message or its reply is a tombstone.
func findReply(queries *database.Queries, userID, messageID string) (reply *models.Record, isDeleted bool, err error) {
	replyKey := getReplyKey(messageID)
	records, err := queries.FindRecords(userID, []models.RecordKey{{Type: api.RecordTypeCompanionMessage, ID: messageID}, replyKey})
	for _, record := range records {
		if record.Deleted {
			return nil, true, nil
		}
	}
	return records[replyKey], false, err
}

// listHistory returns the latest exchanges, oldest first. A message without a reply is left out,
// because it may hold crisis text that only the model noticed.
func listHistory(queries *database.Queries, userID string, now time.Time) ([]companion.Message, error) {
	replies, err := queries.ListLatestRecords(userID, api.RecordTypeCompanionMessage, replyIDSuffix, now.Add(-historyWindow).UnixMilli(), maxHistoryExchangeCount)
	if err != nil {
		return nil, err
	}
	var history []companion.Message
	for _, record := range slices.Backward(replies) {
		reply, err := decodeData[api.CompanionMessageData](record)
		if err != nil {
			return nil, err
		}
		_, message, err := findLiveRecord[api.CompanionMessageData](queries, userID, record.Type, strings.TrimSuffix(record.ID, replyIDSuffix))
		if err != nil {
			return nil, err
		}
		// A client can write any companionMessage, so both texts are checked again.
		if message != nil && !companion.MatchesCrisisPhrase(message.Text) && !companion.MatchesCrisisPhrase(reply.Text) {
			history = append(history, companion.Message{Role: companion.RoleUser, Text: message.Text}, companion.Message{Role: companion.RoleAlly, Text: reply.Text})
		}
	}
	return history, nil
}

// deleteOrphanedReplies deletes the reply to each deleted message among writtenRecords.
// The phone that deleted the message may never have received that reply.
func deleteOrphanedReplies(queries *database.Queries, userID string, writtenRecords []*models.Record) error {
	var replyKeys []models.RecordKey
	for _, record := range writtenRecords {
		if record.Type == api.RecordTypeCompanionMessage && record.Deleted {
			replyKeys = append(replyKeys, getReplyKey(record.ID))
		}
	}
	replies, err := queries.FindRecords(userID, replyKeys)
	if err != nil {
		return err
	}
	var tombstones []*models.Record
	for key, reply := range replies {
		if !reply.Deleted {
			tombstones = append(tombstones, &models.Record{Type: key.Type, ID: key.ID, UpdatedAtMs: reply.UpdatedAtMs + 1, Deleted: true})
		}
	}
	return queries.SaveRecords(userID, tombstones)
}
