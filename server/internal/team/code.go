package team

import (
	"crypto/rand"
	"strings"
	"unicode"
)

const codeLength = 6

// generateCode draws from rand.Text's base32, which lacks 0 and 1, without the letters that resemble them.
func generateCode() string {
	var code string
	for len(code) < codeLength {
		code += strings.NewReplacer("O", "", "I", "", "L", "").Replace(rand.Text())
	}
	return code[:codeLength]
}

// normalizeCode keeps only the letters and digits of rawCode, in upper case.
func normalizeCode(rawCode string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToUpper(character)
		}
		return -1
	}, rawCode)
}
