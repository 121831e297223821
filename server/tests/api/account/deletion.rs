use chrono::TimeDelta;
use serde_json::json;
use sqlx::{AssertSqlSafe, PgPool};

use super::{CONTENT_MARKER, FRIEND_TEXT, MESSAGE_BODY, NICKNAME, create_user_with_history};
use crate::{
    fixtures::support::start_server_with_fixtures,
    likes::support::send_like,
    reports::support::create_report,
    staff::console::Console,
    support::{TestServer, TestUser, socket::TestSocket, wait_until},
};

/// Searches every table of every schema, the job queue included, for `text` as text or as bytes.
async fn list_tables_containing(pool: &PgPool, text: &str) -> Vec<String> {
    let table_names: Vec<String> = sqlx::query_scalar(
        "SELECT format('%I.%I', schemaname, tablename) FROM pg_tables
         WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY 1",
    )
    .fetch_all(pool)
    .await
    .unwrap();
    let mut matching_names = Vec::new();
    for table_name in table_names {
        let query = format!(
            "SELECT EXISTS (
                 SELECT FROM {table_name} stored_row
                 WHERE strpos(stored_row::text, $1) > 0
                     OR strpos(stored_row::text, encode(convert_to($1, 'UTF8'), 'hex')) > 0
             )"
        );
        if sqlx::query_scalar(AssertSqlSafe(query))
            .bind(text)
            .fetch_one(pool)
            .await
            .unwrap()
        {
            matching_names.push(table_name);
        }
    }
    matching_names
}

/// Waits for the notice, whose job holds the address until it is sent and purged.
async fn delete_and_run_jobs(server: &TestServer, user: &TestUser) {
    user.delete("/me").await.expect_success();
    wait_until("the address to leave every table", async || {
        server.run_scheduled_jobs().await;
        list_tables_containing(&server.app.pool, &user.email)
            .await
            .is_empty()
            .then_some(())
    })
    .await;
}

#[sqlx::test(migrations = false)]
async fn deletion_leaves_no_address_nickname_content_or_photo(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let (user, _) = create_user_with_history(&server).await;
    assert_eq!(server.count_stored_objects(), 4);
    assert_eq!(
        list_tables_containing(&pool, NICKNAME).await,
        ["public.profiles"]
    );

    delete_and_run_jobs(&server, &user).await;

    for text in [NICKNAME, CONTENT_MARKER, "device-token-of-user"] {
        assert_eq!(list_tables_containing(&pool, text).await, [""; 0], "{text}");
    }
    assert_eq!(server.count_stored_objects(), 0);
    assert_eq!(server.mail.list_mail(Some(&user.email)).len(), 1);
}

#[sqlx::test(migrations = false)]
async fn only_the_snapshot_outlives_a_moderated_user(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let (user, friend) = create_user_with_history(&server).await;
    let report_id = create_report(&friend, "user", user.id).await;
    Console::sign_in(&server)
        .await
        .decide(report_id, "hide")
        .await;

    delete_and_run_jobs(&server, &user).await;

    for text in [NICKNAME, CONTENT_MARKER] {
        assert_eq!(
            list_tables_containing(&pool, text).await,
            ["public.reports"],
            "{text}"
        );
    }
    assert_eq!(server.count_stored_objects(), 0);
}

#[sqlx::test(migrations = false)]
async fn deletion_keeps_ledger_amounts_without_links_to_other_users(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let (user, _) = create_user_with_history(&server).await;

    user.delete("/me").await.expect_success();

    let query = "SELECT count(*), sum(delta), count(recipient_id) + count(ref_id) FROM like_ledger WHERE user_id = $1";
    let totals: (i64, i64, i64) = sqlx::query_as(query)
        .bind(user.id)
        .fetch_one(&pool)
        .await
        .unwrap();
    assert_eq!(totals, (2, 29, 0));
}

#[sqlx::test(migrations = false)]
async fn message_bodies_are_erased_30_days_after_deletion(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let (user, _) = create_user_with_history(&server).await;
    delete_and_run_jobs(&server, &user).await;
    assert_eq!(
        list_tables_containing(&pool, MESSAGE_BODY).await,
        ["public.messages"]
    );

    server.clock.advance_time(TimeDelta::days(30));
    server.run_scheduled_jobs().await;

    assert_eq!(list_tables_containing(&pool, MESSAGE_BODY).await, [""; 0]);
    assert!(
        list_tables_containing(&pool, FRIEND_TEXT)
            .await
            .contains(&"public.messages".to_owned())
    );
}

#[sqlx::test(migrations = false)]
async fn deletion_revokes_the_session(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server.create_user().await;
    let mut socket = TestSocket::connect(&user).await;

    user.delete("/me").await.expect_success();

    socket.expect_close(4401).await;
    user.get("/me").await.expect_error(401, "unauthenticated");
}

#[sqlx::test(migrations = false)]
async fn deletion_hides_the_user_from_a_friend(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let (user, friend) = create_user_with_history(&server).await;

    user.delete("/me").await.expect_success();

    friend
        .get(&format!("/users/{}", user.id))
        .await
        .expect_error(404, "not_found");
    assert!(friend.list_items("/conversations").await.is_empty());
}

#[sqlx::test(migrations = false)]
async fn suspended_user_can_delete_the_account_and_the_address_stays_banned(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let user = server
        .create_user_with(json!({"email": "banned@tonaseki.example"}))
        .await;
    Console::sign_in(&server).await.suspend_user(user.id).await;

    delete_and_run_jobs(&server, &user).await;

    let banned_hashes: Vec<Vec<u8>> = sqlx::query_scalar("SELECT email_hash FROM banned_addresses")
        .fetch_all(&pool)
        .await
        .unwrap();
    assert_eq!(
        banned_hashes,
        [server.app.keys.hash_identifier(&user.email)]
    );
}

#[sqlx::test(migrations = false)]
async fn deletion_entered_by_staff_runs_after_72_hours_unless_undone(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let (deleted_user, kept_user) = (server.create_user().await, server.create_user().await);
    let console = Console::sign_in(&server).await;
    for user in [&deleted_user, &kept_user] {
        assert_eq!(
            console
                .submit(&format!("/staff/users/{}/deletion", user.id), &[])
                .await,
            "deletion_scheduled"
        );
    }
    assert_eq!(console.undo(2).await, "undone");

    server.clock.advance_time(TimeDelta::hours(71));
    server.run_scheduled_jobs().await;
    deleted_user.get("/me").await.expect_success();
    server.clock.advance_time(TimeDelta::hours(1));
    server.run_scheduled_jobs().await;

    deleted_user
        .get("/me")
        .await
        .expect_error(401, "unauthenticated");
    kept_user.get("/me").await.expect_success();
}

#[sqlx::test(migrations = false)]
async fn two_friends_can_delete_their_accounts_concurrently(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let (user, friend) = create_user_with_history(&server).await;

    let (first, second) = tokio::join!(user.delete("/me"), friend.delete("/me"));

    assert_eq!((first.status, second.status), (204, 204));
}

#[sqlx::test(migrations = false)]
async fn deletion_refreshes_the_recipient_of_a_pending_like(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let sender = server.create_user_with(json!({"like_balance": 1})).await;
    let recipient = server.create_user().await;
    send_like(&sender, &recipient).await.expect_success();
    let mut socket = TestSocket::connect(&recipient).await;

    sender.delete("/me").await.expect_success();

    socket.expect_state_change("users").await;
}
