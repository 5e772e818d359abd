// Package team runs team challenges: their membership, their administration and their leaderboards.
package team

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"tercet/internal/api"
	"tercet/internal/calendar"
	"tercet/internal/convert"
	"tercet/internal/member"
	"tercet/internal/postgres/db"
	"tercet/internal/problem"
	"tercet/internal/record"
)

var statusOrder = []api.TeamStatus{api.TeamStatusRunning, api.TeamStatusUpcoming, api.TeamStatusFinished}

// List returns the challenges that viewer has joined or administers.
func List(ctx context.Context, store *record.Store, viewer member.Member) ([]api.Team, error) {
	teamIDs, err := store.ListUserTeamIDs(ctx, viewer.ID)
	if err != nil {
		return nil, fmt.Errorf("list teams: %w", err)
	}
	teams, err := loadTeams(ctx, store, viewer, teamIDs)
	slices.SortStableFunc(teams, func(left, right api.Team) int {
		return slices.Index(statusOrder, left.Status) - slices.Index(statusOrder, right.Status)
	})
	return teams, err
}

// publishChange tells the team's members to refetch it, and returns it as viewer sees it.
func publishChange(ctx context.Context, store *record.Store, viewer member.Member, teamID uuid.UUID) (api.Team, error) {
	store.Signals.Add(record.Signal{Kind: record.SignalTeamChanged, ID: teamID})
	return loadTeam(ctx, store, viewer, teamID)
}

// loadTeam does not check that viewer may see the team.
func loadTeam(ctx context.Context, store *record.Store, viewer member.Member, teamID uuid.UUID) (api.Team, error) {
	teams, err := loadTeams(ctx, store, viewer, []uuid.UUID{teamID})
	if err := problem.RequireRows(int64(len(teams)), err); err != nil {
		return api.Team{}, err
	}
	return teams[0], nil
}

func loadTeams(ctx context.Context, store *record.Store, viewer member.Member, teamIDs []uuid.UUID) ([]api.Team, error) {
	rows, err := store.ListTeamDetails(ctx, db.ListTeamDetailsParams{ViewerID: viewer.ID, TeamIds: teamIDs})
	if err != nil {
		return nil, fmt.Errorf("list team details: %w", err)
	}
	localDate := viewer.Zones.DateAt(store.Now())
	return convert.Slice(rows, func(row db.ListTeamDetailsRow) api.Team { return toTeam(row, viewer, localDate) }), nil
}

func toTeam(row db.ListTeamDetailsRow, viewer member.Member, localDate calendar.Date) api.Team {
	team := api.Team{
		ID:          row.Team.ID,
		Name:        row.Team.Name,
		Metric:      api.TeamMetric(row.Team.Metric),
		StartDate:   row.Team.StartDate,
		EndDate:     row.Team.EndDate,
		Status:      api.TeamStatusRunning,
		MemberCount: row.MemberCount,
		IsMember:    row.IsMember,
		IsAdmin:     viewer.Role == api.RoleAdmin && convert.ValueOrZero(row.Team.AdminID) == viewer.ID,
		AdminName:   row.AdminName,
	}
	if team.IsAdmin {
		team.Code = &row.Team.Code
	}
	if localDate < team.StartDate {
		team.Status = api.TeamStatusUpcoming
	} else if localDate > team.EndDate {
		team.Status = api.TeamStatusFinished
	}
	return team
}
