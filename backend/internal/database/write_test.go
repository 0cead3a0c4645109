package database

import (
	"errors"
	"fmt"
	"path/filepath"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenkeel/backend/internal/models"
)

func openTestDatabase(t *testing.T) *Database {
	db, err := Open(t.Context(), filepath.Join(t.TempDir(), "test.db"))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, db.Close()) })
	return db
}

func createAccount(queries *Queries, id string) error {
	return queries.CreateAccount(&models.Account{ID: id, Email: id})
}

func hasAccount(t *testing.T, db *Database, id string) bool {
	account, err := db.Read(t.Context()).FindAccount(id)
	require.NoError(t, err)
	return account != nil
}

func TestAFailedWriteDoesNotAffectConcurrentOnes(t *testing.T) {
	db := openTestDatabase(t)
	writeErrors := make([]error, 60)
	var writers sync.WaitGroup
	for index := range writeErrors {
		writers.Go(func() {
			writeErrors[index] = db.Write(t.Context(), func(queries *Queries) error {
				err := createAccount(queries, fmt.Sprint(index))
				switch index % 3 {
				case 1:
					return errors.New("refused")
				case 2:
					panic("failed")
				}
				return err
			})
		})
	}
	writers.Wait()
	for index, err := range writeErrors {
		expectedSuccess := index%3 == 0
		assert.Equal(t, expectedSuccess, err == nil, "index=%d", index)
		assert.Equal(t, expectedSuccess, hasAccount(t, db, fmt.Sprint(index)), "index=%d", index)
	}
}

func TestAFullDiskGivesAClearErrorAndLaterWritesWork(t *testing.T) {
	db := openTestDatabase(t)
	// SQLite reports the page limit with the same error code as a full disk.
	require.NoError(t, db.writer.Exec("PRAGMA max_page_count = 100").Error)
	writeAccount := func(id string) error {
		return db.Write(t.Context(), func(queries *Queries) error { return createAccount(queries, id) })
	}
	assert.Equal(t, errStorageFull, writeAccount(strings.Repeat("a", 1<<20)))
	assert.NoError(t, writeAccount("small"))
}

func TestEveryCommitIsSyncedToDisk(t *testing.T) {
	const synchronousFull = 2
	var actualMode int
	require.NoError(t, openTestDatabase(t).writer.Raw("PRAGMA synchronous").Scan(&actualMode).Error)
	assert.Equal(t, synchronousFull, actualMode)
}
