package httpapi_test

import (
	"encoding/json"
	"maps"
	"math/rand/v2"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hallway/backend/dev/apitest"
)

const requestsPerRoute = 60

// generator makes requests from the schemas of the OpenAPI file.
type generator struct {
	*fixture
	random *rand.Rand
}

func pickOne[T any](random *rand.Rand, values ...T) T {
	return values[random.IntN(len(values))]
}

// generateValue returns a value that fits the schema, often at one of its limits.
func (g generator) generateValue(schema *openapi3.Schema) any {
	switch {
	case len(schema.AllOf) > 0:
		return g.generateValue(schema.AllOf[0].Value)
	case len(schema.Enum) > 0:
		return pickOne(g.random, schema.Enum...)
	case schema.Nullable && g.random.IntN(4) == 0:
		return nil
	case schema.Type.Is("boolean"):
		return g.random.IntN(2) == 0
	case schema.Type.Is("integer"):
		return int64(pickOne(g.random, *schema.Min, *schema.Min+1, *schema.Max))
	case schema.Type.Is("array"):
		items := make([]any, g.random.IntN(4))
		for index := range items {
			items[index] = g.generateValue(schema.Items.Value)
		}
		return items
	case schema.Type.Is("object"):
		object := apitest.Object{}
		for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
			if slices.Contains(schema.Required, name) || g.random.IntN(2) == 0 {
				object[name] = g.generateValue(schema.Properties[name].Value)
			}
		}
		return object
	default:
		return g.generateString(schema)
	}
}

func (g generator) generateString(schema *openapi3.Schema) string {
	switch schema.Format {
	case "uuid":
		return pickOne(g.random, uuid.New(), g.Ana.ID, g.Ben.ID, g.Cleo.ID, g.rowID, g.photoRef, g.Home.ID).String()
	case "date":
		return pickOne(g.random, "2000-01-01", "2026-12-31", "2027-01-12", "2028-02-29", "2100-12-31")
	case "wall-clock":
		return pickOne(g.random, "2000-01-01", "2027-01-12", "2027-03-28T02:30", "2100-12-31T23:59")
	case "date-time":
		return pickOne(g.random, "2000-01-01T00:00:00Z", "2027-01-12T09:00:00.123456789+14:00", "2100-12-31T23:59:59Z")
	}
	longestText := strings.Repeat("🏠", 1000)
	if schema.MaxLength != nil {
		longestText = strings.Repeat("🏠", int(*schema.MaxLength))
	}
	return pickOne(g.random, "x", "EUR", "UTC", "a@b.co", "'; --", "%s\r\n?$1 @name", "<b>&", longestText)
}

func (g generator) generateMalformedValue() any {
	return pickOne[any](g.random,
		nil, true, "", " ", "\x00", "2027-02-30", "0000-01-01T00:00:00Z", uuid.Nil, strings.Repeat("x", 70_000),
		-1, 0.5, json.Number("1e400"), json.Number("1.0"), json.Number("9223372036854775808"), json.RawMessage(`"\ud800"`),
		[]any{}, []any{nil}, []any{[]any{}}, apitest.Object{}, apitest.Object{"userId": 1})
}

// generateBody returns a generated body, or a valid one with one property changed or removed.
func (g generator) generateBody(schemaName string, schema *openapi3.Schema) any {
	body := g.newValidBody(schemaName)
	name := pickOne(g.random, slices.Sorted(maps.Keys(schema.Properties))...)
	switch g.random.IntN(8) {
	case 0:
		return g.generateMalformedValue()
	case 1, 2:
		return g.generateValue(schema)
	case 3:
		delete(body, name)
	case 4, 5:
		body[name] = g.generateMalformedValue()
	default:
		body[name] = g.generateValue(schema.Properties[name].Value)
	}
	return body
}

func (g generator) generatePath(r route) string {
	if start := strings.LastIndex(r.path, "{"); start >= 0 && g.random.IntN(6) == 0 {
		malformed := pickOne(g.random, "42", "%00", "%ff", "%27", uuid.Nil.String(), uuid.NewString())
		r.path = r.path[:start] + malformed + r.path[strings.LastIndex(r.path, "}")+1:]
	}
	query := pickOne(g.random, "", "", "?since=1&size=thumbnail", "?since=-1", "?since=x&size=%00", "?since=9223372036854775807")
	return g.fillPath(r, g.Home.ID) + query
}

func (g generator) sendRequest(client *apitest.Client, r route) *apitest.Response {
	path := g.generatePath(r)
	schemaName, schema := r.getBodySchema()
	switch {
	case schema == nil:
		return client.Send(r.method, path, nil)
	case g.random.IntN(10) == 0:
		contentType := pickOne(g.random, "application/json", "multipart/form-data", "multipart/form-data; boundary=b", "")
		return client.SendBytes(r.method, path, contentType, []byte(pickOne(g.random, "", "{", "\xff\xfe", "--b\r\n", strings.Repeat("[", 20_000))))
	case strings.HasSuffix(schemaName, "Upload"):
		name := pickOne(g.random, slices.Sorted(maps.Keys(schema.Properties))...)
		value := pickOne(g.random, "", ",", "\x00", "dayFirst", g.Home.ID.String(), g.Ben.ID.String()+",")
		content := pickOne(g.random, g.image, []byte(importFile))
		return client.Upload(path, map[string]string{name: value}, content[:pickOne(g.random, len(content), g.random.IntN(len(content)))])
	default:
		return client.Send(r.method, path, g.generateBody(schemaName, schema))
	}
}

// The client also checks every response against its schema.
func TestGeneratedRequestsNeverCauseAServerError(t *testing.T) {
	t.Parallel()
	g := generator{fixture: newFixture(t), random: rand.New(rand.NewPCG(1, 2))}
	// Deletes and the routes that end Ana's membership or session come last, so the others reach live rows.
	routes := listRoutes(t)
	rankRoute := func(r route) int {
		if rank := slices.Index([]string{"leaveHome", "signOut", "deleteAccount"}, r.OperationID); rank >= 0 {
			return rank + 3
		}
		return slices.Index([]bool{r.OperationID == "updateMember", r.method == http.MethodDelete, strings.HasSuffix(r.path, "/restore")}, true)
	}
	slices.SortStableFunc(routes, func(a, b route) int { return rankRoute(a) - rankRoute(b) })

	for _, r := range routes {
		ana := g.SignIn("Ana")
		for range requestsPerRoute {
			response := g.sendRequest(ana.Client, r)

			require.Less(t, response.Status, http.StatusInternalServerError, "%s: %s", r.OperationID, response.Body)
		}
		g.Cleo.Sync(g.Home)
	}
	g.RunJobs()
}
