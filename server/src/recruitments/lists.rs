//! Lists of recruitments. Each query finds a page of ids, and `load_recruitments` fills it in.

use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize, de::IntoDeserializer};
use sqlx::{PgConnection, PgPool};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::recruitment::{Recruitment, RecruitmentCondition, load_recruitments};
use crate::{
    error::{ApiError, ApiResult, FieldErrorCode},
    fixtures::{
        MAX_DAYS_AHEAD, begin_ordered_read, check_supported_date, get_fixture, resolve_venue,
    },
    http::{Page, Pager},
    infrastructure::clock::to_jst_date,
    validation::{CLUB_IDS, InvalidValue, Validator, check_range},
};

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct RecruitmentFilter {
    /// Games of this club. A recruitment with a typed venue matches its owner's club.
    club_id: Option<i16>,
    date: Option<NaiveDate>,
    /// Recruitments on this fixture, or on its date and typed venue.
    fixture_id: Option<String>,
    /// Comma-separated `RecruitmentCondition` values, all of which must be present.
    conditions: Option<String>,
}

#[derive(Clone, Copy, Deserialize, Eq, PartialEq, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum RecruitmentRole {
    Owner,
    Applicant,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct RoleQuery {
    #[param(inline)]
    pub role: RecruitmentRole,
}

#[derive(Serialize, ToSchema)]
pub struct ConversationGame {
    /// Null unless an accepted application links the two members.
    #[schema(required)]
    pub recruitment: Option<Recruitment>,
}

#[derive(Clone, Copy, Deserialize, Serialize)]
struct SortKey {
    date: NaiveDate,
    id: Uuid,
}

fn parse_conditions(text: &str) -> Result<Vec<RecruitmentCondition>, InvalidValue> {
    text.split(',')
        .map(str::trim)
        .filter(|name| !name.is_empty())
        .map(|name| RecruitmentCondition::deserialize(name.into_deserializer()))
        .collect::<Result<_, serde::de::value::Error>>()
        .map_err(|error| InvalidValue::new(FieldErrorCode::Invalid, format!("has an {error}")))
}

/// Lists open recruitments, soonest date first.
pub async fn list_open_recruitments(
    pool: &PgPool,
    viewer_id: Uuid,
    filter: RecruitmentFilter,
    pager: &Pager,
    now: DateTime<Utc>,
) -> ApiResult<Page<Recruitment>> {
    let mut validator = Validator::default();
    let club_id = filter
        .club_id
        .map(|id| validator.check_field("club_id", check_range(id, CLUB_IDS)));
    let date = filter
        .date
        .map(|date| validator.check_field("date", check_supported_date(date)));
    let conditions = parse_conditions(filter.conditions.as_deref().unwrap_or_default());
    let conditions = validator.check_field("conditions", conditions);
    validator.finish()?;

    let mut transaction = begin_ordered_read(pool).await?;
    let fixture = match &filter.fixture_id {
        Some(fixture_id) => Some(get_fixture(&mut transaction, fixture_id).await?),
        None => None,
    };
    let today = to_jst_date(now);
    let required_dates = date
        .into_iter()
        .chain(fixture.as_ref().map(|fixture| fixture.date));
    let first_date = required_dates.clone().fold(today, NaiveDate::max);
    let last_date = required_dates.fold(today + MAX_DAYS_AHEAD, NaiveDate::min);
    let after = pager.decode_cursor()?.unwrap_or(SortKey {
        date: first_date,
        id: Uuid::nil(),
    });

    let keys = sqlx::query_as!(
        SortKey,
        r#"SELECT date AS "date!", id AS "id!"
           FROM visible_recruitments($1) recruitment
           WHERE state = 'open'
             AND date BETWEEN $2 AND $3
             AND (date, id) > ($4, $5)
             AND conditions @> $6
             AND ($7::text IS NULL OR (venue_key = $8 AND (fixture_id = $7) IS NOT FALSE))
             AND ($9::smallint IS NULL OR CASE
                 WHEN fixture_id IS NULL THEN $9 = (SELECT club_id FROM profiles WHERE user_id = owner_id)
                 ELSE fixture_id IN (
                     SELECT id FROM fixtures
                     WHERE date BETWEEN $2 AND $3 AND $9 IN (home_club_id, away_club_id)
                 )
             END)
           ORDER BY date, id
           LIMIT get_page_query_limit()"#,
        viewer_id,
        first_date,
        last_date,
        after.date,
        after.id,
        conditions as Vec<RecruitmentCondition>,
        filter.fixture_id,
        fixture.map(|fixture| resolve_venue(&fixture.venue.name).key),
        club_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    let page = load_page(&mut transaction, viewer_id, keys, pager, now).await?;
    transaction.commit().await?;
    Ok(page)
}

/// Lists the recruitments that the viewer posted or applied to, latest date first.
pub async fn list_own_recruitments(
    pool: &PgPool,
    viewer_id: Uuid,
    role: RecruitmentRole,
    pager: &Pager,
    now: DateTime<Utc>,
) -> ApiResult<Page<Recruitment>> {
    let first_key = SortKey {
        date: to_jst_date(now) + MAX_DAYS_AHEAD,
        id: Uuid::max(),
    };
    let before = pager.decode_cursor()?.unwrap_or(first_key);
    let mut connection = pool.acquire().await?;
    let keys = sqlx::query_as!(
        SortKey,
        r#"SELECT date AS "date!", id AS "id!"
           FROM visible_recruitments($1)
           WHERE (date, id) < ($3, $4) AND id = ANY (ARRAY(
               SELECT id FROM recruitments WHERE $2 AND owner_id = $1
               UNION ALL
               SELECT recruitment_id FROM applications
               WHERE NOT $2 AND applicant_id = $1 AND state <> 'withdrawn'
           ))
           ORDER BY date DESC, id DESC
           LIMIT get_page_query_limit()"#,
        viewer_id,
        role == RecruitmentRole::Owner,
        before.date,
        before.id,
    )
    .fetch_all(&mut *connection)
    .await?;
    load_page(&mut connection, viewer_id, keys, pager, now).await
}

async fn load_page(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    keys: Vec<SortKey>,
    pager: &Pager,
    now: DateTime<Utc>,
) -> ApiResult<Page<Recruitment>> {
    let Page {
        items: ids,
        next_cursor,
    } = pager.build_page(keys, |key| *key, |key| key.id);
    Ok(Page {
        items: load_recruitments(connection, viewer_id, &ids, now).await?,
        next_cursor,
    })
}

/// Finds the members' next game together, or their latest one when none is upcoming.
pub async fn get_conversation_game(
    pool: &PgPool,
    viewer_id: Uuid,
    conversation_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<ConversationGame> {
    let mut connection = pool.acquire().await?;
    let recruitment_id = sqlx::query_scalar!(
        r#"SELECT (
               SELECT recruitment.id
               FROM applications JOIN visible_recruitments($1) recruitment ON recruitment.id = recruitment_id
               WHERE conversation_id = $2 AND applications.state = 'accepted'
               ORDER BY date < $3, is_closed_by_postponement, abs(date - $3)
               LIMIT 1
           )
           FROM visible_conversations($1) WHERE id = $2"#,
        viewer_id,
        conversation_id,
        to_jst_date(now),
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::not_found("conversation"))?;
    let recruitment = match recruitment_id {
        Some(id) => load_recruitments(&mut connection, viewer_id, &[id], now)
            .await?
            .pop(),
        None => None,
    };
    Ok(ConversationGame { recruitment })
}
