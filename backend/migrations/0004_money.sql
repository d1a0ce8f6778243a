-- +goose Up
CREATE TABLE expense_series (
    id           uuid PRIMARY KEY,
    home_id      uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
    version      bigint NOT NULL,
    title        text NOT NULL,
    amount_minor bigint NOT NULL CHECK (amount_minor > 0),
    payer_id     uuid NOT NULL,
    category     text NOT NULL CHECK (category IN ('rent', 'utilities', 'groceries', 'other')),
    split_mode   text NOT NULL CHECK (split_mode IN ('equal', 'custom')),
    shares       jsonb NOT NULL,
    repeat_rule  text NOT NULL CHECK (repeat_rule IN ('weekly', 'monthly', 'yearly')),
    anchor_day   integer NOT NULL CHECK (anchor_day BETWEEN 1 AND 31),
    next_run_on  date NOT NULL,
    status       text NOT NULL CHECK (status IN ('active', 'paused')),
    created_by   uuid NOT NULL,
    created_at   timestamptz NOT NULL,
    deleted_at   timestamptz
);
CREATE INDEX ON expense_series (home_id);
CREATE INDEX ON expense_series (next_run_on) WHERE status = 'active' AND deleted_at IS NULL;
COMMENT ON TABLE expense_series IS 'The template of a repeating expense.';

CREATE TABLE expenses (
    id                 uuid PRIMARY KEY,
    home_id            uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
    version            bigint NOT NULL,
    title              text NOT NULL,
    amount_minor       bigint NOT NULL CHECK (amount_minor > 0),
    payer_id           uuid NOT NULL,
    category           text NOT NULL CHECK (category IN ('rent', 'utilities', 'groceries', 'other')),
    split_mode         text NOT NULL CHECK (split_mode IN ('equal', 'custom')),
    shares             jsonb NOT NULL,
    date               date NOT NULL,
    receipt_ref        uuid REFERENCES photos,
    receipt_pending    boolean NOT NULL,
    series_id          uuid REFERENCES expense_series ON DELETE CASCADE,
    scheduled_on       date,
    created_by         uuid NOT NULL,
    created_at         timestamptz NOT NULL,
    updated_by         uuid,
    updated_at         timestamptz,
    deleted_by         uuid,
    deleted_at         timestamptz,
    receipt_pending_by uuid
);
CREATE INDEX ON expenses (home_id);
CREATE UNIQUE INDEX ON expenses (series_id, scheduled_on) WHERE series_id IS NOT NULL;
CREATE INDEX ON expenses (receipt_ref) WHERE receipt_ref IS NOT NULL;
CREATE INDEX expenses_pending_receipts ON expenses (home_id) WHERE receipt_pending;
COMMENT ON COLUMN expenses.receipt_pending_by IS 'The member who last set receipt_pending, and whose phone has the file.';
COMMENT ON TABLE expenses IS 'A cost with its shares, which are one value because they only change together.';

CREATE TABLE settlements (
    id           uuid PRIMARY KEY,
    home_id      uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
    version      bigint NOT NULL,
    from_user_id uuid NOT NULL,
    to_user_id   uuid NOT NULL CHECK (to_user_id <> from_user_id),
    amount_minor bigint NOT NULL CHECK (amount_minor > 0),
    at           timestamptz NOT NULL,
    created_by   uuid NOT NULL,
    created_at   timestamptz NOT NULL,
    deleted_by   uuid,
    deleted_at   timestamptz
);
CREATE INDEX ON settlements (home_id);
COMMENT ON TABLE settlements IS 'A payment from one member to another.';

-- +goose Down
DROP TABLE settlements, expenses, expense_series;
