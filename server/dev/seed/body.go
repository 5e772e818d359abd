package seed

import (
	"bytes"
	"context"
	"errors"
	"image"
	"image/jpeg"
	"io"
	"math"

	"github.com/google/uuid"

	"tercet/internal/api"
	"tercet/internal/bodymetric"
	"tercet/internal/calendar"
	"tercet/internal/media"
	"tercet/internal/photo"
)

func (h *history) saveBodyMetric(ctx context.Context) error {
	// generateMeasurement moves from start by change over the history, with random noise.
	generateMeasurement := func(start, change float64) *float64 {
		value := start + change*float64(h.dayIndex)/historyDayCount + 0.3*h.random.NormFloat64()
		return new(math.Round(value*10) / 10)
	}
	input := api.BodyMetricInput{ID: uuid.New(), Date: calendar.DateOf(h.now), WeightKg: generateMeasurement(68+2*float64(h.accountIndex), -3.4)}
	if h.dayIndex%6 == 0 {
		input.BodyFatPct, input.WaistCm = generateMeasurement(26, -3), generateMeasurement(82, -4.5)
	}
	_, err := bodymetric.Save(ctx, h.store, h.owner, nil, input)
	return err
}

func (h *history) savePhotos(ctx context.Context) error {
	for _, pose := range []api.Pose{api.PoseFront, api.PoseSide, api.PoseBack} {
		storageKey, err := h.uploadImage(ctx, api.MediaPurposeProgressPhoto, drawFigure(pose, float32(h.dayIndex)/historyDayCount))
		if err != nil || storageKey == nil {
			return err
		}
		input := api.PhotoInput{ID: uuid.New(), TakenOn: calendar.DateOf(h.now), Pose: pose, StorageKey: *storageKey}
		if _, err := photo.Save(ctx, h.media, h.owner, input); err != nil {
			return err
		}
	}
	return nil
}

func (h *history) uploadImage(ctx context.Context, purpose api.MediaPurpose, pixels image.Image) (storageKey *string, err error) {
	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, pixels, &jpeg.Options{Quality: 95}); err != nil {
		return nil, err
	}
	return h.uploadFile(ctx, purpose, &encoded)
}

// uploadFile returns a nil key while the object store is down, so that the server starts without media.
func (h *history) uploadFile(ctx context.Context, purpose api.MediaPurpose, content io.Reader) (storageKey *string, err error) {
	stored, err := h.media.SaveUpload(ctx, h.owner, media.Upload{Purpose: purpose, Content: content})
	if errors.Is(err, media.ErrStoreUnavailable) {
		return nil, nil
	}
	return &stored.StorageKey, err
}
