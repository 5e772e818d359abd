package seed

import (
	"context"
	_ "embed"
	"encoding/json"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"tercet/internal/api"
	"tercet/internal/checkin"
	"tercet/internal/community"
	"tercet/internal/convert"
	"tercet/internal/journal"
)

// postAuthorCount is the number of consecutive accounts among which the sample posts are divided.
const postAuthorCount = 5

//go:embed texts.json
var encodedTexts []byte

type sampleTexts struct {
	JournalEntries    []struct{ Title, Body string }
	GratitudeLines    []string
	MindsetResponses  []string
	CheckInNotes      []string
	WeeklyReflections []string
	Intentions        []string
	Posts             []samplePost
	Comments          []string
	ColleagueNames    []string
}

type samplePost struct {
	api.PostInput
	HasPhoto bool
	// WorkoutTitle shares the latest workout with that title.
	WorkoutTitle string
}

func loadTexts() (sampleTexts, error) {
	var texts sampleTexts
	if err := json.Unmarshal(encodedTexts, &texts); err != nil {
		return sampleTexts{}, fmt.Errorf("decode texts.json: %w", err)
	}
	return texts, nil
}

func (h *history) saveJournalEntry(ctx context.Context) error {
	input := api.JournalEntryInput{ID: uuid.New(), CreatedAt: h.now}
	switch sample := h.random.Float64(); {
	case sample < 0.15 && len(h.catalog.MindsetExercises) > 0:
		input.Kind, input.Body = api.JournalKindMindset, pickItem(h.random, h.texts.MindsetResponses)
		input.PromptID = new(pickItem(h.random, h.catalog.MindsetExercises).ID)
	case sample < 0.6:
		lineIndexes := h.random.Perm(len(h.texts.GratitudeLines))[:3]
		lines := convert.Slice(lineIndexes, func(index int) string { return h.texts.GratitudeLines[index] })
		input.Kind, input.Body = api.JournalKindGratitude, strings.Join(lines, "\n")
	default:
		entry := h.texts.JournalEntries[h.journalCount%len(h.texts.JournalEntries)]
		h.journalCount++
		input.Kind, input.Title, input.Body = api.JournalKindJournal, &entry.Title, entry.Body
	}
	_, err := journal.SaveEntry(ctx, h.store, h.owner, nil, input)
	return err
}

func (h *history) saveDailyCheckIn(ctx context.Context) error {
	return h.saveCheckIn(ctx, api.CheckInKindDaily, pickItem(h.random, h.texts.CheckInNotes), nil)
}

func (h *history) saveWeeklyCheckIn(ctx context.Context) error {
	intention := pickItem(h.random, h.texts.Intentions)
	return h.saveCheckIn(ctx, api.CheckInKindWeekly, pickItem(h.random, h.texts.WeeklyReflections), &intention)
}

func (h *history) saveCheckIn(ctx context.Context, kind api.CheckInKind, note string, intention *string) error {
	_, err := checkin.Save(ctx, h.store, h.owner, nil, api.CheckInInput{
		ID:        uuid.New(),
		Kind:      kind,
		LoggedAt:  h.now,
		Mood:      3 + h.random.IntN(3),
		Energy:    2 + h.random.IntN(4),
		Soreness:  1 + h.random.IntN(3),
		Note:      &note,
		Intention: intention,
	})
	return err
}

// savePosts publishes the member's posts of the day. The posts are spread evenly up to yesterday.
func (h *history) savePosts(ctx context.Context) error {
	for index, sample := range h.texts.Posts {
		dayIndex := (index+1)*historyDayCount/len(h.texts.Posts) - 1
		if dayIndex != h.dayIndex || index%postAuthorCount != h.accountIndex%postAuthorCount {
			continue
		}
		if err := h.savePost(ctx, sample); err != nil {
			return err
		}
	}
	return nil
}

func (h *history) savePost(ctx context.Context, sample samplePost) error {
	sample.ID, sample.WorkoutID = uuid.New(), h.lastWorkoutIDByTitle[sample.WorkoutTitle]
	if sample.HasPhoto {
		storageKey, err := h.uploadImage(ctx, api.MediaPurposePostPhoto, drawLandscape(h.random))
		if err != nil {
			return err
		}
		sample.PhotoKey = storageKey
	}
	_, err := community.CreatePost(ctx, h.media, h.owner, sample.PostInput)
	return err
}
