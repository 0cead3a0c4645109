// Package revocations keeps the log of account deletions and withdrawn consent. It is outside the
// database, so that restoring a backup cannot undo them. It holds ids and hashes only.
package revocations

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"os"
)

// Kind says what an Entry records.
type Kind string

// Entry kinds.
const (
	// AccountDeleted has the hash of the user id as its ID. The other kinds have the invite's id.
	AccountDeleted Kind = "accountDeleted"
	InviteDeclined Kind = "inviteDeclined"
	InviteReopened Kind = "inviteReopened"
	InviteRevoked  Kind = "inviteRevoked"
)

// Entry is one line of the log.
type Entry struct {
	Kind Kind   `json:"kind"`
	ID   string `json:"id"`
	// ConsentKey is a hash of the member's id and the contact's address.
	ConsentKey string `json:"consentKey,omitempty"`
}

// Log is a file of JSON lines.
type Log struct {
	path string
}

// Open creates the log at path unless it exists.
func Open(path string) (*Log, error) {
	log := &Log{path: path}
	return log, log.appendBytes(nil)
}

// Append returns once entry is on disk.
func (l *Log) Append(entry Entry) error {
	line, err := json.Marshal(entry)
	if err != nil {
		return err
	}
	// The leading line break separates entry from a line that a crash left incomplete.
	return l.appendBytes(append([]byte("\n"), line...))
}

func (l *Log) appendBytes(content []byte) error {
	file, err := os.OpenFile(l.path, os.O_APPEND|os.O_CREATE|os.O_WRONLY, 0o600)
	if err != nil {
		return fmt.Errorf("open REVOCATION_LOG_PATH: %w", err)
	}
	_, err = file.Write(content)
	return errors.Join(err, file.Sync(), file.Close())
}

// Read returns the entries at path, oldest first. It skips an incomplete line, which belongs to a
// request that was never acknowledged.
func Read(path string) ([]Entry, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, fmt.Errorf("read REVOCATION_LOG_PATH: %w", err)
	}
	var entries []Entry
	for line := range bytes.Lines(content) {
		var entry Entry
		if json.Unmarshal(line, &entry) == nil {
			entries = append(entries, entry)
		}
	}
	return entries, nil
}
