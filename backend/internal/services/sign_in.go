package services

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"errors"
	"fmt"
	"log/slog"
	"math/big"
	"strings"
	"time"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/database"
	"evenkeel/backend/internal/mail"
	"evenkeel/backend/internal/models"
)

const (
	codeLifetime        = 10 * time.Minute
	codeRequestWindow   = time.Hour
	maxCodeRequestCount = 5
	maxCodeAttemptCount = 5
)

const signInMailBody = `Your Evenkeel sign-in code is %s

It works once, for the next 10 minutes.
If you did not ask for it, you can ignore this email.
`

// Mailer sends one email.
type Mailer interface {
	Send(ctx context.Context, message mail.Message) error
}

// SignIn exchanges an emailed one-time code for a session.
type SignIn struct {
	Database     *database.Database
	Sessions     *Sessions
	Mailer       Mailer
	Logger       *slog.Logger
	Secret       []byte
	Now          func() time.Time
	GenerateCode func(email string) string
}

// GenerateRandomCode returns 6 uniformly random digits.
func GenerateRandomCode(string) string {
	// rand.Reader never returns an error.
	number, _ := rand.Int(rand.Reader, big.NewInt(1_000_000))
	return fmt.Sprintf("%06d", number)
}

// RequestCode emails a new code, which replaces earlier ones for that address.
func (s *SignIn) RequestCode(ctx context.Context, email string) error {
	email = normalizeEmail(email)
	code := s.GenerateCode(email)
	row := &models.SignInCode{EmailHash: s.hashEmail(email), CodeHash: s.hashCode(email, code), CreatedAtMs: s.Now().UnixMilli()}
	if err := s.Database.Write(ctx, func(queries *database.Queries) error { return s.storeCode(queries, row) }); err != nil {
		return err
	}
	message := mail.Message{To: email, Kind: "signInCode", Subject: "Your Evenkeel sign-in code", Body: fmt.Sprintf(signInMailBody, code)}
	// A dropped connection must not delete a code that the mail server accepts.
	if err := s.Mailer.Send(context.WithoutCancel(ctx), message); err != nil {
		s.Logger.Error("sign-in mail failed", "error", err)
		// An undelivered code must not count towards maxCodeRequestCount, unless it has allowed a guess.
		deleteError := s.Database.Write(ctx, func(queries *database.Queries) error { return queries.DeleteUnattemptedSignInCode(row) })
		return errors.Join(deleteError, models.NewError(models.KindUnavailable, "mail_unavailable", "the mail server did not accept the message"))
	}
	return nil
}

// Verify consumes the code and starts a session. The first sign-in creates the account.
func (s *SignIn) Verify(ctx context.Context, request api.VerifyRequest) (*api.VerifyResponse, error) {
	if !request.AgeConfirmed {
		return nil, models.NewError(models.KindInvalid, "age_not_confirmed", "ageConfirmed must be true")
	}
	email := normalizeEmail(request.Email)
	var response *api.VerifyResponse
	var refusal *models.Error
	err := s.Database.Write(ctx, func(queries *database.Queries) (err error) {
		// A refusal is not returned as the error, because the attempt count must commit.
		if refusal, err = s.consumeCode(queries, email, request.Code); err != nil || refusal != nil {
			return err
		}
		response, err = s.startSession(queries, email)
		return err
	})
	if err == nil && refusal != nil {
		return nil, refusal
	}
	return response, err
}

// DeleteExpiredCodes deletes the codes that no longer count towards the request limit.
func (s *SignIn) DeleteExpiredCodes(ctx context.Context) error {
	return s.Database.Write(ctx, func(queries *database.Queries) error {
		return queries.DeleteSignInCodesBefore(s.Now().Add(-codeRequestWindow).UnixMilli())
	})
}

func (s *SignIn) storeCode(queries *database.Queries, code *models.SignInCode) error {
	windowStart := s.Now().Add(-codeRequestWindow)
	recentCodes, err := queries.ListSignInCodes(code.EmailHash, windowStart.UnixMilli())
	if err != nil {
		return err
	}
	if len(recentCodes) >= maxCodeRequestCount {
		retryAfter := time.UnixMilli(recentCodes[0].CreatedAtMs).Sub(windowStart)
		return models.NewRateLimitError(retryAfter, "email is limited to %d codes per hour", maxCodeRequestCount)
	}
	return queries.CreateSignInCode(code)
}

func (s *SignIn) consumeCode(queries *database.Queries, email, code string) (*models.Error, error) {
	expiredError := models.NewError(models.KindUnauthorized, "code_expired", "code is expired, used or void; request a new one")
	codes, err := queries.ListSignInCodes(s.hashEmail(email), s.Now().Add(-codeLifetime).UnixMilli())
	if err != nil || len(codes) == 0 {
		return expiredError, err
	}
	latestCode := &codes[len(codes)-1]
	if latestCode.IsUsed || latestCode.AttemptCount >= maxCodeAttemptCount {
		return expiredError, nil
	}
	if !hmac.Equal([]byte(latestCode.CodeHash), []byte(s.hashCode(email, code))) {
		latestCode.AttemptCount++
		return models.NewError(models.KindUnauthorized, "code_incorrect", "code does not match"), queries.UpdateSignInCode(latestCode)
	}
	latestCode.IsUsed = true
	return nil, queries.UpdateSignInCode(latestCode)
}

func (s *SignIn) startSession(queries *database.Queries, email string) (*api.VerifyResponse, error) {
	account, err := findOrCreateAccount(queries, s.Secret, email, s.Now())
	if err != nil {
		return nil, err
	}
	userRecord, user, err := getUser(queries, account.ID)
	if err != nil {
		return nil, err
	}
	token, err := s.Sessions.create(queries, account.ID)
	if err != nil {
		return nil, err
	}
	isOnboarded := user.OnboardingCompleted != nil && *user.OnboardingCompleted
	return &api.VerifyResponse{Token: token, UserID: account.ID, OnboardingCompleted: isOnboarded, User: userRecord.ToAPI()}, nil
}

func (s *SignIn) hashEmail(email string) string {
	return computeKeyedHash(s.Secret, "signInEmail", email)
}

func (s *SignIn) hashCode(email, code string) string {
	return computeKeyedHash(s.Secret, "signInCode", email+" "+code)
}

func normalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}
