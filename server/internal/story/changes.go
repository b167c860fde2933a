package story

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Changes is one page of the changes feed.
type Changes struct {
	Stories    []Story
	DeletedIDs []uuid.UUID
	NextCursor string
	HasMore    bool
}

// incrementChangeNumber returns the account's next change number. tx holds the account lock until it commits,
// so numbers become visible in order and a reader's cursor never passes a change that is still to appear.
func incrementChangeNumber(tx *gorm.DB, ownerID uuid.UUID) (int64, error) {
	var changeNumber int64
	err := tx.Raw("UPDATE users SET story_change_number = story_change_number + 1 WHERE id = ? RETURNING story_change_number", ownerID).
		Scan(&changeNumber).Error
	return changeNumber, err
}

// ListChanges returns up to limit stories that became ready, changed or were deleted after the cursor, oldest first.
func (service *Service) ListChanges(ctx context.Context, ownerID uuid.UUID, encodedCursor string, limit int) (Changes, error) {
	var position cursor
	if encodedCursor != "" {
		var err error
		if position, err = parseCursor(encodedCursor); err != nil {
			return Changes{}, err
		}
	}
	db := service.DB.WithContext(ctx)
	var entries []struct {
		ChangeNumber int64
		ID           uuid.UUID
		IsDeleted    bool
	}
	err := db.Raw(`
		(SELECT change_number, id, false AS is_deleted FROM stories
		 WHERE owner_id = @owner AND status = 'ready' AND (change_number, id) > (@number, @id)
		 ORDER BY change_number, id LIMIT @limit)
		UNION ALL
		(SELECT change_number, id, true FROM story_tombstones
		 WHERE owner_id = @owner AND (change_number, id) > (@number, @id)
		 ORDER BY change_number, id LIMIT @limit)
		ORDER BY change_number, id LIMIT @limit`,
		map[string]any{"owner": ownerID, "number": position.Number, "id": position.ID, "limit": limit + 1}).Scan(&entries).Error
	if err != nil {
		return Changes{}, err
	}

	changes := Changes{DeletedIDs: []uuid.UUID{}, HasMore: len(entries) > limit}
	var changedIDs []uuid.UUID
	for _, entry := range entries[:min(limit, len(entries))] {
		position = cursor{Number: entry.ChangeNumber, ID: entry.ID}
		if entry.IsDeleted {
			changes.DeletedIDs = append(changes.DeletedIDs, entry.ID)
		} else {
			changedIDs = append(changedIDs, entry.ID)
		}
	}
	changes.NextCursor = position.String()
	// A story that changes or is deleted before this query has a later entry, which the next page returns.
	err = preloadHeroes(db).Order("change_number, id").Find(&changes.Stories, "id IN ?", changedIDs).Error
	return changes, err
}
