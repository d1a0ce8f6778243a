-- +goose Up
CREATE TABLE shopping_items (
    id           uuid PRIMARY KEY,
    home_id      uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
    version      bigint NOT NULL,
    name         text NOT NULL,
    quantity     text NOT NULL,
    category     text NOT NULL CHECK (category IN ('groceries', 'cleaning', 'essentials', 'other')),
    urgent       boolean NOT NULL,
    status       text NOT NULL CHECK (status IN ('pending', 'purchased')),
    added_by     uuid NOT NULL,
    created_at   timestamptz NOT NULL,
    purchase_id  uuid,
    purchased_by uuid,
    purchased_at timestamptz,
    deleted_at   timestamptz
);
CREATE INDEX ON shopping_items (home_id);
COMMENT ON TABLE shopping_items IS 'An entry of the shopping list. purchase_id names the purchase that an untick may revert.';

CREATE TABLE events (
    id         uuid PRIMARY KEY,
    home_id    uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
    version    bigint NOT NULL,
    title      text NOT NULL,
    start_at   text NOT NULL,
    end_at     text NOT NULL,
    all_day    boolean NOT NULL,
    type       text NOT NULL CHECK (type IN ('event', 'meeting')),
    location   text NOT NULL,
    notes      text NOT NULL,
    created_by uuid NOT NULL,
    created_at timestamptz NOT NULL,
    deleted_at timestamptz
);
CREATE INDEX ON events (home_id);
COMMENT ON TABLE events IS 'A calendar entry. start_at and end_at are on the clock of the home.';

CREATE TABLE announcements (
    id         uuid PRIMARY KEY,
    home_id    uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
    version    bigint NOT NULL,
    author_id  uuid NOT NULL,
    body       text NOT NULL,
    pinned     boolean NOT NULL,
    created_at timestamptz NOT NULL,
    edited_at  timestamptz,
    deleted_at timestamptz
);
CREATE INDEX ON announcements (home_id);
COMMENT ON TABLE announcements IS 'A post to the whole home.';

-- +goose Down
DROP TABLE announcements, events, shopping_items;
