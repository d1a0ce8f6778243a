-- +goose Up
CREATE TABLE chores (
    id              uuid PRIMARY KEY,
    home_id         uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
    version         bigint NOT NULL,
    title           text NOT NULL,
    notes           text NOT NULL,
    difficulty      integer NOT NULL CHECK (difficulty BETWEEN 1 AND 3),
    due_at          text NOT NULL,
    anchor_day      integer NOT NULL CHECK (anchor_day BETWEEN 1 AND 31),
    repeat_rule     text NOT NULL CHECK (repeat_rule IN ('none', 'daily', 'weekly', 'monthly')),
    repeat_interval integer NOT NULL CHECK (repeat_interval BETWEEN 1 AND 12),
    assignee_id     uuid,
    rotation        jsonb NOT NULL,
    rotation_index  integer NOT NULL,
    photo_required  boolean NOT NULL,
    status          text NOT NULL CHECK (status IN ('pending', 'completed')),
    created_by      uuid NOT NULL,
    created_at      timestamptz NOT NULL,
    deleted_at      timestamptz
);
CREATE INDEX ON chores (home_id);
COMMENT ON TABLE chores IS 'A task. due_at is a date, or a date and time, on the clock of the home.';

CREATE TABLE chore_completions (
    id            uuid PRIMARY KEY,
    home_id       uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
    version       bigint NOT NULL,
    chore_id      uuid NOT NULL REFERENCES chores ON DELETE CASCADE,
    due_at        text NOT NULL,
    done_by       uuid NOT NULL,
    done_at       timestamptz NOT NULL,
    difficulty    integer NOT NULL,
    assignee_id   uuid,
    advanced      boolean NOT NULL,
    photo_ref     uuid REFERENCES photos,
    photo_pending boolean NOT NULL,
    deleted_at    timestamptz
);
CREATE INDEX ON chore_completions (home_id);
CREATE INDEX chore_completions_pending_photos ON chore_completions (home_id) WHERE photo_pending;
CREATE INDEX ON chore_completions (chore_id, due_at);
CREATE INDEX ON chore_completions (photo_ref) WHERE photo_ref IS NOT NULL;
COMMENT ON TABLE chore_completions IS 'One member completing the occurrence of a chore that was due at due_at.';

CREATE TABLE absences (
    id         uuid PRIMARY KEY,
    home_id    uuid NOT NULL REFERENCES homes ON DELETE CASCADE,
    version    bigint NOT NULL,
    user_id    uuid NOT NULL,
    start_date date NOT NULL,
    end_date   date NOT NULL CHECK (end_date >= start_date),
    created_by uuid NOT NULL,
    created_at timestamptz NOT NULL,
    deleted_at timestamptz
);
CREATE INDEX ON absences (home_id);
COMMENT ON TABLE absences IS 'Dates, both ends included, on which rotations pass over a member.';

-- +goose Down
DROP TABLE absences, chore_completions, chores;
