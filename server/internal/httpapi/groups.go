package httpapi

import (
	"context"

	"github.com/google/uuid"

	"fablelamp/server/internal/api"
	"fablelamp/server/internal/profile"
)

func (server *Server) ListGroups(ctx context.Context, _ api.ListGroupsRequestObject) (api.ListGroupsResponseObject, error) {
	ctx, user := getCaller(ctx)
	groups, err := server.Profiles.ListGroups(ctx, user.ID)
	return api.ListGroups200JSONResponse{Items: mapItems(groups, encodeGroup)}, err
}

func (server *Server) SaveGroup(ctx context.Context, request api.SaveGroupRequestObject) (api.SaveGroupResponseObject, error) {
	ctx, user := getCaller(ctx)
	group, err := server.Profiles.SaveGroup(ctx, user.ID, decodeGroupEdit(request.ID, *request.Body))
	return api.SaveGroup200JSONResponse(encodeGroup(group)), err
}

func (server *Server) DeleteGroup(ctx context.Context, request api.DeleteGroupRequestObject) (api.DeleteGroupResponseObject, error) {
	ctx, user := getCaller(ctx)
	return api.DeleteGroup204Response{}, server.Stories.DeleteGroup(ctx, user.ID, request.ID)
}

func decodeGroupEdit(id uuid.UUID, input api.GroupInput) profile.GroupEdit {
	return profile.GroupEdit{ID: id, Name: input.Name, ChildIDs: input.ChildIds, EditedAt: input.EditedAt}
}

func encodeGroup(group profile.Group) api.Group {
	return api.Group{
		ID:        group.ID,
		OwnerID:   group.OwnerID,
		Name:      group.Name,
		ChildIds:  group.GetChildIDs(),
		CreatedAt: group.CreatedAt.UTC(),
		UpdatedAt: group.EditedAt.UTC(),
	}
}
