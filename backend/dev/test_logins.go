package main

import (
	_ "embed"
	"encoding/json"

	"evenkeel/backend/internal/services"
)

//go:embed test-logins.json
var testLoginsJSON []byte

type testLogins struct {
	Code             string `json:"code"`
	NewAccountEmail  string `json:"newAccountEmail"`
	DemoAccountEmail string `json:"demoAccountEmail"`
}

func loadTestLogins() (testLogins, error) {
	var logins testLogins
	err := json.Unmarshal(testLoginsJSON, &logins)
	return logins, err
}

// generateCode returns the fixed code for the two test addresses, and a random one for all others.
func (l testLogins) generateCode(email string) string {
	if email == l.NewAccountEmail || email == l.DemoAccountEmail {
		return l.Code
	}
	return services.GenerateRandomCode(email)
}
