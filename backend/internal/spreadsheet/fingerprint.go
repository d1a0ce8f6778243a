package spreadsheet

import (
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"hallway/backend/internal/database"
	"hallway/backend/internal/splitwise"
)

// fingerprintRows identifies each row by its content, since rows have no ids. Equal rows are told
// apart by their count, so two equal coffees on one day are both imported, once.
func fingerprintRows(homeID uuid.UUID, export *splitwise.Export, columns []*column) []database.ImportedRow {
	userIDs := make([]string, len(columns))
	for index, column := range columns {
		userIDs[index] = column.userID.String()
	}

	importedRows := make([]database.ImportedRow, len(export.Rows))
	countByContent := map[string]int{}
	for index, row := range export.Rows {
		content := formatContent(row, export.MemberNames)
		countByContent[content]++
		rowWithoutNames := row
		if row.IsPayment() {
			// Splitwise builds the description of a payment from its members' current names.
			rowWithoutNames.Description = ""
		}
		importedRows[index] = database.ImportedRow{
			HomeID:            homeID,
			Fingerprint:       hashText(fmt.Sprintf("%s %d", content, countByContent[content])),
			MemberFingerprint: hashText(formatContent(rowWithoutNames, userIDs)),
			Date:              row.Date,
			DescriptionHash:   hashText(strings.ToLower(row.Description)),
			CostMinor:         row.CostMinor,
		}
	}
	return importedRows
}

// formatContent labels each net with its entry of columnLabels, whatever the order of the columns.
func formatContent(row splitwise.Row, columnLabels []string) string {
	var nets []string
	for index, label := range columnLabels {
		if net := row.FormatExactNet(index); net != "0" {
			nets = append(nets, fmt.Sprintf("%q=%s", label, net))
		}
	}
	slices.Sort(nets)
	return strings.ToLower(fmt.Sprintf("%s %q %d %v", row.Date, row.Description, row.CostMinor, nets))
}

func hashText(text string) uuid.UUID {
	return uuid.NewSHA1(uuid.Nil, []byte(text))
}
