package home_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hallway/backend/dev/apitest"
	"hallway/backend/internal/access"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

func newHomeInput(id uuid.UUID) apitest.Object {
	return apitest.Object{"id": id, "name": "Cabin", "currency": "NOK", "timeZone": "Europe/Oslo"}
}

func getRole(h *apitest.Household, user *apitest.User) string {
	return database.Members(h.Ana.Sync(h.Home).Members).Find(user.ID).Role
}

func TestCreatorIsTheAdmin(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	assert.Equal(t, []string{"admin", "member"}, []string{getRole(h, h.Ana), getRole(h, h.Ben)})
}

func TestRetriedCreationMakesOneHome(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignIn("Ana")
	input := newHomeInput(uuid.New())
	ana.Post("/homes", input).RequireSuccess()

	retried := apitest.Decode[database.Home](ana.Post("/homes", input))

	assert.Equal(t, []database.Home{retried}, apitest.Decode[[]database.Home](ana.Get("/homes")))
}

func TestIDOfAnotherUsersHomeIsAConflict(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	h.SignIn("Dara").Post("/homes", newHomeInput(h.Home.ID)).RequireError(http.StatusConflict, domain.CodeConflict)
}

func TestUnknownCurrencyOrTimeZoneIsRefused(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignIn("Ana")

	for field, value := range map[string]string{"currency": "ABC", "timeZone": "Europe/Atlantis"} {
		input := newHomeInput(uuid.New())
		input[field] = value

		ana.Post("/homes", input).RequireInvalidField(field)
	}
}

func TestUserHasAtMostFiftyHomes(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignIn("Ana")
	for range 50 {
		ana.CreateHome()
	}

	ana.Post("/homes", newHomeInput(uuid.New())).RequireError(http.StatusUnprocessableEntity, domain.CodeTooManyHomes)
}

func TestAdminChangesSettingsWhileReadOnly(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	h.AdvanceTime(access.TrialDuration)

	h.Ana.Patch(h.Home.Path(), apitest.Object{"name": "Attic", "currency": "CHF", "timeZone": "Europe/Zurich"}).RequireSuccess()

	home := h.Ben.Sync(h.Home).Home
	assert.Equal(t, []string{"Attic", "CHF", "Europe/Zurich"}, []string{home.Name, home.Currency, home.TimeZone})
}

func TestMemberCannotChangeSettings(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	h.Ben.Patch(h.Home.Path(), apitest.Object{"name": "Attic"}).RequireError(http.StatusForbidden, domain.CodeForbidden)
}

func TestCurrencyIsLockedByASettlement(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	h.Ben.Post(h.Home.Path("settlements"),
		apitest.Object{"id": uuid.New(), "fromUserId": h.Ben.ID, "toUserId": h.Ana.ID, "amountMinor": 100}).RequireSuccess()

	h.Ana.Patch(h.Home.Path(), apitest.Object{"currency": "CHF"}).RequireError(http.StatusConflict, domain.CodeCurrencyLocked)
}

func TestDefaultSplitAcceptsOnlyMembers(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	weights := []database.SplitWeight{{UserID: h.Ana.ID, Weight: 60}, {UserID: uuid.New(), Weight: 40}}

	h.Ana.Patch(h.Home.Path(), apitest.Object{"defaultSplit": weights}).RequireInvalidField("defaultSplit")
}

func TestAdminPromotesAMember(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	h.Ana.Patch(h.Home.Path("members", h.Ben.ID), apitest.Object{"role": "admin"}).RequireSuccess()

	assert.Equal(t, "admin", getRole(h, h.Ben))
}

func TestLastAdminCannotBeDemoted(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	h.Ana.Patch(h.Home.Path("members", h.Ana.ID), apitest.Object{"role": "member"}).RequireError(http.StatusConflict, domain.CodeLastAdmin)
}

func TestCurrencyIsLockedByADeletedExpense(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	h.Ben.Delete(h.Ben.CreateRow(h.Home, "expenses", apitest.NewExpense(h.Ben, 100, h.Ana))).RequireSuccess()

	h.Ana.Patch(h.Home.Path(), apitest.Object{"currency": "CHF"}).RequireError(http.StatusConflict, domain.CodeCurrencyLocked)
}
