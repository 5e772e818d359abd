package team

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"tercet/internal/api"
	"tercet/internal/member"
	"tercet/internal/postgres/db"
	"tercet/internal/problem"
	"tercet/internal/record"
)

const maxDayCount = 366

var errAdminRequired = problem.New(api.ProblemCodeRoleRequired, "the role must be admin")

// Save creates a challenge, which admin joins, or edits one of admin's challenges.
func Save(ctx context.Context, store *record.Store, admin member.Member, input api.TeamInput) (api.Team, error) {
	if admin.Role != api.RoleAdmin {
		return api.Team{}, errAdminRequired
	}
	if err := validateInput(input); err != nil {
		return api.Team{}, err
	}
	name, metric := strings.Join(strings.Fields(input.Name), " "), string(input.Metric)
	err := store.RunTransaction(ctx, func(queries *db.Queries) error {
		createdCount, err := queries.CreateTeam(ctx, db.CreateTeamParams{
			ID: input.ID, AdminID: &admin.ID, Name: name, Metric: metric, StartDate: input.StartDate, EndDate: input.EndDate, Code: generateCode(),
		})
		if err != nil {
			return err
		}
		if createdCount > 0 {
			return queries.CreateTeamMember(ctx, db.CreateTeamMemberParams{TeamID: input.ID, UserID: admin.ID})
		}
		return problem.RequireRows(queries.UpdateTeam(ctx, db.UpdateTeamParams{
			ID: input.ID, AdminID: &admin.ID, Name: name, Metric: metric, StartDate: input.StartDate, EndDate: input.EndDate,
		}))
	})
	if err != nil {
		return api.Team{}, fmt.Errorf("save team %s: %w", input.ID, err)
	}
	return publishChange(ctx, store, admin, input.ID)
}

// ReplaceCode gives one of admin's challenges a new code.
func ReplaceCode(ctx context.Context, store *record.Store, admin member.Member, teamID uuid.UUID) (api.Team, error) {
	if admin.Role != api.RoleAdmin {
		return api.Team{}, errAdminRequired
	}
	if err := problem.RequireRows(store.UpdateTeamCode(ctx, db.UpdateTeamCodeParams{ID: teamID, AdminID: &admin.ID, Code: generateCode()})); err != nil {
		return api.Team{}, fmt.Errorf("replace code of team %s: %w", teamID, err)
	}
	return loadTeam(ctx, store, admin, teamID)
}

func validateInput(input api.TeamInput) error {
	if input.EndDate < input.StartDate {
		return problem.New(api.ProblemCodeEndBeforeStart, "endDate must not be before startDate %s, got %s", input.StartDate, input.EndDate)
	}
	if input.EndDate >= input.StartDate+maxDayCount {
		return problem.NewInvalidField("endDate", "must make the challenge at most %d days long, got %s", maxDayCount, input.EndDate)
	}
	return problem.CheckNotBlank("name", input.Name)
}
