package audiosession_test

import (
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/dev/fake"
	"tercet/internal/api"
	"tercet/internal/audiosession"
)

// newTrackDirectory returns both voices of each session. A track's content is its own path.
func newTrackDirectory(sessions []api.AudioSession) fstest.MapFS {
	directory := fstest.MapFS{}
	for _, session := range sessions {
		for _, trackPath := range []string{session.ID + "/coach.m4a", session.ID + "/guide.m4a"} {
			directory[trackPath] = &fstest.MapFile{Data: []byte(trackPath)}
		}
	}
	return directory
}

func TestSecondLoadWritesOnlyTheChangedTrack(t *testing.T) {
	t.Parallel()
	objects := fake.ObjectStore{Directory: t.TempDir()}
	sessions := []api.AudioSession{{ID: "first"}, {ID: "second"}}
	directory := newTrackDirectory(sessions)
	_, err := audiosession.LoadTracks(t.Context(), objects, sessions, directory)
	require.NoError(t, err)
	directory["second/guide.m4a"].Data = []byte("a new recording")

	writtenCount, err := audiosession.LoadTracks(t.Context(), objects, sessions, directory)

	require.NoError(t, err)
	assert.Equal(t, 1, writtenCount)
}

func TestLoadNamesAMissingTrack(t *testing.T) {
	t.Parallel()
	objects := fake.ObjectStore{Directory: t.TempDir()}

	_, err := audiosession.LoadTracks(t.Context(), objects, []api.AudioSession{{ID: "first"}}, fstest.MapFS{})

	require.ErrorContains(t, err, "first/coach.m4a")
}
