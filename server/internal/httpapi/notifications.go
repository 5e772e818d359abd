package httpapi

import (
	"context"

	"tercet/internal/api"
	"tercet/internal/keyset"
	"tercet/internal/notification"
)

func (s *Server) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	page, err := keyset.ParsePage(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	notifications, err := notification.List(ctx, s.Store, getMember(ctx), page)
	return api.ListNotifications200JSONResponse(notifications), err
}

func (s *Server) GetUnreadCount(ctx context.Context, _ api.GetUnreadCountRequestObject) (api.GetUnreadCountResponseObject, error) {
	count, err := notification.CountUnread(ctx, s.Store, getMember(ctx))
	return api.GetUnreadCount200JSONResponse(count), err
}

func (s *Server) MarkNotificationsRead(ctx context.Context, request api.MarkNotificationsReadRequestObject) (api.MarkNotificationsReadResponseObject, error) {
	count, err := notification.MarkRead(ctx, s.Store, getMember(ctx), *request.Body)
	return api.MarkNotificationsRead200JSONResponse(count), err
}

func (s *Server) SaveDeviceToken(ctx context.Context, request api.SaveDeviceTokenRequestObject) (api.SaveDeviceTokenResponseObject, error) {
	return api.SaveDeviceToken204Response{}, notification.SaveDeviceToken(ctx, s.Store, getMember(ctx), *request.Body)
}

func (s *Server) DeleteDeviceToken(ctx context.Context, _ api.DeleteDeviceTokenRequestObject) (api.DeleteDeviceTokenResponseObject, error) {
	return api.DeleteDeviceToken204Response{}, s.Store.DeleteSessionDeviceToken(ctx, getMember(ctx).AuthSessionID)
}
