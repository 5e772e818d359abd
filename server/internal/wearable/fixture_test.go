package wearable_test

import (
	"net/http"
	"testing"
	"time"

	"tercet/dev/fake"
	"tercet/internal/adapter/oauthprovider"
	"tercet/internal/api"
	"tercet/internal/apitest"
)

const linkPath = "/wearable-links/oauth"

// fixture is a member in the aligned tier on a server with the fake provider.
type fixture struct {
	*apitest.Server
	owner *apitest.Member
	t     *testing.T
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := apitest.NewServer(t)
	return fixture{Server: server, owner: server.CreateMemberInTier(api.TierAligned), t: t}
}

func newConnectedFixture(t *testing.T) fixture {
	t.Helper()
	f := newFixture(t)
	f.connectLink()
	return f
}

func (f fixture) connectLink() api.WearableLink {
	return apitest.Decode[api.WearableLink](f.owner.Send(http.MethodPut, linkPath, f.owner.ApproveWearable()))
}

func (f fixture) getLink() api.WearableLink {
	return apitest.Decode[api.WearableLinks](f.owner.Send(http.MethodGet, "/wearable-links", nil))[0]
}

func (f fixture) syncLinkAfter(duration time.Duration) api.WearableLink {
	f.Clock.Advance(duration)
	return apitest.Decode[api.WearableLink](f.owner.Send(http.MethodPost, linkPath+"/sync", nil))
}

func (f fixture) isSyncedNow() bool {
	return f.getLink().LastSyncAt.Equal(f.Clock.Now())
}

func (f fixture) accessAccount(access func(*fake.WearableAccount)) {
	f.WearableProvider.AccessAccount(f.owner.User.ID, access)
}

func (f fixture) setTodaysSleeps(sleeps ...oauthprovider.SleepRecord) {
	for index := range sleeps {
		sleeps[index].Date = apitest.StartDate
	}
	f.accessAccount(func(state *fake.WearableAccount) { state.SleepsByDate[apitest.StartDate] = sleeps })
}
