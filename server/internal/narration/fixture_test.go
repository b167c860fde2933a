package narration_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"fablelamp/server/dev/fake"
	"fablelamp/server/internal/account"
	"fablelamp/server/internal/api"
	"fablelamp/server/internal/narration"
	"fablelamp/server/test/testserver"
)

type object = testserver.Object

// hookedNarrator returns silence unless its hook returns an error.
type hookedNarrator func(script []narration.Utterance) error

func (hook hookedNarrator) Narrate(ctx context.Context, voiceID string, script []narration.Utterance) (narration.Recording, error) {
	if err := hook(script); err != nil {
		return narration.Recording{}, err
	}
	return fake.SilentNarrator{}.Narrate(ctx, voiceID, script)
}

// fixture is an account with one ready story.
type fixture struct {
	*testserver.Client
	t         testing.TB
	server    *testserver.Server
	child     api.Child
	story     api.Story
	storyPath string
}

func startFixture(t testing.TB, plan account.Plan, narrator narration.Narrator) fixture {
	server := testserver.Start(t, testserver.Options{Narrator: narrator})
	client := server.SignUp(plan)
	child := client.CreateChild(object{"name": "Siobhán Murphy", "studentRef": "S-1042"})
	story := client.CreateReadyStory(object{"childId": child.ID, "setting": "Bedtime"})
	return fixture{client, t, server, child, story, "/stories/" + story.ID.String()}
}

func (fixture fixture) play(voiceID string) testserver.Response {
	return fixture.Send("POST", fixture.storyPath+"/audio", object{"voice": voiceID})
}

func (fixture fixture) getNarration(voiceID string) api.Narration {
	return testserver.Decode[api.Narration](fixture.Send("GET", fixture.storyPath+"/narration?voice="+voiceID, nil))
}

func (fixture fixture) playUntilEnded(voiceID string) api.Narration {
	fixture.play(voiceID).RequireStatus(http.StatusOK)
	return fixture.waitUntilEnded(voiceID)
}

func (fixture fixture) waitUntilEnded(voiceID string) api.Narration {
	testserver.WaitUntil(fixture.t, "the narration ends", func() bool {
		return fixture.getNarration(voiceID).Status != api.AudioStatusGenerating
	})
	return fixture.getNarration(voiceID)
}

func (fixture fixture) listKeys() []string {
	keys, err := fixture.server.Store.ListKeys(fixture.t.Context(), "")
	require.NoError(fixture.t, err)
	return keys
}

// createUnqueuedJob returns the id of a generating narration that no worker will run, as after Redis lost its task.
func (fixture fixture) createUnqueuedJob() string {
	var jobID string
	require.NoError(fixture.t, fixture.server.DB.Raw(`
		INSERT INTO narrations VALUES (?, 'standard', ?, gen_random_uuid(), 'generating', ?, '', 0, '[]') RETURNING job_id`,
		fixture.story.ID, fixture.User.ID, fixture.server.Now().Add(narration.JobTimeout)).Scan(&jobID).Error)
	fixture.play("standard").RequireStatus(http.StatusOK)
	return jobID
}
