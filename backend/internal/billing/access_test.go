package billing_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hallway/backend/dev/apitest"
	"hallway/backend/internal/app"
	"hallway/backend/internal/domain"
)

const (
	housemateMonthly = "hallway.housemate.monthly"
	housemateAnnual  = "hallway.housemate.annual"
	wholeHomeMonthly = "hallway.wholehome.monthly"
	day              = 24 * time.Hour
)

func addItem(user *apitest.User, home *apitest.Home) *apitest.Response {
	return user.Post(home.Path("shopping-items"), apitest.Object{"id": uuid.New(), "name": "Milk"})
}

func requireReadOnly(user *apitest.User, home *apitest.Home) {
	addItem(user, home).RequireError(http.StatusForbidden, domain.CodeReadOnly)
}

func TestMembershipOfNewUserIsTheTrial(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.SignIn("Ana").Get("/me/membership")

	assert.JSONEq(t, `{"checkedAt": "2027-01-12T09:00:00Z", "coveredHomeId": null, "entitlements": [
		{"kind": "trial", "source": "trial", "productId": null, "expiresAt": "2027-01-26T09:00:00Z"}
	]}`, string(response.Body))
}

func TestHousemateMembershipWorksInEveryHome(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	secondHome := h.Ben.CreateHome()
	h.AdvanceTime(15 * day)

	h.Ben.Buy(housemateAnnual, nil)

	addItem(h.Ben, h.Home).RequireSuccess()
	addItem(h.Ben, secondHome).RequireSuccess()
}

func TestHousemateMembershipCoversNobodyElse(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	h.AdvanceTime(15 * day)

	h.Ben.Buy(housemateAnnual, h.Home)

	requireReadOnly(h.Cleo, h.Home)
}

func TestPurchaseMakesSocketsSync(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	version := h.Ben.Sync(h.Home).ToVersion
	socket := h.OpenSocket(h.Ben, h.Home)

	h.Ben.Buy(housemateMonthly, nil)

	notice := socket.ReadVersion(version + 1)
	assert.Equal(t, notice.ToVersion, notice.FromVersion)
}

func TestPurchaseFromStoreThatIsOffIsUnavailable(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t, func(options *app.Options) { options.AppStore, options.PlayStore = nil, nil }).SignIn("Ana")

	for _, store := range []string{"appStore", "play"} {
		ana.Post("/billing/purchases", apitest.Object{"store": store, "receipt": "receipt"}).RequireError(http.StatusServiceUnavailable, domain.CodeUnavailable)
	}
}
