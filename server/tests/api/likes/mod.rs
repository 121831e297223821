pub mod support;

use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;
use tonaseki::likes;
use uuid::Uuid;

use self::support::{make_friends, send_like};
use crate::{
    blocks::support::insert_block,
    chat::support::{open_conversation, post_message},
    fixtures::support::{GAME_DATE, create_plan},
    support::{TestServer, TestUser, socket::TestSocket},
};

async fn create_pair(server: &TestServer) -> (TestUser, TestUser) {
    let options = json!({"like_balance": 3});
    (
        server.create_user_with(options.clone()).await,
        server.create_user_with(options).await,
    )
}

async fn get_pending_like_count(user: &TestUser) -> i64 {
    user.get("/me").await.expect_success()["pending_like_count"]
        .as_i64()
        .unwrap()
}

#[sqlx::test(migrations = false)]
async fn like_costs_one_and_appears_in_both_lists(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let (sender, recipient) = create_pair(&server).await;

    let result = send_like(&sender, &recipient).await.expect_success();

    assert_eq!(result, json!({"is_friend": false, "like_balance": 2}));
    assert_eq!(
        sender.list_items("/me/ledger").await[0]["reason"],
        "like_sent"
    );
    assert_eq!(sender.list_user_ids("/likes/sent").await, [recipient.id]);
    assert_eq!(
        recipient.list_user_ids("/likes/received").await,
        [sender.id]
    );
    assert_eq!(get_pending_like_count(&recipient).await, 1);
}

#[sqlx::test(migrations = false)]
async fn liking_back_creates_a_friendship(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let (first, second) = create_pair(&server).await;
    send_like(&first, &second).await.expect_success();

    let result = send_like(&second, &first).await.expect_success();

    assert_eq!(result, json!({"is_friend": true, "like_balance": 2}));
    assert_eq!(first.list_items("/likes/sent").await[0]["is_friend"], true);
    assert_eq!(first.list_user_ids("/friends/new").await, [second.id]);
    assert_eq!(second.list_user_ids("/friends/new").await, [first.id]);
    assert_eq!(get_pending_like_count(&second).await, 0);
}

#[sqlx::test(migrations = false)]
async fn repeated_likes_are_charged_once(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let (sender, recipient) = create_pair(&server).await;

    let responses = join_all((0..5).map(|_| send_like(&sender, &recipient))).await;

    let refusals: Vec<_> = responses
        .into_iter()
        .filter(|response| !response.is_success())
        .collect();
    assert_eq!(refusals.len(), 4);
    for refusal in refusals {
        refusal.expect_error(409, "already_liked");
    }
    assert_eq!(sender.get_like_balance().await, 2);
}

#[sqlx::test(migrations = false)]
async fn like_with_zero_balance_stores_nothing(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let (sender, recipient) = (server.create_user().await, server.create_user().await);

    send_like(&sender, &recipient)
        .await
        .expect_error(402, "insufficient_likes");

    assert!(recipient.list_items("/likes/received").await.is_empty());
}

#[sqlx::test(migrations = false)]
async fn like_to_self_or_unknown_user_is_refused_without_charge(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user_with(json!({"like_balance": 1})).await;

    send_like(&user, &user)
        .await
        .expect_field_error("user_id", "invalid");
    user.post("/likes", json!({"user_id": Uuid::new_v4()}))
        .await
        .expect_error(404, "not_found");

    assert_eq!(user.get_like_balance().await, 1);
}

#[sqlx::test(migrations = false)]
async fn twenty_concurrent_spends_stop_at_zero(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let sender = server.create_user_with(json!({"like_balance": 5})).await;
    let recipients = join_all((0..20).map(|_| server.create_user())).await;

    let responses = join_all(
        recipients
            .iter()
            .map(|recipient| send_like(&sender, recipient)),
    )
    .await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 402)
            .count(),
        15
    );
    assert_eq!(sender.get_like_balance().await, 0);
    assert_eq!(sender.list_items("/likes/sent").await.len(), 5);
}

