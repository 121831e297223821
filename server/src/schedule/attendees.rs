//! The other fans who attend a game.

use chrono::{DateTime, NaiveDate, Utc};
use serde::Serialize;
use sqlx::{PgConnection, PgPool, PgTransaction};
use utoipa::ToSchema;
use uuid::Uuid;

use super::plans::get_plan;
use crate::{
    error::ApiResult,
    fixtures::{begin_ordered_read, get_fixture, resolve_venue},
    http::{Keyset, Page, Pager},
    infrastructure::clock::to_jst_date,
    profiles::UserSummary,
};

/// Counting checks each attendee's visibility, so it stops here to bound its cost.
const MAX_ATTENDEE_COUNT: i64 = 1000;

#[derive(Serialize, ToSchema)]
pub struct Attendee {
    #[serde(flatten)]
    pub user: UserSummary,
    /// Present only for the attendee's friends and accepted companions.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub seat_area: Option<String>,
}

#[derive(Serialize, ToSchema)]
pub struct AttendeePage {
    pub items: Vec<Attendee>,
    #[schema(required)]
    pub next_cursor: Option<String>,
    /// The number of attendees on all pages, up to 1000. Null after the first page.
    #[schema(required)]
    pub attendee_count: Option<i64>,
}

/// Plans match on `fixture_id`, or on `date` and `venue_key` when either side has no fixture.
struct GameKey {
    date: NaiveDate,
    venue_key: String,
    fixture_id: Option<String>,
}

pub async fn list_plan_attendees(
    pool: &PgPool,
    viewer_id: Uuid,
    plan_id: Uuid,
    pager: &Pager,
    now: DateTime<Utc>,
) -> ApiResult<AttendeePage> {
    let mut transaction = begin_ordered_read(pool).await?;
    let game = get_plan(&mut transaction, viewer_id, plan_id).await?.game;
    let venue_key = resolve_venue(&game.venue.name).key;
    let key = GameKey {
        date: game.date,
        venue_key,
        fixture_id: game.fixture_id,
    };
    list_attendees(transaction, viewer_id, &key, pager, now).await
}

pub async fn list_fixture_attendees(
    pool: &PgPool,
    viewer_id: Uuid,
    fixture_id: &str,
    pager: &Pager,
    now: DateTime<Utc>,
) -> ApiResult<AttendeePage> {
    let mut transaction = begin_ordered_read(pool).await?;
    let fixture = get_fixture(&mut transaction, fixture_id).await?;
    let venue_key = resolve_venue(&fixture.venue.name).key;
    let key = GameKey {
        date: fixture.date,
        venue_key,
        fixture_id: Some(fixture.id),
    };
    list_attendees(transaction, viewer_id, &key, pager, now).await
}

async fn list_attendees(
    mut transaction: PgTransaction<'_>,
    viewer_id: Uuid,
    key: &GameKey,
    pager: &Pager,
    now: DateTime<Utc>,
) -> ApiResult<AttendeePage> {
    let cursor: Option<Keyset> = pager.decode_cursor()?;
    let before = cursor.unwrap_or(Keyset::MAX);
    let today = to_jst_date(now);
    let rows = sqlx::query!(
        r#"SELECT plan.id AS "id!", plan.created_at AS "created_at!",
                  build_user_summary(profile, $6) AS "user!: UserSummary",
                  get_visible_seat_area(plan, $1) AS seat_area
           FROM matching_plans($1, $2, $3, $4, $5) plan
           JOIN profiles profile USING (user_id)
           WHERE (plan.created_at, plan.id) < ($7, $8)
           ORDER BY plan.created_at DESC, plan.id DESC
           LIMIT get_page_query_limit()"#,
        viewer_id,
        today,
        key.date,
        key.venue_key,
        key.fixture_id,
        now,
        before.timestamp,
        before.id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    let Page { items, next_cursor } = pager.build_page(
        rows,
        |row| Keyset::new(row.created_at, row.id),
        |row| Attendee {
            user: row.user,
            seat_area: row.seat_area,
        },
    );
    let attendee_count = match (cursor, &next_cursor) {
        (Some(_), _) => None,
        (None, None) => Some(items.len() as i64),
        (None, Some(_)) => Some(count_attendees(&mut transaction, viewer_id, key, today).await?),
    };
    transaction.commit().await?;
    Ok(AttendeePage {
        items,
        next_cursor,
        attendee_count,
    })
}

async fn count_attendees(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    key: &GameKey,
    today: NaiveDate,
) -> ApiResult<i64> {
    let count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM (
               SELECT FROM matching_plans($1, $2, $3, $4, $5) plan
               ORDER BY plan.created_at DESC, plan.id DESC
               LIMIT $6
           ) attendees"#,
        viewer_id,
        today,
        key.date,
        key.venue_key,
        key.fixture_id,
        MAX_ATTENDEE_COUNT,
    );
    Ok(count.fetch_one(connection).await?)
}
