package httpapi

// ConvertSlice applies convert to each item. The result is never nil, so it encodes as [].
func ConvertSlice[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}

// EnsureSlice replaces a nil slice with an empty one, which encodes as [] instead of null.
func EnsureSlice[S ~[]T, T any](items S) S {
	if items == nil {
		return S{}
	}
	return items
}

// EnsureMap replaces a nil map with an empty one, which encodes as {} instead of null.
func EnsureMap[M ~map[K]V, K comparable, V any](entries M) M {
	if entries == nil {
		return M{}
	}
	return entries
}
