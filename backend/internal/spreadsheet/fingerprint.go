package spreadsheet

import (
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hallway/backend/internal/database"
	"hallway/backend/internal/splitwise"
)

// computeFingerprints identifies each row by its content, since rows have no ids. Equal rows are
// told apart by their count, so two equal coffees on one day are both imported, once.
func computeFingerprints(export *splitwise.Export) []uuid.UUID {
	fingerprints := make([]uuid.UUID, len(export.Rows))
	countByContent := map[string]int{}
	for rowIndex, row := range export.Rows {
		var nets []string
		for index, net := range row.Nets {
			if net != 0 {
				nets = append(nets, fmt.Sprintf("%q=%d", export.MemberNames[index], net))
			}
		}
		slices.Sort(nets)
		content := strings.ToLower(fmt.Sprintf("%s %q %d %v", row.Date, row.Description, row.CostMinor, nets))
		countByContent[content]++
		fingerprints[rowIndex] = uuid.NewSHA1(uuid.Nil, fmt.Appendf(nil, "%s %d", content, countByContent[content]))
	}
	return fingerprints
}

func loadFingerprints(db *gorm.DB, homeID uuid.UUID) (map[uuid.UUID]bool, error) {
	var rows []database.ImportedRow
	if err := db.Find(&rows, "home_id = ?", homeID).Error; err != nil {
		return nil, fmt.Errorf("load the imported rows of home %s: %w", homeID, err)
	}
	isImported := make(map[uuid.UUID]bool, len(rows))
	for _, row := range rows {
		isImported[row.Fingerprint] = true
	}
	return isImported, nil
}
