//! Hiding by staff, and erasure after account deletion. Rows stay, so sequences keep no gaps.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::Message;
use crate::{
    error::{ApiError, ApiResult},
    infrastructure::events::{Event, publish_event},
    state::AppState,
};

/// A partner can report a deleted user's conversation for this long.
const BODY_RETENTION_PERIOD: TimeDelta = TimeDelta::days(30);

/// Both participants see a hidden message without its body.
pub async fn set_message_hidden(
    connection: &mut PgConnection,
    message_id: Uuid,
    is_hidden: bool,
) -> ApiResult<()> {
    let row = sqlx::query!(
        r#"UPDATE messages SET hidden = $2 WHERE id = $1
           RETURNING build_chat_message(messages) AS "message!: Message",
                     ARRAY(
                         SELECT participant_id
                         FROM conversations, unnest(ARRAY[user_a, user_b]) participant_id
                         WHERE conversations.id = conversation_id AND EXISTS (
                             SELECT FROM visible_conversations(participant_id) visible
                             WHERE visible.id = conversation_id
                         )
                     ) AS "viewer_ids!""#,
        message_id,
        is_hidden,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::not_found("message"))?;
    publish_event(
        connection,
        &row.viewer_ids,
        &Event::MessageUpdated(row.message),
    )
    .await
}

/// Schedules the erasure of the user's message bodies. The conversations are invisible at once,
/// because the user is.
pub async fn delete_user_data(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO message_erasures (user_id, erase_at) VALUES ($1, $2) ON CONFLICT DO NOTHING",
        user_id,
        now + BODY_RETENTION_PERIOD,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn erase_expired_messages(state: &AppState) -> ApiResult<()> {
    sqlx::query!(
        "WITH due AS (DELETE FROM message_erasures WHERE erase_at <= $1 RETURNING user_id)
         UPDATE messages SET body = NULL WHERE sender_id = ANY(ARRAY(SELECT user_id FROM due))",
        state.now(),
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
