package billing

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"regexp"
	"time"

	"evenkeel/backend/internal/apiclient"
)

const (
	playScope          = "https://www.googleapis.com/auth/androidpublisher"
	maxPlayTokenLength = 4096
)

// playTokenPattern admits one literal path segment, so that no two tokens can resolve to the same purchase.
var playTokenPattern = regexp.MustCompile(`^[\w-][\w.=-]*$`)

// errPurchaseGone marks status 410, which Play returns from 60 days after expiry.
var errPurchaseGone = fmt.Errorf("%w: Play no longer stores it", ErrInvalidPurchase)

// PlaySettings authenticate with the Google Play Developer API.
type PlaySettings struct {
	URL string `env:"PLAY_URL" envDefault:"https://androidpublisher.googleapis.com"`
	// AllowTestPurchases accepts unpaid purchases from the license testers listed in Play Console.
	AllowTestPurchases bool   `env:"PLAY_ALLOW_TEST_PURCHASES" envDefault:"true"`
	PackageName        string `env:"PLAY_PACKAGE_NAME" envDefault:"app.evenkeel"`
	ProductID          string `env:"PLAY_PRODUCT_ID" envDefault:"evenkeel_plus_monthly"`
	// ServiceAccountKey is the content of the JSON key file, which also names the OAuth URL.
	ServiceAccountKey string `env:"PLAY_SERVICE_ACCOUNT_FILE,file"`
}

// IsConfigured reports whether any setting without a default is set.
func (s PlaySettings) IsConfigured() bool {
	return s.ServiceAccountKey != ""
}

// PlayVerifier verifies Android purchases.
type PlayVerifier struct {
	settings  PlaySettings
	tokensURL string
	account   *apiclient.ServiceAccount
	now       func() time.Time
}

// NewPlayVerifier validates settings. It does not connect.
func NewPlayVerifier(settings PlaySettings, now func() time.Time) (*PlayVerifier, error) {
	baseURL, urlError := apiclient.ParseBaseURL("PLAY_URL", settings.URL)
	err := errors.Join(urlError, apiclient.RequireSettings(map[string]string{
		"PLAY_PACKAGE_NAME":         settings.PackageName,
		"PLAY_PRODUCT_ID":           settings.ProductID,
		"PLAY_SERVICE_ACCOUNT_FILE": settings.ServiceAccountKey,
	}))
	if err != nil {
		return nil, err
	}
	account, err := apiclient.ParseServiceAccount(settings.ServiceAccountKey, playScope)
	if err != nil {
		return nil, fmt.Errorf("PLAY_SERVICE_ACCOUNT_FILE is invalid: %w", err)
	}
	// Play refuses a token that belongs to a package other than the one in this URL.
	tokensURL := baseURL + "/androidpublisher/v3/applications/" + url.PathEscape(settings.PackageName) + "/purchases/subscriptionsv2/tokens/"
	return &PlayVerifier{settings: settings, tokensURL: tokensURL, account: account, now: now}, nil
}

// VerifyPurchase looks up purchaseToken, which becomes the Purchase.ID.
func (v *PlayVerifier) VerifyPurchase(ctx context.Context, purchaseToken string) (Purchase, error) {
	if len(purchaseToken) > maxPlayTokenLength || !playTokenPattern.MatchString(purchaseToken) {
		return Purchase{}, fmt.Errorf("%w: purchaseToken is not a Play token", ErrInvalidPurchase)
	}
	subscription, err := v.fetchSubscription(ctx, purchaseToken)
	if err != nil {
		return Purchase{}, err
	}
	return subscription.buildPurchase(v.settings, purchaseToken, v.now())
}

// RecheckPurchase looks up purchaseID. A purchase that Play no longer stores is inactive and has only its ID.
func (v *PlayVerifier) RecheckPurchase(ctx context.Context, purchaseID string) (Purchase, error) {
	purchase, err := v.VerifyPurchase(ctx, purchaseID)
	if errors.Is(err, errPurchaseGone) {
		return Purchase{ID: purchaseID}, nil
	}
	return purchase, err
}

func (v *PlayVerifier) fetchSubscription(ctx context.Context, purchaseToken string) (*playSubscription, error) {
	accessToken, err := v.account.GetAccessToken()
	if err != nil {
		return nil, fmt.Errorf("%w: Play: %w", ErrStoreUnavailable, err)
	}
	response, err := apiclient.Send(ctx, http.DefaultTransport, apiclient.Request{
		Method: http.MethodGet, URL: v.tokensURL + purchaseToken, Header: apiclient.NewBearerHeader(accessToken),
	})
	if err != nil {
		return nil, fmt.Errorf("%w: Play: %w", ErrStoreUnavailable, err)
	}
	if response.StatusCode != http.StatusOK {
		return nil, classifyPlayFailure(response)
	}
	var subscription playSubscription
	if json.Unmarshal(response.Body, &subscription) != nil || subscription.State == "" {
		return nil, fmt.Errorf("%w: Play response is not a SubscriptionPurchaseV2", ErrStoreUnavailable)
	}
	return &subscription, nil
}

func classifyPlayFailure(response *apiclient.Response) error {
	if response.StatusCode == http.StatusGone {
		return errPurchaseGone
	}
	reason := parsePlayErrorReason(response.Body)
	// A wrong PLAY_URL or PLAY_PACKAGE_NAME also returns 404, and must not invalidate purchases.
	isRefusal := response.StatusCode == http.StatusBadRequest || response.StatusCode == http.StatusNotFound
	errorClass := ErrStoreUnavailable
	if isRefusal && reason != "" && reason != "applicationNotFound" {
		errorClass = ErrInvalidPurchase
	}
	return fmt.Errorf("%w: Play returned status=%d reason=%q", errorClass, response.StatusCode, reason)
}

// parsePlayErrorReason returns the first reason in body, or "" when it has none.
func parsePlayErrorReason(body []byte) string {
	var failure struct {
		Error struct {
			Errors []struct {
				Reason string `json:"reason"`
			} `json:"errors"`
		} `json:"error"`
	}
	if json.Unmarshal(body, &failure) != nil || len(failure.Error.Errors) == 0 {
		return ""
	}
	return failure.Error.Errors[0].Reason
}
