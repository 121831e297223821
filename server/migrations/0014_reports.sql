CREATE TYPE report_target_type AS ENUM ('user', 'post', 'comment', 'message', 'recruitment');
-- Declared most severe first: the queue sorts by this type.
CREATE TYPE report_reason AS ENUM (
    'minor', 'threat', 'sexual', 'harassment', 'impersonation', 'ticket_resale', 'spam', 'other'
);
CREATE TYPE report_state AS ENUM ('open', 'actioned', 'dismissed');

CREATE TABLE reports (
    -- UUIDv7, so that the order of ids is the order of submission.
    id uuid PRIMARY KEY,
    reporter_id uuid NOT NULL REFERENCES users,
    target_type report_target_type NOT NULL,
    target_id uuid NOT NULL,
    author_id uuid NOT NULL REFERENCES users,
    reason report_reason NOT NULL,
    -- note and snapshot become NULL when they are purged.
    note text,
    snapshot jsonb,
    state report_state NOT NULL DEFAULT 'open',
    staff_action_id bigint REFERENCES staff_actions,
    created_at timestamptz NOT NULL,
    resolved_at timestamptz,
    CHECK ((state = 'open') = (resolved_at IS NULL)),
    CHECK (state <> 'open' OR snapshot IS NOT NULL)
);
CREATE INDEX reports_open_idx ON reports (target_id, reason, id) WHERE state = 'open';
CREATE INDEX reports_author_id_idx ON reports (author_id, id);
CREATE INDEX reports_reporter_id_idx ON reports (reporter_id, target_id);
CREATE INDEX reports_staff_action_id_idx ON reports (staff_action_id) WHERE staff_action_id IS NOT NULL;
CREATE INDEX reports_purge_idx ON reports (resolved_at) WHERE snapshot IS NOT NULL;

-- Copies of reported photos, shared by all reports that show them. They are in the database so
-- that they commit with the report and outlive the objects in photo storage.
CREATE TABLE snapshot_photos (
    id uuid PRIMARY KEY,
    jpeg bytea NOT NULL
);

CREATE TABLE report_photos (
    report_id uuid NOT NULL REFERENCES reports,
    photo_id uuid NOT NULL REFERENCES snapshot_photos,
    PRIMARY KEY (report_id, photo_id)
);
CREATE INDEX report_photos_photo_id_idx ON report_photos (photo_id);

-- A conversation that a block or a deletion removed from user_id's chats.
CREATE TABLE ended_conversations (
    user_id uuid NOT NULL REFERENCES users,
    other_user_id uuid NOT NULL REFERENCES users,
    conversation_id uuid NOT NULL,
    ended_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, other_user_id)
);
CREATE INDEX ended_conversations_list_idx ON ended_conversations (user_id, ended_at, conversation_id);

CREATE INDEX blocks_list_idx ON blocks (blocker_id, created_at, blocked_id);
