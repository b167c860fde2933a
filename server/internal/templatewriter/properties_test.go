package templatewriter_test

import (
	"context"
	"flag"
	"os"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"fablelamp/server/internal/moderation"
	"fablelamp/server/internal/scene"
	"fablelamp/server/internal/sel"
	"fablelamp/server/internal/templatewriter/library"
	"fablelamp/server/internal/writing"
)

// TestMain makes the property tests repeatable. The command line can still override these flags.
func TestMain(m *testing.M) {
	for name, value := range map[string]string{"rapid.seed": "1", "rapid.checks": "300", "rapid.nofailfile": "true"} {
		if err := flag.Set(name, value); err != nil {
			panic(err)
		}
	}
	os.Exit(m.Run())
}

var (
	awkwardNames = []string{"Mila", "{{.Hero}}", "{hero}", "%s", "<b>Al</b>", "李明", "D'Andre", "J.J.", "María José", "eli", "Fern", "Mary-Kate"}
	pronounSets  = []string{"", "she/her", "he/him", "they/them", "she/they", "xe/xem", "any"}
)

func drawRequest(t *rapid.T) writing.Request {
	request := writing.Request{
		Age:          rapid.IntRange(2, 14).Draw(t, "age"),
		ReadingLevel: rapid.SampledFrom(writing.ReadingLevels).Draw(t, "level"),
		Length:       rapid.SampledFrom(writing.Lengths).Draw(t, "length"),
		Tone:         rapid.SampledFrom(writing.Tones).Draw(t, "tone"),
		Setting:      rapid.SampledFrom(getWriter(t).Situations()).Draw(t, "situation").Label,
		Interests:    drawSubset(t, "interests", 3, "dinosaurs", "Minecraft", "owls", "Panic! at the Disco", "my dog", "ballet"),
		Friends:      drawSubset(t, "friends", 3, "Sam", "T.J.", "Bolt", "%d"),
		Favorites:    drawSubset(t, "favorites", 3, "teddy", "my blue blanket", "pancakes!", "Dr. Seuss", "purple"),
		History:      writing.History{StoryCount: rapid.IntRange(0, 500).Draw(t, "storyCount")},
		Seed:         rapid.Uint64().Draw(t, "seed"),
	}
	heroCount := rapid.SampledFrom([]int{1, 1, 1, 2, 3, 4}).Draw(t, "heroCount")
	for _, name := range rapid.Permutation(awkwardNames).Draw(t, "names")[:heroCount] {
		request.Heroes = append(request.Heroes, writing.Hero{FirstName: name, Pronouns: rapid.SampledFrom(pronounSets).Draw(t, "pronouns")})
	}
	if heroCount == 1 && rapid.IntRange(0, 2).Draw(t, "kind") == 0 {
		request.Session = &writing.Session{
			ThemeID: rapid.SampledFrom(sel.Themes()).Draw(t, "theme").ID,
			SkillID: rapid.SampledFrom(sel.Skills()).Draw(t, "skill").ID,
		}
		if rapid.Bool().Draw(t, "isFollowUp") {
			request.History.PlotIDs, request.History.PendingCount = []string{request.Session.ThemeID}, rapid.IntRange(0, 8).Draw(t, "pendingCount")
		}
	}
	return request
}

func drawSubset(t *rapid.T, label string, maxCount int, values ...string) []string {
	return rapid.SliceOfNDistinct(rapid.SampledFrom(values), 0, maxCount, rapid.ID).Draw(t, label)
}

func checkEveryStory(t *testing.T, check func(*rapid.T, writing.Request, writing.Draft)) {
	rapid.Check(t, func(t *rapid.T) {
		request := drawRequest(t)
		check(t, request, writeStory(t, request))
	})
}

func TestEveryStoryIsAValidDraft(t *testing.T) {
	checkEveryStory(t, func(t *rapid.T, request writing.Request, draft writing.Draft) {
		require.NoError(t, writing.ValidateDraft(request, draft), joinText(draft))
	})
}

