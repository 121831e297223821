//! A user's own plans.

use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    auth,
    error::{ApiError, ApiResult, ErrorCode},
    fixtures::{Game, GameSelection, SelectedGame},
    infrastructure::{
        clock::to_jst_date,
        events::{Event, Resource, publish_event},
    },
    text::parse_optional_text,
    validation::Validator,
};

const MAX_SEAT_AREA_LENGTH: usize = 40;

#[derive(Clone, Copy, Debug, Deserialize, Eq, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "plan_visibility", rename_all = "snake_case")]
pub enum PlanVisibility {
    Everyone,
    Friends,
    Private,
}

#[derive(Serialize, ToSchema)]
pub struct Plan {
    pub id: Uuid,
    pub game: Game,
    #[schema(required)]
    pub seat_area: Option<String>,
    pub visibility: PlanVisibility,
}

#[derive(Deserialize, ToSchema)]
pub struct PlanRequest {
    /// A JST calendar date, from today onward.
    pub date: NaiveDate,
    /// A fixture on `date`.
    pub fixture_id: Option<String>,
    /// A stadium's name or alias. Required without `fixture_id`, and ignored with it.
    pub venue: Option<String>,
    pub seat_area: Option<String>,
    /// Defaults to `everyone` for a new plan, and to the current value for an update.
    pub visibility: Option<PlanVisibility>,
}

impl PlanRequest {
    /// Returns the game and the normalized seat area.
    async fn validate(
        &self,
        connection: &mut PgConnection,
        today: NaiveDate,
    ) -> ApiResult<(SelectedGame, Option<String>)> {
        let mut validator = Validator::default();
        let seat_area = parse_optional_text(self.seat_area.as_deref(), MAX_SEAT_AREA_LENGTH);
        let seat_area = validator.check_field("seat_area", seat_area);
        let selection = GameSelection {
            date: self.date,
            fixture_id: self.fixture_id.as_deref(),
            venue: self.venue.as_deref(),
        };
        Ok((
            selection.resolve(connection, validator, today).await?,
            seat_area,
        ))
    }
}

pub async fn list_plans(
    pool: &PgPool,
    user_id: Uuid,
    from: NaiveDate,
    to: NaiveDate,
) -> ApiResult<Vec<Plan>> {
    let plans = sqlx::query_as!(
        Plan,
        r#"SELECT plan.id, build_game(plan.date, plan.venue, fixtures) AS "game!: Game",
                  seat_area, visibility AS "visibility: PlanVisibility"
           FROM attendance_plans plan LEFT JOIN fixtures ON fixtures.id = fixture_id
           WHERE user_id = $1 AND plan.date BETWEEN $2 AND $3
           ORDER BY plan.date"#,
        user_id,
        from,
        to,
    );
    Ok(plans.fetch_all(pool).await?)
}

pub async fn get_plan(
    connection: &mut PgConnection,
    user_id: Uuid,
    plan_id: Uuid,
) -> ApiResult<Plan> {
    let plan = sqlx::query_as!(
        Plan,
        r#"SELECT plan.id, build_game(plan.date, plan.venue, fixtures) AS "game!: Game",
                  seat_area, visibility AS "visibility: PlanVisibility"
           FROM attendance_plans plan LEFT JOIN fixtures ON fixtures.id = fixture_id
           WHERE user_id = $1 AND plan.id = $2"#,
        user_id,
        plan_id,
    );
    plan.fetch_optional(connection)
        .await?
        .ok_or_else(|| ApiError::not_found("plan"))
}

pub async fn create_plan(
    pool: &PgPool,
    user_id: Uuid,
    request: PlanRequest,
    now: DateTime<Utc>,
) -> ApiResult<Plan> {
    let mut transaction = pool.begin().await?;
    auth::lock_active_user(&mut transaction, user_id).await?;
    let (game, seat_area) = request.validate(&mut transaction, to_jst_date(now)).await?;
    game.check_not_postponed()?;
    let plan_id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO attendance_plans
             (id, user_id, date, fixture_id, venue, venue_key, seat_area, visibility, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)",
        plan_id,
        user_id,
        game.date,
        game.fixture_id,
        game.venue.name,
        game.venue.key,
        seat_area,
        request.visibility.unwrap_or(PlanVisibility::Everyone) as PlanVisibility,
        now,
    )
    .execute(&mut *transaction)
    .await
    .map_err(|error| map_duplicate_date(error, game.date))?;
    let plan = get_plan(&mut transaction, user_id, plan_id).await?;
    publish_plans_changed(&mut transaction, user_id).await?;
    transaction.commit().await?;
    Ok(plan)
}

pub async fn update_plan(
    pool: &PgPool,
    user_id: Uuid,
    plan_id: Uuid,
    request: PlanRequest,
    today: NaiveDate,
) -> ApiResult<Plan> {
    let mut transaction = pool.begin().await?;
    let current_plan = get_editable_plan(&mut transaction, user_id, plan_id, today).await?;
    let (game, seat_area) = request.validate(&mut transaction, today).await?;
    if game.fixture_id != current_plan.game.fixture_id {
        game.check_not_postponed()?;
    }
    sqlx::query!(
        "UPDATE attendance_plans
         SET date = $2, fixture_id = $3, venue = $4, venue_key = $5, seat_area = $6, visibility = $7
         WHERE id = $1",
        plan_id,
        game.date,
        game.fixture_id,
        game.venue.name,
        game.venue.key,
        seat_area,
        request.visibility.unwrap_or(current_plan.visibility) as PlanVisibility,
    )
    .execute(&mut *transaction)
    .await
    .map_err(|error| map_duplicate_date(error, game.date))?;
    let plan = get_plan(&mut transaction, user_id, plan_id).await?;
    publish_plans_changed(&mut transaction, user_id).await?;
    transaction.commit().await?;
    Ok(plan)
}

pub async fn delete_plan(
    pool: &PgPool,
    user_id: Uuid,
    plan_id: Uuid,
    today: NaiveDate,
) -> ApiResult<()> {
    let mut transaction = pool.begin().await?;
    get_editable_plan(&mut transaction, user_id, plan_id, today).await?;
    sqlx::query!("DELETE FROM attendance_plans WHERE id = $1", plan_id)
        .execute(&mut *transaction)
        .await?;
    publish_plans_changed(&mut transaction, user_id).await?;
    Ok(transaction.commit().await?)
}

async fn get_editable_plan(
    connection: &mut PgConnection,
    user_id: Uuid,
    plan_id: Uuid,
    today: NaiveDate,
) -> ApiResult<Plan> {
    let plan = get_plan(connection, user_id, plan_id).await?;
    if plan.game.date < today {
        let message = format!(
            "the plan's date {} is before today in JST ({today})",
            plan.game.date
        );
        return Err(ApiError::new(ErrorCode::PlanReadOnly, message));
    }
    Ok(plan)
}

fn map_duplicate_date(error: sqlx::Error, date: NaiveDate) -> ApiError {
    match error
        .as_database_error()
        .and_then(|error| error.constraint())
    {
        Some("attendance_plans_one_per_date") => ApiError::new(
            ErrorCode::PlanAlreadyExists,
            format!("a plan on {date} already exists"),
        ),
        _ => error.into(),
    }
}

async fn publish_plans_changed(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    publish_event(
        connection,
        &[user_id],
        &Event::StateChanged(vec![Resource::Plans]),
    )
    .await
}
