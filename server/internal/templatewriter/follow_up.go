package templatewriter

import (
	"cmp"
	"path"
	"slices"
	"strings"

	"fablelamp/server/internal/templatewriter/library"
	"fablelamp/server/internal/templatewriter/textblock"
	"fablelamp/server/internal/writing"
)

// formatFollowUpPlotID includes themeID, so that each theme has its own rotation.
func formatFollowUpPlotID(themeID, followUpID string) string { return path.Join(themeID, followUpID) }

// chooseFollowUp returns false when it is the turn of the theme's own scenario: in the first story on the theme,
// and again when the scenario is the least recently used plot.
func (writer *Writer) chooseFollowUp(story *story, themeID string) (library.FollowUp, bool) {
	history := story.request.History
	// A pending story may be on another theme, so PendingCount cannot skip the scenario.
	// If a pending story does take it, the pipeline repeats this request with the new history.
	if !slices.Contains(history.PlotIDs, themeID) {
		return library.FollowUp{}, false
	}
	plotIDs := []string{themeID}
	for _, followUp := range filter(writer.content.FollowUps, story.allowsFollowUp) {
		plotIDs = append(plotIDs, formatFollowUpPlotID(themeID, followUp.ID))
	}
	// Among unused follow-ups, one that the child has read on another theme goes last.
	var readIDs []string
	for _, plotID := range history.PlotIDs {
		readIDs = append(readIDs, path.Base(plotID))
	}
	slices.SortFunc(plotIDs, func(a, b string) int {
		return cmp.Or(
			cmp.Compare(getRecency(history.PlotIDs, a), getRecency(history.PlotIDs, b)),
			cmp.Compare(getRecency(readIDs, path.Base(a)), getRecency(readIDs, path.Base(b))),
			cmp.Compare(hashCast(story.request, a), hashCast(story.request, b)),
		)
	})
	return writer.findFollowUp(themeID, pick(plotIDs, history.PendingCount))
}

// findFollowUp returns false for the plotID of a scenario, and for one from another writer.
func (writer *Writer) findFollowUp(themeID, plotID string) (library.FollowUp, bool) {
	for _, followUp := range writer.content.FollowUps {
		if formatFollowUpPlotID(themeID, followUp.ID) == plotID {
			return followUp, true
		}
	}
	return library.FollowUp{}, false
}

func (story *story) allowsFollowUp(followUp library.FollowUp) bool {
	return followUp.Ages.Includes(story.ageBand) &&
		story.excluded.allows(followUp.Title.LiteralText()) && story.allowsParts(followUp.Parts()...)
}

func (writer *Writer) writeFollowUp(story *story, followUp library.FollowUp, theme library.Theme, skill library.Skill) (writing.Draft, error) {
	var locationID string
	if followUp.UsesLocation() {
		location, interest, err := writer.chooseLocation(story, "")
		if err != nil {
			return writing.Draft{}, err
		}
		story.setLocation(location, interest)
		locationID = location.ID
	}
	scenario := theme.GetScenario(story.ageBand).ApplyRecap()
	parts := followUp.MergeSkillParts(skill)
	story.rename = writer.newCharacterRenamer(joinScenarioText(slices.Concat(scenario.Parts(), parts), scenario), story.listRealNames())
	resolve := story.newScenarioResolver(scenario)
	story.setRecapSlots(scenario.Recap, resolve)

	var pages []page
	for _, part := range library.FilterParts(parts, story.request.Length) {
		spec := part.Scene
		if spec.Place == 0 {
			spec.Room = cmp.Or(spec.Room, scenario.Problem.Scene.Room)
		}
		pages = append(pages, page{text: renderLines(story.selectRenamedLines(part), resolve), spec: spec})
	}

	draft := story.buildDraft(pages, locationID)
	draft.Title = followUp.Title.MapLiterals(story.rename).RenderTitle(resolve)
	draft.PlotID = formatFollowUpPlotID(theme.ID, followUp.ID)
	return draft, nil
}

func (story *story) setRecapSlots(recap library.Recap, resolve textblock.Resolver) {
	// A sentence keeps its case, because it may start with a name that was typed in lower case.
	story.slots[library.PremiseSlot] = textblock.Value{Text: recap.Premise.MapLiterals(story.rename).Render(resolve), KeepsCase: true}
	story.slots[library.OutcomeSlot] = textblock.Value{Text: recap.Outcome.MapLiterals(story.rename).Render(resolve), KeepsCase: true}
	adultWithRole := recap.Role.RenderPhrase(resolve) + " " + story.slots[library.AdultSlot].Text
	story.slots[library.AdultWithRoleSlot] = textblock.Value{Text: strings.TrimSpace(adultWithRole)}
}
