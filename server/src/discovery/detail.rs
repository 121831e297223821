use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::results::DiscoveredUser;
use crate::{
    chat::{self, MessageTerms},
    error::{ApiError, ApiResult},
    likes::{self, Relationship},
    photos::Photo,
    profiles::UserSummary,
    schedule::{self, VisiblePlan},
    state::AppState,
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
    state: &AppState,
    viewer_id: Uuid,
    user_id: Uuid,
) -> ApiResult<UserDetail> {
    let now = state.now();
    let mut connection = state.pool.acquire().await?;
    let profile = sqlx::query!(
        r#"SELECT build_user_summary(profile, $3) AS "user!: UserSummary", bio AS "bio!",
                  favourite_player AS "favourite_player!", photo_ids AS "photo_ids!",
                  favourite_player_key = (SELECT favourite_player_key FROM profiles WHERE user_id = $1)
                      AS has_same_favourite_player
           FROM visible_profiles($1) profile WHERE user_id = $2"#,
        viewer_id,
        user_id,
        now,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::not_found("user"))?;

    let mut summary = DiscoveredUser {
        user: profile.user,
        shared_game: None,
        has_same_favourite_player: false,
    };
    if user_id != viewer_id {
        let mut shared_games =
            schedule::find_shared_games(&mut connection, viewer_id, &[user_id], now).await?;
        summary.shared_game = shared_games.remove(&user_id);
        summary.has_same_favourite_player = profile.has_same_favourite_player.unwrap_or(false);
    }
    Ok(UserDetail {
        summary,
        bio: profile.bio,
        favourite_player: profile.favourite_player,
        photos: profile.photo_ids.into_iter().map(Photo::from).collect(),
        relationship: likes::get_relationship(&mut connection, viewer_id, user_id).await?,
        message_terms: chat::get_message_terms(&mut connection, viewer_id, user_id, now).await?,
        attendance_plans: schedule::list_upcoming_plans(&mut connection, viewer_id, user_id, now)
            .await?,
    })
}
