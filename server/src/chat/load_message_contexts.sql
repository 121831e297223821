SELECT (SELECT build_chat_message(messages) FROM messages
        WHERE sender_id = input.sender_id AND client_id = input.client_id) AS "original: Message",
       (SELECT status = 'active' FROM users WHERE id = input.sender_id) AS "is_sender_active!",
       conversation.partner_id AS "recipient_id?",
       conversation.last_sequence_number AS "last_sequence_number?",
       conversation.is_enabled AS "is_notification_enabled?",
       conversation.push_session_ids AS "push_session_ids?"
FROM unnest($1::uuid[], $2::uuid[], $3::uuid[])
    WITH ORDINALITY AS input (conversation_id, sender_id, client_id, batch_index)
LEFT JOIN LATERAL (
    SELECT partner_id, last_sequence_number, is_enabled, push_session_ids
    FROM visible_conversations(input.sender_id), notification_channels(partner_id, 'message')
    WHERE id = input.conversation_id LIMIT 1
) conversation ON true
ORDER BY input.batch_index
