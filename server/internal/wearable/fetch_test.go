package wearable_test

import (
	"context"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"

	"tercet/internal/adapter/oauthprovider"
	"tercet/internal/api"
	"tercet/internal/apitest"
	"tercet/internal/calendar"
	"tercet/internal/wearable"
)

// blockingProvider rejects every access token, and blocks every refresh until unblocked closes.
type blockingProvider struct {
	wearable.Provider
	unblocked                chan struct{}
	fetchCount, refreshCount atomic.Int32
}

func (p *blockingProvider) FetchRecords(context.Context, string, calendar.Date, calendar.Date) (wearable.Records, error) {
	p.fetchCount.Add(1)
	return wearable.Records{}, wearable.ErrAccessTokenRejected
}

func (p *blockingProvider) RefreshToken(context.Context, wearable.Token) (wearable.Token, error) {
	p.refreshCount.Add(1)
	<-p.unblocked
	return wearable.Token{}, wearable.ErrAccessDenied
}

// This test is not parallel, because it blocks every refresh of the process.
func TestBlockedRefreshesDoNotExhaustThePool(t *testing.T) {
	server := apitest.NewServer(t)
	provider := &blockingProvider{Provider: server.Wearables.Providers[oauthprovider.ID], unblocked: make(chan struct{})}
	server.Wearables.Providers[oauthprovider.ID] = provider
	var requests sync.WaitGroup
	defer requests.Wait()
	defer close(provider.unblocked)
	poolSize := server.Database.Pool.Config().MaxConns

	for range poolSize {
		owner := server.CreateMemberInTier(api.TierAligned)
		approval := owner.ApproveWearable()
		requests.Go(func() { owner.Send(http.MethodPut, linkPath, approval) })
	}
	apitest.WaitUntil(t, func() bool { return provider.fetchCount.Load() == poolSize })

	server.Send(http.MethodGet, "/readyz", nil).RequireStatus(http.StatusOK)
	assert.LessOrEqual(t, provider.refreshCount.Load(), int32(2))
}
