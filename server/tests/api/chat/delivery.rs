//! Live, ordered, exactly-once delivery.

use futures_util::future::join_all;
use rand::{Rng, SeedableRng, rngs::StdRng};
use serde_json::{Value, json};
use sqlx::PgPool;

use super::support::{
    create_chat, create_second_session, get_conversation, get_unread_count, list_message_bodies,
    post_message,
};
use crate::support::{
    TestServer,
    socket::{TestSocket, build_send_frame},
};

#[sqlx::test(migrations = false)]
async fn two_users_on_two_instances_chat_live(pool: PgPool) {
    let (first_server, second_server) = (
        TestServer::start(&pool).await,
        TestServer::start(&pool).await,
    );
    let chat = create_chat(&first_server).await;
    let mut opener_socket = TestSocket::connect(&chat.opener).await;
    let mut recipient_socket = TestSocket::connect(
        &create_second_session(&second_server, &chat.recipient)
            .await
            .client,
    )
    .await;

    let ack = opener_socket
        .send_message(&chat.id, "甲子園で会いましょう")
        .await;
    let delivered = recipient_socket.receive_frame_of_type("message.new").await;
    recipient_socket.send_message(&chat.id, "はい！").await;

    assert_eq!(
        (&delivered["id"], &delivered["body"]),
        (&ack["id"], &json!("甲子園で会いましょう"))
    );
    assert_eq!(
        opener_socket.receive_frame_of_type("message.new").await["id"],
        ack["id"]
    );
    assert_eq!(
        opener_socket.receive_frame_of_type("message.new").await["body"],
        "はい！"
    );
}

#[sqlx::test(migrations = false)]
async fn own_message_reaches_the_senders_other_device_without_a_notification(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let chat = create_chat(&server).await;
    let mut other_device =
        TestSocket::connect(&create_second_session(&server, &chat.opener).await.client).await;

    post_message(&chat.opener, &chat.id, "hello").await;

    let frame = other_device.receive_frame_of_type("message.new").await;
    assert_eq!(
        (&frame["body"], &frame["should_notify"]),
        (&json!("hello"), &json!(false))
    );
}

#[sqlx::test(migrations = false)]
async fn resend_after_a_lost_ack_returns_the_original_ack(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let chat = create_chat(&server).await;
    let frame = build_send_frame(&chat.id, "once");
    let mut first_socket = TestSocket::connect(&chat.opener).await;
    first_socket.send_frame(&frame).await;
    let original_ack = first_socket.receive_reply().await;

    let mut second_socket = TestSocket::connect(&chat.opener).await;
    second_socket.send_frame(&frame).await;

    assert_eq!(second_socket.receive_reply().await, original_ack);
    assert_eq!(
        list_message_bodies(&chat.recipient, &chat.id).await,
        ["once"]
    );
}

#[sqlx::test(migrations = false)]
async fn concurrent_resends_on_two_instances_store_one_message(pool: PgPool) {
    let (first_server, second_server) = (
        TestServer::start(&pool).await,
        TestServer::start(&pool).await,
    );
    let chat = create_chat(&first_server).await;
    let sessions = [
        chat.opener.clone(),
        create_second_session(&second_server, &chat.opener).await,
    ];
    let (path, request) = (
        format!("/conversations/{}/messages", chat.id),
        build_send_frame(&chat.id, "once"),
    );

    let responses =
        join_all((0..20).map(|index| sessions[index % 2].post(&path, request.clone()))).await;

    assert!(
        responses
            .iter()
            .all(|response| response.is_success() && response.body == responses[0].body)
    );
    assert_eq!(get_unread_count(&chat.recipient).await, 1);
}

#[sqlx::test(migrations = false)]
async fn same_text_with_two_client_ids_is_two_messages(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let chat = create_chat(&server).await;

    post_message(&chat.opener, &chat.id, "はい").await;
    post_message(&chat.opener, &chat.id, "はい").await;

    assert_eq!(
        list_message_bodies(&chat.recipient, &chat.id).await,
        ["はい", "はい"]
    );
}

