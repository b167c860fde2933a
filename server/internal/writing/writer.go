// Package writing holds the contract between the story service and the story writers,
// and the text rules that every draft must meet.
package writing

import (
	"context"
	"errors"

	"fablelamp/server/internal/scene"
)

// ErrInvalidDraft marks a draft that is worth one regeneration: truncated, unparsable or outside the text rules.
var ErrInvalidDraft = errors.New("invalid draft")

// StoryWriter produces story text with scenes, and the text of parent reports.
type StoryWriter interface {
	WriteStory(ctx context.Context, request Request) (Draft, error)
	WriteReport(ctx context.Context, request ReportRequest) (ReportText, error)
}

// Hero is a child in a story.
type Hero struct {
	FirstName string `json:"firstName"`
	// Pronouns is "she/her", "he/him", "they/them", another set as typed, or empty.
	Pronouns string `json:"pronouns"`
}

// Session holds the counselor's selections.
type Session struct {
	ThemeID string `json:"themeId"`
	SkillID string `json:"skillId"`
	Note    string `json:"note"`
}

// History describes the earlier stories of the same child or group, so that a writer can vary.
type History struct {
	// StoryCount includes stories that are still generating and stories that were deleted.
	StoryCount int `json:"storyCount"`
	// PendingCount is the number of earlier stories that are still generating, and so are missing from PlotIDs.
	PendingCount int `json:"pendingCount"`
	// PlotIDs and Titles hold up to 24 entries, newest first. Titles are as generated, never as renamed.
	PlotIDs []string `json:"plotIds"`
	Titles  []string `json:"titles"`
	// AccountPlotIDs holds the plots of the account's newest stories about anyone, so that siblings get different ones.
	AccountPlotIDs []string `json:"accountPlotIds"`
}

// Request is all that a writer knows about a story.
type Request struct {
	// Heroes has the lead first. It is empty for a group without names.
	Heroes []Hero `json:"heroes"`
	// IsGroup is true for a provider's room, and false for one child or a few co-heroes.
	IsGroup        bool         `json:"isGroup"`
	Age            int          `json:"age"`
	ReadingLevel   ReadingLevel `json:"readingLevel"`
	Length         Length       `json:"length"`
	Tone           Tone         `json:"tone"`
	Setting        string       `json:"setting"`
	Interests      []string     `json:"interests"`
	Friends        []string     `json:"friends"`
	Favorites      []string     `json:"favorites"`
	ExcludedTopics []string     `json:"excludedTopics"`
	Session        *Session     `json:"session,omitempty"`
	History        History      `json:"history"`
	// PrivateTerms are the account's studentRef labels and name parts that must not leave the server.
	PrivateTerms []string `json:"-"`
	// Seed differs between the first attempt and a regeneration.
	Seed uint64 `json:"seed"`
}

// Draft is a written story before moderation. Scenes runs parallel to Pages.
type Draft struct {
	Title  string
	Pages  []string
	Scenes []scene.Scene
	PlotID string
	// JoinInCue tells the adult what a group says or does at the refrain. It is empty for other stories.
	JoinInCue string
}

// ReportRequest is all that a writer knows about a parent report.
type ReportRequest struct {
	Hero    Hero
	Age     int
	ThemeID string
	SkillID string
	// PlotID is the Draft.PlotID of the story.
	PlotID       string
	Pages        []string
	PrivateTerms []string
	// Revision is 0 for the first report and rises with each Regenerate. Consecutive revisions differ in text.
	Revision int
}

// ReportText is the editable text of a parent report.
type ReportText struct {
	Summary   string
	Questions [3]string
	HomeTip   string
}
