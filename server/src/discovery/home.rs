//! The free list: Home with its quick filters, and a player's fans.

use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::IntoParams;

use super::results::{Criteria, DiscoveredUser, Scope, load_result_page};
use crate::{
    auth::Viewer,
    error::{ApiError, ApiResult, ErrorCode},
    http::{Page, Pager},
    profiles::{FanLevel, Gender},
    text::{build_lookup_key, parse_optional_text},
    validation::validate_field,
};

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub(super) struct QuickFilters {
    /// Only the caller's own club.
    club_id: Option<i16>,
    /// Only `female`.
    #[param(inline)]
    gender: Option<Gender>,
    /// Only `beginner`.
    #[param(inline)]
    fan_level: Option<FanLevel>,
    /// Compared without regard to width, case and whitespace.
    favourite_player: Option<String>,
}

impl QuickFilters {
    fn is_free_for(&self, viewer: Viewer) -> bool {
        self.club_id.is_none_or(|club_id| club_id == viewer.club_id)
            && self.gender.is_none_or(|gender| gender == Gender::Female)
            && self
                .fan_level
                .is_none_or(|fan_level| fan_level == FanLevel::Beginner)
    }
}

pub(super) async fn load_home_page(
    connection: &mut PgConnection,
    viewer: Viewer,
    filters: &QuickFilters,
    pager: &Pager,
    now: DateTime<Utc>,
) -> ApiResult<Page<DiscoveredUser>> {
    if !filters.is_free_for(viewer) {
        let message = "club_id must be the caller's club, gender female and fan_level beginner; \
                       other values require GET /users/search";
        return Err(ApiError::new(ErrorCode::MembershipRequired, message));
    }
    let player = validate_field(
        "favourite_player",
        parse_optional_text(filters.favourite_player.as_deref(), 40),
    )?;
    let criteria = Criteria {
        scope: player.map_or(Scope::Everyone, |player| Scope::PlayerFans {
            player_key: build_lookup_key(&player),
        }),
        earliest_login: None,
        gender: filters.gender,
        fan_level: filters.fan_level,
        club_ids: filters.club_id.map(|club_id| vec![club_id]),
    };
    load_result_page(connection, viewer.user_id, criteria, pager, now).await
}
