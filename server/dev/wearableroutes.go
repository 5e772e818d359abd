package main

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"

	"github.com/google/uuid"

	"tercet/dev/fake"
	"tercet/internal/account"
	"tercet/internal/adapter/oauthprovider"
	"tercet/internal/api"
	"tercet/internal/calendar"
	"tercet/internal/wearable"
)

const authorizationPath = "/dev/wearable/authorize"

// redirectAuthorization is the provider's consent page. It approves at once.
func (r routes) redirectAuthorization(writer http.ResponseWriter, request *http.Request) error {
	redirectURL, err := r.grantConsent(request.Context(), request.URL.String())
	if err == nil {
		http.Redirect(writer, request, redirectURL, http.StatusFound)
	}
	return err
}

func (r routes) approveAuthorization(writer http.ResponseWriter, request *http.Request) (err error) {
	var authorization api.WearableAuthorization
	if err := json.NewDecoder(request.Body).Decode(&authorization); err != nil {
		return err
	}
	if authorization.RedirectURL, err = r.grantConsent(request.Context(), authorization.AuthorizationURL); err == nil {
		writeJSON(writer, authorization)
	}
	return err
}

// grantConsent approves for the member who started the authorization, since the fake provider has no sign-in.
func (r routes) grantConsent(ctx context.Context, authorizationURL string) (redirectURL string, err error) {
	parsedURL, err := url.Parse(authorizationURL)
	if err != nil {
		return "", err
	}
	var userID uuid.UUID
	row := r.application.Store.Pool.QueryRow(ctx, "SELECT user_id FROM wearable_authorizations WHERE state = $1", parsedURL.Query().Get("state"))
	if err := row.Scan(&userID); err != nil {
		return "", fmt.Errorf("find the authorization of state: %w", err)
	}
	result, err := r.wearableProvider.ApproveAuthorization(userID, authorizationURL)
	return wearable.RedirectURL + "?" + url.Values{"code": {result.Code}, "state": {result.State}}.Encode(), err
}

func (r routes) setTodaysRecovery(writer http.ResponseWriter, request *http.Request) error {
	var sleep oauthprovider.SleepRecord
	if err := json.NewDecoder(request.Body).Decode(&sleep); err != nil {
		return err
	}
	return r.updateAndSync(writer, request, func(state *fake.WearableAccount, localDate calendar.Date) {
		sleep.Date = localDate
		state.SleepsByDate[localDate] = []oauthprovider.SleepRecord{sleep}
	})
}

func (r routes) invalidateWearableToken(writer http.ResponseWriter, request *http.Request) error {
	return r.updateAndSync(writer, request, func(state *fake.WearableAccount, _ calendar.Date) { state.IsRevoked = true })
}

// updateAndSync changes the member's account at the provider, syncs a connected link without the
// sync throttle, and responds with the link.
func (r routes) updateAndSync(writer http.ResponseWriter, request *http.Request, update func(*fake.WearableAccount, calendar.Date)) error {
	ctx, store := request.Context(), r.application.Store
	userID, err := uuid.Parse(request.PathValue("id"))
	if err != nil {
		return err
	}
	owner, err := account.GetMember(ctx, store, userID)
	if err != nil {
		return err
	}
	r.wearableProvider.AccessAccount(userID, func(state *fake.WearableAccount) { update(state, owner.Zones.DateAt(store.Now())) })
	if _, err := store.Pool.Exec(ctx, "UPDATE wearable_links SET sync_allowed_at = 'epoch' WHERE user_id = $1", userID); err != nil {
		return err
	}
	link, err := r.application.Wearables.SyncLink(ctx, owner, oauthprovider.ID)
	if err == nil {
		writeJSON(writer, link)
	}
	return err
}
