package spreadsheet

import (
	"github.com/google/uuid"

	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

// maxDateEditDays is below a week, so that the next row of a weekly expense is no edit of the last.
const maxDateEditDays = 6

// rowStatus says how a row of a file relates to the earlier imports.
type rowStatus int

const (
	statusNew rowStatus = iota
	statusDuplicate
	// statusChanged is a row that is similar to an imported row which the file no longer has.
	statusChanged
)

// compareRows returns the status of each of fileRows, and the number of importedRows to which no
// row of the file is equal or similar.
func compareRows(fileRows, importedRows []database.ImportedRow) (statuses []rowStatus, missingCount int) {
	statuses = make([]rowStatus, len(fileRows))
	// Names survive a change of the mapping, and members survive a change of the names.
	getFingerprint := func(row database.ImportedRow) uuid.UUID { return row.Fingerprint }
	getMemberFingerprint := func(row database.ImportedRow) uuid.UUID { return row.MemberFingerprint }
	unmatchedRows := markDuplicates(fileRows, statuses, importedRows, getFingerprint)
	unmatchedRows = markDuplicates(fileRows, statuses, unmatchedRows, getMemberFingerprint)
	if len(unmatchedRows) == 0 {
		return statuses, 0
	}

	unmatchedIndex, changedIndex := similarityIndex{}, similarityIndex{}
	for _, row := range unmatchedRows {
		unmatchedIndex.addRow(row)
	}
	for index, row := range fileRows {
		if statuses[index] == statusNew && unmatchedIndex.hasSimilarRow(row) {
			statuses[index] = statusChanged
			changedIndex.addRow(row)
		}
	}
	for _, row := range unmatchedRows {
		if !changedIndex.hasSimilarRow(row) {
			missingCount++
		}
	}
	return statuses, missingCount
}

// markDuplicates pairs new fileRows with importedRows of the same key, one to one, and returns the
// importedRows that remain.
func markDuplicates(
	fileRows []database.ImportedRow, statuses []rowStatus, importedRows []database.ImportedRow, getKey func(database.ImportedRow) uuid.UUID,
) (unmatchedRows []database.ImportedRow) {
	fileIndexesByKey := map[uuid.UUID][]int{}
	for index, row := range fileRows {
		if statuses[index] == statusNew {
			fileIndexesByKey[getKey(row)] = append(fileIndexesByKey[getKey(row)], index)
		}
	}
	for _, row := range importedRows {
		if fileIndexes := fileIndexesByKey[getKey(row)]; len(fileIndexes) > 0 {
			statuses[fileIndexes[0]] = statusDuplicate
			fileIndexesByKey[getKey(row)] = fileIndexes[1:]
		} else {
			unmatchedRows = append(unmatchedRows, row)
		}
	}
	return unmatchedRows
}

// similarityKey leaves a field at its zero value to match any value of it.
type similarityKey struct {
	date            domain.Date
	descriptionHash uuid.UUID
	costMinor       int64
}

// similarityIndex finds rows that agree in two of date, description and cost. If the date differs,
// it does so by at most maxDateEditDays.
type similarityIndex map[similarityKey]bool

func (s similarityIndex) addRow(row database.ImportedRow) {
	s[similarityKey{date: row.Date, descriptionHash: row.DescriptionHash}] = true
	s[similarityKey{date: row.Date, costMinor: row.CostMinor}] = true
	s[similarityKey{date: row.Date, descriptionHash: row.DescriptionHash, costMinor: row.CostMinor}] = true
}

func (s similarityIndex) hasSimilarRow(row database.ImportedRow) bool {
	for dayCount := -maxDateEditDays; dayCount <= maxDateEditDays; dayCount++ {
		if s[similarityKey{date: row.Date.AddDays(dayCount), descriptionHash: row.DescriptionHash, costMinor: row.CostMinor}] {
			return true
		}
	}
	return s[similarityKey{date: row.Date, descriptionHash: row.DescriptionHash}] || s[similarityKey{date: row.Date, costMinor: row.CostMinor}]
}
