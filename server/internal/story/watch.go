package story

import (
	"context"

	"github.com/google/uuid"
)

// WatchStory calls send with the current story and again at each step, until it is ready or failed or ctx ends.
func (service *Service) WatchStory(ctx context.Context, ownerID, storyID uuid.UUID, send func(Story) error) error {
	var sentStep Step
	return service.Broker.WaitUntil(ctx, getTopic(storyID), func() (bool, error) {
		current, err := service.GetStory(ctx, ownerID, storyID)
		if err != nil {
			return false, err
		}
		hasEnded := current.Status != Generating
		if !hasEnded && current.Step == sentStep {
			return false, nil
		}
		sentStep = current.Step
		return hasEnded, send(current)
	})
}

// setStep only logs a failure, because the story does not depend on its progress display.
func (service *Service) setStep(ctx context.Context, job storyJob, step Step) {
	err := service.DB.WithContext(ctx).Model(&Story{ID: job.StoryID}).Where("status = ?", Generating).Update("step", step).Error
	if err != nil {
		service.Logger.WarnContext(ctx, "step not saved", "story_id", job.StoryID, "error", err)
		return
	}
	service.Broker.Publish(ctx, getTopic(job.StoryID))
}

func getTopic(storyID uuid.UUID) string {
	return "story:" + storyID.String()
}
