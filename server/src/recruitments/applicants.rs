//! The owner's list of applicants.

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::recruitment::ApplicationState;
use crate::{
    error::{ApiError, ApiResult},
    http::{Keyset, Page, Pager},
    profiles::UserSummary,
};

#[derive(Serialize, ToSchema)]
pub struct ReceivedApplication {
    pub id: Uuid,
    pub state: ApplicationState,
    pub applicant: UserSummary,
    /// Set while the application is accepted.
    #[schema(required)]
    pub conversation_id: Option<Uuid>,
    pub created_at: DateTime<Utc>,
}

/// Lists the applications that are not withdrawn, oldest first.
pub async fn list_applications(
    pool: &PgPool,
    owner_id: Uuid,
    recruitment_id: Uuid,
    pager: &Pager,
    now: DateTime<Utc>,
) -> ApiResult<Page<ReceivedApplication>> {
    let after = pager.decode_cursor()?.unwrap_or(Keyset::MIN);
    let mut connection = pool.acquire().await?;
    sqlx::query_scalar!(
        "SELECT id FROM recruitments WHERE id = $1 AND owner_id = $2 AND NOT hidden",
        recruitment_id,
        owner_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::not_found("recruitment"))?;
    let applications = sqlx::query_as!(
        ReceivedApplication,
        r#"SELECT id, state AS "state: ApplicationState", conversation_id, created_at,
                  build_user_summary(profile, $3) AS "applicant!: UserSummary"
           FROM applications JOIN visible_profiles($1) profile ON user_id = applicant_id
           WHERE recruitment_id = $2 AND state <> 'withdrawn' AND (created_at, id) > ($4, $5)
           ORDER BY created_at, id
           LIMIT get_page_query_limit()"#,
        owner_id,
        recruitment_id,
        now,
        after.timestamp,
        after.id,
    )
    .fetch_all(&mut *connection)
    .await?;
    Ok(pager.build_page(
        applications,
        |item| Keyset::new(item.created_at, item.id),
        |item| item,
    ))
}
