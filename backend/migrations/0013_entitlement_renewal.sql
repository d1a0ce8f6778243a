-- +goose Up
ALTER TABLE entitlements ADD will_renew boolean NOT NULL DEFAULT false;
-- A subscription renews unless its store reports otherwise.
UPDATE entitlements SET will_renew = true WHERE source <> 'student' AND NOT is_replaced;

-- +goose Down
ALTER TABLE entitlements DROP will_renew;
