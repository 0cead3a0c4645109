package billing

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"evenkeel/backend/internal/apiclient"
)

const (
	environmentProduction = "Production"
	environmentSandbox    = "Sandbox"

	appStoreTokenLifetime = 5 * time.Minute
)

var transactionIDPattern = regexp.MustCompile(`^[0-9]{1,32}$`)

// invalidPurchaseErrorCodes are the App Store errors that describe the transaction, not the request or the service.
var invalidPurchaseErrorCodes = []int{
	4000006, // InvalidTransactionIdError
	4000008, // InvalidOriginalTransactionIdError
	4040001, // AccountNotFoundError
	4040005, // OriginalTransactionIdNotFoundError
	4040010, // TransactionIdNotFoundError
}

// AppStoreSettings authenticate with the App Store Server API.
type AppStoreSettings struct {
	URL        string `env:"APP_STORE_URL" envDefault:"https://api.storekit.itunes.apple.com"`
	SandboxURL string `env:"APP_STORE_SANDBOX_URL" envDefault:"https://api.storekit-sandbox.itunes.apple.com"`
	// AllowSandbox accepts unpaid purchases from development builds, TestFlight and App Review, which requires it.
	AllowSandbox bool   `env:"APP_STORE_ALLOW_SANDBOX" envDefault:"true"`
	BundleID     string `env:"APP_STORE_BUNDLE_ID" envDefault:"app.evenkeel"`
	ProductID    string `env:"APP_STORE_PRODUCT_ID" envDefault:"evenkeel_plus_monthly"`
	IssuerID     string `env:"APP_STORE_ISSUER_ID"`
	KeyID        string `env:"APP_STORE_KEY_ID"`
	// PrivateKey is the content of the In-App Purchase key's .p8 file.
	PrivateKey string `env:"APP_STORE_KEY_FILE,file"`
}

// IsConfigured reports whether any setting without a default is set.
func (s AppStoreSettings) IsConfigured() bool {
	return s.IssuerID != "" || s.KeyID != "" || s.PrivateKey != ""
}

// AppStoreVerifier verifies iOS purchases.
type AppStoreVerifier struct {
	settings              AppStoreSettings
	baseURLsByEnvironment map[string]string
	key                   *apiclient.AppleKey
	now                   func() time.Time
}

// NewAppStoreVerifier validates settings. It does not connect.
func NewAppStoreVerifier(settings AppStoreSettings, now func() time.Time) (*AppStoreVerifier, error) {
	productionURL, productionURLError := apiclient.ParseBaseURL("APP_STORE_URL", settings.URL)
	sandboxURL, sandboxURLError := apiclient.ParseBaseURL("APP_STORE_SANDBOX_URL", settings.SandboxURL)
	err := errors.Join(productionURLError, sandboxURLError, apiclient.RequireSettings(map[string]string{
		"APP_STORE_BUNDLE_ID":  settings.BundleID,
		"APP_STORE_PRODUCT_ID": settings.ProductID,
		"APP_STORE_ISSUER_ID":  settings.IssuerID,
		"APP_STORE_KEY_ID":     settings.KeyID,
		"APP_STORE_KEY_FILE":   settings.PrivateKey,
	}))
	if err != nil {
		return nil, err
	}
	key, err := apiclient.ParseAppleKey(settings.KeyID, settings.PrivateKey)
	if err != nil {
		return nil, fmt.Errorf("APP_STORE_KEY_FILE is invalid: %w", err)
	}
	baseURLsByEnvironment := map[string]string{environmentProduction: productionURL}
	if settings.AllowSandbox {
		baseURLsByEnvironment[environmentSandbox] = sandboxURL
	}
	return &AppStoreVerifier{settings: settings, baseURLsByEnvironment: baseURLsByEnvironment, key: key, now: now}, nil
}

