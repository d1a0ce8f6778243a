package splitwise

import (
	"cmp"
	"errors"
	"fmt"
	"regexp"
	"strconv"
	"strings"
	"unicode"
)

const (
	maxAmountMinor  = 1_000_000_000_000
	digitsPerGroup  = 3
	unknownMark     = ""
	separatorMarks  = ".,"
	groupingSpacers = " '’"
)

// groupedDigits matches the integer part of an amount, in Western or Indian grouping.
var groupedDigits = regexp.MustCompile(`^(\d*|\d{1,3}([.,]\d{2,3})*[.,]\d{3})$`)

// amountFormat reads the amounts of one file.
type amountFormat struct {
	exponent    int
	decimalMark string
}

// isInHundredths reports whether parseAmount returns hundredths of a minor unit.
func (f amountFormat) isInHundredths() bool {
	return f.exponent == 0
}

// detectAmountFormat takes the decimal mark from the first amount that shows it beyond doubt.
func detectAmountFormat(records []record, exponent int) amountFormat {
	for _, row := range records {
		for _, cell := range row.cells[costColumn:] {
			number, _ := splitSign(cell)
			if mark := findDecimalMark(number, exponent); mark != unknownMark {
				return amountFormat{exponent: exponent, decimalMark: mark}
			}
		}
	}
	return amountFormat{exponent: exponent, decimalMark: unknownMark}
}

func findDecimalMark(number string, exponent int) string {
	index := strings.LastIndexAny(number, separatorMarks)
	if index < 0 {
		return unknownMark
	}
	mark := number[index : index+1]
	otherMark := strings.Trim(separatorMarks, mark)
	switch {
	case len(number)-index-1 != digitsPerGroup || strings.Contains(number, otherMark):
		return mark
	case strings.Count(number, mark) > 1:
		return otherMark
	case exponent == digitsPerGroup:
		return mark
	default:
		return unknownMark
	}
}

// splitSign removes what a spreadsheet's number formats add: currency symbols, spaces, and a
// minus sign or parentheses.
func splitSign(cell string) (number string, isNegative bool) {
	isDecoration := func(r rune) bool { return unicode.Is(unicode.Sc, r) || strings.ContainsRune(groupingSpacers, r) }
	number = strings.Join(strings.FieldsFunc(cell, isDecoration), "")
	return strings.Trim(number, "+-−–()"), strings.ContainsAny(number, "-−–(")
}

// parseAmount returns minor units, or hundredths for a currency without decimals. An empty cell is zero.
func (f amountFormat) parseAmount(cell string) (int64, error) {
	number, isNegative := splitSign(cell)
	whole, fraction := number, ""
	// A spreadsheet converts only the cells that it recognizes, so one file can have both marks.
	if mark := cmp.Or(findDecimalMark(number, f.exponent), f.decimalMark); mark != unknownMark {
		whole, fraction, _ = strings.Cut(number, mark)
	} else if strings.ContainsAny(number, separatorMarks) && f.exponent > 0 {
		return 0, errors.New("its separator may mark decimals or thousands")
	}
	decimalCount, maxAmount := f.exponent, int64(maxAmountMinor)
	if f.isInHundredths() {
		decimalCount, maxAmount = 2, maxAmountMinor*hundredthsPerUnit
	}
	fraction = strings.TrimRight(fraction, "0")
	if len(fraction) > decimalCount {
		return 0, fmt.Errorf("it has more than %d decimals", decimalCount)
	}

	digits := strings.NewReplacer(".", "", ",", "").Replace(whole) + fraction + strings.Repeat("0", decimalCount-len(fraction))
	amount, err := strconv.ParseInt("0"+digits, 10, 64)
	if err != nil || !groupedDigits.MatchString(whole) || amount > maxAmount {
		return 0, fmt.Errorf("it is not an amount of at most %d minor units", maxAmountMinor)
	}
	if isNegative {
		return -amount, nil
	}
	return amount, nil
}
