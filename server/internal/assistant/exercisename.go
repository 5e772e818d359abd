package assistant

import (
	"context"
	"slices"

	"tercet/internal/api"
	"tercet/internal/convert"
	"tercet/internal/postgres/db"
	"tercet/internal/words"
)

// expansionByShortName lists the short forms by which lifters name an exercise.
var expansionByShortName = map[string]string{
	"bench": "bench press", "benched": "bench press", "benching": "bench press",
	"squat": "back squat", "squatted": "back squat", "squatting": "back squat",
	"deadlifted": "deadlift", "deadlifting": "deadlift", "dl": "deadlift", "rdl": "romanian deadlift",
	"ohp": "overhead press", "military": "overhead", "pulldown": "lat pulldown", "pushdown": "triceps pushdown",
	"pullup": "pull up", "chinup": "chin up", "pushup": "push up", "db": "dumbbell", "bb": "barbell",
}

type namedExercise struct{ id, name string }

// listExercises returns the member's own exercises and then the catalog's.
func (q inquiry) listExercises(ctx context.Context) ([]namedExercise, error) {
	rows, err := q.Store.ListCustomExercises(ctx, q.owner.ID)
	return slices.Concat(
		convert.Slice(rows, func(row db.CustomExercise) namedExercise { return namedExercise{row.ID.String(), row.Name} }),
		convert.Slice(q.Catalog.Exercises, func(exercise api.Exercise) namedExercise { return namedExercise{exercise.ID, exercise.Name} }),
	), err
}

// findExercise returns the longest name whose words are all in text. Failing that, a word such as
// "curl" selects the first of records whose name ends with it.
func findExercise(text string, exercises []namedExercise, records []api.PersonalRecord) (match namedExercise, isFound bool) {
	// A word in text outweighs one that a short form implies, so "front squat" is not the back squat.
	const explicitWeight, impliedWeight = 3, 2
	weightByWord := map[string]int{}
	for _, word := range words.SplitSingular(text) {
		for _, impliedWord := range words.SplitSingular(expansionByShortName[word]) {
			weightByWord[impliedWord] = max(weightByWord[impliedWord], impliedWeight)
		}
		weightByWord[word] = explicitWeight
	}

	bestScore := 0
	for _, exercise := range exercises {
		if score := scoreName(exercise.name, weightByWord); score > bestScore {
			match, bestScore = exercise, score
		}
	}
	if bestScore > 0 {
		return match, true
	}
	for _, best := range records {
		exercise := getExercise(exercises, best.ExerciseID)
		if nameWords := words.SplitSingular(exercise.name); len(nameWords) > 0 && weightByWord[nameWords[len(nameWords)-1]] > 0 {
			return exercise, true
		}
	}
	return namedExercise{}, false
}

// scoreName sums the weights of name's words, and is 0 when any of them has none.
func scoreName(name string, weightByWord map[string]int) (score int) {
	for _, word := range words.SplitSingular(name) {
		if weightByWord[word] == 0 {
			return 0
		}
		score += weightByWord[word]
	}
	return score
}

func getExercise(exercises []namedExercise, exerciseID string) namedExercise {
	for _, exercise := range exercises {
		if exercise.id == exerciseID {
			return exercise
		}
	}
	return namedExercise{id: exerciseID}
}
