-- +goose Up
ALTER TABLE expenses ADD receipt_pending_by uuid;
COMMENT ON COLUMN expenses.receipt_pending_by IS 'The member who last set receipt_pending, and whose phone has the file.';
UPDATE expenses SET receipt_pending_by = created_by WHERE receipt_pending;
CREATE INDEX expenses_pending_receipts ON expenses (home_id) WHERE receipt_pending;
CREATE INDEX chore_completions_pending_photos ON chore_completions (home_id) WHERE photo_pending;

-- +goose Down
DROP INDEX chore_completions_pending_photos, expenses_pending_receipts;
ALTER TABLE expenses DROP receipt_pending_by;
