// Command tercet runs the Tercet API and the operator's commands. It reads its settings from the
// environment.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"strings"
	"syscall"

	"github.com/urfave/cli/v3"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := newCommand().Run(ctx, os.Args)
	stop()
	if err != nil {
		newLogger(slog.LevelError).Error("command failed", "error", err)
		os.Exit(1)
	}
}

func newCommand() *cli.Command {
	return &cli.Command{
		Name:  "tercet",
		Usage: "Run and operate the Tercet API",
		Commands: []*cli.Command{
			{Name: "serve", Usage: "Answer API requests and run background jobs until interrupted", Action: serveAPI},
			{Name: "migrate", Usage: "Apply the pending database migrations", Action: migrateDatabase},
			{Name: "finish-restore", Usage: "Make every phone sign in again and resend what a restored database lacks", Action: finishRestore},
			{Name: "content", Usage: "Manage the content in the object store", Commands: []*cli.Command{
				{Name: "load", Usage: "Upload the audio tracks that are new or changed", ArgsUsage: "DIRECTORY", Before: checkArgumentCount, Action: loadContent},
			}},
			{Name: "user", Usage: "Manage accounts", Commands: []*cli.Command{
				{Name: "set-tier", Usage: "Set an account's tier", ArgsUsage: "EMAIL free|aligned|elite", Before: checkArgumentCount, Action: setUserTier},
				{Name: "set-role", Usage: "Set an account's role", ArgsUsage: "EMAIL member|coach|admin", Before: checkArgumentCount, Action: setUserRole},
				{Name: "set-coach", Usage: "Move an elite member to another coach", ArgsUsage: "EMAIL COACH_EMAIL", Before: checkArgumentCount, Action: setUserCoach},
			}},
		},
	}
}

// checkArgumentCount requires one argument per word of the command's ArgsUsage.
func checkArgumentCount(ctx context.Context, command *cli.Command) (context.Context, error) {
	if command.NArg() != len(strings.Fields(command.ArgsUsage)) {
		return ctx, fmt.Errorf("usage: %s %s", command.FullName(), command.ArgsUsage)
	}
	return ctx, nil
}

func newLogger(level slog.Level) *slog.Logger {
	return slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: level}))
}
