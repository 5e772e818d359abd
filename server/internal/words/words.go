// Package words compares texts by their words, whatever their letter case and punctuation.
package words

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"tercet/internal/convert"
)

var apostropheRemover = strings.NewReplacer("'", "", "’", "", "‘", "")

// Normalize returns the lowercase words of text, separated by single spaces, with "can't" as "cant".
func Normalize(text string) string {
	return strings.Join(splitText(text), " ")
}

// SplitSingular returns the lowercase words of text without a final s, so that "Curls" equals "curl".
func SplitSingular(text string) []string {
	return convert.Slice(splitText(text), func(word string) string { return strings.TrimSuffix(word, "s") })
}

func splitText(text string) []string {
	return strings.FieldsFunc(apostropheRemover.Replace(strings.ToLower(norm.NFKC.String(text))), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
}
