//! The free list: Home with its quick filters, and a player's fans.

use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::IntoParams;
use uuid::Uuid;

use super::results::{
    DiscoveredUser, ProfileRow, build_result_page, expand_fan_level_filter, expand_gender_filter,
};
use super::search::{Criteria, load_matching_rows};
use crate::{
    auth::Viewer,
    error::{ApiError, ApiResult, ErrorCode},
    fixtures::Game,
    http::{Keyset, Page, Pager},
    profiles::{FanLevel, Gender, UserSummary},
    text::{build_lookup_key, parse_optional_text},
    validation::{CLUB_IDS, PREFECTURE_CODES, validate_field},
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
    let before = pager.decode_cursor()?.unwrap_or(Keyset::MAX);
    let rows = load_rows(connection, viewer.user_id, filters, before, now).await?;
    Ok(build_result_page(rows, pager))
}

/// Home has one statement per index, so that each keeps a good cached plan. Players differ too
/// much in popularity for one plan, so their fans use the search statement.
async fn load_rows(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    filters: &QuickFilters,
    before: Keyset,
    now: DateTime<Utc>,
) -> ApiResult<Vec<ProfileRow>> {
    let player = validate_field(
        "favourite_player",
        parse_optional_text(filters.favourite_player.as_deref(), 40),
    )?;
    let genders = expand_gender_filter(&filters.gender);
    let fan_levels = expand_fan_level_filter(&filters.fan_level);
    Ok(match (player, filters.club_id) {
        (None, None) => sqlx::query_file_as!(
            ProfileRow,
            "src/discovery/list_home.sql",
            viewer_id,
            before.timestamp,
            before.id,
            genders as &[Gender],
            fan_levels as &[FanLevel],
            now,
        )
        .fetch_all(connection)
        .await?,
        (None, Some(club_id)) => sqlx::query_as!(
            ProfileRow,
            r#"SELECT summary AS "user!: UserSummary", last_login_at AS "last_login_at!",
                      has_same_favourite_player AS "has_same_favourite_player!", shared_game AS "shared_game: Game"
               FROM discoverable_profiles($1, $2, $3, $4, $5) profile, describe_profile($1, profile, $6)
               WHERE club_id = $7
               ORDER BY last_login_at DESC, user_id DESC
               LIMIT get_page_query_limit()"#,
            viewer_id,
            before.timestamp,
            before.id,
            genders as &[Gender],
            fan_levels as &[FanLevel],
            now,
            club_id,
        )
        .fetch_all(connection)
        .await?,
        (Some(player), club_id) => {
            let criteria = Criteria {
                earliest_login: DateTime::UNIX_EPOCH,
                prefecture_codes: PREFECTURE_CODES.collect(),
                club_ids: club_id.map_or_else(|| CLUB_IDS.collect(), |club_id| vec![club_id]),
                genders,
                fan_levels,
                player_key: Some(build_lookup_key(&player)),
            };
            load_matching_rows(connection, viewer_id, &criteria, before, now).await?
        }
    })
}
