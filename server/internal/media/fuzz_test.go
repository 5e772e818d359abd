package media

import (
	"bytes"
	"image"
	"os"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/require"

	"tercet/internal/api"
	"tercet/internal/problem"
	"tercet/internal/spool"
)

func FuzzSanitizeVideo(f *testing.F) {
	for _, name := range []string{"moov-first.mp4", "moov-last.mov", "fragmented.mp4"} {
		content, err := os.ReadFile("testdata/" + name)
		require.NoError(f, err)
		f.Add(content)
	}
	fuzzUpload(f, api.MediaPurposeFormVideo)
}

func FuzzSanitizeImage(f *testing.F) {
	for _, format := range []imaging.Format{imaging.JPEG, imaging.PNG} {
		var encoded bytes.Buffer
		require.NoError(f, imaging.Encode(&encoded, image.NewGray(image.Rect(0, 0, 3, 4)), format))
		f.Add(encoded.Bytes())
	}
	fuzzUpload(f, api.MediaPurposePostPhoto)
}

// fuzzUpload requires that every file is either accepted or rejected with a problem.
func fuzzUpload(f *testing.F, purpose api.MediaPurpose) {
	f.Fuzz(func(t *testing.T, content []byte) {
		file, err := spool.Create()
		require.NoError(t, err)
		defer file.Close()
		if _, err := sanitizeUpload(t.Context(), file, Upload{Purpose: purpose, Content: bytes.NewReader(content)}); err != nil {
			require.ErrorAs(t, err, new(*problem.Error))
		}
	})
}
