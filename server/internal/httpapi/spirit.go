package httpapi

import (
	"context"

	"tercet/internal/api"
	"tercet/internal/audiosession"
	"tercet/internal/spiritpractice"
)

func (s *Server) GetAudioPlayback(ctx context.Context, request api.GetAudioPlaybackRequestObject) (api.GetAudioPlaybackResponseObject, error) {
	playback, err := audiosession.GetPlayback(s.Catalog, s.Media, getMember(ctx), request.AudioSessionID, s.Store.Now())
	return api.GetAudioPlayback200JSONResponse(playback), err
}

func (s *Server) SaveSpiritPractice(ctx context.Context, request api.SaveSpiritPracticeRequestObject) (api.SaveSpiritPracticeResponseObject, error) {
	practice, err := spiritpractice.Save(ctx, s.Store, s.Catalog, getMember(ctx), request.Params.IdempotencyKey, *request.Body)
	return api.SaveSpiritPractice200JSONResponse(practice), err
}