func TestEveryPageNamesTheLeadAsTyped(t *testing.T) {
	checkEveryStory(t, func(t *rapid.T, request writing.Request, draft writing.Draft) {
		for _, page := range draft.Pages {
			require.Contains(t, page, request.Heroes[0].FirstName)
		}
	})
}

func TestOnlyTheRefrainRepeats(t *testing.T) {
	checkEveryStory(t, func(t *rapid.T, request writing.Request, draft writing.Draft) {
		refrain := findRefrain(t, draft.PlotID)
		var earlier []string
		for _, sentence := range splitStory(request, draft) {
			if refrain == "" || !strings.Contains(sentence, refrain) {
				require.NotContains(t, earlier, sentence)
			}
			earlier = append(earlier, sentence)
		}
	})
}

func TestEveryStoryPassesModeration(t *testing.T) {
	checkEveryStory(t, func(t *rapid.T, request writing.Request, draft writing.Draft) {
		require.NoError(t, moderation.New(nil).CheckDraft(context.Background(), request, draft), joinText(draft))
	})
}

func TestEveryPageHasASceneFromTheVocabulary(t *testing.T) {
	checkEveryStory(t, func(t *rapid.T, request writing.Request, draft writing.Draft) {
		require.Len(t, draft.Scenes, len(draft.Pages))
		for _, picture := range draft.Scenes {
			require.Contains(t, slices.Concat(scene.LocationIDs, scene.RoomIDs), picture.Location)
			require.Contains(t, slices.Concat(scene.Props, []string{""}), picture.Prop)
			require.Len(t, picture.Heroes, len(request.Heroes))
			require.Contains(t, picture.Description, request.Heroes[0].FirstName)
		}
	})
}

func TestConsecutiveScenesDiffer(t *testing.T) {
	checkEveryStory(t, func(t *rapid.T, _ writing.Request, draft writing.Draft) {
		for index, current := range draft.Scenes[1:] {
			previous := draft.Scenes[index]
			require.NotEqual(t,
				[]any{previous.Location, previous.Backdrop, previous.Framing}, []any{current.Location, current.Backdrop, current.Framing})
		}
	})
}

func TestEveryStoryStartsAndEndsInARoom(t *testing.T) {
	checkEveryStory(t, func(t *rapid.T, _ writing.Request, draft writing.Draft) {
		require.Subset(t, scene.RoomIDs, []string{draft.Scenes[0].Location, draft.Scenes[len(draft.Scenes)-1].Location})
	})
}

func TestEqualRequestsGiveEqualDrafts(t *testing.T) {
	checkEveryStory(t, func(t *rapid.T, request writing.Request, draft writing.Draft) {
		require.Equal(t, draft, writeStory(t, request))
	})
}

func TestEveryPlotIsValidInEveryLocationLevelAndLength(t *testing.T) {
	content := getContent(t)
	for _, plot := range slices.Concat(content.Plots, content.GroupPlots) {
		for index, location := range content.Locations {
			for _, level := range writing.ReadingLevels {
				request := newPlotRequest(content, plot)
				request.Setting, request.ReadingLevel, request.Length = location.Label, level, writing.Lengths[index%len(writing.Lengths)]

				draft := writeStory(t, request)

				require.Equal(t, plot.ID, draft.PlotID)
				assert.NoError(t, writing.ValidateDraft(request, draft), joinText(draft))
			}
		}
	}
}

// newPlotRequest returns a request whose history holds every plot but the given one.
func newPlotRequest(content library.Library, plot library.Plot) writing.Request {
	request := newRequest()
	request.IsGroup = plot.JoinIn.Source != ""
	if plot.Ages == library.Older {
		request.Age = 11
	}
	for _, other := range slices.Concat(content.Plots, content.GroupPlots) {
		if other.ID != plot.ID {
			request.History.PlotIDs = append(request.History.PlotIDs, other.ID)
		}
	}
	return request
}

func findRefrain(t require.TestingT, plotID string) string {
	for _, plot := range getContent(t).Plots {
		if plot.ID == plotID {
			return plot.Refrain
		}
	}
	return ""
}

func splitStory(request writing.Request, draft writing.Draft) []string {
	return writing.SplitSentences(strings.Join(draft.Pages, " "), request.VerbatimTerms()...)
}
