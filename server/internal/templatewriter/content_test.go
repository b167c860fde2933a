package templatewriter_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"

	"fablelamp/server/internal/moderation"
	"fablelamp/server/internal/templatewriter/library"
	"fablelamp/server/internal/templatewriter/lint"
	"fablelamp/server/internal/writing"
)

func TestContentMeetsTheEditorialRules(t *testing.T) {
	for _, problem := range lint.CheckFiles(getContent(t)) {
		t.Error(problem)
	}
}

func TestContentCoversTheArtAndTheCatalog(t *testing.T) {
	for _, problem := range lint.CheckCompleteness(getContent(t)) {
		t.Error(problem)
	}
}

func TestEachAgeBandHasTwelvePlots(t *testing.T) {
	for _, band := range library.AgeBands {
		count := 0
		for _, plot := range getContent(t).Plots {
			if plot.Ages.Includes(band) {
				count++
			}
		}
		assert.GreaterOrEqual(t, count, 12, band)
	}
}

func TestEveryPassagePassesModeration(t *testing.T) {
	for _, part := range getContent(t).Parts() {
		var draft writing.Draft
		for _, line := range part.Lines() {
			draft.Pages = append(draft.Pages, line.Source)
		}
		assert.NoError(t, moderation.New(nil).CheckDraft(context.Background(), newRequest(), draft), draft.Pages)
	}
}
