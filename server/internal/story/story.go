// Package story creates stories within the account's plan, generates them in a background job and keeps the library.
package story

import (
	"time"

	"github.com/google/uuid"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/profile"
	"fablelamp/server/internal/scene"
	"fablelamp/server/internal/writing"
)

// Mode tells a counselor's session story from any other.
type Mode string

// The modes.
const (
	ParentMode    Mode = "parent"
	CounselorMode Mode = "counselor"
)

// Status moves from Generating to Ready or Failed, once.
type Status string

// The statuses.
const (
	Generating Status = "generating"
	Ready      Status = "ready"
	Failed     Status = "failed"
)

// Step is the stage of a generating story.
type Step string

// The steps.
const (
	Writing      Step = "writing"
	Illustrating Step = "illustrating"
	Finishing    Step = "finishing"
)

// FailureReason tells why a story failed.
type FailureReason string

// The failure reasons.
const (
	Cancelled   FailureReason = "cancelled"
	Timeout     FailureReason = "timeout"
	Moderation  FailureReason = "moderation"
	WriterError FailureReason = "writer_error"
)

var failureMessages = map[FailureReason]string{
	Cancelled:   "This story was cancelled.",
	Timeout:     "This story took too long to write. Please try again.",
	Moderation:  "Let's try a different idea",
	WriterError: "We couldn't write this story. Please try again.",
}

// GetMessage returns the text for the user, which is empty for a story that has not failed.
func (reason FailureReason) GetMessage() string { return failureMessages[reason] }

// Story is a story in any status.
type Story struct {
	ID      uuid.UUID
	OwnerID uuid.UUID
	// ChildID is set for a single hero whose profile still exists.
	ChildID      *uuid.UUID
	GroupID      *uuid.UUID
	Mode         Mode
	ThemeID      string
	SkillID      string
	Setting      string
	Length       writing.Length
	Tone         writing.Tone
	ReadingLevel writing.ReadingLevel
	Heroes       []Hero

	Title     string
	Pages     []string      `gorm:"serializer:json"`
	Scenes    []scene.Scene `gorm:"serializer:json"`
	JoinInCue string
	PlotID    string

	Status        Status
	Step          Step
	FailureReason FailureReason

	// The audio fields describe the narration that was requested last.
	AudioStatus string
	AudioKey    string
	Voice       string
	ReportID    *uuid.UUID

	Favorite    bool
	SessionDate *time.Time
	// FieldEditTimes holds the time of the winning edit of each editable field.
	FieldEditTimes map[string]time.Time `gorm:"serializer:json"`

	// Input lets a later request repeat this one. It is never part of a response.
	Input          Input `gorm:"serializer:json"`
	IdempotencyKey string
	InputHash      []byte
	// ChangeNumber orders the changes feed. It is 0 until the story is ready.
	ChangeNumber int64
	CreatedAt    time.Time
}

// Hero is a child as they were when the story was requested, so a profile edit does not change an old story.
type Hero struct {
	StoryID   uuid.UUID `gorm:"primaryKey"`
	HeroIndex int       `gorm:"primaryKey;autoIncrement:false"`
	// ChildID is nil for a typed name, an unnamed figure or a deleted profile.
	ChildID       *uuid.UUID
	Name          string
	Age           int
	Pronouns      string
	Pronunciation string
	Appearance    *profile.Appearance `gorm:"serializer:json"`
}

// TableName implements gorm's Tabler.
func (Hero) TableName() string { return "story_heroes" }

// GetKeyPrefix returns the prefix of the story's objects, which are deleted with it.
func GetKeyPrefix(ownerID, storyID uuid.UUID) string {
	return account.GetKeyPrefix(ownerID) + "stories/" + storyID.String() + "/"
}
