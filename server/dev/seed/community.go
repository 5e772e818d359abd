package seed

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strconv"
	"time"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/errgroup"

	"tercet/internal/api"
	"tercet/internal/app"
	"tercet/internal/calendar"
	"tercet/internal/community"
	"tercet/internal/keyset"
	"tercet/internal/member"
	"tercet/internal/pillarday"
	"tercet/internal/postgres/db"
	"tercet/internal/record"
	"tercet/internal/team"
)

const (
	// colleagueDomain ends the emails of the members who have no login. In markerTable it stands for all of them.
	colleagueDomain   = "@colleague.tercet.test"
	colleagueDayCount = 24
)

// seedCommunity adds colleagues who react to the accounts' posts and join their team challenges.
func seedCommunity(ctx context.Context, application *app.App, texts sampleTexts, accounts []Account) error {
	store := application.Store
	// An interrupted run can have left some of them.
	if _, err := store.Pool.Exec(ctx, "DELETE FROM teams; DELETE FROM users WHERE email LIKE '%"+colleagueDomain+"'"); err != nil {
		return fmt.Errorf("delete incomplete community: %w", err)
	}
	members := make([]member.Member, len(texts.ColleagueNames))
	var group errgroup.Group
	for index, name := range texts.ColleagueNames {
		group.Go(func() error {
			colleagueHistory := newHistory(application, nil, texts, len(accounts)+index)
			err := colleagueHistory.seedColleague(ctx, name)
			members[index] = colleagueHistory.owner
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return fmt.Errorf("seed colleagues: %w", err)
	}
	for _, definition := range accounts {
		row, err := store.GetUserByEmail(ctx, definition.Email)
		if err != nil {
			return fmt.Errorf("get account %s: %w", definition.Key, err)
		}
		if row.IsOnboarded {
			members = append(members, member.Member{ID: row.ID, Role: api.Role(row.Role), Zones: calendar.ZoneSchedule{Zone: time.UTC}})
		}
	}
	if err := seedTeams(ctx, store, members); err != nil {
		return fmt.Errorf("seed teams: %w", err)
	}
	_, err := store.Pool.Exec(ctx, "INSERT INTO "+markerTable+" VALUES ($1)", colleagueDomain)
	return err
}

func (h *history) seedColleague(ctx context.Context, name string) error {
	user, err := CreateMember(ctx, h.store, Account{
		Credentials: api.Credentials{Email: strconv.Itoa(h.accountIndex) + colleagueDomain, Password: uuid.NewString()},
		Profile:     &api.UserPatch{DisplayName: &name},
	}, bcrypt.MinCost)
	if err != nil {
		return err
	}
	if err := h.setOwner(ctx, user); err != nil {
		return err
	}
	probability := 0.3 + 0.4*h.random.Float64()
	for h.dayIndex = historyDayCount - colleagueDayCount; h.dayIndex < historyDayCount; h.dayIndex++ {
		if h.random.Float64() > probability {
			continue
		}
		h.now = user.CreatedAt.AddDate(0, 0, h.dayIndex)
		flags := api.PillarDayFlags{MentalDone: new(true), SpiritDone: new(h.random.IntN(4) > 0)}
		_, err := pillarday.MergeFlags(ctx, h.store, h.owner, nil, calendar.DateOf(h.now), flags)
		if err := errors.Join(err, h.saveWorkout(ctx)); err != nil {
			return err
		}
	}
	return h.saveReactions(ctx)
}

func (h *history) saveReactions(ctx context.Context) error {
	page, err := keyset.ParsePage(nil, nil)
	if err != nil {
		return err
	}
	feed, err := community.ListPosts(ctx, h.media, h.owner, page)
	for index, post := range feed.Items {
		h.now = post.CreatedAt.Add(time.Duration(5+h.random.IntN(150)) * time.Minute)
		if err == nil && h.random.IntN(2) == 0 {
			_, err = community.SetLike(ctx, h.media, h.owner, post.ID, true)
		}
		if err == nil && h.random.IntN(5) == 0 {
			body := h.texts.Comments[(index+h.accountIndex)%len(h.texts.Comments)]
			_, err = community.CreateComment(ctx, h.store, h.owner, post.ID, api.CommentInput{ID: uuid.New(), Body: body})
		}
	}
	return err
}

// seedTeams gives the admin among members, if there is one, a running, an upcoming and a finished challenge.
func seedTeams(ctx context.Context, store *record.Store, members []member.Member) error {
	adminIndex := slices.IndexFunc(members, func(candidate member.Member) bool { return candidate.Role == api.RoleAdmin })
	if adminIndex < 0 {
		return nil
	}
	localDate := calendar.DateOf(store.Now().UTC())
	for index, input := range []api.TeamInput{
		{ID: uuid.New(), Name: "Thirty-day reset", Metric: api.TeamMetricWorkouts, StartDate: localDate - 13, EndDate: localDate + 16},
		{ID: uuid.New(), Name: "Balance week", Metric: api.TeamMetricAlignment, StartDate: localDate - 24, EndDate: localDate - 18},
		{ID: uuid.New(), Name: "Three pillars, three weeks", Metric: api.TeamMetricAlignment, StartDate: localDate + 18, EndDate: localDate + 38},
	} {
		if _, err := team.Save(ctx, store, members[adminIndex], input); err != nil {
			return err
		}
		for _, joiner := range members[3*index:] {
			if err := store.CreateTeamMember(ctx, db.CreateTeamMemberParams{TeamID: input.ID, UserID: joiner.ID}); err != nil {
				return err
			}
		}
	}
	return nil
}
