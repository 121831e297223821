-- Deletions that a user requested by mail and staff entered. They can be cancelled until delete_at.
CREATE TABLE scheduled_deletions (
    user_id uuid PRIMARY KEY REFERENCES users,
    delete_at timestamptz NOT NULL
);
