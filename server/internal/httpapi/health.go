package httpapi

import (
	"context"

	"fablelamp/server/internal/api"
	"fablelamp/server/internal/apperror"
)

func (*Server) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth204Response{}, nil
}

func (*Server) HeadHealth(context.Context, api.HeadHealthRequestObject) (api.HeadHealthResponseObject, error) {
	return api.HeadHealth204Response{}, nil
}

func (server *Server) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	if err := server.CheckReadiness(getRequestContext(ctx)); err != nil {
		return nil, apperror.NewUnavailable("Fablelamp is unavailable right now.", err)
	}
	return api.GetReadiness204Response{}, nil
}
