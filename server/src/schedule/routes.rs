use axum::{extract::State, http::StatusCode};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    attendees::{self, AttendeePage},
    plans::{self, Plan, PlanRequest},
};
use crate::{
    auth::Viewer,
    error::ApiResult,
    fixtures::DateRangeQuery,
    http::{Json, Page, PageQuery, Pager, Path, Query},
    infrastructure::clock::to_jst_date,
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_plans, create_plan))
        .routes(routes!(update_plan, delete_plan))
        .routes(routes!(list_plan_attendees))
        .routes(routes!(list_fixture_attendees))
}

/// The viewer's plans in a date range, by date, in one page.
#[utoipa::path(
    get, path = "/attendance-plans", tag = "schedule",
    params(DateRangeQuery),
    responses((status = 200, body = Page<Plan>)),
)]
async fn list_plans(
    State(state): State<AppState>,
    viewer: Viewer,
    Query(range): Query<DateRangeQuery>,
) -> ApiResult<Json<Page<Plan>>> {
    let (from, to) = range.validate(to_jst_date(state.now()))?;
    let items = plans::list_plans(&state.pool, viewer.user_id, from, to).await?;
    Ok(Json(Page {
        items,
        next_cursor: None,
    }))
}

/// Fails with `plan_already_exists` or `fixture_postponed`.
#[utoipa::path(
    post, path = "/attendance-plans", tag = "schedule",
    request_body = PlanRequest,
    responses((status = 201, body = Plan)),
)]
async fn create_plan(
    State(state): State<AppState>,
    viewer: Viewer,
    Json(request): Json<PlanRequest>,
) -> ApiResult<(StatusCode, Json<Plan>)> {
    let plan = plans::create_plan(&state.pool, viewer.user_id, request, state.now()).await?;
    Ok((StatusCode::CREATED, Json(plan)))
}

/// Fails with `plan_read_only` for a past plan.
#[utoipa::path(
    put, path = "/attendance-plans/{plan_id}", tag = "schedule",
    params(("plan_id" = Uuid, Path)),
    request_body = PlanRequest,
    responses((status = 200, body = Plan)),
)]
async fn update_plan(
    State(state): State<AppState>,
    viewer: Viewer,
    Path(plan_id): Path<Uuid>,
    Json(request): Json<PlanRequest>,
) -> ApiResult<Json<Plan>> {
    let today = to_jst_date(state.now());
    plans::update_plan(&state.pool, viewer.user_id, plan_id, request, today)
        .await
        .map(Json)
}

/// Fails with `plan_read_only` for a past plan.
#[utoipa::path(
    delete, path = "/attendance-plans/{plan_id}", tag = "schedule",
    params(("plan_id" = Uuid, Path)),
    responses((status = 204)),
)]
async fn delete_plan(
    State(state): State<AppState>,
    viewer: Viewer,
    Path(plan_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    plans::delete_plan(
        &state.pool,
        viewer.user_id,
        plan_id,
        to_jst_date(state.now()),
    )
    .await?;
    Ok(StatusCode::NO_CONTENT)
}

/// The other fans going to the game of one of the viewer's plans, newest plan first.
#[utoipa::path(
    get, path = "/attendance-plans/{plan_id}/attendees", tag = "schedule",
    params(("plan_id" = Uuid, Path), PageQuery),
    responses((status = 200, body = AttendeePage)),
)]
async fn list_plan_attendees(
    State(state): State<AppState>,
    viewer: Viewer,
    Path(plan_id): Path<Uuid>,
    pager: Pager,
) -> ApiResult<Json<AttendeePage>> {
    attendees::list_plan_attendees(&state.pool, viewer.user_id, plan_id, &pager, state.now())
        .await
        .map(Json)
}

/// The other fans going to a fixture, newest plan first.
#[utoipa::path(
    get, path = "/fixtures/{fixture_id}/attendees", tag = "schedule",
    params(("fixture_id" = String, Path), PageQuery),
    responses((status = 200, body = AttendeePage)),
)]
async fn list_fixture_attendees(
    State(state): State<AppState>,
    viewer: Viewer,
    Path(fixture_id): Path<String>,
    pager: Pager,
) -> ApiResult<Json<AttendeePage>> {
    attendees::list_fixture_attendees(
        &state.pool,
        viewer.user_id,
        &fixture_id,
        &pager,
        state.now(),
    )
    .await
    .map(Json)
}
