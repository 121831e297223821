CREATE TABLE likes (
    id uuid PRIMARY KEY,
    from_user uuid NOT NULL REFERENCES users,
    to_user uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    UNIQUE (from_user, to_user),
    CHECK (from_user <> to_user)
);
CREATE INDEX likes_received_idx ON likes (to_user, created_at, from_user);
CREATE INDEX likes_sent_idx ON likes (from_user, created_at, to_user);

-- A row exists exactly when both users' likes exist.
CREATE TABLE friendships (
    user_a uuid NOT NULL REFERENCES users,
    user_b uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_a, user_b),
    CHECK (user_a < user_b)
);
CREATE INDEX friendships_user_b_idx ON friendships (user_b);
