// Package changefeed pages a member's changed and deleted records in revision order.
package changefeed

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tercet/internal/account"
	"tercet/internal/api"
	"tercet/internal/convert"
	"tercet/internal/postgres/db"
	"tercet/internal/record"
)

// pageSize is the number of changes after which a page ends. Rows of one revision stay together.
const pageSize = 200

// ListChanges returns the page of userID's changes that follows cursor.
func ListChanges(ctx context.Context, store *record.Store, userID uuid.UUID, cursor int64) (api.ChangePage, error) {
	var page api.ChangePage
	err := store.ReadSnapshot(ctx, func(queries *db.Queries) (err error) {
		if page.User, err = account.GetUser(ctx, queries, userID, store.Now()); err != nil {
			return err
		}
		if page.Epoch, err = queries.GetDatabaseEpoch(ctx); err != nil {
			return err
		}
		page.Cursor, err = queries.GetChangePageEnd(ctx, db.GetChangePageEndParams{
			UserID: userID, AfterRevision: cursor, PageSize: pageSize,
		})
		if errors.Is(err, pgx.ErrNoRows) {
			page.Cursor = page.User.Revision
		} else if err != nil {
			return err
		}
		page.HasMore = page.Cursor < page.User.Revision

		revisions := record.RevisionRange{UserID: userID, AfterRevision: cursor, ThroughRevision: page.Cursor}
		if page.Records, err = listChangedRecords(ctx, queries, revisions); err != nil {
			return err
		}
		deletions, err := queries.ListDeletions(ctx, db.ListDeletionsParams(revisions))
		page.Deletions = convert.Slice(deletions, toDeletion)
		return err
	})
	if err != nil {
		return api.ChangePage{}, fmt.Errorf("list changes after revision %d: %w", cursor, err)
	}
	return page, nil
}

func toDeletion(row db.Deletion) api.Deletion {
	return api.Deletion{Collection: api.Collection(row.Collection), ID: row.RecordID.String(), Revision: row.Revision}
}
