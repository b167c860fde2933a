package story

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fablelamp/server/internal/writing"
)

const (
	maxHistoryLength = 24
	accountPlotCount = 3
)

// storyHistory is kept apart from the stories, so that renaming or deleting one does not bring its plot back.
type storyHistory struct {
	OwnerID    uuid.UUID `gorm:"primaryKey"`
	HistoryKey string    `gorm:"primaryKey"`
	StoryCount int
	PlotIDs    []string `gorm:"column:plot_ids;serializer:json"`
	Titles     []string `gorm:"serializer:json"`
}

func findHistory(tx *gorm.DB, ownerID uuid.UUID, historyKey string) (storyHistory, error) {
	history := storyHistory{OwnerID: ownerID, HistoryKey: historyKey, PlotIDs: []string{}, Titles: []string{}}
	err := tx.Limit(1).Find(&history).Error
	return history, err
}

func saveHistory(tx *gorm.DB, history storyHistory) error {
	return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&history).Error
}

// countStoryInHistory counts a new story and returns the history before it. tx holds the account lock.
func countStoryInHistory(tx *gorm.DB, ownerID uuid.UUID, historyKey string) (writing.History, error) {
	history, err := findHistory(tx, ownerID, historyKey)
	if err != nil {
		return writing.History{}, err
	}
	var pendingCount int64
	if err := tx.Model(&storyJob{}).Where("owner_id = ? AND history_key = ?", ownerID, historyKey).Count(&pendingCount).Error; err != nil {
		return writing.History{}, err
	}
	earlier := writing.History{StoryCount: history.StoryCount, PendingCount: int(pendingCount), PlotIDs: history.PlotIDs, Titles: history.Titles}
	err = tx.Model(&Story{}).Where("owner_id = ? AND status = 'ready'", ownerID).
		Order("created_at DESC").Limit(accountPlotCount).Pluck("plot_id", &earlier.AccountPlotIDs).Error
	if err != nil {
		return writing.History{}, err
	}
	history.StoryCount++
	return earlier, saveHistory(tx, history)
}

func (history *storyHistory) addDraft(draft writing.Draft) {
	prependItem := func(items []string, item string) []string {
		return slices.Concat([]string{item}, items[:min(len(items), maxHistoryLength-1)])
	}
	history.PlotIDs, history.Titles = prependItem(history.PlotIDs, draft.PlotID), prependItem(history.Titles, draft.Title)
}

// hasGainedPlot reports whether a story with plotID became ready after the writer was given earlier.
func (history *storyHistory) hasGainedPlot(plotID string, earlier writing.History) bool {
	return plotID != "" && slices.Contains(history.PlotIDs, plotID) && !slices.Contains(earlier.PlotIDs, plotID)
}

// deleteHistories deletes the histories of a child or a group, because titles hold first names.
// A child's groups lose their titles and keep their rotation.
func deleteHistories(tx *gorm.DB, ownerID, profileID uuid.UUID) error {
	err := tx.Exec(`
		UPDATE story_histories SET titles = '[]'
		WHERE owner_id = ? AND history_key IN (SELECT group_id::text FROM group_members WHERE child_id = ?)`, ownerID, profileID).Error
	if err != nil {
		return err
	}
	return tx.Delete(&storyHistory{}, "owner_id = ? AND strpos(history_key, ?) > 0", ownerID, profileID.String()).Error
}
