package domain_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hallway/backend/internal/domain"
)

func TestDateAcceptsBoundaryYearsAndLeapDays(t *testing.T) {
	for _, date := range []domain.Date{"2000-01-01", "2100-12-31", "2028-02-29"} {
		assert.NoError(t, date.Validate("date"))
	}
}

func TestDateRefusesMalformedValues(t *testing.T) {
	for _, date := range []domain.Date{"", "2027-02-29", "2027-1-5", "05/01/2027", "2027-01-05T09:00"} {
		assert.ErrorContains(t, date.Validate("date"), "YYYY-MM-DD", "date %q", date)
	}
}

func TestDateRefusesYearsOutOfRange(t *testing.T) {
	for _, date := range []domain.Date{"1999-12-31", "2101-01-01"} {
		assert.ErrorContains(t, date.Validate("date"), "2000 to 2100")
	}
}

func TestDateScansDateColumn(t *testing.T) {
	var date domain.Date

	require.NoError(t, date.Scan(time.Date(2027, time.February, 1, 0, 0, 0, 0, time.UTC)))

	assert.Equal(t, domain.Date("2027-02-01"), date)
}

func TestGetTodayUsesTimeZone(t *testing.T) {
	today, err := domain.GetToday(time.Date(2027, time.January, 12, 3, 0, 0, 0, time.UTC), "America/Vancouver")

	require.NoError(t, err)
	assert.Equal(t, domain.Date("2027-01-11"), today)
}

func TestValidateTimeZoneRefusesNonIANANames(t *testing.T) {
	for _, timeZone := range []string{"", "Local", "Europe/Atlantis", "+01:00"} {
		assert.ErrorContains(t, domain.ValidateTimeZone("timeZone", timeZone), "IANA", "timeZone %q", timeZone)
	}
}
