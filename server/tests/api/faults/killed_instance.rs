use std::time::Duration;

use futures_util::future::join_all;
use reqwest::Method;
use serde_json::{Value, json};
use sqlx::PgPool;
use tokio::sync::watch;
use uuid::Uuid;

use crate::{
    chat::support::{list_message_bodies, open_conversation},
    support::{ApiClient, TestUser, deployment::Deployment, socket::TestSocket},
};

const CONVERSATION_COUNT: usize = 100;
const MESSAGES_PER_CONVERSATION: usize = 100;
const KILL_COUNT: usize = 9;
const ACKS_BETWEEN_KILLS: usize = 1000;
const RETRY_DELAY: Duration = Duration::from_millis(100);

struct Chat {
    id: String,
    sender: TestUser,
    recipient: TestUser,
    recipient_socket: TestSocket,
}

/// Resends with the same `client_id` until an ack arrives, as the app's queue does.
async fn send_until_acked(
    instance: &watch::Receiver<ApiClient>,
    sender: &TestUser,
    conversation_id: &str,
    body: &Value,
) -> Value {
    let path = format!("/conversations/{conversation_id}/messages");
    let message = json!({"client_id": Uuid::new_v4(), "body": body});
    loop {
        let client = instance
            .borrow()
            .with_token(sender.token.as_deref().unwrap());
        if let Ok(response) = client
            .build_request(Method::POST, &path)
            .json(&message)
            .send()
            .await
            && response.status().is_success()
            && let Ok(ack) = response.json().await
        {
            return ack;
        }
        tokio::time::sleep(RETRY_DELAY).await;
    }
}

async fn exchange_messages(
    mut chat: Chat,
    instance: &watch::Receiver<ApiClient>,
    ack_count: &watch::Sender<usize>,
) {
    let expected_bodies: Vec<Value> = (1..=MESSAGES_PER_CONVERSATION)
        .map(|number| json!(number.to_string()))
        .collect();
    for (index, body) in expected_bodies.iter().enumerate() {
        let ack = send_until_acked(instance, &chat.sender, &chat.id, body).await;
        ack_count.send_modify(|count| *count += 1);
        assert_eq!(ack["sequence_number"], index + 1);

        let delivered = chat
            .recipient_socket
            .receive_frame_of_type("message.new")
            .await;
        assert_eq!((&delivered["id"], &delivered["body"]), (&ack["id"], body));
        chat.recipient_socket
            .send_frame(&json!({"type": "ping"}))
            .await;
    }
    assert_eq!(
        list_message_bodies(&chat.recipient, &chat.id).await,
        expected_bodies
    );
}

#[sqlx::test(migrations = false)]
#[ignore = "long; needs MinIO and Mailpit"]
async fn every_acked_message_is_stored_once_and_delivered_in_order_across_sigkills(pool: PgPool) {
    let deployment = Deployment::create(&pool).await;
    let recipient_instance = deployment.start_instance().await;
    let mut sender_instance = deployment.start_instance().await;
    let mut chats = Vec::new();
    for _ in 0..CONVERSATION_COUNT {
        let sender = deployment.create_user(&recipient_instance).await;
        let recipient = deployment.create_user(&recipient_instance).await;
        let id = open_conversation(&sender, &recipient).await;
        let recipient_socket = TestSocket::connect(&recipient).await;
        chats.push(Chat {
            id,
            sender,
            recipient,
            recipient_socket,
        });
    }
    let (current_client, client_receiver) = watch::channel(sender_instance.client.clone());
    let (ack_count, mut ack_count_receiver) = watch::channel(0);

    let kill_repeatedly = async {
        for kill_number in 1..=KILL_COUNT {
            ack_count_receiver
                .wait_for(|count| *count >= kill_number * ACKS_BETWEEN_KILLS)
                .await
                .unwrap();
            sender_instance.process.kill().await.unwrap();
            sender_instance = deployment.start_instance().await;
            current_client.send_replace(sender_instance.client.clone());
        }
    };
    let exchanges = chats
        .into_iter()
        .map(|chat| exchange_messages(chat, &client_receiver, &ack_count));
    tokio::join!(join_all(exchanges), kill_repeatedly);

    assert_eq!(
        *ack_count.borrow(),
        CONVERSATION_COUNT * MESSAGES_PER_CONVERSATION
    );
}
