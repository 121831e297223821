use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use super::support::{
    add_companion, apply_to, create_recruitment, get_state, post_action, post_application,
};
use crate::{fixtures::support::start_server_with_fixtures, support::socket::TestSocket};

#[sqlx::test(migrations = false)]
async fn acceptance_check_09_recruitment_fills(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let (owner, applicant) = (server.create_user().await, server.create_user().await);
    let recruitment_path = create_recruitment(&owner, json!({"capacity": 1})).await;
    let application_path = apply_to(&applicant, &recruitment_path).await;

    let accepted = post_action(&owner, &application_path, "accept")
        .await
        .expect_success();

    assert_eq!(get_state(&owner, &recruitment_path).await, "full");
    for user in [&owner, &applicant] {
        let conversation = user.list_items("/conversations").await.remove(0);
        assert_eq!(conversation["id"], accepted["conversation_id"]);
        assert_eq!(conversation["open_reason"], "recruitment");
        assert_eq!(user.get_like_balance().await, 0);
    }
}

#[sqlx::test(migrations = false)]
async fn ten_concurrent_accepts_on_capacity_2_accept_exactly_2(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let owner = server.create_user().await;
    let recruitment_path = create_recruitment(&owner, json!({"capacity": 2})).await;
    let mut application_paths = Vec::new();
    for _ in 0..10 {
        application_paths.push(apply_to(&server.create_user().await, &recruitment_path).await);
    }

    let responses = join_all(
        application_paths
            .iter()
            .map(|path| post_action(&owner, path, "accept")),
    )
    .await;

    let (accepted, refused): (Vec<_>, Vec<_>) = responses
        .into_iter()
        .partition(|response| response.is_success());
    assert_eq!(accepted.len(), 2);
    for response in refused {
        response.expect_error(409, "recruitment_full");
    }
    assert_eq!(
        owner.get(&recruitment_path).await.expect_success()["accepted_count"],
        2
    );
}

#[sqlx::test(migrations = false)]
async fn repeated_accept_returns_the_same_conversation(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let (owner, applicant) = (server.create_user().await, server.create_user().await);
    let recruitment_path = create_recruitment(&owner, json!({"capacity": 1})).await;
    let application_path = apply_to(&applicant, &recruitment_path).await;

    let first = post_action(&owner, &application_path, "accept")
        .await
        .expect_success();
    let second = post_action(&owner, &application_path, "accept")
        .await
        .expect_success();

    assert_eq!(first, second);
}

#[sqlx::test(migrations = false)]
async fn withdrawal_reopens_a_full_recruitment(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let (owner, applicant) = (server.create_user().await, server.create_user().await);
    let recruitment_path = create_recruitment(&owner, json!({"capacity": 1})).await;
    let application_path = add_companion(&owner, &applicant, &recruitment_path).await;

    post_action(&applicant, &application_path, "withdraw")
        .await
        .expect_success();

    assert_eq!(get_state(&owner, &recruitment_path).await, "open");
}

#[sqlx::test(migrations = false)]
async fn withdrawal_does_not_reopen_a_closed_recruitment(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let (owner, applicant) = (server.create_user().await, server.create_user().await);
    let recruitment_path = create_recruitment(&owner, json!({"capacity": 1})).await;
    let application_path = add_companion(&owner, &applicant, &recruitment_path).await;
    post_action(&owner, &recruitment_path, "close")
        .await
        .expect_success();

    post_action(&applicant, &application_path, "withdraw")
        .await
        .expect_success();

    assert_eq!(get_state(&owner, &recruitment_path).await, "closed");
}

#[sqlx::test(migrations = false)]
async fn applying_to_an_own_recruitment_is_rejected(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let owner = server.create_user().await;
    let recruitment_path = create_recruitment(&owner, json!({})).await;

    post_application(&owner, &recruitment_path)
        .await
        .expect_error(409, "own_recruitment");
}

