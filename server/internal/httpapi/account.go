package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"os"
	"time"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/api"
	"fablelamp/server/internal/ratelimit"
)

var exportRule = ratelimit.Rule{
	Name: "export", Count: 10, Period: time.Hour, Message: "You've exported several times just now. Please try again in a few minutes.",
}

func (server *Server) GetUser(ctx context.Context, _ api.GetUserRequestObject) (api.GetUserResponseObject, error) {
	_, user := getCaller(ctx)
	return api.GetUser200JSONResponse(server.encodeUser(user)), nil
}

func (server *Server) UpdateUser(ctx context.Context, request api.UpdateUserRequestObject) (api.UpdateUserResponseObject, error) {
	ctx, user := getCaller(ctx)
	updated, err := server.Accounts.UpdateUser(ctx, user.ID, account.Patch{
		Role:                 (*account.Role)(request.Body.Role),
		TimeZone:             request.Body.TimeZone,
		HasAcceptedLLMNotice: request.Body.HasAcceptedLlmNotice,
	})
	return api.UpdateUser200JSONResponse(server.encodeUser(updated)), err
}

func (server *Server) DeleteUser(ctx context.Context, _ api.DeleteUserRequestObject) (api.DeleteUserResponseObject, error) {
	ctx, user := getCaller(ctx)
	return api.DeleteUser204Response{}, server.Accounts.DeleteUser(ctx, user)
}

// ExportAccount builds the archive in a temporary file, so that a failure is an error response and not a
// truncated download, and a slow client holds no database connection.
func (server *Server) ExportAccount(ctx context.Context, _ api.ExportAccountRequestObject) (api.ExportAccountResponseObject, error) {
	c := getGinContext(ctx)
	ctx, user := getCaller(ctx)
	if err := server.Limiter.CountRequest(ctx, exportRule, user.ID.String()); err != nil {
		return nil, err
	}
	file, err := os.CreateTemp("", "fablelamp-export-*.zip")
	if err != nil {
		return nil, fmt.Errorf("create export file: %w", err)
	}
	defer os.Remove(file.Name())
	defer file.Close()
	if err := server.Export.WriteArchive(ctx, user.ID, file); err != nil {
		return nil, err
	}
	c.Header("Content-Type", "application/zip")
	c.Header("Content-Disposition", `attachment; filename="fablelamp-export.zip"`)
	http.ServeContent(c.Writer, c.Request, "", time.Time{}, file)
	return nil, nil
}

func (server *Server) encodeUser(user account.User) api.User {
	subscription := user.GetActiveSubscription(server.Now())
	storyWriter := api.UserStoryWriterTemplate
	if server.Config.LLM.BaseURL != "" {
		storyWriter = api.UserStoryWriterLlm
	}
	return api.User{
		ID:                   user.ID,
		Email:                user.Email,
		Role:                 api.Role(user.Role),
		Plan:                 api.Plan(subscription.Plan),
		PlanRenewsAt:         convertToUTC(subscription.EndsAt),
		TimeZone:             user.TimeZone,
		StoryWriter:          storyWriter,
		HasAcceptedLlmNotice: user.HasAcceptedLLMNotice,
		CreatedAt:            user.CreatedAt.UTC(),
	}
}
