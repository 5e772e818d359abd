package seed

import (
	"context"
	"math/rand/v2"
	"slices"
	"time"

	"github.com/google/uuid"

	"tercet/dev/fake"
	"tercet/internal/account"
	"tercet/internal/api"
	"tercet/internal/app"
	"tercet/internal/catalog"
	"tercet/internal/media"
	"tercet/internal/member"
	"tercet/internal/notification"
	"tercet/internal/record"
	"tercet/internal/spiritpractice"
	"tercet/internal/wearable"
)

const (
	historyDayCount = 91
	// unreadDayCount is the number of final days whose notifications stay unread.
	unreadDayCount = 9
)

// history replays one member's past through the feature functions, on a clock of its own.
type history struct {
	store            *record.Store
	catalog          *catalog.Catalog
	media            *media.Service
	wearables        *wearable.Service
	wearableProvider *fake.WearableProvider
	texts            sampleTexts
	random           *rand.Rand
	accountIndex     int
	owner            member.Member
	experience       api.Experience

	now                  time.Time
	dayIndex             int
	workoutCount         int
	journalCount         int
	lastWorkoutIDByTitle map[string]*uuid.UUID
}

func newHistory(application *app.App, wearableProvider *fake.WearableProvider, texts sampleTexts, accountIndex int) *history {
	h := &history{
		catalog:              application.Catalog,
		wearables:            application.Wearables,
		wearableProvider:     wearableProvider,
		texts:                texts,
		random:               rand.New(rand.NewPCG(uint64(accountIndex), 0)),
		accountIndex:         accountIndex,
		now:                  application.Store.Now().UTC().AddDate(0, 0, -historyDayCount),
		lastWorkoutIDByTitle: map[string]*uuid.UUID{},
	}
	h.store = &record.Store{Database: application.Store.Database, Now: func() time.Time { return h.now }}
	h.media = &media.Service{Store: h.store, Objects: application.Media.Objects, Signer: application.Media.Signer}
	return h
}

// setOwner makes user, who accepts the community's guidelines, the member that h acts for.
func (h *history) setOwner(ctx context.Context, user api.User) (err error) {
	if h.owner, err = account.GetMember(ctx, h.store, user.ID); err != nil {
		return err
	}
	h.experience = user.Experience
	_, err = account.UpdateUser(ctx, h.store, h.owner, nil, api.UserPatch{HasAcceptedGuidelines: new(true)})
	return err
}

// saveHistory fills the days from user's sign-up to yesterday.
func (h *history) saveHistory(ctx context.Context, user api.User) error {
	if err := h.setOwner(ctx, user); err != nil {
		return err
	}
	for h.dayIndex = range historyDayCount {
		h.now = user.CreatedAt.In(h.owner.Zones.Zone).AddDate(0, 0, h.dayIndex)
		if err := h.saveDay(ctx); err != nil {
			return err
		}
	}
	if h.isPayingMember() {
		if err := h.connectWearable(ctx); err != nil {
			return err
		}
	}
	return h.saveRoutines(ctx)
}

func (h *history) saveDay(ctx context.Context) error {
	activities := []struct {
		isDue bool
		hour  int
		save  func(context.Context) error
	}{
		{h.dayIndex%3 == 0, 6, h.saveBodyMetric},
		{h.dayIndex%30 == 0 && h.isPayingMember() && h.owner.Tier == api.TierAligned, 6, h.savePhotos},
		{h.isPracticeDay(0.6, 1), 7, h.saveSpiritPractice},
		{h.isPracticeDay(0.7, 0), 8, h.saveDailyCheckIn},
		{h.now.Weekday() == time.Wednesday && h.owner.Tier == api.TierElite, 12, h.saveWatchRun},
		{h.isPracticeDay(0.85, 9), 17, h.saveTraining},
		{h.now.Weekday() == time.Sunday, 19, h.saveWeeklyCheckIn},
		{true, 20, h.savePosts},
		{h.isPracticeDay(0.75, 4), 21, h.saveJournalEntry},
		{h.dayIndex == historyDayCount-unreadDayCount, 22, h.markNotificationsRead},
	}
	year, month, day := h.now.Date()
	for _, activity := range activities {
		if !activity.isDue {
			continue
		}
		h.now = time.Date(year, month, day, activity.hour, h.random.IntN(45), 0, 0, h.now.Location())
		if err := activity.save(ctx); err != nil {
			return err
		}
	}
	return nil
}

func (h *history) isPayingMember() bool {
	return h.owner.Role == api.RoleMember && h.owner.Tier != api.TierFree
}

// isPracticeDay is true with the given probability, and always on the final days, so that every
// member has a current streak of at least minStreakLength.
func (h *history) isPracticeDay(probability float64, minStreakLength int) bool {
	return h.random.Float64() < probability || historyDayCount-h.dayIndex <= minStreakLength+h.accountIndex
}

func (h *history) saveSpiritPractice(ctx context.Context) error {
	input := api.SpiritPracticeInput{ID: uuid.New(), StartedAt: h.now, DurationSec: pickItem(h.random, []int{300, 600, 900})}
	sessions := slices.DeleteFunc(slices.Clone(h.catalog.AudioSessions), func(session api.AudioSession) bool {
		return !session.IsFree && h.owner.Tier == api.TierFree
	})
	// The index after the last session stands for the unguided timer.
	if index := h.random.IntN(len(sessions) + 1); index < len(sessions) {
		input.AudioSessionID, input.DurationSec = &sessions[index].ID, sessions[index].DurationSec
	}
	input.PlayedSec = input.DurationSec
	_, err := spiritpractice.Save(ctx, h.store, h.catalog, h.owner, nil, input)
	return err
}

func (h *history) markNotificationsRead(ctx context.Context) error {
	_, err := notification.MarkRead(ctx, h.store, h.owner, api.NotificationSelection{})
	return err
}

func pickItem[Item any](random *rand.Rand, items []Item) Item {
	return items[random.IntN(len(items))]
}
