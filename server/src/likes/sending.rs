use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::get_relationship;
use crate::{
    auth,
    error::{ApiError, ApiResult, ErrorCode, FieldErrorCode},
    infrastructure::events::{Event, Resource, publish_event},
    ledger::{self, LedgerReason, Spend},
    notifications::{Notification, NotificationType, notify_users},
    profiles::get_visible_user,
};

const LIKE_COST: i32 = 1;

#[derive(Serialize, ToSchema)]
pub struct LikeResult {
    /// True when this like answered one from the recipient.
    is_friend: bool,
    /// The sender's balance after the charge.
    like_balance: i32,
}

/// Charges the sender and stores the like, with the friendship when the like is mutual.
pub async fn send_like(
    pool: &PgPool,
    sender_id: Uuid,
    recipient_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<LikeResult> {
    if sender_id == recipient_id {
        return Err(ApiError::invalid_field(
            "user_id",
            FieldErrorCode::Invalid,
            "user_id must not be the caller",
        ));
    }
    let mut transaction = pool.begin().await?;
    // With both rows locked, the later of two simultaneous mutual likes sees the earlier one.
    ledger::lock_users(&mut transaction, &[sender_id, recipient_id]).await?;
    auth::lock_active_user(&mut transaction, sender_id).await?;
    get_visible_user(&mut transaction, sender_id, recipient_id, now).await?;
    let relationship = get_relationship(&mut transaction, sender_id, recipient_id).await?;
    if relationship.has_liked {
        return Err(ApiError::new(
            ErrorCode::AlreadyLiked,
            "the caller has already liked user_id",
        ));
    }

    let like_balance = insert_paid_like(&mut transaction, sender_id, recipient_id, now).await?;
    let is_friend = relationship.has_liked_me;
    if is_friend {
        create_friendship(&mut transaction, sender_id, recipient_id, now).await?;
    } else {
        notify_user(
            &mut transaction,
            recipient_id,
            NotificationType::Like,
            sender_id,
        )
        .await?;
        // The sender's other devices get no notification that would refresh their lists.
        let event = Event::StateChanged(vec![Resource::Likes]);
        publish_event(&mut transaction, &[sender_id], &event).await?;
    }
    transaction.commit().await?;
    Ok(LikeResult {
        is_friend,
        like_balance,
    })
}

/// Returns the sender's remaining balance.
async fn insert_paid_like(
    connection: &mut PgConnection,
    sender_id: Uuid,
    recipient_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<i32> {
    let like_id = Uuid::now_v7();
    let spend = Spend {
        user_id: sender_id,
        cost: LIKE_COST,
        reason: LedgerReason::LikeSent,
        ref_id: like_id,
        recipient_id,
    };
    ledger::spend_likes(connection, &spend, now).await?;
    let like_balance = sqlx::query_scalar!(
        r#"INSERT INTO likes (id, from_user, to_user, created_at) VALUES ($1, $2, $3, $4)
           RETURNING (SELECT like_balance FROM users WHERE id = $2) AS "like_balance!""#,
        like_id,
        sender_id,
        recipient_id,
        now,
    );
    Ok(like_balance.fetch_one(connection).await?)
}

async fn create_friendship(
    connection: &mut PgConnection,
    sender_id: Uuid,
    recipient_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO friendships (user_a, user_b, created_at) VALUES ($1, $2, $3)",
        sender_id.min(recipient_id),
        sender_id.max(recipient_id),
        now,
    )
    .execute(&mut *connection)
    .await?;
    notify_user(
        connection,
        recipient_id,
        NotificationType::NewFriend,
        sender_id,
    )
    .await?;
    notify_user(
        connection,
        sender_id,
        NotificationType::NewFriend,
        recipient_id,
    )
    .await
}

async fn notify_user(
    connection: &mut PgConnection,
    user_id: Uuid,
    notification_type: NotificationType,
    actor_id: Uuid,
) -> ApiResult<()> {
    let notification = Notification {
        notification_type,
        actor_id: Some(actor_id),
        target_id: actor_id.to_string(),
    };
    notify_users(connection, &[user_id], notification).await
}
