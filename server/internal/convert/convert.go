// Package convert maps between database rows and API models.
package convert

import (
	"math"
)

// Slice applies convertItem to every item. The result is never nil, so it encodes as a JSON array.
func Slice[From, To any](items []From, convertItem func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convertItem(item)
	}
	return converted
}

// Strings converts between slices of string types, such as an enum list and a text array.
func Strings[To, From ~string](items []From) []To {
	return Slice(items, func(item From) To { return To(item) })
}

// OptionalStrings converts an optional enum list to a text array that is NULL when it is absent.
func OptionalStrings[From ~string](items *[]From) []string {
	if items == nil {
		return nil
	}
	return Strings[string](*items)
}

// ValueOrZero dereferences an optional field.
func ValueOrZero[T any](pointer *T) T {
	if pointer == nil {
		var zero T
		return zero
	}
	return *pointer
}

// TrySlice is Slice for a conversion that can fail. It stops at the first error.
func TrySlice[From, To any](items []From, convertItem func(From) (To, error)) (converted []To, err error) {
	converted = make([]To, len(items))
	for index, item := range items {
		if converted[index], err = convertItem(item); err != nil {
			return nil, err
		}
	}
	return converted, nil
}

// OmitZero returns an optional field that is absent when value is the zero value.
func OmitZero[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}

// RoundWithin rounds an optional measurement, and drops one that is outside minimum to maximum.
func RoundWithin(value *float64, minimum, maximum float64) *int {
	if value == nil || *value < minimum || *value > maximum {
		return nil
	}
	return new(int(math.Round(*value)))
}

// KilogramsPerPound is exact by definition.
const KilogramsPerPound = 0.45359237
