use serde_json::{Value, json};
use sqlx::PgPool;

use super::support::{add_companion, apply_to, create_recruitment, post_action};
use crate::{
    fixtures::support::{FIXTURE_ID, start_server_with_fixtures},
    support::TestUser,
};

const MEETING_NOTE: &str = "13時に甲子園駅の西改札で";

async fn get_conversation_game_path(applicant: &TestUser, recruitment_path: &str) -> String {
    let recruitment = applicant.get(recruitment_path).await.expect_success();
    format!(
        "/conversations/{}/game",
        recruitment["my_application"]["conversation_id"]
            .as_str()
            .unwrap()
    )
}

#[sqlx::test(migrations = false)]
async fn meeting_note_reaches_only_the_owner_and_accepted_companions(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let (owner, applicant) = (server.create_user().await, server.create_user().await);
    let (companion, stranger) = (server.create_user().await, server.create_user().await);
    let recruitment_path = create_recruitment(&owner, json!({"meeting_note": MEETING_NOTE})).await;
    apply_to(&applicant, &recruitment_path).await;
    add_companion(&owner, &companion, &recruitment_path).await;

    for (user, expected_note) in [
        (owner, Some(MEETING_NOTE)),
        (companion, Some(MEETING_NOTE)),
        (applicant, None),
        (stranger, None),
    ] {
        assert_eq!(
            user.get(&recruitment_path).await.expect_success()["meeting_note"].as_str(),
            expected_note
        );
        assert_eq!(
            user.list_items("/recruitments").await[0]["meeting_note"].as_str(),
            expected_note
        );
    }
}

#[sqlx::test(migrations = false)]
async fn only_the_owner_sets_the_meeting_note(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let (owner, applicant) = (server.create_user().await, server.create_user().await);
    let note_path = format!(
        "{}/meeting-note",
        create_recruitment(&owner, json!({})).await
    );
    let request = json!({"meeting_note": MEETING_NOTE});

    applicant
        .put(&note_path, request.clone())
        .await
        .expect_error(404, "not_found");
    assert_eq!(
        owner.put(&note_path, request).await.expect_success()["meeting_note"],
        MEETING_NOTE
    );
}

#[sqlx::test(migrations = false)]
async fn conversation_shows_the_game_and_meeting_note_to_its_members_only(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let (owner, applicant) = (server.create_user().await, server.create_user().await);
    let recruitment_path = create_recruitment(&owner, json!({"meeting_note": MEETING_NOTE})).await;
    add_companion(&owner, &applicant, &recruitment_path).await;
    let game_path = get_conversation_game_path(&applicant, &recruitment_path).await;

    for user in [&owner, &applicant] {
        let recruitment = &user.get(&game_path).await.expect_success()["recruitment"];
        assert_eq!(
            [
                &recruitment["game"]["fixture_id"],
                &recruitment["meeting_note"]
            ],
            [FIXTURE_ID, MEETING_NOTE]
        );
    }
    server
        .create_user()
        .await
        .get(&game_path)
        .await
        .expect_error(404, "not_found");
}

#[sqlx::test(migrations = false)]
async fn withdrawal_revokes_the_meeting_note_and_the_conversations_game(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let (owner, applicant) = (server.create_user().await, server.create_user().await);
    let recruitment_path = create_recruitment(&owner, json!({"meeting_note": MEETING_NOTE})).await;
    let application_path = add_companion(&owner, &applicant, &recruitment_path).await;
    let game_path = get_conversation_game_path(&applicant, &recruitment_path).await;

    post_action(&applicant, &application_path, "withdraw")
        .await
        .expect_success();

    assert_eq!(
        applicant
            .get(&recruitment_path)
            .await
            .expect_success()
            .get("meeting_note"),
        None
    );
    assert_eq!(
        applicant.get(&game_path).await.expect_success()["recruitment"],
        Value::Null
    );
}
