package services

import (
	"context"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"evenkeel/backend/internal/database"
	"evenkeel/backend/internal/models"
)

const sessionLifetime = 60 * 24 * time.Hour

var errUnauthorized = models.NewError(models.KindUnauthorized, "unauthorized", "bearer token is missing, invalid, expired or revoked")

// Sessions issues, verifies and revokes bearer tokens. A token's jti claim names a session row.
type Sessions struct {
	Database *database.Database
	Secret   []byte
	Now      func() time.Time
}

// Authenticate returns the session that token names.
func (s *Sessions) Authenticate(ctx context.Context, token string) (*models.Session, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return s.Secret, nil }
	_, err := jwt.ParseWithClaims(token, &claims, getKey,
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithTimeFunc(s.Now), jwt.WithExpirationRequired())
	if err != nil {
		return nil, errUnauthorized
	}
	session, err := s.Database.Read(ctx).FindSession(claims.ID)
	if err == nil && session == nil {
		return nil, errUnauthorized
	}
	return session, err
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
	return s.Database.Write(ctx, func(queries *database.Queries) error { return queries.DeleteSession(session.ID) })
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
