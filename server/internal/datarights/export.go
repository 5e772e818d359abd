package datarights

import (
	"bufio"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"

	"tercet/internal/media"
	"tercet/internal/member"
	"tercet/internal/postgres"
	"tercet/internal/ratelimit"
)

const (
	formatVersion    = 1
	mediaURLLifetime = 24 * time.Hour
)

var exportLimit = ratelimit.Limit{Name: "exports per member", MaxAttemptCount: 20, Window: time.Hour}

// Exporter writes a member's records as JSON.
type Exporter struct {
	Media *media.Service
	// Origin is the scheme and host that the links to media start with.
	Origin string
}

// WriteExport writes one snapshot of owner's records, a row at a time. It holds a database
// connection meanwhile, so destination must not be the network.
func (e Exporter) WriteExport(ctx context.Context, destination io.Writer, owner member.Member) error {
	store := e.Media.Store
	if err := exportLimit.CountAttempt(ctx, store, owner.ID.String()); err != nil {
		return err
	}
	// The writer keeps its first error, and Flush returns it.
	writer := bufio.NewWriter(destination)
	fmt.Fprintf(writer, `{"formatVersion":%d,"exportedAt":%q`, formatVersion, store.Now().UTC().Format(time.RFC3339))
	err := pgx.BeginTxFunc(ctx, store.Pool, postgres.SnapshotOptions, func(transaction pgx.Tx) error {
		for _, section := range sections {
			fmt.Fprintf(writer, ",\n%q:[", toCamelCase(section.table))
			rows, err := transaction.Query(ctx, "SELECT to_json(exported) FROM ("+section.query+") AS exported", owner.ID)
			if err == nil {
				err = e.writeRows(writer, rows, section.table)
			}
			if err != nil {
				return fmt.Errorf("export %s: %w", section.table, err)
			}
			fmt.Fprint(writer, "]")
		}
		return nil
	})
	fmt.Fprintln(writer, "}")
	return errors.Join(err, writer.Flush())
}

func (e Exporter) writeRows(writer io.Writer, rows pgx.Rows, table string) error {
	var valueByColumn map[string]any
	separator := "\n"
	_, err := pgx.ForEachRow(rows, []any{&valueByColumn}, func() error {
		fields := make(map[string]any, len(valueByColumn))
		for column, value := range valueByColumn {
			if value != nil && !slices.Contains(omittedColumns, column) {
				fields[toCamelCase(column)] = value
			}
		}
		if storageKey, hasFile := fields["storageKey"].(string); hasFile && table == uploadsTable {
			signedPath, err := e.Media.SignURL(storageKey, e.Media.Store.Now().Add(mediaURLLifetime))
			if err != nil {
				return err
			}
			fields["url"] = e.Origin + signedPath
		}
		encoded, err := json.Marshal(fields)
		fmt.Fprintf(writer, "%s%s", separator, encoded)
		separator = ",\n"
		return err
	})
	return err
}

func toCamelCase(snakeCase string) string {
	words := strings.Split(snakeCase, "_")
	for index, word := range words[1:] {
		words[index+1] = strings.ToUpper(word[:1]) + word[1:]
	}
	return strings.Join(words, "")
}
