// Package logging adds the current account's id to log records.
package logging

import (
	"context"
	"log/slog"

	"fablelamp/server/internal/account"
)

// NewLogger returns a logger that adds `user_id` to each record whose context carries an account id.
func NewLogger(handler slog.Handler) *slog.Logger {
	return slog.New(userIDHandler{handler})
}

type userIDHandler struct {
	slog.Handler
}

func (handler userIDHandler) Handle(ctx context.Context, record slog.Record) error {
	if userID, ok := account.IDFromContext(ctx); ok {
		record.AddAttrs(slog.String("user_id", userID.String()))
	}
	return handler.Handler.Handle(ctx, record)
}

func (handler userIDHandler) WithAttrs(attributes []slog.Attr) slog.Handler {
	return userIDHandler{handler.Handler.WithAttrs(attributes)}
}

func (handler userIDHandler) WithGroup(name string) slog.Handler {
	return userIDHandler{handler.Handler.WithGroup(name)}
}
