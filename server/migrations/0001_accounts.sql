CREATE TYPE user_status AS ENUM ('active', 'suspended', 'deleted');
CREATE TYPE user_language AS ENUM ('ja', 'en');
CREATE TYPE message_permission AS ENUM ('everyone', 'women', 'friends');

-- A deleted user keeps a row without an address, so that the ledger stays consistent.
CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text UNIQUE,
    password_hash text,
    status user_status NOT NULL DEFAULT 'active',
    suspension_reason text,
    is_adult_confirmed boolean NOT NULL CHECK (is_adult_confirmed),
    terms_version text NOT NULL,
    language user_language NOT NULL DEFAULT 'ja',
    message_permission message_permission NOT NULL DEFAULT 'everyone',
    -- Always equal to the sum of this user's like_ledger.delta.
    like_balance integer NOT NULL DEFAULT 0 CHECK (like_balance >= 0),
    last_daily_grant_date date,
    created_at timestamptz NOT NULL,
    CHECK ((status = 'deleted') = (email IS NULL))
);

CREATE TABLE sessions (
    token_hash bytea PRIMARY KEY,
    id uuid NOT NULL UNIQUE,
    user_id uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_idx ON sessions (user_id);

-- email_hash is a keyed hash; these three tables hold no address.
CREATE TABLE one_time_codes (
    email_hash bytea PRIMARY KEY,
    request_id uuid NOT NULL,
    -- NULL until the mail job has generated the code.
    code_hash text,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

CREATE TABLE attempt_counters (
    name text NOT NULL,
    subject_hash bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (subject_hash, name)
);
CREATE INDEX attempt_counters_expires_at_idx ON attempt_counters (expires_at);

CREATE TABLE banned_addresses (
    email_hash bytea PRIMARY KEY
);
