// Package fake holds the story writer and the narrator for development and tests.
package fake

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/scene"
	"fablelamp/server/internal/writing"
)

// WriterMode selects what a Writer does.
type WriterMode string

// The modes.
const (
	// RealMode passes each request to the wrapped writer.
	RealMode WriterMode = "real"
	// FixedMode returns fixed pages.
	FixedMode WriterMode = "fixed"
	// SlowMode waits for slowModeDelay before it returns fixed pages.
	SlowMode WriterMode = "slow"
	// FailingMode returns an error, for reports too.
	FailingMode WriterMode = "failing"
	// FlaggedMode returns pages that moderation flags.
	FlaggedMode WriterMode = "flagged"
)

const slowModeDelay = 60 * time.Second

var errFailingMode = errors.New("fake writer is in failing mode")

var fixedSentences = []string{
	"The lamp gave a warm little glow.", "A soft wind came over the hill.", "The path went on past the trees.",
	"Someone hummed a quiet tune.", "The stars came out one by one.",
}

// Writer is a writing.StoryWriter with a mode for each account.
type Writer struct {
	realWriter  writing.StoryWriter
	defaultMode WriterMode
	mutex       sync.Mutex
	modes       map[uuid.UUID]WriterMode
}

// NewWriter returns a Writer that uses defaultMode for each account without a mode of its own.
func NewWriter(realWriter writing.StoryWriter, defaultMode WriterMode) *Writer {
	return &Writer{realWriter: realWriter, defaultMode: defaultMode, modes: map[uuid.UUID]WriterMode{}}
}

// SetMode sets the account's mode. The empty mode restores the default.
func (writer *Writer) SetMode(userID uuid.UUID, mode WriterMode) {
	writer.mutex.Lock()
	defer writer.mutex.Unlock()
	writer.modes[userID] = mode
}

func (writer *Writer) getMode(ctx context.Context) WriterMode {
	userID, _ := account.IDFromContext(ctx)
	writer.mutex.Lock()
	defer writer.mutex.Unlock()
	return cmp.Or(writer.modes[userID], writer.defaultMode)
}

// WriteStory implements writing.StoryWriter.
func (writer *Writer) WriteStory(ctx context.Context, request writing.Request) (writing.Draft, error) {
	switch writer.getMode(ctx) {
	case RealMode:
		return writer.realWriter.WriteStory(ctx, request)
	case FailingMode:
		return writing.Draft{}, errFailingMode
	case FlaggedMode:
		return BuildFlaggedDraft(request), nil
	case SlowMode:
		select {
		case <-ctx.Done():
			return writing.Draft{}, ctx.Err()
		case <-time.After(slowModeDelay):
		}
	case FixedMode:
	}
	return BuildFixedDraft(request), nil
}

// WriteReport implements writing.StoryWriter.
func (writer *Writer) WriteReport(ctx context.Context, request writing.ReportRequest) (writing.ReportText, error) {
	if writer.getMode(ctx) == FailingMode {
		return writing.ReportText{}, errFailingMode
	}
	return writer.realWriter.WriteReport(ctx, request)
}

// BuildFixedDraft returns a valid draft that names the heroes and the first interest of request.
func BuildFixedDraft(request writing.Request) writing.Draft {
	heroNames := cmp.Or(strings.Join(request.HeroNames(), " and "), "Everyone")
	subject := "the moon"
	if len(request.Interests) > 0 {
		subject = request.Interests[0]
	}
	draft := writing.Draft{Title: "The Little Lamp"}
	for pageIndex := range request.Length.PageCount() {
		opening := fmt.Sprintf("On page %d, %s thought about %s today.", pageIndex+1, heroNames, subject)
		sentences := slices.Concat([]string{opening}, fixedSentences[:request.ReadingLevel.Band().MinSentenceCount-1])
		draft.Pages = append(draft.Pages, strings.Join(sentences, " "))
		draft.Scenes = append(draft.Scenes, scene.Scene{
			Location: "forest", Backdrop: pageIndex%3 + 1, TimeOfDay: "night", Framing: "wide",
			Heroes:      []scene.Hero{{HeroIndex: 0, Pose: "hold", Mood: "happy"}},
			Prop:        "lantern",
			Description: "A child holds a lantern in the forest at night.",
		})
	}
	return draft
}

// BuildFlaggedDraft returns a valid draft that moderation flags.
func BuildFlaggedDraft(request writing.Request) writing.Draft {
	draft := BuildFixedDraft(request)
	draft.Pages[0] = strings.Replace(draft.Pages[0], fixedSentences[0], "The giant killed the knight with a gun.", 1)
	return draft
}
