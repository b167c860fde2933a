package templatewriter

import (
	"fmt"
	"slices"

	"fablelamp/server/internal/templatewriter/library"
	"fablelamp/server/internal/templatewriter/textblock"
	"fablelamp/server/internal/writing"
)

// writeSessionStory never reads Session.Note or Friends into the text, so the story is safe to send home.
func (writer *Writer) writeSessionStory(request writing.Request) (writing.Draft, error) {
	theme, skill, err := writer.findSessionContent(request.Session.ThemeID, request.Session.SkillID)
	if err != nil {
		return writing.Draft{}, err
	}
	story := writer.newStory(request)
	if interests := writer.listAllowed(story, request.Interests); len(interests) > 0 {
		story.setPhrase(library.InterestSlot, parseInterest(interests[0]))
	}
	if followUp, found := writer.chooseFollowUp(story, theme.ID); found {
		return writer.writeFollowUp(story, followUp, theme, skill)
	}
	return writer.writeScenario(story, theme, skill)
}

func (writer *Writer) writeScenario(story *story, theme library.Theme, skill library.Skill) (writing.Draft, error) {
	request := story.request
	frames := filter(writer.content.SessionFrames, func(frame library.SessionFrame) bool {
		return frame.Ages.Includes(story.ageBand) && story.allowsParts(frame.Parts()...)
	})
	if len(frames) == 0 {
		return writing.Draft{}, fmt.Errorf("%w: no session frame", ErrNoContent)
	}
	frame := pick(frames, hashCast(request, "frame")+request.History.StoryCount)
	scenario := theme.GetScenario(story.ageBand)
	allParts := library.MergeSessionParts(scenario.Parts(), skill.Parts(), frame.Parts())

	story.rename = writer.newCharacterRenamer(joinScenarioText(allParts, scenario), story.listRealNames())
	resolve := story.newScenarioResolver(scenario)

	var pages []page
	room := scenario.Problem.Scene.Room
	for _, part := range library.FilterParts(allParts, request.Length) {
		spec := part.Scene
		if spec.Room == "" {
			spec.Room = room
		} else if isScenarioPart(scenario, part) {
			room = spec.Room
		}
		pages = append(pages, page{text: renderLines(story.selectRenamedLines(part), resolve), spec: spec})
	}

	draft := story.buildDraft(pages, "")
	draft.Title = pick(scenario.Titles, request.History.StoryCount).MapLiterals(story.rename).RenderTitle(resolve)
	draft.PlotID = theme.ID
	return draft, nil
}

func (writer *Writer) findSessionContent(themeID, skillID string) (library.Theme, library.Skill, error) {
	theme, isThemeFound := writer.content.FindTheme(themeID)
	skill, isSkillFound := writer.content.FindSkill(skillID)
	if !isThemeFound {
		return theme, skill, fmt.Errorf("%w: no theme %q", ErrNoContent, themeID)
	}
	if !isSkillFound {
		return theme, skill, fmt.Errorf("%w: no skill %q", ErrNoContent, skillID)
	}
	return theme, skill, nil
}

// newScenarioResolver returns a resolver for the single hero and the slots of scenario.
func (story *story) newScenarioResolver(scenario library.Scenario) textblock.Resolver {
	resolve := story.newResolver(newHeroSubject(story.request.Heroes[0]))
	for slotName, template := range scenario.Slots {
		story.slots[slotName] = textblock.Value{Text: template.MapLiterals(story.rename).RenderPhrase(resolve)}
	}
	return resolve
}

// joinScenarioText returns the text of parts and of the recap, followed by the slots of scenario in mid-sentence position.
func joinScenarioText(parts []library.Part, scenario library.Scenario) string {
	text := joinLiteralText(listAllLines(parts)) + scenario.Recap.Premise.LiteralText() + "\n" + scenario.Recap.Outcome.LiteralText() + "\n"
	for _, template := range scenario.Slots {
		text += "with " + template.LiteralText() + "\n"
	}
	return text
}

func isScenarioPart(scenario library.Scenario, part library.Part) bool {
	return slices.ContainsFunc(scenario.Parts(), func(other library.Part) bool { return other.Name == part.Name })
}
