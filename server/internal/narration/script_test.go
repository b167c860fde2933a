package narration

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestScriptPausesLongerAfterTheTitleAndEachPage(t *testing.T) {
	script, timings := buildScript("Thump", []string{"Mila woke. Who was it?", "It was Fern."}, nil)

	assert.Equal(t, []Utterance{
		{"Thump", pagePause}, {"Mila woke.", sentencePause}, {"Who was it?", pagePause}, {"It was Fern.", pagePause},
	}, script)
	assert.Equal(t, []Timing{
		{PageIndex: -1, Text: "Thump"}, {PageIndex: 0, Text: "Mila woke."},
		{PageIndex: 0, Text: "Who was it?"}, {PageIndex: 1, Text: "It was Fern."},
	}, timings)
}

func TestTimingKeepsTheNameThatIsRespelled(t *testing.T) {
	_, timings := buildScript("", []string{"Siobhán ran."}, []spokenHero{{Name: "Siobhán", Pronunciation: "shiv-AWN"}})

	assert.Equal(t, []Timing{{Text: "Siobhán ran."}}, timings)
}

func TestSplitScriptByPage(t *testing.T) {
	for name, testCase := range map[string]struct {
		title    string
		pages    []string
		expected map[int][]string
	}{
		"title joins page 0":  {"Thump", []string{"Mila woke. Who?", "Fern."}, map[int][]string{0: {"Thump", "Mila woke.", "Who?"}, 1: {"Fern."}}},
		"no title":            {"", []string{"Mila woke.", "Fern."}, map[int][]string{0: {"Mila woke."}, 1: {"Fern."}}},
		"page without speech": {"", []string{"Mila woke.", "…", "Fern."}, map[int][]string{0: {"Mila woke."}, 2: {"Fern."}}},
	} {
		texts := map[int][]string{}
		for _, page := range splitScriptByPage(buildScript(testCase.title, testCase.pages, nil)) {
			for _, utterance := range page.Utterances {
				texts[page.PageIndex] = append(texts[page.PageIndex], utterance.Text)
			}
		}

		assert.Equal(t, testCase.expected, texts, name)
	}
}

func TestSpokenText(t *testing.T) {
	for name, testCase := range map[string]struct {
		heroes         []spokenHero
		page, expected string
	}{
		"pronunciation":        {[]spokenHero{{Name: "Siobhán", Pronunciation: "shiv-AWN"}}, "Siobhán’s hat fell.", "shiv-awn’s hat fell."},
		"whole words only":     {[]spokenHero{{Name: "Al", Pronunciation: "ahl"}}, "Also, Al ran.", "Also, ahl ran."},
		"longest name first":   {[]spokenHero{{Name: "Ana", Pronunciation: "ah-na"}, {Name: "Ana Sofía"}}, "Ana Sofía met Ana.", "Ana Sofía met ah-na."},
		"name with a period":   {[]spokenHero{{Name: "A.J."}}, "Then A.J. ran.", "Then A.J. ran."},
		"name without letters": {[]spokenHero{{Name: "🦄"}}, "Then 🦄 ran.", "Then our hero ran."},
		"studentRef":           {[]spokenHero{{Name: "Al", StudentRef: "S-1042"}}, "Al liked S-1042.", "Al liked ."},
	} {
		script, _ := buildScript("", []string{testCase.page}, testCase.heroes)

		assert.Equal(t, []Utterance{{testCase.expected, pagePause}}, script, name)
	}
}
