package httpapi

import (
	"context"

	"tercet/internal/api"
	"tercet/internal/concierge"
	"tercet/internal/keyset"
)

func (s *Server) GetConcierge(ctx context.Context, _ api.GetConciergeRequestObject) (api.GetConciergeResponseObject, error) {
	state, err := concierge.GetState(ctx, s.Assistant, getMember(ctx))
	return api.GetConcierge200JSONResponse(state), err
}

func (s *Server) ListChatMessages(ctx context.Context, request api.ListChatMessagesRequestObject) (api.ListChatMessagesResponseObject, error) {
	page, err := keyset.ParsePage(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	messages, err := concierge.ListMessages(ctx, s.Store, getMember(ctx), page)
	return api.ListChatMessages200JSONResponse(messages), err
}

func (s *Server) SendChatMessage(ctx context.Context, request api.SendChatMessageRequestObject) (api.SendChatMessageResponseObject, error) {
	exchange, err := concierge.SendMessage(ctx, s.Assistant, getMember(ctx), *request.Body)
	return api.SendChatMessage200JSONResponse(exchange), err
}

func (s *Server) ClearChatMessages(ctx context.Context, _ api.ClearChatMessagesRequestObject) (api.ClearChatMessagesResponseObject, error) {
	return api.ClearChatMessages204Response{}, concierge.ClearMessages(ctx, s.Store, getMember(ctx))
}

func (s *Server) AskCoach(ctx context.Context, request api.AskCoachRequestObject) (api.AskCoachResponseObject, error) {
	if err := concierge.AskCoach(ctx, s.Store, getMember(ctx), *request.Body); err != nil {
		return nil, err
	}
	state, err := concierge.GetState(ctx, s.Assistant, getMember(ctx))
	return api.AskCoach200JSONResponse(state), err
}

func (s *Server) ListEscalations(ctx context.Context, _ api.ListEscalationsRequestObject) (api.ListEscalationsResponseObject, error) {
	escalations, err := concierge.ListEscalations(ctx, s.Store, getMember(ctx))
	return api.ListEscalations200JSONResponse(escalations), err
}

func (s *Server) GetEscalation(ctx context.Context, request api.GetEscalationRequestObject) (api.GetEscalationResponseObject, error) {
	escalation, err := concierge.GetEscalation(ctx, s.Store.Queries, getMember(ctx), request.ID)
	return api.GetEscalation200JSONResponse(escalation), err
}

func (s *Server) ReplyToEscalation(ctx context.Context, request api.ReplyToEscalationRequestObject) (api.ReplyToEscalationResponseObject, error) {
	escalation, err := concierge.ReplyToEscalation(ctx, s.Store, getMember(ctx), request.ID, *request.Body)
	return api.ReplyToEscalation200JSONResponse(escalation), err
}

func (s *Server) ResolveEscalation(ctx context.Context, request api.ResolveEscalationRequestObject) (api.ResolveEscalationResponseObject, error) {
	return api.ResolveEscalation204Response{}, concierge.ResolveEscalation(ctx, s.Store, getMember(ctx), request.ID)
}
