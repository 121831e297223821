use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::results::DiscoveredUser;
use crate::{
    chat::{self, MessageTerms},
    error::{ApiError, ApiResult},
    fixtures::Game,
    likes::{self, Relationship},
    photos::Photo,
    profiles::UserSummary,
    schedule::{self, VisiblePlan},
};

#[derive(Serialize, ToSchema)]
pub(super) struct UserDetail {
    #[serde(flatten)]
    summary: DiscoveredUser,
    bio: String,
    favourite_player: String,
    photos: Vec<Photo>,
    #[serde(flatten)]
    relationship: Relationship,
    #[serde(flatten)]
    message_terms: MessageTerms,
    /// The upcoming plans that the viewer may see, soonest first.
    attendance_plans: Vec<VisiblePlan>,
}

pub(super) async fn load_user_detail(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<UserDetail> {
    let profile = sqlx::query!(
        r#"SELECT summary AS "user!: UserSummary", bio AS "bio!",
                  favourite_player AS "favourite_player!", photo_ids AS "photo_ids!",
                  has_same_favourite_player AS "has_same_favourite_player!", shared_game AS "shared_game: Game"
           FROM visible_profiles($1) profile, describe_profile($1, profile, $3)
           WHERE user_id = $2"#,
        viewer_id,
        user_id,
        now,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::not_found("user"))?;

    Ok(UserDetail {
        summary: DiscoveredUser {
            user: profile.user,
            shared_game: profile.shared_game,
            has_same_favourite_player: profile.has_same_favourite_player,
        },
        bio: profile.bio,
        favourite_player: profile.favourite_player,
        photos: profile.photo_ids.into_iter().map(Photo::from).collect(),
        relationship: likes::get_relationship(connection, viewer_id, user_id).await?,
        message_terms: chat::get_message_terms(connection, viewer_id, user_id, now).await?,
        attendance_plans: schedule::list_upcoming_plans(connection, viewer_id, user_id, now)
            .await?,
    })
}
