//! Routes events to the sockets connected to this instance.

use std::{
    collections::HashMap,
    sync::{Arc, Mutex, MutexGuard, PoisonError},
    time::Duration,
};

use tokio::{
    sync::{mpsc, watch},
    time::timeout,
};
use uuid::Uuid;

use super::{AddressedEvent, Event};
use crate::error::{ApiError, ApiResult};

/// Counted per instance.
pub const MAX_SOCKETS_PER_USER: usize = 10;
/// A subscription that falls this far behind is closed.
const MAX_BUFFERED_EVENTS: usize = 256;
const LISTENER_WAIT_TIMEOUT: Duration = Duration::from_secs(5);
const SOCKET_LIMIT_RETRY_DELAY: Duration = Duration::from_secs(30);

type SendersByUser = HashMap<Uuid, Vec<mpsc::Sender<Arc<Event>>>>;

#[derive(Clone, Default)]
pub struct EventHub {
    senders: Arc<Mutex<SendersByUser>>,
    is_listening: watch::Sender<bool>,
}

/// Receives every event addressed to one user, or is closed: it never skips one.
pub struct Subscription {
    hub: EventHub,
    user_id: Uuid,
    receiver: mpsc::Receiver<Arc<Event>>,
}

impl EventHub {
    /// Waits until this instance is listening, so that no later event is missed.
    pub async fn subscribe_user(&self, user_id: Uuid) -> ApiResult<Subscription> {
        let mut listener_state = self.is_listening.subscribe();
        // The guard delays `close_subscriptions` until this subscription is registered.
        let _listening_guard = timeout(
            LISTENER_WAIT_TIMEOUT,
            listener_state.wait_for(|is_listening| *is_listening),
        )
        .await
        .map_err(|error| ApiError::unavailable("event listener", error))?;

        let mut senders = self.lock_senders();
        let user_senders = senders.entry(user_id).or_default();
        if user_senders.len() >= MAX_SOCKETS_PER_USER {
            return Err(ApiError::rate_limited(
                "sockets per user",
                SOCKET_LIMIT_RETRY_DELAY,
            ));
        }
        let (sender, receiver) = mpsc::channel(MAX_BUFFERED_EVENTS);
        user_senders.push(sender);
        metrics::gauge!("websocket_connections").increment(1);
        Ok(Subscription {
            hub: self.clone(),
            user_id,
            receiver,
        })
    }

    pub(super) fn accept_subscriptions(&self) {
        self.is_listening.send_replace(true);
    }

    pub(super) fn close_subscriptions(&self) {
        self.is_listening.send_replace(false);
        self.lock_senders().clear();
    }

    pub(super) fn dispatch_event(&self, AddressedEvent { user_ids, event }: AddressedEvent) {
        let event = Arc::new(event);
        let mut senders = self.lock_senders();
        for user_id in user_ids {
            if let Some(user_senders) = senders.get_mut(&user_id) {
                // Dropping the sender of a full channel closes that subscription.
                user_senders.retain(|sender| sender.try_send(event.clone()).is_ok());
            }
        }
    }

    fn lock_senders(&self) -> MutexGuard<'_, SendersByUser> {
        self.senders.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

impl Subscription {
    /// Returns `None` when an event may have been lost. Cancel-safe.
    pub async fn receive_event(&mut self) -> Option<Arc<Event>> {
        self.receiver.recv().await
    }
}

impl Drop for Subscription {
    fn drop(&mut self) {
        metrics::gauge!("websocket_connections").decrement(1);
        self.receiver.close();
        let mut senders = self.hub.lock_senders();
        if let Some(user_senders) = senders.get_mut(&self.user_id) {
            user_senders.retain(|sender| !sender.is_closed());
            if user_senders.is_empty() {
                senders.remove(&self.user_id);
            }
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const USER_ID: Uuid = Uuid::max();

    fn create_listening_hub() -> EventHub {
        let hub = EventHub::default();
        hub.accept_subscriptions();
        hub
    }

    #[tokio::test]
    async fn slow_subscription_is_closed_after_its_buffered_events() {
        let hub = create_listening_hub();
        let mut subscription = hub.subscribe_user(USER_ID).await.unwrap();

        for _ in 0..MAX_BUFFERED_EVENTS + 1 {
            hub.dispatch_event(AddressedEvent {
                user_ids: vec![USER_ID],
                event: Event::SessionsChanged,
            });
        }

        let mut event_count = 0;
        while subscription.receive_event().await.is_some() {
            event_count += 1;
        }
        assert_eq!(event_count, MAX_BUFFERED_EVENTS);
    }

    #[tokio::test]
    async fn dropped_subscription_leaves_no_entry() {
        let hub = create_listening_hub();

        drop(hub.subscribe_user(USER_ID).await.unwrap());

        assert!(hub.lock_senders().is_empty());
    }
}
