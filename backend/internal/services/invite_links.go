package services

import (
	"crypto/hmac"
	"strings"
)

// linkKind says who was given a link, and so what it may do.
type linkKind string

const (
	// privateLink goes only to the contact's address.
	privateLink linkKind = "privateInviteLink"
	// shareLink goes to the member, so it cannot undo a contact's decision.
	shareLink linkKind = "shareInviteLink"
)

// signatureLength keeps 132 bits of the HMAC, so that a link fits in a text message.
const signatureLength = 22

// InviteLinks builds and verifies links. A token is an invite id and its HMAC; none is stored.
type InviteLinks struct {
	PublicURL string
	Secret    []byte
}

func (l InviteLinks) buildURL(inviteID string, kind linkKind) string {
	return strings.TrimSuffix(l.PublicURL, "/") + "/invites/" + l.buildToken(inviteID, kind)
}

func (l InviteLinks) buildToken(inviteID string, kind linkKind) string {
	return inviteID + computeKeyedHash(l.Secret, string(kind), inviteID)[:signatureLength]
}

func (l InviteLinks) parseToken(token string) (inviteID string, kind linkKind, isValid bool) {
	inviteID = token[:max(0, len(token)-signatureLength)]
	for _, kind := range []linkKind{privateLink, shareLink} {
		if hmac.Equal([]byte(token), []byte(l.buildToken(inviteID, kind))) {
			return inviteID, kind, true
		}
	}
	return "", "", false
}
