//! Creating, closing and editing a recruitment.

use std::ops::RangeInclusive;

use chrono::{DateTime, NaiveDate, Utc};
use serde::Deserialize;
use sqlx::{PgPool, PgTransaction};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    members::publish_recruitments_changed,
    recruitment::{Recruitment, RecruitmentCondition, build_women_only_error, get_recruitment},
};
use crate::{
    auth,
    error::{ApiError, ApiResult, FieldErrorCode},
    fixtures::GameSelection,
    infrastructure::clock::to_jst_date,
    text::{parse_optional_text, parse_text},
    validation::{InvalidValue, Validator, check_range, validate_field},
};

const CAPACITIES: RangeInclusive<i16> = 1..=5;
const MAX_NOTE_LENGTH: usize = 300;

#[derive(Deserialize, ToSchema)]
pub struct RecruitmentRequest {
    /// A JST calendar date, from today onward.
    pub date: NaiveDate,
    /// A fixture on `date`.
    pub fixture_id: Option<String>,
    /// A stadium's name or alias. Required without `fixture_id`, and ignored with it.
    pub venue: Option<String>,
    /// The number of companions, 1 to 5, excluding the owner.
    pub capacity: i16,
    #[serde(default)]
    pub conditions: Vec<RecruitmentCondition>,
    #[serde(default)]
    pub note: String,
    pub meeting_note: Option<String>,
    /// A request that repeats a `client_id` returns the original recruitment.
    pub client_id: Option<Uuid>,
}

#[derive(Deserialize, ToSchema)]
pub struct MeetingNoteRequest {
    /// Null or empty removes the note.
    pub meeting_note: Option<String>,
}

fn normalize_conditions(
    mut conditions: Vec<RecruitmentCondition>,
) -> Result<Vec<RecruitmentCondition>, InvalidValue> {
    conditions.sort_unstable();
    conditions.dedup();
    let sides = [
        RecruitmentCondition::HomeSide,
        RecruitmentCondition::VisitorSide,
    ];
    if sides.iter().all(|side| conditions.contains(side)) {
        let reason = "must not contain both home_side and visitor_side";
        return Err(InvalidValue::new(FieldErrorCode::Invalid, reason));
    }
    Ok(conditions)
}

pub async fn create_recruitment(
    pool: &PgPool,
    owner_id: Uuid,
    request: RecruitmentRequest,
    now: DateTime<Utc>,
) -> ApiResult<Recruitment> {
    let mut validator = Validator::default();
    let capacity = validator.check_field("capacity", check_range(request.capacity, CAPACITIES));
    let conditions = validator.check_field("conditions", normalize_conditions(request.conditions));
    let note = validator.check_field("note", parse_text(&request.note, 0..=MAX_NOTE_LENGTH));
    let meeting_note = parse_optional_text(request.meeting_note.as_deref(), MAX_NOTE_LENGTH);
    let meeting_note = validator.check_field("meeting_note", meeting_note);
    let selection = GameSelection {
        date: request.date,
        fixture_id: request.fixture_id.as_deref(),
        venue: request.venue.as_deref(),
    };

    let mut transaction = pool.begin().await?;
    auth::lock_active_user(&mut transaction, owner_id).await?;
    let game = selection
        .resolve(&mut transaction, validator, to_jst_date(now))
        .await?;
    game.check_not_postponed()?;
    if conditions.contains(&RecruitmentCondition::WomenOnly) {
        let is_female = sqlx::query_scalar!(r#"SELECT is_female($1) AS "is_female!""#, owner_id);
        if !is_female.fetch_one(&mut *transaction).await? {
            return Err(build_women_only_error());
        }
    }
    // The no-op update makes RETURNING yield the original row for a repeated client_id.
    let recruitment_id = sqlx::query_scalar!(
        "INSERT INTO recruitments (id, owner_id, date, fixture_id, venue, venue_key, capacity,
                                   conditions, note, meeting_note, client_id, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
         ON CONFLICT (owner_id, client_id) DO UPDATE SET note = recruitments.note
         RETURNING id",
        Uuid::now_v7(),
        owner_id,
        game.date,
        game.fixture_id,
        game.venue.name,
        game.venue.key,
        capacity,
        conditions as Vec<RecruitmentCondition>,
        note,
        meeting_note,
        request.client_id,
        now,
    )
    .fetch_one(&mut *transaction)
    .await?;
    commit_change(transaction, owner_id, recruitment_id, now).await
}

/// Idempotent. Accepted companions stay accepted.
pub async fn close_recruitment(
    pool: &PgPool,
    owner_id: Uuid,
    recruitment_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Recruitment> {
    let mut transaction = pool.begin().await?;
    sqlx::query_scalar!(
        "UPDATE recruitments
         SET state = CASE WHEN date < $3 THEN state ELSE 'closed' END, is_closed_by_postponement = false
         WHERE id = $1 AND owner_id = $2
         RETURNING id",
        recruitment_id,
        owner_id,
        to_jst_date(now),
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("recruitment"))?;
    commit_change(transaction, owner_id, recruitment_id, now).await
}

pub async fn set_meeting_note(
    pool: &PgPool,
    owner_id: Uuid,
    recruitment_id: Uuid,
    request: MeetingNoteRequest,
    now: DateTime<Utc>,
) -> ApiResult<Recruitment> {
    let meeting_note = parse_optional_text(request.meeting_note.as_deref(), MAX_NOTE_LENGTH);
    let meeting_note = validate_field("meeting_note", meeting_note)?;
    let mut transaction = pool.begin().await?;
    sqlx::query_scalar!(
        "UPDATE recruitments SET meeting_note = $3 WHERE id = $1 AND owner_id = $2 RETURNING id",
        recruitment_id,
        owner_id,
        meeting_note,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("recruitment"))?;
    commit_change(transaction, owner_id, recruitment_id, now).await
}

/// Returns the changed recruitment. Fails with `not_found`, and rolls back, if staff have hidden it.
async fn commit_change(
    mut transaction: PgTransaction<'_>,
    owner_id: Uuid,
    recruitment_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Recruitment> {
    let recruitment = get_recruitment(&mut transaction, owner_id, recruitment_id, now).await?;
    publish_recruitments_changed(&mut transaction, &[recruitment_id]).await?;
    transaction.commit().await?;
    Ok(recruitment)
}
