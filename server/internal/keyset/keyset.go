// Package keyset pages lists that are ordered newest first by time and id.
package keyset

import (
	"context"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tercet/internal/problem"
)

// DefaultLimit is the page size of a request without a limit.
const DefaultLimit = 20

// Position is the sort key of a row.
type Position struct {
	Time time.Time `json:"time"`
	ID   uuid.UUID `json:"id"`
}

// Page is a parsed request for the rows before a position.
type Page struct {
	Before Position
	// RowLimit is one more than the requested limit; the extra row shows that another page follows.
	RowLimit int
}

// NewFirstPage requests the newest rows, at most limit of them.
func NewFirstPage(limit int) Page {
	return Page{Before: Position{Time: time.Date(9999, time.December, 31, 0, 0, 0, 0, time.UTC)}, RowLimit: limit + 1}
}

// ParsePage reads the optional cursor and limit parameters.
func ParsePage(cursor *string, limit *int) (Page, error) {
	page := NewFirstPage(DefaultLimit)
	if limit != nil {
		page.RowLimit = *limit + 1
	}
	if cursor == nil {
		return page, nil
	}
	decoded, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err != nil || json.Unmarshal(decoded, &page.Before) != nil {
		return Page{}, problem.NewInvalidField("cursor", "must be the nextCursor of a previous page")
	}
	return page, nil
}

// ownedPageParams are the parameters of a query for one page of one member's rows.
type ownedPageParams = struct {
	UserID     uuid.UUID
	BeforeTime time.Time
	BeforeID   uuid.UUID
	RowLimit   int
}

// ListOwnedRows runs query for one page of the rows of ownerID, and returns them as TrimRows does.
func ListOwnedRows[Params ~ownedPageParams, Row any](
	ctx context.Context, query func(context.Context, Params) ([]Row, error), ownerID uuid.UUID, page Page, getPosition func(Row) Position,
) ([]Row, *string, error) {
	rows, err := query(ctx, Params{UserID: ownerID, BeforeTime: page.Before.Time, BeforeID: page.Before.ID, RowLimit: page.RowLimit})
	if err != nil {
		return nil, nil, fmt.Errorf("list page of %T: %w", rows, err)
	}
	return TrimRows(page, rows, getPosition)
}

// TrimRows drops the extra row of a full page and returns the cursor of the next page, if any.
func TrimRows[Row any](page Page, rows []Row, getPosition func(Row) Position) ([]Row, *string, error) {
	if len(rows) < page.RowLimit {
		return rows, nil, nil
	}
	rows = rows[:page.RowLimit-1]
	encoded, err := json.Marshal(getPosition(rows[len(rows)-1]))
	if err != nil {
		return nil, nil, fmt.Errorf("encode cursor: %w", err)
	}
	return rows, new(base64.RawURLEncoding.EncodeToString(encoded)), nil
}
