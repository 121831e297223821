//! The task that serves one socket. It handles one frame at a time, which keeps a socket's
//! messages in order and applies backpressure to a client that sends too fast.

use std::{convert::Infallible, time::Duration};

use axum::extract::ws::{Message as WebSocketMessage, WebSocket};
use bytes::Bytes;
use futures_util::SinkExt;
use tokio::time::{Instant, MissedTickBehavior, interval_at, timeout};
use uuid::Uuid;

use super::frames::{ClientFrame, CloseReason, DeliveredMessage, FrameError, ServerFrame};
use crate::{
    auth::{Viewer, authenticate_token},
    chat::{NewMessage, messages::send_message, read_markers::mark_messages_read},
    error::{ApiResult, ErrorCode},
    infrastructure::events::{Event, Subscription},
    state::AppState,
};

const PING_INTERVAL: Duration = Duration::from_secs(25);
const IDLE_TIMEOUT: Duration = Duration::from_secs(60);
const WRITE_TIMEOUT: Duration = Duration::from_secs(10);
const CLOSE_TIMEOUT: Duration = Duration::from_secs(2);
/// Authentication records activity, so a user who only chats still counts as online.
const REAUTHENTICATION_INTERVAL: Duration = Duration::from_secs(300);

pub(super) struct SocketConnection {
    state: AppState,
    socket: WebSocket,
    subscription: Subscription,
    user_id: Uuid,
    token: String,
    last_received_at: Instant,
    last_authenticated_at: Instant,
}

pub(super) async fn authenticate_viewer(state: &AppState, token: &str) -> ApiResult<Viewer> {
    authenticate_token(&mut *state.pool.acquire().await?, token, state.now())
        .await?
        .try_into()
}

// Database futures are boxed: inline, their size would be part of every idle socket's task.
impl SocketConnection {
    pub(super) fn new(
        state: AppState,
        socket: WebSocket,
        subscription: Subscription,
        user_id: Uuid,
        token: String,
    ) -> Self {
        let now = Instant::now();
        Self {
            state,
            socket,
            subscription,
            user_id,
            token,
            last_received_at: now,
            last_authenticated_at: now,
        }
    }

    pub(super) async fn serve(&mut self) {
        let Err(reason) = self.exchange_frames().await;
        tracing::debug!(?reason, "closing socket");
        // The peer may already be unreachable, so the close handshake is best effort.
        let _ = timeout(CLOSE_TIMEOUT, self.close_socket(reason)).await;
    }

    async fn exchange_frames(&mut self) -> Result<Infallible, CloseReason> {
        // A revocation between the handshake's check and the subscription produced no event.
        self.check_session().await?;
        self.send_frame(ServerFrame::Ready).await?;

        // A child token has its own lock, so that sockets do not contend for the shared one.
        let shutdown = self.state.shutdown.child_token();
        let mut ping_timer = interval_at(Instant::now() + PING_INTERVAL, PING_INTERVAL);
        ping_timer.set_missed_tick_behavior(MissedTickBehavior::Delay);
        loop {
            tokio::select! {
                biased;
                () = shutdown.cancelled() => return Err(CloseReason::ServerShutdown),
                event = self.subscription.receive_event() => {
                    let event = event.ok_or(CloseReason::Resynchronize)?;
                    self.handle_event(&event).await?;
                }
                message = self.socket.recv() => {
                    let message = message.ok_or(CloseReason::PeerGone)?.map_err(|_| CloseReason::UnreadableFrame)?;
                    self.handle_socket_message(message).await?;
                }
                _ = ping_timer.tick() => self.ping_client().await?,
            }
        }
    }

    async fn handle_event(&mut self, event: &Event) -> Result<(), CloseReason> {
        let frame = match event.clone() {
            Event::SessionsChanged => return self.check_session().await,
            Event::MessageCreated {
                message,
                should_notify_recipient,
            } => {
                let should_notify = should_notify_recipient && message.sender_id != self.user_id;
                ServerFrame::MessageNew(DeliveredMessage {
                    message,
                    should_notify,
                })
            }
            Event::MessageUpdated(message) => ServerFrame::MessageUpdated(message),
            Event::MessagesRead(marker) => ServerFrame::MessageRead(marker),
            Event::Notification(notification) => ServerFrame::Notification(notification),
            Event::StateChanged(resources) => ServerFrame::StateChanged { resources },
        };
        self.send_frame(frame).await
    }

