// Package database opens SQLite, migrates it and holds every query.
package database

import (
	"context"
	"embed"
	"errors"
	"fmt"
	"io/fs"

	"github.com/pressly/goose/v3"
	"gorm.io/driver/sqlite"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

//go:embed migrations/*.sql
var migrationFiles embed.FS

// InMemoryPath opens a database that lasts until Close.
const InMemoryPath = ":memory:"

const (
	// synchronous=FULL makes an acknowledged commit survive a power loss.
	// database/sql gives a connection to one goroutine at a time, so SQLite's own mutex is off.
	connectionOptions = "?_journal_mode=WAL&_synchronous=FULL&_busy_timeout=5000&_foreign_keys=on&_secure_delete=on&_stmt_cache_size=32&_mutex=no"
	readerCount       = 4
)

// Database has one writer connection and separate reader connections.
type Database struct {
	writer *gorm.DB
	reader *gorm.DB
	writes *writeQueue
}

// Queries runs statements on a reader, or within a write transaction.
type Queries struct {
	db              *gorm.DB
	commitCallbacks []func()
}

// Open opens the database at path and applies pending migrations.
func Open(ctx context.Context, path string) (*Database, error) {
	writer, err := openPool(path+connectionOptions+"&_txlock=immediate", 1)
	if err != nil {
		return nil, fmt.Errorf("open database path=%s: %w", path, err)
	}
	// A checkpoint every 32 MiB of log, instead of 4, copies a page that several commits changed only once.
	if err := writer.Exec("PRAGMA wal_autocheckpoint = 8192").Error; err != nil {
		return nil, fmt.Errorf("configure database path=%s: %w", path, err)
	}
	if err := applyMigrations(ctx, writer); err != nil {
		return nil, fmt.Errorf("migrate database path=%s: %w", path, err)
	}
	if path == InMemoryPath {
		// An in-memory database is private to its connection.
		return &Database{writer: writer, reader: writer, writes: newWriteQueue()}, nil
	}
	reader, err := openPool(path+connectionOptions+"&_query_only=on", readerCount)
	if err != nil {
		return nil, fmt.Errorf("open readers path=%s: %w", path, err)
	}
	return &Database{writer: writer, reader: reader, writes: newWriteQueue()}, nil
}

// Read returns queries that see committed data. Do not call it inside Write.
func (d *Database) Read(ctx context.Context) *Queries {
	// With a cancellable context the driver starts a goroutine for each row.
	return &Queries{db: d.reader.WithContext(context.WithoutCancel(ctx))}
}

// TruncateLog empties the write-ahead log, which otherwise keeps deleted text. A reader in progress
// makes SQLite skip the truncation, so call it periodically.
func (d *Database) TruncateLog(ctx context.Context) error {
	return d.writer.WithContext(context.WithoutCancel(ctx)).Exec("PRAGMA wal_checkpoint(TRUNCATE)").Error
}

// Close closes every connection.
func (d *Database) Close() error {
	return errors.Join(closePool(d.reader), closePool(d.writer))
}

// GetEpoch returns the value that identifies this database's sequence history.
func (q *Queries) GetEpoch() (string, error) {
	var epoch string
	err := q.db.Raw("SELECT value FROM database_epoch").Scan(&epoch).Error
	return epoch, err
}

// ReplaceEpoch invalidates every cursor that this database has issued.
func (q *Queries) ReplaceEpoch() error {
	return q.db.Exec("UPDATE database_epoch SET value = lower(hex(randomblob(8)))").Error
}

func openPool(dataSourceName string, connectionCount int) (*gorm.DB, error) {
	// GORM's logger is off because it prints SQL values, which hold members' text.
	db, err := gorm.Open(sqlite.Open(dataSourceName), &gorm.Config{Logger: logger.Discard, SkipDefaultTransaction: true})
	if err != nil {
		return nil, err
	}
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	pool.SetMaxOpenConns(connectionCount)
	pool.SetMaxIdleConns(connectionCount)
	return db, nil
}

func closePool(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

func applyMigrations(ctx context.Context, db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	migrations, err := fs.Sub(migrationFiles, "migrations")
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectSQLite3, pool, migrations)
	if err != nil {
		return err
	}
	_, err = provider.Up(ctx)
	return err
}

// findOne returns the first row of query, or nil when it has none.
func findOne[Row any](query *gorm.DB) (*Row, error) {
	var rows []Row
	if err := query.Limit(1).Find(&rows).Error; err != nil || len(rows) == 0 {
		return nil, err
	}
	return &rows[0], nil
}

// findAll returns every row of query.
func findAll[Row any](query *gorm.DB) ([]Row, error) {
	var rows []Row
	err := query.Find(&rows).Error
	return rows, err
}
