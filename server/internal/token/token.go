// Package token signs and verifies the server's JSON Web Tokens.
package token

import (
	"crypto/hmac"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	lru "github.com/hashicorp/golang-lru/v2"
)

const (
	minSecretBytes = 32
	// verifiedTokenCapacity bounds the cache at about 2 MiB.
	verifiedTokenCapacity = 4096
)

// Claims is the content of a token.
type Claims struct {
	// Audience names the token's purpose. A token is valid for that purpose only.
	Audience  string
	Subject   string
	ExpiresAt time.Time
	// Generation orders the refresh tokens of a session.
	Generation int64
}

type jwtClaims struct {
	jwt.RegisteredClaims
	Generation int64 `json:"gen,omitempty"`
}

// Signer signs with its first secret and verifies with any of them, which allows key rotation.
type Signer struct {
	signingKey       []byte
	verificationKeys jwt.VerificationKeySet
	// verifiedClaims is keyed by the whole signed token, which a phone repeats with each request.
	verifiedClaims *lru.Cache[string, Claims]
	now            func() time.Time
}

// NewSigner requires at least one secret, each of at least 32 bytes.
func NewSigner(secrets []string, now func() time.Time) (*Signer, error) {
	if len(secrets) == 0 {
		return nil, errors.New("TOKEN_SECRETS must hold at least one secret")
	}
	verifiedClaims, err := lru.New[string, Claims](verifiedTokenCapacity)
	if err != nil {
		return nil, fmt.Errorf("create token cache: %w", err)
	}
	signer := &Signer{signingKey: []byte(secrets[0]), verifiedClaims: verifiedClaims, now: now}
	for index, secret := range secrets {
		if len(secret) < minSecretBytes {
			return nil, fmt.Errorf("TOKEN_SECRETS[%d] must have at least %d bytes, got %d", index, minSecretBytes, len(secret))
		}
		signer.verificationKeys.Keys = append(signer.verificationKeys.Keys, []byte(secret))
	}
	return signer, nil
}

// Sign returns the token for claims.
func (s *Signer) Sign(claims Claims) (string, error) {
	signed, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwtClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			Audience:  jwt.ClaimStrings{claims.Audience},
			Subject:   claims.Subject,
			ExpiresAt: jwt.NewNumericDate(claims.ExpiresAt),
		},
		Generation: claims.Generation,
	}).SignedString(s.signingKey)
	if err != nil {
		return "", fmt.Errorf("sign %s token: %w", claims.Audience, err)
	}
	return signed, nil
}

// Verify returns the claims of an unexpired token that was signed for audience.
func (s *Signer) Verify(signed, audience string) (Claims, error) {
	claims, isCached := s.verifiedClaims.Get(signed)
	if isCached && claims.Audience == audience && s.now().Before(claims.ExpiresAt) {
		return claims, nil
	}
	claims, err := s.parseToken(signed, audience)
	if err == nil {
		s.verifiedClaims.Add(signed, claims)
	}
	return claims, err
}

func (s *Signer) parseToken(signed, audience string) (Claims, error) {
	var claims jwtClaims
	_, err := jwt.ParseWithClaims(signed, &claims,
		func(*jwt.Token) (any, error) { return s.verificationKeys, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithAudience(audience),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.now),
	)
	if err != nil {
		return Claims{}, fmt.Errorf("verify %s token: %w", audience, err)
	}
	return Claims{
		Audience: audience, Subject: claims.Subject, ExpiresAt: claims.ExpiresAt.Time, Generation: claims.Generation,
	}, nil
}

// HashCode returns a keyed hash of a short code, which a database dump alone cannot reverse.
func (s *Signer) HashCode(code string) []byte {
	mac := hmac.New(sha256.New, s.signingKey)
	mac.Write([]byte(code))
	return mac.Sum(nil)
}
