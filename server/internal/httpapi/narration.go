package httpapi

import (
	"bytes"
	"cmp"
	"context"
	"net/http"
	"strconv"
	"time"

	"fablelamp/server/internal/api"
	"fablelamp/server/internal/narration"
)

func (server *Server) CreateNarration(ctx context.Context, request api.CreateNarrationRequestObject) (api.CreateNarrationResponseObject, error) {
	ctx, user := getCaller(ctx)
	input := getValue(request.Body)
	created, err := server.Narrations.CreateNarration(ctx, user, request.ID, getVoiceID(input.Voice), getValue(input.StartPageIndex))
	return api.CreateNarration200JSONResponse(encodeNarration(created)), err
}

func (server *Server) GetNarration(ctx context.Context, request api.GetNarrationRequestObject) (api.GetNarrationResponseObject, error) {
	ctx, user := getCaller(ctx)
	readNarration := server.Narrations.GetNarration
	if getValue(request.Params.Wait) {
		readNarration = server.Narrations.WaitForNarration
	}
	found, err := readNarration(ctx, user.ID, request.ID, getVoiceID(request.Params.VoiceParameter))
	return api.GetNarration200JSONResponse(encodeNarration(found)), err
}

func (server *Server) GetNarrationAudio(ctx context.Context, request api.GetNarrationAudioRequestObject) (api.GetNarrationAudioResponseObject, error) {
	requestContext, user := getCaller(ctx)
	mp3, tag, err := server.Narrations.GetAudio(requestContext, user.ID, request.ID, getVoiceID(request.Params.VoiceParameter))
	if err != nil {
		return nil, err
	}
	// With If-Range, a resumed download cannot join the halves of two recordings.
	getGinContext(ctx).Header("ETag", strconv.Quote(tag))
	serveMP3(ctx, mp3)
	return nil, nil
}

func (server *Server) GetPageNarration(ctx context.Context, request api.GetPageNarrationRequestObject) (api.GetPageNarrationResponseObject, error) {
	ctx, user := getCaller(ctx)
	found, err := server.Narrations.WaitForPage(ctx, user.ID, request.ID, getVoiceID(request.Params.VoiceParameter), request.PageIndex)
	return api.GetPageNarration200JSONResponse(encodeNarration(found)), err
}

func (server *Server) GetPageAudio(ctx context.Context, request api.GetPageAudioRequestObject) (api.GetPageAudioResponseObject, error) {
	ctx, user := getCaller(ctx)
	mp3, err := server.Narrations.GetPageAudio(ctx, user.ID, request.ID, getVoiceID(request.Params.VoiceParameter), request.PageIndex)
	return api.GetPageAudio200AudioMpegResponse{Body: bytes.NewReader(mp3), ContentLength: int64(len(mp3))}, err
}

func (server *Server) ListVoices(context.Context, api.ListVoicesRequestObject) (api.ListVoicesResponseObject, error) {
	return api.ListVoices200JSONResponse{Items: mapItems(narration.Voices, func(voice narration.Voice) api.Voice {
		return api.Voice{ID: voice.ID, Name: voice.Name, Description: voice.Description, RequiresPro: voice.RequiresPro}
	})}, nil
}

func (server *Server) GetVoicePreview(ctx context.Context, request api.GetVoicePreviewRequestObject) (api.GetVoicePreviewResponseObject, error) {
	mp3, err := server.Narrations.GetPreview(getRequestContext(ctx), request.Voice)
	if err != nil {
		return nil, err
	}
	serveMP3(ctx, mp3)
	return nil, nil
}

// serveMP3 bypasses the generated response types, which cannot answer a Range request.
func serveMP3(ctx context.Context, mp3 []byte) {
	c := getGinContext(ctx)
	c.Header("Content-Type", "audio/mpeg")
	http.ServeContent(c.Writer, c.Request, "", time.Time{}, bytes.NewReader(mp3))
}

func getVoiceID(voice *string) string {
	return cmp.Or(getValue(voice), narration.StandardVoiceID)
}

func encodeNarration(source narration.Narration) api.Narration {
	return api.Narration{
		Voice:      source.Voice,
		Status:     api.AudioStatus(source.Status),
		DurationMs: source.DurationMs,
		Timings: mapItems(source.Timings, func(timing narration.Timing) api.SentenceTiming {
			return api.SentenceTiming{PageIndex: timing.PageIndex, Text: timing.Text, StartMs: timing.StartMs, EndMs: timing.EndMs}
		}),
	}
}
