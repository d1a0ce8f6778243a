-- +goose Up
CREATE TABLE concurrent_purchases (
    item_id      uuid NOT NULL REFERENCES shopping_items ON DELETE CASCADE,
    purchase_id  uuid NOT NULL,
    purchased_by uuid NOT NULL,
    purchased_at timestamptz NOT NULL,
    PRIMARY KEY (item_id, purchase_id)
);
COMMENT ON TABLE concurrent_purchases IS 'A purchase of an item that shows a later one. It shows again if that one is unticked.';

-- +goose Down
DROP TABLE concurrent_purchases;
