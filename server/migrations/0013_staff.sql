CREATE TABLE staff_accounts (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    name text NOT NULL,
    password_hash text NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE TABLE staff_sessions (
    token_hash bytea PRIMARY KEY,
    staff_id uuid NOT NULL REFERENCES staff_accounts,
    expires_at timestamptz NOT NULL
);

-- The audit log. It holds identifiers and no text written by a user.
CREATE TABLE staff_actions (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    staff_id uuid NOT NULL REFERENCES staff_accounts,
    action jsonb NOT NULL,
    -- The affected user; NULL for a change to fixtures.
    user_id uuid REFERENCES users,
    -- The piece of state that the action changed. Actions on one key are undone newest first.
    state_key text,
    created_at timestamptz NOT NULL,
    undone_by uuid REFERENCES staff_accounts,
    undone_at timestamptz,
    CHECK ((undone_by IS NULL) = (undone_at IS NULL))
);
CREATE INDEX staff_actions_user_id_idx ON staff_actions (user_id, id);
CREATE INDEX staff_actions_state_key_idx ON staff_actions (state_key, id) WHERE undone_at IS NULL;

-- A schedule file between its preview and its import.
CREATE TABLE schedule_uploads (
    id uuid PRIMARY KEY,
    file_name text NOT NULL,
    content bytea NOT NULL,
    season integer,
    should_remove_missing boolean NOT NULL,
    created_at timestamptz NOT NULL
);

-- The bio and photos that staff removed from a profile, kept for undo.
CREATE TABLE hidden_profile_contents (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    bio text NOT NULL,
    photo_ids uuid[] NOT NULL
);
CREATE INDEX hidden_profile_contents_user_id_idx ON hidden_profile_contents (user_id);

CREATE INDEX profiles_nickname_idx ON profiles (lower(nickname), user_id);
