package services

import (
	"context"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/database"
	"evenkeel/backend/internal/models"
)

const sessionLifetime = 60 * 24 * time.Hour

var errUnauthorized = models.NewError(models.KindUnauthorized, "unauthorized", "bearer token is missing, invalid, expired or revoked")

// Sessions issues, verifies and revokes bearer tokens. A token's jti claim names a session row.
type Sessions struct {
	Database *database.Database
	Sockets  Sockets
	Secret   []byte
	Now      func() time.Time
}

// Authenticate returns the session that token names.
func (s *Sessions) Authenticate(ctx context.Context, token string) (*models.Session, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return s.Secret, nil }
	// The expiry is checked after the signature, because an expired token must still learn of a deletion.
	_, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithoutClaimsValidation())
	if err != nil {
		return nil, errUnauthorized
	}
	queries := s.Database.Read(ctx)
	session, err := queries.FindSession(claims.ID)
	if err != nil {
		return nil, err
	}
	if session == nil {
		return nil, getMissingSessionError(queries, claims.Subject)
	}
	if jwt.NewValidator(jwt.WithTimeFunc(s.Now), jwt.WithExpirationRequired()).Validate(claims) != nil {
		return nil, errUnauthorized
	}
	return session, nil
}

// getMissingSessionError reports a deletion only when one is on record. A phone erases its copy on
// that error, and a database restored from a backup can lack an account that is still in use.
func getMissingSessionError(queries *database.Queries, userID string) error {
	deletedAccount, err := queries.FindDeletedAccount(computeDigest(userID))
	switch {
	case err != nil:
		return err
	case deletedAccount != nil:
		return models.NewError(models.KindGone, "account_deleted", "the account of this token was deleted")
	default:
		return errUnauthorized
	}
}

// Renew extends session by sessionLifetime from now and returns a new token for it.
func (s *Sessions) Renew(ctx context.Context, session *models.Session) (string, error) {
	session.ExpiresAtMs = s.Now().Add(sessionLifetime).UnixMilli()
	if err := s.Database.Write(ctx, func(queries *database.Queries) error { return queries.UpdateSessionExpiry(session) }); err != nil {
		return "", err
	}
	return s.signToken(session)
}

// Revoke invalidates every token of session.
func (s *Sessions) Revoke(ctx context.Context, session *models.Session) error {
	return s.Database.Write(ctx, func(queries *database.Queries) error {
		queries.AfterCommit(func() { s.Sockets.DisconnectSession(session.ID) })
		return queries.DeleteSession(session.ID)
	})
}

// RegisterDevice stores the push token of session. It is deleted with the session.
func (s *Sessions) RegisterDevice(ctx context.Context, session *models.Session, request api.DeviceRequest) error {
	device := &models.Device{SessionID: session.ID, Platform: request.Platform, Token: request.Token}
	return s.Database.Write(ctx, func(queries *database.Queries) error { return queries.SaveDevice(device) })
}

// UnregisterDevice deletes the push token of session.
func (s *Sessions) UnregisterDevice(ctx context.Context, session *models.Session) error {
	return s.Database.Write(ctx, func(queries *database.Queries) error { return queries.DeleteSessionDevice(session.ID) })
}

// DeleteExpired deletes the sessions whose tokens have all expired.
func (s *Sessions) DeleteExpired(ctx context.Context) error {
	return s.Database.Write(ctx, func(queries *database.Queries) error { return queries.DeleteExpiredSessions(s.Now().UnixMilli()) })
}

func (s *Sessions) create(queries *database.Queries, userID string) (string, error) {
	session := &models.Session{ID: uuid.NewString(), UserID: userID, ExpiresAtMs: s.Now().Add(sessionLifetime).UnixMilli()}
	if err := queries.CreateSession(session); err != nil {
		return "", err
	}
	return s.signToken(session)
}

func (s *Sessions) signToken(session *models.Session) (string, error) {
	claims := jwt.RegisteredClaims{ID: session.ID, Subject: session.UserID, ExpiresAt: jwt.NewNumericDate(time.UnixMilli(session.ExpiresAtMs))}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.Secret)
}
