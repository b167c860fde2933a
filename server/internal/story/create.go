package story

import (
	"bytes"
	"context"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/apperror"
	"fablelamp/server/internal/ratelimit"
	"fablelamp/server/internal/scene"
	"fablelamp/server/internal/writing"
)

// CreateStory starts a story. A request that repeats a non-empty idempotencyKey returns the first request's story.
func (service *Service) CreateStory(ctx context.Context, ownerID uuid.UUID, input Input, idempotencyKey string) (Story, error) {
	input, err := prepareInput(input)
	if err != nil {
		return Story{}, err
	}
	rule := ratelimit.Rule{
		Name: "story", Count: service.StoriesPerDay, Period: 24 * time.Hour,
		Message: "That's a lot of stories for one day. Please try again a little later.",
	}
	if err := service.Limiter.CountRequest(ctx, rule, ownerID.String()); err != nil {
		return Story{}, err
	}
	encodedInput, err := json.Marshal(input)
	if err != nil {
		return Story{}, err
	}
	inputHash := sha256.Sum256(encodedInput)

	created := Story{
		ID: uuid.New(), OwnerID: ownerID, Input: input, IdempotencyKey: idempotencyKey, InputHash: inputHash[:],
		Status: Generating, Step: Writing, AudioStatus: "none", Voice: "standard",
		Pages: []string{}, Scenes: []scene.Scene{}, FieldEditTimes: map[string]time.Time{},
	}
	var earlier Story
	err = account.RunLocked(ctx, service.DB, ownerID, func(tx *gorm.DB, user account.User) error {
		earlier, err = findByIdempotencyKey(tx, ownerID, idempotencyKey)
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return service.insertStory(tx, user, &created)
		}
		return err
	})
	switch {
	case err != nil:
		return Story{}, err
	case earlier.ID == uuid.Nil:
		service.enqueueStory(ctx, created.ID)
		return created, nil
	case !bytes.Equal(earlier.InputHash, created.InputHash):
		return Story{}, apperror.New(apperror.Conflict, "This request was already used for a different story. Please try again.")
	default:
		return earlier, nil
	}
}

func findByIdempotencyKey(tx *gorm.DB, ownerID uuid.UUID, idempotencyKey string) (Story, error) {
	if idempotencyKey == "" {
		return Story{}, gorm.ErrRecordNotFound
	}
	var found Story
	// The last condition lets the planner use the partial index.
	err := preloadHeroes(tx).Take(&found, "owner_id = ? AND idempotency_key = ? AND idempotency_key <> ''", ownerID, idempotencyKey).Error
	return found, err
}

// insertStory completes created from its Input, and inserts it with its job. tx holds the account lock.
func (service *Service) insertStory(tx *gorm.DB, user account.User, created *Story) error {
	now := service.Now()
	if repeatStoryID := created.Input.RepeatStoryID; repeatStoryID != nil {
		earlier, err := findStory(tx, user.ID, *repeatStoryID)
		if err != nil {
			return err
		}
		if created.Input, err = buildRepeatInput(earlier, created.Input); err != nil {
			return err
		}
	}
	members, err := findCast(tx, user.ID, created.Input)
	if err != nil {
		return err
	}
	if err := checkCatalogAccess(created.Input, user.GetPlan(now)); err != nil {
		return err
	}
	usageMonth, err := reserveSlot(tx, user, now)
	if err != nil {
		return err
	}
	history, err := countStoryInHistory(tx, user.ID, members.historyKey)
	if err != nil {
		return err
	}
	localTime, err := user.GetLocalTime(now)
	if err != nil {
		return err
	}

	members = members.rotateLead(history.StoryCount)
	request := members.buildRequest(created.Input)
	request.History, request.Seed = history, rand.Uint64()
	created.setRequestFields(request, members.buildHeroes(), localTime)
	if err := tx.Create(created).Error; err != nil {
		return err
	}
	return tx.Create(&storyJob{
		StoryID: created.ID, OwnerID: user.ID, Request: request, HistoryKey: members.historyKey, UsageMonth: usageMonth,
		DeadlineAt: now.Add(service.Timeout), EnqueuedAt: now,
	}).Error
}

func (story *Story) setRequestFields(request writing.Request, heroes []Hero, localTime time.Time) {
	story.Mode, story.GroupID, story.Heroes, story.CreatedAt = ParentMode, story.Input.GroupID, heroes, localTime
	story.Setting, story.Length, story.Tone, story.ReadingLevel = request.Setting, request.Length, request.Tone, request.ReadingLevel
	if len(heroes) == 1 {
		story.ChildID = heroes[0].ChildID
	}
	if session := request.Session; session != nil {
		story.Mode, story.ThemeID, story.SkillID = CounselorMode, session.ThemeID, session.SkillID
		story.SessionDate = new(time.Date(localTime.Year(), localTime.Month(), localTime.Day(), 0, 0, 0, 0, time.UTC))
	}
}
