-- +goose Up
CREATE TABLE app_store_refunds (
    subscription_id   text NOT NULL,
    period_started_at timestamptz NOT NULL,
    expires_at        timestamptz NOT NULL,
    reported_at       timestamptz NOT NULL,
    PRIMARY KEY (subscription_id, period_started_at)
);
COMMENT ON TABLE app_store_refunds IS 'A refunded billing period. It names no account, and outlives the one that bought it.';

-- +goose Down
DROP TABLE app_store_refunds;
