CREATE TABLE likes (
    id uuid PRIMARY KEY,
    from_user uuid NOT NULL REFERENCES users,
    to_user uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    UNIQUE (from_user, to_user),
    CHECK (from_user <> to_user)
);

CREATE TABLE friendships (
    user_a uuid NOT NULL REFERENCES users,
    user_b uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_a, user_b),
    CHECK (user_a < user_b)
);
