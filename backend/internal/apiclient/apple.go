package apiclient

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"errors"

	"github.com/golang-jwt/jwt/v5"
)

// AppleKey is a .p8 key from an Apple developer account.
type AppleKey struct {
	id         string
	privateKey *ecdsa.PrivateKey
}

// ParseAppleKey parses privateKeyPEM, the content of the .p8 file for keyID.
func ParseAppleKey(keyID, privateKeyPEM string) (*AppleKey, error) {
	privateKey, err := jwt.ParseECPrivateKeyFromPEM([]byte(privateKeyPEM))
	if err != nil || privateKey.Curve != elliptic.P256() {
		return nil, errors.New("content must be a PEM-encoded P-256 private key")
	}
	return &AppleKey{id: keyID, privateKey: privateKey}, nil
}

// SignToken returns an ES256 JWT that holds claims.
func (k *AppleKey) SignToken(claims jwt.MapClaims) (string, error) {
	token := jwt.NewWithClaims(jwt.SigningMethodES256, claims)
	token.Header["kid"] = k.id
	return token.SignedString(k.privateKey)
}
