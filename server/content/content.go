// Package content embeds the catalog's JSON files. The audio files go to the object store instead.
package content

import "embed"

// Files holds the lists in this directory and the exercise files.
//
//go:embed challenges.json journal-prompts.json mindset-exercises.json quotes.json exercises/*.json
var Files embed.FS
