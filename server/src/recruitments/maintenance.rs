//! Effects of expiry, fixture changes, blocks, moderation and account deletion on recruitments.

use sqlx::PgConnection;
use uuid::Uuid;

use super::members::{list_member_ids, publish_recruitments_changed, update_accepted_counts};
use crate::{
    error::ApiResult, fixtures::ResolvedVenue, infrastructure::clock::to_jst_date, state::AppState,
};

/// Stores the `expired` state, which reads derive from the date until then.
pub async fn run_scheduled_job(state: &AppState) -> ApiResult<()> {
    // A locked row is left for the next run, so this job cannot be part of a deadlock.
    sqlx::query!(
        "UPDATE recruitments SET state = 'expired'
         WHERE id IN (
             SELECT id FROM recruitments WHERE state IN ('open', 'full') AND date < $1
             FOR NO KEY UPDATE SKIP LOCKED
         )",
        to_jst_date(state.now()),
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

/// Locks the recruitments on a fixture, so that no application is missed, and lists their members.
pub async fn list_fixture_user_ids(
    connection: &mut PgConnection,
    fixture_id: &str,
) -> ApiResult<Vec<Uuid>> {
    let recruitment_ids = sqlx::query_scalar!(
        "SELECT id FROM recruitments WHERE fixture_id = $1 ORDER BY id FOR NO KEY UPDATE",
        fixture_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    list_member_ids(connection, &recruitment_ids).await
}

pub async fn close_for_postponement(
    connection: &mut PgConnection,
    fixture_id: &str,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE recruitments SET state = 'closed', is_closed_by_postponement = true
         WHERE fixture_id = $1 AND state IN ('open', 'full')",
        fixture_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn reopen_after_postponement(
    connection: &mut PgConnection,
    fixture_id: &str,
) -> ApiResult<()> {
    let recruitment_ids = sqlx::query_scalar!(
        "UPDATE recruitments SET state = 'open', is_closed_by_postponement = false
         WHERE fixture_id = $1 AND is_closed_by_postponement
         RETURNING id",
        fixture_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    update_accepted_counts(connection, &recruitment_ids).await
}

pub async fn update_fixture_venue(
    connection: &mut PgConnection,
    fixture_id: &str,
    venue: &ResolvedVenue,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE recruitments SET venue = $2, venue_key = $3 WHERE fixture_id = $1",
        fixture_id,
        venue.name,
        venue.key,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn set_recruitment_hidden(
    connection: &mut PgConnection,
    recruitment_id: Uuid,
    is_hidden: bool,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE recruitments SET hidden = $2 WHERE id = $1",
        recruitment_id,
        is_hidden
    )
    .execute(&mut *connection)
    .await?;
    publish_recruitments_changed(connection, &[recruitment_id]).await
}

/// Withdraws each user's applications to the other's recruitments, which frees their seats.
/// The caller holds both users' row locks.
pub async fn end_applications_between(
    connection: &mut PgConnection,
    first_user_id: Uuid,
    second_user_id: Uuid,
) -> ApiResult<()> {
    let recruitment_ids = sqlx::query_scalar!(
        "SELECT recruitments.id FROM recruitments JOIN applications ON recruitment_id = recruitments.id
         WHERE (owner_id, applicant_id) IN (($1, $2), ($2, $1))
           AND applications.state IN ('pending', 'accepted')
         ORDER BY recruitments.id
         FOR NO KEY UPDATE OF recruitments",
        first_user_id,
        second_user_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    publish_recruitments_changed(connection, &recruitment_ids).await?;
    sqlx::query!(
        "UPDATE applications SET state = 'withdrawn', conversation_id = NULL
         WHERE recruitment_id = ANY ($1) AND applicant_id IN ($2, $3)",
        &recruitment_ids,
        first_user_id,
        second_user_id,
    )
    .execute(&mut *connection)
    .await?;
    update_accepted_counts(connection, &recruitment_ids).await
}

/// Deletes the user's recruitments and applications. The caller holds the user's row lock.
pub async fn delete_user_data(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    let recruitment_ids = sqlx::query_scalar!(
        "SELECT id FROM recruitments
         WHERE id = ANY (ARRAY(
             SELECT id FROM recruitments WHERE owner_id = $1
             UNION ALL
             SELECT recruitment_id FROM applications WHERE applicant_id = $1
         ))
         ORDER BY id
         FOR UPDATE",
        user_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    publish_recruitments_changed(connection, &recruitment_ids).await?;
    sqlx::query!("DELETE FROM applications WHERE applicant_id = $1", user_id)
        .execute(&mut *connection)
        .await?;
    sqlx::query!("DELETE FROM recruitments WHERE owner_id = $1", user_id)
        .execute(&mut *connection)
        .await?;
    update_accepted_counts(connection, &recruitment_ids).await
}
