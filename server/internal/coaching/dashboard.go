package coaching

import (
	"bytes"
	"cmp"
	"context"
	"fmt"
	"math"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tercet/internal/account"
	"tercet/internal/api"
	"tercet/internal/calendar"
	"tercet/internal/convert"
	"tercet/internal/member"
	"tercet/internal/pillarday"
	"tercet/internal/postgres"
	"tercet/internal/postgres/db"
	"tercet/internal/problem"
	"tercet/internal/record"
)

const (
	weekDayCount        = 7
	recentPainDayCount  = 3
	minInactiveDayCount = 3
)

var needOrder = []api.MemberNeed{api.MemberNeedEscalation, api.MemberNeedVideo, api.MemberNeedPain, api.MemberNeedInactive, api.MemberNeedNone}

// coachedMember is a line of the dashboard together with the profile behind it.
type coachedMember struct {
	api.CoachedMember
	user db.User
}

// GetDashboard returns coach's members in the order of their need.
func GetDashboard(ctx context.Context, store *record.Store, coach member.Member) (api.CoachDashboard, error) {
	members, err := loadMembers(ctx, store, db.ListCoachedMembersParams{CoachID: coach.ID})
	if err != nil {
		return api.CoachDashboard{}, err
	}
	reports, err := store.ListReportedContents(ctx, db.ListReportedContentsParams{CoachID: coach.ID, Now: store.Now()})
	if err != nil {
		return api.CoachDashboard{}, fmt.Errorf("list reported content: %w", err)
	}

	dashboard := api.CoachDashboard{Members: []api.CoachedMember{}, ReportCount: len(reports)}
	for _, coached := range members {
		dashboard.Members = append(dashboard.Members, coached.CoachedMember)
		dashboard.PendingVideoCount += coached.PendingVideoCount
		if coached.EscalationID != nil {
			dashboard.EscalationCount++
		}
	}
	slices.SortFunc(dashboard.Members, func(left, right api.CoachedMember) int {
		return cmp.Or(
			rankNeed(left)-rankNeed(right),
			right.InactiveDayCount-left.InactiveDayCount,
			strings.Compare(left.DisplayName, right.DisplayName),
			bytes.Compare(left.ID[:], right.ID[:]),
		)
	})
	return dashboard, nil
}

func rankNeed(summary api.CoachedMember) int {
	if convert.ValueOrZero(summary.EscalationReason) == api.EscalationReasonSafety {
		return -1
	}
	return slices.Index(needOrder, summary.Need)
}

// loadMember returns problem.ErrNotFound unless memberID is assigned to coach.
func loadMember(ctx context.Context, store *record.Store, coach member.Member, memberID uuid.UUID) (coachedMember, error) {
	members, err := loadMembers(ctx, store, db.ListCoachedMembersParams{CoachID: coach.ID, MemberID: &memberID})
	if err := problem.RequireRows(int64(len(members)), err); err != nil {
		return coachedMember{}, err
	}
	return members[0], nil
}

// loadMembers takes three queries for any number of members.
func loadMembers(ctx context.Context, store *record.Store, filter db.ListCoachedMembersParams) ([]coachedMember, error) {
	rows, err := store.ListCoachedMembers(ctx, filter)
	if err != nil {
		return nil, fmt.Errorf("list members of coach %s: %w", filter.CoachID, err)
	}
	var (
		batch   pgx.Batch
		days    []db.PillarDay
		hrvDays []db.RecoveryDay
	)
	now := store.Now().UTC()
	memberIDs := convert.Slice(rows, func(row db.ListCoachedMembersRow) uuid.UUID { return row.User.ID })
	// A member's date is at most one day behind UTC's.
	postgres.QueueRows(&batch, &days, db.ListPillarDaysOfMembers, memberIDs, calendar.DateOf(now)-1-weekDayCount)
	postgres.QueueRows(&batch, &hrvDays, db.ListLastHRVDays, memberIDs)
	if err := store.Pool.SendBatch(ctx, &batch).Close(); err != nil {
		return nil, fmt.Errorf("list days of coached members: %w", err)
	}

	daysByMemberID, hrvByMemberID := map[uuid.UUID][]db.PillarDay{}, map[uuid.UUID]*api.HrvReading{}
	for _, day := range days {
		daysByMemberID[day.UserID] = append(daysByMemberID[day.UserID], day)
	}
	for _, day := range hrvDays {
		hrvByMemberID[day.UserID] = &api.HrvReading{
			LocalDate: day.LocalDate, HrvMs: *day.HrvMs, BaselineHrvMs: convert.ValueOrZero(day.Energy).BaselineHrvMs,
		}
	}
	return convert.TrySlice(rows, func(row db.ListCoachedMembersRow) (coachedMember, error) {
		owner, err := account.ToMember(row.User)
		if err != nil {
			return coachedMember{}, err
		}
		summary := summarizeMember(row, owner.Zones, now, daysByMemberID[owner.ID])
		summary.LastHrv = hrvByMemberID[owner.ID]
		return coachedMember{CoachedMember: summary, user: row.User}, nil
	})
}

func summarizeMember(row db.ListCoachedMembersRow, zones calendar.ZoneSchedule, now time.Time, days []db.PillarDay) api.CoachedMember {
	localDate := zones.DateAt(now)
	summary := api.CoachedMember{
		ID:                   row.User.ID,
		DisplayName:          row.User.DisplayName,
		EscalationID:         row.EscalationID,
		EscalationReason:     (*api.EscalationReason)(row.EscalationReason),
		PendingVideoCount:    row.PendingVideoCount,
		HasRecentPain:        localDate-row.LastPainDate < recentPainDayCount,
		InactiveDayCount:     max(0, int(localDate-max(row.LastActiveDate, zones.DateAt(row.User.CreatedAt)))),
		IsWearableDataShared: row.User.IsWearableDataShared,
		Today:                api.PillarDay{LocalDate: localDate},
	}
	summary.Need = selectNeed(summary)

	weekTotal := 0
	for _, day := range toVisibleDays(row.User, days) {
		if ageDays := localDate - day.LocalDate; ageDays == 0 {
			summary.Today = day
		} else if ageDays > 0 && ageDays <= weekDayCount {
			weekTotal += day.Score
		}
	}
	summary.WeekScore = int(math.Round(float64(weekTotal) / weekDayCount))
	return summary
}

func selectNeed(summary api.CoachedMember) api.MemberNeed {
	switch {
	case summary.EscalationID != nil:
		return api.MemberNeedEscalation
	case summary.PendingVideoCount > 0:
		return api.MemberNeedVideo
	case summary.HasRecentPain:
		return api.MemberNeedPain
	case summary.InactiveDayCount >= minInactiveDayCount:
		return api.MemberNeedInactive
	default:
		return api.MemberNeedNone
	}
}

// toVisibleDays leaves out the recovery bonus of a user who does not share wearable data.
func toVisibleDays(user db.User, rows []db.PillarDay) []api.PillarDay {
	return convert.Slice(rows, func(row db.PillarDay) api.PillarDay {
		if !user.IsWearableDataShared {
			row.RecoveryPct = nil
		}
		return pillarday.ToPillarDay(row)
	})
}
