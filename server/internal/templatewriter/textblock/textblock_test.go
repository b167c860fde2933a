package textblock_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fablelamp/server/internal/templatewriter/textblock"
)

const blockSource = `One.
+ Optional.
[friend night] Both.
[friend] Friend.
[else] Neither.
[team] Team.
[else]`

func selectSources(t *testing.T, includeOptional bool, conditions ...string) []string {
	block, err := textblock.ParseBlock(blockSource, 1)
	require.NoError(t, err)
	var sources []string
	for _, line := range block.Select(conditions, includeOptional) {
		sources = append(sources, line.Source)
	}
	return sources
}

func parseTemplate(t *testing.T, source string) textblock.Template {
	template, err := textblock.ParseTemplate(source, 1)
	require.NoError(t, err)
	return template
}

func resolveTo(value textblock.Value) textblock.Resolver {
	return func(string) textblock.Value { return value }
}

func TestSelectFallsBackToElse(t *testing.T) {
	assert.Equal(t, []string{"One.", "Neither."}, selectSources(t, false))
}

func TestSelectIncludesOptionalLinesOnRequest(t *testing.T) {
	assert.Equal(t, []string{"One.", "Optional.", "Neither."}, selectSources(t, true))
}

func TestSelectNeedsEveryConditionOfALine(t *testing.T) {
	assert.Equal(t, []string{"One.", "Friend."}, selectSources(t, false, "friend"))
}

func TestSelectTakesTheFirstLineThatHolds(t *testing.T) {
	assert.Equal(t, []string{"One.", "Both.", "Team."}, selectSources(t, false, "friend", "night", "team"))
}

func TestParseBlockNamesTheLineOfASyntaxError(t *testing.T) {
	for source, expectedMessage := range map[string]string{
		"One.\n[team] Two.":             "line 11: conditional set has no [else]",
		"[team] One.\nTwo.":             "line 11: expected [else]",
		"[else] One.":                   "line 10: [else] follows no conditional line",
		"[team] One.\n+ [else] Two.":    "line 11: + belongs on the first line",
		"One.\nTwo.\n{hero went home.":  "line 12: stray brace",
		"[team] [friend] One.\n[else] ": "line 10: stray brace or bracket",
	} {
		_, err := textblock.ParseBlock(source, 10)

		assert.ErrorContains(t, err, expectedMessage)
	}
}

func TestRenderAppliesArticlesAndCapitals(t *testing.T) {
	for source, expected := range map[string]string{
		"{x} fell.":                "Oar fell.",
		"“{a x}!” said Jo.":        "“An oar!” said Jo.",
		"It was {a x}. {x} first.": "It was an oar. Oar first.",
		"“Why?” {x} asked.":        "“Why?” oar asked.",
		"the end.":                 "The end.",
	} {
		assert.Equal(t, expected, parseTemplate(t, source).Render(resolveTo(textblock.Value{Text: "oar"})))
	}
}

func TestRenderKeepsANameAsTyped(t *testing.T) {
	for _, name := range []string{"eli", "{hero}", "%s", "<b>Al</b>", "李明"} {
		assert.Equal(t, name+" ran.", parseTemplate(t, "{hero} ran.").Render(resolveTo(textblock.Value{Text: name, KeepsCase: true})))
	}
}

func TestRenderHandlesANameThatEndsInAPeriod(t *testing.T) {
	text := parseTemplate(t, "Jo gave {hero} Fern’s hat for {hero}.").Render(resolveTo(textblock.Value{Text: "J.J.", KeepsCase: true}))

	assert.Equal(t, "Jo gave J.J.\u00a0Fern’s hat for J.J.", text)
}

func TestRenderTitleUsesTitleCase(t *testing.T) {
	title := parseTemplate(t, "{x} and {x}").RenderTitle(resolveTo(textblock.Value{Text: "the sheet of foil"}))

	assert.Equal(t, "The Sheet of Foil and the Sheet of Foil", title)
}
