package services

import (
	"errors"

	"github.com/nyaruka/phonenumbers"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/database"
	"evenkeel/backend/internal/models"
	"evenkeel/backend/internal/revocations"
	"evenkeel/backend/internal/schema"
)

const maxContactCount = 20

// applyContactWrite updates the invite for a contact record that is about to be stored, and sets the
// record's server-owned fields. A *models.Error rejects the record and leaves the invites unchanged.
func (i *Invites) applyContactWrite(queries *database.Queries, userID string, record *models.Record, source writeSource) error {
	invite, err := queries.FindInviteByContact(userID, record.ID)
	if err != nil {
		return err
	}
	if record.Deleted {
		return i.detachInvite(queries, invite)
	}
	contact, err := decodeData[api.ContactData](record)
	if err != nil {
		return err
	}
	if err := validateAddress(contact); err != nil {
		return err
	}
	if invite == nil || invite.AddressHash != hashAddress(contact.Address) {
		invite, err = i.replaceInvite(queries, invite, newInvite(userID, record.ID, hashAddress(contact.Address)), contact, source)
	} else if invite.QueuedUntilMs != nil {
		err = i.rescheduleInvite(queries, invite, contact)
	}
	if err != nil {
		return err
	}
	i.publishUpdate(queries, invite)
	return setDataFields(record, getContactServerFields(invite))
}

// replaceInvite gives a contact the invite for its new address. previous is nil for a new contact.
func (i *Invites) replaceInvite(queries *database.Queries, previous, invite *models.Invite, contact *api.ContactData, source writeSource) (*models.Invite, error) {
	if previous == nil {
		if err := checkContactCount(queries, invite.OwnerID); err != nil {
			return nil, err
		}
	}
	// This can consume a restored decline, so no rejection may follow a non-nil result.
	declinedInvite, err := findDeclinedInvite(queries, invite)
	if err != nil {
		return nil, err
	}
	shouldSend := declinedInvite == nil && source == sourceSync
	if shouldSend {
		if err := i.consumeInviteQuota(queries, invite.OwnerID); err != nil {
			return nil, err
		}
	}
	if err := i.detachInvite(queries, previous); err != nil {
		return nil, err
	}
	if declinedInvite != nil {
		declinedInvite.ContactID = invite.ContactID
		return declinedInvite, queries.SaveInvite(declinedInvite)
	}
	if err := linkAccountByEmail(queries, invite, contact.Address); err != nil {
		return nil, err
	}
	if shouldSend {
		return invite, i.enqueueInvite(queries, invite, contact)
	}
	return invite, queries.SaveInvite(invite)
}

// rescheduleInvite applies edited quiet hours to an invite that waits for them to end.
func (i *Invites) rescheduleInvite(queries *database.Queries, invite *models.Invite, contact *api.ContactData) error {
	dueAtMs, err := i.scheduleDelivery(queries, invite, contact)
	if err != nil {
		return err
	}
	return queries.RescheduleNotifications(invite.ID, models.NotificationInvite, dueAtMs)
}

// detachInvite revokes invite. A declined one stays, so that its address cannot be invited again.
func (i *Invites) detachInvite(queries *database.Queries, invite *models.Invite) error {
	if invite == nil {
		return nil
	}
	i.publishUpdate(queries, invite)
	if invite.State != stateDeclined {
		if err := i.Revocations.Append(revocations.Entry{Kind: revocations.InviteRevoked, ID: invite.ID}); err != nil {
			return err
		}
		return queries.DeleteInvite(invite)
	}
	invite.ContactID = nil
	return queries.SaveInvite(invite)
}

func (i *Invites) consumeInviteQuota(queries *database.Queries, userID string) error {
	err := inviteQuota.consume(queries, userID, i.Now())
	if refusal, isRefusal := errors.AsType[*models.Error](err); isRefusal {
		refusal.Code = "invite_limit"
	}
	return err
}

// findDeclinedInvite returns the detached invite with the address of invite, or nil when there is none.
// It refuses an address that a live contact has, so that one decision covers one address.
func findDeclinedInvite(queries *database.Queries, invite *models.Invite) (*models.Invite, error) {
	existing, err := queries.FindInviteByAddress(invite.OwnerID, invite.AddressHash)
	if existing != nil && existing.ContactID != nil {
		return nil, models.NewError(models.KindInvalid, "duplicate_contact", "data.address: another contact has this address")
	}
	if err != nil || existing != nil {
		return existing, err
	}
	return takeRestoredDecline(queries, invite)
}

func checkContactCount(queries *database.Queries, userID string) error {
	invites, err := queries.ListOwnedInvites(userID)
	if len(invites) >= maxContactCount {
		return models.NewError(models.KindInvalid, "contact_limit", "an account is limited to %d contacts", maxContactCount)
	}
	return err
}

// linkAccountByEmail lets the account that has the invited email receive the invite by push.
func linkAccountByEmail(queries *database.Queries, invite *models.Invite, address string) error {
	account, err := queries.FindAccountByEmail(normalizeEmail(address))
	if account != nil {
		invite.ContactUserID = &account.ID
	}
	return err
}

func validateAddress(contact *api.ContactData) error {
	if contact.Method == api.ContactDataMethodPush {
		if schema.Validate("EmailAddress", "data.address", contact.Address) != nil {
			return newInvalidRecordError("data.address: must be an email address when method is push")
		}
		return nil
	}
	number, err := phonenumbers.Parse(contact.Address, "")
	if err != nil || !phonenumbers.IsPossibleNumber(number) || phonenumbers.Format(number, phonenumbers.E164) != contact.Address {
		return newInvalidRecordError("data.address: must be an E.164 number when method is sms")
	}
	return nil
}

// hashAddress accepts an E.164 number too, which normalizeEmail leaves unchanged.
func hashAddress(address string) string {
	return computeDigest(normalizeEmail(address))
}
