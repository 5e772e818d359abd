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

	"github.com/google/uuid"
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
			rows, err := queryAsJSON(ctx, transaction, section.query, owner.ID)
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

// queryAsJSON makes PostgreSQL encode each row of query, with its exported columns in camel case.
func queryAsJSON(ctx context.Context, transaction pgx.Tx, query string, userID uuid.UUID) (pgx.Rows, error) {
	statement, err := transaction.Prepare(ctx, "", query)
	if err != nil {
		return nil, err
	}
	var columns []string
	for _, field := range statement.Fields {
		if !slices.Contains(omittedColumns, field.Name) {
			columns = append(columns, pgx.Identifier{field.Name}.Sanitize()+" AS "+pgx.Identifier{toCamelCase(field.Name)}.Sanitize())
		}
	}
	return transaction.Query(ctx, fmt.Sprintf(
		"SELECT json_strip_nulls(to_json(exported)) FROM (SELECT %s FROM (%s) AS selected) AS exported", strings.Join(columns, ", "), query), userID)
}

func (e Exporter) writeRows(writer io.Writer, rows pgx.Rows, table string) error {
	var encoded []byte
	separator := "\n"
	_, err := pgx.ForEachRow(rows, []any{&encoded}, func() (err error) {
		if table == uploadsTable {
			encoded, err = e.addURL(encoded)
		}
		fmt.Fprintf(writer, "%s%s", separator, encoded)
		separator = ",\n"
		return err
	})
	return err
}

func (e Exporter) addURL(encodedUpload []byte) ([]byte, error) {
	var fields map[string]any
	if err := json.Unmarshal(encodedUpload, &fields); err != nil {
		return nil, err
	}
	signedPath, err := e.Media.SignURL(fields["storageKey"].(string), e.Media.Store.Now().Add(mediaURLLifetime))
	if err != nil {
		return nil, err
	}
	fields["url"] = e.Origin + signedPath
	return json.Marshal(fields)
}

func toCamelCase(snakeCase string) string {
	words := strings.Split(snakeCase, "_")
	for index, word := range words[1:] {
		words[index+1] = strings.ToUpper(word[:1]) + word[1:]
	}
	return strings.Join(words, "")
}
