package auth

import (
	"context"
	"sync"
	"time"

	"github.com/google/uuid"

	"tercet/internal/postgres/db"
)

const sessionQueryTimeout = 15 * time.Second

// sessionReader reads the sessions of concurrent requests with one query. A request joins only a query
// that has not started, so it sees every earlier revocation. A lone request does not wait.
type sessionReader struct {
	queryMutex sync.Mutex
	batchMutex sync.Mutex
	openBatch  *sessionBatch
}

type sessionBatch struct {
	sessionIDs []uuid.UUID
	listRows   func() ([]db.ListAuthSessionMembersRow, error)
}

// listSessions returns the live sessions of a batch that includes sessionID.
func (r *sessionReader) listSessions(ctx context.Context, queries *db.Queries, sessionID uuid.UUID) ([]db.ListAuthSessionMembersRow, error) {
	r.batchMutex.Lock()
	if r.openBatch == nil {
		r.openBatch = &sessionBatch{listRows: sync.OnceValues(func() ([]db.ListAuthSessionMembersRow, error) {
			return r.queryOpenBatch(ctx, queries)
		})}
	}
	batch := r.openBatch
	batch.sessionIDs = append(batch.sessionIDs, sessionID)
	r.batchMutex.Unlock()
	return batch.listRows()
}

// queryOpenBatch waits for the running query, while further requests join the open batch.
func (r *sessionReader) queryOpenBatch(ctx context.Context, queries *db.Queries) ([]db.ListAuthSessionMembersRow, error) {
	r.queryMutex.Lock()
	defer r.queryMutex.Unlock()
	r.batchMutex.Lock()
	sessionIDs := r.openBatch.sessionIDs
	r.openBatch = nil
	r.batchMutex.Unlock()

	// The query serves other requests too, so the end of this one must not cancel it.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), sessionQueryTimeout)
	defer cancel()
	return queries.ListAuthSessionMembers(ctx, sessionIDs)
}
