package main

import (
	"context"
	"fmt"
	"math/rand/v2"
	"slices"

	"fablelamp/server/internal/templatewriter"
	"fablelamp/server/internal/templatewriter/library"
	"fablelamp/server/internal/writing"
)

// earlierStoryCounts is an assumed distribution: most profiles have few stories, and a fifth have used every plot.
var earlierStoryCounts = []int{0, 0, 1, 1, 2, 3, 5, 8, 12, 20}

// simulateHistory writes earlier stories for request's heroes in random situations, because plot ranking depends on which plots are used.
func simulateHistory(writer *templatewriter.Writer, content library.Library, request writing.Request, random *rand.Rand) (writing.History, error) {
	request.History = writing.History{}
	for range chooseRandom(random, earlierStoryCounts) {
		request.Setting = chooseRandom(random, content.Situations).Label
		draft, err := writer.WriteStory(context.Background(), request)
		if err != nil {
			return writing.History{}, fmt.Errorf("write earlier story: %w", err)
		}
		request.History = addToHistory(request.History, draft.PlotID)
	}
	return request.History, nil
}

func addToHistory(history writing.History, plotID string) writing.History {
	history.StoryCount++
	history.PlotIDs = slices.Insert(history.PlotIDs, 0, plotID)
	return history
}
