package narration

import (
	"context"
	"fmt"
	"slices"

	"golang.org/x/sync/errgroup"

	"fablelamp/server/internal/story"
)

// pageConcurrency keeps the narrator busy during a page's last sentence and its encoding.
const pageConcurrency = 2

// recordNarration returns narration as Ready, after it has stored the MP3.
func (service *Service) recordNarration(ctx context.Context, narration Narration) (Narration, error) {
	ctx, cancel := context.WithTimeout(ctx, narration.DeadlineAt.Sub(service.Now()))
	defer cancel()
	scripts, err := service.loadScripts(ctx, narration)
	if err != nil {
		return Narration{}, err
	}
	if len(scripts) == 0 {
		return Narration{}, fmt.Errorf("story %s has no speakable text", narration.StoryID)
	}
	pages, err := service.recordPages(ctx, narration, scripts)
	if err != nil {
		return Narration{}, err
	}
	var mp3 []byte
	for _, page := range pages {
		for _, timing := range page.Timings {
			timing.StartMs += narration.DurationMs
			timing.EndMs += narration.DurationMs
			narration.Timings = append(narration.Timings, timing)
		}
		narration.DurationMs += page.DurationMs
		mp3 = append(mp3, page.MP3...)
	}
	narration.Status = Ready
	narration.AudioKey = fmt.Sprintf("%saudio-%s-%s.mp3", story.GetKeyPrefix(narration.OwnerID, narration.StoryID), narration.Voice, narration.JobID)
	return narration, service.Store.PutObject(ctx, narration.AudioKey, "audio/mpeg", mp3)
}

// recordPages returns the pages in story order. It records them in listening order: from the start page
// to the end, and then those before it.
func (service *Service) recordPages(ctx context.Context, narration Narration, scripts []pageScript) (pages []Page, err error) {
	pages = make([]Page, len(scripts))
	startIndex := max(slices.IndexFunc(scripts, func(script pageScript) bool { return script.PageIndex >= narration.StartPageIndex }), 0)
	// The listener waits for the start page, so no other page competes with it.
	if pages[startIndex], err = service.recordPage(ctx, narration, scripts[startIndex]); err != nil {
		return nil, err
	}
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(pageConcurrency)
	for offset := 1; offset < len(scripts); offset++ {
		index := (startIndex + offset) % len(scripts)
		group.Go(func() (err error) {
			pages[index], err = service.recordPage(ctx, narration, scripts[index])
			return err
		})
	}
	return pages, group.Wait()
}

func (service *Service) recordPage(ctx context.Context, narration Narration, script pageScript) (Page, error) {
	recording, err := service.Narrator.Narrate(ctx, narration.Voice, script.Utterances)
	if err != nil {
		return Page{}, fmt.Errorf("narrate page %d of story %s: %w", script.PageIndex, narration.StoryID, err)
	}
	page := Page{
		JobID: narration.JobID, PageIndex: script.PageIndex, StoryID: narration.StoryID, ExpiresAt: narration.DeadlineAt,
		MP3: recording.MP3, DurationMs: int(recording.Duration.Milliseconds()), Timings: script.Timings,
	}
	for index, span := range recording.Spans {
		page.Timings[index].StartMs, page.Timings[index].EndMs = int(span.Start.Milliseconds()), int(span.End.Milliseconds())
	}
	return page, service.savePage(ctx, page)
}

func (service *Service) loadScripts(ctx context.Context, narration Narration) ([]pageScript, error) {
	narrated, err := service.Stories.GetReadyStory(ctx, narration.OwnerID, narration.StoryID)
	if err != nil {
		return nil, err
	}
	var heroes []spokenHero
	// The profile's pronunciation may be newer than the story, and applies while the name is the same.
	err = service.DB.WithContext(ctx).Raw(`
		SELECT heroes.name, COALESCE(children.student_ref, '') AS student_ref,
			CASE WHEN children.hero_first_name = heroes.name THEN children.pronunciation
				ELSE heroes.pronunciation END AS pronunciation
		FROM story_heroes AS heroes LEFT JOIN children ON children.id = heroes.child_id
		WHERE heroes.story_id = ? ORDER BY heroes.hero_index`, narration.StoryID).Scan(&heroes).Error
	if err != nil {
		return nil, err
	}
	title := narrated.Title
	// An adult's own title can hold a surname or a studentRef, so it never reaches the narrator.
	if _, isRenamed := narrated.FieldEditTimes["title"]; isRenamed {
		title = ""
	}
	return splitScriptByPage(buildScript(title, narrated.Pages, heroes)), nil
}
