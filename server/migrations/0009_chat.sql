CREATE TYPE open_reason AS ENUM ('likes_paid', 'friends', 'recruitment');

-- Every message updates its conversation. No updated column is indexed and pages keep free
-- space, so that the update is heap-only; the chat list sorts one user's conversations instead.
CREATE TABLE conversations (
    id uuid PRIMARY KEY,
    user_a uuid NOT NULL REFERENCES users,
    user_b uuid NOT NULL REFERENCES users,
    opened_by uuid NOT NULL,
    open_reason open_reason NOT NULL,
    -- The recipient of a paid conversation, until its first message.
    hidden_from uuid,
    last_sequence_number bigint NOT NULL DEFAULT 0,
    user_a_read_sequence_number bigint NOT NULL DEFAULT 0,
    user_b_read_sequence_number bigint NOT NULL DEFAULT 0,
    -- The number of the partner's messages after the user's read position.
    user_a_unread_count bigint NOT NULL DEFAULT 0,
    user_b_unread_count bigint NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL,
    -- Equal to created_at until the first message.
    last_message_at timestamptz NOT NULL,
    UNIQUE (user_a, user_b),
    CHECK (user_a < user_b)
) WITH (fillfactor = 80);
CREATE INDEX conversations_user_b_idx ON conversations (user_b);

CREATE TABLE messages (
    id uuid NOT NULL UNIQUE,
    conversation_id uuid NOT NULL REFERENCES conversations,
    sequence_number bigint NOT NULL,
    -- No foreign key: it would lock users after conversations, the reverse of every other
    -- transaction's order. The sender is always user_a or user_b.
    sender_id uuid NOT NULL,
    client_id uuid NOT NULL,
    -- NULL once erased.
    body text,
    hidden boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (conversation_id, sequence_number),
    UNIQUE (sender_id, client_id)
);

-- Deleted users whose message bodies are still kept for reports.
CREATE TABLE message_erasures (
    user_id uuid PRIMARY KEY REFERENCES users,
    erase_at timestamptz NOT NULL
);
CREATE INDEX message_erasures_erase_at_idx ON message_erasures (erase_at);

-- The conversations that viewer_id may read and write, from that user's side.
CREATE FUNCTION visible_conversations(viewer_id uuid)
RETURNS TABLE (
    id uuid,
    partner_id uuid,
    partner profiles,
    open_reason open_reason,
    last_sequence_number bigint,
    last_message_at timestamptz,
    read_sequence_number bigint,
    partner_read_sequence_number bigint,
    unread_count bigint
)
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT id, profile.user_id, profile, open_reason, last_sequence_number, last_message_at,
           CASE viewer_id WHEN user_a THEN user_a_read_sequence_number ELSE user_b_read_sequence_number END,
           CASE viewer_id WHEN user_a THEN user_b_read_sequence_number ELSE user_a_read_sequence_number END,
           CASE viewer_id WHEN user_a THEN user_a_unread_count ELSE user_b_unread_count END
    FROM conversations
    JOIN visible_profiles(viewer_id) profile
        ON profile.user_id = CASE viewer_id WHEN user_a THEN user_b ELSE user_a END
    WHERE (user_a = viewer_id OR user_b = viewer_id) AND hidden_from IS DISTINCT FROM viewer_id
$$;

CREATE TYPE chat_message AS (
    id uuid,
    conversation_id uuid,
    sequence_number bigint,
    sender_id uuid,
    client_id uuid,
    body text,
    created_at timestamptz
);

-- What the participants may see of a message: a hidden one has no body.
CREATE FUNCTION build_chat_message(message messages) RETURNS chat_message
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
    SELECT ROW(
        message.id,
        message.conversation_id,
        message.sequence_number,
        message.sender_id,
        message.client_id,
        CASE WHEN NOT message.hidden THEN message.body END,
        message.created_at
    )::chat_message
$$;
