//! Conversations that a block or a deletion ended. They stay reportable for a limited period.

use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{ReportTarget, ReportTargetType};
use crate::{
    error::{ApiError, ApiResult},
    http::Keyset,
    state::AppState,
};

/// Must not exceed the time for which a deleted user's message bodies are kept.
const REPORTING_PERIOD: TimeDelta = TimeDelta::days(30);

#[derive(Serialize, ToSchema)]
pub struct EndedConversation {
    pub conversation_id: Uuid,
    pub started_at: DateTime<Utc>,
    pub message_count: i64,
    pub ended_at: DateTime<Utc>,
}

/// Records the end of `user_id`'s conversation with `partner_id`, or with everyone when that is
/// `None`, for each side that could see it.
pub async fn end_conversations(
    connection: &mut PgConnection,
    user_id: Uuid,
    partner_id: Option<Uuid>,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO ended_conversations (user_id, other_user_id, conversation_id, ended_at)
         SELECT side.user_id, side.other_user_id, id, $3
         FROM conversations, LATERAL (VALUES (user_a, user_b), (user_b, user_a)) side (user_id, other_user_id)
         WHERE (user_a = $1 OR user_b = $1) AND ($2::uuid IS NULL OR $2 IN (user_a, user_b))
             AND hidden_from IS DISTINCT FROM side.user_id
         ON CONFLICT DO NOTHING",
        user_id,
        partner_id,
        now,
    ).execute(connection).await?;
    Ok(())
}

pub async fn resume_conversation(
    connection: &mut PgConnection,
    first_user_id: Uuid,
    second_user_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM ended_conversations WHERE (user_id, other_user_id) IN (($1, $2), ($2, $1))",
        first_user_id,
        second_user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_user_data(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM ended_conversations WHERE user_id = $1",
        user_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// True for another user who is visible, whom the reporter has blocked, or whose conversation with
/// the reporter ended within the reporting period. The last case keeps an abuser from escaping a
/// report or a block by blocking first.
pub async fn can_report_user(
    connection: &mut PgConnection,
    reporter_id: Uuid,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<bool> {
    let is_reachable = sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM visible_profiles($1) WHERE user_id = $2)
               OR EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = $2)
               OR EXISTS (
                   SELECT FROM ended_conversations WHERE user_id = $1 AND other_user_id = $2 AND ended_at > $3
               ) AS "is_reachable!""#,
        reporter_id,
        user_id,
        now - REPORTING_PERIOD,
    );
    Ok(reporter_id != user_id && is_reachable.fetch_one(connection).await?)
}

pub(super) async fn list_ended_conversations(
    state: &AppState,
    user_id: Uuid,
    before: Keyset,
) -> ApiResult<Vec<EndedConversation>> {
    let conversations = sqlx::query_as!(
        EndedConversation,
        "SELECT conversation_id, created_at AS started_at, last_sequence_number AS message_count, ended_at
         FROM ended_conversations JOIN conversations ON id = conversation_id
         WHERE user_id = $1 AND ended_at > $2 AND (ended_at, conversation_id) < ($3, $4)
         ORDER BY ended_at DESC, conversation_id DESC
         LIMIT get_page_query_limit()",
        user_id,
        state.now() - REPORTING_PERIOD,
        before.timestamp,
        before.id,
    );
    Ok(conversations.fetch_all(&state.pool).await?)
}

pub(super) async fn get_report_target(
    state: &AppState,
    user_id: Uuid,
    conversation_id: Uuid,
) -> ApiResult<ReportTarget> {
    let target_id = sqlx::query_scalar!(
        "SELECT other_user_id FROM ended_conversations WHERE user_id = $1 AND conversation_id = $2 AND ended_at > $3",
        user_id,
        conversation_id,
        state.now() - REPORTING_PERIOD,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| ApiError::not_found("conversation"))?;
    Ok(ReportTarget {
        target_type: ReportTargetType::User,
        target_id,
    })
}
