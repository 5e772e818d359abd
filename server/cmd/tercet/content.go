package main

import (
	"context"
	"fmt"
	"os"

	"github.com/urfave/cli/v3"

	"tercet/internal/adapter/s3"
	"tercet/internal/audiosession"
	"tercet/internal/catalog"
)

func loadContent(ctx context.Context, command *cli.Command) error {
	objects, err := s3.NewObjectStoreFromEnvironment()
	if err != nil {
		return err
	}
	content, err := catalog.Load()
	if err != nil {
		return err
	}
	directory := command.Args().First()
	uploadedCount, err := audiosession.LoadTracks(ctx, objects, content.AudioSessions, os.DirFS(directory))
	if err != nil {
		return fmt.Errorf("load %s: %w", directory, err)
	}
	_, err = fmt.Fprintf(command.Root().Writer, "Tracks uploaded: %d\n", uploadedCount)
	return err
}
