//! What Home and detailed search share: the gender and fan level filters, and the result page.

use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;

use crate::{
    fixtures::Game,
    http::{Keyset, Page, Pager},
    profiles::{FanLevel, Gender, UserSummary},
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
    pub has_same_favourite_player: bool,
    pub shared_game: Option<Game>,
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

pub(super) fn build_result_page(rows: Vec<ProfileRow>, pager: &Pager) -> Page<DiscoveredUser> {
    pager.build_page(
        rows,
        |row| Keyset::new(row.last_login_at, row.user.user_id),
        |row| DiscoveredUser {
            user: row.user,
            shared_game: row.shared_game,
            has_same_favourite_player: row.has_same_favourite_player,
        },
    )
}
