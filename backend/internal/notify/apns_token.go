package notify

import (
	"sync"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"evenkeel/backend/internal/apiclient"
)

// APNs refuses a token older than 60 minutes, and a renewal sooner than 20 minutes.
const providerTokenLifetime = 40 * time.Minute

// providerTokenCache holds the JWT that authenticates requests to APNs.
type providerTokenCache struct {
	key    *apiclient.AppleKey
	teamID string

	mutex    sync.Mutex
	token    string
	issuedAt time.Time
}

func (c *providerTokenCache) getToken(now time.Time) (string, error) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.token != "" && now.Sub(c.issuedAt) < providerTokenLifetime {
		return c.token, nil
	}
	token, err := c.key.SignToken(jwt.MapClaims{"iss": c.teamID, "iat": now.Unix()})
	if err != nil {
		return "", err
	}
	c.token, c.issuedAt = token, now
	return token, nil
}

// discardToken forces a renewal, unless a concurrent request has already replaced expiredToken.
func (c *providerTokenCache) discardToken(expiredToken string) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.token == expiredToken {
		c.token = ""
	}
}
