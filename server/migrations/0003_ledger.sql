CREATE TYPE ledger_reason AS ENUM (
    'daily_login', 'join_grant', 'monthly_grant', 'like_sent', 'message_open', 'refund'
);

CREATE TABLE like_ledger (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    delta integer NOT NULL CHECK (delta <> 0),
    reason ledger_reason NOT NULL,
    -- The like or conversation that was paid for, and the user it was addressed to.
    ref_id uuid,
    recipient_id uuid REFERENCES users,
    created_at timestamptz NOT NULL
);
CREATE INDEX like_ledger_history_idx ON like_ledger (user_id, created_at, id);
CREATE INDEX like_ledger_recipient_id_idx ON like_ledger (recipient_id) WHERE recipient_id IS NOT NULL;
