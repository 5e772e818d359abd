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

	"tercet/internal/account"
	"tercet/internal/api"
	"tercet/internal/app"
	"tercet/internal/calendar"
	"tercet/internal/community"
	"tercet/internal/convert"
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

// seedCommunity adds colleagues who react to the accounts' posts, join their team challenges and
// fill the coach's dashboard.
func seedCommunity(ctx context.Context, application *app.App, texts sampleTexts, accounts []Account) error {
	store := application.Store
	// An interrupted run can have left some of them.
	if _, err := store.Pool.Exec(ctx, "DELETE FROM teams; DELETE FROM users WHERE email LIKE '%"+colleagueDomain+"'"); err != nil {
		return fmt.Errorf("delete incomplete community: %w", err)
	}
	colleagues := make([]*history, len(texts.ColleagueNames))
	var group errgroup.Group
	for index, name := range texts.ColleagueNames {
		colleagues[index] = newHistory(application, nil, texts, len(accounts)+index)
		inactiveDayCount := 0
		if index < len(coachedStates) {
			inactiveDayCount = coachedStates[index].inactiveDayCount
		}
		group.Go(func() error { return colleagues[index].seedColleague(ctx, name, inactiveDayCount) })
	}
	if err := group.Wait(); err != nil {
		return fmt.Errorf("seed colleagues: %w", err)
	}
	var onboarded []*history
	for index, definition := range accounts {
		row, err := store.GetUserByEmail(ctx, definition.Email)
		if err != nil {
			return fmt.Errorf("get account %s: %w", definition.Key, err)
		}
		if row.IsOnboarded {
			h := newHistory(application, nil, texts, index)
			if h.owner, err = account.ToMember(row); err != nil {
				return err
			}
			onboarded = append(onboarded, h)
		}
	}
	members := convert.Slice(slices.Concat(colleagues, onboarded), func(h *history) member.Member { return h.owner })
	if err := seedTeams(ctx, store, members); err != nil {
		return fmt.Errorf("seed teams: %w", err)
	}
	if err := seedCoaching(ctx, store.Now(), colleagues, onboarded); err != nil {
		return fmt.Errorf("seed coaching: %w", err)
	}
	_, err := store.Pool.Exec(ctx, "INSERT INTO "+markerTable+" VALUES ($1)", colleagueDomain)
	return err
}

func (h *history) seedColleague(ctx context.Context, name string, inactiveDayCount int) error {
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
	for h.dayIndex = historyDayCount - colleagueDayCount; h.dayIndex < historyDayCount-inactiveDayCount; h.dayIndex++ {
		if isLastDay := h.dayIndex == historyDayCount-inactiveDayCount-1; h.random.Float64() > probability && !isLastDay {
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
	feed, err := community.ListPosts(ctx, h.media, h.owner, keyset.NewFirstPage(keyset.DefaultLimit))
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
