package database

import (
	"context"
	"errors"
	"fmt"
	"runtime/debug"
	"sync"

	"github.com/mattn/go-sqlite3"
	"gorm.io/gorm"

	"evenkeel/backend/internal/models"
)

// errStorageFull is the error of a write on a full disk.
var errStorageFull = models.NewError(models.KindUnavailable, "storage_full", "the server's disk is full; nothing was stored")

// write is one call of Write.
type write struct {
	operation func(queries *Queries) error
	queries   Queries
	err       error
	done      chan struct{}
}

// writeQueue holds the writes that wait for the next transaction.
type writeQueue struct {
	mutex   sync.Mutex
	pending []*write
	// commitLock holds a value while a transaction is open.
	commitLock chan struct{}
}

func newWriteQueue() *writeQueue {
	return &writeQueue{commitLock: make(chan struct{}, 1)}
}

func (q *writeQueue) add(newWrite *write) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	q.pending = append(q.pending, newWrite)
}

func (q *writeQueue) takeAll() []*write {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	writes := q.pending
	q.pending = nil
	return writes
}

// Write runs operation atomically. Its changes are durable when Write returns nil.
//
// Concurrent calls share one transaction and so one disk sync (group commit). Each runs in a
// savepoint, so a failing operation does not affect the others.
func (d *Database) Write(ctx context.Context, operation func(queries *Queries) error) error {
	ownWrite := &write{operation: operation, done: make(chan struct{})}
	d.writes.add(ownWrite)
	select {
	case <-ownWrite.done:
	case d.writes.commitLock <- struct{}{}:
		d.commit(ctx, d.writes.takeAll())
		<-d.writes.commitLock
	}
	if sqliteError, ok := errors.AsType[sqlite3.Error](ownWrite.err); ok && sqliteError.Code == sqlite3.ErrFull {
		return errStorageFull
	}
	if ownWrite.err != nil {
		return ownWrite.err
	}
	for _, callback := range ownWrite.queries.commitCallbacks {
		callback()
	}
	return nil
}

// AfterCommit runs callback once the changes of Write have committed, and never if they roll back.
func (q *Queries) AfterCommit(callback func()) {
	q.commitCallbacks = append(q.commitCallbacks, callback)
}

func (d *Database) commit(ctx context.Context, writes []*write) {
	// Cancellation would fail other callers' writes, and discard an in-memory database.
	err := d.writer.WithContext(context.WithoutCancel(ctx)).Transaction(func(transaction *gorm.DB) error {
		if len(writes) == 1 {
			// A savepoint copies every page that it changes, and a single write needs none.
			return writes[0].runOperation(transaction)
		}
		for _, current := range writes {
			if err := current.runInSavepoint(transaction); err != nil {
				return err
			}
		}
		return nil
	})
	for _, current := range writes {
		if err != nil {
			current.err = err
		}
		close(current.done)
	}
}

// runInSavepoint sets w.err. It returns an error only when the whole transaction is lost.
func (w *write) runInSavepoint(transaction *gorm.DB) error {
	if err := transaction.Exec("SAVEPOINT operation").Error; err != nil {
		return err
	}
	if w.err = w.runOperation(transaction); w.err != nil {
		// After an I/O error or a full disk, SQLite may have rolled back the transaction itself.
		if transaction.Exec("ROLLBACK TO operation").Error != nil {
			return w.err
		}
	}
	return transaction.Exec("RELEASE operation").Error
}

// runOperation turns a panic into an error, because it runs on another caller's goroutine.
func (w *write) runOperation(transaction *gorm.DB) (err error) {
	w.queries.db = transaction
	defer func() {
		if value := recover(); value != nil {
			// The panic value may hold a member's text, so only its type is reported.
			err = fmt.Errorf("write panicked with type=%T\n%s", value, debug.Stack())
		}
	}()
	return w.operation(&w.queries)
}
