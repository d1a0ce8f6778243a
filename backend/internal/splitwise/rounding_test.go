package splitwise_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"hallway/backend/internal/splitwise"
)

const ramenRow = "2027-01-02,Ramen,General,1000.00,JPY,666.67,-333.33,-333.34\n"

func parseYenRows(t require.TestingT, rows string) *splitwise.Export {
	export, err := splitwise.Parse([]byte("Date,Description,Category,Cost,Currency,Ana,Ben,Cleo\n"+rows), "JPY", splitwise.UnknownOrder)
	require.NoError(t, err)
	return export
}

func TestFractionalYenAreRoundedToWholeUnits(t *testing.T) {
	row := parseYenRows(t, ramenRow).Rows[0]

	assert.Equal(t, int64(1000), row.CostMinor)
	assert.Equal(t, []int64{667, -333, -334}, row.Nets)
}

func TestRoundingErrorsDoNotAccumulate(t *testing.T) {
	netSums := make([]int64, 3)

	for _, row := range parseYenRows(t, strings.Repeat(ramenRow, 300)).Rows {
		for index, net := range row.Nets {
			netSums[index] += net
		}
	}

	assert.Equal(t, []int64{200_001, -99_999, -100_002}, netSums)
}

func TestRoundedNetsSumToZeroAndMoveByLessThanOneUnit(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		first, second := rapid.IntRange(100, 1_000_000).Draw(t, "first"), rapid.IntRange(-1_000_000, 1_000_000).Draw(t, "second")
		exactNets := []float64{float64(first) / 100, float64(second) / 100, float64(-first-second) / 100}
		line := fmt.Sprintf("2027-01-02,Ramen,General,30000.00,JPY,%.2f,%.2f,%.2f\n", exactNets[0], exactNets[1], exactNets[2])

		export := parseYenRows(t, strings.Repeat(line, 5))

		require.Len(t, export.Rows, 5)
		for _, row := range export.Rows {
			assert.Zero(t, row.Nets[0]+row.Nets[1]+row.Nets[2])
			assert.InDeltaSlice(t, exactNets, row.Nets, 0.995)
		}
	})
}

func TestTotalRowIsCheckedBeforeRounding(t *testing.T) {
	export := parseYenRows(t, ramenRow+ramenRow+"2027-01-14,Total balance, , ,JPY,1333.34,-666.66,-666.68\n")

	assert.Len(t, export.Rows, 2)
}

func TestRoundingDoesNotBalanceAnUnbalancedRow(t *testing.T) {
	export := parseYenRows(t, "2027-01-02,Ramen,General,1000.00,JPY,666.67,-333.33,-333.33\n")

	assert.Equal(t, splitwise.Unbalanced, export.SkippedRows[0].Reason)
}

func TestSeparatorInAWholeYenAmountMarksThousands(t *testing.T) {
	export := parseYenRows(t, `2027-01-02,Hotel,General,"3,000",JPY,"2,000","-1,000","-1,000"`)

	assert.Equal(t, []int64{2000, -1000, -1000}, export.Rows[0].Nets)
}
