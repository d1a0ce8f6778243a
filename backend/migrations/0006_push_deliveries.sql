-- +goose Up
CREATE TABLE push_deliveries (
    announcement_id uuid NOT NULL REFERENCES announcements ON DELETE CASCADE,
    -- No foreign key, so that a sign-out can never make a post fail.
    session_id      uuid NOT NULL,
    attempt_count   integer NOT NULL,
    next_attempt_at timestamptz NOT NULL,
    PRIMARY KEY (announcement_id, session_id)
);
CREATE INDEX ON push_deliveries (next_attempt_at);
COMMENT ON TABLE push_deliveries IS 'The outbox: an announcement that one device has yet to be notified of.';

-- +goose Down
DROP TABLE push_deliveries;
