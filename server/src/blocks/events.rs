//! Tells connected apps that a user has appeared or disappeared.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    error::ApiResult,
    infrastructure::events::{Event, Resource, publish_event},
};

/// For a suspension, a reinstatement or a deletion of `user_id`. Reaches the users whose badges
/// can count that user: conversation partners and recipients of a like.
pub async fn publish_status_change(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    let recipient_ids = sqlx::query_scalar!(
        r#"SELECT partner_id AS "user_id!" FROM visible_conversations($1)
           UNION SELECT to_user FROM likes WHERE from_user = $1"#,
        user_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    publish_visibility_change(connection, &recipient_ids).await
}

/// Makes the apps of `user_ids` refetch everything that shows another user.
pub(super) async fn publish_visibility_change(
    connection: &mut PgConnection,
    user_ids: &[Uuid],
) -> ApiResult<()> {
    use Resource::*;
    let event = Event::StateChanged(vec![
        Me,
        Likes,
        Conversations,
        Plans,
        Recruitments,
        Timeline,
        Users,
    ]);
    publish_event(connection, user_ids, &event).await
}
