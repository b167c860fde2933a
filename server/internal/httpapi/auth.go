package httpapi

import (
	"context"
	"strings"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/api"
	"fablelamp/server/internal/auth"
)

func (server *Server) SendSignInEmail(ctx context.Context, request api.SendSignInEmailRequestObject) (api.SendSignInEmailResponseObject, error) {
	if err := server.countSignInRequest(getGinContext(ctx)); err != nil {
		return nil, err
	}
	return api.SendSignInEmail204Response{}, server.Auth.SendSignInEmail(getRequestContext(ctx), request.Body.Email)
}

func (*Server) GetSignInLinkPage(_ context.Context, request api.GetSignInLinkPageRequestObject) (api.GetSignInLinkPageResponseObject, error) {
	page, err := auth.RenderLinkPage(request.Params.Token)
	return api.GetSignInLinkPage200TextHTMLResponse{Body: strings.NewReader(page)}, err
}

func (server *Server) VerifySignIn(ctx context.Context, request api.VerifySignInRequestObject) (api.VerifySignInResponseObject, error) {
	if err := server.countSignInRequest(getGinContext(ctx)); err != nil {
		return nil, err
	}
	body := request.Body
	token, user, err := server.Auth.VerifySignIn(getRequestContext(ctx), auth.VerifyInput{
		Email: getValue(body.Email), Code: getValue(body.Code), Token: getValue(body.Token),
		Role: account.Role(body.Role), TimeZone: getValue(body.TimeZone),
	})
	return api.VerifySignIn200JSONResponse{Token: token, User: server.encodeUser(user)}, err
}

func (server *Server) DeleteSession(ctx context.Context, _ api.DeleteSessionRequestObject) (api.DeleteSessionResponseObject, error) {
	return api.DeleteSession204Response{}, server.Auth.DeleteSession(getRequestContext(ctx), getBearerToken(getGinContext(ctx)))
}
