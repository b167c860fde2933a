package templatewriter

import (
	"slices"
	"strings"

	"fablelamp/server/internal/templatewriter/library"
	"fablelamp/server/internal/templatewriter/textblock"
	"fablelamp/server/internal/writing"
)

// story holds the choices that have been made for one request.
type story struct {
	request    writing.Request
	ageBand    library.AgeBand
	excluded   exclusions
	conditions []string
	// slots holds the values that do not depend on the subject.
	slots map[string]textblock.Value
	// phrases holds {interest} and {favorite}, whose possessive depends on the subject.
	phrases map[string]nounPhrase
	// teams holds the values of the {team} slots that are still to be rendered.
	teams []textblock.Value
	// rename replaces each fictional name that a real child has.
	rename func(string) string
}

func (writer *Writer) newStory(request writing.Request) *story {
	ageBand := library.GetAgeBand(request.Age)
	story := &story{
		request:    request,
		ageBand:    ageBand,
		excluded:   writer.newExclusions(request.ExcludedTopics),
		conditions: []string{string(ageBand), string(request.Tone)},
		slots:      map[string]textblock.Value{},
		phrases:    map[string]nounPhrase{},
	}
	if request.Length == writing.Short {
		story.conditions = append(story.conditions, library.ShortCondition)
	}
	if favorites := writer.listAllowed(story, request.Favorites); len(favorites) > 0 {
		phrase, kind := parseFavorite(favorites[0])
		story.setPhrase(library.FavoriteSlot, phrase)
		story.conditions = append(story.conditions, kind)
	}
	return story
}

// listAllowed returns the interests or favorites that touch no excluded topic, starting with the one whose turn it is.
func (writer *Writer) listAllowed(story *story, texts []string) []string {
	allowed := filter(texts, func(text string) bool {
		isInExcludedLocation := len(story.excluded.locationIDs) > 0 &&
			slices.Contains(story.excluded.locationIDs, writer.matchLocationID(text))
		return trimPunctuation(text) != "" && story.excluded.allows(text) && !isInExcludedLocation
	})
	return rotate(allowed, story.request.History.StoryCount)
}

func (story *story) setPhrase(slotName string, phrase nounPhrase) {
	story.phrases[slotName] = phrase
	story.conditions = append(story.conditions, library.SlotGuards[slotName])
}

func (story *story) setNames(slotName string, names ...string) {
	story.slots[slotName] = joinNames(names...)
	story.conditions = append(story.conditions, library.SlotGuards[slotName])
}

func (story *story) selectLines(parts ...library.Part) []textblock.Line {
	var lines []textblock.Line
	for _, part := range parts {
		lines = append(lines, part.SelectLines(story.request.ReadingLevel, story.conditions)...)
	}
	return lines
}

func (story *story) selectRenamedLines(part library.Part) []textblock.Line {
	lines := story.selectLines(part)
	for index, line := range lines {
		lines[index].Template = line.MapLiterals(story.rename)
	}
	return lines
}

// allowsParts reports whether the text that this story would take from parts mentions no excluded topic.
func (story *story) allowsParts(parts ...library.Part) bool {
	if len(story.excluded.stems) == 0 {
		return true
	}
	for _, part := range library.FilterParts(parts, story.request.Length) {
		for _, line := range part.SelectLines(story.request.ReadingLevel, story.conditions) {
			if !story.excluded.allowsLine(line) {
				return false
			}
		}
	}
	return true
}

func (story *story) newResolver(subject subject) textblock.Resolver {
	return func(slotName string) textblock.Value {
		if value, found := subject.resolveSlot(slotName); found {
			return value
		}
		if phrase, found := story.phrases[slotName]; found {
			return textblock.Value{Text: phrase.render(subject)}
		}
		if slotName == library.TeamSlot {
			team := story.teams[0]
			story.teams = story.teams[1:]
			return team
		}
		return story.slots[slotName]
	}
}

func renderLines(lines []textblock.Line, resolve textblock.Resolver) string {
	sentences := make([]string, len(lines))
	for index, line := range lines {
		sentences[index] = line.Render(resolve)
	}
	return strings.Join(sentences, " ")
}

func listAllLines(parts []library.Part) []textblock.Line {
	var lines []textblock.Line
	for _, part := range parts {
		lines = append(lines, part.Lines()...)
	}
	return lines
}

func joinLiteralText(lines []textblock.Line) string {
	var text strings.Builder
	for _, line := range lines {
		text.WriteString(line.LiteralText() + "\n")
	}
	return text.String()
}
