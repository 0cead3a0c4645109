-- +goose Up
-- The total size of the record data that the account's clients have written.
ALTER TABLE accounts ADD COLUMN data_bytes INTEGER NOT NULL DEFAULT 0;
UPDATE accounts SET data_bytes = (SELECT coalesce(sum(length(data)), 0) FROM records WHERE user_id = accounts.id);
