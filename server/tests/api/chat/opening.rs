use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use super::support::{
    create_chat, list_message_bodies, open_conversation, post_message, request_conversation,
    request_message,
};
use crate::{likes::support::make_friends, support::TestServer};

#[sqlx::test(migrations = false)]
async fn acceptance_check_02_free_member_with_2_likes_cannot_message(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let opener = server.create_user_with(json!({"like_balance": 2})).await;
    let recipient = server.create_user().await;

    request_conversation(&opener, &recipient, 3)
        .await
        .expect_error(402, "insufficient_likes");

    assert!(opener.list_items("/conversations").await.is_empty());
    assert_eq!(opener.get_like_balance().await, 2);
}

#[sqlx::test(migrations = false)]
async fn acceptance_check_03_free_member_spends_3_likes(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let opener = server.create_user_with(json!({"like_balance": 3})).await;
    let recipient = server.create_user().await;

    let conversation = request_conversation(&opener, &recipient, 3)
        .await
        .expect_success();

    assert_eq!(conversation["open_reason"], "likes_paid");
    assert_eq!(opener.get_like_balance().await, 0);
    let entry = &opener.list_items("/me/ledger").await[0];
    assert_eq!(
        (&entry["delta"], &entry["reason"]),
        (&json!(-3), &json!("message_open"))
    );
}

#[sqlx::test(migrations = false)]
async fn acceptance_check_05_friends_message_free(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let first = server.create_user_with(json!({"like_balance": 4})).await;
    let second = server.create_user_with(json!({"like_balance": 1})).await;
    make_friends(&first, &second).await;

    let conversation = request_conversation(&first, &second, 0)
        .await
        .expect_success();
    let conversation_id = conversation["id"].as_str().unwrap();
    post_message(&first, conversation_id, "よろしくお願いします").await;

    assert_eq!(conversation["open_reason"], "friends");
    assert_eq!(
        list_message_bodies(&second, conversation_id).await,
        ["よろしくお願いします"]
    );
    assert_eq!(first.get_like_balance().await, 3);
}

#[sqlx::test(migrations = false)]
async fn cost_above_expected_cost_is_refused_without_a_charge(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let opener = server.create_user_with(json!({"like_balance": 3})).await;
    let recipient = server.create_user().await;

    request_conversation(&opener, &recipient, 1)
        .await
        .expect_error(409, "cost_changed");

    assert_eq!(opener.get_like_balance().await, 3);
}

#[sqlx::test(migrations = false)]
async fn twenty_concurrent_openings_never_overdraw_the_balance(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let opener = server.create_user_with(json!({"like_balance": 10})).await;
    let recipients = join_all((0..20).map(|_| server.create_user())).await;

    let responses = join_all(
        recipients
            .iter()
            .map(|recipient| request_conversation(&opener, recipient, 3)),
    )
    .await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 402)
            .count(),
        17
    );
    assert_eq!(opener.list_items("/conversations").await.len(), 3);
    assert_eq!(opener.get_like_balance().await, 1);
}

#[sqlx::test(migrations = false)]
async fn concurrent_openings_from_both_sides_charge_once(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let users =
        join_all((0..2).map(|_| server.create_user_with(json!({"like_balance": 30})))).await;

    let ids =
        join_all((0..20).map(|index| open_conversation(&users[index % 2], &users[1 - index % 2])))
            .await;

    assert!(ids.iter().all(|id| *id == ids[0]));
    assert_eq!(
        users[0].get_like_balance().await + users[1].get_like_balance().await,
        57
    );
}

#[sqlx::test(migrations = false)]
async fn paid_conversation_is_hidden_from_the_recipient_until_its_first_message(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let chat = create_chat(&server).await;
    assert!(chat.recipient.list_items("/conversations").await.is_empty());
    request_message(&chat.recipient, &chat.id, "hello")
        .await
        .expect_error(404, "not_found");

    post_message(&chat.opener, &chat.id, "hello").await;

    assert_eq!(
        chat.recipient.list_items("/conversations").await[0]["id"],
        chat.id
    );
}

#[sqlx::test(migrations = false)]
async fn recipient_opens_a_hidden_conversation_without_a_charge(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let chat = create_chat(&server).await;

    let conversation = request_conversation(&chat.recipient, &chat.opener, 0)
        .await
        .expect_success();

    assert_eq!(conversation["id"], chat.id);
}

#[sqlx::test(migrations = false)]
async fn women_permission_refuses_a_man_before_the_charge(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let man = server
        .create_user_with(json!({"like_balance": 3, "gender": "male"}))
        .await;
    let woman = server.create_user_with(json!({"like_balance": 3})).await;
    let recipient = server.create_user().await;
    recipient
        .put("/me/preferences", json!({"message_permission": "women"}))
        .await
        .expect_success();

    request_conversation(&man, &recipient, 3)
        .await
        .expect_error(403, "recipient_restricted");
    request_conversation(&woman, &recipient, 3)
        .await
        .expect_success();

    assert_eq!(man.get_like_balance().await, 3);
}

#[sqlx::test(migrations = false)]
async fn friends_permission_admits_only_friends(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let opener = server.create_user_with(json!({"like_balance": 3})).await;
    let recipient = server.create_user_with(json!({"like_balance": 1})).await;
    recipient
        .put("/me/preferences", json!({"message_permission": "friends"}))
        .await
        .expect_success();
    request_conversation(&opener, &recipient, 3)
        .await
        .expect_error(403, "recipient_restricted");

    make_friends(&opener, &recipient).await;

    request_conversation(&opener, &recipient, 0)
        .await
        .expect_success();
}

#[sqlx::test(migrations = false)]
async fn user_cannot_open_a_conversation_with_themselves(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user_with(json!({"like_balance": 3})).await;

    request_conversation(&user, &user, 3)
        .await
        .expect_field_error("user_id", "invalid");
}
