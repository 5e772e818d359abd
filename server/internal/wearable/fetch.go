package wearable

import (
	"context"
	"errors"
	"fmt"
	"time"

	"golang.org/x/sync/semaphore"

	"tercet/internal/calendar"
	"tercet/internal/postgres/db"
)

const (
	// fetchTimeout leaves a request the time to record that the provider did not respond.
	fetchTimeout              = 15 * time.Second
	maxConcurrentRefreshCount = 2
)

// refreshSemaphore keeps a slow provider from exhausting the pool, since a refresh holds a connection.
var refreshSemaphore = semaphore.NewWeighted(maxConcurrentRefreshCount)

// fetchRecords reads the link's data, and refreshes its token once if the provider rejects it.
func (s *Service) fetchRecords(ctx context.Context, key linkKey, firstDate, lastDate calendar.Date) (Records, error) {
	ctx, cancel := context.WithTimeout(ctx, fetchTimeout)
	defer cancel()
	var rejectedAccessToken string
	for range 2 {
		accessToken, err := s.loadAccessToken(ctx, key, rejectedAccessToken)
		if err != nil {
			return Records{}, err
		}
		records, err := s.Providers[key.Provider].FetchRecords(ctx, accessToken, firstDate, lastDate)
		if !errors.Is(err, ErrAccessTokenRejected) {
			return records, err
		}
		rejectedAccessToken = accessToken
	}
	return Records{}, ErrAccessDenied
}

// loadAccessToken refreshes the stored token, under the link's row lock, if it still is
// rejectedAccessToken. It always encrypts the token again, which moves it to the current key.
func (s *Service) loadAccessToken(ctx context.Context, key linkKey, rejectedAccessToken string) (string, error) {
	if rejectedAccessToken != "" {
		if err := refreshSemaphore.Acquire(ctx, 1); err != nil {
			return "", fmt.Errorf("wait for other refreshes: %w", err)
		}
		defer refreshSemaphore.Release(1)
	}
	// A refresh can invalidate the old pair, so a canceled request must still commit the new one.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), fetchTimeout)
	defer cancel()
	var current Token
	err := s.Store.RunTransaction(ctx, func(queries *db.Queries) error {
		encrypted, err := queries.LockWearableToken(ctx, db.LockWearableTokenParams(key))
		if err != nil {
			return fmt.Errorf("lock token: %w", err)
		}
		if current, err = s.Cipher.decryptToken(key, encrypted); err != nil {
			return err
		}
		if current.AccessToken == rejectedAccessToken {
			if current, err = s.Providers[key.Provider].RefreshToken(ctx, current); err != nil {
				return fmt.Errorf("refresh token: %w", err)
			}
		}
		return queries.UpdateWearableToken(ctx, db.UpdateWearableTokenParams{
			UserID: key.UserID, Provider: key.Provider, EncryptedToken: s.Cipher.encryptToken(key, current),
		})
	})
	return current.AccessToken, err
}
