//! A recruitment as one viewer sees it.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    fixtures::Game,
    infrastructure::clock::to_jst_date,
    profiles::UserSummary,
};

#[derive(Clone, Copy, Debug, Eq, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "recruitment_state", rename_all = "snake_case")]
pub enum RecruitmentState {
    Open,
    Full,
    Closed,
    Expired,
}

#[derive(
    Clone, Copy, Debug, Deserialize, Eq, Ord, PartialEq, PartialOrd, Serialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "recruitment_condition", rename_all = "snake_case")]
pub enum RecruitmentCondition {
    WomenOnly,
    BeginnersWelcome,
    HomeSide,
    VisitorSide,
    LateArrivalAllowed,
}

#[derive(Clone, Copy, Debug, Eq, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "application_state", rename_all = "snake_case")]
pub enum ApplicationState {
    Pending,
    Accepted,
    Declined,
    Withdrawn,
}

#[derive(Serialize, ToSchema)]
pub struct Application {
    pub id: Uuid,
    pub state: ApplicationState,
    /// Set while the application is accepted.
    #[schema(required)]
    pub conversation_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
pub struct Recruitment {
    pub id: Uuid,
    pub game: Game,
    pub owner: UserSummary,
    pub is_owner: bool,
    /// The number of companions, excluding the owner.
    pub capacity: i16,
    pub accepted_count: i16,
    pub conditions: Vec<RecruitmentCondition>,
    pub note: String,
    /// Present only for the owner and accepted companions.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub meeting_note: Option<String>,
    pub state: RecruitmentState,
    #[schema(required)]
    pub my_application: Option<Application>,
    /// 0 unless the viewer is the owner.
    pub pending_application_count: i64,
    pub created_at: DateTime<Utc>,
}

impl RecruitmentState {
    pub(super) fn check_open(self) -> ApiResult<()> {
        let (code, message) = match self {
            Self::Open => return Ok(()),
            Self::Full => (ErrorCode::RecruitmentFull, "the recruitment is full"),
            Self::Closed => (ErrorCode::RecruitmentClosed, "the recruitment is closed"),
            Self::Expired => (
                ErrorCode::RecruitmentClosed,
                "the recruitment's date has passed",
            ),
        };
        Err(ApiError::new(code, message))
    }
}

pub fn build_women_only_error() -> ApiError {
    ApiError::new(
        ErrorCode::WomenOnly,
        "a women_only recruitment requires the gender female",
    )
}

/// Fails with `women_only` when only the viewer's gender hides the recruitment.
pub async fn get_recruitment(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    recruitment_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Recruitment> {
    let mut recruitments = load_recruitments(connection, viewer_id, &[recruitment_id], now).await?;
    if let Some(recruitment) = recruitments.pop() {
        return Ok(recruitment);
    }
    let is_women_only = sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM recruitments JOIN visible_profiles($1) ON user_id = owner_id
               WHERE id = $2 AND NOT hidden AND 'women_only' = ANY (conditions)
           ) AND NOT is_female($1) AS "is_women_only!""#,
        viewer_id,
        recruitment_id,
    )
    .fetch_one(connection)
    .await?;
    Err(if is_women_only {
        build_women_only_error()
    } else {
        ApiError::not_found("recruitment")
    })
}

/// Returns those of `recruitment_ids` that the viewer may see, in the same order.
pub async fn load_recruitments(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    recruitment_ids: &[Uuid],
    now: DateTime<Utc>,
) -> ApiResult<Vec<Recruitment>> {
    // The subquery hides the number of ids, for which PostgreSQL would plan each call anew.
    let rows = sqlx::query!(
        r#"SELECT recruitment.id AS "id!",
                  build_game(recruitment.date, recruitment.venue, fixtures) AS "game!: Game",
                  build_user_summary(profiles, $3) AS "owner!: UserSummary",
                  capacity AS "capacity!",
                  accepted_count AS "accepted_count!",
                  conditions AS "conditions!: Vec<RecruitmentCondition>",
                  note AS "note!",
                  CASE WHEN owner_id = $1 OR own.state = 'accepted' THEN meeting_note END AS meeting_note,
                  get_recruitment_state(recruitment, $4) AS "state!: RecruitmentState",
                  own.id AS "application_id?",
                  own.state AS "application_state?: ApplicationState",
                  own.conversation_id AS "conversation_id?",
                  CASE WHEN owner_id = $1 THEN (
                      SELECT count(*)
                      FROM applications JOIN visible_profiles($1) applicant ON applicant.user_id = applicant_id
                      WHERE recruitment_id = recruitment.id AND state = 'pending'
                  ) ELSE 0 END AS "pending_application_count!",
                  recruitment.created_at AS "created_at!"
           FROM visible_recruitments($1) recruitment
           JOIN profiles ON profiles.user_id = owner_id
           LEFT JOIN fixtures ON fixtures.id = fixture_id
           LEFT JOIN applications own ON own.recruitment_id = recruitment.id AND own.applicant_id = $1
           WHERE recruitment.id = ANY ((SELECT $2::uuid[])::uuid[])
           ORDER BY array_position($2, recruitment.id)"#,
        viewer_id,
        recruitment_ids,
        now,
        to_jst_date(now),
    )
    .fetch_all(connection)
    .await?;
    let recruitments = rows.into_iter().map(|row| Recruitment {
        id: row.id,
        game: row.game,
        is_owner: row.owner.user_id == viewer_id,
        owner: row.owner,
        capacity: row.capacity,
        accepted_count: row.accepted_count,
        conditions: row.conditions,
        note: row.note,
        meeting_note: row.meeting_note,
        state: row.state,
        my_application: row
            .application_id
            .zip(row.application_state)
            .map(|(id, state)| Application {
                id,
                state,
                conversation_id: row.conversation_id,
            }),
        pending_application_count: row.pending_application_count,
        created_at: row.created_at,
    });
    Ok(recruitments.collect())
}
