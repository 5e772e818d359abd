package record

import (
	"sync"

	"github.com/google/uuid"
)

// SignalKind says what a committed write changed, and so what its signal's ID names.
type SignalKind int

const (
	// SignalPushPending names a notification.
	SignalPushPending SignalKind = iota
	// SignalNotificationsChanged names the member whose inbox changed.
	SignalNotificationsChanged
	// SignalBadgeEarned names the member.
	SignalBadgeEarned
	// SignalActivityChanged names a member whose leaderboard totals may have changed.
	SignalActivityChanged
	// SignalTeamChanged names a team.
	SignalTeamChanged
	// SignalMembershipEnded names a member who is no longer in one of their teams.
	SignalMembershipEnded
	// SignalBlockChanged names a member on either side of a block that was added or removed.
	SignalBlockChanged
	// SignalCoachingChanged names a member whose coach, form videos or assigned routines changed.
	SignalCoachingChanged
	// SignalThreadChanged names the member whose concierge thread changed.
	SignalThreadChanged
	// SignalDashboardChanged names a coach.
	SignalDashboardChanged
	// SignalReportsChanged names nothing, since every coach shares the moderation queue.
	SignalReportsChanged
)

// Signal tells the background workers about a committed write.
type Signal struct {
	Kind SignalKind
	ID   uuid.UUID
}

// SignalBuffer collects distinct signals in memory, so that no request waits for Redis.
type SignalBuffer struct {
	signals sync.Map
}

// Add records signals.
func (b *SignalBuffer) Add(signals ...Signal) {
	for _, added := range signals {
		b.signals.Store(added, nil)
	}
}

// Drain removes the collected signals and returns their ids.
func (b *SignalBuffer) Drain() map[SignalKind]uuid.UUIDs {
	idsByKind := map[SignalKind]uuid.UUIDs{}
	for key := range b.signals.Range {
		b.signals.Delete(key)
		drained := key.(Signal)
		idsByKind[drained.Kind] = append(idsByKind[drained.Kind], drained.ID)
	}
	return idsByKind
}

// AddSignal records a signal if, and after, the write commits.
func (tx *Tx) AddSignal(kind SignalKind, id uuid.UUID) {
	tx.signals = append(tx.signals, Signal{Kind: kind, ID: id})
}
