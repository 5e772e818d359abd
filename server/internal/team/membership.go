package team

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tercet/internal/api"
	"tercet/internal/member"
	"tercet/internal/postgres/db"
	"tercet/internal/problem"
	"tercet/internal/ratelimit"
	"tercet/internal/record"
)

var invalidCodeLimit = ratelimit.Limit{Name: "wrong team codes per member", MaxAttemptCount: 10, Window: 15 * time.Minute}

// Preview returns the unfinished challenge that has code.
func Preview(ctx context.Context, store *record.Store, viewer member.Member, code string) (api.Team, error) {
	if err := invalidCodeLimit.CountAttempt(ctx, store, viewer.ID.String()); err != nil {
		return api.Team{}, err
	}
	teamID, err := store.GetTeamIDByCode(ctx, normalizeCode(code))
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Team{}, problem.New(api.ProblemCodeTeamCodeNotFound, "no challenge has the code")
	}
	if err != nil {
		return api.Team{}, fmt.Errorf("get team by code: %w", err)
	}
	if err := invalidCodeLimit.RefundAttempt(ctx, store, viewer.ID.String()); err != nil {
		return api.Team{}, err
	}
	team, err := loadTeam(ctx, store, viewer, teamID)
	if team.Status == api.TeamStatusFinished {
		return api.Team{}, problem.New(api.ProblemCodeChallengeEnded, "the challenge ended on %s", team.EndDate)
	}
	return team, err
}

// Join adds joiner to the unfinished challenge that has code. Joining again succeeds.
func Join(ctx context.Context, store *record.Store, joiner member.Member, code string) (api.Team, error) {
	team, err := Preview(ctx, store, joiner, code)
	if err != nil || team.IsMember {
		return team, err
	}
	if err := store.CreateTeamMember(ctx, db.CreateTeamMemberParams{TeamID: team.ID, UserID: joiner.ID}); err != nil {
		return api.Team{}, fmt.Errorf("join team %s: %w", team.ID, err)
	}
	return publishChange(ctx, store, joiner, team.ID)
}

// RemoveMember lets caller leave, or lets the challenge's admin remove userID. Repeating it succeeds.
func RemoveMember(ctx context.Context, store *record.Store, caller member.Member, teamID, userID uuid.UUID) error {
	team, err := loadTeam(ctx, store, caller, teamID)
	if err != nil {
		return err
	}
	if userID != caller.ID && !team.IsAdmin {
		return problem.ErrNotFound
	}
	rowCount, err := store.DeleteTeamMember(ctx, db.DeleteTeamMemberParams{TeamID: teamID, UserID: userID})
	if rowCount > 0 {
		store.Signals.Add(record.Signal{Kind: record.SignalTeamChanged, ID: teamID}, record.Signal{Kind: record.SignalMembershipEnded, ID: userID})
	}
	return err
}
