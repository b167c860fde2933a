package testserver

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"strconv"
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
	admin, err := pgx.ParseConfig(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://localhost:5432"))
	require.NoError(t, err, "parse DATABASE_URL")
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName: "pgx", Host: admin.Host, Port: strconv.Itoa(int(admin.Port)), Database: "postgres",
		User: url.QueryEscape(admin.User), Password: url.QueryEscape(admin.Password), ForceTerminateConnections: true,
	}, gooseMigrator{}).URL()
}

type gooseMigrator struct{}

func (gooseMigrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (gooseMigrator) Migrate(ctx context.Context, pool *sql.DB, _ pgtestdb.Config) error {
	return database.Migrate(ctx, pool)
}
