package report

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/apperror"
	"fablelamp/server/internal/moderation"
	"fablelamp/server/internal/story"
	"fablelamp/server/internal/writing"
)

const (
	writeTimeout = 90 * time.Second
	// maxAttemptCount allows one regeneration of text that is invalid, flagged or unchanged.
	maxAttemptCount = 2
)

var (
	errNotCounselorStory = apperror.New(apperror.Conflict, "Only a counselor story has a Parent Report.")
	errPlanRequired      = apperror.New(apperror.PlanRequired, "Parent Reports come with Counselor Pro.")
)

// CreateReport returns the story's report, and writes it first if there is none or shouldRegenerate is set.
// A failed attempt leaves the existing report as it is.
func (service *Service) CreateReport(ctx context.Context, user account.User, storyID uuid.UUID, shouldRegenerate bool) (Report, error) {
	session, err := service.Stories.GetReadyStory(ctx, user.ID, storyID)
	if err != nil {
		return Report{}, err
	}
	if session.Mode != story.CounselorMode {
		return Report{}, errNotCounselorStory
	}
	var current Report
	if session.ReportID != nil {
		if current, err = service.GetReport(ctx, user.ID, *session.ReportID); err != nil || !shouldRegenerate {
			return current, err
		}
	}
	if user.GetPlan(service.Now()) != account.CounselorPro {
		return Report{}, errPlanRequired
	}
	request, err := service.buildRequest(ctx, session)
	if err != nil {
		return Report{}, err
	}
	if session.ReportID != nil {
		request.Revision = current.Revision + 1
	}
	// The writer can take a minute, so it runs outside the account's lock.
	text, revision, err := service.writeText(ctx, request, current.getText())
	if err != nil {
		return Report{}, apperror.NewUnavailable("We couldn't write the report. Please try again.", err)
	}
	var saved Report
	_, err = service.Stories.ChangeStory(ctx, user.ID, storyID, func(tx *gorm.DB, session *story.Story) (err error) {
		if session.ReportID == nil {
			saved = Report{
				ID: uuid.New(), StoryID: storyID, OwnerID: user.ID, Revision: revision, CreatedAt: service.Now(),
				Summary: text.Summary, Questions: text.Questions, HomeTip: text.HomeTip,
			}
			session.ReportID = &saved.ID
			return tx.Create(&saved).Error
		}
		// Without shouldRegenerate, a parallel request has written the report first.
		if saved, err = findReport(tx, user.ID, *session.ReportID); err != nil || !shouldRegenerate {
			return err
		}
		saved.Revision, saved.IsEdited = revision, false
		return service.replaceText(tx, &saved, text)
	})
	return saved, err
}

// buildRequest omits the note and the title, which a counselor may have changed to anything.
func (service *Service) buildRequest(ctx context.Context, session story.Story) (writing.ReportRequest, error) {
	student := session.Heroes[0]
	hero := writing.Hero{FirstName: student.Name, Pronouns: student.Pronouns}
	privateTerms, err := service.Stories.FindPrivateTerms(ctx, session.OwnerID,
		writing.Request{Heroes: []writing.Hero{hero}, Session: &writing.Session{ThemeID: session.ThemeID, SkillID: session.SkillID}})
	return writing.ReportRequest{
		Hero: hero, Age: student.Age, ThemeID: session.ThemeID, SkillID: session.SkillID,
		PlotID: session.PlotID, Pages: session.Pages, PrivateTerms: privateTerms,
	}, err
}

func (service *Service) writeText(ctx context.Context, request writing.ReportRequest, previous writing.ReportText) (text writing.ReportText, revision int, err error) {
	ctx, cancel := context.WithTimeout(ctx, writeTimeout)
	defer cancel()
	for range maxAttemptCount {
		text, err = service.writeCheckedText(ctx, request, previous)
		if !errors.Is(err, writing.ErrInvalidDraft) && !errors.Is(err, moderation.ErrFlagged) {
			break
		}
		request.Revision++
	}
	return text, request.Revision, err
}

func (service *Service) writeCheckedText(ctx context.Context, request writing.ReportRequest, previous writing.ReportText) (writing.ReportText, error) {
	text, err := service.Writer.WriteReport(ctx, request)
	if err != nil {
		return writing.ReportText{}, err
	}
	if text == previous {
		return writing.ReportText{}, fmt.Errorf("%w: revision %d repeats the previous text", writing.ErrInvalidDraft, request.Revision)
	}
	return text, service.Moderator.CheckDraft(ctx,
		writing.Request{Heroes: []writing.Hero{request.Hero}, Age: request.Age, PrivateTerms: request.PrivateTerms},
		writing.Draft{Pages: slices.Concat([]string{text.Summary, text.HomeTip}, text.Questions[:])})
}
