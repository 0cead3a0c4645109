package services

import (
	"cmp"

	"evenkeel/backend/internal/database"
	"evenkeel/backend/internal/models"
)

var errInviteNotFound = models.NewError(models.KindNotFound, "not_found", "invite is unknown or revoked")

// InviteCredential proves access to one invite: either a link's Token, or a signed-in UserID with InviteID.
type InviteCredential struct {
	Token    string
	UserID   string
	InviteID string
}

// inviteAccess is an invite with what the caller may do to it.
type inviteAccess struct {
	*models.Invite
	// isAddressVerified is false when the caller's only proof is the share link, which the member also has.
	isAddressVerified bool
}

func (a inviteAccess) canAccept() bool {
	return a.State == statePending || (a.State == stateDeclined && a.isAddressVerified)
}

func (i *Invites) resolveCredential(queries *database.Queries, credential InviteCredential) (inviteAccess, error) {
	if credential.UserID == "" {
		return i.resolveToken(queries, credential.Token)
	}
	accesses, err := listAccessibleInvites(queries, credential.UserID)
	for _, access := range accesses {
		if access.ID == credential.InviteID {
			return access, nil
		}
	}
	return inviteAccess{}, cmp.Or(err, error(errInviteNotFound))
}

func (i *Invites) resolveToken(queries *database.Queries, token string) (inviteAccess, error) {
	inviteID, kind, isValid := i.Links.parseToken(token)
	if !isValid {
		return inviteAccess{}, errInviteNotFound
	}
	invite, err := queries.FindInvite(inviteID)
	if !isOpenToContact(invite) {
		return inviteAccess{}, cmp.Or(err, error(errInviteNotFound))
	}
	return inviteAccess{Invite: invite, isAddressVerified: kind == privateLink}, nil
}

func listAccessibleInvites(queries *database.Queries, userID string) ([]inviteAccess, error) {
	account, err := queries.FindAccount(userID)
	if err != nil || account == nil {
		return nil, err
	}
	emailHash := hashAddress(account.Email)
	invites, err := queries.ListReceivedInvites(userID, emailHash)
	var accesses []inviteAccess
	for _, invite := range invites {
		if isOpenToContact(invite) {
			accesses = append(accesses, inviteAccess{Invite: invite, isAddressVerified: invite.AddressHash == emailHash || !invite.IsClaimedByShareLink})
		}
	}
	return accesses, err
}
