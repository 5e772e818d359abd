// Package content embeds the catalog's JSON files. The audio files go to the object store instead.
package content

import "embed"

// Files holds the JSON files in this directory, the exercise files and the audio timelines.
//
//go:embed *.json exercises/*.json audio/*/timeline.json
var Files embed.FS
