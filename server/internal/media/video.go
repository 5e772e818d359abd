package media

import (
	"bytes"
	"fmt"
	"io"
	"math"
	"os"
	"slices"

	"github.com/abema/go-mp4"

	"tercet/internal/api"
	"tercet/internal/problem"
)

const (
	maxVideoDurationSec = 60
	// maxBoxCount also bounds the nesting depth. A phone's video has fewer than 200 boxes.
	maxBoxCount = 1000
	// Offsets of four-character codes within the payloads of hdlr and stsd.
	handlerTypeOffset  = 8
	sampleFormatOffset = 12
)

// videoScanner walks the boxes of an MP4 or MOV file, and erases its metadata in place.
type videoScanner struct {
	file          *os.File
	boxCount      int
	durationSec   float64
	hasVideoTrack bool
	hasMediaData  bool
}

func sanitizeVideo(file *os.File, sizeBytes int64, format fileFormat) (sanitizedFile, error) {
	scanner := videoScanner{file: file}
	// A camera that stops at the limit overshoots it by a few frames, so the duration is rounded.
	switch err := scanner.scanBoxes(0, uint64(sizeBytes)); {
	case err != nil:
		return sanitizedFile{}, err
	case scanner.durationSec == 0 || !scanner.hasMediaData:
		return sanitizedFile{}, errCorrupt
	case !scanner.hasVideoTrack:
		return sanitizedFile{}, problem.New(api.ProblemCodeUnsupportedMediaType, "file has no video track")
	case math.Round(scanner.durationSec) > maxVideoDurationSec:
		return sanitizedFile{}, problem.New(api.ProblemCodeVideoTooLong,
			"a video must last at most %d seconds, got %.1f", maxVideoDurationSec, scanner.durationSec)
	}
	return sanitizedFile{
		format: format, content: io.NewSectionReader(file, 0, sizeBytes), durationSec: new(int(math.Round(scanner.durationSec))),
	}, nil
}

func (v *videoScanner) scanBoxes(offset, endOffset uint64) error {
	// QuickTime allows padding that is shorter than a header after the last box.
	for offset+mp4.SmallHeaderSize <= endOffset {
		if _, err := v.file.Seek(int64(offset), io.SeekStart); err != nil {
			return fmt.Errorf("seek to box at %d: %w", offset, err)
		}
		v.boxCount++
		box, err := mp4.ReadBoxInfo(v.file)
		if err != nil || box.Size < box.HeaderSize || box.Size > endOffset-offset || v.boxCount > maxBoxCount {
			return errCorrupt
		}
		if err := v.scanBox(box); err != nil {
			return err
		}
		offset += box.Size
	}
	return nil
}

func (v *videoScanner) scanBox(box *mp4.BoxInfo) error {
	switch box.Type.String() {
	case "moov", "trak", "mdia", "minf", "stbl":
		return v.scanBoxes(box.Offset+box.HeaderSize, box.Offset+box.Size)
	case "udta", "meta", "uuid", "XMP_", "free", "skip":
		// An editor can leave an earlier copy of the metadata in a free or skip box.
		return v.eraseBox(box)
	case "mvex":
		return problem.New(api.ProblemCodeUnsupportedMediaType, "a fragmented video does not state its duration")
	case "mvhd":
		var header mp4.Mvhd
		if _, err := mp4.Unmarshal(v.file, box.Size-box.HeaderSize, &header, box.Context); err != nil || header.Timescale == 0 {
			return errCorrupt
		}
		v.durationSec = float64(header.GetDuration()) / float64(header.Timescale)
	case "hdlr":
		v.hasVideoTrack = v.hasVideoTrack || v.hasCode(box, handlerTypeOffset, "vide")
	case "stsd":
		if v.hasCode(box, sampleFormatOffset, "gpmd", "camm") {
			return problem.New(api.ProblemCodeUnsupportedMediaType, "a video must not have a GPS telemetry track")
		}
	case "mdat":
		v.hasMediaData = true
	}
	return nil
}

// hasCode reports whether one of the four-character codes is at payloadOffset in box.
func (v *videoScanner) hasCode(box *mp4.BoxInfo, payloadOffset uint64, codes ...string) bool {
	code := make([]byte, 4)
	_, err := v.file.ReadAt(code, int64(box.Offset+box.HeaderSize+payloadOffset))
	return err == nil && slices.Contains(codes, string(code))
}

// eraseBox overwrites box with a zeroed free box of the same size, so no sample offset changes.
func (v *videoScanner) eraseBox(box *mp4.BoxInfo) error {
	box.Type = mp4.BoxTypeFree()
	freeBox := io.MultiReader(bytes.NewReader(mp4.EncodeBoxInfo(box)), zeroReader{})
	if _, err := io.CopyN(io.NewOffsetWriter(v.file, int64(box.Offset)), freeBox, int64(box.Size)); err != nil {
		return fmt.Errorf("erase box at %d: %w", box.Offset, err)
	}
	return nil
}

type zeroReader struct{}

func (zeroReader) Read(buffer []byte) (int, error) {
	clear(buffer)
	return len(buffer), nil
}
