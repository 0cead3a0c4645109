// Package services holds the server's rules, between the routes and the database.
package services

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
)

// computeKeyedHash returns an HMAC of value. Distinct purposes give unrelated hashes.
func computeKeyedHash(secret []byte, purpose, value string) string {
	hash := hmac.New(sha256.New, secret)
	hash.Write([]byte(purpose + "\x00" + value))
	return base64.RawURLEncoding.EncodeToString(hash.Sum(nil))
}

// computeDigest returns a SHA-256 hash of value, for lookups that must survive a change of secret.
func computeDigest(value string) string {
	digest := sha256.Sum256([]byte(value))
	return base64.RawURLEncoding.EncodeToString(digest[:])
}
