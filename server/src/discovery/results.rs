//! What Home and detailed search share: the gender and fan level filters, and the result page.

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    error::ApiResult,
    fixtures::Game,
    http::{Keyset, Page, Pager},
    profiles::{FanLevel, Gender, UserSummary},
    schedule,
};

/// Another user with what they have in common with the viewer.
#[derive(Serialize, ToSchema)]
pub(super) struct DiscoveredUser {
    #[serde(flatten)]
    pub user: UserSummary,
    /// The next game that both attend.
    #[schema(required)]
    pub shared_game: Option<Game>,
    pub has_same_favourite_player: bool,
}

pub(super) struct ProfileRow {
    pub user: UserSummary,
    pub last_login_at: DateTime<Utc>,
    /// `None` when either user has no favourite player.
    pub has_same_favourite_player: Option<bool>,
}

pub(super) fn expand_gender_filter(filter: &Option<Gender>) -> &[Gender] {
    match filter {
        Some(_) => filter.as_slice(),
        None => &[
            Gender::Female,
            Gender::Male,
            Gender::Other,
            Gender::NotStated,
        ],
    }
}

pub(super) fn expand_fan_level_filter(filter: &Option<FanLevel>) -> &[FanLevel] {
    match filter {
        Some(_) => filter.as_slice(),
        None => &[FanLevel::Beginner, FanLevel::Regular, FanLevel::Devoted],
    }
}

pub(super) async fn build_result_page(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    rows: Vec<ProfileRow>,
    pager: &Pager,
    now: DateTime<Utc>,
) -> ApiResult<Page<DiscoveredUser>> {
    let user_ids: Vec<Uuid> = rows.iter().map(|row| row.user.user_id).collect();
    let mut shared_games =
        schedule::find_shared_games(connection, viewer_id, &user_ids, now).await?;
    Ok(pager.build_page(
        rows,
        |row| Keyset::new(row.last_login_at, row.user.user_id),
        |row| DiscoveredUser {
            shared_game: shared_games.remove(&row.user.user_id),
            has_same_favourite_player: row.has_same_favourite_player.unwrap_or(false),
            user: row.user,
        },
    ))
}
