//! Counts and events shared by every change to a recruitment or its applications.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    error::ApiResult,
    infrastructure::events::{Event, Resource, publish_event},
};

/// Recomputes `accepted_count` and moves each recruitment between `open` and `full`.
/// The caller holds the recruitments' row locks.
pub async fn update_accepted_counts(
    connection: &mut PgConnection,
    recruitment_ids: &[Uuid],
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE recruitments SET (accepted_count, state) = (
             SELECT count(*), CASE
                 WHEN recruitments.state NOT IN ('open', 'full') THEN recruitments.state
                 WHEN count(*) < capacity THEN 'open'
                 ELSE 'full'
             END
             FROM applications
             WHERE recruitment_id = recruitments.id AND applications.state = 'accepted'
         )
         WHERE id = ANY ($1)",
        recruitment_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// The owners, and the applicants who are pending or accepted.
pub async fn list_member_ids(
    connection: &mut PgConnection,
    recruitment_ids: &[Uuid],
) -> ApiResult<Vec<Uuid>> {
    let user_ids = sqlx::query_scalar!(
        r#"SELECT owner_id AS "user_id!" FROM recruitments WHERE id = ANY ($1)
           UNION
           SELECT applicant_id FROM applications
           WHERE recruitment_id = ANY ($1) AND state IN ('pending', 'accepted')"#,
        recruitment_ids,
    );
    Ok(user_ids.fetch_all(connection).await?)
}

/// Tells the members' devices to refetch. Call it before a change that removes a member.
pub async fn publish_recruitments_changed(
    connection: &mut PgConnection,
    recruitment_ids: &[Uuid],
) -> ApiResult<()> {
    let user_ids = list_member_ids(connection, recruitment_ids).await?;
    publish_event(
        connection,
        &user_ids,
        &Event::StateChanged(vec![Resource::Recruitments]),
    )
    .await
}
