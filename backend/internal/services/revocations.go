package services

import (
	"context"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/database"
	"evenkeel/backend/internal/models"
	"evenkeel/backend/internal/revocations"
)

// RevocationLog records what a restore must reapply. An entry is appended before its change commits.
type RevocationLog interface {
	Append(entry revocations.Entry) error
}

func computeConsentKey(invite *models.Invite) string {
	return computeDigest(invite.OwnerID + " " + invite.AddressHash)
}

// logConsentChange logs a change of invite.State to or from declined.
func (i *Invites) logConsentChange(invite *models.Invite, previousState api.ContactDataInviteState) error {
	entry := revocations.Entry{ID: invite.ID, ConsentKey: computeConsentKey(invite)}
	switch {
	case invite.State == previousState:
		return nil
	case invite.State == stateDeclined:
		entry.Kind = revocations.InviteDeclined
	case previousState == stateDeclined:
		entry.Kind = revocations.InviteReopened
	default:
		return nil
	}
	return i.Revocations.Append(entry)
}

// takeRestoredDecline returns a declined invite for the address of invite when that address declined
// after the restored backup was made, and otherwise nil. The contact's link works for it again.
func takeRestoredDecline(queries *database.Queries, invite *models.Invite) (*models.Invite, error) {
	decline, err := queries.TakeRestoredDecline(computeConsentKey(invite))
	if decline == nil {
		return nil, err
	}
	return &models.Invite{ID: decline.InviteID, OwnerID: invite.OwnerID, AddressHash: invite.AddressHash, State: stateDeclined}, err
}

// PrepareRestoredDatabase makes a copy of a backup safe to serve: it invalidates every cursor and
// session, and reapplies entries.
func (d *AccountDeletion) PrepareRestoredDatabase(ctx context.Context, entries []revocations.Entry) error {
	deletedIDHashes, revokedInviteIDs, declinedInviteIDsByKey := map[string]bool{}, map[string]bool{}, map[string]string{}
	for _, entry := range entries {
		switch entry.Kind {
		case revocations.AccountDeleted:
			deletedIDHashes[entry.ID] = true
		case revocations.InviteRevoked:
			revokedInviteIDs[entry.ID] = true
		case revocations.InviteDeclined:
			declinedInviteIDsByKey[entry.ConsentKey] = entry.ID
		case revocations.InviteReopened:
			delete(declinedInviteIDsByKey, entry.ConsentKey)
		}
	}
	return d.Database.Write(ctx, func(queries *database.Queries) error {
		if err := queries.CheckIntegrity(); err != nil {
			return err
		}
		if err := queries.ReplaceEpoch(); err != nil {
			return err
		}
		if err := queries.DeleteAllSessions(); err != nil {
			return err
		}
		if err := d.Invites.reapplyWithdrawals(queries, revokedInviteIDs, declinedInviteIDsByKey); err != nil {
			return err
		}
		return d.reapplyDeletions(queries, deletedIDHashes)
	})
}

func (i *Invites) reapplyWithdrawals(queries *database.Queries, revokedInviteIDs map[string]bool, declinedInviteIDsByKey map[string]string) error {
	invites, err := queries.ListAllInvites()
	if err != nil {
		return err
	}
	for _, invite := range invites {
		consentKey := computeConsentKey(invite)
		switch {
		case declinedInviteIDsByKey[consentKey] != "":
			invite.State = stateDeclined
			delete(declinedInviteIDsByKey, consentKey)
		case revokedInviteIDs[invite.ID]:
			invite.State = stateRevoked
		default:
			continue
		}
		invite.Delivery, invite.QueuedUntilMs = nil, nil
		if err := i.saveInvite(queries, invite); err != nil {
			return err
		}
	}
	// The remaining declines wait for a phone to upload their contacts.
	for consentKey, inviteID := range declinedInviteIDsByKey {
		if err := queries.SaveRestoredDecline(&models.RestoredDecline{ConsentKey: consentKey, InviteID: inviteID}); err != nil {
			return err
		}
	}
	return nil
}

func (d *AccountDeletion) reapplyDeletions(queries *database.Queries, deletedIDHashes map[string]bool) error {
	accounts, err := queries.ListAllAccounts()
	if err != nil {
		return err
	}
	for _, account := range accounts {
		if deletedIDHashes[computeDigest(account.ID)] {
			if err := d.deleteRows(queries, account); err != nil {
				return err
			}
		}
	}
	for idHash := range deletedIDHashes {
		if err := queries.SaveDeletedAccount(&models.DeletedAccount{IDHash: idHash, FileCleanupAtMs: new(d.Now().UnixMilli())}); err != nil {
			return err
		}
	}
	return nil
}
