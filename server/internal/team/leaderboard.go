package team

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tercet/internal/api"
	"tercet/internal/convert"
	"tercet/internal/member"
	"tercet/internal/pillarday"
	"tercet/internal/postgres/db"
	"tercet/internal/problem"
	"tercet/internal/record"
)

// hiddenMemberName replaces the name of a member across a block from the challenge's admin.
const hiddenMemberName = "Hidden member"

// dayScores holds the score of a day with 0 to 3 done pillars, without the recovery bonus.
var dayScores = convert.Slice([]int{0, 1, 2, 3}, func(doneCount int) int { return pillarday.ComputeScore(doneCount, nil) })

// GetLeaderboard returns up to limit rows from offset, and viewer's own row. It omits the rows across
// a block, except for the admin, who gets them without a name in order to be able to remove them.
func GetLeaderboard(ctx context.Context, store *record.Store, viewer member.Member, teamID uuid.UUID, offset, limit int) (api.Leaderboard, error) {
	team, err := loadTeam(ctx, store, viewer, teamID)
	if err != nil {
		return api.Leaderboard{}, err
	}
	if !team.IsMember && !team.IsAdmin {
		return api.Leaderboard{}, problem.ErrNotFound
	}
	endIndex := offset + limit
	rows, err := store.ListLeaderboardRows(ctx, db.ListLeaderboardRowsParams{
		TeamID: teamID, ViewerID: viewer.ID, DayScores: dayScores, StartIndex: offset, EndIndex: endIndex,
	})
	if err != nil {
		return api.Leaderboard{}, fmt.Errorf("rank team %s: %w", teamID, err)
	}
	leaderboard := api.Leaderboard{Team: team, Rows: []api.LeaderboardRow{}}
	for _, row := range rows {
		if row.IsBlocked {
			if !team.IsAdmin {
				continue
			}
			row.DisplayName = hiddenMemberName
		}
		ranked := api.LeaderboardRow{Rank: row.Rank, Total: row.Total, Member: api.Author{ID: row.UserID, DisplayName: row.DisplayName}}
		if row.UserID == viewer.ID {
			leaderboard.OwnRow = &ranked
		}
		if row.RowIndex >= offset && row.RowIndex < endIndex {
			leaderboard.Rows = append(leaderboard.Rows, ranked)
		}
	}
	if endIndex < team.MemberCount {
		leaderboard.NextOffset = &endIndex
	}
	return leaderboard, nil
}
