package templatewriter

import (
	"strings"

	"fablelamp/server/internal/english"
	"fablelamp/server/internal/templatewriter/library"
	"fablelamp/server/internal/templatewriter/textblock"
	"fablelamp/server/internal/writing"
)

// subject is who {hero} and the pronoun slots refer to.
type subject struct {
	name     textblock.Value
	pronouns pronounSet
	isPlural bool
}

var groupNouns = map[library.AgeBand]textblock.Value{
	library.Young: {Text: "the children"},
	library.Older: {Text: "the kids", EndsInPluralS: true},
}

func newHeroSubject(hero writing.Hero) subject {
	return subject{name: joinNames(hero.FirstName), pronouns: parsePronouns(hero)}
}

// newCastSubject returns the subject for all heroes of request together.
func newCastSubject(request writing.Request) subject {
	switch {
	case usesGroupPlot(request):
		return subject{name: groupNouns[library.GetAgeBand(request.Age)], pronouns: pluralThey, isPlural: true}
	case len(request.Heroes) > 1:
		return subject{name: joinNames(request.HeroNames()...), pronouns: pluralThey, isPlural: true}
	default:
		return newHeroSubject(request.Heroes[0])
	}
}

func joinNames(names ...string) textblock.Value {
	return textblock.Value{Text: english.JoinList(names), KeepsCase: true}
}

// resolveSlot returns the value of a slot that depends on the subject.
func (subject subject) resolveSlot(slotName string) (value textblock.Value, found bool) {
	if singular, plural, isNumberSlot := strings.Cut(slotName, "/"); isNumberSlot {
		return selectForm(subject.isPlural, singular, plural), true
	}
	switch slotName {
	case library.HeroSlot:
		value = subject.name
	case "they":
		value.Text = subject.pronouns.subject
	case "them":
		value.Text = subject.pronouns.object
	case "their":
		value.Text = subject.pronouns.possessive
	case "theirs":
		value.Text = subject.pronouns.independentPossessive
	case "themself":
		value.Text = subject.pronouns.reflexive
	case "were":
		value = selectForm(subject.pronouns.subject == "they", "was", "were")
	case "was":
		value = selectForm(subject.isPlural, "was", "were")
	default:
		return value, false
	}
	return value, true
}

func selectForm(isPlural bool, singular, plural string) textblock.Value {
	if isPlural {
		return textblock.Value{Text: plural}
	}
	return textblock.Value{Text: singular}
}