#[sqlx::test(migrations = false)]
async fn pipelined_sends_of_one_socket_are_delivered_in_order(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let chat = create_chat(&server).await;
    let mut sender = TestSocket::connect(&chat.opener).await;
    let mut recipient = TestSocket::connect(&chat.recipient).await;

    for number in 1..=30 {
        sender
            .send_frame(&build_send_frame(&chat.id, &number.to_string()))
            .await;
    }

    for number in 1..=30 {
        let frame = recipient.receive_frame_of_type("message.new").await;
        assert_eq!(
            (&frame["sequence_number"], &frame["body"]),
            (&json!(number), &json!(number.to_string()))
        );
    }
}

#[sqlx::test(migrations = false)]
async fn message_larger_than_a_notify_payload_is_delivered_intact(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let chat = create_chat(&server).await;
    let mut recipient = TestSocket::connect(&chat.recipient).await;
    let body = "👨‍👩‍👧‍👦".repeat(1000);

    TestSocket::connect(&chat.opener)
        .await
        .send_message(&chat.id, &body)
        .await;

    assert_eq!(
        recipient.receive_frame_of_type("message.new").await["body"],
        body
    );
}

/// Applies an event to a conversation as a client would.
fn apply_frame(conversation: &mut Value, mut frame: Value) {
    let partner_id = conversation["partner"]["user_id"].clone();
    if frame["type"] == "message.new" {
        let expected_sequence_number = conversation["last_sequence_number"].as_i64().unwrap() + 1;
        assert_eq!(frame["sequence_number"], expected_sequence_number);
        let unread_count = conversation["unread_count"].as_i64().unwrap();
        conversation["unread_count"] =
            json!(unread_count + i64::from(frame["sender_id"] == partner_id));
        conversation["last_sequence_number"] = json!(expected_sequence_number);
        conversation["last_message_at"] = frame["created_at"].clone();
        frame
            .as_object_mut()
            .unwrap()
            .retain(|key, _| key != "type" && key != "should_notify");
        conversation["last_message"] = frame;
    } else if frame["type"] == "message.read" && frame["reader_id"] == partner_id {
        conversation["partner_read_sequence_number"] = frame["sequence_number"].take();
    } else if frame["type"] == "message.read" {
        conversation["read_sequence_number"] = frame["sequence_number"].take();
        conversation["unread_count"] = frame["unread_count"].take();
    }
}

#[sqlx::test(migrations = false)]
async fn events_of_concurrent_sends_resends_and_reads_add_up_to_a_fresh_fetch(pool: PgPool) {
    let (first_server, second_server) = (
        TestServer::start(&pool).await,
        TestServer::start(&pool).await,
    );
    let chat = create_chat(&first_server).await;
    post_message(&chat.opener, &chat.id, "first").await;
    let users = [
        chat.opener.clone(),
        create_second_session(&second_server, &chat.recipient).await,
    ];
    let mut socket = TestSocket::connect(&chat.opener).await;
    let mut conversation = get_conversation(&chat.opener, &chat.id).await;
    let mut rng = StdRng::seed_from_u64(7);
    let sends: Vec<_> = (0..40)
        .map(|index| build_send_frame(&chat.id, &index.to_string()))
        .collect();
    let (send_path, read_path) = (
        format!("/conversations/{}/messages", chat.id),
        format!("/conversations/{}/read", chat.id),
    );

    for round in 1..=10 {
        let requests = (0..10).map(|_| {
            let user = &users[rng.random_range(0..2)];
            if rng.random_bool(0.7) {
                user.post(&send_path, sends[rng.random_range(0..round * 4)].clone())
            } else {
                user.post(
                    &read_path,
                    json!({"sequence_number": rng.random_range(0..round * 5)}),
                )
            }
        });
        assert!(
            join_all(requests)
                .await
                .iter()
                .all(|response| response.is_success())
        );
    }
    post_message(&chat.opener, &chat.id, "last").await;

    while conversation["last_message"]["body"] != "last" {
        apply_frame(&mut conversation, socket.receive_frame().await);
    }
    assert_eq!(conversation, get_conversation(&chat.opener, &chat.id).await);
}
