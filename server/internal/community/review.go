package community

import (
	"context"
	"fmt"
	"slices"

	"tercet/internal/api"
	"tercet/internal/convert"
	"tercet/internal/media"
	"tercet/internal/member"
	"tercet/internal/postgres/db"
	"tercet/internal/problem"
	"tercet/internal/record"
)

// ListReportedContent returns the items that await coach's decision, oldest first.
func ListReportedContent(ctx context.Context, uploads *media.Service, coach member.Member) ([]api.ReportedContent, error) {
	rows, err := uploads.Store.ListReportedContents(ctx, db.ListReportedContentsParams{CoachID: coach.ID, Now: uploads.Store.Now()})
	if err != nil {
		return nil, fmt.Errorf("list reported content: %w", err)
	}
	return convert.TrySlice(rows, func(row db.ListReportedContentsRow) (api.ReportedContent, error) {
		item := api.ReportedContent{
			Kind:        api.ContentKind(row.Kind),
			ContentID:   row.ID,
			Member:      api.Author{ID: row.UserID, DisplayName: row.DisplayName},
			Text:        row.Body,
			ReportCount: row.ReportCount,
			Reasons:     convert.Strings[api.ReportReason](row.Reasons),
			ReportedAt:  row.ReportedAt,
		}
		if row.PhotoKey == nil {
			return item, nil
		}
		signed, err := uploads.SignImage(*row.PhotoKey, *row.Width, *row.Height)
		item.Photo = &signed
		return item, err
	})
}

// ModerateContent restores or removes an item in coach's queue.
func ModerateContent(ctx context.Context, store *record.Store, coach member.Member, input api.ModerationInput) error {
	rows, err := store.ListReportedContents(ctx, db.ListReportedContentsParams{CoachID: coach.ID, ContentID: &input.ContentID, Now: store.Now()})
	if err != nil {
		return fmt.Errorf("get reported %s %s: %w", input.Kind, input.ContentID, err)
	}
	index := slices.IndexFunc(rows, func(row db.ListReportedContentsRow) bool { return api.ContentKind(row.Kind) == input.Kind })
	if index < 0 {
		return problem.ErrNotFound
	}
	applyDecision := restoreContent
	if input.Decision == api.ModerationDecisionRemove {
		applyDecision = removeContent
	}
	if err := applyDecision(ctx, store, rows[index]); err != nil {
		return fmt.Errorf("%s %s %s: %w", input.Decision, input.Kind, input.ContentID, err)
	}
	store.Signals.Add(record.Signal{Kind: record.SignalReportsChanged})
	if input.Kind == api.ContentKindConciergeReply {
		store.Signals.Add(record.Signal{Kind: record.SignalThreadChanged, ID: rows[index].UserID})
	}
	return nil
}

func restoreContent(ctx context.Context, store *record.Store, row db.ListReportedContentsRow) error {
	switch api.ContentKind(row.Kind) {
	case api.ContentKindPost:
		return store.RestorePost(ctx, row.ID)
	case api.ContentKindComment:
		return store.RestoreComment(ctx, row.ID)
	default:
		return store.RestoreReply(ctx, row.ID)
	}
}

func removeContent(ctx context.Context, store *record.Store, row db.ListReportedContentsRow) error {
	switch author := (member.Member{ID: row.UserID}); api.ContentKind(row.Kind) {
	case api.ContentKindPost:
		return DeletePost(ctx, store, author, row.ID)
	case api.ContentKindComment:
		return DeleteComment(ctx, store, author, row.ID)
	default:
		return store.DeleteReply(ctx, row.ID)
	}
}
