package templatewriter

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"fablelamp/server/internal/writing"
)

type pronounSet struct {
	subject, object, possessive, independentPossessive, reflexive string
}

var (
	singularThey = pronounSet{"they", "them", "their", "theirs", "themself"}
	pluralThey   = pronounSet{"they", "them", "their", "theirs", "themselves"}
)

var knownPronounSets = []pronounSet{
	{"she", "her", "her", "hers", "herself"},
	{"he", "him", "his", "his", "himself"},
	singularThey,
	{"xe", "xem", "xyr", "xyrs", "xemself"},
	{"ze", "zir", "zir", "zirs", "zirself"},
	{"ze", "hir", "hir", "hirs", "hirself"},
	{"ey", "em", "eir", "eirs", "emself"},
	{"fae", "faer", "faer", "faers", "faerself"},
	{"ve", "ver", "vis", "vis", "verself"},
	{"ne", "nem", "nir", "nirs", "nemself"},
	{"it", "it", "its", "its", "itself"},
}

// customPronounPattern matches "subject/object/possessive". Fewer forms cannot be inflected.
var customPronounPattern = regexp.MustCompile(`^(\pL+) ?/ ?(\pL+) ?/ ?(\pL+)`)

// parsePronouns returns the first set that the hero's pronouns name: "she/they" gives "she".
// It never guesses from the name; without a usable set it returns singular "they".
func parsePronouns(hero writing.Hero) pronounSet {
	text := strings.ToLower(strings.TrimSpace(hero.Pronouns))
	forms := strings.FieldsFunc(text, func(character rune) bool { return !unicode.IsLetter(character) })
	if len(forms) == 0 {
		return singularThey
	}
	candidates := slices.DeleteFunc(slices.Clone(knownPronounSets), func(set pronounSet) bool {
		return set.subject != forms[0] && set.object != forms[0]
	})
	if len(candidates) > 0 {
		index := slices.IndexFunc(candidates, func(set pronounSet) bool { return slices.Contains(forms, set.object) })
		return candidates[max(index, 0)]
	}
	if match := customPronounPattern.FindStringSubmatch(text); match != nil {
		return pronounSet{match[1], match[2], match[3], strings.TrimSuffix(match[3], "s") + "s", match[2] + "self"}
	}
	return singularThey
}
