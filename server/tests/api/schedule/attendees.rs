use serde_json::{Value, json};
use sqlx::PgPool;
use tonaseki::schedule;
use uuid::Uuid;

use crate::{
    blocks::support::insert_block,
    fixtures::support::{
        FIXTURE_ID, OTHER_FIXTURE_ID, create_plan, postpone_fixture, start_server_with_fixtures,
    },
    recruitments::support::{add_companion, apply_to, create_recruitment},
    support::{TestServer, TestUser, parse_time},
};

async fn list_attendee_ids(viewer: &TestUser, game_path: &str) -> Vec<Uuid> {
    viewer
        .list_user_ids(&format!("{game_path}/attendees"))
        .await
}

async fn get_fixture_attendees(viewer: &TestUser) -> Value {
    viewer
        .get(&format!("/fixtures/{FIXTURE_ID}/attendees"))
        .await
        .expect_success()
}

async fn create_attendee(server: &TestServer, plan_fields: Value) -> TestUser {
    let user = server.create_user().await;
    create_plan(&user, plan_fields).await;
    user
}

async fn create_friend(server: &TestServer, user: &TestUser) -> TestUser {
    let friend = server.create_user().await;
    sqlx::query("INSERT INTO friendships VALUES (least($1, $2), greatest($1, $2), now())")
        .bind(user.id)
        .bind(friend.id)
        .execute(&server.app.pool)
        .await
        .unwrap();
    friend
}

async fn has_shared_game(viewer: &TestUser, other: &TestUser) -> bool {
    let response = viewer.get(&format!("/users/{}", other.id)).await;
    !response.expect_success()["shared_game"].is_null()
}

#[sqlx::test(migrations = false)]
async fn acceptance_check_08_same_day_attendance(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let user_a = create_attendee(&server, json!({})).await;
    create_attendee(&server, json!({"fixture_id": OTHER_FIXTURE_ID})).await;
    let user_b = server.create_user().await;

    let plan_path = create_plan(&user_b, json!({})).await;

    assert_eq!(list_attendee_ids(&user_b, &plan_path).await, [user_a.id]);
}

#[sqlx::test(migrations = false)]
async fn typed_alias_matches_the_fixture_at_that_venue_both_ways(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let (typed_user, fixture_user) = (server.create_user().await, server.create_user().await);

    let typed_path = create_plan(&typed_user, json!({"fixture_id": null, "venue": "甲子園"})).await;
    let fixture_path = create_plan(&fixture_user, json!({})).await;

    assert_eq!(
        list_attendee_ids(&typed_user, &typed_path).await,
        [fixture_user.id]
    );
    assert_eq!(
        list_attendee_ids(&fixture_user, &fixture_path).await,
        [typed_user.id]
    );
}

#[sqlx::test(migrations = false)]
async fn unlisted_venue_matches_by_lookup_key_on_the_same_date_only(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let same_day =
        create_attendee(&server, json!({"fixture_id": null, "venue": "ＳＧＬ 尼崎"})).await;
    create_attendee(
        &server,
        json!({"fixture_id": null, "venue": "SGL尼崎", "date": "2027-04-18"}),
    )
    .await;
    let viewer = server.create_user().await;

    let plan_path = create_plan(&viewer, json!({"fixture_id": null, "venue": "sgl尼崎"})).await;

    assert_eq!(list_attendee_ids(&viewer, &plan_path).await, [same_day.id]);
}

#[sqlx::test(migrations = false)]
async fn visibility_decides_who_sees_a_plan(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let stranger = server.create_user().await;

    for (visibility, expected_for_friend) in [("private", 0), ("friends", 1)] {
        let attendee = create_attendee(&server, json!({"visibility": visibility})).await;
        let friend = create_friend(&server, &attendee).await;

        assert_eq!(
            get_fixture_attendees(&friend).await["attendee_count"],
            expected_for_friend
        );
        assert_eq!(get_fixture_attendees(&stranger).await["attendee_count"], 0);
    }
}

#[sqlx::test(migrations = false)]
async fn seat_area_reaches_only_friends_and_accepted_companions(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let attendee = create_attendee(&server, json!({"seat_area": "ライト外野"})).await;
    let friend = create_friend(&server, &attendee).await;
    let (companion, applicant, stranger) = (
        server.create_user().await,
        server.create_user().await,
        server.create_user().await,
    );
    let recruitment_path = create_recruitment(&attendee, json!({})).await;
    add_companion(&attendee, &companion, &recruitment_path).await;
    apply_to(&applicant, &recruitment_path).await;
    let mut connection = server.app.pool.acquire().await.unwrap();

    for (viewer, expected_seat_area) in [
        (friend, Some("ライト外野")),
        (companion, Some("ライト外野")),
        (applicant, None),
        (stranger, None),
    ] {
        let attendees = get_fixture_attendees(&viewer).await;
        let plans = schedule::list_upcoming_plans(
            &mut connection,
            viewer.id,
            attendee.id,
            server.app.now(),
        )
        .await
        .unwrap();

        assert_eq!(
            attendees["items"][0]["seat_area"].as_str(),
            expected_seat_area
        );
        assert_eq!(plans[0].seat_area.as_deref(), expected_seat_area);
    }
}

#[sqlx::test(migrations = false)]
async fn past_game_lists_no_attendees(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    create_attendee(&server, json!({})).await;
    let viewer = server.create_user().await;

    server
        .clock
        .set_time(parse_time("2027-04-18T00:00:00+09:00"));

    assert_eq!(get_fixture_attendees(&viewer).await["items"], json!([]));
}

#[sqlx::test(migrations = false)]
async fn first_page_counts_the_attendees_of_all_pages(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    for _ in 0..22 {
        create_attendee(&server, json!({})).await;
    }
    let viewer = create_attendee(&server, json!({})).await;

    assert_eq!(get_fixture_attendees(&viewer).await["attendee_count"], 22);
    assert_eq!(
        list_attendee_ids(&viewer, &format!("/fixtures/{FIXTURE_ID}"))
            .await
            .len(),
        22
    );
}

#[sqlx::test(migrations = false)]
async fn count_of_all_pages_omits_blocked_and_suspended_attendees(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let viewer = server.create_user().await;
    insert_block(&pool, &viewer, &create_attendee(&server, json!({})).await).await;
    insert_block(&pool, &create_attendee(&server, json!({})).await, &viewer).await;
    server
        .suspend_user(&create_attendee(&server, json!({})).await)
        .await;
    for _ in 0..22 {
        create_attendee(&server, json!({})).await;
    }

    assert_eq!(get_fixture_attendees(&viewer).await["attendee_count"], 22);
}

#[sqlx::test(migrations = false)]
async fn shared_games_omit_other_games_and_private_plans(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let viewer = create_attendee(&server, json!({})).await;
    let same_game = create_attendee(&server, json!({"fixture_id": null, "venue": "Koshien"})).await;
    let other_game = create_attendee(&server, json!({"fixture_id": OTHER_FIXTURE_ID})).await;
    let private = create_attendee(&server, json!({"visibility": "private"})).await;

    assert!(has_shared_game(&viewer, &same_game).await);
    assert!(!has_shared_game(&viewer, &other_game).await);
    assert!(!has_shared_game(&viewer, &private).await);
}

#[sqlx::test(migrations = false)]
async fn shared_games_omit_a_postponed_game(pool: PgPool) {
    let server = start_server_with_fixtures(&pool).await;
    let (viewer, other) = (
        create_attendee(&server, json!({})).await,
        create_attendee(&server, json!({})).await,
    );

    postpone_fixture(&server).await;

    assert!(!has_shared_game(&viewer, &other).await);
}
