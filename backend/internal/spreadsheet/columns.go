package spreadsheet

import (
	"fmt"
	"strings"

	"github.com/google/uuid"

	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

const maxNameLength = 40

// column is a member column of an imported file, with the user that it maps to.
type column struct {
	name   string
	userID uuid.UUID
	// hasAmounts is true if a row that will be imported involves the column.
	hasAmounts bool
}

// mapColumns assigns a distinct user to each name: the one in memberIDs, or without memberIDs the
// one whose name matches. Any other name gets an id derived from it, so that a later import finds
// the same former member.
func mapColumns(homeID uuid.UUID, names []string, members database.Members, memberIDs *string) ([]*column, error) {
	selectedIDs := matchNames(names, members)
	if memberIDs != nil {
		var err error
		if selectedIDs, err = parseMemberIDs(*memberIDs, len(names), members); err != nil {
			return nil, err
		}
	}

	columns := make([]*column, len(names))
	countByName := map[string]int{}
	isMapped := map[uuid.UUID]bool{}
	for index, name := range names {
		key := strings.ToLower(name)
		countByName[key]++
		userID := selectedIDs[index]
		if userID == uuid.Nil {
			userID = uuid.NewSHA1(homeID, fmt.Appendf(nil, "%s %d", key, countByName[key]))
		}
		if isMapped[userID] {
			return nil, domain.NewFieldError("memberIds", "user %s is mapped to two columns", userID)
		}
		isMapped[userID] = true
		columns[index] = &column{name: domain.TruncateText(name, maxNameLength), userID: userID}
	}
	return columns, nil
}

func parseMemberIDs(list string, columnCount int, members database.Members) ([]uuid.UUID, error) {
	entries := strings.Split(list, ",")
	if len(entries) != columnCount {
		return nil, domain.NewFieldError("memberIds", "memberIds has %d entries for %d member columns", len(entries), columnCount)
	}
	ids := make([]uuid.UUID, columnCount)
	for index, entry := range entries {
		if entry == "" {
			continue
		}
		id, err := uuid.Parse(entry)
		if err != nil || members.Find(id) == nil {
			return nil, domain.NewFieldError("memberIds", "entry %d is not the id of a member", index+1)
		}
		ids[index] = id
	}
	return ids, nil
}

// matchNames pairs a name with a current member if no other pairing is possible for either.
// Splitwise has full names, so a first name matches too.
func matchNames(names []string, members database.Members) []uuid.UUID {
	ids := make([]uuid.UUID, len(names))
	matchCountByUser := map[uuid.UUID]int{}
	for index, name := range names {
		var matches database.Members
		for _, member := range members.FilterCurrent() {
			if isNameMatch(name, member.DisplayName) {
				matches = append(matches, member)
				matchCountByUser[member.UserID]++
			}
		}
		if len(matches) == 1 {
			ids[index] = matches[0].UserID
		}
	}
	for index, id := range ids {
		if matchCountByUser[id] > 1 {
			ids[index] = uuid.Nil
		}
	}
	return ids
}

func isNameMatch(first, second string) bool {
	first, second = strings.ToLower(first)+" ", strings.ToLower(second)+" "
	return strings.HasPrefix(first, second) || strings.HasPrefix(second, first)
}
