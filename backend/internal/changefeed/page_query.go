package changefeed

import (
	"fmt"
	"reflect"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/schema"

	"hallway/backend/internal/database"
)

// maxRowsPerPage exceeds maxRowsPerVersion, so that every page holds at least one whole version.
const maxRowsPerPage = 2000

// The result rows of the page query that are not an element of a list.
const (
	boundsProperty = "page"
	homeProperty   = "home"
)

// pageTemplate reads the changes of home $1 after version $2, if user $3 is still a member.
// Each result row is the name of a ChangeSet property and one JSON object for it.
// A full page ends before its last version, which the limit may have cut in two.
const pageTemplate = `
WITH oldest AS (
  SELECT count(*) = %[1]d AS is_full, max(version) AS last_version
  FROM (%[2]s ORDER BY version LIMIT %[1]d) versions
), page AS MATERIALIZED (
  SELECT CASE WHEN is_full THEN last_version - 1 ELSE homes.version END AS to_version, is_full
  FROM oldest, homes, members
  WHERE homes.id = $1 AND members.home_id = $1 AND members.user_id = $3 AND members.left_at IS NULL
)
SELECT 'page', json_build_object('toVersion', to_version, 'hasMore', is_full)::text FROM page
UNION ALL %[3]s`

const (
	versionsTemplate = `(SELECT version FROM %s WHERE home_id = $1 AND version > $2 ORDER BY version LIMIT %d)`
	// rowsTemplate takes the property, the select list, the table, and its home id and version columns.
	rowsTemplate = `SELECT '%[1]s', row_to_json(r)::text
  FROM (SELECT %[2]s FROM %[3]s WHERE %[4]s = $1 AND %[5]s > $2 AND %[5]s <= (SELECT to_version FROM page)) r`
	// instantTemplate gives the text that encoding/json gives: UTC, without trailing zeros.
	instantTemplate = `rtrim(rtrim(to_char(%s AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS'), '0'), '.') || 'Z'`
)

// buildPageQuery returns one statement that reads a sync page as JSON, which costs about half as much
// as scanning the rows into models and encoding those. It takes the tables from the lists of
// database.ChangeSet and the properties from the models' JSON tags.
func buildPageQuery(db *gorm.DB) (string, error) {
	_, homeColumns, err := describeModel(db, &database.Home{})
	if err != nil {
		return "", err
	}
	var versionQueries []string
	propertyQueries := []string{fmt.Sprintf(rowsTemplate, homeProperty, homeColumns, "homes", "id", "row_version")}
	for list := range reflect.TypeFor[database.ChangeSet]().Fields() {
		if list.Type.Kind() != reflect.Slice {
			continue
		}
		table, columns, err := describeModel(db, reflect.New(list.Type).Interface())
		if err != nil {
			return "", err
		}
		versionQueries = append(versionQueries, fmt.Sprintf(versionsTemplate, table, maxRowsPerPage))
		propertyQueries = append(propertyQueries, fmt.Sprintf(rowsTemplate, getJSONName(list.Tag), columns, table, "home_id", "version"))
	}
	return fmt.Sprintf(pageTemplate, maxRowsPerPage, strings.Join(versionQueries, " UNION ALL "), strings.Join(propertyQueries, " UNION ALL ")), nil
}

// describeModel returns the table of a model, and a select list with a column for each JSON property.
func describeModel(db *gorm.DB, model any) (table, selectList string, err error) {
	statement := gorm.Statement{DB: db}
	if err := statement.Parse(model); err != nil {
		return "", "", fmt.Errorf("parse model %T: %w", model, err)
	}
	var columns []string
	for _, field := range statement.Schema.Fields {
		name, expression := getJSONName(field.Tag), field.DBName
		if name == "-" {
			continue
		}
		if field.DataType == schema.Time {
			expression = fmt.Sprintf(instantTemplate, expression)
		}
		columns = append(columns, fmt.Sprintf("%s AS %q", expression, name))
	}
	return statement.Schema.Table, strings.Join(columns, ", "), nil
}

func getJSONName(tag reflect.StructTag) string {
	name, _, _ := strings.Cut(tag.Get("json"), ",")
	return name
}