// VerifyPurchase looks up the transaction that the JWS purchaseToken names.
// The JWS is untrusted: it selects the transaction, and the whole result comes from Apple.
func (v *AppStoreVerifier) VerifyPurchase(ctx context.Context, purchaseToken string) (Purchase, error) {
	var claimed transactionClaims
	if decodeClaims(purchaseToken, &claimed) != nil {
		return Purchase{}, fmt.Errorf("%w: purchaseToken must be a JWS", ErrInvalidPurchase)
	}
	purchase, err := v.fetchPurchase(ctx, claimed.Environment, claimed.OriginalTransactionID)
	if err != nil {
		return Purchase{}, err
	}
	// A transaction id can be guessed, but the UUID that belongs to it cannot.
	if !strings.EqualFold(claimed.AppAccountToken, purchase.AccountToken) {
		return Purchase{}, fmt.Errorf("%w: appAccountToken differs from the App Store's", ErrInvalidPurchase)
	}
	return purchase, nil
}

// RecheckPurchase looks up purchaseID, which has the form "environment:originalTransactionId".
func (v *AppStoreVerifier) RecheckPurchase(ctx context.Context, purchaseID string) (Purchase, error) {
	environment, originalTransactionID, _ := strings.Cut(purchaseID, ":")
	return v.fetchPurchase(ctx, environment, originalTransactionID)
}

// fetchPurchase queries only the host for environment. Trying production first
// would fail App Review, because that host returns 401 until the app's first release.
func (v *AppStoreVerifier) fetchPurchase(ctx context.Context, environment, originalTransactionID string) (Purchase, error) {
	baseURL, isAllowed := v.baseURLsByEnvironment[environment]
	if !isAllowed {
		return Purchase{}, fmt.Errorf("%w: environment must be Production, or Sandbox with APP_STORE_ALLOW_SANDBOX", ErrInvalidPurchase)
	}
	if !transactionIDPattern.MatchString(originalTransactionID) {
		return Purchase{}, fmt.Errorf("%w: originalTransactionId must be numeric", ErrInvalidPurchase)
	}
	statuses, err := v.fetchStatuses(ctx, baseURL+"/inApps/v1/subscriptions/"+originalTransactionID)
	if err != nil {
		return Purchase{}, err
	}
	subscription, isFound := statuses.findSubscription(originalTransactionID)
	if !isFound {
		return Purchase{}, fmt.Errorf("%w: originalTransactionId names no subscription", ErrInvalidPurchase)
	}
	return subscription.buildPurchase(v.settings, environment)
}

func (v *AppStoreVerifier) fetchStatuses(ctx context.Context, statusURL string) (*statusResponse, error) {
	issuedAt := v.now()
	token, err := v.key.SignToken(jwt.MapClaims{
		"iss": v.settings.IssuerID,
		"iat": issuedAt.Unix(),
		"exp": issuedAt.Add(appStoreTokenLifetime).Unix(),
		"aud": "appstoreconnect-v1",
		"bid": v.settings.BundleID,
	})
	if err != nil {
		return nil, fmt.Errorf("%w: sign App Store token: %w", ErrStoreUnavailable, err)
	}
	response, err := apiclient.Send(ctx, http.DefaultTransport, apiclient.Request{
		Method: http.MethodGet, URL: statusURL, Header: apiclient.NewBearerHeader(token),
	})
	if err != nil {
		return nil, fmt.Errorf("%w: App Store: %w", ErrStoreUnavailable, err)
	}
	if response.StatusCode != http.StatusOK {
		return nil, classifyAppStoreFailure(response)
	}
	var statuses statusResponse
	if json.Unmarshal(response.Body, &statuses) != nil || statuses.BundleID == "" {
		return nil, fmt.Errorf("%w: App Store response is not a StatusResponse", ErrStoreUnavailable)
	}
	return &statuses, nil
}

func classifyAppStoreFailure(response *apiclient.Response) error {
	var failure struct {
		ErrorCode int `json:"errorCode"`
	}
	// A body that is not JSON, as with status 401, leaves ErrorCode zero.
	_ = json.Unmarshal(response.Body, &failure)
	errorClass := ErrStoreUnavailable
	if slices.Contains(invalidPurchaseErrorCodes, failure.ErrorCode) {
		errorClass = ErrInvalidPurchase
	}
	return fmt.Errorf("%w: App Store returned status=%d errorCode=%d", errorClass, response.StatusCode, failure.ErrorCode)
}
