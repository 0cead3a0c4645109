package fakes

import "evenkeel/backend/internal/revocations"

// DiscardedRevocations stands in for the revocation log of a database that is never restored.
type DiscardedRevocations struct{}

// Append does nothing.
func (DiscardedRevocations) Append(revocations.Entry) error { return nil }
