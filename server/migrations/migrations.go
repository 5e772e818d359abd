// Package migrations embeds the golang-migrate SQL files.
package migrations

import "embed"

// Files holds every up and down migration.
//
//go:embed *.sql
var Files embed.FS
