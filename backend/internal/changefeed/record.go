package changefeed

import (
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"hallway/backend/internal/database"
)

// rowKey identifies a row of synced_rows within its home.
type rowKey struct {
	property string
	id       uuid.UUID
}

// encodedRow is the latest state of a changed row.
type encodedRow struct {
	version int64
	object  string
}

// recordQuery stores version $2 of home $1, idempotency key $4 of user $3, and the rows in $5 to $8.
// It returns the members who may receive the change. For a home that the batch deleted it stores
// nothing and returns no member. The key can exist only if a concurrent copy of this write also
// changed nothing.
const recordQuery = `
WITH home AS (
  UPDATE homes SET version = $2 WHERE id = $1 RETURNING id
), recorded_key AS (
  INSERT INTO idempotency_keys (home_id, user_id, key, version)
  SELECT id, $3, $4::text, $2 FROM home WHERE $4 IS NOT NULL
  ON CONFLICT DO NOTHING
), recorded_rows AS (
  INSERT INTO synced_rows (home_id, property, row_id, version, object)
  SELECT id, changed.* FROM home, unnest($5::text[], $6::uuid[], $7::bigint[], $8::text[]) changed
  ON CONFLICT (home_id, row_id, property) DO UPDATE SET version = excluded.version, object = excluded.object
)
SELECT coalesce(json_agg(user_id), '[]') FROM members
WHERE home_id = (SELECT id FROM home) AND left_at IS NULL`

// encodeRow keeps the JSON of a stored row for the next recordChanges. A large write records its
// rows as it goes, which bounds their memory.
func (tx *Tx) encodeRow(row database.Row) error {
	object, err := json.Marshal(row)
	if err != nil {
		return fmt.Errorf("encode %T: %w", row, err)
	}
	key := rowKey{property: database.GetProperty(row), id: row.GetID()}
	tx.unrecordedRows[key] = encodedRow{version: row.GetVersion(), object: string(object)}
	if len(tx.unrecordedRows) >= maxRowsPerVersion {
		_, err = tx.recordChanges(nil)
	}
	return err
}

// recordChanges stores the home's version, its encoded rows, and idempotencyKey unless that is nil.
// It returns the ids of the current members.
func (tx *Tx) recordChanges(idempotencyKey *string) ([]uuid.UUID, error) {
	var properties, objects []string
	var ids []uuid.UUID
	var versions []int64
	for key, row := range tx.unrecordedRows {
		properties, ids = append(properties, key.property), append(ids, key.id)
		versions, objects = append(versions, row.version), append(objects, row.object)
	}
	clear(tx.unrecordedRows)

	var memberIDsJSON []byte
	err := tx.DB.Raw(recordQuery, tx.Home.ID, tx.changes.ToVersion, tx.UserID, idempotencyKey, properties, ids, versions, objects).
		Row().Scan(&memberIDsJSON)
	if err != nil {
		return nil, fmt.Errorf("record version %d of home %s: %w", tx.changes.ToVersion, tx.Home.ID, err)
	}
	var memberIDs []uuid.UUID
	if err := json.Unmarshal(memberIDsJSON, &memberIDs); err != nil {
		return nil, fmt.Errorf("decode the member ids of home %s: %w", tx.Home.ID, err)
	}
	return memberIDs, nil
}
