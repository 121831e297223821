//! The reads behind the chat list.

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Message, OpenReason};
use crate::{
    error::{ApiError, ApiResult},
    http::{Keyset, Page, Pager},
    profiles::UserSummary,
    state::AppState,
};

/// A conversation from the viewer's side.
#[derive(Serialize, ToSchema)]
pub(super) struct Conversation {
    id: Uuid,
    partner: UserSummary,
    open_reason: OpenReason,
    #[schema(required)]
    last_message: Option<Message>,
    /// The opening time until the first message.
    last_message_at: DateTime<Utc>,
    /// 0 until the first message.
    last_sequence_number: i64,
    /// The number of the partner's messages after `read_sequence_number`.
    unread_count: i64,
    read_sequence_number: i64,
    partner_read_sequence_number: i64,
}

pub(super) async fn list_conversations(
    state: &AppState,
    viewer_id: Uuid,
    pager: &Pager,
) -> ApiResult<Page<Conversation>> {
    let before = pager.decode_cursor()?.unwrap_or(Keyset::MAX);
    let conversations = sqlx::query_as!(
        Conversation,
        r#"SELECT id AS "id!", build_user_summary(partner, $2) AS "partner!: UserSummary",
                  open_reason AS "open_reason!: OpenReason", last_message_at AS "last_message_at!",
                  last_sequence_number AS "last_sequence_number!", unread_count AS "unread_count!",
                  read_sequence_number AS "read_sequence_number!",
                  partner_read_sequence_number AS "partner_read_sequence_number!",
                  (SELECT build_chat_message(messages) FROM messages
                   WHERE conversation_id = conversation.id AND sequence_number = last_sequence_number
                  ) AS "last_message: Message"
           FROM visible_conversations($1) conversation
           WHERE (last_message_at, id) < ($3, $4)
           ORDER BY last_message_at DESC, id DESC
           LIMIT get_page_query_limit()"#,
        viewer_id,
        state.now(),
        before.timestamp,
        before.id,
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(pager.build_page(
        conversations,
        |row| Keyset::new(row.last_message_at, row.id),
        |row| row,
    ))
}

pub(super) async fn get_conversation(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    conversation_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Conversation> {
    sqlx::query_as!(
        Conversation,
        r#"SELECT id AS "id!", build_user_summary(partner, $2) AS "partner!: UserSummary",
                  open_reason AS "open_reason!: OpenReason", last_message_at AS "last_message_at!",
                  last_sequence_number AS "last_sequence_number!", unread_count AS "unread_count!",
                  read_sequence_number AS "read_sequence_number!",
                  partner_read_sequence_number AS "partner_read_sequence_number!",
                  (SELECT build_chat_message(messages) FROM messages
                   WHERE conversation_id = conversation.id AND sequence_number = last_sequence_number
                  ) AS "last_message: Message"
           FROM visible_conversations($1) conversation
           WHERE id = $3"#,
        viewer_id,
        now,
        conversation_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("conversation"))
}

/// Fails with `not_found` unless the viewer may read and write the conversation.
pub(super) async fn get_partner_id(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    conversation_id: Uuid,
) -> ApiResult<Uuid> {
    sqlx::query_scalar!(
        r#"SELECT partner_id AS "partner_id!" FROM visible_conversations($1) WHERE id = $2"#,
        viewer_id,
        conversation_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("conversation"))
}

pub async fn count_unread_messages(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<i64> {
    let unread_count = sqlx::query_scalar!(
        r#"SELECT COALESCE(sum(unread_count), 0)::bigint AS "unread_count!"
           FROM visible_conversations($1) WHERE unread_count > 0"#,
        user_id,
    )
    .fetch_one(connection)
    .await?;
    Ok(unread_count)
}
