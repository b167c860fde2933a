package report

import (
	"bytes"
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/apperror"
	"fablelamp/server/internal/objectstore"
	"fablelamp/server/internal/story"
)

var (
	errNotPDF      = apperror.New(apperror.InvalidInput, "That file isn't a PDF.")
	errNoPDF       = apperror.New(apperror.NotFound, "This report has no saved PDF. Share it to make one.")
	errTextChanged = apperror.New(apperror.Conflict, "The report changed while its PDF was being saved.")
)

// SavePDF stores pdf as the rendering of the report's current text.
func (service *Service) SavePDF(ctx context.Context, ownerID, reportID uuid.UUID, pdf []byte) error {
	rendered, err := service.GetReport(ctx, ownerID, reportID)
	if err != nil {
		return err
	}
	if !bytes.HasPrefix(pdf, []byte("%PDF-")) {
		return errNotPDF
	}
	// A key that is scheduled for deletion must not be written again, so each upload has a new one.
	pdfKey := story.GetKeyPrefix(ownerID, rendered.StoryID) + "report-" + uuid.NewString() + ".pdf"
	if err := service.Store.PutObject(ctx, pdfKey, "application/pdf", pdf); err != nil {
		return apperror.NewUnavailable("We couldn't save the PDF. Please try again.", err)
	}
	// Once the file exists it is either recorded or removed, even if the client disconnects.
	ctx = context.WithoutCancel(ctx)
	err = account.RunLocked(ctx, service.DB, ownerID, func(tx *gorm.DB, _ account.User) error {
		report, err := findReport(tx, ownerID, reportID)
		if err != nil {
			return err
		}
		if report.getText() != rendered.getText() {
			return errTextChanged
		}
		return service.saveWithPDFKey(tx, &report, pdfKey)
	})
	if err != nil {
		return errors.Join(err, service.Store.DeleteObjects(ctx, pdfKey))
	}
	return nil
}

// GetPDF returns the stored PDF.
func (service *Service) GetPDF(ctx context.Context, ownerID, reportID uuid.UUID) ([]byte, error) {
	report, err := service.GetReport(ctx, ownerID, reportID)
	if err != nil {
		return nil, err
	}
	if report.PDFKey == "" {
		return nil, errNoPDF
	}
	pdf, err := service.Store.GetObject(ctx, report.PDFKey)
	if errors.Is(err, objectstore.ErrNotFound) {
		return nil, errNoPDF
	}
	if err != nil {
		return nil, apperror.NewUnavailable("We couldn't fetch the PDF. Please try again.", err)
	}
	return pdf, nil
}
