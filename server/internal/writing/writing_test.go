package writing_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"fablelamp/server/internal/writing"
)

func TestSplitSentences(t *testing.T) {
	for text, expected := range map[string][]string{
		"":                            nil,
		"One. Two!\nThree":            {"One.", "Two!", "Three"},
		"“Look!” said Mila. “Where?”": {"“Look!” said Mila.", "“Where?”"},
		`"Stop." Mila sat.`:           {`"Stop."`, "Mila sat."},
		"Ms. Lee met Dr. Fox. Hi.":    {"Ms. Lee met Dr. Fox.", "Hi."},
		"J.J. ran to J.J. He fell.":   {"J.J. ran to J.J.", "He fell."},
		"It was 3.5 feet... or more.": {"It was 3.5 feet... or more."},
		"It rained. 李明 ran.":          {"It rained.", "李明 ran."},
	} {
		assert.Equal(t, expected, writing.SplitSentences(text))
	}
}

func TestSentenceNeverEndsInsideAVerbatimTerm(t *testing.T) {
	assert.Equal(t, []string{"A. J. ran.", "Hi."}, writing.SplitSentences("A. J. ran. Hi.", "A. J."))
}

func TestSentenceCanStartWithALowerCaseName(t *testing.T) {
	assert.Equal(t, []string{"It rained.", "eli ran."}, writing.SplitSentences("It rained. eli ran.", "eli"))
}

func newValidDraft(name string) (writing.Request, writing.Draft) {
	request := writing.Request{Heroes: []writing.Hero{{FirstName: name}}, ReadingLevel: writing.PreReader, Length: writing.Short}
	return request, writing.Draft{Title: "The Kite", Pages: slices.Repeat([]string{"It was windy. " + name + " ran."}, 5)}
}

func TestValidateDraftAcceptsAwkwardNames(t *testing.T) {
	for _, name := range []string{"Mila", "{{.Hero}}", "%s", "<b>Al</b>", "李明", "D'Andre", "J.J.", "eli"} {
		assert.NoError(t, writing.ValidateDraft(newValidDraft(name)), name)
	}
}

func TestValidateDraftRejects(t *testing.T) {
	for name, modify := range map[string]func(*writing.Request, *writing.Draft){
		"an empty title":       func(_ *writing.Request, draft *writing.Draft) { draft.Title = " " },
		"a missing page":       func(_ *writing.Request, draft *writing.Draft) { draft.Pages = draft.Pages[1:] },
		"too few sentences":    func(_ *writing.Request, draft *writing.Draft) { draft.Pages[4] = "Mila ran." },
		"too many sentences":   func(_ *writing.Request, draft *writing.Draft) { draft.Pages[0] += " One. Two." },
		"a leftover slot":      func(_ *writing.Request, draft *writing.Draft) { draft.Pages[0] += " Hi, {hero}." },
		"a bracketed blank":    func(_ *writing.Request, draft *writing.Draft) { draft.Title = "[Name] and the Kite" },
		"a name inside a word": func(request *writing.Request, _ *writing.Draft) { request.Heroes[0].FirstName = "Mil" },
		"an unnamed second hero": func(request *writing.Request, _ *writing.Draft) {
			request.Heroes = append(request.Heroes, writing.Hero{FirstName: "Theo"})
		},
	} {
		t.Run(name, func(t *testing.T) {
			request, draft := newValidDraft("Mila")
			modify(&request, &draft)

			assert.ErrorIs(t, writing.ValidateDraft(request, draft), writing.ErrInvalidDraft)
		})
	}
}

func TestReadabilityCountsSyllables(t *testing.T) {
	for word, expected := range map[string]int{
		"the": 1, "cake": 1, "jumped": 1, "cakes": 1, "Jo’s": 1, "wanted": 2, "little": 2, "boxes": 2,
		"something": 2, "lonely": 2, "dinosaur": 3, "flip-flap": 2,
	} {
		assert.Equal(t, expected, writing.MeasureReadability(word, nil).SyllableCount, word)
	}
}

func TestReadabilityCountsAListOfNamesAsOneSyllable(t *testing.T) {
	readability := writing.MeasureReadability("Amelia, Theodore, and Isabella ran.", []string{"Amelia", "Theodore", "Isabella"})

	assert.Equal(t, writing.Readability{SentenceCount: 1, WordCount: 2, SyllableCount: 2}, readability)
}

func TestGradeLevelFollowsFleschKincaid(t *testing.T) {
	assert.InDelta(t, 6.01, writing.Readability{SentenceCount: 2, WordCount: 20, SyllableCount: 30}.GradeLevel(), 0.001)
}
