package domain

import "github.com/oapi-codegen/nullable"

// ApplyField overwrites *field with *value if the patch carried a value.
func ApplyField[T any](field, value *T) {
	if value != nil {
		*field = *value
	}
}

// ApplyNullableField is ApplyField for a property that an explicit null clears.
func ApplyNullableField[T any](field **T, value nullable.Nullable[T]) {
	switch {
	case value.IsNull():
		*field = nil
	case value.IsSpecified():
		*field = new(value.MustGet())
	}
}
