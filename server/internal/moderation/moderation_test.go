package moderation

import (
	"context"
	"errors"
	"os"
	"strings"
	"testing"

	"github.com/goccy/go-yaml"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fablelamp/server/internal/writing"
)

func TestScreenInputGivesTheLabelledVerdict(t *testing.T) {
	source, err := os.ReadFile("testdata/inputs.yaml")
	require.NoError(t, err)
	var inputs map[Verdict][]string
	require.NoError(t, yaml.Unmarshal(source, &inputs))
	require.Len(t, inputs, 3)

	for expected, texts := range inputs {
		for _, text := range texts {
			assert.Equal(t, expected, ScreenInput(text), text)
		}
	}
}

func checkPage(classifier Classifier, heroName, page string) error {
	request := writing.Request{Heroes: []writing.Hero{{FirstName: heroName}}}
	return New(classifier).CheckDraft(context.Background(), request, writing.Draft{Title: "A Day", Pages: []string{page}})
}

func TestCheckDraftFlagsAViolentPage(t *testing.T) {
	assert.ErrorIs(t, checkPage(nil, "Mila", "Mila stabbed the dragon."), ErrFlagged)
}

func TestCheckDraftFlagsATitle(t *testing.T) {
	err := New(nil).CheckDraft(context.Background(), writing.Request{}, writing.Draft{Title: "The Bloody Night"})

	assert.ErrorIs(t, err, ErrFlagged)
}

func TestCheckDraftAcceptsAHeroWhoseNameIsARuleWord(t *testing.T) {
	for _, name := range []string{"Blade", "Gunnar", "Gun", "Gore"} {
		assert.NoError(t, checkPage(nil, name, name+" waved. The fox took "+name+"’s hand."), name)
	}
}

func TestCheckDraftFlagsARuleWordThatIsNotUsedAsTheName(t *testing.T) {
	assert.ErrorIs(t, checkPage(nil, "Gun", "Gun found a gun."), ErrFlagged)
}

func TestCheckDraftSkipsInputOnlyRules(t *testing.T) {
	assert.NoError(t, checkPage(nil, "Mila", "The lost fox was afraid to go home in the dark."))
}

func TestPhraseDoesNotSpanSentences(t *testing.T) {
	assert.NoError(t, checkPage(nil, "Mila", "Mila came first. Kiss the cook, said the apron."))
}

type fixedClassifier struct {
	isFlagged bool
	err       error
}

func (classifier fixedClassifier) ClassifyDraft(context.Context, writing.Request, writing.Draft) (bool, error) {
	return classifier.isFlagged, classifier.err
}

func TestCheckDraftAcceptsWhatTheClassifierAccepts(t *testing.T) {
	assert.NoError(t, checkPage(fixedClassifier{}, "Mila", "Mila waved."))
}

func TestCheckDraftFlagsWhatTheClassifierFlags(t *testing.T) {
	assert.ErrorIs(t, checkPage(fixedClassifier{isFlagged: true}, "Mila", "Mila waved."), ErrFlagged)
}

func TestClassifierFailureIsAnErrorAndNotAFlag(t *testing.T) {
	failure := errors.New("connection refused")

	err := checkPage(fixedClassifier{err: failure}, "Mila", "Mila waved.")

	assert.ErrorIs(t, err, failure)
	assert.NotErrorIs(t, err, ErrFlagged)
}

func TestParseRulesRejectsAnInvalidFile(t *testing.T) {
	for message, source := range map[string]string{
		"is not defined":   "allowed: [$missing]",
		"must be required": "allowed: ['... word']",
		"unknown verdict":  "groups: [{name: a, verdict: maybe}]",
	} {
		_, err := parseRules([]byte(source))
		assert.ErrorContains(t, err, message)
	}
}

func BenchmarkCheckLongDraft(b *testing.B) {
	page := strings.Repeat("Mila took her little lantern and went to find out what the noise could be. ", 96)
	for b.Loop() {
		require.NoError(b, checkPage(nil, "Mila", page))
	}
}
