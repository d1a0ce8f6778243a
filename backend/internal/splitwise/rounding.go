package splitwise

import (
	"cmp"
	"slices"
	"strconv"
)

// hundredthsPerUnit is the precision in which Splitwise writes a currency without decimals, such as
// a share of JPY 333.33.
const hundredthsPerUnit = 100

// rounder rounds the rows of one file from hundredths to whole units.
type rounder struct {
	// carries holds each column's exact sum minus its rounded sum, in hundredths.
	carries []int64
}

// roundRow rounds each net up or down so that the row still sums to zero. The nets that go up are
// those with the largest remainder and carry, so that no member's error grows with the row count.
func (r *rounder) roundRow(row Row) Row {
	exactNets := row.Nets
	row.Nets, row.exactNets = make([]int64, len(exactNets)), exactNets
	row.CostMinor = (row.CostMinor + hundredthsPerUnit/2) / hundredthsPerUnit

	var fractionalIndexes []int
	var remainderSum int64
	for index, net := range exactNets {
		remainder := (net%hundredthsPerUnit + hundredthsPerUnit) % hundredthsPerUnit
		row.Nets[index] = (net - remainder) / hundredthsPerUnit
		if remainder > 0 {
			fractionalIndexes = append(fractionalIndexes, index)
			r.carries[index] += remainder
			remainderSum += remainder
		}
	}
	slices.SortStableFunc(fractionalIndexes, func(a, b int) int { return cmp.Compare(r.carries[b], r.carries[a]) })
	for _, index := range fractionalIndexes[:remainderSum/hundredthsPerUnit] {
		row.Nets[index]++
		r.carries[index] -= hundredthsPerUnit
	}
	return row
}

// FormatExactNet returns the net at index in minor units, as it was before any rounding. Unlike a
// rounded net, it does not depend on the rows above.
func (r Row) FormatExactNet(index int) string {
	if r.exactNets == nil {
		return strconv.FormatInt(r.Nets[index], 10)
	}
	return strconv.FormatFloat(float64(r.exactNets[index])/hundredthsPerUnit, 'f', -1, 64)
}
