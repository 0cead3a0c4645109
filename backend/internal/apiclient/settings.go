package apiclient

import (
	"errors"
	"fmt"
	"maps"
	"net/url"
	"slices"
	"strings"
)

// RequireSettings returns an error that names every empty setting in valuesByName.
func RequireSettings(valuesByName map[string]string) error {
	var missingErrors []error
	for _, name := range slices.Sorted(maps.Keys(valuesByName)) {
		if valuesByName[name] == "" {
			missingErrors = append(missingErrors, fmt.Errorf("%s must be set", name))
		}
	}
	return errors.Join(missingErrors...)
}

// ParseBaseURL validates the setting called name and returns value without a trailing slash.
// The error omits value, which can hold a password.
func ParseBaseURL(name, value string) (string, error) {
	parsedURL, err := url.Parse(value)
	if err != nil || !slices.Contains([]string{"http", "https"}, parsedURL.Scheme) ||
		parsedURL.Host == "" || parsedURL.User != nil || strings.ContainsAny(value, "?#") {
		return "", fmt.Errorf("%s must be an http or https URL without credentials, query or fragment", name)
	}
	return strings.TrimSuffix(value, "/"), nil
}
