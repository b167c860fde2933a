package templatewriter

import (
	"fmt"
	"slices"
	"strings"

	"fablelamp/server/internal/english"
	"fablelamp/server/internal/templatewriter/library"
	"fablelamp/server/internal/templatewriter/textblock"
	"fablelamp/server/internal/writing"
)

const petLossSituationID = "pet-loss"

// adventure is a plot at a location, framed by a situation.
type adventure struct {
	plot                  library.Plot
	locationID            string
	opening, echo, ending library.Part
}

func (writer *Writer) writeAdventure(request writing.Request) (writing.Draft, error) {
	match := writer.MatchSetting(request.Setting)
	if match.SituationID == petLossSituationID {
		// A pet in the profile may be the one that died.
		request.Favorites, request.Interests = filter(request.Favorites, isNotPet), filter(request.Interests, isNotPet)
	}
	story := writer.newStory(request)
	story.setCast()

	location, interest, err := writer.chooseLocation(story, match.LocationID)
	if err != nil {
		return writing.Draft{}, err
	}
	story.setLocation(location, interest)

	situation, variants, err := writer.chooseSituation(story, match.SituationID)
	if err != nil {
		return writing.Draft{}, err
	}
	plots := writer.content.Plots
	if usesGroupPlot(request) {
		plots = writer.content.GroupPlots
	}
	plots = filter(plots, story.allowsPlot)
	if len(plots) == 0 {
		return writing.Draft{}, fmt.Errorf("%w: no plot", ErrNoContent)
	}

	chosen := adventure{plot: choosePlot(plots, situation.Need, request), locationID: location.ID}
	chosen.opening, chosen.echo, chosen.ending = chooseVariants(variants, request)
	if story.usesBedtimeEnding() {
		chosen.ending = chosen.plot.BedtimePart()
	}
	story.rename = writer.newCharacterRenamer(
		joinLiteralText(listAllLines(chosen.plot.Parts())), slices.Concat(request.HeroNames(), request.Friends))
	return story.renderAdventure(chosen), nil
}

func (story *story) usesBedtimeEnding() bool {
	return slices.Contains(story.conditions, library.NightCondition) && !usesGroupPlot(story.request)
}

func (story *story) setCast() {
	request, names := story.request, story.request.HeroNames()
	friends := filter(request.Friends, func(friend string) bool { return friend != "" && !containsName(names, friend) })
	party, helper := joinNames(names...), joinNames(names...)
	switch {
	case usesGroupPlot(request):
		story.conditions = append(story.conditions, library.TeamCondition, library.GroupCondition)
	case len(names) > 1:
		story.setNames(library.PartnersSlot, names[1:]...)
		helper = joinNames(names[1:]...)
	case len(friends) > 0:
		friend := pick(friends, request.History.StoryCount)
		story.setNames(library.FriendSlot, friend)
		party = joinNames(names[0], parsePronouns(request.Heroes[0]).possessive+" friend "+friend)
		helper = joinNames(friend)
	}
	story.slots[library.PartySlot], story.slots[library.HelperSlot] = party, helper
}

// chooseSituation sets the conditions and returns the allowed variants of the matched situation.
// The default situation replaces one that is unmatched, or that cannot be told without an excluded topic.
func (writer *Writer) chooseSituation(story *story, matchedID string) (library.Situation, map[library.PartKind][]library.Part, error) {
	baseConditions := story.conditions
	for _, id := range []string{matchedID, library.DefaultSituationID} {
		situation, _ := writer.content.FindSituation(id)
		story.conditions = slices.Concat(baseConditions, []string{situation.ID})
		if situation.IsNight {
			story.conditions = append(story.conditions, library.NightCondition)
		}
		variants := library.GroupByKind(filter(situation.Parts(story.ageBand), func(part library.Part) bool { return story.allowsParts(part) }))
		if len(variants[library.OpeningPart]) > 0 && len(variants[library.EchoPart]) > 0 && len(variants[library.EndingPart]) > 0 {
			return situation, variants, nil
		}
	}
	return library.Situation{}, nil, fmt.Errorf("%w: no situation", ErrNoContent)
}

func (story *story) allowsPlot(plot library.Plot) bool {
	return plot.Ages.Includes(story.ageBand) &&
		story.excluded.allows(strings.Join(plot.Topics, " "), plot.Refrain, plot.Feat, plot.Title.LiteralText(), plot.JoinIn.LiteralText()) &&
		story.allowsParts(plot.Parts()...) && (!story.usesBedtimeEnding() || story.allowsParts(plot.BedtimePart()))
}

func (story *story) renderAdventure(adventure adventure) writing.Draft {
	request, plot := story.request, adventure.plot
	parts := library.FilterParts(plot.Parts(), request.Length)
	story.slots[library.RefrainSlot] = textblock.Value{Text: plot.Refrain}
	story.slots[library.FeatSlot] = textblock.Value{Text: plot.Feat}

	resolveForCast := story.newResolver(newCastSubject(request))
	resolveForLead := resolveForCast
	if usesGroupPlot(request) {
		story.teams = formTeams(request, countTeamSlots(story.selectLines(parts...)))
	} else {
		resolveForLead = story.newResolver(newHeroSubject(request.Heroes[0]))
	}

	pages := make([]page, len(parts))
	for index, part := range parts {
		var sentences []string
		for _, line := range story.selectRenamedLines(part) {
			if line.IsEcho() {
				sentences = append(sentences, renderLines(story.selectLines(adventure.echo), resolveForCast))
			} else {
				sentences = append(sentences, mergeNameLists(line.Render(resolveForLead), request.HeroNames()))
			}
		}
		pages[index] = page{text: strings.Join(sentences, " "), spec: part.Scene}
	}
	first, last := &pages[0], &pages[len(pages)-1]
	*first = page{text: renderLines(story.selectLines(adventure.opening), resolveForCast) + " " + first.text, spec: adventure.opening.Scene}
	*last = page{text: last.text + " " + renderLines(story.selectRenamedLines(adventure.ending), resolveForCast), spec: adventure.ending.Scene}

	draft := story.buildDraft(pages, adventure.locationID)
	draft.Title = mergeTitleList(plot.Title.RenderTitle(resolveForCast), request.HeroNames())
	draft.PlotID = plot.ID
	draft.JoinInCue = plot.JoinIn.Render(resolveForCast)
	return draft
}

// mergeNameLists turns "{hero} and {partners}" from "Mila and Theo and Ivy" into "Mila, Theo, and Ivy".
func mergeNameLists(sentence string, names []string) string {
	if len(names) < 3 {
		return sentence
	}
	return strings.ReplaceAll(sentence, names[0]+" and "+english.JoinList(names[1:]), english.JoinList(names))
}

// mergeTitleList turns "Mila and Theo and the Giant" into "Mila, Theo, and the Giant".
func mergeTitleList(title string, names []string) string {
	if subject, found := strings.CutPrefix(title, english.JoinList(names)+" and "); found && len(names) > 1 {
		return strings.Join(names, ", ") + ", and " + subject
	}
	return title
}
