package services

import (
	"context"
	"slices"
	"time"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/database"
	"evenkeel/backend/internal/models"
)

const (
	visibleRequestWindow   = 7 * 24 * time.Hour
	maxVisibleRequestCount = 10
)

// ReceivedInvites holds the contact's side of an invite, for the app and for the web page.
type ReceivedInvites struct {
	Invites *Invites
}

// InvitePage is what the web page shows.
type InvitePage struct {
	api.ReceivedInvite
	CanSetQuietHours bool
	// EffectiveQuietHours are the contact's own, otherwise those that the member entered for them.
	EffectiveQuietHours api.QuietHours
}

// List returns the invites that userID claimed or that name its email.
func (r *ReceivedInvites) List(ctx context.Context, userID string) (*api.ReceivedInviteList, error) {
	queries := r.Invites.Database.Read(ctx)
	accesses, err := listAccessibleInvites(queries, userID)
	if err != nil {
		return nil, err
	}
	list := &api.ReceivedInviteList{Invites: []api.ReceivedInvite{}}
	for _, access := range accesses {
		page, err := r.describe(queries, access)
		if err != nil {
			return nil, err
		}
		list.Invites = append(list.Invites, page.ReceivedInvite)
	}
	return list, nil
}

// GetPage returns the invite of a link. It changes nothing.
func (r *ReceivedInvites) GetPage(ctx context.Context, token string) (*InvitePage, error) {
	queries := r.Invites.Database.Read(ctx)
	access, err := r.Invites.resolveToken(queries, token)
	if err != nil {
		return nil, err
	}
	return r.describe(queries, access)
}

// Claim links the invite of token to userID. A share link cannot take it from another account.
func (r *ReceivedInvites) Claim(ctx context.Context, userID, token string) (*api.ReceivedInvite, error) {
	return r.update(ctx, InviteCredential{Token: token}, func(_ *database.Queries, access inviteAccess) error {
		switch {
		case access.isAddressVerified:
			access.ContactUserID, access.IsClaimedByShareLink = &userID, false
		case access.OwnerID == userID:
			return models.NewError(models.KindConflict, "own_invite", "a member cannot claim their own share link")
		case access.ContactUserID == nil:
			access.ContactUserID, access.IsClaimedByShareLink = &userID, true
		case *access.ContactUserID != userID:
			return errInviteNotFound
		}
		return nil
	})
}

// Respond applies the contact's decision. Repeating a decision changes nothing.
func (r *ReceivedInvites) Respond(ctx context.Context, credential InviteCredential, action api.InviteAction) (*api.ReceivedInvite, error) {
	return r.update(ctx, credential, func(_ *database.Queries, access inviteAccess) error {
		previousState := access.State
		switch {
		case action != api.InviteActionAccept:
			access.State = stateDeclined
		case access.canAccept():
			access.State = stateAccepted
		case access.State != stateAccepted:
			return models.NewError(models.KindConflict, "invite_closed", "a share link cannot reopen a declined invite")
		}
		// An answered invite is no longer delivered.
		if access.QueuedUntilMs != nil || hasDelivery(access.Invite, api.InviteDeliverySending) {
			access.Delivery, access.QueuedUntilMs = nil, nil
		}
		return r.Invites.logConsentChange(access.Invite, previousState)
	})
}

// SetQuietHours stores hours that replace the member's. It needs a private link or an account.
func (r *ReceivedInvites) SetQuietHours(ctx context.Context, credential InviteCredential, hours api.QuietHours) (*api.ReceivedInvite, error) {
	return r.update(ctx, credential, func(_ *database.Queries, access inviteAccess) error {
		if credential.UserID == "" && !access.isAddressVerified {
			return models.NewError(models.KindForbidden, "forbidden", "a share link cannot set quiet hours")
		}
		access.ContactQuietHours = &hours
		return nil
	})
}

// Answer stores the contact's answer in the member's supportRequest record.
func (r *ReceivedInvites) Answer(ctx context.Context, credential InviteCredential, requestID string, answer api.SupportAnswer) (*api.ReceivedInvite, error) {
	return r.update(ctx, credential, func(queries *database.Queries, access inviteAccess) error {
		records, err := r.listVisibleRequests(queries, access.Invite)
		if err != nil {
			return err
		}
		index := slices.IndexFunc(records, func(record *models.Record) bool { return record.ID == requestID })
		if index < 0 {
			return models.NewError(models.KindNotFound, "not_found", "this invite has no open request with this requestId")
		}
		now := r.Invites.Now()
		records[index].UpdatedAtMs = getNextTimestampMs(records[index], now)
		return saveDataFields(queries, records[index], map[string]any{"answer": answer, "answeredAt": models.FormatInstant(now)})
	})
}

// update applies change to the invite of credential, stores it and returns the result.
func (r *ReceivedInvites) update(ctx context.Context, credential InviteCredential, change func(*database.Queries, inviteAccess) error) (*api.ReceivedInvite, error) {
	var page *InvitePage
	err := r.Invites.Database.Write(ctx, func(queries *database.Queries) error {
		access, err := r.Invites.resolveCredential(queries, credential)
		if err != nil {
			return err
		}
		if err := change(queries, access); err != nil {
			return err
		}
		if err := r.Invites.saveInvite(queries, access.Invite); err != nil {
			return err
		}
		page, err = r.describe(queries, access)
		return err
	})
	if err != nil {
		return nil, err
	}
	return &page.ReceivedInvite, nil
}

func (r *ReceivedInvites) describe(queries *database.Queries, access inviteAccess) (*InvitePage, error) {
	details, err := getInviteDetails(queries, access.Invite)
	if err != nil {
		return nil, err
	}
	requests, err := r.describeRequests(queries, access.Invite)
	return &InvitePage{
		ReceivedInvite: api.ReceivedInvite{
			ID:         access.ID,
			MemberName: details.memberName,
			Role:       api.ReceivedInviteRole(details.contact.Role),
			State:      api.ReceivedInviteState(access.State),
			CanAccept:  access.canAccept(),
			QuietHours: access.ContactQuietHours,
			Requests:   requests,
		},
		CanSetQuietHours:    access.isAddressVerified,
		EffectiveQuietHours: getQuietHours(access.Invite, details.contact),
	}, err
}

func (r *ReceivedInvites) describeRequests(queries *database.Queries, invite *models.Invite) ([]api.ReceivedRequest, error) {
	records, err := r.listVisibleRequests(queries, invite)
	if err != nil {
		return nil, err
	}
	requests := make([]api.ReceivedRequest, len(records))
	for index, record := range records {
		data, err := decodeData[api.SupportRequestData](record)
		if err != nil {
			return nil, err
		}
		requests[index] = api.ReceivedRequest{ID: record.ID, Message: data.Message, At: data.At, Answer: (*api.SupportAnswer)(data.Answer)}
	}
	return requests, nil
}

func (r *ReceivedInvites) listVisibleRequests(queries *database.Queries, invite *models.Invite) ([]*models.Record, error) {
	if invite.State != stateAccepted {
		return nil, nil
	}
	return queries.ListSupportRequestRecords(invite, r.Invites.Now().Add(-visibleRequestWindow).UnixMilli(), maxVisibleRequestCount)
}
