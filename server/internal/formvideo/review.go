package formvideo

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"tercet/internal/api"
	"tercet/internal/coaching"
	"tercet/internal/convert"
	"tercet/internal/member"
	"tercet/internal/notification"
	"tercet/internal/postgres/db"
	"tercet/internal/problem"
	"tercet/internal/record"
)

// ListPending returns the videos that await coach's feedback, oldest first.
func (s Service) ListPending(ctx context.Context, coach member.Member) ([]api.FormVideo, error) {
	rows, err := s.Store.ListPendingFormVideos(ctx, coach.ID)
	if err != nil {
		return nil, fmt.Errorf("list pending form videos: %w", err)
	}
	return convert.TrySlice(rows, s.toFormVideo)
}

// GetForCoach returns a video of one of coach's members.
func (s Service) GetForCoach(ctx context.Context, coach member.Member, videoID uuid.UUID) (api.FormVideo, error) {
	row, err := s.Store.GetCoachedFormVideo(ctx, db.GetCoachedFormVideoParams{ID: videoID, CoachID: coach.ID})
	if err != nil {
		return api.FormVideo{}, fmt.Errorf("get form video %s: %w", videoID, err)
	}
	return s.toFormVideo(row)
}

// SaveFeedback marks a video as reviewed and notifies its member. Saving again edits the text.
func (s Service) SaveFeedback(ctx context.Context, coach member.Member, videoID uuid.UUID, feedback string) (api.FormVideo, error) {
	if err := problem.CheckNotBlank("feedback", feedback); err != nil {
		return api.FormVideo{}, err
	}
	video, err := s.GetForCoach(ctx, coach, videoID)
	if err != nil {
		return api.FormVideo{}, err
	}
	row, err := coaching.WriteAsCoach(ctx, s.Store, coach, video.Member.ID, nil, func(tx *record.Tx, coachName string) (db.FormVideoDetail, error) {
		err := tx.ReviewFormVideo(ctx, db.ReviewFormVideoParams{ID: videoID, Feedback: &feedback, ReviewerID: &coach.ID, ReviewedAt: &tx.Now})
		if err != nil {
			return db.FormVideoDetail{}, err
		}
		tx.AddSignal(record.SignalCoachingChanged, tx.Member.ID)
		notification.NotifyUser(tx, tx.Member.ID, notification.Message{
			Kind:   api.NotificationKindCoachFeedback,
			Target: api.NotificationTarget{Type: api.NotificationTargetTypeFormVideo, ID: videoID.String()},
			Title:  "Feedback on your form video",
			Body:   fmt.Sprintf("%s reviewed %s.", coachName, cmp.Or(video.ExerciseName, "your video")),
		})
		return tx.GetFormVideo(ctx, db.GetFormVideoParams{ID: videoID, UserID: tx.Member.ID})
	})
	if err != nil {
		return api.FormVideo{}, fmt.Errorf("save feedback on form video %s: %w", videoID, err)
	}
	return s.toFormVideo(row)
}
