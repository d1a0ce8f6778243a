package main

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func newLedger(baseVersion int64, versions ...int64) *ledger {
	created := &ledger{baseVersion: baseVersion}
	for _, version := range versions {
		created.acknowledgements = append(created.acknowledgements, acknowledgement{write: write{rowID: uuid.New()}, version: version})
	}
	return created
}

func TestLedgerAcceptsConsecutiveVersionsInAnyOrder(t *testing.T) {
	_, err := newLedger(4, 6, 5, 7).buildExpectedCopy()

	assert.NoError(t, err)
}

func TestLedgerReportsReusedVersion(t *testing.T) {
	_, err := newLedger(4, 5, 5).buildExpectedCopy()

	assert.ErrorContains(t, err, "version 5, expected 6")
}

func TestLedgerReportsVersionGap(t *testing.T) {
	_, err := newLedger(4, 5, 7).buildExpectedCopy()

	assert.ErrorContains(t, err, "version 7, expected 6")
}

func TestCopyComparisonReportsLostEdit(t *testing.T) {
	rowID := uuid.New()
	stored := &homeCopy{textByRowID: map[uuid.UUID]string{rowID: "added"}}

	err := stored.checkEqual(&homeCopy{textByRowID: map[uuid.UUID]string{rowID: "renamed"}})

	assert.ErrorContains(t, err, `expected "renamed"`)
}

func TestLogSearchFindsCodeOnlyOutsideTimingFields(t *testing.T) {
	content := `{"time":"09:00:00.123456Z","duration":123456}` + "\n" + `{"error":"code 123456"}`

	err := findPrivateValue(content, []string{"123456"})

	assert.ErrorContains(t, err, "line 2")
}
