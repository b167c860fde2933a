package main

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"

	"fablelamp/server/internal/config"
	"fablelamp/server/internal/database"
)

const connectTimeout = 10 * time.Second

// prepareDatabase creates the database when it is missing, and migrates it.
func prepareDatabase(ctx context.Context, settings config.Database) error {
	if err := createMissingDatabase(ctx, settings.URL); err != nil {
		cause := strings.Join(strings.Fields(err.Error()), " ")
		return fmt.Errorf("start PostgreSQL or set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/fablelamp_dev (%s)", cause)
	}
	_, pool, err := database.Open(ctx, settings)
	if err != nil {
		return err
	}
	defer pool.Close()
	return database.Migrate(ctx, pool)
}

func createMissingDatabase(ctx context.Context, databaseURL string) error {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	connectionConfig.ConnectTimeout = connectTimeout
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err == nil {
		return connection.Close(ctx)
	}
	if !database.HasErrorCode(err, database.UnknownDatabaseCode) {
		return err
	}

	databaseName := connectionConfig.Database
	connectionConfig.Database = "postgres"
	connection, err = pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{databaseName}.Sanitize())
	return err
}
