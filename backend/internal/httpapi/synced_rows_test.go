package httpapi_test

import (
	"encoding/json"
	"reflect"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// A sync page comes from synced_rows, while the rules read each row's own table.
func TestSyncPageEqualsTheTables(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	page := f.Ana.Sync(f.Home)

	for field, syncedList := range reflect.ValueOf(*page).Fields() {
		if field.Type.Kind() != reflect.Slice {
			continue
		}
		storedList := reflect.New(field.Type)
		require.NoError(t, f.App.DB.Find(storedList.Interface(), "home_id = ?", f.Home.ID).Error)
		assert.ElementsMatch(t, encodeRows(t, storedList.Elem()), encodeRows(t, syncedList), field.Name)
	}
}

func encodeRows(t *testing.T, list reflect.Value) []string {
	var objects []string
	for _, row := range list.Seq2() {
		object, err := json.Marshal(row.Interface())
		require.NoError(t, err)
		objects = append(objects, string(object))
	}
	return objects
}
