package httpapi

import (
	"bytes"
	"cmp"
	"encoding/json"
	"errors"
	"io"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"hallway/backend/internal/domain"
)

const maxIdempotencyKeyBytes = 64

// validateRequest checks a request against the OpenAPI file, so that each field's limits are
// declared once. Services receive the normalized body and check only rules that span fields.
func (index operationIndex) validateRequest(c *gin.Context) {
	if key := c.GetHeader(idempotencyHeader); len(key) > maxIdempotencyKeyBytes || !utf8.ValidString(key) {
		abortWithError(c, domain.NewFieldError(idempotencyHeader, "%s must be text of at most %d bytes", idempotencyHeader, maxIdempotencyKeyBytes))
		return
	}
	route := index.findOperation(c)
	if route.bodySchema == nil {
		return
	}
	body, err := readValidBody(c.Request.Body, route)
	if err != nil {
		abortWithInvalidInput(c, err)
		return
	}
	c.Request.Body = io.NopCloser(bytes.NewReader(body))
}

func readValidBody(reader io.Reader, route operation) ([]byte, error) {
	decoder := json.NewDecoder(reader)
	decoder.UseNumber()
	var value any
	err := decoder.Decode(&value)
	if errors.Is(err, io.EOF) {
		if route.isBodyRequired {
			return nil, errors.New("the request needs a JSON body")
		}
		return []byte("{}"), nil
	}
	if err != nil {
		return nil, err
	}

	value, err = normalizeValue(value, route.bodySchema, "")
	if err != nil {
		return nil, err
	}
	if violation, ok := errors.AsType[*openapi3.SchemaError](route.bodySchema.VisitJSON(value)); ok {
		return nil, describeViolation(violation)
	}
	return json.Marshal(value)
}

// normalizeValue trims strings, checks their formats and drops unknown properties. Go would
// otherwise match a property such as "NAME" to a field, past the validation of "name".
func normalizeValue(value any, schema *openapi3.Schema, field string) (_ any, err error) {
	if len(schema.AllOf) == 1 {
		schema = schema.AllOf[0].Value
	}
	switch typed := value.(type) {
	case string:
		text := strings.TrimSpace(typed)
		return text, checkText(text, schema.Format, field)
	case []any:
		for index := 0; schema.Items != nil && index < len(typed); index++ {
			if typed[index], err = normalizeValue(typed[index], schema.Items.Value, field); err != nil {
				return nil, err
			}
		}
	case map[string]any:
		for name := range typed {
			property := schema.Properties[name]
			if property == nil {
				delete(typed, name)
			} else if typed[name], err = normalizeValue(typed[name], property.Value, name); err != nil {
				return nil, err
			}
		}
	}
	return value, nil
}

func checkText(text, format, field string) error {
	if strings.ContainsRune(text, 0) {
		return domain.NewFieldError(field, "%s contains a NUL character", field)
	}
	switch format {
	case "date":
		return domain.Date(text).Validate(field)
	case "wall-clock":
		return domain.WallClock(text).Validate(field)
	case "date-time":
		instant, err := time.Parse(time.RFC3339, text)
		if err != nil {
			return domain.NewFieldError(field, "%s is not an RFC 3339 instant", field)
		}
		return domain.NewDate(instant.UTC()).Validate(field)
	case "uuid":
		// GORM reads the nil UUID as an absent primary key. Other spellings would defeat uniqueItems.
		if id, err := uuid.Parse(text); err != nil || id == uuid.Nil || id.String() != text {
			return domain.NewFieldError(field, "%s is not a lowercase, hyphenated, non-nil UUID", field)
		}
	}
	return nil
}

func describeViolation(violation *openapi3.SchemaError) error {
	field := strings.Join(violation.JSONPointer(), ".")
	if inner, ok := errors.AsType[*openapi3.SchemaError](violation.Origin); ok {
		violation = inner
	}
	if violation.SchemaField == "minLength" {
		return domain.NewFieldError(field, "%s is blank", field)
	}
	return domain.NewFieldError(field, "%s is invalid: %s", cmp.Or(field, "the body"), violation.Reason)
}
