use serde_json::json;
use sqlx::PgPool;

use super::support::{
    TestChat, create_chat, get_conversation, get_unread_count, mark_read, post_message,
};
use crate::support::{TestServer, socket::TestSocket};

async fn create_chat_with_3_messages(server: &TestServer) -> TestChat {
    let chat = create_chat(server).await;
    for body in ["1", "2", "3"] {
        post_message(&chat.opener, &chat.id, body).await;
    }
    chat
}

#[sqlx::test(migrations = false)]
async fn unread_count_is_the_partners_messages_after_the_read_position(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let chat = create_chat_with_3_messages(&server).await;
    post_message(&chat.recipient, &chat.id, "own message").await;
    assert_eq!(get_unread_count(&chat.recipient).await, 3);

    mark_read(&chat.recipient, &chat.id, 2).await;

    assert_eq!(get_unread_count(&chat.recipient).await, 1);
    assert_eq!(
        get_conversation(&chat.opener, &chat.id).await["partner_read_sequence_number"],
        2
    );
}

#[sqlx::test(migrations = false)]
async fn read_marker_reaches_the_partner_and_the_readers_other_device(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let chat = create_chat_with_3_messages(&server).await;
    let mut partner = TestSocket::connect(&chat.opener).await;
    let mut other_device = TestSocket::connect(&chat.recipient).await;
    let mut reader = TestSocket::connect(&chat.recipient).await;

    reader
        .send_frame(
            &json!({"type": "message.read", "conversation_id": chat.id, "sequence_number": 3}),
        )
        .await;

    let expected_frame = json!({
        "type": "message.read",
        "conversation_id": chat.id,
        "reader_id": chat.recipient.id,
        "sequence_number": 3,
        "unread_count": 0,
    });
    assert_eq!(
        partner.receive_frame_of_type("message.read").await,
        expected_frame
    );
    assert_eq!(
        other_device.receive_frame_of_type("message.read").await,
        expected_frame
    );
}

#[sqlx::test(migrations = false)]
async fn read_position_never_moves_backward(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let chat = create_chat_with_3_messages(&server).await;
    mark_read(&chat.recipient, &chat.id, 3).await;

    assert_eq!(
        mark_read(&chat.recipient, &chat.id, 1).await["sequence_number"],
        3
    );
    assert_eq!(get_unread_count(&chat.recipient).await, 0);
}

#[sqlx::test(migrations = false)]
async fn read_position_never_passes_the_last_message(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let chat = create_chat_with_3_messages(&server).await;

    assert_eq!(
        mark_read(&chat.recipient, &chat.id, i64::MAX).await["sequence_number"],
        3
    );
}
