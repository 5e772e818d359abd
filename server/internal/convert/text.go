package convert

import (
	"fmt"
	"strings"
)

// JoinWithAnd returns items as an English list, such as "a, b and c".
func JoinWithAnd(items []string) string {
	lastIndex := len(items) - 1
	if lastIndex < 1 {
		return strings.Join(items, "")
	}
	return strings.Join(items[:lastIndex], ", ") + " and " + items[lastIndex]
}

// Truncate keeps the first maxLength code points of text.
func Truncate(text string, maxLength int) string {
	return fmt.Sprintf("%.*s", maxLength, text)
}
