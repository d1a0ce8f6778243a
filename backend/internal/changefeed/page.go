package changefeed

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"

	"gorm.io/gorm"

	"hallway/backend/internal/database"
)

const (
	// maxRowsPerPage exceeds maxRowsPerVersion, so that every page holds at least one whole version.
	maxRowsPerPage = 2000
	// chunkBytes is how much of a page is written at once, so that a large one is never copied whole.
	chunkBytes = 32 << 10
	// boundsProperty marks the result row of pageQuery that says where the page ends.
	boundsProperty = "bounds"
)

// pageQuery reads the changes of home $1 after version $2, if user $3 is still a member. Each result
// row is the name of a ChangeSet property and one JSON object for it. A page that reaches row $4 ends
// before that row's version, which the limit would cut in two.
const pageQuery = `
WITH bounds AS (
  SELECT coalesce(last_row.version - 1, homes.version) AS to_version, last_row.version IS NOT NULL AS has_more
  FROM homes, members LEFT JOIN (
    SELECT version FROM synced_rows WHERE home_id = $1 AND version > $2 ORDER BY version OFFSET $4 - 1 LIMIT 1
  ) last_row ON true
  WHERE homes.id = $1 AND members.home_id = $1 AND members.user_id = $3 AND members.left_at IS NULL
)
SELECT 'bounds', json_build_object('toVersion', to_version, 'hasMore', has_more)::text FROM bounds
UNION ALL (
  SELECT property, object FROM synced_rows
  WHERE home_id = $1 AND version > $2 AND version <= (SELECT to_version FROM bounds) ORDER BY version
)`

// Page is a change set whose rows are already encoded.
type Page struct {
	header            *database.ChangeSet
	objectsByProperty map[string][]string
}

// loadRows reads the rows after the header's FromVersion, and sets where the page ends.
func (p *Page) loadRows(db *gorm.DB, actor Actor) error {
	rows, err := db.Raw(pageQuery, actor.HomeID, p.header.FromVersion, actor.UserID, maxRowsPerPage).Rows()
	if err != nil {
		return err
	}
	defer rows.Close()
	p.objectsByProperty = map[string][]string{}
	var property, object string
	for rows.Next() {
		if err := rows.Scan(&property, &object); err != nil {
			return err
		}
		if property != boundsProperty {
			p.objectsByProperty[property] = append(p.objectsByProperty[property], object)
		} else if err := json.Unmarshal([]byte(object), p.header); err != nil {
			return err
		}
	}
	return rows.Err()
}

// WriteJSON writes the page in the JSON form of a database.ChangeSet.
func (p *Page) WriteJSON(writer io.Writer) error {
	headerJSON, err := json.Marshal(p.header)
	if err != nil {
		return err
	}
	chunk := bytes.NewBuffer(bytes.TrimSuffix(headerJSON, []byte("}")))
	for property, objects := range p.objectsByProperty {
		if property == database.HomeProperty {
			fmt.Fprintf(chunk, ",%q:%s", property, objects[0])
			continue
		}
		separator := fmt.Sprintf(",%q:[", property)
		for _, object := range objects {
			chunk.WriteString(separator)
			chunk.WriteString(object)
			separator = ","
			if chunk.Len() < chunkBytes {
				continue
			}
			if _, err := chunk.WriteTo(writer); err != nil {
				return err
			}
		}
		chunk.WriteString("]")
	}
	chunk.WriteString("}")
	_, err = chunk.WriteTo(writer)
	return err
}
