//! Live events for a user's sockets on any instance, carried by LISTEN/NOTIFY.

mod chunks;
mod hub;
mod listener;

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

pub use hub::{EventHub, MAX_SOCKETS_PER_USER, Subscription};
pub use listener::run_listener;

use crate::{
    chat::{Message, ReadMarker},
    error::{ApiError, ApiResult},
    notifications::Notification,
};

const CHANNEL_NAME: &str = "events";

/// A group of queries that the app refetches when it changes.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Resource {
    /// `/me` and the ledger.
    Me,
    Likes,
    Conversations,
    Plans,
    Recruitments,
    Timeline,
    /// Every list that shows another user.
    Users,
}

#[derive(Clone, Debug, Serialize, Deserialize)]
pub enum Event {
    MessageCreated {
        message: Message,
        should_notify_recipient: bool,
    },
    MessageUpdated(Message),
    MessagesRead(ReadMarker),
    Notification(Notification),
    StateChanged(Vec<Resource>),
    /// A session was revoked or the account's status changed; each socket must authenticate again.
    SessionsChanged,
}

#[derive(Serialize, Deserialize)]
pub struct AddressedEvent {
    pub user_ids: Vec<Uuid>,
    pub event: Event,
}

/// Delivered when the caller's transaction commits.
pub async fn publish_event(
    connection: &mut PgConnection,
    user_ids: &[Uuid],
    event: &Event,
) -> ApiResult<()> {
    if user_ids.is_empty() {
        return Ok(());
    }
    publish_events(
        connection,
        &[AddressedEvent {
            user_ids: user_ids.to_vec(),
            event: event.clone(),
        }],
    )
    .await
}

/// Publishes `events`, of any total size, in order and with one statement.
pub async fn publish_events(
    connection: &mut PgConnection,
    events: &[AddressedEvent],
) -> ApiResult<()> {
    let json = serde_json::to_string(events).map_err(ApiError::internal)?;
    sqlx::query!(
        "SELECT pg_notify($1, chunk) FROM unnest($2::text[]) chunk",
        CHANNEL_NAME,
        &chunks::split_payload(&json),
    )
    .execute(connection)
    .await?;
    Ok(())
}
