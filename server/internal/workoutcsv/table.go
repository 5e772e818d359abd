package workoutcsv

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"tercet/internal/api"
	"tercet/internal/problem"
)

const (
	maxLineCount        = 1_000_000
	maxLineBytes        = 64 << 10
	maxHeaderLineNumber = 20
	separators          = ",;\t|"
)

// textCleaner unifies line ends, and drops U+0000, which PostgreSQL cannot store.
var textCleaner = strings.NewReplacer("\r\n", "\n", "\r", "\n", "\x00", "")

// table is the text that follows a recognized header.
type table struct {
	header          header
	separator       rune
	body            string
	firstLineNumber int
}

func readTable(content io.Reader) (table, error) {
	var decoded strings.Builder
	_, err := io.Copy(&decoded, transform.NewReader(content, unicode.BOMOverride(encoding.UTF8Validator)))
	if errors.Is(err, encoding.ErrInvalidUTF8) {
		return table{}, problem.New(api.ProblemCodeUnsupportedEncoding, "file must be CSV text in UTF-8")
	}
	if err != nil {
		return table{}, fmt.Errorf("read file: %w", err)
	}
	text := textCleaner.Replace(decoded.String())
	if err := checkLines(text); err != nil {
		return table{}, err
	}
	for lineNumber := 1; lineNumber <= maxHeaderLineNumber; lineNumber++ {
		var line string
		line, text, _ = strings.Cut(text, "\n")
		for _, separator := range separators {
			if parsed, isRecognized := parseHeader(splitLine(line, separator)); isRecognized {
				return table{header: parsed, separator: separator, body: text, firstLineNumber: lineNumber + 1}, nil
			}
		}
	}
	return table{}, problem.New(api.ProblemCodeUnrecognizedFile,
		"one of the first %d lines must be a Strong, Hevy or FitNotes header with date, exercise, weight and reps columns", maxHeaderLineNumber)
}

func checkLines(text string) error {
	lineNumber := 0
	for line := range strings.Lines(text) {
		if lineNumber++; lineNumber > maxLineCount {
			return problem.New(api.ProblemCodeFileTooLarge, "file must have at most %d lines", maxLineCount)
		}
		if len(line) > maxLineBytes {
			return problem.New(api.ProblemCodeUnrecognizedFile, "line %d must have at most %d bytes, got %d", lineNumber, maxLineBytes, len(line))
		}
	}
	return nil
}

// iterateRows yields every row but the empty ones and repeated headers.
func (t *table) iterateRows(yield func(row) bool) {
	remainingText, lineNumber := t.body, t.firstLineNumber
	reader := newReader(remainingText, t.separator)
	for {
		startOffset := reader.InputOffset()
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return
		}
		rowText := remainingText[:reader.InputOffset()-startOffset]
		blankLineCount := len(rowText) - len(strings.TrimLeft(rowText, "\n"))
		if err != nil {
			// An unclosed quote has consumed later rows, so reading resumes after this row's first line.
			line, _, _ := strings.Cut(rowText[blankLineCount:], "\n")
			rowText, cells = rowText[:blankLineCount+len(line)], nil
			reader = newReader(remainingText[len(rowText):], t.separator)
			if errors.Is(err, csv.ErrBareQuote) {
				cells = splitLine(line, t.separator)
			}
		}
		isBlank := cells != nil && !slices.ContainsFunc(cells, func(cell string) bool { return strings.TrimSpace(cell) != "" })
		if !isBlank && !slices.Equal(cells, t.header.cells) && !yield(row{&t.header, lineNumber + blankLineCount, cells}) {
			return
		}
		remainingText, lineNumber = remainingText[len(rowText):], lineNumber+strings.Count(rowText, "\n")
	}
}

func newReader(text string, separator rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma, reader.FieldsPerRecord, reader.TrimLeadingSpace = separator, -1, separator != '\t'
	return reader
}

// splitLine accepts a quote within a cell, as in 24" box.
func splitLine(line string, separator rune) []string {
	reader := newReader(line, separator)
	reader.LazyQuotes = true
	// With lazy quotes, the only error is the end of an empty line.
	cells, _ := reader.Read()
	return cells
}
