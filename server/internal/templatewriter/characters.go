package templatewriter

import (
	"cmp"
	"maps"
	"regexp"
	"slices"
	"strings"

	"fablelamp/server/internal/english"
	"fablelamp/server/internal/writing"
)

// midSentencePrefix matches what precedes a word that starts no sentence.
const midSentencePrefix = `(?:[\pL,] |\b(?:Mr|Mrs|Ms|Mx|Dr)\. )`

var wordPattern = regexp.MustCompile(`\pL+`)

// titleWords are capitalized in prose, but are no character's name.
var titleWords = strings.Fields("I Mr Mrs Ms Mx Dr Coach Nurse Mom Dad Grandma Grandpa Aunt Uncle")

// spareNames suit any gender, and work as a surname too.
var spareNames = strings.Fields(`
	Ellis Quinn Marlow Arden Sutton Hollis Lennox Darby Linden Winslow Tatum Perry Merritt Greer Larkin Sloan
	Ainsley Blair Corey Devin Emery Flynn Harley Jessop Kendall Monroe Noel Oakley Paxton`)

// listRealNames returns the names that no fictional character may have.
func (story *story) listRealNames() []string {
	return slices.Concat(story.request.HeroNames(), story.request.Friends, story.request.PrivateTerms)
}

// newCharacterRenamer returns a function that replaces each fictional name in text which is among realNames,
// so that no side character seems to be a real child.
func (writer *Writer) newCharacterRenamer(text string, realNames []string) func(string) string {
	replacements := map[string]string{}
	for _, realName := range realNames {
		name := english.Capitalize(realName)
		if replacements[name] == "" && writer.isCharacterName(text, name) {
			unusedNames := filter(spareNames, func(spare string) bool { return !strings.Contains(text, spare) })
			replacements[name] = findUnusedName(unusedNames, slices.Concat(realNames, slices.Collect(maps.Values(replacements))))
		}
	}
	return func(literal string) string {
		if len(replacements) == 0 {
			return literal
		}
		return wordPattern.ReplaceAllStringFunc(literal, func(word string) string { return cmp.Or(replacements[word], word) })
	}
}

// isCharacterName tells "Mr. Park" from the "He" that starts a sentence. Both are also real surnames.
func (writer *Writer) isCharacterName(text, name string) bool {
	if slices.Contains(titleWords, name) || !strings.Contains(text, name) || !writing.ContainsTerm(text, name) {
		return false
	}
	return !writer.lexicon.lowerCaseWords[strings.ToLower(name)] ||
		regexp.MustCompile(midSentencePrefix+regexp.QuoteMeta(name)+`\b`).MatchString(text)
}
