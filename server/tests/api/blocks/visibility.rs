//! A blocked, suspended or deleted user is absent from every list, count and fetch.

use serde_json::{Value, json};
use sqlx::PgPool;

use super::support::block_user;
use crate::{
    chat::support::{open_conversation, post_message, request_conversation, request_message},
    fixtures::support::{FIXTURE_ID, create_plan, start_server_with_fixtures},
    likes::support::send_like,
    membership::support::purchase_plan,
    recruitments::support::{apply_to, create_recruitment, post_application},
    staff::console::Console,
    support::{TestServer, TestUser},
    timeline::support::{create_comment, create_post},
};

/// A paid member who has used every feature.
struct Participant {
    user: TestUser,
    post_path: String,
    plan_path: String,
    recruitment_path: String,
}

struct Scenario {
    server: TestServer,
    first: Participant,
    second: Participant,
    conversation_id: String,
    /// A third user's post, on which both have commented.
    shared_post_path: String,
}

impl Scenario {
    async fn create(pool: &PgPool) -> Self {
        let server = start_server_with_fixtures(pool).await;
        let (first, second) = (
            create_participant(&server).await,
            create_participant(&server).await,
        );
        let conversation_id = open_conversation(&first.user, &second.user).await;
        let shared_post_id = create_post(&server.create_user().await, "今日は現地です").await;
        for (own, other) in [(&first, &second), (&second, &first)] {
            post_message(&own.user, &conversation_id, "こんにちは").await;
            create_comment(&own.user, shared_post_id, "いいですね").await;
            apply_to(&own.user, &other.recruitment_path).await;
        }
        send_like(&first.user, &second.user).await.expect_success();
        Self {
            server,
            first,
            second,
            conversation_id,
            shared_post_path: format!("/posts/{shared_post_id}"),
        }
    }

    fn list_directions(&self) -> [(&Participant, &Participant); 2] {
        [(&self.first, &self.second), (&self.second, &self.first)]
    }

    /// The results of `check_lists_of` in both directions.
    async fn check_lists(&self) -> Vec<(String, bool)> {
        let mut results = self
            .check_lists_of(&self.first, &self.second, "/likes/sent")
            .await;
        results.extend(
            self.check_lists_of(&self.second, &self.first, "/likes/received")
                .await,
        );
        results
    }

    /// Each list in which `viewer` can find `other`, with whether it holds `other`.
    async fn check_lists_of(
        &self,
        viewer: &Participant,
        other: &Participant,
        likes_path: &str,
    ) -> Vec<(String, bool)> {
        let mut results = Vec::new();
        for path in [
            "/users",
            "/users/search?club_ids=2",
            "/users?favourite_player=山田",
            likes_path,
            "/conversations",
            "/posts",
            &format!("{}/comments", self.shared_post_path),
            &format!("{}/attendees", viewer.plan_path),
            &format!("/fixtures/{FIXTURE_ID}/attendees"),
            "/recruitments",
            "/me/recruitments?role=applicant",
            &format!("{}/applications", viewer.recruitment_path),
        ] {
            let items = Value::from(viewer.user.list_items(path).await).to_string();
            results.push((path.to_owned(), items.contains(&other.user.id.to_string())));
        }
        results
    }

    async fn expect_first_user_absent(&self) {
        for (path, is_listed) in self
            .check_lists_of(&self.second, &self.first, "/likes/received")
            .await
        {
            assert!(!is_listed, "{path} must not list the first user");
        }
        assert_eq!(self.get_counts().await, json!([0, 0, 1, 0, 0]));
    }

    /// Unread messages, pending likes, comments, attendees and applicants, as `second` sees them.
    async fn get_counts(&self) -> Value {
        let user = &self.second.user;
        let me = user.get("/me").await.expect_success();
        json!([
            me["unread_message_count"],
            me["pending_like_count"],
            user.get(&self.shared_post_path).await.expect_success()["comment_count"],
            user.get(&format!("/fixtures/{FIXTURE_ID}/attendees"))
                .await
                .expect_success()["attendee_count"],
            user.get(&self.second.recruitment_path)
                .await
                .expect_success()["pending_application_count"],
        ])
    }
}

async fn create_participant(server: &TestServer) -> Participant {
    let user = server
        .create_user_with(json!({"favourite_player": "山田"}))
        .await;
    purchase_plan(&user, "m1").await;
    Participant {
        post_path: format!("/posts/{}", create_post(&user, "勝ちました").await),
        plan_path: create_plan(&user, json!({})).await,
        recruitment_path: create_recruitment(&user, json!({})).await,
        user,
    }
}

#[sqlx::test(migrations = false)]
async fn acceptance_check_11_block(pool: PgPool) {
    let scenario = Scenario::create(&pool).await;
    for (path, is_listed) in scenario.check_lists().await {
        assert!(
            is_listed,
            "{path} must list the other user before the block"
        );
    }

    block_user(&scenario.first.user, &scenario.second.user).await;

    for (path, is_listed) in scenario.check_lists().await {
        assert!(
            !is_listed,
            "{path} must not list the other user after the block"
        );
    }
    request_message(&scenario.second.user, &scenario.conversation_id, "返事して")
        .await
        .expect_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn block_removes_the_user_from_badges_and_counts(pool: PgPool) {
    let scenario = Scenario::create(&pool).await;
    assert_eq!(scenario.get_counts().await, json!([1, 1, 2, 1, 1]));

    block_user(&scenario.first.user, &scenario.second.user).await;

    assert_eq!(scenario.get_counts().await, json!([0, 0, 1, 0, 0]));
}

#[sqlx::test(migrations = false)]
async fn block_turns_every_fetch_by_id_into_404(pool: PgPool) {
    let scenario = Scenario::create(&pool).await;

    block_user(&scenario.first.user, &scenario.second.user).await;

    for (viewer, other) in scenario.list_directions() {
        for path in [
            &format!("/users/{}", other.user.id),
            &format!("/conversations/{}", scenario.conversation_id),
            &format!("/conversations/{}/messages", scenario.conversation_id),
            &format!("{}/comments", other.post_path),
            &other.post_path,
            &other.recruitment_path,
        ] {
            assert_eq!(viewer.user.get(path).await.status, 404, "{path}");
        }
    }
}

#[sqlx::test(migrations = false)]
async fn block_refuses_every_contact_without_a_charge(pool: PgPool) {
    let scenario = Scenario::create(&pool).await;

    block_user(&scenario.first.user, &scenario.second.user).await;

    for (own, other) in scenario.list_directions() {
        let expected_balance = own.user.get_like_balance().await;
        let responses = [
            send_like(&own.user, &other.user).await,
            request_conversation(&own.user, &other.user, 1).await,
            post_application(&own.user, &other.recruitment_path).await,
            own.user
                .post(
                    &format!("{}/comments", other.post_path),
                    json!({"body": "見てる？"}),
                )
                .await,
        ];
        assert_eq!(responses.map(|response| response.status), [404; 4]);
        assert_eq!(own.user.get_like_balance().await, expected_balance);
    }
}

#[sqlx::test(migrations = false)]
async fn suspended_user_leaves_every_list_and_count(pool: PgPool) {
    let scenario = Scenario::create(&pool).await;

    Console::sign_in(&scenario.server)
        .await
        .suspend_user(scenario.first.user.id)
        .await;

    scenario.expect_first_user_absent().await;
}

#[sqlx::test(migrations = false)]
async fn deleted_user_leaves_every_list_and_count(pool: PgPool) {
    let scenario = Scenario::create(&pool).await;

    scenario.first.user.delete("/me").await.expect_success();

    scenario.expect_first_user_absent().await;
}
