// Package splitwise reads the CSV files that Splitwise exports, also after a spreadsheet saved them again.
package splitwise

import (
	"regexp"
	"slices"
	"strconv"
	"strings"

	"hallway/backend/internal/domain"
)

// SkipReason says why a row is not imported.
type SkipReason string

// The reasons for skipping a row.
const (
	OtherCurrency   SkipReason = "otherCurrency"
	NoBalanceChange SkipReason = "noBalanceChange"
	ZeroCost        SkipReason = "zeroCost"
	Unbalanced      SkipReason = "unbalanced"
)

// Export is the content of a file, for one currency.
type Export struct {
	MemberNames []string
	Rows        []Row
	SkippedRows []SkippedRow
}

// Row is an expense or a payment.
type Row struct {
	Line        int
	Date        domain.Date
	Description string
	Category    string
	CostMinor   int64
	// Nets holds paid minus owed for each member, and sums to zero.
	Nets []int64
	// exactNets holds the nets in hundredths if they were rounded, and is nil otherwise.
	exactNets []int64
}

// SkippedRow is a row that is reported instead of imported.
type SkippedRow struct {
	Line        int
	Description string
	Currency    string
	Reason      SkipReason
}

var currencyCode = regexp.MustCompile(`^[A-Z]{3}$`)

// Parse reads the rows in currency and checks them against the file's total row, if it has one.
func Parse(content []byte, currency string, order DateOrder) (*Export, error) {
	header, records, err := readTable(content)
	if err != nil {
		return nil, err
	}
	export := &Export{MemberNames: header.cells[firstMemberColumn:]}
	entries, totals, err := export.classifyRecords(records, currency)
	if err != nil {
		return nil, err
	}
	if order == UnknownOrder {
		order = detectDateOrder(entries)
	}
	exponent, _ := domain.GetCurrencyExponent(currency)
	format := detectAmountFormat(slices.Concat(entries, totals), exponent)

	netSums := make([]int64, len(export.MemberNames))
	rounding := rounder{carries: make([]int64, len(export.MemberNames))}
	for _, entry := range entries {
		row, err := export.parseRow(entry, format, order)
		if err != nil {
			return nil, err
		}
		for index, net := range row.Nets {
			netSums[index] += net
		}
		if format.isInHundredths() && isBalanced(row) {
			row = rounding.roundRow(row)
		}
		if reason, isSkipped := findSkipReason(row); isSkipped {
			export.skipRecord(entry, reason)
		} else {
			export.Rows = append(export.Rows, row)
		}
	}
	slices.SortFunc(export.SkippedRows, func(a, b SkippedRow) int { return a.Line - b.Line })
	return export, export.checkTotals(totals, format, netSums)
}

// classifyRecords returns the entries and the total rows in currency. It drops notes, which have
// nothing from the cost column on, and skips the entries in other currencies.
func (e *Export) classifyRecords(records []record, currency string) (entries, totals []record, err error) {
	for _, row := range records {
		if len(row.cells) <= costColumn {
			continue
		}
		rowCurrency := strings.ToUpper(row.getCell(currencyColumn))
		isTotal := row.cells[costColumn] == ""
		switch {
		case len(row.cells) > firstMemberColumn+len(e.MemberNames):
			return nil, nil, newCellError(domain.CodeImportInvalidRow, row.line, row.cells[len(row.cells)-1], "the header has no column for it")
		case !currencyCode.MatchString(rowCurrency):
			return nil, nil, newCellError(domain.CodeImportInvalidRow, row.line, row.getCell(currencyColumn), "it is not a currency code")
		case rowCurrency == currency && isTotal:
			totals = append(totals, row)
		case rowCurrency == currency:
			entries = append(entries, row)
		case !isTotal:
			e.skipRecord(row, OtherCurrency)
		}
	}
	return entries, totals, nil
}

func (e *Export) skipRecord(row record, reason SkipReason) {
	e.SkippedRows = append(e.SkippedRows, SkippedRow{
		Line: row.line, Description: row.cells[descriptionColumn], Currency: strings.ToUpper(row.cells[currencyColumn]), Reason: reason,
	})
}

func (e *Export) parseRow(entry record, format amountFormat, order DateOrder) (row Row, err error) {
	row = Row{Line: entry.line, Description: entry.cells[descriptionColumn], Category: entry.cells[categoryColumn]}
	if row.Date, err = parseDate(entry, order); err != nil {
		return Row{}, err
	}
	if row.CostMinor, err = parseAmountCell(entry, costColumn, format); err != nil {
		return Row{}, err
	}
	row.Nets, err = e.parseNets(entry, format)
	return row, err
}

func (e *Export) parseNets(row record, format amountFormat) (nets []int64, err error) {
	nets = make([]int64, len(e.MemberNames))
	for index := range nets {
		if nets[index], err = parseAmountCell(row, firstMemberColumn+index, format); err != nil {
			return nil, err
		}
	}
	return nets, nil
}

func (e *Export) checkTotals(totals []record, format amountFormat, netSums []int64) error {
	for _, total := range totals {
		expectedSums, err := e.parseNets(total, format)
		if err != nil {
			return err
		}
		for index, expected := range expectedSums {
			if netSums[index] != expected {
				return newCellError(domain.CodeImportTotalMismatch, total.line, total.getCell(firstMemberColumn+index),
					"it is not the sum of its column")
			}
		}
	}
	return nil
}

func isBalanced(row Row) bool {
	var netSum int64
	for _, net := range row.Nets {
		netSum += net
	}
	return netSum == 0
}

func findSkipReason(row Row) (SkipReason, bool) {
	switch {
	case !isBalanced(row):
		return Unbalanced, true
	case slices.Max(row.Nets) == 0:
		return NoBalanceChange, true
	case row.CostMinor == 0:
		return ZeroCost, true
	default:
		return "", false
	}
}

func parseAmountCell(row record, column int, format amountFormat) (int64, error) {
	amount, err := format.parseAmount(row.getCell(column))
	if err != nil {
		return 0, newCellError(domain.CodeImportInvalidRow, row.line, row.getCell(column), err.Error())
	}
	return amount, nil
}

func newCellError(code domain.ErrorCode, line int, value, reason string) error {
	const maxValueLength = 40
	value = domain.TruncateText(value, maxValueLength)
	refusal := domain.NewError(code, "line %d has the value %q, but %s", line, value, reason)
	refusal.Params = map[string]string{"line": strconv.Itoa(line), "value": value}
	return refusal
}
