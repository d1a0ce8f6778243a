-- +goose Up
ALTER TABLE members ADD COLUMN rejoined_at timestamptz;

-- +goose Down
ALTER TABLE members DROP COLUMN rejoined_at;
