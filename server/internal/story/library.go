package story

import (
	"context"
	"strconv"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fablelamp/server/internal/apperror"
	"fablelamp/server/internal/profile"
	"fablelamp/server/internal/validation"
)

const (
	newestFirst = "created_at DESC, id DESC"
	// candidatesPerMatch makes a filter common when about one story in this many matches it.
	candidatesPerMatch = 20
)

// Filter selects ready stories. A nil or empty field matches every story.
type Filter struct {
	// Query matches each of its words as a prefix in the title or the pages, ignoring case and accents.
	Query    string  `json:"q" validate:"text=200"`
	ThemeID  *string `json:"themeId" validate:"omitnil,text=64"`
	ChildID  *uuid.UUID
	Mode     *Mode
	Favorite *bool
	From, To *time.Time
}

// Patch holds the fields to change. The latest edit of each field wins.
type Patch struct {
	Title       *string `json:"title" validate:"omitnil,min=1,text=80"`
	Favorite    *bool
	SessionDate *time.Time
	EditedAt    *time.Time
}

// ListStories returns up to limit ready stories, newest first. nextCursor is empty on the last page.
func (service *Service) ListStories(
	ctx context.Context, ownerID uuid.UUID, filter Filter, encodedCursor string, limit int,
) (stories []Story, nextCursor string, err error) {
	filter.Query = validation.NormalizeLine(filter.Query)
	if err := validation.CheckStruct(filter); err != nil {
		return nil, "", err
	}
	db := service.DB.WithContext(ctx)
	candidates := selectCandidates(db, ownerID, filter)
	if encodedCursor != "" {
		position, err := parseCursor(encodedCursor)
		if err != nil {
			return nil, "", err
		}
		candidates = candidates.Where("(created_at, id) < (?, ?)", time.UnixMicro(position.Number), position.ID)
	}
	if stories, err = findNewestMatches(db, candidates, filter, limit+1); err != nil {
		return nil, "", err
	}
	if len(stories) <= limit {
		return stories, "", nil
	}
	last := stories[limit-1]
	return stories[:limit], cursor{Number: last.CreatedAt.UnixMicro(), ID: last.ID}.String(), nil
}

// selectCandidates applies the conditions that an index serves in order of creation. Its literals let the
// planner use the partial indexes.
func selectCandidates(db *gorm.DB, ownerID uuid.UUID, filter Filter) *gorm.DB {
	query := db.Table("stories").Select("*").Where("owner_id = ? AND status = 'ready'", ownerID)
	if filter.Favorite != nil {
		query = query.Where("favorite = " + strconv.FormatBool(*filter.Favorite))
	}
	if filter.From != nil {
		query = query.Where("created_at >= ?", *filter.From)
	}
	if filter.To != nil {
		query = query.Where("created_at <= ?", *filter.To)
	}
	return query
}

// findNewestMatches returns up to count stories. A common word fills a page fastest from the newest candidates, and
// a rare one from the search index. The planner cannot tell which a prefix is, so this tries them in that order.
func findNewestMatches(db, candidates *gorm.DB, filter Filter, count int) (stories []Story, err error) {
	candidates = candidates.Session(&gorm.Session{})
	newest := db.Table("(?) AS stories", candidates.Order(newestFirst).Limit(count*candidatesPerMatch))
	err = preloadHeroes(applyContentFilter(newest, filter)).Order(newestFirst).Limit(count).Find(&stories).Error
	if err != nil || len(stories) == count {
		return stories, err
	}
	// OFFSET 0 plans the subquery without the outer ORDER BY, which would scan the library in order.
	matches := db.Table("(? OFFSET 0) AS stories", applyContentFilter(candidates, filter))
	err = preloadHeroes(matches).Order(newestFirst).Limit(count).Find(&stories).Error
	return stories, err
}

func applyContentFilter(query *gorm.DB, filter Filter) *gorm.DB {
	if filter.Query != "" {
		// The subquery parses the text once, and not once for each row.
		query = query.Where("search_vector @@ (SELECT build_search_query(?))", filter.Query)
	}
	if filter.ChildID != nil {
		query = whereHasHero(query, *filter.ChildID)
	}
	if filter.ThemeID != nil {
		query = query.Where("theme_id = ?", *filter.ThemeID)
	}
	if filter.Mode != nil {
		query = query.Where("mode = ?", *filter.Mode)
	}
	return query
}

func whereHasHero(query *gorm.DB, childID uuid.UUID) *gorm.DB {
	return query.Where("id IN (SELECT story_id FROM story_heroes WHERE story_heroes.child_id = ?)", childID)
}

// UpdateStory applies each field of patch that has no later edit, and returns the story.
func (service *Service) UpdateStory(ctx context.Context, ownerID, storyID uuid.UUID, patch Patch) (Story, error) {
	if patch.Title != nil {
		patch.Title = new(validation.NormalizeLine(*patch.Title))
	}
	if err := validation.CheckStruct(patch); err != nil {
		return Story{}, err
	}
	editedAt := profile.ClampEditTime(patch.EditedAt, service.Now())
	return service.ChangeStory(ctx, ownerID, storyID, func(_ *gorm.DB, story *Story) error {
		if patch.SessionDate != nil && story.Mode != CounselorMode {
			return apperror.NewInvalidField("sessionDate", "Only counselor stories have a session date.")
		}
		if patch.Title != nil && story.acceptEdit("title", editedAt) {
			story.Title = *patch.Title
		}
		if patch.Favorite != nil && story.acceptEdit("favorite", editedAt) {
			story.Favorite = *patch.Favorite
		}
		if patch.SessionDate != nil && story.acceptEdit("sessionDate", editedAt) {
			story.SessionDate = patch.SessionDate
		}
		return nil
	})
}

// acceptEdit records editedAt for field and returns true, unless the field has a later edit.
func (story *Story) acceptEdit(field string, editedAt time.Time) bool {
	if editedAt.Before(story.FieldEditTimes[field]) {
		return false
	}
	story.FieldEditTimes[field] = editedAt
	return true
}
