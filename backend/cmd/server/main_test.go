package main

import (
	"log/slog"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeel/backend/internal/testserver"
)

var discardLogger = slog.New(slog.DiscardHandler)

// buildEnvironment returns valid settings, except for an HTTP_ADDRESS that ends the start-up at its last step.
func buildEnvironment(t *testing.T) map[string]string {
	directory := t.TempDir()
	return map[string]string{
		"HTTP_ADDRESS":        "127.0.0.1:-1",
		"DATABASE_PATH":       filepath.Join(directory, "evenkeel.db"),
		"REVOCATION_LOG_PATH": filepath.Join(directory, "revocations.jsonl"),
		"JWT_SECRET":          "0123456789abcdef0123456789abcdef",
		"PUBLIC_URL":          "https://evenkeel.test",
		"SMTP_HOST":           "127.0.0.1",
		"SMTP_FROM":           "hello@evenkeel.test",
	}
}

func TestStartUpNamesEveryMissingSetting(t *testing.T) {
	err := runCommand(discardLogger, nil, map[string]string{})
	for _, name := range []string{"JWT_SECRET", "PUBLIC_URL", "SMTP_HOST", "SMTP_FROM"} {
		assert.ErrorContains(t, err, name)
	}
}

func TestStartUpNamesAnInvalidSetting(t *testing.T) {
	for name, value := range map[string]string{
		"JWT_SECRET":      "secret",
		"SMTP_SECURITY":   "plain",
		"SMTP_PORT":       "smtp",
		"KANNEL_URL":      "gateway",
		"TRUSTED_PROXIES": "proxy",
		"DATABASE_PATH":   filepath.Join(t.TempDir(), "missing", "evenkeel.db"),
		"HTTP_ADDRESS":    "127.0.0.1:-1",
	} {
		environment := buildEnvironment(t)
		environment[name] = value
		assert.ErrorContains(t, runCommand(discardLogger, nil, environment), name)
	}
}

func TestNewDatabaseIsReadableByItsOwnerOnly(t *testing.T) {
	environment := buildEnvironment(t)
	require.ErrorContains(t, runCommand(discardLogger, nil, environment), "HTTP_ADDRESS")
	info, err := os.Stat(environment["DATABASE_PATH"])
	require.NoError(t, err)
	assert.Equal(t, os.FileMode(0o600), info.Mode().Perm())
}

func TestRestoreCommandReadsWhatTheBackupCommandWrote(t *testing.T) {
	server, directory := testserver.New(t), t.TempDir()
	server.SignIn("sam@example.test")
	environment := map[string]string{"DATABASE_PATH": server.Options.DatabasePath, "REVOCATION_LOG_PATH": server.RevocationLogPath}
	require.NoError(t, runCommand(discardLogger, []string{"backup", directory}, environment))
	backupPaths, err := filepath.Glob(filepath.Join(directory, "*.db"))
	require.NoError(t, err)
	require.Len(t, backupPaths, 1)

	environment["DATABASE_PATH"] = filepath.Join(directory, "restored.db")
	require.NoError(t, runCommand(discardLogger, []string{"restore", backupPaths[0]}, environment))

	content, err := os.ReadFile(environment["DATABASE_PATH"])
	require.NoError(t, err)
	assert.Contains(t, string(content), "sam@example.test")
}

func TestUnknownCommandReturnsTheUsage(t *testing.T) {
	assert.ErrorContains(t, runCommand(discardLogger, []string{"backup"}, buildEnvironment(t)), "usage")
}
