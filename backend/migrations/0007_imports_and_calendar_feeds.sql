-- +goose Up
CREATE TABLE imported_rows (
    home_id            uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
    fingerprint        uuid NOT NULL,
    member_fingerprint uuid NOT NULL,
    date               date NOT NULL,
    description_hash   uuid NOT NULL,
    cost_minor         bigint NOT NULL,
    PRIMARY KEY (home_id, fingerprint)
);
COMMENT ON TABLE imported_rows IS 'A hash of each imported spreadsheet row, so that importing it again adds nothing.';

CREATE TABLE calendar_feeds (
    home_id uuid NOT NULL,
    user_id uuid NOT NULL,
    token   text NOT NULL UNIQUE,
    PRIMARY KEY (home_id, user_id),
    FOREIGN KEY (home_id, user_id) REFERENCES members ON DELETE CASCADE
);
COMMENT ON TABLE calendar_feeds IS 'The secret in the address of a member''s iCalendar feed.';

-- +goose Down
DROP TABLE calendar_feeds, imported_rows;
