package httpapi

import (
	"context"

	"fablelamp/server/internal/api"
	"fablelamp/server/internal/story"
	"fablelamp/server/internal/validation"
)

func (server *Server) CreateStory(ctx context.Context, request api.CreateStoryRequestObject) (api.CreateStoryResponseObject, error) {
	ctx, user := getCaller(ctx)
	idempotencyKey := getValue(request.Params.IdempotencyKey)
	if !validation.IsPlainText(idempotencyKey) {
		return nil, errMalformedRequest
	}
	created, err := server.Stories.CreateStory(ctx, user.ID, decodeStoryInput(*request.Body), idempotencyKey)
	return api.CreateStory202JSONResponse(encodeStory(created)), err
}

func (server *Server) GetStory(ctx context.Context, request api.GetStoryRequestObject) (api.GetStoryResponseObject, error) {
	ctx, user := getCaller(ctx)
	found, err := server.Stories.GetStory(ctx, user.ID, request.ID)
	return api.GetStory200JSONResponse(encodeStory(found)), err
}

func (server *Server) CancelStory(ctx context.Context, request api.CancelStoryRequestObject) (api.CancelStoryResponseObject, error) {
	ctx, user := getCaller(ctx)
	cancelled, err := server.Stories.CancelStory(ctx, user.ID, request.ID)
	return api.CancelStory200JSONResponse(encodeStory(cancelled)), err
}

// ListStories relies on validateRequest to fill in the schema's default limit, as ListStoryChanges does.
func (server *Server) ListStories(ctx context.Context, request api.ListStoriesRequestObject) (api.ListStoriesResponseObject, error) {
	ctx, user := getCaller(ctx)
	params := request.Params
	filter := story.Filter{
		Query: getValue(params.Q), ChildID: params.ChildID, ThemeID: params.ThemeID, Mode: (*story.Mode)(params.Mode),
		Favorite: params.Favorite, From: params.From, To: params.To,
	}
	stories, nextCursor, err := server.Stories.ListStories(ctx, user.ID, filter, getValue(params.Cursor), *params.Limit)
	return api.ListStories200JSONResponse{Items: mapItems(stories, encodeStory), NextCursor: omitZero(nextCursor)}, err
}

func (server *Server) ListStoryChanges(ctx context.Context, request api.ListStoryChangesRequestObject) (api.ListStoryChangesResponseObject, error) {
	ctx, user := getCaller(ctx)
	changes, err := server.Stories.ListChanges(ctx, user.ID, getValue(request.Params.Cursor), *request.Params.Limit)
	return api.ListStoryChanges200JSONResponse{
		Items: mapItems(changes.Stories, encodeStory), DeletedIds: changes.DeletedIDs, NextCursor: changes.NextCursor, HasMore: changes.HasMore,
	}, err
}

func (server *Server) UpdateStory(ctx context.Context, request api.UpdateStoryRequestObject) (api.UpdateStoryResponseObject, error) {
	ctx, user := getCaller(ctx)
	patch := story.Patch{Title: request.Body.Title, Favorite: request.Body.Favorite, EditedAt: request.Body.EditedAt}
	if sessionDate := request.Body.SessionDate; sessionDate != nil {
		patch.SessionDate = &sessionDate.Time
	}
	updated, err := server.Stories.UpdateStory(ctx, user.ID, request.ID, patch)
	return api.UpdateStory200JSONResponse(encodeStory(updated)), err
}

func (server *Server) DeleteStory(ctx context.Context, request api.DeleteStoryRequestObject) (api.DeleteStoryResponseObject, error) {
	ctx, user := getCaller(ctx)
	return api.DeleteStory204Response{}, server.Stories.DeleteStory(ctx, user.ID, request.ID)
}

func (server *Server) FlagStory(ctx context.Context, request api.FlagStoryRequestObject) (api.FlagStoryResponseObject, error) {
	ctx, user := getCaller(ctx)
	return api.FlagStory204Response{}, server.Stories.FlagStory(ctx, user.ID, request.ID, string(request.Body.Reason), getValue(request.Body.Comment))
}

func (server *Server) MatchSetting(_ context.Context, request api.MatchSettingRequestObject) (api.MatchSettingResponseObject, error) {
	input := story.Input{Setting: validation.NormalizeLine(request.Body.Setting)}
	if err := validation.CheckStruct(input); err != nil {
		return nil, err
	}
	match := server.TemplateWriter.MatchSetting(input.Setting)
	return api.MatchSetting200JSONResponse{
		SituationID: omitZero(match.SituationID), SituationLabel: omitZero(match.SituationLabel),
		LocationID: omitZero(match.LocationID), LocationLabel: omitZero(match.LocationLabel),
	}, nil
}
