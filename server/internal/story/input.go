package story

import (
	"cmp"

	"github.com/google/uuid"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/apperror"
	"fablelamp/server/internal/sel"
	"fablelamp/server/internal/validation"
	"fablelamp/server/internal/writing"
)

// Input is a request for a story. The StoryInput schema in openapi.yaml describes its combinations.
type Input struct {
	ChildID       *uuid.UUID           `json:"childId,omitempty"`
	ChildIDs      []uuid.UUID          `json:"childIds,omitempty" validate:"unique"`
	GroupID       *uuid.UUID           `json:"groupId,omitempty"`
	QuickGroup    *QuickGroup          `json:"quickGroup,omitempty"`
	RepeatStoryID *uuid.UUID           `json:"repeatStoryId,omitempty"`
	Setting       string               `json:"setting,omitempty" validate:"text=200"`
	Length        writing.Length       `json:"length,omitempty"`
	Tone          writing.Tone         `json:"tone,omitempty"`
	ThemeID       string               `json:"themeId,omitempty"`
	SkillID       string               `json:"skillId,omitempty"`
	Note          string               `json:"note,omitempty" validate:"text=500"`
	ReadingLevel  writing.ReadingLevel `json:"readingLevel,omitempty"`
}

// QuickGroup is a room without profiles.
type QuickGroup struct {
	Age          int                  `json:"age"`
	ReadingLevel writing.ReadingLevel `json:"readingLevel"`
	Names        []string             `json:"names" validate:"dive,required,text=40"`
}

func (input Input) isCounselorStory() bool {
	return input.ThemeID != "" || input.SkillID != "" || input.Note != ""
}

// prepareInput normalizes, validates and screens input. It runs before anything is stored or enqueued.
func prepareInput(input Input) (Input, error) {
	input.Setting = validation.NormalizeLine(input.Setting)
	input.Note = validation.NormalizeLine(input.Note)
	if quickGroup := input.QuickGroup; quickGroup != nil {
		input.QuickGroup = &QuickGroup{quickGroup.Age, quickGroup.ReadingLevel, validation.NormalizeLines(quickGroup.Names)}
	}
	return input, cmp.Or(
		validation.CheckStruct(input),
		validation.ScreenFields(map[string][]string{"setting": {input.Setting}, "note": {input.Note}}),
		checkHeroSelection(input),
		checkCounselorFields(input),
	)
}

func checkHeroSelection(input Input) error {
	selectionCount := 0
	for _, isSelected := range []bool{
		input.ChildID != nil, input.GroupID != nil || len(input.ChildIDs) > 0, input.QuickGroup != nil, input.RepeatStoryID != nil,
	} {
		if isSelected {
			selectionCount++
		}
	}
	switch {
	case selectionCount == 0:
		return apperror.NewInvalidField("childId", "Choose who the story is about.")
	case selectionCount > 1:
		return apperror.NewInvalidField("childId", "Choose either children or a group for this story.")
	case input.RepeatStoryID != nil && (input.Setting != "" || input.isCounselorStory()):
		return apperror.NewInvalidField("repeatStoryId", "A repeated story keeps its idea. Start a new story to change it.")
	}
	return nil
}

func checkCounselorFields(input Input) error {
	if !input.isCounselorStory() {
		return nil
	}
	fields := map[string]string{}
	if input.ChildID == nil {
		fields["childId"] = "Choose one student."
	}
	if _, ok := sel.FindTheme(input.ThemeID); !ok {
		fields["themeId"] = "Choose a theme from the list."
	}
	if _, ok := sel.FindSkill(input.SkillID); !ok {
		fields["skillId"] = "Choose a coping skill from the list."
	}
	if input.Setting != "" {
		fields["setting"] = "Describe the situation in the note instead."
	}
	if len(fields) > 0 {
		return apperror.NewInvalidFields(fields)
	}
	return nil
}

func checkCatalogAccess(input Input, plan account.Plan) error {
	if !input.isCounselorStory() || plan == account.CounselorPro {
		return nil
	}
	if theme, _ := sel.FindTheme(input.ThemeID); !theme.FreeTier {
		return apperror.New(apperror.PlanRequired, "This theme comes with Counselor Pro.")
	}
	if skill, _ := sel.FindSkill(input.SkillID); !skill.FreeTier {
		return apperror.New(apperror.PlanRequired, "This coping skill comes with Counselor Pro.")
	}
	return nil
}

// buildRepeatInput returns the input of earlier without the children and the group that were deleted since.
// The length, tone and reading level of overrides take precedence.
func buildRepeatInput(earlier Story, overrides Input) (Input, error) {
	input := earlier.Input
	input.Length = cmp.Or(overrides.Length, input.Length)
	input.Tone = cmp.Or(overrides.Tone, input.Tone)
	input.ReadingLevel = cmp.Or(overrides.ReadingLevel, input.ReadingLevel)
	isWholeGroup := earlier.GroupID != nil && len(input.ChildIDs) == 0
	if input.QuickGroup != nil || isWholeGroup {
		return input, nil
	}
	input.ChildID, input.GroupID, input.ChildIDs = nil, earlier.GroupID, nil
	for _, hero := range earlier.Heroes {
		if hero.ChildID != nil {
			input.ChildIDs = append(input.ChildIDs, *hero.ChildID)
		}
	}
	if len(input.ChildIDs) == 0 {
		return Input{}, apperror.New(apperror.NotFound, "The hero of this story no longer has a profile. Start a new story instead.")
	}
	return input, nil
}
