package services

import (
	"context"
	"crypto/rand"
	"fmt"
	"time"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/database"
	"evenkeel/backend/internal/models"
)

const (
	stateNotInvited = api.ContactDataInviteStateNotInvited
	statePending    = api.ContactDataInviteStatePending
	stateAccepted   = api.ContactDataInviteStateAccepted
	stateDeclined   = api.ContactDataInviteStateDeclined
	stateRevoked    = api.ContactDataInviteStateRevoked
)

var (
	inviteQuota = quota{name: "invites", limit: 10, window: 24 * time.Hour}
	resendQuota = quota{name: "resends", limit: 1, window: 24 * time.Hour}

	errContactNotFound = models.NewError(models.KindNotFound, "not_found", "no synced contact has this id")
)

// Invites holds the member's side of an invite, and keeps the contact record in step with it.
type Invites struct {
	Database    *database.Database
	Sockets     Sockets
	Links       InviteLinks
	Revocations RevocationLog
	Now         func() time.Time
	// StartDelivery makes due notifications go out before the next sweep. It must not block.
	StartDelivery func()
}

// inviteDetails is an invite with what the member's records say about it.
type inviteDetails struct {
	*models.Invite
	contact    *api.ContactData
	memberName string
}

// Send resends a pending invite, or invites a contact that is notInvited or revoked.
func (i *Invites) Send(ctx context.Context, userID, contactID string) (*api.Record, error) {
	var record *models.Record
	err := i.Database.Write(ctx, func(queries *database.Queries) error {
		details, err := getOwnedInvite(queries, userID, contactID)
		if err != nil {
			return err
		}
		if details.Invite, err = i.prepareSend(queries, details.Invite, details.contact.Address); err != nil {
			return err
		}
		if err := i.enqueueInvite(queries, details.Invite, details.contact); err != nil {
			return err
		}
		if err := i.saveInvite(queries, details.Invite); err != nil {
			return err
		}
		record, err = queries.FindRecord(userID, models.RecordKey{Type: api.RecordTypeContact, ID: contactID})
		return err
	})
	if err != nil {
		return nil, err
	}
	return new(record.ToAPI()), nil
}

// GetShareLink returns a link for the member to pass on. It exists only when the server has no
// channel to the contact, because a member could otherwise accept in the contact's place.
func (i *Invites) GetShareLink(ctx context.Context, userID, contactID string) (*api.ShareLink, error) {
	details, err := getOwnedInvite(i.Database.Read(ctx), userID, contactID)
	if err != nil {
		return nil, err
	}
	if details.State == stateDeclined || !hasDelivery(details.Invite, api.InviteDeliveryRefused) {
		return nil, models.NewError(models.KindConflict, "share_link_unavailable", "a share link requires inviteDelivery=refused and an invite that is not declined")
	}
	url := i.Links.buildURL(details.ID, shareLink)
	return &api.ShareLink{URL: url, Message: buildContactMessage(models.NotificationInvite, details).formatBody(url)}, nil
}

// prepareSend applies the limits and returns the invite to send.
func (i *Invites) prepareSend(queries *database.Queries, invite *models.Invite, address string) (*models.Invite, error) {
	switch invite.State {
	case statePending:
		return invite, resendQuota.withSubject(invite.ID).consume(queries, invite.OwnerID, i.Now())
	case stateNotInvited, stateRevoked:
		if err := inviteQuota.consume(queries, invite.OwnerID, i.Now()); err != nil {
			return nil, err
		}
		// A new id keeps the links of a revoked invite invalid.
		replacement := newInvite(invite.OwnerID, *invite.ContactID, invite.AddressHash)
		if err := linkAccountByEmail(queries, replacement, address); err != nil {
			return nil, err
		}
		return replacement, queries.DeleteInvite(invite)
	default:
		return nil, models.NewError(models.KindConflict, "invite_answered", "inviteState is %s", invite.State)
	}
}

// enqueueInvite stores invite as pending, with one notification in place of any undelivered one.
func (i *Invites) enqueueInvite(queries *database.Queries, invite *models.Invite, contact *api.ContactData) error {
	invite.State, invite.InvitedAtMs = statePending, new(i.Now().UnixMilli())
	dueAtMs, err := i.scheduleDelivery(queries, invite, contact)
	if err != nil {
		return err
	}
	if err := queries.DeleteNotifications(invite.ID, models.NotificationInvite); err != nil {
		return err
	}
	return queries.CreateNotification(&models.Notification{InviteID: invite.ID, Kind: models.NotificationInvite, DueAtMs: dueAtMs})
}

