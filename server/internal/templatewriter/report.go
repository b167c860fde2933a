package templatewriter

import (
	"context"
	"fmt"
	"strings"

	"fablelamp/server/internal/sel"
	"fablelamp/server/internal/templatewriter/library"
	"fablelamp/server/internal/templatewriter/textblock"
	"fablelamp/server/internal/writing"
)

// WriteReport joins the report text of a theme, a skill and any follow-up. Consecutive revisions differ in summary, questions and tip.
func (writer *Writer) WriteReport(ctx context.Context, request writing.ReportRequest) (writing.ReportText, error) {
	if err := ctx.Err(); err != nil {
		return writing.ReportText{}, err
	}
	if request.Revision < 0 {
		return writing.ReportText{}, fmt.Errorf("revision is %d, expected 0 or more", request.Revision)
	}
	theme, skill, err := writer.findSessionContent(request.ThemeID, request.SkillID)
	if err != nil {
		return writing.ReportText{}, err
	}
	story := writer.newStory(writing.Request{Heroes: []writing.Hero{request.Hero}, Age: request.Age, PrivateTerms: request.PrivateTerms})
	scenario := theme.GetScenario(story.ageBand)
	if followUp, found := writer.findFollowUp(theme.ID, request.PlotID); found {
		scenario, theme.Report = scenario.ApplyRecap(), followUp.MergeReport(theme.Report)
	}
	story.rename = writer.newCharacterRenamer(joinScenarioText(scenario.Parts(), scenario), story.listRealNames())
	resolve := story.newScenarioResolver(scenario)
	render := func(alternatives []textblock.Template, index int) string {
		return pick(alternatives, index).MapLiterals(story.rename).Render(resolve)
	}

	// The skill's alternatives advance twice on every second revision, which gives four combinations in place of two.
	themeIndex, skillIndex := request.Revision, request.Revision+request.Revision/2
	summary := render(theme.Report.Summaries, themeIndex) + " " + render(skill.Report.Summaries, skillIndex)
	return writing.ReportText{
		Summary: addSkillTitle(summary, skill),
		Questions: [3]string{
			render(theme.Report.Questions, 2*themeIndex),
			render(theme.Report.Questions, 2*themeIndex+1),
			render(skill.Report.Questions, skillIndex),
		},
		HomeTip: render(theme.Report.Tips, themeIndex) + " " + render(skill.Report.Tips, skillIndex),
	}, nil
}

// addSkillTitle names the skill as the app does, unless summary already does.
func addSkillTitle(summary string, skill library.Skill) string {
	catalogSkill, _ := sel.FindSkill(skill.ID)
	if strings.Contains(strings.ToLower(summary), strings.ToLower(catalogSkill.Title)) {
		return summary
	}
	return summary + " We call this skill “" + catalogSkill.Title + ".”"
}
