package httpapi

import (
	"context"

	"github.com/google/uuid"

	"fablelamp/server/internal/api"
	"fablelamp/server/internal/profile"
	"fablelamp/server/internal/writing"
)

func (server *Server) ListChildren(ctx context.Context, _ api.ListChildrenRequestObject) (api.ListChildrenResponseObject, error) {
	ctx, user := getCaller(ctx)
	children, err := server.Profiles.ListChildren(ctx, user.ID)
	return api.ListChildren200JSONResponse{Items: mapItems(children, encodeChild)}, err
}

func (server *Server) SaveChild(ctx context.Context, request api.SaveChildRequestObject) (api.SaveChildResponseObject, error) {
	ctx, user := getCaller(ctx)
	child, err := server.Profiles.SaveChild(ctx, user.ID, decodeChildEdit(request.ID, *request.Body))
	return api.SaveChild200JSONResponse(encodeChild(child)), err
}

func (server *Server) DeleteChild(ctx context.Context, request api.DeleteChildRequestObject) (api.DeleteChildResponseObject, error) {
	ctx, user := getCaller(ctx)
	shouldDeleteStories := getValue(request.Params.Stories) == api.DeleteChildParamsStoriesDelete
	return api.DeleteChild204Response{}, server.Stories.DeleteChild(ctx, user.ID, request.ID, shouldDeleteStories)
}

func (server *Server) SaveRoster(ctx context.Context, request api.SaveRosterRequestObject) (api.SaveRosterResponseObject, error) {
	ctx, user := getCaller(ctx)
	children := mapItems(request.Body.Children, func(entry api.RosterChild) profile.ChildEdit { return decodeChildEdit(entry.ID, entry.Child) })
	var group *profile.GroupEdit
	if entry := request.Body.Group; entry != nil {
		group = new(decodeGroupEdit(entry.ID, entry.Group))
	}
	return api.SaveRoster204Response{}, server.Profiles.SaveRoster(ctx, user.ID, children, group)
}

func decodeChildEdit(id uuid.UUID, input api.ChildInput) profile.ChildEdit {
	return profile.ChildEdit{ID: id, EditedAt: input.EditedAt, Details: profile.ChildDetails{
		Name:           input.Name,
		HeroFirstName:  getValue(input.HeroFirstName),
		Age:            input.Age,
		ReadingLevel:   writing.ReadingLevel(input.ReadingLevel),
		Interests:      getValue(input.Interests),
		Friends:        getValue(input.Friends),
		Favorites:      getValue(input.Favorites),
		ExcludedTopics: getValue(input.ExcludedTopics),
		Pronouns:       getValue(input.Pronouns),
		Pronunciation:  getValue(input.Pronunciation),
		StudentRef:     getValue(input.StudentRef),
		Appearance:     input.Appearance,
	}}
}

func encodeChild(child profile.Child) api.Child {
	return api.Child{
		ID:             child.ID,
		OwnerID:        child.OwnerID,
		Name:           child.Name,
		HeroFirstName:  child.HeroFirstName,
		Age:            child.Age,
		ReadingLevel:   api.ReadingLevel(child.ReadingLevel),
		Interests:      child.Interests,
		Friends:        child.Friends,
		Favorites:      child.Favorites,
		ExcludedTopics: child.ExcludedTopics,
		Pronouns:       omitZero(child.Pronouns),
		Pronunciation:  omitZero(child.Pronunciation),
		StudentRef:     omitZero(child.StudentRef),
		Appearance:     child.Appearance,
		CreatedAt:      child.CreatedAt.UTC(),
		UpdatedAt:      child.EditedAt.UTC(),
	}
}
