package story

import (
	"context"
	"time"

	"github.com/google/uuid"
)

// watchPollInterval bounds the delay after a notification that Redis lost.
const watchPollInterval = 2 * time.Second

// WatchStory calls send with the current story and again at each step, until it is ready or failed or ctx ends.
func (service *Service) WatchStory(ctx context.Context, ownerID, storyID uuid.UUID, send func(Story) error) error {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	// Subscribing before the first read leaves no gap. A nil channel leaves the polling below.
	notifications, err := service.Broker.Subscribe(ctx, getTopic(storyID))
	if err != nil {
		service.Logger.WarnContext(ctx, "watching without notifications", "story_id", storyID, "error", err)
	}
	var sentStep Step
	for {
		current, err := service.GetStory(ctx, ownerID, storyID)
		if err != nil {
			return err
		}
		if current.Status != Generating {
			return send(current)
		}
		if current.Step != sentStep {
			if err := send(current); err != nil {
				return err
			}
			sentStep = current.Step
		}
		select {
		case <-ctx.Done():
			return ctx.Err()
		case <-notifications:
		case <-time.After(watchPollInterval):
		}
	}
}

// setStep only logs a failure, because the story does not depend on its progress display.
func (service *Service) setStep(ctx context.Context, job storyJob, step Step) {
	err := service.DB.WithContext(ctx).Model(&Story{ID: job.StoryID}).Where("status = ?", Generating).Update("step", step).Error
	if err != nil {
		service.Logger.WarnContext(ctx, "step not saved", "story_id", job.StoryID, "error", err)
		return
	}
	service.publishChange(ctx, job.StoryID)
}

func (service *Service) publishChange(ctx context.Context, storyID uuid.UUID) {
	if err := service.Broker.Publish(context.WithoutCancel(ctx), getTopic(storyID)); err != nil {
		service.Logger.WarnContext(ctx, "change not published", "story_id", storyID, "error", err)
	}
}

func getTopic(storyID uuid.UUID) string {
	return "story:" + storyID.String()
}