#[sqlx::test(migrations = false)]
async fn simultaneous_mutual_likes_create_one_friendship(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    for _ in 0..5 {
        let (first, second) = create_pair(&server).await;

        let (forward, backward) =
            tokio::join!(send_like(&first, &second), send_like(&second, &first));

        assert_ne!(
            forward.expect_success()["is_friend"],
            backward.expect_success()["is_friend"]
        );
        assert_eq!(first.list_user_ids("/friends/new").await, [second.id]);
    }
}

#[sqlx::test(migrations = false)]
async fn received_likes_page_newest_first(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let recipient = server.create_user().await;
    let mut expected_ids = Vec::new();
    for _ in 0..23 {
        let sender = server.create_user_with(json!({"like_balance": 1})).await;
        send_like(&sender, &recipient).await.expect_success();
        expected_ids.insert(0, sender.id);
    }

    assert_eq!(
        recipient.list_user_ids("/likes/received").await,
        expected_ids
    );
}

#[sqlx::test(migrations = false)]
async fn block_hides_a_like_and_refuses_the_answer(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let (sender, recipient) = create_pair(&server).await;
    send_like(&sender, &recipient).await.expect_success();

    insert_block(&pool, &sender, &recipient).await;

    assert!(sender.list_items("/likes/sent").await.is_empty());
    assert!(recipient.list_items("/likes/received").await.is_empty());
    assert_eq!(get_pending_like_count(&recipient).await, 0);
    send_like(&recipient, &sender)
        .await
        .expect_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn ended_friendship_needs_two_new_likes(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let (first, second) = create_pair(&server).await;
    make_friends(&first, &second).await;

    likes::end_friendship(&mut pool.acquire().await.unwrap(), second.id, first.id)
        .await
        .unwrap();

    assert!(first.list_items("/friends/new").await.is_empty());
    assert_eq!(
        send_like(&first, &second).await.expect_success()["is_friend"],
        false
    );
    assert_eq!(
        send_like(&second, &first).await.expect_success()["is_friend"],
        true
    );
}

#[sqlx::test(migrations = false)]
async fn friendship_notifies_both_users(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let (first, second) = create_pair(&server).await;
    let mut first_socket = TestSocket::connect(&first).await;
    let mut second_socket = TestSocket::connect(&second).await;

    make_friends(&first, &second).await;

    let like_frame = second_socket.receive_frame_of_type("notification").await;
    assert_eq!(like_frame["notification_type"], "like");
    for (socket, friend) in [(&mut first_socket, &second), (&mut second_socket, &first)] {
        let frame = socket.receive_frame_of_type("notification").await;
        assert_eq!(frame["notification_type"], "new_friend");
        assert_eq!(frame["target_id"], json!(friend.id));
    }
}

#[sqlx::test(migrations = false)]
async fn friend_is_new_until_the_first_message(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let (first, second) = create_pair(&server).await;
    make_friends(&first, &second).await;
    let conversation_id = open_conversation(&first, &second).await;
    assert_eq!(second.list_user_ids("/friends/new").await, [first.id]);

    post_message(&first, &conversation_id, "はじめまして").await;

    assert!(second.list_items("/friends/new").await.is_empty());
}

#[sqlx::test(migrations = false)]
async fn like_lists_name_the_shared_game(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let sender = server.create_user_with(json!({"like_balance": 1})).await;
    let recipient = server.create_user().await;
    for user in [&sender, &recipient] {
        create_plan(user, json!({"fixture_id": null, "venue": "甲子園"})).await;
    }

    send_like(&sender, &recipient).await.expect_success();

    for (user, path) in [(&sender, "/likes/sent"), (&recipient, "/likes/received")] {
        assert_eq!(
            user.list_items(path).await[0]["shared_game"]["date"],
            GAME_DATE
        );
    }
}
