package media

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"io"
	"path"

	"github.com/disintegration/imaging"
	"golang.org/x/sync/semaphore"

	"tercet/internal/api"
	"tercet/internal/problem"
)

const (
	maxPixelCount            = 25_000_000
	maxImageSidePixels       = 2048
	maxThumbnailSidePixels   = 480
	jpegQuality              = 85
	maxConcurrentDecodeCount = 2
)

// decodeSemaphore bounds the memory that decoded images take in this process.
var decodeSemaphore = semaphore.NewWeighted(maxConcurrentDecodeCount)

// SignImage returns the signed URLs of the photo at storageKey and of its thumbnail.
func (s *Service) SignImage(storageKey string, width, height int) (api.Image, error) {
	expiresAt := s.ComputeURLExpiry()
	imageURL, err := s.SignURL(storageKey, expiresAt)
	if err != nil {
		return api.Image{}, err
	}
	thumbnailURL, err := s.SignURL(getThumbnailKey(storageKey), expiresAt)
	return api.Image{URL: imageURL, ThumbnailURL: thumbnailURL, ExpiresAt: expiresAt, Width: width, Height: height}, err
}

func getThumbnailKey(storageKey string) string {
	return "thumbnails/" + path.Base(storageKey)
}

// sanitizeImage applies the Exif orientation and encodes the pixels again, which drops all metadata.
func sanitizeImage(ctx context.Context, file io.ReaderAt, sizeBytes int64) (sanitizedFile, error) {
	config, _, err := image.DecodeConfig(io.NewSectionReader(file, 0, sizeBytes))
	if err != nil || config.Width == 0 || config.Height == 0 {
		return sanitizedFile{}, errCorrupt
	}
	if config.Width*config.Height > maxPixelCount {
		return sanitizedFile{}, problem.New(api.ProblemCodeTooManyPixels,
			"a photo must have at most %d pixels, got %d × %d", maxPixelCount, config.Width, config.Height)
	}
	if err := decodeSemaphore.Acquire(ctx, 1); err != nil {
		return sanitizedFile{}, err
	}
	defer decodeSemaphore.Release(1)

	decoded, err := imaging.Decode(io.NewSectionReader(file, 0, sizeBytes), imaging.AutoOrientation(true))
	if err != nil {
		return sanitizedFile{}, errCorrupt
	}
	resized := imaging.Fit(decoded, maxImageSidePixels, maxImageSidePixels, imaging.CatmullRom)
	size := resized.Bounds().Size()
	if !resized.Opaque() {
		resized = imaging.Overlay(imaging.New(size.X, size.Y, color.White), resized, image.Point{}, 1)
	}
	content, err := encodeJPEG(resized)
	if err != nil {
		return sanitizedFile{}, err
	}
	thumbnail, err := encodeJPEG(imaging.Fit(resized, maxThumbnailSidePixels, maxThumbnailSidePixels, imaging.Linear))
	return sanitizedFile{format: jpegFormat, content: content, thumbnail: thumbnail, width: &size.X, height: &size.Y}, err
}

func encodeJPEG(pixels image.Image) (*io.SectionReader, error) {
	var encoded bytes.Buffer
	if err := imaging.Encode(&encoded, pixels, imaging.JPEG, imaging.JPEGQuality(jpegQuality)); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return io.NewSectionReader(bytes.NewReader(encoded.Bytes()), 0, int64(encoded.Len())), nil
}
