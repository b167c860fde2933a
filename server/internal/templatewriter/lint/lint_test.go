package lint_test

import (
	"fmt"
	"os"
	"strings"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fablelamp/server/internal/templatewriter/library"
	"fablelamp/server/internal/templatewriter/lint"
)

const (
	framePath = "session-frames/example.yaml"
	plotPath  = "plots/example.yaml"
)

// findProblems loads and checks a fixture in which each oldText is replaced with newText.
func findProblems(t *testing.T, path, oldText, newText string) string {
	return findProblemsInDirectory(t, "testdata", path, oldText, newText)
}

func findProblemsInDirectory(t *testing.T, directory, path, oldText, newText string) string {
	source, err := os.ReadFile(directory + "/" + path)
	require.NoError(t, err)
	require.Contains(t, string(source), oldText)
	files := fstest.MapFS{path: {Data: []byte(strings.ReplaceAll(string(source), oldText, newText))}}

	content, problems := library.Load(files)
	return fmt.Sprint(append(problems, lint.CheckFiles(content)...))
}

func TestValidFilesHaveNoProblems(t *testing.T) {
	for _, path := range []string{framePath, plotPath} {
		assert.Equal(t, "[]", findProblems(t, path, "", ""))
	}
}

func TestProblemNamesFileLineAndPart(t *testing.T) {
	problems := findProblems(t, framePath, "a red kite.", "{a kite}.")

	assert.Contains(t, problems, "session-frames/example.yaml:6: before: slot {kite} is unknown")
}

func TestPassageRules(t *testing.T) {
	for _, test := range []struct{ oldText, newText, expectedMessage string }{
		{"ages:", "age:", "field age not found"},
		{"ages: any", "ages: teens", "“teens” is not one of"},
		{"pose: sit", "pose: fly", "“fly” is not one of"},
		{"[interest]", "[rainy]", "“rainy” is not one of"},
		{"[interest]", "[young]", "{interest} needs the condition [interest]"},
		{"[else] It had a long tail.", "[else]", "has 1 sentences, expected 2 to 3"},
		{"{hero} drew a red", "{they} drew a red", "no line contains {hero}"},
		{"a red kite.", "a kite. It flew.", "line has 2 sentences"},
		{"a red kite.", "a red kite", "does not end in"},
		{"a red kite.", "Jo's kite.", "straight quotation mark"},
		{"a red kite.", "a “red kite.", "quotation marks are unbalanced"},
		{"a red kite.", "a coping skill.", "therapy vocabulary"},
		{"a red kite.", "a {feeling}.", "write {a feeling}"},
		{"The sun was warm.", "It had a long tail.", "sentence repeats line 8"},
		{"a red kite.", "an extraordinarily complicated, unnecessarily decorative, aerodynamically impossible helicopter.", "readability"},
	} {
		assert.Contains(t, findProblems(t, framePath, test.oldText, test.newText), test.expectedMessage)
	}
}

func TestPlotRules(t *testing.T) {
	for _, test := range []struct{ oldText, newText, expectedMessage string }{
		{"length: medium", "length: long", "a medium story has 5 pages, expected 8"},
		{"{interest}", "kites", "{interest}: no line contains the slot"},
		{"{partners}", "Jo", "0 pages contain {partners}"},
		{"feat: saved a kite", "", "feat: value is missing"},
		{"[favorite]", "[toy]", "{favorite}: no line contains the slot"},
		{"{partners}", "{they} and {partners}", "Mila and Theo and Amir"},
		{"@echo", "It was hard.", "has 0 @echo lines"},
		{"refrain: ", "refrain: Far, far too many words for ", "expected 2 to 5 words"},
	} {
		assert.Contains(t, findProblems(t, plotPath, test.oldText, test.newText), test.expectedMessage)
	}
}

func TestCheckCompletenessNamesAMissingFile(t *testing.T) {
	assert.Contains(t, fmt.Sprint(lint.CheckCompleteness(library.Library{})), "situations/everyday.yaml: file: is missing")
}

func TestFollowUpAndRecapRules(t *testing.T) {
	const followUpPath, themePath = "follow-ups/tagalong.yaml", "themes/big-worries.yaml"
	for _, test := range []struct{ path, oldText, newText, expectedMessage string }{
		{followUpPath, "length: medium", "length: long", "a medium story has 5 pages, expected 8"},
		{followUpPath, "{premise}", "It was hard.", "{premise}: no line contains the slot"},
		{followUpPath, "{outcome}", "It was over.", "{outcome}: no line contains the slot"},
		{followUpPath, "{adult.with_role}", "{adult}", "{adult.with_role}: no line contains the slot"},
		{followUpPath, "{feeling}", "{companion}", "slot {companion} is unknown or not allowed here"},
		{themePath, `premise: "`, `premise: "It was late. `, "recap: line has 2 sentences"},
		{themePath, "  tips:", "    - Why did the hero hide?\n  tips:", "must not refer to the scenario"},
	} {
		assert.Contains(t, findProblemsInDirectory(t, "../content", test.path, test.oldText, test.newText), test.expectedMessage)
	}
}
