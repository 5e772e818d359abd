// Package notification keeps each member's inbox and pushes its entries to their devices.
package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tercet/internal/api"
	"tercet/internal/convert"
	"tercet/internal/keyset"
	"tercet/internal/member"
	"tercet/internal/postgres/db"
	"tercet/internal/record"
)

// Message is the content of a notification. Only its Title and Target are pushed.
type Message struct {
	Kind   api.NotificationKind
	Target api.NotificationTarget
	Title  string
	Body   string
}

// NotifyUser stores a notification for userID with tx. One with the same kind and target only takes
// the new text, and is not pushed again.
func NotifyUser(tx *record.Tx, userID uuid.UUID, message Message) {
	tx.AddSignal(record.SignalNotificationsChanged, userID)
	tx.Defer(db.UpsertNotification,
		userID, string(message.Kind), string(message.Target.Type), message.Target.ID, message.Title, message.Body, tx.Now,
	).QueryRow(func(row pgx.Row) error {
		var stored db.UpsertNotificationRow
		err := row.Scan(&stored.ID, &stored.IsPushPending)
		if stored.IsPushPending {
			tx.AddSignal(record.SignalPushPending, stored.ID)
		}
		return err
	})
}

// DeleteForTarget removes the notifications of userID that open targetID.
func DeleteForTarget(ctx context.Context, tx *record.Tx, userID uuid.UUID, targetID string) error {
	rowCount, err := tx.DeleteTargetNotifications(ctx, db.DeleteTargetNotificationsParams{UserID: userID, TargetID: targetID})
	if rowCount > 0 {
		tx.AddSignal(record.SignalNotificationsChanged, userID)
	}
	return err
}

// List returns one page of owner's inbox, newest first.
func List(ctx context.Context, store *record.Store, owner member.Member, page keyset.Page) (api.NotificationPage, error) {
	rows, nextCursor, err := keyset.ListOwnedRows(ctx, store.ListNotifications, owner.ID, page, func(row db.Notification) keyset.Position {
		return keyset.Position{Time: row.CreatedAt, ID: row.ID}
	})
	return api.NotificationPage{Items: convert.Slice(rows, toNotification), NextCursor: nextCursor}, err
}

// CountUnread returns the number of owner's unread notifications.
func CountUnread(ctx context.Context, store *record.Store, owner member.Member) (api.UnreadCount, error) {
	unreadCount, err := store.CountUnreadNotifications(ctx, owner.ID)
	return api.UnreadCount{UnreadCount: unreadCount}, err
}

// MarkRead marks owner's selected notifications as read, and counts the rest.
func MarkRead(ctx context.Context, store *record.Store, owner member.Member, selection api.NotificationSelection) (api.UnreadCount, error) {
	err := store.MarkNotificationsRead(ctx, db.MarkNotificationsReadParams{UserID: owner.ID, Ids: convert.ValueOrZero(selection.Ids)})
	if err != nil {
		return api.UnreadCount{}, fmt.Errorf("mark notifications read: %w", err)
	}
	store.Signals.Add(record.Signal{Kind: record.SignalNotificationsChanged, ID: owner.ID})
	return CountUnread(ctx, store, owner)
}

func toNotification(row db.Notification) api.Notification {
	return api.Notification{
		ID:        row.ID,
		Kind:      api.NotificationKind(row.Kind),
		Title:     row.Title,
		Body:      row.Body,
		Target:    api.NotificationTarget{Type: api.NotificationTargetType(row.TargetType), ID: row.TargetID},
		IsRead:    row.IsRead,
		CreatedAt: row.CreatedAt,
	}
}
