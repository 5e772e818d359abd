// Package catalog loads the content that is the same for every member.
package catalog

import (
	"bytes"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"math"

	"tercet/content"
	"tercet/internal/api"
	"tercet/internal/convert"
	"tercet/internal/tier"
)

// Catalog is the embedded content. It does not change while the process runs.
type Catalog struct {
	api.Catalog
	ETag string
	// AliasesByExerciseID holds the names that other apps give the exercises.
	AliasesByExerciseID map[string][]string

	loadTypeByExerciseID     map[string]api.LoadType
	timelineByAudioSessionID map[string]api.AudioTimeline
}

// Load reads the embedded content files.
func Load() (*Catalog, error) {
	catalog := &Catalog{
		Catalog:                  api.Catalog{Entitlements: tier.Entitlements},
		loadTypeByExerciseID:     map[string]api.LoadType{},
		timelineByAudioSessionID: map[string]api.AudioTimeline{},
	}
	err := errors.Join(
		readLists("exercises/*.json", &catalog.Exercises),
		readLists("challenges.json", &catalog.Challenges),
		readLists("quotes.json", &catalog.Quotes),
		readLists("journal-prompts.json", &catalog.JournalPrompts),
		readLists("mindset-exercises.json", &catalog.MindsetExercises),
		readJSON("exercise-aliases.json", &catalog.AliasesByExerciseID),
		catalog.readAudioSessions(),
	)
	if err != nil {
		return nil, err
	}
	for _, exercise := range catalog.Exercises {
		catalog.loadTypeByExerciseID[exercise.ID] = exercise.LoadType
	}
	return catalog, catalog.updateETag()
}

// SetContactEmail adds the operator's address, which may be empty. Call it before serving.
func (c *Catalog) SetContactEmail(email string) error {
	c.ContactEmail = convert.OmitZero(email)
	return c.updateETag()
}

func (c *Catalog) updateETag() error {
	encoded, err := json.Marshal(c.Catalog)
	if err != nil {
		return fmt.Errorf("encode catalog: %w", err)
	}
	c.ETag = fmt.Sprintf(`"%x"`, sha256.Sum256(encoded))
	return nil
}

// readAudioSessions reads the titles and takes each one's length from its timeline.
func (c *Catalog) readAudioSessions() error {
	if err := readLists("audio-sessions.json", &c.AudioSessions); err != nil {
		return err
	}
	for index := range c.AudioSessions {
		session := &c.AudioSessions[index]
		var timeline api.AudioTimeline
		if err := readJSON("audio/"+session.ID+"/timeline.json", &timeline); err != nil {
			return err
		}
		session.Pillar = api.PillarSpirit
		session.DurationSec = timeline.DurationSec
		session.Minutes = int(math.Round(float64(timeline.DurationSec) / 60))
		c.timelineByAudioSessionID[session.ID] = timeline
	}
	return nil
}

// readLists concatenates the JSON arrays in the files that match pattern, in file name order.
func readLists[Item any](pattern string, destination *[]Item) error {
	paths, err := fs.Glob(content.Files, pattern)
	if err != nil {
		return fmt.Errorf("match %s: %w", pattern, err)
	}
	*destination = []Item{}
	for _, path := range paths {
		var items []Item
		if err := readJSON(path, &items); err != nil {
			return err
		}
		*destination = append(*destination, items...)
	}
	return nil
}

func readJSON[Value any](path string, destination *Value) error {
	encoded, err := content.Files.ReadFile(path)
	if err != nil {
		return err
	}
	decoder := json.NewDecoder(bytes.NewReader(encoded))
	decoder.DisallowUnknownFields()
	if err := decoder.Decode(destination); err != nil {
		return fmt.Errorf("decode content/%s: %w", path, err)
	}
	return nil
}
