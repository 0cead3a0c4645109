package services

import (
	"time"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/models"
)

// getQuietHours returns the hours that the contact set, otherwise those that the member set.
func getQuietHours(invite *models.Invite, contact *api.ContactData) api.QuietHours {
	if invite.ContactQuietHours != nil {
		return *invite.ContactQuietHours
	}
	if contact.QuietStart == nil || contact.QuietEnd == nil {
		return api.QuietHours{Timezone: contact.Timezone}
	}
	return api.QuietHours{QuietStart: *contact.QuietStart, QuietEnd: *contact.QuietEnd, Timezone: contact.Timezone}
}

// getNextAvailableTime returns the first minute outside hours, or nil when now is outside them.
func getNextAvailableTime(hours api.QuietHours, now time.Time) (*time.Time, error) {
	location, err := time.LoadLocation(hours.Timezone)
	if err != nil || !isQuiet(hours, now.In(location)) {
		return nil, err
	}
	// Reading the wall clock at each minute needs no special case for a DST gap or overlap.
	candidate := now.In(location).Truncate(time.Minute)
	for isQuiet(hours, candidate) {
		candidate = candidate.Add(time.Minute)
	}
	return &candidate, nil
}

// isQuiet compares HH:mm strings, whose lexical order is their chronological order.
func isQuiet(hours api.QuietHours, localTime time.Time) bool {
	wallClock := localTime.Format("15:04")
	if hours.QuietStart <= hours.QuietEnd {
		return wallClock >= hours.QuietStart && wallClock < hours.QuietEnd
	}
	return wallClock >= hours.QuietStart || wallClock < hours.QuietEnd
}
