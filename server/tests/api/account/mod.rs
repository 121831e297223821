mod deletion;
mod export;
mod races;

use serde_json::json;

use crate::{
    blocks::support::block_user,
    chat::support::{open_conversation, post_message},
    fixtures::support::create_plan,
    likes::support::make_friends,
    membership::support::purchase_plan,
    notifications::support::register_device,
    profiles::support::add_profile_photo,
    recruitments::support::{add_companion, create_recruitment},
    reports::support::create_report,
    support::{TestServer, TestUser},
    timeline::support::{create_comment, create_post},
};

const NICKNAME: &str = "消えるニックネーム";
/// Part of everything else that the user writes, except messages.
const CONTENT_MARKER: &str = "本人の文章";
const MESSAGE_BODY: &str = "本人のメッセージ";
const FRIEND_TEXT: &str = "友だちの文章";

/// Returns a user who has used every feature, and their friend. The server must have fixtures.
async fn create_user_with_history(server: &TestServer) -> (TestUser, TestUser) {
    let user = server
        .create_user_with(json!({"nickname": NICKNAME, "bio": CONTENT_MARKER}))
        .await;
    let friend = server.create_user_with(json!({"like_balance": 1})).await;
    purchase_plan(&user, "m1").await;
    add_profile_photo(&user).await;
    make_friends(&user, &friend).await;

    let conversation_id = open_conversation(&user, &friend).await;
    post_message(&user, &conversation_id, MESSAGE_BODY).await;
    post_message(&friend, &conversation_id, FRIEND_TEXT).await;
    let post_photo = user.upload_sample_photo().await;
    user.post(
        "/posts",
        json!({"body": CONTENT_MARKER, "photo_id": post_photo["id"]}),
    )
    .await
    .expect_success();
    create_comment(
        &user,
        create_post(&friend, FRIEND_TEXT).await,
        CONTENT_MARKER,
    )
    .await;
    create_plan(&user, json!({"seat_area": CONTENT_MARKER})).await;
    create_recruitment(
        &user,
        json!({"note": CONTENT_MARKER, "meeting_note": CONTENT_MARKER}),
    )
    .await;
    add_companion(
        &friend,
        &user,
        &create_recruitment(&friend, json!({})).await,
    )
    .await;

    let stranger = server.create_user().await;
    create_report(&user, "user", stranger.id).await;
    block_user(&user, &stranger).await;
    register_device(&user, "device-token-of-user").await;
    (user, friend)
}
