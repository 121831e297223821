use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::infrastructure::events::Resource;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "notification_type", rename_all = "snake_case")]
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

impl NotificationType {
    /// What the recipient's app must refetch, whether or not this type is enabled.
    pub(super) fn list_changed_resources(self) -> Vec<Resource> {
        use Resource::*;
        match self {
            Self::Message => vec![Me, Conversations],
            Self::Like => vec![Me, Likes],
            Self::NewFriend => vec![Me, Likes, Conversations],
            Self::Application | Self::Acceptance => vec![Recruitments],
            Self::Comment => vec![Timeline],
            Self::PostponedGame => vec![Plans, Recruitments],
        }
    }
}

/// Carries identifiers only, never user text.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
pub struct Notification {
    pub notification_type: NotificationType,
    #[schema(required)]
    pub actor_id: Option<Uuid>,
    pub target_id: String,
}
