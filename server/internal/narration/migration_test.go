package narration_test

import (
	"net/http"
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/api"
	"fablelamp/server/internal/database"
	"fablelamp/server/migrations"
	"fablelamp/server/test/testserver"
)

func TestNarrationFromBeforeTheMigrationToPagesStillPlays(t *testing.T) {
	const versionWithoutPages = 7
	fixture := startFixture(t, account.Free, nil)
	expected := fixture.playUntilEnded("standard")
	expectedMP3 := fixture.Send("GET", fixture.storyPath+"/audio", nil).RequireStatus(http.StatusOK).Body
	pool, err := fixture.server.DB.DB()
	require.NoError(t, err)
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(t, err)
	_, err = provider.DownTo(t.Context(), versionWithoutPages)
	require.NoError(t, err)

	require.NoError(t, database.Migrate(t.Context(), pool))

	assert.Equal(t, expected, testserver.Decode[api.Narration](fixture.play("standard")))
	assert.Equal(t, expectedMP3, fixture.Send("GET", fixture.storyPath+"/audio", nil).Body)
}
