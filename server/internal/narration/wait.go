package narration

import (
	"context"
	"time"

	"github.com/google/uuid"
)

// maxWaitDuration is below the app's request timeout and the server's shutdown timeout.
const maxWaitDuration = 10 * time.Second

// WaitForNarration is GetNarration, delayed for up to maxWaitDuration while the status is Generating.
func (service *Service) WaitForNarration(ctx context.Context, ownerID, storyID uuid.UUID, voiceID string) (Narration, error) {
	return service.waitWhileGenerating(ctx, storyID, func() (Narration, error) {
		return service.GetNarration(ctx, ownerID, storyID, voiceID)
	})
}

// waitWhileGenerating returns the first result of readNarration that is not Generating,
// or its last one when maxWaitDuration has passed or the client has disconnected.
func (service *Service) waitWhileGenerating(
	ctx context.Context, storyID uuid.UUID, readNarration func() (Narration, error),
) (narration Narration, err error) {
	// The timeout ends only the wait: a running readNarration has the caller's context, and completes.
	waitContext, cancel := context.WithTimeout(ctx, maxWaitDuration)
	defer cancel()
	// WaitUntil adds only the error of waitContext to those of readNarration.
	_ = service.Broker.WaitUntil(waitContext, getTopic(storyID), func() (bool, error) {
		narration, err = readNarration()
		return narration.Status != Generating, err
	})
	return narration, err
}

func getTopic(storyID uuid.UUID) string {
	return "narration:" + storyID.String()
}
