package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hallway/backend/dev/apitest"
	"hallway/backend/internal/access"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

// ownedRow is a row that Ben created in one of the collections.
type ownedRow struct {
	*apitest.Household
	path string
	// created is the response to the write that created the row.
	created *database.ChangeSet
	// createAnother posts the same row with a new id.
	createAnother func() *apitest.Response
}

// runForOwnedRows runs check in a new household for each of collections.
func runForOwnedRows(t *testing.T, collections []string, check func(*testing.T, ownedRow)) {
	for _, collection := range collections {
		t.Run(collection, func(t *testing.T) {
			t.Parallel()
			h := apitest.NewHousehold(t)
			expense := apitest.NewExpense(h.Ben, 3000, h.Ana, h.Ben)
			input := map[string]apitest.Object{
				"chores":         {"title": "Bins", "difficulty": 1, "dueAt": "2027-01-12T09:00", "rotation": apitest.GetIDs(h.Ana, h.Ben)},
				"absences":       {"userId": h.Ben.ID, "startDate": "2027-02-01", "endDate": "2027-02-07"},
				"expenses":       expense,
				"expense-series": apitest.Merge(expense, apitest.Object{"repeatRule": "monthly"}),
				"settlements":    apitest.NewSettlement(h.Ben, h.Cleo, 100),
				"events":         {"title": "Party", "type": "event", "startAt": "2027-02-06", "endAt": "2027-02-06", "allDay": true},
				"shopping-items": {"name": "Milk"},
				"announcements":  {"body": "Plumber at 9"},
			}[collection]
			createPath := h.Home.Path(collection)
			if collection == "expense-series" {
				createPath = h.Home.Path("expenses")
			}
			create := func(id uuid.UUID) *apitest.Response {
				return h.Ben.Post(createPath, apitest.Merge(input, apitest.Object{"id": id}))
			}
			id := uuid.New()
			check(t, ownedRow{
				Household:     h,
				path:          h.Home.Path(collection, id),
				created:       create(id).RequireChanges(),
				createAnother: func() *apitest.Response { return create(uuid.New()) },
			})
		})
	}
}

func listEditableCollections() []string {
	return []string{"chores", "expenses", "expense-series", "events"}
}

func listDeletableCollections() []string {
	return append(listEditableCollections(), "absences", "settlements", "shopping-items", "announcements")
}

func assertRowChanged(t *testing.T, response *apitest.Response) {
	t.Helper()
	changes := response.RequireChanges()
	assert.Greater(t, changes.ToVersion, changes.FromVersion)
}

func TestOwnedRowSyncsExactlyAsReturned(t *testing.T) {
	t.Parallel()
	runForOwnedRows(t, listDeletableCollections(), func(t *testing.T, row ownedRow) {
		synced := row.Ana.SyncSince(row.Home, row.created.FromVersion)

		synced.Access = nil
		assert.Equal(t, row.created, synced)
	})
}

func TestCreatorAndAdminEditARow(t *testing.T) {
	t.Parallel()
	runForOwnedRows(t, listEditableCollections(), func(t *testing.T, row ownedRow) {
		assert.Contains(t, string(row.Ben.Patch(row.path, apitest.Object{"title": "By Ben"}).RequireSuccess().Body), "By Ben")
		assert.Contains(t, string(row.Ana.Patch(row.path, apitest.Object{"title": "By Ana"}).RequireSuccess().Body), "By Ana")
	})
}

func TestAnotherMemberCannotEditARow(t *testing.T) {
	t.Parallel()
	runForOwnedRows(t, listEditableCollections(), func(_ *testing.T, row ownedRow) {
		row.Cleo.Patch(row.path, apitest.Object{"title": "By Cleo"}).RequireError(http.StatusForbidden, domain.CodeForbidden)
	})
}

func TestCreatorAndAdminDeleteAndRestoreARow(t *testing.T) {
	t.Parallel()
	runForOwnedRows(t, listDeletableCollections(), func(t *testing.T, row ownedRow) {
		for _, user := range []*apitest.User{row.Ben, row.Ana} {
			assertRowChanged(t, user.Delete(row.path))
			assertRowChanged(t, user.Post(row.path+"/restore", nil))
		}
	})
}

func TestAnotherMemberCannotDeleteARow(t *testing.T) {
	t.Parallel()
	runForOwnedRows(t, listDeletableCollections(), func(_ *testing.T, row ownedRow) {
		row.Cleo.Delete(row.path).RequireError(http.StatusForbidden, domain.CodeForbidden)
	})
}

func TestAnotherMemberCannotRestoreARow(t *testing.T) {
	t.Parallel()
	runForOwnedRows(t, listDeletableCollections(), func(_ *testing.T, row ownedRow) {
		row.Ben.Delete(row.path).RequireSuccess()

		row.Cleo.Post(row.path+"/restore", nil).RequireError(http.StatusForbidden, domain.CodeForbidden)
	})
}

func TestDeleteOfARowWinsOverAnEdit(t *testing.T) {
	t.Parallel()
	runForOwnedRows(t, listEditableCollections(), func(t *testing.T, row ownedRow) {
		row.Ana.Delete(row.path).RequireSuccess()

		changes := row.Ben.Patch(row.path, apitest.Object{"title": "By Ben"}).RequireChanges()

		assert.Equal(t, changes.FromVersion, changes.ToVersion)
	})
}

func TestCreatingARowIsBlockedWhenReadOnly(t *testing.T) {
	t.Parallel()
	runForOwnedRows(t, listDeletableCollections(), func(_ *testing.T, row ownedRow) {
		row.AdvanceTime(access.TrialDuration)

		row.createAnother().RequireError(http.StatusForbidden, domain.CodeReadOnly)
	})
}

func TestEditingARowIsBlockedWhenReadOnly(t *testing.T) {
	t.Parallel()
	runForOwnedRows(t, listEditableCollections(), func(_ *testing.T, row ownedRow) {
		row.AdvanceTime(access.TrialDuration)

		row.Ben.Patch(row.path, apitest.Object{"title": "By Ben"}).RequireError(http.StatusForbidden, domain.CodeReadOnly)
	})
}

func TestOnlyTheCreatorDeletesARowWhenReadOnly(t *testing.T) {
	t.Parallel()
	runForOwnedRows(t, listDeletableCollections(), func(t *testing.T, row ownedRow) {
		row.AdvanceTime(access.TrialDuration)

		row.Ana.Delete(row.path).RequireError(http.StatusForbidden, domain.CodeReadOnly)
		assertRowChanged(t, row.Ben.Delete(row.path))
	})
}
