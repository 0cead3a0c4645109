package models

// Account is a member's identity. Everything that the member writes is a Record.
type Account struct {
	ID          string
	Email       string
	CreatedAtMs int64
}

// Session is one signed-in device. Deleting the row revokes its tokens.
type Session struct {
	ID          string
	UserID      string
	ExpiresAtMs int64
}

// SignInCode is one requested code. It holds keyed hashes only.
type SignInCode struct {
	ID           int64
	EmailHash    string
	CodeHash     string
	CreatedAtMs  int64
	AttemptCount int
	IsUsed       bool
}

// QuotaUse is one use of a rate-limited action. It counts towards the limit until it expires.
type QuotaUse struct {
	UserID      string
	Name        string
	ExpiresAtMs int64
}

// StoredFile is one archive in the object store.
type StoredFile struct {
	ID          string
	UserID      string
	ExpiresAtMs int64
}

// DeletedAccount is all that remains of a deleted account.
type DeletedAccount struct {
	IDHash string `gorm:"primaryKey"`
	// FileCleanupAtMs is nil once the object store holds no file of the account.
	FileCleanupAtMs *int64
}
