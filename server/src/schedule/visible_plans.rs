//! Other users' plans, as User detail and Home show them.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{error::ApiResult, fixtures::Game, infrastructure::clock::to_jst_date};

const MAX_UPCOMING_PLAN_COUNT: i64 = 20;

#[derive(Serialize, ToSchema)]
pub struct VisiblePlan {
    pub id: Uuid,
    pub game: Game,
    /// Present only for the owner, friends and accepted companions.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub seat_area: Option<String>,
}

/// The next plans of `user_id` that the viewer may see. The caller has checked that the viewer may
/// see the user.
pub async fn list_upcoming_plans(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Vec<VisiblePlan>> {
    let plans = sqlx::query_as!(
        VisiblePlan,
        r#"SELECT plan.id AS "id!", build_game(plan.date, plan.venue, fixtures) AS "game!: Game",
                  get_visible_seat_area(plan, $1) AS seat_area
           FROM visible_plans($1, $2) plan LEFT JOIN fixtures ON fixtures.id = fixture_id
           WHERE user_id = $3
           ORDER BY plan.date
           LIMIT $4"#,
        viewer_id,
        to_jst_date(now),
        user_id,
        MAX_UPCOMING_PLAN_COUNT,
    );
    Ok(plans.fetch_all(connection).await?)
}

/// For each of `user_ids`, the next game that is not postponed and that the viewer also attends.
/// The caller has checked that the viewer may see the users.
pub async fn find_shared_games(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    user_ids: &[Uuid],
    now: DateTime<Utc>,
) -> ApiResult<HashMap<Uuid, Game>> {
    // MATERIALIZED reads the users' few plans first. The other join order would scan every
    // attendee of the viewer's games.
    let rows = sqlx::query!(
        r#"WITH theirs AS MATERIALIZED (
               SELECT user_id, date, venue, venue_key, fixture_id
               FROM visible_plans($1, $2) WHERE user_id = ANY ($3)
           )
           SELECT DISTINCT ON (theirs.user_id) theirs.user_id AS "user_id!",
                  build_game(theirs.date, theirs.venue, fixtures) AS "game!: Game"
           FROM attendance_plans own
           JOIN theirs USING (date, venue_key)
           LEFT JOIN fixtures ON fixtures.id = coalesce(own.fixture_id, theirs.fixture_id)
           WHERE own.user_id = $1 AND own.date >= $2
             AND (own.fixture_id = theirs.fixture_id) IS NOT FALSE
             AND fixtures.status IS DISTINCT FROM 'postponed'
           ORDER BY theirs.user_id, theirs.date"#,
        viewer_id,
        to_jst_date(now),
        user_ids,
    )
    .fetch_all(connection)
    .await?;
    Ok(rows
        .into_iter()
        .map(|row| (row.user_id, row.game))
        .collect())
}
