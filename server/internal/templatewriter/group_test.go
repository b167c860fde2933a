package templatewriter_test

import (
	"fmt"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"fablelamp/server/internal/scene"
	"fablelamp/server/internal/writing"
)

var memberNamePattern = regexp.MustCompile(`Member\d\d`)

func createMembers(count int) []writing.Hero {
	heroes := make([]writing.Hero, count)
	for index := range heroes {
		heroes[index].FirstName = fmt.Sprintf("Member%02d", index)
	}
	return heroes
}

func checkEveryGroupStory(t *testing.T, check func(*rapid.T, writing.Request, writing.Draft)) {
	rapid.Check(t, func(t *rapid.T) {
		request := drawRequest(t)
		request.IsGroup, request.Session, request.Heroes = true, nil, createMembers(rapid.IntRange(2, 30).Draw(t, "groupSize"))
		check(t, request, writeStory(t, request))
	})
}

func TestGroupStoryIsValidAndNamesEveryone(t *testing.T) {
	checkEveryGroupStory(t, func(t *rapid.T, request writing.Request, draft writing.Draft) {
		require.NoError(t, writing.ValidateDraft(request, draft), joinText(draft))
	})
}

func TestGroupStoryNamesTheLeadFirst(t *testing.T) {
	checkEveryGroupStory(t, func(t *rapid.T, request writing.Request, draft writing.Draft) {
		require.Equal(t, request.Heroes[0].FirstName, memberNamePattern.FindString(joinText(draft)))
	})
}

func TestGroupSentenceHasFiveNamesAtMost(t *testing.T) {
	checkEveryGroupStory(t, func(t *rapid.T, request writing.Request, draft writing.Draft) {
		for _, sentence := range splitStory(request, draft) {
			require.LessOrEqual(t, len(memberNamePattern.FindAllString(sentence, -1)), 5, sentence)
		}
	})
}

func TestGroupSceneShowsTheNamedChildrenFirst(t *testing.T) {
	checkEveryGroupStory(t, func(t *rapid.T, request writing.Request, draft writing.Draft) {
		for index, picture := range draft.Scenes {
			require.Len(t, picture.Heroes, min(len(request.Heroes), scene.MaxHeroCount))
			if memberNamePattern.MatchString(draft.Pages[index]) {
				require.Contains(t, draft.Pages[index], request.Heroes[picture.Heroes[0].HeroIndex].FirstName)
			}
		}
	})
}

func TestGroupStoryHasAJoinInCue(t *testing.T) {
	checkEveryGroupStory(t, func(t *rapid.T, _ writing.Request, draft writing.Draft) {
		require.NotEmpty(t, draft.JoinInCue)
	})
}

func TestEveryGroupPlotFitsEverySizeForPreReadersInAShortStory(t *testing.T) {
	content := getContent(t)
	require.NotEmpty(t, content.GroupPlots)
	for _, plot := range content.GroupPlots {
		for size := 2; size <= 30; size++ {
			request := newPlotRequest(content, plot)
			request.Heroes = createMembers(size)

			assert.NoError(t, writing.ValidateDraft(request, writeStory(t, request)), "%s, size %d", plot.ID, size)
		}
	}
}

func TestGroupWithoutNamesGetsAValidStory(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		request := drawRequest(t)
		request.IsGroup, request.Session, request.Heroes = true, nil, nil

		require.NoError(t, writing.ValidateDraft(request, writeStory(t, request)))
	})
}

func TestOlderGroupHasAPluralPossessive(t *testing.T) {
	request := newRequest()
	request.IsGroup, request.Heroes, request.Setting = true, nil, "Birthday"

	text := writeAllPlots(t, request)

	assert.Contains(t, text, "kids’ birthday")
	assert.NotContains(t, text, "kids’s")
}

func TestOlderGroupFirstGetsThePlotsWrittenForItsAge(t *testing.T) {
	request := newRequest()
	request.IsGroup, request.Age = true, 13
	for _, draft := range writeSeries(t, request, 4) {
		assert.Contains(t, []string{"escape-room", "one-fan-race", "silent-premiere", "tipping-town"}, draft.PlotID)
	}
}

func TestFiveCoHeroesGetAGroupPlot(t *testing.T) {
	request := newRequest()
	request.Heroes = createMembers(5)

	assert.NotEmpty(t, writeStory(t, request).JoinInCue)
}

func TestCoHeroesActInTheAdventure(t *testing.T) {
	request := newRequest()
	request.Heroes = createMembers(4)
	for _, draft := range writeSeries(t, request, 12) {
		middlePages := strings.Join(draft.Pages[1:len(draft.Pages)-1], " ")
		assert.Contains(t, middlePages, "Member01, Member02, and Member03", draft.PlotID)
	}
}

func TestThreeCoHeroesFormOneList(t *testing.T) {
	request := newRequest()
	request.Heroes = createMembers(3)

	assert.Empty(t, findMatches(writeAllPlots(t, request), `and Member\d\d and`))
}

func TestGroupWithoutNamesIsDrawnAsFourChildren(t *testing.T) {
	request := newRequest()
	request.IsGroup, request.Heroes = true, nil

	assert.Len(t, writeStory(t, request).Scenes[0].Heroes, 4)
}

func TestGroupIsDrawnInTheClassroomByDay(t *testing.T) {
	request := newRequest()
	request.IsGroup = true
	for _, request.Setting = range []string{"Tidy up", "Nap time"} {
		for _, draft := range writeSeries(t, request, 4) {
			assert.Equal(t, "classroom", draft.Scenes[0].Location)
			assert.Equal(t, "classroom", draft.Scenes[len(draft.Scenes)-1].Location)
		}
	}
}

func TestGroupSleepoverIsDrawnInABedroom(t *testing.T) {
	request := newRequest()
	request.IsGroup = true

	assert.Equal(t, "bedroom", writeStory(t, request).Scenes[0].Location)
}
