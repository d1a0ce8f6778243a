package splitwise

import (
	"regexp"
	"strconv"
	"strings"
	"time"

	"hallway/backend/internal/domain"
)

// DateOrder says how to read a date such as 01/02/2027.
type DateOrder string

// The date orders. With UnknownOrder, the file's other dates decide.
const (
	UnknownOrder DateOrder = ""
	DayFirst     DateOrder = "dayFirst"
	MonthFirst   DateOrder = "monthFirst"
)

var (
	timeSuffix     = regexp.MustCompile(`,?[ T]\d{1,2}:\d{2}.*$`)
	dateSeparators = regexp.MustCompile(`[-/., ]+`)
	// serialDate is a date that lost its cell format: days since 1899-12-30.
	serialDate = regexp.MustCompile(`^\d{5}$`)
)

const serialEpoch = domain.Date("1899-12-30")

// detectDateOrder takes the order from the first date that can be read in only one.
func detectDateOrder(records []record) DateOrder {
	for _, row := range records {
		_, isDayFirst := parseDateInOrder(row.cells[dateColumn], DayFirst)
		_, isMonthFirst := parseDateInOrder(row.cells[dateColumn], MonthFirst)
		switch {
		case isDayFirst && !isMonthFirst:
			return DayFirst
		case isMonthFirst && !isDayFirst:
			return MonthFirst
		}
	}
	return UnknownOrder
}

func parseDate(row record, order DateOrder) (domain.Date, error) {
	cell := row.cells[dateColumn]
	date, ok := parseDateInOrder(cell, order)
	if !ok {
		return "", newCellError(domain.CodeImportInvalidRow, row.line, cell, "it is not a date in the years 2000 to 2100")
	}
	if order == UnknownOrder {
		if alternative, _ := parseDateInOrder(cell, MonthFirst); alternative != date {
			return "", newCellError(domain.CodeImportAmbiguousDate, row.line, cell, "day and month can be either way round; set dateOrder")
		}
	}
	return date, nil
}

func parseDateInOrder(cell string, order DateOrder) (domain.Date, bool) {
	if serialDate.MatchString(cell) {
		dayCount, _ := strconv.Atoi(cell)
		date := serialEpoch.AddDays(dayCount)
		return date, date.Validate("date") == nil
	}
	layouts := []string{"2006 1 2", "20060102", "2 Jan 2006", "2 Jan 06", "2 January 2006", "Jan 2 2006", "January 2 2006"}
	if order == MonthFirst {
		layouts = append(layouts, "1 2 2006", "1 2 06")
	} else {
		layouts = append(layouts, "2 1 2006", "2 1 06")
	}
	text := strings.TrimSpace(dateSeparators.ReplaceAllString(timeSuffix.ReplaceAllString(cell, ""), " "))
	for _, layout := range layouts {
		if parsed, err := time.Parse(layout, text); err == nil {
			date := domain.NewDate(parsed)
			return date, date.Validate("date") == nil
		}
	}
	return "", false
}
