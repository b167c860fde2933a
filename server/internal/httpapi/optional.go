package httpapi

import "time"

// getValue returns the value of an optional request field, or its zero value.
func getValue[T any](pointer *T) T {
	if pointer == nil {
		var zero T
		return zero
	}
	return *pointer
}

// omitZero returns an optional response field that is absent for the zero value.
func omitZero[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}

func convertToUTC(instant *time.Time) *time.Time {
	if instant == nil {
		return nil
	}
	return new(instant.UTC())
}

// mapItems converts each item. The result is never nil, so it is encoded as a JSON array.
func mapItems[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}
