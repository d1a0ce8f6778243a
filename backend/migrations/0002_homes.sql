-- +goose Up
CREATE TABLE homes (
    id                 uuid PRIMARY KEY,
    epoch              uuid NOT NULL,
    version            bigint NOT NULL,
    row_version        bigint NOT NULL,
    name               text NOT NULL,
    currency           text NOT NULL,
    time_zone          text NOT NULL,
    plan_type          text NOT NULL CHECK (plan_type IN ('housemate', 'wholeHome')),
    covered_by_user_id uuid UNIQUE REFERENCES users,
    invite_code        text NOT NULL UNIQUE,
    default_split      jsonb NOT NULL,
    created_at         timestamptz NOT NULL
) WITH (fillfactor = 70);
COMMENT ON TABLE homes IS 'A household. version counts its changes; row_version is the last change of this row.';

CREATE TABLE members (
    home_id      uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
    user_id      uuid NOT NULL REFERENCES users,
    version      bigint NOT NULL,
    display_name text NOT NULL,
    avatar_ref   uuid,
    role         text NOT NULL CHECK (role IN ('admin', 'member')),
    joined_at    timestamptz NOT NULL,
    rejoined_at  timestamptz,
    left_at      timestamptz,
    PRIMARY KEY (home_id, user_id)
);
CREATE INDEX ON members (user_id);
COMMENT ON TABLE members IS 'A current or former member, with the copy of their profile that housemates sync.';

CREATE TABLE synced_rows (
    home_id  uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
    row_id   uuid NOT NULL,
    version  bigint NOT NULL,
    property text COLLATE "C" NOT NULL,
    object   text NOT NULL,
    PRIMARY KEY (home_id, row_id, property)
);
CREATE INDEX ON synced_rows (home_id, version);
COMMENT ON TABLE synced_rows IS 'The JSON of each row that phones sync, stored with the row. A migration that changes such a row changes its object too.';

CREATE TABLE idempotency_keys (
    home_id uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
    user_id uuid NOT NULL,
    key     text NOT NULL,
    version bigint NOT NULL,
    PRIMARY KEY (home_id, user_id, key)
);
COMMENT ON TABLE idempotency_keys IS 'The version that each accepted write produced. Keys never expire.';

CREATE TABLE photos (
    ref         uuid PRIMARY KEY,
    home_id     uuid REFERENCES homes ON DELETE SET NULL,
    uploaded_by uuid NOT NULL REFERENCES users,
    is_avatar   boolean NOT NULL,
    created_at  timestamptz NOT NULL
);
CREATE INDEX ON photos (home_id);
CREATE INDEX ON photos (uploaded_by);
COMMENT ON TABLE photos IS 'A stored image. Foreign keys to it keep the cleanup job from removing one in use.';
ALTER TABLE users ADD FOREIGN KEY (avatar_ref) REFERENCES photos;

-- +goose Down
ALTER TABLE users DROP CONSTRAINT users_avatar_ref_fkey;
DROP TABLE photos, idempotency_keys, synced_rows, members, homes;
