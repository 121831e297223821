//! Other users' plans, as User detail shows them.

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
