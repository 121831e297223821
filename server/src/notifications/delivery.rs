//! Decides who receives a notification, and sends the pushes.

use std::time::Duration;

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use tokio::time::timeout;
use uuid::Uuid;

use super::{Notification, NotificationType};
use crate::{
    error::{ApiError, ApiResult},
    infrastructure::{
        events::{AddressedEvent, Event, publish_events},
        jobs::{Job, enqueue_jobs},
        push::{DevicePlatform, DeviceToken, PushOutcome},
    },
    state::AppState,
};

/// Keeps an unresponsive provider from occupying the workers that also send sign-in codes.
const PUSH_TIMEOUT: Duration = Duration::from_secs(10);

/// One push to one device, so that a retry repeats no other device's push.
#[derive(Serialize, Deserialize)]
pub struct PushJob {
    pub session_id: Uuid,
    pub notification: Notification,
}

/// Sends the in-app event and the push when the caller's transaction commits. Skips the actor
/// and everyone who cannot see the actor. A user who disabled the type gets only a state change.
pub async fn notify_users(
    connection: &mut PgConnection,
    recipient_ids: &[Uuid],
    notification: Notification,
) -> ApiResult<()> {
    let recipients = sqlx::query!(
        r#"SELECT user_id AS "user_id!", is_enabled AS "is_enabled!", push_session_ids AS "push_session_ids!"
           FROM notification_recipients($1, $2) WHERE user_id = ANY($3)"#,
        notification.actor_id,
        notification.notification_type as NotificationType,
        recipient_ids,
    )
    .fetch_all(&mut *connection)
    .await?;
    if recipients.is_empty() {
        return Ok(());
    }
    let enabled_recipients = recipients.iter().filter(|recipient| recipient.is_enabled);

    let events = [
        AddressedEvent {
            user_ids: recipients
                .iter()
                .map(|recipient| recipient.user_id)
                .collect(),
            event: Event::StateChanged(notification.notification_type.list_changed_resources()),
        },
        AddressedEvent {
            user_ids: enabled_recipients
                .clone()
                .map(|recipient| recipient.user_id)
                .collect(),
            event: Event::Notification(notification.clone()),
        },
    ];
    let pushes = enabled_recipients
        .flat_map(|recipient| &recipient.push_session_ids)
        .map(|&session_id| PushJob {
            session_id,
            notification: notification.clone(),
        })
        .collect();
    publish_events(connection, &events).await?;
    enqueue_pushes(connection, pushes).await
}

/// The jobs run only if the caller's transaction commits.
pub async fn enqueue_pushes(connection: &mut PgConnection, pushes: Vec<PushJob>) -> ApiResult<()> {
    enqueue_jobs(connection, pushes.into_iter().map(Job::SendPush).collect()).await
}

/// Checks the recipient again, because a sign-out, block or suspension can precede a queued job.
pub async fn send_push(state: &AppState, job: &PushJob) -> ApiResult<()> {
    let Some(push_service) = &state.services.push_service else {
        return Ok(());
    };
    let row = sqlx::query!(
        r#"SELECT device_tokens.user_id, token, platform AS "platform: DevicePlatform"
           FROM device_tokens
           JOIN notification_recipients($2, $3) recipient ON recipient.user_id = device_tokens.user_id
           WHERE session_id = $1 AND recipient.is_enabled
             AND ($2 IS NULL OR EXISTS (SELECT FROM profiles WHERE user_id = $2 AND is_active))"#,
        job.session_id,
        job.notification.actor_id,
        job.notification.notification_type as NotificationType,
    )
    .fetch_optional(&state.pool)
    .await?;
    let Some(row) = row else {
        return Ok(());
    };

    let device = DeviceToken {
        token: row.token,
        platform: row.platform,
    };
    let outcome = timeout(
        PUSH_TIMEOUT,
        push_service.send(row.user_id, &device, &job.notification),
    )
    .await
    .unwrap_or_else(|elapsed| Err(elapsed.into()))
    .map_err(|error| ApiError::unavailable("push service", error))?;
    if outcome == PushOutcome::TokenExpired {
        sqlx::query!("DELETE FROM device_tokens WHERE token = $1", device.token)
            .execute(&state.pool)
            .await?;
    }
    Ok(())
}
