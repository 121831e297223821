//! The demo user's friends and likes, over the last six days.

use chrono::TimeDelta;
use tonaseki::{ledger, likes::send_like};

use super::SeedUsers;
use crate::DevState;

/// Each of these indexes `SeedUsers::fans`, oldest like first.
const FRIEND_INDEXES: [usize; 6] = [0, 3, 5, 8, 10, 13];
const SENT_LIKE_INDEXES: [usize; 3] = [16, 11, 7];
const RECEIVED_LIKE_INDEXES: [usize; 7] = [22, 18, 15, 12, 9, 6, 1];

pub async fn seed_likes(dev: &DevState, users: &SeedUsers) -> anyhow::Result<()> {
    let (pool, now) = (&dev.app.pool, dev.app.now());
    let demo_id = users.demo.user_id;

    for (age_in_days, fan_index) in (1..=6).rev().zip(FRIEND_INDEXES) {
        let fan_id = users.fans[fan_index].user_id;
        let liked_at = now - TimeDelta::days(age_in_days);
        ledger::grant_daily_like(&mut *pool.acquire().await?, demo_id, liked_at).await?;
        send_like(pool, fan_id, demo_id, liked_at).await?;
        send_like(pool, demo_id, fan_id, liked_at + TimeDelta::minutes(3)).await?;
    }
    for (age_in_hours, fan_index) in [70, 45, 20].into_iter().zip(SENT_LIKE_INDEXES) {
        send_like(
            pool,
            demo_id,
            users.fans[fan_index].user_id,
            now - TimeDelta::hours(age_in_hours),
        )
        .await?;
    }
    for (age_in_hours, fan_index) in [23, 19, 14, 9, 5, 3, 1]
        .into_iter()
        .zip(RECEIVED_LIKE_INDEXES)
    {
        send_like(
            pool,
            users.fans[fan_index].user_id,
            demo_id,
            now - TimeDelta::hours(age_in_hours),
        )
        .await?;
    }
    Ok(())
}
