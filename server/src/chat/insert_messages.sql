WITH inserted AS (
    INSERT INTO messages (id, conversation_id, sequence_number, sender_id, client_id, body, created_at)
    SELECT *, $7 FROM unnest($1::uuid[], $2::uuid[], $3::bigint[], $4::uuid[], $5::uuid[], $6::text[])
    RETURNING conversation_id, sequence_number, sender_id
)
UPDATE conversations
SET (last_sequence_number, user_a_unread_count, user_b_unread_count) = (
        SELECT max(sequence_number),
               user_a_unread_count + count(*) FILTER (WHERE sender_id = user_b),
               user_b_unread_count + count(*) FILTER (WHERE sender_id = user_a)
        FROM inserted WHERE conversation_id = conversations.id
    ),
    last_message_at = $7,
    hidden_from = NULL
WHERE id = ANY($2)
