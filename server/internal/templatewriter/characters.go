package templatewriter

import (
	"regexp"
	"slices"
	"strings"

	"fablelamp/server/internal/templatewriter/library"
)

var (
	// characterNamePattern matches a capitalized word that starts no sentence, or that acts as only a person does.
	characterNamePattern = regexp.MustCompile(`(?:[\pL,] |\b(?:Mr|Mrs|Ms|Mx|Dr)\. )(\p{Lu}\p{Ll}+)|(\p{Lu}\p{Ll}+)(?:’s | \p{Ll}+ed\b| said\b)`)
	wordPattern          = regexp.MustCompile(`\pL+`)
)

// spareNames suit any gender, and work as a surname too.
var spareNames = strings.Fields(`
	Ellis Quinn Marlow Arden Sutton Hollis Lennox Darby Linden Winslow Tatum Perry Merritt Greer Larkin Sloan
	Ainsley Blair Corey Devin Emery Flynn Harley Jessop Kendall Lane Monroe Noel Oakley Paxton`)

// newCharacterRenamer returns a function that replaces each fictional name which a real child has,
// so that no counselor story seems to be about a classmate.
func newCharacterRenamer(parts []library.Part, scenario library.Scenario, realNames []string) func(string) string {
	text := joinLiteralText(listAllLines(parts)) + "by " + scenario.Slots[library.AdultSlot].LiteralText()
	characterNames := findCharacterNames(text, realNames)

	takenNames := slices.Concat(realNames, filter(spareNames, func(name string) bool { return strings.Contains(text, name) }))
	replacements := map[string]string{}
	for _, name := range characterNames {
		replacements[name] = findUnusedName(spareNames, takenNames)
		takenNames = append(takenNames, replacements[name])
	}
	return func(literal string) string {
		if len(replacements) == 0 {
			return literal
		}
		return wordPattern.ReplaceAllStringFunc(literal, func(word string) string {
			if replacement, found := replacements[word]; found {
				return replacement
			}
			return word
		})
	}
}

// findCharacterNames returns the names in text that are among realNames.
func findCharacterNames(text string, realNames []string) []string {
	var names []string
	for _, match := range characterNamePattern.FindAllStringSubmatch(text, -1) {
		if name := match[1] + match[2]; !slices.Contains(names, name) && containsName(realNames, name) {
			names = append(names, name)
		}
	}
	return names
}
