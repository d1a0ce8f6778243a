package httpapi_test

import (
	"bytes"
	"image"
	"image/png"
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hallway/backend/api"
	"hallway/backend/dev/apitest"
	"hallway/backend/dev/devserver"
	"hallway/backend/internal/app"
	"hallway/backend/internal/domain"
)

const importFile = "Date,Description,Category,Cost,Currency,Ana,Ben\n2027-01-02,Tea,General,2.00,EUR,1.00,-1.00\n"

// route is one operation of the OpenAPI file.
type route struct {
	*openapi3.Operation
	method, path string
}

func listRoutes(t *testing.T) []route {
	document, err := api.LoadDocument()
	require.NoError(t, err)
	var routes []route
	for _, path := range slices.Sorted(maps.Keys(document.Paths.Map())) {
		operations := document.Paths.Value(path).Operations()
		for _, method := range slices.Sorted(maps.Keys(operations)) {
			routes = append(routes, route{Operation: operations[method], method: method, path: path})
		}
	}
	return routes
}

func (r route) isPublic() bool { return r.Security != nil }

// getBodySchema returns the name and schema of the request body, or "" if there is none.
func (r route) getBodySchema() (string, *openapi3.Schema) {
	if r.RequestBody != nil {
		for _, content := range r.RequestBody.Value.Content {
			return strings.TrimPrefix(content.Schema.Ref, "#/components/schemas/"), content.Schema.Value
		}
	}
	return "", nil
}

// fixture is a household in which Ana created one row of every type.
type fixture struct {
	*apitest.Household
	t *testing.T
	// rowID is the id of each of those rows; they are in different tables.
	rowID    uuid.UUID
	photoRef uuid.UUID
	image    []byte
}

func newFixture(t *testing.T) *fixture {
	household := apitest.NewHousehold(t, func(options *app.Options) { devserver.RaiseLimits(&options.Limits) })
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, image.NewGray(image.Rect(0, 0, 4, 4))))
	f := &fixture{Household: household, t: t, rowID: uuid.New(), image: encoded.Bytes()}
	f.photoRef = apitest.Decode[api.Photo](f.Ana.Upload("/media", map[string]string{"homeId": f.Home.ID.String()}, f.image)).Ref

	for _, row := range [][2]string{
		{"chores", "ChoreInput"}, {"chores/" + f.rowID.String() + "/completions", "ChoreCompletionInput"},
		{"absences", "AbsenceInput"}, {"expenses", "ExpenseInput"}, {"settlements", "SettlementInput"},
		{"shopping-items", "ShoppingItemInput"}, {"events", "EventInput"}, {"announcements", "AnnouncementInput"},
	} {
		body := f.newValidBody(row[1])
		body["id"] = f.rowID
		f.Ana.Post(f.Home.Path(row[0]), body).RequireSuccess()
	}
	return f
}

// fillPath points a route at homeID and at the fixture's rows.
func (f *fixture) fillPath(r route, homeID uuid.UUID) string {
	return strings.NewReplacer(
		"{homeId}", homeID.String(), "{id}", f.rowID.String(), "{completionId}", f.rowID.String(), "{userId}", f.Ben.ID.String(),
		"{ref}", f.photoRef.String(), "{token}", "UNKNOWN", "{code}", "AAAAAA").Replace(r.path)
}

// sendValidRequest sends a request that would succeed for Ana if path is in her home.
func (f *fixture) sendValidRequest(client *apitest.Client, r route, path string) *apitest.Response {
	switch name, _ := r.getBodySchema(); name {
	case "":
		return client.Send(r.method, path, nil)
	case "PhotoUpload":
		return client.Upload(path, map[string]string{"homeId": f.Home.ID.String()}, f.image)
	case "ImportUpload":
		return client.Upload(path, nil, []byte(importFile))
	default:
		return client.Send(r.method, path, f.newValidBody(name))
	}
}

func (f *fixture) newValidBody(schemaName string) apitest.Object {
	id, shares := uuid.New(), []domain.Share{{UserID: f.Ben.ID, ShareMinor: 500}}
	body, ok := map[string]apitest.Object{
		"EmailInput":           {"email": "dara@mit.edu"},
		"EmailCodeInput":       {"email": "dara@mit.edu", "code": "123456"},
		"CodeInput":            {"code": "123456"},
		"AppleSignInInput":     {"identityToken": "{}", "nonce": "nonce"},
		"ProfilePatch":         {"displayName": "Dara"},
		"PushTokenInput":       {"token": "abc", "platform": "ios"},
		"CoverageInput":        {"homeId": f.Home.ID},
		"PurchaseInput":        {"store": "appStore", "receipt": `{"productId":"hallway.wholehome.annual","transactionId":"1"}`, "homeId": f.Home.ID},
		"AppStoreNotification": {"signedPayload": "a.b.c"},
		"HomeInput":            {"id": f.Home.ID, "name": "Attic", "currency": "EUR", "timeZone": "UTC"},
		"HomePatch":            {"name": "Attic"},
		"MemberPatch":          {"role": "admin"},
		"LeaveInput":           {},
		"ChoreInput": {
			"id": id, "title": "Bins", "difficulty": 1, "dueAt": "2027-01-12", "repeatRule": "weekly",
			"rotation": []uuid.UUID{f.Ana.ID, f.Ben.ID},
		},
		"ChorePatch":           {"title": "Oven"},
		"ChoreSkipInput":       {"dueAt": "2027-01-19", "today": "2027-02-01"},
		"ChoreCompletionInput": {"id": id, "dueAt": "2027-01-12"},
		"CompletionPhotoInput": {"photoRef": f.photoRef},
		"AbsenceInput":         {"id": id, "userId": f.Ana.ID, "startDate": "2027-02-01", "endDate": "2027-02-05"},
		"ExpenseInput": {
			"id": id, "title": "Rent", "amountMinor": 500, "date": "2027-01-12", "payerId": f.Ana.ID, "category": "rent",
			"splitMode": "custom", "shares": shares, "repeatRule": "monthly",
		},
		"ExpensePatch":       {"title": "Water", "amountMinor": 500, "splitMode": "equal", "shares": shares},
		"ExpenseSeriesPatch": {"title": "Water"},
		"SettlementInput":    {"id": id, "fromUserId": f.Ben.ID, "toUserId": f.Ana.ID, "amountMinor": 100},
		"ShoppingItemInput":  {"id": id, "name": "Milk"},
		"ShoppingItemPatch":  {"status": "purchased", "purchaseId": id},
		"EventInput":         {"id": id, "title": "Party", "startAt": "2027-02-01T19:00", "endAt": "2027-02-01T23:00", "allDay": false, "type": "event"},
		"EventPatch":         {"title": "Dinner"},
		"AnnouncementInput":  {"id": id, "body": "Hello"},
		"AnnouncementPatch":  {"pinned": true},
	}[schemaName]
	require.True(f.t, ok, "add a valid body for schema %s", schemaName)
	return body
}
