package httpapi

import (
	"context"

	"fablelamp/server/internal/api"
	"fablelamp/server/internal/waitlist"
)

func (server *Server) ListWaitlistEntries(ctx context.Context, _ api.ListWaitlistEntriesRequestObject) (api.ListWaitlistEntriesResponseObject, error) {
	ctx, user := getCaller(ctx)
	entries, err := server.Waitlist.ListEntries(ctx, user.ID)
	return api.ListWaitlistEntries200JSONResponse{Items: mapItems(entries, encodeWaitlistEntry)}, err
}

func (server *Server) JoinWaitlist(ctx context.Context, request api.JoinWaitlistRequestObject) (api.JoinWaitlistResponseObject, error) {
	ctx, user := getCaller(ctx)
	entry, err := server.Waitlist.JoinWaitlist(ctx, user.ID, string(request.Body.Mode))
	return api.JoinWaitlist200JSONResponse(encodeWaitlistEntry(entry)), err
}

func encodeWaitlistEntry(entry waitlist.Entry) api.WaitlistEntry {
	return api.WaitlistEntry{Mode: api.WaitlistMode(entry.Mode), JoinedAt: entry.JoinedAt.UTC()}
}
