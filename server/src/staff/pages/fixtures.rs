use askama::Template;
use axum::{
    Form,
    extract::{RawQuery, State},
    response::{Html, Redirect},
};
use chrono::{Days, NaiveDate};
use serde::Deserialize;
use sqlx::PgTransaction;

use crate::{
    error::ApiResult,
    fixtures::{self, Fixture, FixtureChange, FixtureStatus},
    http::{Path, Query},
    infrastructure::clock::to_jst_date,
    staff::{
        audit_log::{Action, record_action},
        labels::{Label, format_matchup},
        page::{Layout, Outcome, render_page},
        sessions::Staff,
    },
    state::AppState,
    validation::validate_field,
};

const WEEK: Days = Days::new(7);

#[derive(Template)]
#[template(path = "staff/fixtures.html")]
struct FixturesPage {
    layout: Layout,
    from: NaiveDate,
    previous_from: NaiveDate,
    next_from: NaiveDate,
    days: Vec<Vec<Fixture>>,
}

#[derive(Deserialize)]
pub struct WeekQuery {
    from: Option<NaiveDate>,
}

#[derive(Deserialize)]
pub struct StartTimeForm {
    /// Empty when the time is not announced.
    start_time: String,
}

#[derive(Deserialize)]
pub struct StatusForm {
    status: FixtureStatus,
}

/// Shows seven days from `?from=`, or from the next date that has a game.
pub async fn show_week(
    State(state): State<AppState>,
    layout: Layout,
    Query(query): Query<WeekQuery>,
) -> ApiResult<Html<String>> {
    let today = to_jst_date(state.now());
    let mut connection = state.pool.acquire().await?;
    let next_game_date =
        sqlx::query_scalar!("SELECT min(date) FROM fixtures WHERE date >= $1", today)
            .fetch_one(&mut *connection)
            .await?;
    let from = query.from.or(next_game_date).unwrap_or(today);
    let from = validate_field("from", fixtures::check_supported_date(from))?;
    let fixtures =
        fixtures::list_fixtures(&mut connection, from, from + WEEK - Days::new(1)).await?;
    let days = fixtures
        .chunk_by(|first, second| first.date == second.date)
        .map(<[Fixture]>::to_vec)
        .collect();
    render_page(&FixturesPage {
        layout,
        from,
        previous_from: from - WEEK,
        next_from: from + WEEK,
        days,
    })
}

pub async fn save_start_time(
    State(state): State<AppState>,
    staff: Staff,
    Path(fixture_id): Path<String>,
    RawQuery(query): RawQuery,
    Form(form): Form<StartTimeForm>,
) -> ApiResult<Redirect> {
    let input = Some(form.start_time.trim()).filter(|input| !input.is_empty());
    let Ok(start_time) = input.map(fixtures::parse_start_time).transpose() else {
        return Ok(Outcome::InvalidStartTime.redirect_to("/staff/fixtures", query.as_deref()));
    };
    let mut transaction = state.pool.begin().await?;
    let changes =
        fixtures::set_start_time(&mut transaction, &fixture_id, start_time, state.now()).await?;
    let outcome = commit_edit(&state, transaction, &staff, changes).await?;
    Ok(outcome.redirect_to("/staff/fixtures", query.as_deref()))
}

pub async fn save_status(
    State(state): State<AppState>,
    staff: Staff,
    Path(fixture_id): Path<String>,
    RawQuery(query): RawQuery,
    Form(form): Form<StatusForm>,
) -> ApiResult<Redirect> {
    let mut transaction = state.pool.begin().await?;
    let changes =
        fixtures::set_fixture_status(&mut transaction, &fixture_id, form.status, state.now())
            .await?;
    let outcome = commit_edit(&state, transaction, &staff, changes).await?;
    Ok(outcome.redirect_to("/staff/fixtures", query.as_deref()))
}

async fn commit_edit(
    state: &AppState,
    mut transaction: PgTransaction<'_>,
    staff: &Staff,
    changes: Vec<FixtureChange>,
) -> ApiResult<Outcome> {
    if changes.is_empty() {
        return Ok(Outcome::Unchanged);
    }
    record_action(
        &mut transaction,
        staff.id,
        None,
        &Action::EditFixture { changes },
        state.now(),
    )
    .await?;
    transaction.commit().await?;
    Ok(Outcome::FixtureSaved)
}
