package services

import (
	"context"
	"log/slog"
	"time"

	"evenkeel/backend/internal/database"
	"evenkeel/backend/internal/models"
	"evenkeel/backend/internal/revocations"
)

// fileCleanupDelay exceeds storeTimeout, so that the cleanup also finds an upload that was in flight.
const fileCleanupDelay = 5 * time.Minute

// AccountDeletion removes an account with everything that it owns.
type AccountDeletion struct {
	Database *database.Database
	SignIn   *SignIn
	Invites  *Invites
	Files    *StoredFiles
	Sockets  Sockets
	Logger   *slog.Logger
	Now      func() time.Time
}

// Delete removes every row and stored file of userID. Only a hash of the id remains.
func (d *AccountDeletion) Delete(ctx context.Context, userID string) error {
	deleted := &models.DeletedAccount{IDHash: computeDigest(userID), FileCleanupAtMs: new(d.Now().Add(fileCleanupDelay).UnixMilli())}
	err := d.Database.Write(ctx, func(queries *database.Queries) error {
		account, err := queries.FindAccount(userID)
		if err != nil || account == nil {
			return err
		}
		if err := d.logDeletion(queries, account); err != nil {
			return err
		}
		if err := d.deleteRows(queries, account); err != nil {
			return err
		}
		return queries.SaveDeletedAccount(deleted)
	})
	if err != nil {
		return err
	}
	d.Sockets.DisconnectUser(userID)
	if err := d.Files.deleteAccountFiles(context.WithoutCancel(ctx), deleted.IDHash); err != nil {
		d.Logger.Error("deleting an account's files failed; CleanUpFiles retries", "error", err)
	}
	return nil
}

// CleanUpFiles deletes any file that a recently deleted account still has in the object store.
func (d *AccountDeletion) CleanUpFiles(ctx context.Context) error {
	accounts, err := d.Database.Read(ctx).ListDueFileCleanups(d.Now().UnixMilli())
	if err != nil {
		return err
	}
	for _, account := range accounts {
		if err := d.Files.deleteAccountFiles(ctx, account.IDHash); err != nil {
			return err
		}
		account.FileCleanupAtMs = nil
		if err := d.Database.Write(ctx, func(queries *database.Queries) error { return queries.SaveDeletedAccount(account) }); err != nil {
			return err
		}
	}
	return nil
}

// logDeletion also logs each invite that the deletion revokes, because a backup can hold the invite
// without its link to account.
func (d *AccountDeletion) logDeletion(queries *database.Queries, account *models.Account) error {
	invites, err := queries.ListReceivedInvites(account.ID, hashAddress(account.Email))
	if err != nil {
		return err
	}
	for _, invite := range invites {
		if isRevocable(invite) {
			if err := d.Invites.Revocations.Append(revocations.Entry{Kind: revocations.InviteRevoked, ID: invite.ID}); err != nil {
				return err
			}
		}
	}
	return d.Invites.Revocations.Append(revocations.Entry{Kind: revocations.AccountDeleted, ID: computeDigest(account.ID)})
}

func (d *AccountDeletion) deleteRows(queries *database.Queries, account *models.Account) error {
	if err := d.revokeInvites(queries, account); err != nil {
		return err
	}
	if err := queries.DeleteSignInCodesByEmail(d.SignIn.hashEmail(account.Email)); err != nil {
		return err
	}
	return queries.DeleteAccount(account)
}

// revokeInvites ends the invites in both directions. A declined one keeps blocking its member.
func (d *AccountDeletion) revokeInvites(queries *database.Queries, account *models.Account) error {
	ownedInvites, err := queries.ListOwnedInvites(account.ID)
	if err != nil {
		return err
	}
	// These rows are deleted with the account.
	for _, invite := range ownedInvites {
		d.Invites.publishUpdate(queries, invite)
	}
	receivedInvites, err := queries.ListReceivedInvites(account.ID, hashAddress(account.Email))
	if err != nil {
		return err
	}
	for _, invite := range receivedInvites {
		if isRevocable(invite) {
			invite.State, invite.Delivery, invite.QueuedUntilMs = stateRevoked, nil, nil
		}
		invite.ContactUserID, invite.IsClaimedByShareLink, invite.ContactQuietHours = nil, false, nil
		if err := d.Invites.saveInvite(queries, invite); err != nil {
			return err
		}
	}
	return nil
}

func isRevocable(invite *models.Invite) bool {
	return invite.State == statePending || invite.State == stateAccepted
}
