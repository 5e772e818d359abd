package wearable

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/hkdf"
	"crypto/sha256"
	"errors"
	"fmt"
	"strings"

	"tercet/internal/convert"
)

const keyBytes = 32

// TokenCipher encrypts with AES-GCM under its first key and decrypts with any, which allows key
// rotation. A ciphertext is valid for its own link only.
type TokenCipher struct {
	aeads []cipher.AEAD
}

// NewTokenCipher requires at least one secret, each of at least 32 bytes.
func NewTokenCipher(secrets []string) (*TokenCipher, error) {
	if len(secrets) == 0 {
		return nil, errors.New("WEARABLE_TOKEN_KEYS must hold at least one key when a wearable provider is configured")
	}
	aeads, err := convert.TrySlice(secrets, newAEAD)
	return &TokenCipher{aeads: aeads}, err
}

func newAEAD(secret string) (cipher.AEAD, error) {
	if len(secret) < keyBytes {
		return nil, fmt.Errorf("each key in WEARABLE_TOKEN_KEYS must have at least %d bytes, got %d", keyBytes, len(secret))
	}
	key, err := hkdf.Key(sha256.New, []byte(secret), nil, "wearable token", keyBytes)
	if err != nil {
		return nil, err
	}
	block, err := aes.NewCipher(key)
	if err != nil {
		return nil, err
	}
	return cipher.NewGCMWithRandomNonce(block)
}

func (c *TokenCipher) encryptToken(key linkKey, plain Token) []byte {
	// An OAuth 2.0 token never holds a line break.
	return c.aeads[0].Seal(nil, nil, []byte(plain.AccessToken+"\n"+plain.RefreshToken), toAdditionalData(key))
}

func (c *TokenCipher) decryptToken(key linkKey, encrypted []byte) (Token, error) {
	for _, aead := range c.aeads {
		if plain, err := aead.Open(nil, nil, encrypted, toAdditionalData(key)); err == nil {
			accessToken, refreshToken, _ := strings.Cut(string(plain), "\n")
			return Token{AccessToken: accessToken, RefreshToken: refreshToken}, nil
		}
	}
	return Token{}, errors.New("no key in WEARABLE_TOKEN_KEYS decrypts the token")
}

func toAdditionalData(key linkKey) []byte {
	return []byte(key.UserID.String() + key.Provider)
}
