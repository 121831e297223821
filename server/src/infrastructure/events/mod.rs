//! Live events for a user's sockets on any instance, carried by LISTEN/NOTIFY.

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{error::ApiResult, notifications::Notification, state::AppState};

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
    /// Every list that shows another user.
    Users,
}

#[derive(Debug, Serialize, Deserialize)]
pub enum Event {
    Notification(Notification),
    StateChanged(Vec<Resource>),
    /// A session was revoked or the account's status changed; each socket must authenticate again.
    SessionsChanged,
}

#[derive(Default)]
pub struct EventHub {}

/// Delivered when the caller's transaction commits.
pub async fn publish_event(
    connection: &mut PgConnection,
    user_ids: &[Uuid],
    event: &Event,
) -> ApiResult<()> {
    for user_id in user_ids {
        let payload = serde_json::json!([user_id, event]).to_string();
        sqlx::query!("SELECT pg_notify('events', $1)", payload)
            .execute(&mut *connection)
            .await?;
    }
    Ok(())
}

pub async fn run_listener(_state: AppState) {}
