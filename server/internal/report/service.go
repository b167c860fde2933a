// Package report holds the Parent Report of a counselor story and the PDF that the app renders from it.
package report

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/apperror"
	"fablelamp/server/internal/database"
	"fablelamp/server/internal/filecleanup"
	"fablelamp/server/internal/moderation"
	"fablelamp/server/internal/objectstore"
	"fablelamp/server/internal/story"
	"fablelamp/server/internal/validation"
	"fablelamp/server/internal/writing"
)

var errNotFound = apperror.New(apperror.NotFound, "We couldn't find that report.")

// Report is the text that goes home with a counselor story.
type Report struct {
	ID        uuid.UUID
	StoryID   uuid.UUID
	OwnerID   uuid.UUID
	Summary   string
	Questions [3]string `gorm:"serializer:json"`
	HomeTip   string
	IsEdited  bool
	// PDFKey is empty until the app uploads a PDF of the current text.
	PDFKey    string `gorm:"column:pdf_key"`
	Revision  int
	CreatedAt time.Time
}

// TableName implements gorm's Tabler.
func (Report) TableName() string { return "parent_reports" }

func (report Report) getText() writing.ReportText {
	return writing.ReportText{Summary: report.Summary, Questions: report.Questions, HomeTip: report.HomeTip}
}

// Patch holds the fields to change.
type Patch struct {
	Summary   *string
	Questions *[]string
	HomeTip   *string
}

// editedText holds the limits of the text that a counselor may save.
type editedText struct {
	Summary   string   `json:"summary" validate:"required,text=1000"`
	Questions []string `json:"questions" validate:"len=3,dive,required,text=300"`
	HomeTip   string   `json:"homeTip" validate:"required,text=1000"`
}

// Service writes, edits and stores reports.
type Service struct {
	DB        *gorm.DB
	Store     *objectstore.Store
	Stories   *story.Service
	Writer    writing.StoryWriter
	Moderator *moderation.Moderator
	Now       func() time.Time
}

// GetReport returns a report of the account.
func (service *Service) GetReport(ctx context.Context, ownerID, reportID uuid.UUID) (Report, error) {
	return findReport(service.DB.WithContext(ctx), ownerID, reportID)
}

// UpdateReport applies patch and discards the stored PDF.
func (service *Service) UpdateReport(ctx context.Context, ownerID, reportID uuid.UUID, patch Patch) (Report, error) {
	var report Report
	err := account.RunLocked(ctx, service.DB, ownerID, func(tx *gorm.DB, _ account.User) (err error) {
		if report, err = findReport(tx, ownerID, reportID); err != nil {
			return err
		}
		text, err := patch.applyTo(report.getText())
		if err != nil {
			return err
		}
		report.IsEdited = true
		return service.replaceText(tx, &report, text)
	})
	return report, err
}

func (patch Patch) applyTo(text writing.ReportText) (writing.ReportText, error) {
	edited := editedText{Summary: text.Summary, Questions: text.Questions[:], HomeTip: text.HomeTip}
	if patch.Summary != nil {
		edited.Summary = validation.NormalizeText(*patch.Summary)
	}
	if patch.Questions != nil {
		edited.Questions = validation.NormalizeLines(*patch.Questions)
	}
	if patch.HomeTip != nil {
		edited.HomeTip = validation.NormalizeText(*patch.HomeTip)
	}
	if err := validation.CheckStruct(edited); err != nil {
		return writing.ReportText{}, err
	}
	return writing.ReportText{Summary: edited.Summary, Questions: [3]string(edited.Questions), HomeTip: edited.HomeTip}, nil
}

func (service *Service) replaceText(tx *gorm.DB, report *Report, text writing.ReportText) error {
	report.Summary, report.Questions, report.HomeTip = text.Summary, text.Questions, text.HomeTip
	return service.saveWithPDFKey(tx, report, "")
}

// saveWithPDFKey stores report with pdfKey, and schedules the deletion of its previous PDF.
func (service *Service) saveWithPDFKey(tx *gorm.DB, report *Report, pdfKey string) error {
	if report.PDFKey != "" {
		if err := filecleanup.ScheduleDeletion(tx, service.Now(), report.PDFKey); err != nil {
			return err
		}
	}
	report.PDFKey = pdfKey
	return tx.Select("*").Updates(report).Error
}

func findReport(db *gorm.DB, ownerID, reportID uuid.UUID) (Report, error) {
	var report Report
	err := db.Take(&report, "id = ? AND owner_id = ?", reportID, ownerID).Error
	return report, database.ReplaceNotFound(err, errNotFound)
}
