package workout

import (
	"bytes"
	"cmp"
	"maps"
	"reflect"
	"slices"

	"github.com/google/uuid"

	"tercet/internal/api"
	"tercet/internal/postgres/db"
	"tercet/internal/problem"
)

func (d *draft) addRemovedSetIDs(setIDs []uuid.UUID) error {
	d.RemovedSetIds = append(d.RemovedSetIds, setIDs...)
	slices.SortFunc(d.RemovedSetIds, compareIDs)
	d.RemovedSetIds = slices.Compact(d.RemovedSetIds)
	if len(d.RemovedSetIds) > maxRemovedSetCount {
		return problem.NewInvalidField("removedSetIds", "must total at most %d per workout, got %d", maxRemovedSetCount, len(d.RemovedSetIds))
	}
	return nil
}

// mergeSets applies inputSets by id, drops the removed sets, and returns the sets to write.
func (d *draft) mergeSets(inputSets []api.WorkoutSet) ([]db.WorkoutSet, error) {
	storedSets := make(map[uuid.UUID]db.WorkoutSet, len(d.sets))
	for _, set := range d.sets {
		storedSets[set.ID] = set
	}
	mergedSets := maps.Clone(storedSets)
	for _, set := range inputSets {
		mergedSets[set.ID] = toSetRow(d.ID, set)
	}
	if d.editedSetIDs != nil {
		d.preserveLoggedSets(storedSets, mergedSets)
	}
	for _, setID := range d.RemovedSetIds {
		delete(mergedSets, setID)
	}
	if len(mergedSets) > MaxSetCount {
		return nil, problem.NewInvalidField("sets", "must total at most %d per workout, got %d", MaxSetCount, len(mergedSets))
	}
	d.sets = slices.SortedFunc(maps.Values(mergedSets), func(left, right db.WorkoutSet) int {
		return cmp.Or(cmp.Compare(left.SetOrder, right.SetOrder), compareIDs(left.ID, right.ID))
	})
	isUnchanged := func(set db.WorkoutSet) bool { return reflect.DeepEqual(set, storedSets[set.ID]) }
	return slices.DeleteFunc(slices.Clone(d.sets), isUnchanged), nil
}

// preserveLoggedSets undoes what a device's stale copy did to the sets that another device logged,
// whichever write arrives first.
func (d *draft) preserveLoggedSets(storedSets, mergedSets map[uuid.UUID]db.WorkoutSet) {
	for setID, merged := range mergedSets {
		stored, isStored := storedSets[setID]
		if isStored && (stored.Done || merged.Done) && !slices.Contains(*d.editedSetIDs, setID) {
			merged.Done, merged.WeightKg, merged.Reps, merged.DurationSec = stored.Done, stored.WeightKg, stored.Reps, stored.DurationSec
			mergedSets[setID] = merged
		}
	}
	d.RemovedSetIds = slices.DeleteFunc(d.RemovedSetIds, func(setID uuid.UUID) bool {
		stored, isStored := storedSets[setID]
		isRemovedAsOpen := stored.Done && !slices.Contains(*d.editedSetIDs, setID)
		isLoggedAfterRemoval := !isStored && mergedSets[setID].Done && slices.Contains(*d.editedSetIDs, setID)
		return isRemovedAsOpen || isLoggedAfterRemoval
	})
}

func compareIDs(left, right uuid.UUID) int {
	return bytes.Compare(left[:], right[:])
}
