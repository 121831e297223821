//! The message types, sending, and history.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::conversations::get_partner_id;
use crate::{
    error::ApiResult, http::Page, state::AppState, text::parse_text, validation::validate_field,
};

const MAX_BODY_LENGTH: usize = 1000;
const HISTORY_PAGE_SIZE: usize = 50;

// Select it as `build_chat_message(messages) AS "message!: Message"`.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[sqlx(type_name = "chat_message")]
pub struct Message {
    pub id: Uuid,
    pub conversation_id: Uuid,
    /// Starts at 1 in each conversation and has no gaps.
    pub sequence_number: i64,
    pub sender_id: Uuid,
    pub client_id: Uuid,
    /// Null when staff have hidden the message.
    #[schema(required)]
    pub body: Option<String>,
    pub created_at: DateTime<Utc>,
}

/// Confirms that a message is committed.
#[derive(Clone, Debug, Serialize, ToSchema)]
pub struct MessageAck {
    pub client_id: Uuid,
    pub id: Uuid,
    pub conversation_id: Uuid,
    pub sequence_number: i64,
    pub created_at: DateTime<Utc>,
}

impl From<&Message> for MessageAck {
    fn from(message: &Message) -> Self {
        let &Message {
            client_id,
            id,
            conversation_id,
            sequence_number,
            created_at,
            ..
        } = message;
        Self {
            client_id,
            id,
            conversation_id,
            sequence_number,
            created_at,
        }
    }
}

pub struct NewMessage {
    pub conversation_id: Uuid,
    pub sender_id: Uuid,
    pub client_id: Uuid,
    pub body: String,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub(super) struct HistoryQuery {
    /// Only later messages, oldest first. Without it the order is newest first.
    after_sequence_number: Option<i64>,
    /// Only earlier messages.
    before_sequence_number: Option<i64>,
    /// `next_cursor` of the previous page.
    #[param(value_type = Option<String>)]
    cursor: Option<i64>,
}

/// Returns when the message is committed. A repeated `client_id` returns the original ack.
pub(super) async fn send_message(state: &AppState, message: NewMessage) -> ApiResult<MessageAck> {
    state.rate_limits.messages.check_user(message.sender_id)?;
    let body = validate_field("body", parse_text(&message.body, 1..=MAX_BODY_LENGTH))?;
    state
        .chat
        .write_message(NewMessage { body, ..message })
        .await
}

pub(super) async fn list_messages(
    pool: &PgPool,
    viewer_id: Uuid,
    conversation_id: Uuid,
    query: HistoryQuery,
) -> ApiResult<Page<Message>> {
    let mut connection = pool.acquire().await?;
    get_partner_id(&mut connection, viewer_id, conversation_id).await?;

    let limit = HISTORY_PAGE_SIZE as i64 + 1;
    let history_query = match query.after_sequence_number {
        Some(after_sequence_number) => sqlx::query_scalar!(
            r#"SELECT build_chat_message(messages) AS "message!: Message" FROM messages
               WHERE conversation_id = $1 AND sequence_number > $2 AND sequence_number < $3
               ORDER BY sequence_number LIMIT $4"#,
            conversation_id,
            query.cursor.unwrap_or(after_sequence_number),
            query.before_sequence_number.unwrap_or(i64::MAX),
            limit,
        ),
        None => sqlx::query_scalar!(
            r#"SELECT build_chat_message(messages) AS "message!: Message" FROM messages
               WHERE conversation_id = $1 AND sequence_number < $2
               ORDER BY sequence_number DESC LIMIT $3"#,
            conversation_id,
            query
                .cursor
                .or(query.before_sequence_number)
                .unwrap_or(i64::MAX),
            limit,
        ),
    };
    let mut items = history_query.fetch_all(&mut *connection).await?;
    let next_cursor = (items.len() > HISTORY_PAGE_SIZE)
        .then(|| items[HISTORY_PAGE_SIZE - 1].sequence_number.to_string());
    items.truncate(HISTORY_PAGE_SIZE);
    Ok(Page { items, next_cursor })
}
