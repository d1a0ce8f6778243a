package database

import (
	"fmt"
	"reflect"
	"strings"
	"time"

	"github.com/google/uuid"
)

// ChangeSet is the rows of one home that changed after FromVersion, up to and including ToVersion.
// It is the body of a write's response, a socket message and a sync page.
type ChangeSet struct {
	Epoch            uuid.UUID          `json:"epoch"`
	FromVersion      int64              `json:"fromVersion"`
	ToVersion        int64              `json:"toVersion"`
	HasMore          bool               `json:"hasMore"`
	Access           *Access            `json:"access,omitempty"`
	Home             *Home              `json:"home,omitempty"`
	Members          []*Member          `json:"members,omitempty"`
	Chores           []*Chore           `json:"chores,omitempty"`
	ChoreCompletions []*ChoreCompletion `json:"choreCompletions,omitempty"`
	Absences         []*Absence         `json:"absences,omitempty"`
	Expenses         []*Expense         `json:"expenses,omitempty"`
	ExpenseSeries    []*ExpenseSeries   `json:"expenseSeries,omitempty"`
	Settlements      []*Settlement      `json:"settlements,omitempty"`
	ShoppingItems    []*ShoppingItem    `json:"shoppingItems,omitempty"`
	Events           []*Event           `json:"events,omitempty"`
	Announcements    []*Announcement    `json:"announcements,omitempty"`
}

// HomeProperty is the one property of a ChangeSet that holds a row rather than a list of rows.
const HomeProperty = "home"

// GetProperty returns the JSON name of the ChangeSet property that holds rows of the type of row.
func GetProperty(row Row) string {
	rowType := reflect.TypeOf(row)
	listType := reflect.SliceOf(rowType)
	for field := range reflect.TypeFor[ChangeSet]().Fields() {
		if field.Type == rowType || field.Type == listType {
			name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
			return name
		}
	}
	panic(fmt.Sprintf("ChangeSet has no property for %T", row))
}

// NewVersionNotice returns an empty change set, which makes a phone sync if it is behind version.
func NewVersionNotice(epoch uuid.UUID, version int64) *ChangeSet {
	return &ChangeSet{Epoch: epoch, FromVersion: version, ToVersion: version}
}

// Access says until when, and through what, a member has full access to a home.
type Access struct {
	ExpiresAt         time.Time  `json:"expiresAt"`
	Source            string     `json:"source"`
	CheckedAt         time.Time  `json:"checkedAt"`
	CoverageExpiresAt *time.Time `json:"coverageExpiresAt"`
	WillRenew         bool       `json:"willRenew"`
}

// IsActive reports whether the member had full access at CheckedAt.
func (a Access) IsActive() bool { return a.CheckedAt.Before(a.ExpiresAt) }
