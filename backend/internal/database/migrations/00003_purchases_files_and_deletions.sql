-- +goose Up
CREATE TABLE purchases (
  store TEXT NOT NULL,
  id TEXT NOT NULL,
  user_id TEXT NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
  is_active INTEGER NOT NULL,
  is_replaced INTEGER NOT NULL,
  expires_at_ms INTEGER NOT NULL,
  recheck_at_ms INTEGER,
  PRIMARY KEY (store, id)
) STRICT;
CREATE INDEX purchases_by_user ON purchases (user_id);
CREATE INDEX purchases_by_recheck_time ON purchases (recheck_at_ms);

CREATE TABLE stored_files (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
  expires_at_ms INTEGER NOT NULL
) STRICT;
CREATE INDEX stored_files_by_user ON stored_files (user_id);

CREATE TABLE deleted_accounts (
  id_hash TEXT PRIMARY KEY,
  file_cleanup_at_ms INTEGER
) STRICT;
CREATE INDEX deleted_accounts_by_cleanup_time ON deleted_accounts (file_cleanup_at_ms);
