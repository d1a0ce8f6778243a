package lifecycle_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hallway/backend/api"
	"hallway/backend/dev/apitest"
	"hallway/backend/internal/access"
	"hallway/backend/internal/app"
	"hallway/backend/internal/appstore/appstoretest"
	"hallway/backend/internal/database"
	"hallway/backend/internal/domain"
)

func deleteAccount(user *apitest.User) {
	user.Delete("/me").RequireSuccess()
}

func getMemberRow(h *apitest.Household, user *apitest.User) *database.Member {
	return database.Members(h.Cleo.Sync(h.Home).Members).Find(user.ID)
}

// findTablesContaining returns the tables that have text in any column, ignoring case.
func findTablesContaining(t *testing.T, db *gorm.DB, text string) []string {
	t.Helper()
	tables, err := db.Migrator().GetTables()
	require.NoError(t, err)
	return slices.DeleteFunc(tables, func(table string) bool {
		var rowCount int64
		require.NoError(t, db.Raw("SELECT count(*) FROM ? r WHERE r::text ILIKE ?", clause.Table{Name: table}, "%"+text+"%").Scan(&rowCount).Error)
		return rowCount == 0
	})
}

func TestDeletionLeavesBalancesUnchanged(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	h.Ana.CreateRow(h.Home, "expenses", apitest.NewExpense(h.Ana, 10000, h.Ana, h.Ben, h.Cleo))
	h.Ben.CreateRow(h.Home, "expenses", apitest.NewExpense(h.Ben, 900, h.Ben, h.Cleo))
	h.Ben.CreateRow(h.Home, "settlements", apitest.NewSettlement(h.Ben, h.Ana, 500))

	deleteAccount(h.Ben)

	assert.Equal(t, map[uuid.UUID]int64{h.Ana.ID: 6166, h.Ben.ID: -2383, h.Cleo.ID: -3783}, h.Cleo.GetNetBalances(h.Home))
}

func TestNoTableHoldsNameOrAddressesAfterDeletion(t *testing.T) {
	t.Parallel()
	server := apitest.NewAppleServer(t)
	ana, user := server.SignIn("Ana"), server.SignIn("Zephyrine")
	server.SignInWithApple(jwt.MapClaims{"sub": "zephyrine-subject", "email": user.Email, "email_verified": true})
	currentHome, formerHome := ana.CreateHome(user), ana.CreateHome(user)
	for _, home := range []*apitest.Home{currentHome, formerHome, user.CreateHome()} {
		user.CreateRow(home, "announcements", apitest.Object{"id": uuid.New(), "body": "Love, Zephyrine"})
	}
	user.Post(formerHome.Path("leave"), nil).RequireSuccess()
	user.Put("/me/push-token", apitest.Object{"token": "zephyrine-phone", "platform": "ios"}).RequireSuccess()
	user.Post("/student/start", apitest.Object{"email": "zephyrine@mit.edu"}).RequireSuccess()
	user.Post("/student/verify", apitest.Object{"code": server.GetMailedCode("zephyrine@mit.edu")}).RequireSuccess()
	user.Post("/student/start", apitest.Object{"email": "zephyrine@ethz.ch"}).RequireSuccess()
	server.NewClient().Post("/auth/email/start", apitest.Object{"email": user.Email}).RequireSuccess()
	require.ElementsMatch(t,
		[]string{"users", "sessions", "apple_identities", "verification_codes", "entitlements", "members", "announcements", "synced_rows"},
		findTablesContaining(t, server.App.DB, "zephyrine"))

	deleteAccount(user)

	assert.Empty(t, findTablesContaining(t, server.App.DB, "zephyrine"))
}

func TestDeletionRemovesFilesOfAvatarAndPhotos(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	h.Ana.UploadPhoto(h.Home)
	expectedNames := h.Files.ListNames()
	h.Ben.Patch("/me", apitest.Object{"avatarRef": h.Ben.UploadPhoto(nil)}).RequireSuccess()
	h.Ben.CreateRow(h.Home, "expenses", apitest.Merge(apitest.NewExpense(h.Ben, 900, h.Cleo), apitest.Object{"receiptRef": h.Ben.UploadPhoto(h.Home)}))
	h.Ben.UploadPhoto(h.Ben.CreateHome())

	deleteAccount(h.Ben)

	assert.ElementsMatch(t, expectedNames, h.Files.ListNames())
}

