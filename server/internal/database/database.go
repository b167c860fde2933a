// Package database opens and migrates PostgreSQL.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgconn"
	_ "github.com/jackc/pgx/v5/stdlib" // Registers the pgx driver.
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"fablelamp/server/internal/config"
	"fablelamp/server/migrations"
)

const (
	maxConnectionIdleTime = time.Minute
	connectTimeout        = 15 * time.Second
)

// The SQLSTATE codes for HasErrorCode.
const (
	ForeignKeyViolationCode = "23503"
	UnknownDatabaseCode     = "3D000"
)

// Open connects to PostgreSQL. The caller closes the returned pool.
func Open(ctx context.Context, settings config.Database) (*gorm.DB, *sql.DB, error) {
	pool, err := sql.Open("pgx", settings.URL)
	if err != nil {
		return nil, nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	pool.SetMaxOpenConns(settings.MaxConnectionCount)
	pool.SetMaxIdleConns(settings.MaxConnectionCount)
	pool.SetConnMaxIdleTime(maxConnectionIdleTime)

	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	if err := pool.PingContext(ctx); err != nil {
		return nil, nil, errors.Join(fmt.Errorf("connect to DATABASE_URL: %w", err), pool.Close())
	}
	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// Statements contain children's data, and callers log the errors that they return.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
		// Naming the columns keeps stories.search_vector out of every result.
		QueryFields: true,
	})
	if err != nil {
		return nil, nil, errors.Join(fmt.Errorf("initialize GORM: %w", err), pool.Close())
	}
	return db, pool, nil
}

// Migrate applies the pending migrations under an advisory lock, so replicas may call it at once.
func Migrate(ctx context.Context, pool *sql.DB) error {
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(1, 300))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// ReplaceNotFound returns replacement when err is gorm.ErrRecordNotFound, and err otherwise.
func ReplaceNotFound(err, replacement error) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return replacement
	}
	return err
}

// HasErrorCode reports whether err is a PostgreSQL error with the SQLSTATE code.
func HasErrorCode(err error, code string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.Code == code
}
