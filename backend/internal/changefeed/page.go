package changefeed

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"

	"gorm.io/gorm"

	"hallway/backend/internal/database"
)

// chunkBytes is how much of a page is written at once, so that a large one is never copied whole.
const chunkBytes = 32 << 10

// Page is a change set whose rows PostgreSQL has already encoded.
type Page struct {
	header        *database.ChangeSet
	objectsByName map[string][]string
}

// loadRows reads the result of the page query.
func (p *Page) loadRows(query *gorm.DB) error {
	rows, err := query.Rows()
	if err != nil {
		return err
	}
	defer rows.Close()
	p.objectsByName = map[string][]string{}
	var name, object string
	for rows.Next() {
		if err := rows.Scan(&name, &object); err != nil {
			return err
		}
		if name != boundsProperty {
			p.objectsByName[name] = append(p.objectsByName[name], object)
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
	for name, objects := range p.objectsByName {
		if name == homeProperty {
			fmt.Fprintf(chunk, ",%q:%s", name, objects[0])
			continue
		}
		separator := fmt.Sprintf(",%q:[", name)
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
