package token_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tercet/internal/convert"
	"tercet/internal/token"
)

func newSigner(t *testing.T, secretCharacters ...string) *token.Signer {
	t.Helper()
	secrets := convert.Slice(secretCharacters, func(character string) string { return strings.Repeat(character, 32) })
	signer, err := token.NewSigner(secrets, time.Now)
	require.NoError(t, err)
	return signer
}

func TestTokenIsValidWhileItsSecretIsListed(t *testing.T) {
	t.Parallel()
	signed, err := newSigner(t, "a").Sign(token.Claims{Audience: "access", ExpiresAt: time.Now().Add(time.Hour)})
	require.NoError(t, err)

	_, err = newSigner(t, "b", "a").Verify(signed, "access")
	require.NoError(t, err)
	_, err = newSigner(t, "b").Verify(signed, "access")
	require.Error(t, err)
}

func TestShortSecretIsRejected(t *testing.T) {
	t.Parallel()
	_, err := token.NewSigner([]string{"short"}, time.Now)

	require.EqualError(t, err, "TOKEN_SECRETS[0] must have at least 32 bytes, got 5")
}

func TestVerifiedTokenStillExpires(t *testing.T) {
	t.Parallel()
	now := time.Date(2026, 10, 26, 12, 0, 0, 0, time.UTC)
	signer, err := token.NewSigner([]string{strings.Repeat("a", 32)}, func() time.Time { return now })
	require.NoError(t, err)
	signed, err := signer.Sign(token.Claims{Audience: "access", ExpiresAt: now.Add(time.Minute)})
	require.NoError(t, err)
	_, err = signer.Verify(signed, "access")
	require.NoError(t, err)

	now = now.Add(time.Minute)

	_, err = signer.Verify(signed, "access")
	require.ErrorContains(t, err, "expired")
}

func TestVerifiedTokenServesNoOtherAudience(t *testing.T) {
	t.Parallel()
	signer := newSigner(t, "a")
	signed, err := signer.Sign(token.Claims{Audience: "access", ExpiresAt: time.Now().Add(time.Hour)})
	require.NoError(t, err)
	_, err = signer.Verify(signed, "access")
	require.NoError(t, err)

	_, err = signer.Verify(signed, "refresh")

	require.ErrorContains(t, err, "audience")
}
