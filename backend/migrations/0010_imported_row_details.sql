-- +goose Up
-- The columns are null for the rows of earlier imports, which only their fingerprint identifies.
ALTER TABLE imported_rows
    ADD member_fingerprint uuid,
    ADD date               date,
    ADD description_hash   uuid,
    ADD cost_minor         bigint;

-- +goose Down
ALTER TABLE imported_rows DROP member_fingerprint, DROP date, DROP description_hash, DROP cost_minor;
