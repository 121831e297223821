//! What Home, a player's fans and detailed search share: the criteria and the page of results.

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
    validation::CLUB_IDS,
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

/// A field that is `None` matches every profile.
pub(super) struct Criteria {
    pub scope: Scope,
    pub earliest_login: Option<DateTime<Utc>>,
    pub gender: Option<Gender>,
    pub fan_level: Option<FanLevel>,
    /// Ascending and not empty.
    pub club_ids: Option<Vec<i16>>,
}

/// Each scope has its own index, and so its own statement.
pub(super) enum Scope {
    Everyone,
    Prefectures(Vec<i16>),
    PlayerFans { player_key: String },
}

struct ProfileRow {
    user: UserSummary,
    last_login_at: DateTime<Utc>,
    has_same_favourite_player: bool,
    shared_game: Option<Game>,
}

pub(super) async fn load_result_page(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    criteria: Criteria,
    pager: &Pager,
    now: DateTime<Utc>,
) -> ApiResult<Page<DiscoveredUser>> {
    let before = pager.decode_cursor()?.unwrap_or(Keyset::MAX);
    let earliest_login = criteria.earliest_login.unwrap_or(DateTime::UNIX_EPOCH);
    let club_ids = criteria.club_ids.unwrap_or_else(|| CLUB_IDS.collect());
    let rows = match criteria.scope {
        Scope::Everyone => {
            sqlx::query_file_as!(
                ProfileRow,
                "src/discovery/list_home.sql",
                viewer_id,
                before.timestamp,
                before.id,
                earliest_login,
                criteria.gender as Option<Gender>,
                criteria.fan_level as Option<FanLevel>,
                &club_ids,
                now,
            )
            .fetch_all(connection)
            .await?
        }
        Scope::Prefectures(prefecture_codes) => {
            sqlx::query_file_as!(
                ProfileRow,
                "src/discovery/list_in_prefectures.sql",
                viewer_id,
                before.timestamp,
                before.id,
                earliest_login,
                criteria.gender as Option<Gender>,
                criteria.fan_level as Option<FanLevel>,
                &club_ids,
                now,
                &prefecture_codes,
            )
            .fetch_all(connection)
            .await?
        }
        Scope::PlayerFans { player_key } => {
            sqlx::query_file_as!(
                ProfileRow,
                "src/discovery/list_player_fans.sql",
                viewer_id,
                before.timestamp,
                before.id,
                earliest_login,
                criteria.gender as Option<Gender>,
                criteria.fan_level as Option<FanLevel>,
                &club_ids,
                now,
                player_key,
            )
            .fetch_all(connection)
            .await?
        }
    };
    Ok(pager.build_page(
        rows,
        |row| Keyset::new(row.last_login_at, row.user.user_id),
        |row| DiscoveredUser {
            user: row.user,
            shared_game: row.shared_game,
            has_same_favourite_player: row.has_same_favourite_player,
        },
    ))
}
