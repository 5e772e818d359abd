package auth

import (
	"fmt"
	"net/mail"
	"strings"

	"golang.org/x/crypto/bcrypt"

	"tercet/internal/problem"
)

// maxPasswordBytes is bcrypt's input limit. Its comparison ignores any further bytes.
const maxPasswordBytes = 72

// NormalizeEmail returns the trimmed, lowercase form in which addresses are stored.
func NormalizeEmail(email string) (string, error) {
	normalized := strings.ToLower(strings.TrimSpace(email))
	parsed, err := mail.ParseAddress(normalized)
	if err != nil || parsed.Address != normalized {
		return "", problem.NewInvalidField("email", "must be an address such as name@example.com")
	}
	return normalized, nil
}

func checkPasswordLength(field, password string) error {
	if len(password) > maxPasswordBytes {
		return problem.NewInvalidField(field, "must have at most %d bytes, got %d", maxPasswordBytes, len(password))
	}
	return nil
}

func (s *Service) hashPassword(password string) ([]byte, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.BcryptCost)
	if err != nil {
		return nil, fmt.Errorf("hash password: %w", err)
	}
	return hash, nil
}
