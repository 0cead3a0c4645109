package fakes

import (
	"context"

	"evenkeel/backend/internal/companion"
)

// FixedReflection is every reply of CompanionModel.
const FixedReflection = "It sounds like that has been on your mind, and you found words for it."

// CompanionModel needs no model server.
type CompanionModel struct{}

// GenerateReply returns FixedReflection.
func (CompanionModel) GenerateReply(context.Context, []companion.Message) (string, error) {
	return FixedReflection, nil
}
