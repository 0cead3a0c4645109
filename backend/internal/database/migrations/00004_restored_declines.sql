-- +goose Up
-- Declines from the revocation log whose invites a restored backup lacks.
CREATE TABLE restored_declines (
  consent_key TEXT PRIMARY KEY,
  invite_id TEXT NOT NULL
) STRICT;
