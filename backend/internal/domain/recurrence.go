package domain

// RepeatRule is the unit in which a chore or an expense repeats.
type RepeatRule string

// The repeat rules.
const (
	RepeatNone    RepeatRule = "none"
	RepeatDaily   RepeatRule = "daily"
	RepeatWeekly  RepeatRule = "weekly"
	RepeatMonthly RepeatRule = "monthly"
	RepeatYearly  RepeatRule = "yearly"
)

const (
	daysPerWeek   = 7
	monthsPerYear = 12
)

// Recurrence repeats every Interval units of Rule.
type Recurrence struct {
	Rule     RepeatRule
	Interval int
	// AnchorDay is the day of the month to which a monthly or yearly recurrence returns after a
	// shorter month.
	AnchorDay int
}

// GetNextOccurrence returns the occurrence that follows date. RepeatNone returns date unchanged.
func (r Recurrence) GetNextOccurrence(date Date) Date {
	switch r.Rule {
	case RepeatDaily:
		return date.AddDays(r.Interval)
	case RepeatWeekly:
		return date.AddDays(r.Interval * daysPerWeek)
	case RepeatMonthly:
		return date.AddMonths(r.Interval, r.AnchorDay)
	case RepeatYearly:
		return date.AddMonths(r.Interval*monthsPerYear, r.AnchorDay)
	default:
		return date
	}
}