func TestErasedRowsReachOtherPhonesInTheNextSync(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	h.Ben.CreateRow(h.Home, "announcements", apitest.Object{"id": uuid.New(), "body": "Plumber at 9"})
	h.Ben.CreateRow(h.Home, "expenses", apitest.Merge(apitest.NewExpense(h.Ben, 900, h.Cleo), apitest.Object{"receiptRef": h.Ben.UploadPhoto(h.Home)}))
	version := h.Cleo.Sync(h.Home).ToVersion

	deleteAccount(h.Ben)

	changes := h.Cleo.SyncSince(h.Home, version)
	assert.Empty(t, changes.Members[0].DisplayName)
	assert.NotNil(t, changes.Members[0].LeftAt)
	assert.Empty(t, changes.Announcements[0].Body)
	assert.NotNil(t, changes.Announcements[0].DeletedAt)
	assert.Nil(t, changes.Expenses[0].ReceiptRef)
}

func TestErasedAnnouncementCannotBeRestored(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	path := h.Ben.CreateRow(h.Home, "announcements", apitest.Object{"id": uuid.New(), "body": "Plumber at 9"})

	deleteAccount(h.Ben)

	h.Ana.Post(path+"/restore", nil).RequireError(http.StatusNotFound, domain.CodeNotFound)
}

func TestDeletingOnlyAdminPromotesLongestStandingMember(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	deleteAccount(h.Ana)

	assert.Equal(t, database.RoleAdmin, getMemberRow(h, h.Ben).Role)
	assert.Equal(t, database.RoleMember, getMemberRow(h, h.Cleo).Role)
}

func TestParallelDeletionsLeaveAnAdmin(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	h.Ben.CreateHome(h.Ana)

	var group sync.WaitGroup
	for _, user := range []*apitest.User{h.Ana, h.Ben} {
		group.Go(func() { deleteAccount(user) })
	}
	group.Wait()

	assert.Equal(t, database.RoleAdmin, getMemberRow(h, h.Cleo).Role)
}

func TestDeletingSoleMemberDeletesHome(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignIn("Ana")
	home := ana.CreateHome()

	deleteAccount(ana)

	response := server.SignIn("Ben").Post("/homes/join", apitest.Object{"code": home.InviteCode})
	response.RequireError(http.StatusNotFound, domain.CodeInviteCodeNotFound)
}

func TestDeletingPayerEndsCoverage(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	h.AdvanceTime(access.TrialDuration)
	h.Ben.Buy("hallway.wholehome.annual", h.Home)

	deleteAccount(h.Ben)

	assert.False(t, h.Cleo.GetAccess(h.Home).IsActive())
}

func TestDeletionRevokesEverySession(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)
	tablet := h.SignIn("Ben")

	deleteAccount(h.Ben)

	tablet.Get("/me").RequireError(http.StatusUnauthorized, domain.CodeUnauthenticated)
}

func TestAddressOfDeletedAccountStartsNewAccount(t *testing.T) {
	t.Parallel()
	h := apitest.NewHousehold(t)

	deleteAccount(h.Ben)

	assert.NotEqual(t, h.Ben.ID, h.SignIn("Ben").ID)
}

func TestNewAccountRestoresSubscriptionOfDeletedAccount(t *testing.T) {
	t.Parallel()
	signer := appstoretest.NewSigner(t, appstoretest.ChainOptions{})
	server := apitest.NewServer(t, func(options *app.Options) { options.AppStore = signer.NewVerifier() })
	ben := server.SignIn("Ben")
	input := apitest.Object{"store": "appStore", "receipt": signer.SignTransaction(t, server.Clock.Now(), jwt.MapClaims{"appAccountToken": ben.ID})}
	ben.Post("/billing/purchases", input).RequireSuccess()

	deleteAccount(ben)

	membership := apitest.Decode[api.Membership](server.SignIn("Ben").Post("/billing/purchases", input))
	assert.Equal(t, database.KindHousemate, membership.Entitlements[0].Kind)
}

func TestDeletionRevokesAppleToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewAppleServer(t)

	deleteAccount(server.SignInWithApple(nil))

	assert.True(t, server.Apple.IsRevoked.Load())
}

func TestDeletionSucceedsWhileAppleIsDown(t *testing.T) {
	t.Parallel()
	server := apitest.NewAppleServer(t)
	user := server.SignInWithApple(nil)
	server.Apple.IsDown.Store(true)

	deleteAccount(user)

	user.Get("/me").RequireError(http.StatusUnauthorized, domain.CodeUnauthenticated)
}

func TestOtherPhoneOfADeletedSoleMemberIsSignedOut(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	phone, tablet := server.SignIn("Ana"), server.SignIn("Ana")
	home := phone.CreateHome()

	deleteAccount(phone)

	tablet.Get(home.Path("sync")).RequireError(http.StatusUnauthorized, domain.CodeUnauthenticated)
}
