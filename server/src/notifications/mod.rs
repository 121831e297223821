use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use uuid::Uuid;

use crate::{
    error::ApiResult,
    infrastructure::events::{Event, publish_event},
    state::AppState,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum NotificationType {
    /// `target_id` is the conversation.
    Message,
    /// `target_id` is the user who sent the like.
    Like,
    /// `target_id` is the new friend.
    NewFriend,
    /// `target_id` is the recruitment.
    Application,
    /// `target_id` is the recruitment.
    Acceptance,
    /// `target_id` is the post.
    Comment,
    /// `target_id` is the fixture.
    PostponedGame,
}

/// Carries identifiers only, never user text.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
pub struct Notification {
    pub notification_type: NotificationType,
    pub actor_id: Option<Uuid>,
    pub target_id: String,
}

#[derive(Serialize, Deserialize)]
pub struct PushJob {}

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
}

/// Sends the in-app event and the push when the caller's transaction commits.
pub async fn notify_users(
    connection: &mut PgConnection,
    recipient_ids: &[Uuid],
    notification: Notification,
) -> ApiResult<()> {
    publish_event(
        connection,
        recipient_ids,
        &Event::Notification(notification),
    )
    .await
}

pub async fn send_push(_state: &AppState, _job: &PushJob) -> ApiResult<()> {
    Ok(())
}
