package apitest

import (
	"crypto/rand"
	"crypto/rsa"
	"encoding/json"
	"net/http"
	"net/url"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"
)

// Values that identify the generated service account and the token that it receives.
const (
	ProjectID   = "evenkeel-test"
	ClientEmail = "server@example.test"
	AccessToken = "issued-access-token"
)

// OAuthServer issues AccessToken. KeyJSON is a service account key file whose token_uri is this server.
type OAuthServer struct {
	*Server
	KeyJSON   string
	publicKey *rsa.PublicKey
}

// StartOAuthServer generates a service account and starts its token endpoint.
func StartOAuthServer(t *testing.T) *OAuthServer {
	privateKey, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)
	server := StartServer(t, Response{
		StatusCode: http.StatusOK,
		Body:       `{"access_token":"` + AccessToken + `","token_type":"Bearer","expires_in":3599}`,
	})
	keyJSON, err := json.Marshal(map[string]string{
		"type":         "service_account",
		"project_id":   ProjectID,
		"client_email": ClientEmail,
		"private_key":  encodePrivateKey(t, privateKey),
		"token_uri":    server.URL + "/token",
	})
	require.NoError(t, err)
	return &OAuthServer{Server: server, KeyJSON: string(keyJSON), publicKey: &privateKey.PublicKey}
}

// VerifyLastAssertion returns the claims of the last token request, and fails the test unless the account signed them.
func (s *OAuthServer) VerifyLastAssertion(t *testing.T) jwt.MapClaims {
	form, err := url.ParseQuery(s.GetLastRequest(t).Body)
	require.NoError(t, err)
	require.Equal(t, "urn:ietf:params:oauth:grant-type:jwt-bearer", form.Get("grant_type"))
	claims := jwt.MapClaims{}
	_, err = jwt.ParseWithClaims(form.Get("assertion"), claims, func(*jwt.Token) (any, error) { return s.publicKey, nil },
		jwt.WithValidMethods([]string{"RS256"}), jwt.WithIssuer(ClientEmail), jwt.WithAudience(s.URL+"/token"))
	require.NoError(t, err)
	return claims
}
