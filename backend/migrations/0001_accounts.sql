-- +goose Up
CREATE TABLE users (
    id               uuid PRIMARY KEY,
    display_name     text NOT NULL,
    email            text UNIQUE,
    avatar_ref       uuid,
    created_at       timestamptz NOT NULL,
    trial_started_at timestamptz NOT NULL,
    deleted_at       timestamptz
);
CREATE INDEX ON users (avatar_ref) WHERE avatar_ref IS NOT NULL;
COMMENT ON TABLE users IS 'An account. A deleted one keeps only its id, so that balances still add up.';

CREATE TABLE sessions (
    id            uuid PRIMARY KEY,
    user_id       uuid NOT NULL REFERENCES users,
    expires_at    timestamptz NOT NULL,
    push_token    text UNIQUE,
    push_platform text CHECK (push_platform IN ('ios', 'android'))
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);
COMMENT ON TABLE sessions IS 'One signed-in device. Deleting the row revokes its token.';

CREATE TABLE apple_identities (
    subject       text PRIMARY KEY,
    user_id       uuid NOT NULL REFERENCES users,
    refresh_token text
);
CREATE INDEX ON apple_identities (user_id);
COMMENT ON TABLE apple_identities IS 'An Apple sign-in of an account. refresh_token serves only to revoke it.';

CREATE TABLE apple_nonces (
    nonce      text PRIMARY KEY,
    expires_at timestamptz NOT NULL
);
COMMENT ON TABLE apple_nonces IS 'A nonce that no Apple sign-in has used yet.';

CREATE TABLE verification_codes (
    subject_hash  bytea PRIMARY KEY,
    user_id       uuid REFERENCES users,
    email         text NOT NULL,
    code_hash     bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);
COMMENT ON TABLE verification_codes IS 'The latest mailed code for one purpose and subject.';

CREATE TABLE rate_limit_counters (
    key_hash   bytea PRIMARY KEY,
    count      integer NOT NULL,
    expires_at timestamptz NOT NULL
);
COMMENT ON TABLE rate_limit_counters IS 'Fixed-window counters, shared by all replicas.';

CREATE TABLE entitlements (
    source            text NOT NULL CHECK (source IN ('appStore', 'play', 'student')),
    external_id       text NOT NULL,
    user_id           uuid NOT NULL REFERENCES users,
    kind              text NOT NULL CHECK (kind IN ('housemate', 'wholeHome', 'student')),
    product_id        text,
    expires_at        timestamptz NOT NULL,
    verified_at       timestamptz NOT NULL,
    period_started_at timestamptz NOT NULL,
    is_replaced       boolean NOT NULL,
    is_unacknowledged boolean NOT NULL,
    will_renew        boolean NOT NULL,
    PRIMARY KEY (source, external_id)
);
CREATE INDEX ON entitlements (user_id);
CREATE INDEX ON entitlements (expires_at) WHERE source = 'play';
COMMENT ON TABLE entitlements IS 'A verified subscription or university address, owned by one account.';

-- +goose Down
DROP TABLE entitlements, rate_limit_counters, verification_codes, apple_nonces, apple_identities, sessions, users;
