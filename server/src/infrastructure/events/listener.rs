//! The one LISTEN connection of an instance.

use std::{convert::Infallible, time::Duration};

use anyhow::{Context, anyhow};
use sqlx::postgres::{PgListener, PgNotification};
use tokio::time::{sleep, timeout};

use super::{AddressedEvent, CHANNEL_NAME, chunks::PayloadAssembler};
use crate::state::AppState;

const RECONNECT_DELAY: Duration = Duration::from_millis(500);
/// A half-open connection reports no error, so a silent one is probed.
const PROBE_INTERVAL: Duration = Duration::from_secs(15);
const PROBE_TIMEOUT: Duration = Duration::from_secs(5);

/// Forwards events to `state.events` until shutdown. PostgreSQL does not replay notifications,
/// so any failure closes every subscription, and clients reconnect and fetch what they missed.
pub async fn run_listener(state: AppState) {
    while let Some(Err(error)) = state
        .shutdown
        .run_until_cancelled(forward_events(&state))
        .await
    {
        tracing::warn!(
            cause = format!("{error:#}"),
            "event listener failed; reconnecting"
        );
        metrics::counter!("event_listener_failures_total").increment(1);
        state.events.close_subscriptions();
        state
            .shutdown
            .run_until_cancelled(sleep(RECONNECT_DELAY))
            .await;
    }
}

async fn forward_events(state: &AppState) -> anyhow::Result<Infallible> {
    let mut listener = PgListener::connect_with(&state.pool).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANNEL_NAME).await?;
    state.events.accept_subscriptions();

    let mut assembler = PayloadAssembler::default();
    loop {
        let notification = receive_notification(&mut listener).await?;
        if let Some(payload) = assembler.append_chunk(notification.payload())? {
            // A serde error can quote message text, so only its category is kept.
            let events: Vec<AddressedEvent> = serde_json::from_str(&payload).map_err(|error| {
                anyhow!("event payload is invalid: {:?} error", error.classify())
            })?;
            events
                .into_iter()
                .for_each(|event| state.events.dispatch_event(event));
        }
    }
}

async fn receive_notification(listener: &mut PgListener) -> anyhow::Result<PgNotification> {
    loop {
        // Unlike `recv`, `try_recv` reports a lost connection.
        if let Ok(result) = timeout(PROBE_INTERVAL, listener.try_recv()).await {
            return result?.context("LISTEN connection was closed");
        }
        timeout(
            PROBE_TIMEOUT,
            sqlx::query("SELECT 1").execute(&mut *listener),
        )
        .await
        .context("LISTEN connection did not answer a probe")??;
    }
}
