//! One switch per user and notification type.

use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::NotificationType;
use crate::{error::ApiResult, state::AppState};

#[derive(Serialize, ToSchema)]
pub(super) struct NotificationSettings {
    /// False when this server has no push provider. In-app notifications work regardless.
    is_push_available: bool,
    disabled_types: Vec<NotificationType>,
}

#[derive(Deserialize, ToSchema)]
pub(super) struct NotificationSwitch {
    notification_type: NotificationType,
    is_enabled: bool,
}

pub(super) async fn load_settings(
    state: &AppState,
    user_id: Uuid,
) -> ApiResult<NotificationSettings> {
    let disabled_types = sqlx::query_scalar!(
        r#"SELECT notification_type AS "notification_type: NotificationType"
           FROM disabled_notifications WHERE user_id = $1 ORDER BY notification_type"#,
        user_id,
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(NotificationSettings {
        is_push_available: state.services.push_service.is_some(),
        disabled_types,
    })
}

pub(super) async fn save_switch(
    pool: &PgPool,
    user_id: Uuid,
    switch: NotificationSwitch,
) -> ApiResult<()> {
    let query = if switch.is_enabled {
        sqlx::query!(
            "DELETE FROM disabled_notifications WHERE user_id = $1 AND notification_type = $2",
            user_id,
            switch.notification_type as NotificationType,
        )
    } else {
        sqlx::query!(
            "INSERT INTO disabled_notifications (user_id, notification_type) VALUES ($1, $2) ON CONFLICT DO NOTHING",
            user_id,
            switch.notification_type as NotificationType,
        )
    };
    query.execute(pool).await?;
    Ok(())
}

/// Removes the switches. Device tokens are deleted with the user's sessions.
pub async fn delete_user_data(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM disabled_notifications WHERE user_id = $1",
        user_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
