package seed

import (
	"bytes"
	"context"
	_ "embed"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"

	"tercet/internal/account"
	"tercet/internal/api"
	"tercet/internal/assistant"
	"tercet/internal/checkin"
	"tercet/internal/coaching"
	"tercet/internal/community"
	"tercet/internal/concierge"
	"tercet/internal/formvideo"
	"tercet/internal/member"
)

//go:embed squat.mp4
var squatClip []byte

// coachedStates make the first colleagues elite members, one in each state of the coach's dashboard.
var coachedStates = []struct {
	inactiveDayCount int
	// hrvFactor scales today's HRV. A member without it has no wearable.
	hrvFactor float64
	profile   api.UserPatch
	save      func(*history, context.Context) error
}{
	{hrvFactor: 0.9, profile: api.UserPatch{Injuries: &api.BodyParts{api.BodyPartShoulder}}, save: (*history).saveOpenEscalation},
	{hrvFactor: 1.05, save: (*history).savePendingVideo},
	{hrvFactor: 0.65, profile: api.UserPatch{Injuries: &api.BodyParts{api.BodyPartKnee}}, save: (*history).saveSoreCheckIn},
	{inactiveDayCount: 9},
	{hrvFactor: 1, profile: api.UserPatch{IsWearableDataShared: new(false)}},
	{inactiveDayCount: 4, hrvFactor: 0.8},
	{hrvFactor: 1.15},
}

// seedCoaching needs a coach and an elite member among accounts, and does nothing without them.
func seedCoaching(ctx context.Context, now time.Time, colleagues, accounts []*history) error {
	coachIndex := slices.IndexFunc(accounts, func(h *history) bool { return h.owner.Role == api.RoleCoach })
	eliteIndex := slices.IndexFunc(accounts, func(h *history) bool { return h.owner.Tier == api.TierElite })
	if coachIndex < 0 || eliteIndex < 0 {
		return nil
	}
	coach := accounts[coachIndex].owner
	for index, state := range coachedStates {
		h := colleagues[index]
		h.now, h.owner.Tier = now.Add(-time.Duration(2+index)*time.Hour), api.TierElite
		_, accessErr := account.UpdateAccess(ctx, h.store, h.owner.ID, account.Access{Tier: &h.owner.Tier, CoachID: &coach.ID})
		_, err := account.UpdateUser(ctx, h.store, h.owner, nil, state.profile)
		if state.hrvFactor > 0 {
			err = errors.Join(err, h.saveReadings(ctx, colleagueDayCount, state.hrvFactor))
		}
		if state.save != nil {
			err = errors.Join(err, state.save(h, ctx))
		}
		if err := errors.Join(accessErr, err); err != nil {
			return err
		}
	}
	author, elite := colleagues[len(colleagues)-1], accounts[eliteIndex]
	author.now, elite.now = now.AddDate(0, 0, -9), now.AddDate(0, 0, -3)
	return errors.Join(author.saveReportedPost(ctx, colleagues[0].owner), elite.saveCoachedDays(ctx, coach))
}

// saveCoachedDays replays three days in which the member uses the concierge and receives replies from coach.
func (h *history) saveCoachedDays(ctx context.Context, coach member.Member) error {
	video, err := h.sendFormVideo(ctx, "Am I getting deep enough on the last reps?")
	if err != nil {
		return err
	}
	if err := h.askCoach(ctx, "My half marathon is on 3 May.", "Can I keep squatting heavy while my mileage goes up?"); err != nil {
		return err
	}

	h.now = h.now.Add(5 * time.Hour)
	if video != nil {
		feedback := "Depth is good on every rep. Your chest drops a little on the way up, so brace before you descend and drive your back into the bar."
		if _, err := h.newFormVideoService().SaveFeedback(ctx, coach, video.ID, feedback); err != nil {
			return err
		}
	}
	if err := h.replyToEscalation(ctx, coach, "Keep one heavy day a week, at least two days before your long run. We will ease off for the last fortnight."); err != nil {
		return err
	}

	h.now = h.now.Add(60 * time.Hour)
	_, err = h.sendMessages(ctx, "What did I bench last time?", "How was my week?")
	return errors.Join(err, h.savePendingVideo(ctx))
}

func (h *history) saveOpenEscalation(ctx context.Context) error {
	return h.askCoach(ctx, "My right shoulder aches at the top of the overhead press. Should I drop it for a while?")
}

func (h *history) savePendingVideo(ctx context.Context) error {
	_, err := h.sendFormVideo(ctx, "Does my back angle look right here?")
	return err
}

func (h *history) saveSoreCheckIn(ctx context.Context) error {
	input := api.CheckInInput{ID: uuid.New(), Kind: api.CheckInKindDaily, LoggedAt: h.now, Mood: 3, Energy: 2, Soreness: 5}
	_, err := checkin.Save(ctx, h.store, h.owner, nil, input)
	return err
}

func (h *history) saveReportedPost(ctx context.Context, reporter member.Member) error {
	input := api.PostInput{ID: uuid.New(), Body: "Rest days are a myth. If a joint hurts, add weight until it stops."}
	if _, err := community.CreatePost(ctx, h.media, h.owner, input); err != nil {
		return err
	}
	return community.ReportContent(ctx, h.store, reporter, api.ReportInput{Kind: api.ContentKindPost, ContentID: input.ID, Reason: api.ReportReasonHarmfulAdvice})
}

// sendFormVideo returns nil while the object store is down.
func (h *history) sendFormVideo(ctx context.Context, question string) (*api.FormVideo, error) {
	storageKey, err := h.uploadFile(ctx, api.MediaPurposeFormVideo, bytes.NewReader(squatClip))
	if err != nil || storageKey == nil {
		return nil, err
	}
	video, err := h.newFormVideoService().Create(ctx, h.owner, api.FormVideoInput{
		ID: uuid.New(), ExerciseID: "back-squat", StorageKey: *storageKey, Question: &question,
	})
	return &video, err
}

func (h *history) newFormVideoService() formvideo.Service {
	return formvideo.Service{Store: h.store, Catalog: h.catalog, Media: h.media}
}

func (h *history) sendMessages(ctx context.Context, texts ...string) (lastMessageID uuid.UUID, err error) {
	responder := &assistant.Assistant{Store: h.store, Catalog: h.catalog}
	for _, text := range texts {
		lastMessageID, h.now = uuid.New(), h.now.Add(time.Minute)
		if _, err := concierge.SendMessage(ctx, responder, h.owner, api.ChatMessageInput{ID: lastMessageID, Text: text}); err != nil {
			return uuid.Nil, err
		}
	}
	return lastMessageID, nil
}

// askCoach sends texts and escalates the last of them.
func (h *history) askCoach(ctx context.Context, texts ...string) error {
	messageID, err := h.sendMessages(ctx, texts...)
	if err != nil {
		return err
	}
	return concierge.AskCoach(ctx, h.store, h.owner, api.EscalationInput{ID: uuid.New(), MessageID: &messageID})
}

func (h *history) replyToEscalation(ctx context.Context, coach member.Member, text string) error {
	detail, err := coaching.GetMemberDetail(ctx, h.store, coach, h.owner.ID)
	if err != nil {
		return err
	}
	escalationID := *detail.Member.EscalationID
	if _, err := concierge.ReplyToEscalation(ctx, h.store, coach, escalationID, api.ChatMessageInput{ID: uuid.New(), Text: text}); err != nil {
		return err
	}
	return concierge.ResolveEscalation(ctx, h.store, coach, escalationID)
}
