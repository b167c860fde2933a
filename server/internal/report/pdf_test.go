package report_test

import (
	"archive/zip"
	"bytes"
	"io/fs"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestUploadedPDFIsReturned(t *testing.T) {
	fixture := startFixture(t)
	path := fixture.createReportWithPDF()

	response := fixture.Send("GET", path+"/pdf", nil).RequireStatus(http.StatusOK)

	assert.Equal(t, pdf, response.Body)
	assert.Equal(t, "application/pdf", response.Header.Get("Content-Type"))
}

func TestSecondUploadReplacesTheFirst(t *testing.T) {
	fixture := startFixture(t)
	path := fixture.createReportWithPDF()

	fixture.uploadPDF(path, []byte("%PDF-second")).RequireStatus(http.StatusNoContent)

	fixture.waitForFileCount(1)
	assert.Equal(t, "%PDF-second", string(fixture.Send("GET", path+"/pdf", nil).Body))
}

func TestRefusedUploadKeepsTheStoredPDF(t *testing.T) {
	fixture := startFixture(t)
	path := fixture.createReportWithPDF()

	fixture.uploadPDF(path, []byte("<html>")).RequireError(http.StatusUnprocessableEntity, "invalid_input")

	assert.Equal(t, pdf, fixture.Send("GET", path+"/pdf", nil).Body)
}

func TestChangedTextDiscardsThePDF(t *testing.T) {
	for name, change := range map[string]func(fixture, string){
		"edit":       func(fixture fixture, path string) { fixture.Send("PATCH", path, object{"homeTip": "Read together."}) },
		"regenerate": func(fixture fixture, _ string) { fixture.regenerate() },
	} {
		t.Run(name, func(t *testing.T) {
			fixture := startFixture(t)
			path := fixture.createReportWithPDF()

			change(fixture, path)

			assert.Nil(t, fixture.getReport(path).PdfKey)
			fixture.Send("GET", path+"/pdf", nil).RequireError(http.StatusNotFound, "not_found")
			fixture.waitForFileCount(0)
		})
	}
}

func TestDeletionRemovesTheReportAndItsPDF(t *testing.T) {
	for name, getPath := range map[string]func(fixture) string{
		"story":   func(fixture fixture) string { return fixture.storyPath },
		"account": func(fixture) string { return "/me" },
	} {
		t.Run(name, func(t *testing.T) {
			fixture := startFixture(t)
			fixture.createReportWithPDF()

			fixture.Send("DELETE", getPath(fixture), nil).RequireStatus(http.StatusNoContent)

			assert.Zero(t, fixture.server.CountRows("parent_reports"))
			fixture.waitForFileCount(0)
		})
	}
}

func TestExportHoldsTheReportAndItsPDF(t *testing.T) {
	fixture := startFixture(t)
	report := fixture.getReport(fixture.createReportWithPDF())

	body := fixture.Send("GET", "/me/export", nil).RequireStatus(http.StatusOK).Body

	archive, err := zip.NewReader(bytes.NewReader(body), int64(len(body)))
	require.NoError(t, err)
	pdfPaths, err := fs.Glob(archive, "stories/*/*.pdf")
	require.NoError(t, err)
	assert.Len(t, pdfPaths, 1)
	accountJSON, err := fs.ReadFile(archive, "account.json")
	require.NoError(t, err)
	assert.Contains(t, string(accountJSON), report.Questions[0])
}
