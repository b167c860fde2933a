package testserver

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"strconv"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"fablelamp/server/internal/database"
	"fablelamp/server/migrations"
)

// CreateDatabase returns the URL of a migrated database of the test's own, on DATABASE_URL or local PostgreSQL.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	return createDatabase(t, gooseMigrator{})
}

// CreateEmptyDatabase is CreateDatabase without the migrations.
func CreateEmptyDatabase(t testing.TB) string {
	t.Helper()
	return createDatabase(t, pgtestdb.NoopMigrator{})
}

func createDatabase(t testing.TB, migrator pgtestdb.Migrator) string {
	t.Helper()
	admin, err := pgx.ParseConfig(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://localhost:5432"))
	require.NoError(t, err, "parse DATABASE_URL")
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName: "pgx", Host: admin.Host, Port: strconv.Itoa(int(admin.Port)), Database: "postgres",
		User: url.QueryEscape(admin.User), Password: url.QueryEscape(admin.Password), ForceTerminateConnections: true,
	}, migrator).URL()
}

type gooseMigrator struct{}

func (gooseMigrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (gooseMigrator) Migrate(ctx context.Context, pool *sql.DB, _ pgtestdb.Config) error {
	return database.Migrate(ctx, pool)
}

// CountRows returns the number of rows in table.
func (server *Server) CountRows(table string) int {
	server.t.Helper()
	var rowCount int64
	require.NoError(server.t, server.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}

// DumpRows returns every row of every table as JSON.
func (server *Server) DumpRows() []string {
	server.t.Helper()
	tables, err := server.DB.Migrator().GetTables()
	require.NoError(server.t, err)
	var allRows []string
	for _, table := range tables {
		var rows []string
		require.NoError(server.t, server.DB.Table(table+" AS entry").Pluck("to_jsonb(entry)::text", &rows).Error)
		allRows = append(allRows, rows...)
	}
	return allRows
}

// DumpText returns DumpRows as one text to search.
func (server *Server) DumpText() string {
	server.t.Helper()
	return strings.Join(server.DumpRows(), "\n")
}
