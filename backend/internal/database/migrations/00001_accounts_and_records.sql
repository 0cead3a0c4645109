-- +goose Up
CREATE TABLE database_epoch (value TEXT NOT NULL) STRICT;
INSERT INTO database_epoch VALUES (lower(hex(randomblob(8))));

CREATE TABLE accounts (
  id TEXT PRIMARY KEY,
  email TEXT NOT NULL UNIQUE,
  created_at_ms INTEGER NOT NULL
) STRICT;

CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
  expires_at_ms INTEGER NOT NULL
) STRICT;
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE sign_in_codes (
  id INTEGER PRIMARY KEY,
  email_hash TEXT NOT NULL,
  code_hash TEXT NOT NULL,
  created_at_ms INTEGER NOT NULL,
  attempt_count INTEGER NOT NULL,
  is_used INTEGER NOT NULL
) STRICT;
CREATE INDEX sign_in_codes_by_email ON sign_in_codes (email_hash);

CREATE TABLE records (
  user_id TEXT NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
  type TEXT NOT NULL,
  id TEXT NOT NULL,
  sequence INTEGER NOT NULL,
  updated_at_ms INTEGER NOT NULL,
  deleted INTEGER NOT NULL,
  data BLOB,
  PRIMARY KEY (user_id, type, id)
) STRICT;
CREATE UNIQUE INDEX records_by_sequence ON records (user_id, sequence);