    async fn handle_socket_message(
        &mut self,
        message: WebSocketMessage,
    ) -> Result<(), CloseReason> {
        self.last_received_at = Instant::now();
        let text = match message {
            WebSocketMessage::Text(text) => text,
            WebSocketMessage::Ping(_) | WebSocketMessage::Pong(_) => return Ok(()),
            WebSocketMessage::Binary(_) => return Err(CloseReason::UnreadableFrame),
            WebSocketMessage::Close(_) => return Err(CloseReason::PeerGone),
        };
        if self.last_authenticated_at.elapsed() >= REAUTHENTICATION_INTERVAL {
            self.check_session().await?;
        }
        match execute_frame(&self.state, self.user_id, &text).await {
            Ok(None) => Ok(()),
            Ok(Some(reply)) => self.send_frame(reply).await,
            Err(error) => {
                self.send_frame(ServerFrame::Error(FrameError::for_frame(&text, error)))
                    .await
            }
        }
    }

    async fn check_session(&mut self) -> Result<(), CloseReason> {
        self.last_authenticated_at = Instant::now();
        match Box::pin(authenticate_viewer(&self.state, &self.token))
            .await
            .map_err(|error| error.code)
        {
            Ok(_) => Ok(()),
            Err(ErrorCode::Unauthenticated) => Err(CloseReason::SessionRevoked),
            Err(ErrorCode::AccountSuspended) => Err(CloseReason::AccountSuspended),
            // The session's state is unknown; the next handshake decides.
            Err(_) => Err(CloseReason::Resynchronize),
        }
    }

    async fn ping_client(&mut self) -> Result<(), CloseReason> {
        if self.last_received_at.elapsed() >= IDLE_TIMEOUT {
            return Err(CloseReason::IdleTimeout);
        }
        self.write_message(WebSocketMessage::Ping(Bytes::new()))
            .await
    }

    async fn send_frame(&mut self, frame: ServerFrame) -> Result<(), CloseReason> {
        let json = serde_json::to_string(&frame).expect("ServerFrame serializes to JSON");
        self.write_message(WebSocketMessage::text(json)).await
    }

    async fn write_message(&mut self, message: WebSocketMessage) -> Result<(), CloseReason> {
        match timeout(WRITE_TIMEOUT, self.socket.send(message)).await {
            Ok(Ok(())) => Ok(()),
            _ => Err(CloseReason::PeerGone),
        }
    }

    async fn close_socket(&mut self, reason: CloseReason) -> Result<(), axum::Error> {
        if reason == CloseReason::PeerGone {
            // Sends the queued reply to the client's close frame.
            return self.socket.flush().await;
        }
        self.socket
            .send(WebSocketMessage::Close(Some(reason.into())))
            .await?;
        // Closing with unread input resets the connection, which can discard the close frame.
        while self.socket.recv().await.transpose()?.is_some() {}
        Ok(())
    }
}

/// Returns the reply, if the frame has one.
async fn execute_frame(
    state: &AppState,
    user_id: Uuid,
    text: &str,
) -> ApiResult<Option<ServerFrame>> {
    state.rate_limits.requests.check_user(user_id)?;
    match ClientFrame::parse(text)? {
        ClientFrame::MessageSend {
            client_id,
            conversation_id,
            body,
        } => {
            let ack = send_message(
                state,
                NewMessage {
                    conversation_id,
                    sender_id: user_id,
                    client_id,
                    body,
                },
            )
            .await?;
            Ok(Some(ServerFrame::MessageAck(ack)))
        }
        ClientFrame::MessageRead {
            conversation_id,
            sequence_number,
        } => {
            Box::pin(mark_messages_read(
                &state.pool,
                user_id,
                conversation_id,
                sequence_number,
            ))
            .await?;
            Ok(None)
        }
        ClientFrame::Ping => Ok(Some(ServerFrame::Pong)),
    }
}