#[sqlx::test(migrations = false)]
async fn applying_to_a_full_recruitment_is_rejected(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let (owner, applicant) = (server.create_user().await, server.create_user().await);
    let recruitment_path = create_recruitment(&owner, json!({"capacity": 1})).await;
    add_companion(&owner, &server.create_user().await, &recruitment_path).await;

    post_application(&applicant, &recruitment_path)
        .await
        .expect_error(409, "recruitment_full");
}

#[sqlx::test(migrations = false)]
async fn declined_applicant_cannot_withdraw_or_apply_again(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let (owner, applicant) = (server.create_user().await, server.create_user().await);
    let recruitment_path = create_recruitment(&owner, json!({})).await;
    let application_path = apply_to(&applicant, &recruitment_path).await;

    post_action(&owner, &application_path, "decline")
        .await
        .expect_success();

    post_action(&applicant, &application_path, "withdraw")
        .await
        .expect_error(409, "application_not_pending");
    post_application(&applicant, &recruitment_path)
        .await
        .expect_error(409, "already_applied");
}

#[sqlx::test(migrations = false)]
async fn withdrawn_application_cannot_be_accepted_until_it_is_renewed(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let (owner, applicant) = (server.create_user().await, server.create_user().await);
    let recruitment_path = create_recruitment(&owner, json!({})).await;
    let application_path = apply_to(&applicant, &recruitment_path).await;

    post_action(&applicant, &application_path, "withdraw")
        .await
        .expect_success();

    post_action(&owner, &application_path, "accept")
        .await
        .expect_error(409, "application_not_pending");
    assert_eq!(
        add_companion(&owner, &applicant, &recruitment_path).await,
        application_path
    );
}

#[sqlx::test(migrations = false)]
async fn each_action_is_not_found_for_the_other_party(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let (owner, applicant) = (server.create_user().await, server.create_user().await);
    let recruitment_path = create_recruitment(&owner, json!({})).await;
    let application_path = apply_to(&applicant, &recruitment_path).await;

    for (user, action) in [
        (&applicant, "accept"),
        (&applicant, "decline"),
        (&owner, "withdraw"),
    ] {
        post_action(user, &application_path, action)
            .await
            .expect_error(404, "not_found");
    }
}

#[sqlx::test(migrations = false)]
async fn only_the_owner_sees_the_applicants_and_their_count(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let (owner, applicant) = (server.create_user().await, server.create_user().await);
    let recruitment_path = create_recruitment(&owner, json!({})).await;
    apply_to(&applicant, &recruitment_path).await;
    let list_path = format!("{recruitment_path}/applications");

    assert_eq!(
        owner.list_items(&list_path).await[0]["applicant"]["user_id"],
        json!(applicant.id)
    );
    applicant
        .get(&list_path)
        .await
        .expect_error(404, "not_found");
    for (user, expected_count) in [(&owner, 1), (&applicant, 0)] {
        assert_eq!(
            user.get(&recruitment_path).await.expect_success()["pending_application_count"],
            expected_count
        );
    }
}

#[sqlx::test(migrations = false)]
async fn application_notifies_the_owner(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let (owner, applicant) = (server.create_user().await, server.create_user().await);
    let recruitment_path = create_recruitment(&owner, json!({})).await;
    let mut socket = TestSocket::connect(&owner).await;

    apply_to(&applicant, &recruitment_path).await;

    let notification = socket.receive_frame_of_type("notification").await;
    assert_eq!(notification["notification_type"], "application");
    assert_eq!(notification["actor_id"], json!(applicant.id));
}

#[sqlx::test(migrations = false)]
async fn acceptance_notifies_the_applicant(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let (owner, applicant) = (server.create_user().await, server.create_user().await);
    let recruitment_path = create_recruitment(&owner, json!({})).await;
    let mut socket = TestSocket::connect(&applicant).await;

    add_companion(&owner, &applicant, &recruitment_path).await;

    let notification = socket.receive_frame_of_type("notification").await;
    assert_eq!(notification["notification_type"], "acceptance");
    assert_eq!(notification["actor_id"], json!(owner.id));
}
