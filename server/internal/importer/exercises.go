package importer

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"

	"tercet/internal/api"
	"tercet/internal/catalog"
	"tercet/internal/convert"
	"tercet/internal/postgres/db"
	"tercet/internal/words"
	"tercet/internal/workoutcsv"
)

const maxNameLength = 80

// assistedPattern matches the word for an assisted lift in the languages of workoutcsv's months.
var assistedPattern = regexp.MustCompile(`(?i)\bass?ist|unterstützt|geassisteerd`)

// exerciseResolver maps the names in a file to catalog exercises and to the member's own.
type exerciseResolver struct {
	ownerID      uuid.UUID
	catalogByKey map[string]*api.Exercise
	// catalogByName caches the lookups in catalogByKey, including the failed ones.
	catalogByName map[string]*api.Exercise
	// customByName and loadTypeByName are keyed by the lowercase name.
	customByName   map[string]*api.Exercise
	loadTypeByName map[string]api.LoadType
	storedRows     []db.CustomExercise
	// addedRows are the custom exercises to create, or to take out of the archive.
	addedRows []db.CustomExercise
}

func newExerciseResolver(content *catalog.Catalog, ownerID uuid.UUID, storedRows []db.CustomExercise, file workoutcsv.File) *exerciseResolver {
	r := &exerciseResolver{
		ownerID:        ownerID,
		catalogByKey:   map[string]*api.Exercise{},
		catalogByName:  map[string]*api.Exercise{},
		customByName:   map[string]*api.Exercise{},
		loadTypeByName: inferLoadTypes(file),
		storedRows:     storedRows,
	}
	for index, exercise := range content.Exercises {
		for _, name := range append([]string{exercise.Name}, content.AliasesByExerciseID[exercise.ID]...) {
			r.catalogByKey[computeCatalogKey(name)] = &content.Exercises[index]
		}
	}
	return r
}

// computeCatalogKey ignores word order, so "Bench Press (Dumbbell)" is "Dumbbell bench press". Every
// word counts, so a variation never matches its parent lift.
func computeCatalogKey(name string) string {
	return strings.Join(slices.Sorted(slices.Values(words.SplitSingular(name))), " ")
}

func (r *exerciseResolver) resolveExercise(set workoutcsv.Set) *api.Exercise {
	match, isCached := r.catalogByName[set.ExerciseName]
	if !isCached {
		match = r.catalogByKey[computeCatalogKey(set.ExerciseName)]
		r.catalogByName[set.ExerciseName] = match
	}
	// A timed exercise cannot show a set that has only reps.
	if match != nil && (match.LoadType != api.LoadTypeTimed || set.DurationSec > 0) {
		return match
	}
	lowercaseName := strings.ToLower(set.ExerciseName)
	if r.customByName[lowercaseName] == nil {
		row := r.resolveCustomRow(set.ExerciseName)
		r.customByName[lowercaseName] = &api.Exercise{
			ID: row.ID.String(), Muscles: convert.Strings[api.Muscle](row.Muscles), Mode: api.ExerciseMode(row.Mode), LoadType: api.LoadType(row.LoadType),
		}
	}
	return r.customByName[lowercaseName]
}

func (r *exerciseResolver) resolveCustomRow(name string) db.CustomExercise {
	// The id follows from the name, so a later file still finds an exercise that the member renamed.
	derivedID := uuid.NewSHA1(r.ownerID, []byte(strings.ToLower(name)))
	for _, row := range r.storedRows {
		if row.ID == derivedID || strings.EqualFold(row.Name, name) {
			if row.IsArchived {
				r.addedRows = append(r.addedRows, row)
			}
			return row
		}
	}
	row := db.CustomExercise{
		ID:              derivedID,
		Name:            convert.Truncate(name, maxNameLength),
		Muscles:         []string{},
		Mode:            string(api.ExerciseModeStrength),
		Equipment:       []string{},
		LoadsParts:      []string{},
		MovementPattern: string(api.MovementPatternConditioning),
		LoadType:        string(r.loadTypeByName[strings.ToLower(name)]),
	}
	r.addedRows = append(r.addedRows, row)
	return row
}

// inferLoadTypes returns the load type that can show all sets of each lowercase name.
func inferLoadTypes(file workoutcsv.File) map[string]api.LoadType {
	loadTypeByName := map[string]api.LoadType{}
	for _, parsed := range file.Workouts {
		for _, set := range parsed.Sets {
			switch name := strings.ToLower(set.ExerciseName); {
			case set.Reps == 0:
				loadTypeByName[name] = cmp.Or(loadTypeByName[name], api.LoadTypeTimed)
			case set.WeightKg > 0:
				loadTypeByName[name] = api.LoadTypeExternal
			case loadTypeByName[name] != api.LoadTypeExternal:
				loadTypeByName[name] = api.LoadTypeBodyweight
			}
		}
	}
	for name, loadType := range loadTypeByName {
		if loadType == api.LoadTypeExternal && assistedPattern.MatchString(name) {
			loadTypeByName[name] = api.LoadTypeAssisted
		}
	}
	return loadTypeByName
}
