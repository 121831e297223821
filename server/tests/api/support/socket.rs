//! A WebSocket client that speaks the chat protocol.

use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::{net::TcpStream, time::timeout};
use tokio_tungstenite::{
    MaybeTlsStream, WebSocketStream, connect_async,
    tungstenite::{ClientRequestBuilder, Error, Message},
};
use uuid::Uuid;

use super::{ApiClient, WAIT_TIMEOUT};

pub struct TestSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl TestSocket {
    /// Returns after the `ready` frame.
    pub async fn connect(client: &ApiClient) -> Self {
        let mut socket = Self::try_connect(client)
            .await
            .expect("handshake was refused with this status");
        assert_eq!(socket.receive_frame().await, json!({"type": "ready"}));
        socket
    }

    /// The error is the HTTP status of a refused handshake.
    pub async fn try_connect(client: &ApiClient) -> Result<Self, u16> {
        let uri = format!("{}/ws", client.base_url.replacen("http", "ws", 1))
            .parse()
            .unwrap();
        let mut request = ClientRequestBuilder::new(uri).with_sub_protocol("tonaseki.v1");
        if let Some(token) = &client.token {
            request = request.with_sub_protocol(format!("bearer.{token}"));
        }
        match connect_async(request).await {
            Ok((stream, _)) => Ok(Self(stream)),
            Err(Error::Http(response)) => Err(response.status().as_u16()),
            Err(error) => panic!("handshake failed: {error}"),
        }
    }

    pub async fn send_raw(&mut self, message: impl Into<Message>) {
        self.0.send(message.into()).await.unwrap();
    }

    pub async fn send_frame(&mut self, frame: &Value) {
        self.send_raw(frame.to_string()).await;
    }

    /// Sends `message.send` with a new `client_id` and returns its `message.ack` or `error`.
    pub async fn send_message(&mut self, conversation_id: &str, body: &str) -> Value {
        self.send_frame(&build_send_frame(conversation_id, body))
            .await;
        self.receive_reply().await
    }

    /// Skips events until a `message.ack` or an `error` arrives.
    pub async fn receive_reply(&mut self) -> Value {
        self.receive_matching_frame(&["message.ack", "error"]).await
    }

    /// Skips frames of other types.
    pub async fn receive_frame_of_type(&mut self, frame_type: &str) -> Value {
        self.receive_matching_frame(&[frame_type]).await
    }

    /// Skips frames until a `state.changed` names `resource`.
    pub async fn expect_state_change(&mut self, resource: &str) {
        loop {
            let frame = self.receive_frame_of_type("state.changed").await;
            if frame["resources"]
                .as_array()
                .unwrap()
                .contains(&json!(resource))
            {
                return;
            }
        }
    }

    pub async fn receive_frame(&mut self) -> Value {
        loop {
            match self.receive_raw().await {
                Message::Text(text) => return serde_json::from_str(&text).unwrap(),
                Message::Close(frame) => panic!("expected a text frame, got close {frame:?}"),
                _ => {}
            }
        }
    }

    /// Skips frames until the server closes the socket.
    pub async fn expect_close(&mut self, expected_code: u16) {
        loop {
            if let Message::Close(frame) = self.receive_raw().await {
                return assert_eq!(
                    frame.map(|frame| u16::from(frame.code)),
                    Some(expected_code)
                );
            }
        }
    }

    async fn receive_matching_frame(&mut self, frame_types: &[&str]) -> Value {
        loop {
            let frame = self.receive_frame().await;
            if frame_types
                .iter()
                .any(|frame_type| frame["type"] == *frame_type)
            {
                return frame;
            }
        }
    }

    async fn receive_raw(&mut self) -> Message {
        let message = timeout(WAIT_TIMEOUT, self.receive_data_or_close()).await;
        message.expect("timed out waiting for a frame")
    }

    async fn receive_data_or_close(&mut self) -> Message {
        loop {
            let message = self
                .0
                .next()
                .await
                .expect("socket ended without a close frame")
                .unwrap();
            if !message.is_ping() {
                return message;
            }
        }
    }
}

pub fn build_send_frame(conversation_id: &str, body: &str) -> Value {
    json!({"type": "message.send", "client_id": Uuid::new_v4(), "conversation_id": conversation_id, "body": body})
}
