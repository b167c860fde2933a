package llmwriter

import (
	"context"
	"fmt"
	"strings"

	"fablelamp/server/internal/scene"
	"fablelamp/server/internal/sel"
	"fablelamp/server/internal/writing"
)

const (
	maxTitleLength     = 80
	maxPageLength      = 1500
	maxJoinInCueLength = 200
	recentTitleCount   = 10
	tokensPerWord      = 2
	tokensPerScene     = 80
	storyTemperature   = 0.8
)

// plotStructures names the plot templates in prompts/structures.tmpl. A child's stories rotate through them.
var plotStructures = []string{
	"three_tries", "mystery", "cumulative", "mix_up", "rescue", "journey", "build", "contest", "swap", "surprise",
}

type storyPrompt struct {
	Age       int
	Tone      writing.Tone
	PageCount int
	Band      writing.Band
	IsGroup   bool
	HeroCount int
	Structure string
	// Session is nil outside a counselor story.
	Session *session

	Backdrops, Companions, Poses, Moods, Props []string
}

type session struct {
	Theme sel.Theme
	Skill sel.Skill
}

type storyReply struct {
	Title     string      `json:"title"`
	Pages     []pageReply `json:"pages"`
	JoinInCue string      `json:"joinInCue"`
}

// WriteStory makes one attempt. An error that wraps writing.ErrInvalidDraft is worth a regeneration.
func (writer *Writer) WriteStory(ctx context.Context, request writing.Request) (writing.Draft, error) {
	backdrops := listBackdrops(request)
	prompt, err := buildStoryPrompt(request, backdrops)
	if err != nil {
		return writing.Draft{}, err
	}
	wordsPerPage := prompt.Band.MaxSentenceCount * int(prompt.Band.MaxMeanWordCount)
	var reply storyReply
	err = writer.complete(ctx, completion{
		name:          "story",
		promptValues:  prompt,
		userData:      collectStoryData(request),
		redactor:      newRedactor(request.HeroNames(), request.PrivateTerms),
		schema:        buildStorySchema(prompt),
		maxTokenCount: prompt.PageCount * (wordsPerPage*tokensPerWord + tokensPerScene),
		temperature:   storyTemperature,
		seed:          request.Seed,
	}, &reply)
	if err != nil {
		return writing.Draft{}, markInvalidDraft(err)
	}
	draft, err := buildDraft(reply, request, backdrops)
	if err != nil {
		return writing.Draft{}, err
	}
	draft.PlotID = "llm/" + prompt.Structure
	if err := validateDraft(request, prompt.Session, draft); err != nil {
		return writing.Draft{}, err
	}
	return draft, nil
}

func buildStoryPrompt(request writing.Request, backdrops []backdrop) (storyPrompt, error) {
	prompt := storyPrompt{
		Age: request.Age, Tone: request.Tone, PageCount: request.Length.PageCount(), Band: request.ReadingLevel.Band(),
		IsGroup: request.IsGroup, HeroCount: len(request.Heroes),
		Structure: plotStructures[request.History.StoryCount%len(plotStructures)],
		Poses:     scene.Poses, Moods: scene.Moods, Props: propIDs,
	}
	prompt.Backdrops, prompt.Companions = describeBackdrops(backdrops)
	if request.Session == nil {
		return prompt, nil
	}
	found, err := findSession(request.Session.ThemeID, request.Session.SkillID)
	prompt.Session, prompt.Structure = &found, "session"
	return prompt, err
}

func findSession(themeID, skillID string) (session, error) {
	theme, isThemeFound := sel.FindTheme(themeID)
	skill, isSkillFound := sel.FindSkill(skillID)
	if !isThemeFound || !isSkillFound {
		return session{}, fmt.Errorf("themeID %q or skillID %q is not in the catalog", themeID, skillID)
	}
	return session{theme, skill}, nil
}

// collectStoryData sends one interest, favorite and friend, in rotation, and not the whole profile.
func collectStoryData(request writing.Request) map[string][]string {
	history := request.History
	data := map[string][]string{
		"heroes":       describeHeroes(request.Heroes),
		"interest":     selectInRotation(request.Interests, history.StoryCount),
		"favorite":     selectInRotation(request.Favorites, history.StoryCount),
		"avoidTopics":  request.ExcludedTopics,
		"recentTitles": history.Titles[:min(len(history.Titles), recentTitleCount)],
	}
	if request.Session != nil {
		// A friend may be a real classmate, so a counselor story gets none.
		data["note"] = []string{request.Session.Note}
		return data
	}
	data["situation"] = []string{request.Setting}
	for _, friend := range selectInRotation(request.Friends, history.StoryCount) {
		firstName, _, _ := strings.Cut(friend, " ")
		data["friend"] = []string{firstName}
	}
	return data
}

func describeHeroes(heroes []writing.Hero) []string {
	descriptions := make([]string, len(heroes))
	for index, hero := range heroes {
		descriptions[index] = hero.FirstName
		if hero.Pronouns != "" {
			descriptions[index] += " (" + hero.Pronouns + ")"
		}
	}
	return descriptions
}

func selectInRotation(items []string, storyCount int) []string {
	if len(items) == 0 {
		return nil
	}
	return []string{items[storyCount%len(items)]}
}

func buildStorySchema(prompt storyPrompt) schema {
	properties := []property{
		{"title", buildStringSchema(maxTitleLength)},
		{"pages", buildArraySchema(buildPageSchema(prompt.Backdrops), prompt.PageCount)},
	}
	if prompt.IsGroup {
		properties = append(properties, property{"joinInCue", buildStringSchema(maxJoinInCueLength)})
	}
	return buildObjectSchema(properties...)
}

func buildDraft(reply storyReply, request writing.Request, backdrops []backdrop) (writing.Draft, error) {
	draft := writing.Draft{Title: cleanText(reply.Title)}
	if request.IsGroup {
		draft.JoinInCue = cleanText(reply.JoinInCue)
	}
	for _, page := range reply.Pages {
		pageScene, err := buildScene(page, backdrops, request.HeroNames())
		if err != nil {
			return writing.Draft{}, err
		}
		draft.Pages = append(draft.Pages, cleanText(page.Text))
		draft.Scenes = append(draft.Scenes, pageScene)
	}
	return draft, nil
}
