-- +goose Up
ALTER TABLE photos ADD is_cleanup_candidate boolean NOT NULL DEFAULT true;
COMMENT ON COLUMN photos.is_cleanup_candidate IS 'False from when the cleanup job finds a reference until a row drops one.';
CREATE INDEX photos_cleanup_candidates ON photos (created_at) WHERE is_cleanup_candidate;
CREATE INDEX photos_without_home ON photos (created_at) WHERE home_id IS NULL AND NOT is_avatar;

-- The trigger's argument names the referencing column.
-- +goose StatementBegin
CREATE FUNCTION mark_cleanup_candidate() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE photos SET is_cleanup_candidate = true WHERE ref = (to_jsonb(OLD) ->> TG_ARGV[0])::uuid;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER release_receipt AFTER UPDATE OF receipt_ref ON expenses FOR EACH ROW
    WHEN (OLD.receipt_ref IS NOT NULL AND OLD.receipt_ref IS DISTINCT FROM NEW.receipt_ref)
    EXECUTE FUNCTION mark_cleanup_candidate('receipt_ref');
CREATE TRIGGER release_photo AFTER UPDATE OF photo_ref ON chore_completions FOR EACH ROW
    WHEN (OLD.photo_ref IS NOT NULL AND OLD.photo_ref IS DISTINCT FROM NEW.photo_ref)
    EXECUTE FUNCTION mark_cleanup_candidate('photo_ref');
CREATE TRIGGER release_avatar AFTER UPDATE OF avatar_ref ON users FOR EACH ROW
    WHEN (OLD.avatar_ref IS NOT NULL AND OLD.avatar_ref IS DISTINCT FROM NEW.avatar_ref)
    EXECUTE FUNCTION mark_cleanup_candidate('avatar_ref');

-- +goose Down
DROP FUNCTION mark_cleanup_candidate CASCADE;
DROP INDEX photos_without_home;
ALTER TABLE photos DROP is_cleanup_candidate;
