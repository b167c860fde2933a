package httpapi

import (
	"bytes"
	"context"

	"fablelamp/server/internal/api"
	"fablelamp/server/internal/report"
)

func (server *Server) CreateReport(ctx context.Context, request api.CreateReportRequestObject) (api.CreateReportResponseObject, error) {
	ctx, user := getCaller(ctx)
	created, err := server.Reports.CreateReport(ctx, user, request.ID, getValue(getValue(request.Body).Regenerate))
	return api.CreateReport200JSONResponse(encodeReport(created)), err
}

func (server *Server) GetReport(ctx context.Context, request api.GetReportRequestObject) (api.GetReportResponseObject, error) {
	ctx, user := getCaller(ctx)
	found, err := server.Reports.GetReport(ctx, user.ID, request.ID)
	return api.GetReport200JSONResponse(encodeReport(found)), err
}

func (server *Server) UpdateReport(ctx context.Context, request api.UpdateReportRequestObject) (api.UpdateReportResponseObject, error) {
	ctx, user := getCaller(ctx)
	patch := report.Patch{Summary: request.Body.Summary, Questions: request.Body.Questions, HomeTip: request.Body.HomeTip}
	updated, err := server.Reports.UpdateReport(ctx, user.ID, request.ID, patch)
	return api.UpdateReport200JSONResponse(encodeReport(updated)), err
}

func (server *Server) SaveReportPdf(ctx context.Context, request api.SaveReportPdfRequestObject) (api.SaveReportPdfResponseObject, error) {
	pdf := getRawBody(ctx)
	ctx, user := getCaller(ctx)
	return api.SaveReportPdf204Response{}, server.Reports.SavePDF(ctx, user.ID, request.ID, pdf)
}

func (server *Server) GetReportPdf(ctx context.Context, request api.GetReportPdfRequestObject) (api.GetReportPdfResponseObject, error) {
	ctx, user := getCaller(ctx)
	pdf, err := server.Reports.GetPDF(ctx, user.ID, request.ID)
	return api.GetReportPdf200ApplicationPdfResponse{Body: bytes.NewReader(pdf), ContentLength: int64(len(pdf))}, err
}

func encodeReport(source report.Report) api.ParentReport {
	return api.ParentReport{
		ID:        source.ID,
		StoryID:   source.StoryID,
		Summary:   source.Summary,
		Questions: source.Questions[:],
		HomeTip:   source.HomeTip,
		IsEdited:  source.IsEdited,
		PdfKey:    omitZero(source.PDFKey),
		CreatedAt: source.CreatedAt.UTC(),
	}
}
