// Package apitest provides credentials and loopback servers for the tests of API clients.
package apitest

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"encoding/pem"
	"net/http"
	"strings"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"
)

// AppleKey is a generated P-256 key. PEM has the format of a .p8 file.
type AppleKey struct {
	PrivateKey *ecdsa.PrivateKey
	PEM        string
}

// GenerateAppleKey returns a new key.
func GenerateAppleKey(t *testing.T) AppleKey {
	privateKey, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	return AppleKey{PrivateKey: privateKey, PEM: encodePrivateKey(t, privateKey)}
}

// VerifyBearerToken returns the JWT in header, and fails the test unless this key signed it with ES256.
func (k AppleKey) VerifyBearerToken(t *testing.T, header http.Header) *jwt.Token {
	signedToken, hasPrefix := strings.CutPrefix(header.Get("Authorization"), "Bearer ")
	require.True(t, hasPrefix, "Authorization must use the Bearer scheme")
	token, err := jwt.Parse(signedToken, func(*jwt.Token) (any, error) { return &k.PrivateKey.PublicKey, nil },
		jwt.WithValidMethods([]string{"ES256"}), jwt.WithoutClaimsValidation())
	require.NoError(t, err)
	return token
}

func encodePrivateKey(t *testing.T, privateKey any) string {
	keyBytes, err := x509.MarshalPKCS8PrivateKey(privateKey)
	require.NoError(t, err)
	return string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: keyBytes}))
}
