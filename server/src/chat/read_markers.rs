//! Read positions and the unread counts that follow from them.

use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult},
    infrastructure::events::{Event, publish_event},
    validation::{check_range, validate_field},
};

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
pub struct ReadMarker {
    pub conversation_id: Uuid,
    pub reader_id: Uuid,
    /// The reader has read every message up to and including this one.
    pub sequence_number: i64,
    /// The number of messages that the reader has not read yet.
    pub unread_count: i64,
}

/// The position never moves backward and never passes the last message.
pub async fn mark_messages_read(
    pool: &PgPool,
    reader_id: Uuid,
    conversation_id: Uuid,
    sequence_number: i64,
) -> ApiResult<ReadMarker> {
    validate_field(
        "sequence_number",
        check_range(sequence_number, 0..=i64::MAX),
    )?;
    let mut transaction = pool.begin().await?;
    // The lock keeps the count below consistent with concurrent sends.
    sqlx::query!(
        "SELECT id FROM conversations WHERE id = $1 AND $2 IN (user_a, user_b) FOR NO KEY UPDATE",
        conversation_id,
        reader_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    let conversation = sqlx::query!(
        r#"SELECT partner_id AS "partner_id!", read_sequence_number AS "previous_sequence_number!",
                  new_sequence_number AS "sequence_number!",
                  (SELECT count(*) FROM messages
                   WHERE conversation_id = $2 AND sequence_number > new_sequence_number AND sender_id <> $1
                  ) AS "unread_count!"
           FROM visible_conversations($1),
                GREATEST(read_sequence_number, LEAST($3, last_sequence_number)) AS new_sequence_number
           WHERE id = $2"#,
        reader_id,
        conversation_id,
        sequence_number,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("conversation"))?;

    let marker = ReadMarker {
        conversation_id,
        reader_id,
        sequence_number: conversation.sequence_number,
        unread_count: conversation.unread_count,
    };
    if marker.sequence_number > conversation.previous_sequence_number {
        sqlx::query!(
            "UPDATE conversations
             SET user_a_read_sequence_number = CASE user_a WHEN $2 THEN $3 ELSE user_a_read_sequence_number END,
                 user_b_read_sequence_number = CASE user_b WHEN $2 THEN $3 ELSE user_b_read_sequence_number END,
                 user_a_unread_count = CASE user_a WHEN $2 THEN $4 ELSE user_a_unread_count END,
                 user_b_unread_count = CASE user_b WHEN $2 THEN $4 ELSE user_b_unread_count END
             WHERE id = $1",
            conversation_id,
            reader_id,
            marker.sequence_number,
            marker.unread_count,
        )
        .execute(&mut *transaction)
        .await?;
        publish_event(
            &mut transaction,
            &[reader_id, conversation.partner_id],
            &Event::MessagesRead(marker.clone()),
        )
        .await?;
    }
    transaction.commit().await?;
    Ok(marker)
}
