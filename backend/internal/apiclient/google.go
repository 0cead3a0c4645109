package apiclient

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"

	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/oauth2"
	oauth2jwt "golang.org/x/oauth2/jwt"
)

// ErrCredentialsRefused reports that the OAuth server does not accept the service account's key.
var ErrCredentialsRefused = errors.New("OAuth server refused the service account")

// ServiceAccount obtains OAuth access tokens for a Google service account.
type ServiceAccount struct {
	ProjectID   string
	tokenSource oauth2.TokenSource
}

// ParseServiceAccount parses keyJSON, the content of the account's key file. Tokens are limited to scope.
func ParseServiceAccount(keyJSON, scope string) (*ServiceAccount, error) {
	var key struct {
		ProjectID    string `json:"project_id"`
		ClientEmail  string `json:"client_email"`
		PrivateKeyID string `json:"private_key_id"`
		PrivateKey   string `json:"private_key"`
		TokenURI     string `json:"token_uri"`
	}
	if json.Unmarshal([]byte(keyJSON), &key) != nil {
		return nil, errors.New("content must be a service account key in JSON")
	}
	err := RequireSettings(map[string]string{"project_id": key.ProjectID, "client_email": key.ClientEmail, "token_uri": key.TokenURI})
	if err != nil {
		return nil, err
	}
	if _, err := jwt.ParseRSAPrivateKeyFromPEM([]byte(key.PrivateKey)); err != nil {
		return nil, errors.New("private_key must be a PEM-encoded RSA private key")
	}
	config := oauth2jwt.Config{
		Email:        key.ClientEmail,
		PrivateKey:   []byte(key.PrivateKey),
		PrivateKeyID: key.PrivateKeyID,
		Scopes:       []string{scope},
		TokenURL:     key.TokenURI,
	}
	ctx := context.WithValue(context.Background(), oauth2.HTTPClient, &http.Client{Timeout: requestTimeout})
	return &ServiceAccount{ProjectID: key.ProjectID, tokenSource: config.TokenSource(ctx)}, nil
}

// GetAccessToken returns the cached token, or requests another when that one is about to expire.
// The error omits the OAuth response body, so it is safe to log.
func (a *ServiceAccount) GetAccessToken() (string, error) {
	token, err := a.tokenSource.Token()
	if retrieveError, ok := errors.AsType[*oauth2.RetrieveError](err); ok {
		statusCode := retrieveError.Response.StatusCode
		if IsTemporaryStatus(statusCode) {
			return "", fmt.Errorf("OAuth server failed: status=%d", statusCode)
		}
		return "", fmt.Errorf("%w: status=%d", ErrCredentialsRefused, statusCode)
	}
	if err != nil {
		return "", err
	}
	return token.AccessToken, nil
}
