// Package seed fills a development database with members and their history.
package seed

import (
	"context"
	"encoding/json"
	"fmt"
	"os"

	"golang.org/x/crypto/bcrypt"

	"tercet/internal/account"
	"tercet/internal/api"
	"tercet/internal/member"
	"tercet/internal/postgres/db"
	"tercet/internal/record"
)

// Account is an entry of dev/accounts.json.
type Account struct {
	Key string `json:"key"`
	api.Credentials
	account.Access
	// Profile overrides defaultProfile. Without it, the member has not been through onboarding.
	Profile *api.UserPatch `json:"profile"`
}

var defaultProfile = api.UserPatch{
	DisplayName: new("Maya"),
	Goals:       &api.Goals{api.GoalMuscle, api.GoalCalm},
	Experience:  new(api.ExperienceIntermediate),
	WeightUnit:  new(api.WeightUnitKg),
	IsOnboarded: new(true),
	Equipment: &api.EquipmentList{
		api.EquipmentBarbell, api.EquipmentRack, api.EquipmentBench, api.EquipmentDumbbell, api.EquipmentKettlebell,
		api.EquipmentCable, api.EquipmentMachine, api.EquipmentPullUpBar, api.EquipmentDipBars, api.EquipmentBand,
		api.EquipmentMedicineBall, api.EquipmentBox, api.EquipmentJumpRope, api.EquipmentFoamRoller, api.EquipmentRower,
		api.EquipmentBike, api.EquipmentTreadmill, api.EquipmentStairClimber, api.EquipmentSled, api.EquipmentBattleRopes,
	},
}

// ReadAccounts reads the accounts file at path.
func ReadAccounts(path string) ([]Account, error) {
	encoded, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	var accounts []Account
	if err := json.Unmarshal(encoded, &accounts); err != nil {
		return nil, fmt.Errorf("decode %s: %w", path, err)
	}
	return accounts, nil
}

// CreateMember creates a verified account that signed up at store's current time.
func CreateMember(ctx context.Context, store *record.Store, definition Account, bcryptCost int) (api.User, error) {
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(definition.Password), bcryptCost)
	if err != nil {
		return api.User{}, fmt.Errorf("hash password: %w", err)
	}
	row, err := store.CreateUser(ctx, db.CreateUserParams{Email: definition.Email, PasswordHash: passwordHash, CreatedAt: store.Now()})
	if err != nil {
		return api.User{}, fmt.Errorf("create user %s: %w", definition.Email, err)
	}
	if definition.Profile != nil {
		for _, patch := range []api.UserPatch{defaultProfile, *definition.Profile} {
			if _, err := account.UpdateUser(ctx, store, member.Member{ID: row.ID}, nil, patch); err != nil {
				return api.User{}, err
			}
		}
	}
	return account.UpdateAccess(ctx, store, row.ID, definition.Access)
}
