package community

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tercet/internal/api"
	"tercet/internal/convert"
	"tercet/internal/member"
	"tercet/internal/postgres/db"
	"tercet/internal/problem"
	"tercet/internal/ratelimit"
	"tercet/internal/record"
)

var reportLimit = ratelimit.Limit{Name: "reports per member", MaxAttemptCount: 20, Window: time.Hour}

// ReportContent counts reporter's report of another member's post or comment, or of a
// concierge reply in reporter's own thread, once.
func ReportContent(ctx context.Context, store *record.Store, reporter member.Member, input api.ReportInput) error {
	if err := reportLimit.CountAttempt(ctx, store, reporter.ID.String()); err != nil {
		return err
	}
	err := store.RunTransaction(ctx, func(queries *db.Queries) error {
		rowCount, err := queries.CreateReport(ctx, db.CreateReportParams{
			UserID: reporter.ID, Kind: string(input.Kind), ContentID: input.ContentID, Reason: string(input.Reason), CreatedAt: store.Now(),
		})
		switch {
		case err != nil || rowCount == 0:
			return err
		case input.Kind == api.ContentKindPost:
			return problem.RequireRows(queries.CountPostReport(ctx, db.CountPostReportParams{ID: input.ContentID, ReporterID: reporter.ID}))
		case input.Kind == api.ContentKindConciergeReply:
			return problem.RequireRows(queries.CountReplyReport(ctx, db.CountReplyReportParams{ID: input.ContentID, ReporterID: reporter.ID}))
		default:
			return problem.RequireRows(queries.CountCommentReport(ctx, db.CountCommentReportParams{ID: input.ContentID, ReporterID: reporter.ID}))
		}
	})
	if err == nil {
		store.Signals.Add(record.Signal{Kind: record.SignalReportsChanged})
	}
	return err
}

// BlockMember hides owner and another member from each other. Blocking again succeeds.
func BlockMember(ctx context.Context, store *record.Store, owner member.Member, blockedID uuid.UUID) error {
	if err := problem.RequireRows(store.CreateBlock(ctx, db.CreateBlockParams{UserID: owner.ID, BlockedID: blockedID})); err != nil {
		return err
	}
	signalBlockChange(store, owner.ID, blockedID)
	return nil
}

// UnblockMember removes owner's block. A block by the other member stays.
func UnblockMember(ctx context.Context, store *record.Store, owner member.Member, blockedID uuid.UUID) error {
	rowCount, err := store.DeleteBlock(ctx, db.DeleteBlockParams{UserID: owner.ID, BlockedID: blockedID})
	if rowCount > 0 {
		signalBlockChange(store, owner.ID, blockedID)
	}
	return err
}

func signalBlockChange(store *record.Store, blockerID, blockedID uuid.UUID) {
	store.Signals.Add(record.Signal{Kind: record.SignalBlockChanged, ID: blockerID}, record.Signal{Kind: record.SignalBlockChanged, ID: blockedID})
}

// ListBlockedMembers returns the members whom owner has blocked.
func ListBlockedMembers(ctx context.Context, store *record.Store, owner member.Member) ([]api.Author, error) {
	rows, err := store.ListBlockedUsers(ctx, owner.ID)
	return convert.Slice(rows, func(row db.ListBlockedUsersRow) api.Author { return api.Author(row) }), err
}
