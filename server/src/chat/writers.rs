//! Group commit: each writer stores all waiting messages in one transaction. NOTIFY serializes
//! commits cluster-wide, so a transaction per message would limit throughput to the fsync rate.

use std::slice;

use tokio::sync::{Mutex, mpsc, oneshot};

use super::{MessageAck, NewMessage, storage::store_messages};
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    state::AppState,
};

/// One writer prepares its batch while the other waits for its commit.
const WRITER_COUNT: usize = 2;
const MAX_BATCH_SIZE: usize = 128;
const MAX_QUEUED_MESSAGES: usize = 4096;

type WriteRequest = (NewMessage, oneshot::Sender<ApiResult<MessageAck>>);

/// The queue of messages that wait for a writer.
pub struct ChatRuntime {
    sender: mpsc::Sender<WriteRequest>,
    receiver: Mutex<mpsc::Receiver<WriteRequest>>,
}

impl Default for ChatRuntime {
    fn default() -> Self {
        let (sender, receiver) = mpsc::channel(MAX_QUEUED_MESSAGES);
        Self {
            sender,
            receiver: Mutex::new(receiver),
        }
    }
}

impl ChatRuntime {
    /// Fails at once with `service_unavailable` when the queue is full or closed.
    pub(super) async fn write_message(&self, message: NewMessage) -> ApiResult<MessageAck> {
        let (reply_sender, reply_receiver) = oneshot::channel();
        self.sender
            .try_send((message, reply_sender))
            .map_err(|error| ApiError::unavailable("message queue", error))?;
        reply_receiver
            .await
            .map_err(|error| ApiError::unavailable("message writer", error))?
    }
}

/// The writers run until shutdown, and store every message that was queued before it.
pub fn start_message_writers(state: &AppState) {
    for _ in 0..WRITER_COUNT {
        state.tasks.spawn(run_writer(state.clone()));
    }
}

async fn run_writer(state: AppState) {
    while let Some(requests) = receive_batch(&state).await {
        let (messages, reply_senders): (Vec<_>, Vec<_>) = requests.into_iter().unzip();
        metrics::counter!("message_batches_total").increment(1);
        metrics::counter!("message_writes_total").increment(messages.len() as u64);
        for (reply_sender, result) in reply_senders
            .into_iter()
            .zip(write_batch(&state, &messages).await)
        {
            // A client that has disconnected resends, and then receives the original ack.
            let _ = reply_sender.send(result);
        }
    }
}

/// Returns `None` when the server is shutting down and the queue is empty.
async fn receive_batch(state: &AppState) -> Option<Vec<WriteRequest>> {
    let mut receiver = state.chat.receiver.lock().await;
    let mut requests = Vec::new();
    if state
        .shutdown
        .run_until_cancelled(receiver.recv_many(&mut requests, MAX_BATCH_SIZE))
        .await
        .is_none()
    {
        receiver.close();
        receiver.recv_many(&mut requests, MAX_BATCH_SIZE).await;
    }
    (!requests.is_empty()).then_some(requests)
}

async fn write_batch(state: &AppState, messages: &[NewMessage]) -> Vec<ApiResult<MessageAck>> {
    match commit_messages(state, messages).await {
        Ok(results) => results,
        Err(error) if error.code == ErrorCode::ServiceUnavailable => {
            vec![Err(error); messages.len()]
        }
        // One message caused the failure, such as a client_id that another transaction stored
        // concurrently in a different conversation. A transaction per message isolates it.
        Err(_) => {
            let mut results = Vec::with_capacity(messages.len());
            for message in messages {
                results.extend(
                    commit_messages(state, slice::from_ref(message))
                        .await
                        .unwrap_or_else(|error| vec![Err(error)]),
                );
            }
            results
        }
    }
}

async fn commit_messages(
    state: &AppState,
    messages: &[NewMessage],
) -> ApiResult<Vec<ApiResult<MessageAck>>> {
    store_messages(&mut *state.pool.acquire().await?, messages, state.now()).await
}

#[cfg(test)]
mod tests {
    use futures_util::FutureExt;
    use uuid::Uuid;

    use super::*;

    /// Returns `None` when the message was queued, because no writer runs.
    fn try_write_message(runtime: &ChatRuntime) -> Option<ApiResult<MessageAck>> {
        let message = NewMessage {
            conversation_id: Uuid::nil(),
            sender_id: Uuid::nil(),
            client_id: Uuid::nil(),
            body: "a".to_owned(),
        };
        runtime.write_message(message).now_or_never()
    }

    #[test]
    fn full_queue_refuses_a_message_at_once() {
        let runtime = ChatRuntime::default();
        for _ in 0..MAX_QUEUED_MESSAGES {
            assert!(try_write_message(&runtime).is_none());
        }

        let error = try_write_message(&runtime).unwrap().unwrap_err();

        assert_eq!(error.code, ErrorCode::ServiceUnavailable);
    }
}
