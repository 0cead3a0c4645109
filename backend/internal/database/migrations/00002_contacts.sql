-- +goose Up
CREATE TABLE invites (
  id TEXT PRIMARY KEY,
  owner_id TEXT NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
  -- NULL when the member removed a contact that had declined. The row then blocks a new invite.
  contact_id TEXT,
  address_hash TEXT NOT NULL,
  state TEXT NOT NULL,
  contact_user_id TEXT REFERENCES accounts (id) ON DELETE SET NULL,
  is_claimed_by_share_link INTEGER NOT NULL,
  contact_quiet_hours TEXT,
  delivery TEXT,
  queued_until_ms INTEGER,
  invited_at_ms INTEGER,
  has_scheduled_reminders INTEGER NOT NULL,
  reminder_count INTEGER NOT NULL,
  last_reminder_at_ms INTEGER,
  UNIQUE (owner_id, contact_id),
  UNIQUE (address_hash, owner_id)
) STRICT;
CREATE INDEX invites_by_contact_user ON invites (contact_user_id);

CREATE TABLE notifications (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  invite_id TEXT NOT NULL REFERENCES invites (id) ON DELETE CASCADE,
  kind TEXT NOT NULL,
  due_at_ms INTEGER NOT NULL,
  attempt_count INTEGER NOT NULL
) STRICT;
CREATE INDEX notifications_by_due_time ON notifications (due_at_ms);
CREATE INDEX notifications_by_invite ON notifications (invite_id);

CREATE TABLE support_requests (
  id TEXT PRIMARY KEY,
  invite_id TEXT NOT NULL REFERENCES invites (id) ON DELETE CASCADE,
  created_at_ms INTEGER NOT NULL
) STRICT;
CREATE INDEX support_requests_by_invite ON support_requests (invite_id, created_at_ms);

CREATE TABLE devices (
  session_id TEXT PRIMARY KEY REFERENCES sessions (id) ON DELETE CASCADE,
  platform TEXT NOT NULL,
  token TEXT NOT NULL UNIQUE
) STRICT;

CREATE TABLE quota_uses (
  user_id TEXT NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
  name TEXT NOT NULL,
  expires_at_ms INTEGER NOT NULL
) STRICT;
CREATE INDEX quota_uses_by_name ON quota_uses (user_id, name, expires_at_ms);
