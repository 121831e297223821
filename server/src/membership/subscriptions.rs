//! Records verified store data. It may arrive repeatedly and in any order.

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::{
    MembershipPlan, MembershipStatus, RenewalState, StoreNotification, StoreTransaction,
    get_status,
    grants::{LockedSubscription, lock_subscription, reconcile_grants},
};
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    infrastructure::events::{Event, Resource, publish_event},
    ledger,
};

/// Records a purchase or a restore that `user_id` submitted.
pub async fn record_purchase(
    pool: &PgPool,
    user_id: Uuid,
    purchase: &StoreTransaction,
    now: DateTime<Utc>,
) -> ApiResult<MembershipStatus> {
    let mut transaction = pool.begin().await?;
    let user_ids: Vec<Uuid> = purchase.user_id.into_iter().chain([user_id]).collect();
    ledger::lock_users(&mut transaction, &user_ids).await?;
    let mut subscription = open_subscription(&mut transaction, purchase).await?;
    if subscription.owner_id.is_none() {
        check_buyer_deleted(&mut transaction, purchase).await?;
        subscription.owner_id = assign_owner(&mut transaction, subscription.id, user_id).await?;
    }
    if subscription.owner_id != Some(user_id) {
        return Err(ApiError::new(
            ErrorCode::PurchaseOwnedByAnotherAccount,
            "purchase_token belongs to a subscription of another account",
        ));
    }
    upsert_period(&mut transaction, purchase).await?;
    finish_update(&mut transaction, &subscription, now).await?;
    let status = get_status(&mut transaction, user_id, now).await?;
    transaction.commit().await?;
    Ok(status)
}

/// Records a notification, which may precede the app's own submission of the purchase.
pub async fn record_notification(
    pool: &PgPool,
    notification: &StoreNotification,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let mut transaction = pool.begin().await?;
    let insertion = sqlx::query!(
        "INSERT INTO store_notifications (id, received_at) VALUES ($1, $2) ON CONFLICT DO NOTHING",
        notification.id,
        now,
    )
    .execute(&mut *transaction)
    .await?;
    if insertion.rows_affected() == 0 {
        return Ok(());
    }
    ledger::lock_users(
        &mut transaction,
        notification.transaction.user_id.as_slice(),
    )
    .await?;
    let subscription = open_subscription(&mut transaction, &notification.transaction).await?;
    upsert_period(&mut transaction, &notification.transaction).await?;
    update_renewal_state(&mut transaction, notification).await?;
    finish_update(&mut transaction, &subscription, now).await?;
    Ok(transaction.commit().await?)
}

/// Detaches the user's subscriptions and keeps their grant history.
pub async fn delete_user_data(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE store_subscriptions SET user_id = NULL WHERE user_id = $1",
        user_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Locks the subscription. One without an owner goes to the account named in the purchase.
async fn open_subscription<'id>(
    connection: &mut PgConnection,
    purchase: &'id StoreTransaction,
) -> ApiResult<LockedSubscription<'id>> {
    sqlx::query!(
        "INSERT INTO store_subscriptions (id) VALUES ($1) ON CONFLICT DO NOTHING",
        purchase.subscription_id,
    )
    .execute(&mut *connection)
    .await?;
    let mut subscription = lock_subscription(connection, &purchase.subscription_id).await?;
    if let (None, Some(buyer_id)) = (subscription.owner_id, purchase.user_id) {
        subscription.owner_id = assign_owner(connection, subscription.id, buyer_id).await?;
    }
    Ok(subscription)
}

/// A subscription without an owner can be claimed only to restore it after an account deletion.
/// A purchase that names no account would otherwise go to whoever submits its token first.
async fn check_buyer_deleted(
    connection: &mut PgConnection,
    purchase: &StoreTransaction,
) -> ApiResult<()> {
    sqlx::query!(
        "SELECT id FROM users WHERE id = $1 AND status = 'deleted'",
        purchase.user_id
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| {
        ApiError::new(
            ErrorCode::InvalidPurchase,
            "purchase_token names no account of this server",
        )
    })?;
    Ok(())
}

/// Returns the new owner, or `None` when `user_id` is unknown or deleted.
async fn assign_owner(
    connection: &mut PgConnection,
    subscription_id: &str,
    user_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "UPDATE store_subscriptions
         SET user_id = (SELECT id FROM users WHERE id = $2 AND status <> 'deleted')
         WHERE id = $1
         RETURNING user_id",
        subscription_id,
        user_id,
    )
    .fetch_one(connection)
    .await
}

/// Ignores a copy of the transaction that was signed no later than the stored one.
async fn upsert_period(
    connection: &mut PgConnection,
    purchase: &StoreTransaction,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO membership_periods AS stored (
             id, transaction_id, subscription_id, plan, is_renewal,
             period_start, period_end, is_refunded, transaction_signed_at
         )
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
         ON CONFLICT (transaction_id) DO UPDATE
         SET period_end = excluded.period_end,
             is_refunded = excluded.is_refunded,
             transaction_signed_at = excluded.transaction_signed_at
         WHERE excluded.transaction_signed_at > stored.transaction_signed_at",
        Uuid::now_v7(),
        purchase.transaction_id,
        purchase.subscription_id,
        purchase.plan as MembershipPlan,
        purchase.is_renewal,
        purchase.period_start,
        purchase.period_end,
        purchase.is_refunded,
        purchase.signed_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Ignores a notification that was signed before the stored state.
async fn update_renewal_state(
    connection: &mut PgConnection,
    notification: &StoreNotification,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE membership_periods
         SET renewal_state = $2, grace_period_end = $3, renewal_signed_at = $4
         WHERE transaction_id = $1 AND renewal_signed_at <= $4",
        notification.transaction.transaction_id,
        notification.renewal_state as RenewalState,
        notification.grace_period_end,
        notification.signed_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn finish_update(
    connection: &mut PgConnection,
    subscription: &LockedSubscription<'_>,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    reconcile_grants(connection, subscription, now).await?;
    let event = Event::StateChanged(vec![Resource::Me, Resource::Users]);
    publish_event(connection, subscription.owner_id.as_slice(), &event).await
}