// scheduleDelivery stores invite as sending or queued, and returns when its notification is due.
func (i *Invites) scheduleDelivery(queries *database.Queries, invite *models.Invite, contact *api.ContactData) (int64, error) {
	availableTime, err := getNextAvailableTime(getQuietHours(invite, contact), i.Now())
	if err != nil {
		return 0, err
	}
	if availableTime != nil {
		invite.Delivery, invite.QueuedUntilMs = new(api.InviteDeliveryQueued), new(availableTime.UnixMilli())
		return *invite.QueuedUntilMs, queries.SaveInvite(invite)
	}
	invite.Delivery, invite.QueuedUntilMs = new(api.InviteDeliverySending), nil
	queries.AfterCommit(i.StartDelivery)
	return i.Now().UnixMilli(), queries.SaveInvite(invite)
}

// saveInvite stores invite, mirrors it into the contact record and tells both sides.
func (i *Invites) saveInvite(queries *database.Queries, invite *models.Invite) error {
	if err := queries.SaveInvite(invite); err != nil || invite.ContactID == nil {
		return err
	}
	record, err := queries.FindRecord(invite.OwnerID, models.RecordKey{Type: api.RecordTypeContact, ID: *invite.ContactID})
	if err != nil {
		return err
	}
	i.publishUpdate(queries, invite)
	return saveDataFields(queries, record, getContactServerFields(invite))
}

// publishUpdate emits invite:update to both sides after the commit.
func (i *Invites) publishUpdate(queries *database.Queries, invite *models.Invite) {
	ownerID, contactID, contactUserID := invite.OwnerID, invite.ContactID, invite.ContactUserID
	queries.AfterCommit(func() {
		i.Sockets.EmitInviteUpdate(ownerID, api.InviteUpdateEvent{ContactID: contactID})
		if contactUserID != nil {
			i.Sockets.EmitInviteUpdate(*contactUserID, api.InviteUpdateEvent{InviteID: &invite.ID})
		}
	})
}

func newInvite(ownerID, contactID, addressHash string) *models.Invite {
	return &models.Invite{ID: rand.Text(), OwnerID: ownerID, ContactID: &contactID, AddressHash: addressHash, State: stateNotInvited}
}

func getContactServerFields(invite *models.Invite) map[string]any {
	fields := map[string]any{
		"inviteState":       invite.State,
		"invitedAt":         models.FormatOptionalInstant(invite.InvitedAtMs),
		"inviteDelivery":    invite.Delivery,
		"inviteQueuedUntil": models.FormatOptionalInstant(invite.QueuedUntilMs),
		"reminderCount":     invite.ReminderCount,
		"lastReminderAt":    models.FormatOptionalInstant(invite.LastReminderAtMs),
		"contactQuietHours": invite.ContactQuietHours,
		"contactUserId":     nil,
	}
	// Until the contact accepts, the member must not learn that the address has an account.
	if invite.State == stateAccepted {
		fields["contactUserId"] = invite.ContactUserID
	}
	return fields
}

func hasDelivery(invite *models.Invite, delivery api.InviteDelivery) bool {
	return invite.Delivery != nil && *invite.Delivery == delivery
}

// isOpenToContact reports whether invite exists for its contact.
func isOpenToContact(invite *models.Invite) bool {
	return invite != nil && invite.ContactID != nil && invite.State != stateNotInvited && invite.State != stateRevoked
}

func getOwnedInvite(queries *database.Queries, userID, contactID string) (*inviteDetails, error) {
	invite, err := queries.FindInviteByContact(userID, contactID)
	if err != nil {
		return nil, err
	}
	if invite == nil {
		return nil, errContactNotFound
	}
	return getInviteDetails(queries, invite)
}

func getInviteDetails(queries *database.Queries, invite *models.Invite) (*inviteDetails, error) {
	_, contact, err := findLiveRecord[api.ContactData](queries, invite.OwnerID, api.RecordTypeContact, *invite.ContactID)
	if err != nil {
		return nil, err
	}
	if contact == nil {
		return nil, fmt.Errorf("contact record is missing for inviteID=%s", invite.ID)
	}
	memberName, err := getMemberName(queries, invite.OwnerID)
	return &inviteDetails{Invite: invite, contact: contact, memberName: memberName}, err
}
