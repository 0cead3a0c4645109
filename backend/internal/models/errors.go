// Package models holds the database rows and the domain errors.
package models

import (
	"fmt"
	"math"
	"time"
)

// ErrorKind is the class of a domain error. The routes map each kind to one HTTP status.
type ErrorKind int

// Error kinds.
const (
	KindInvalid ErrorKind = iota
	KindUnauthorized
	KindForbidden
	KindNotFound
	KindConflict
	KindGone
	KindTooLarge
	KindRateLimited
	KindUnavailable
	KindInternal
)

// ErrInternal is what a client receives in place of an unexpected error.
var ErrInternal = NewError(KindInternal, "internal", "the server could not complete the request")

// Error is a failure that is reported to the client. Its Message may be sent but is never logged.
type Error struct {
	Kind       ErrorKind
	Code       string
	Message    string
	RetryAfter time.Duration
}

func (e *Error) Error() string { return e.Code + ": " + e.Message }

// NewError returns an Error with a formatted message.
func NewError(kind ErrorKind, code, format string, arguments ...any) *Error {
	return &Error{Kind: kind, Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// NewRateLimitError returns an Error that tells the client to retry after retryAfter.
func NewRateLimitError(retryAfter time.Duration, format string, arguments ...any) *Error {
	err := NewError(KindRateLimited, "rate_limited", format, arguments...)
	err.RetryAfter = retryAfter
	return err
}

// GetRetryAfterSeconds returns RetryAfter, rounded up.
func (e *Error) GetRetryAfterSeconds() int {
	return int(math.Ceil(e.RetryAfter.Seconds()))
}
