//! Sample data. Every person and every game in it is fictional.

mod chats;
mod games;
mod likes;
mod memberships;
mod people;
mod reports;
mod sample_profiles;
mod timeline;

use std::path::Path;

use bytes::Bytes;
use tonaseki::{
    photos::{self, ProcessedPhoto},
    profiles::Gender,
};
use uuid::Uuid;

use crate::{DevState, test_users::TEST_PASSWORD};

pub const DEMO_EMAIL: &str = "demo@tonaseki.example";
pub const SECOND_EMAIL: &str = "demo2@tonaseki.example";

pub struct SeedUser {
    pub user_id: Uuid,
    pub club_id: i16,
    pub gender: Gender,
}

pub struct SeedUsers {
    /// Signs in as [`DEMO_EMAIL`].
    pub demo: SeedUser,
    /// Most recently active first. `fans[0]` signs in as [`SECOND_EMAIL`].
    pub fans: Vec<SeedUser>,
}

pub async fn seed_once(dev: &DevState) -> anyhow::Result<()> {
    let pool = &dev.app.pool;
    if sqlx::query_scalar("SELECT is_seeded FROM dev.state")
        .fetch_one(pool)
        .await?
    {
        return Ok(());
    }
    let users = people::seed_people(dev).await?;
    memberships::seed_memberships(dev, &users).await?;
    likes::seed_likes(dev, &users).await?;
    games::seed_games(dev, &users).await?;
    chats::seed_chats(dev, &users).await?;
    timeline::seed_timeline(dev, &users).await?;
    reports::seed_reports(dev, &users).await?;
    sqlx::raw_sql("UPDATE dev.state SET is_seeded = true; ANALYZE")
        .execute(pool)
        .await?;
    Ok(())
}

pub fn print_test_logins() {
    println!("App logins: {DEMO_EMAIL} and {SECOND_EMAIL}, password {TEST_PASSWORD}");
    reports::print_staff_login();
}

/// Stores a file of `dev/assets` as an unattached photo. The assets are already small and clean.
async fn store_asset(
    dev: &DevState,
    owner_id: Uuid,
    relative_path: &str,
    (width, height): (u32, u32),
) -> anyhow::Result<Uuid> {
    let path = Path::new(env!("CARGO_MANIFEST_DIR"))
        .join("assets")
        .join(relative_path);
    let jpeg = Bytes::from(tokio::fs::read(path).await?);
    let photo = ProcessedPhoto {
        thumbnail_jpeg: jpeg.clone(),
        jpeg,
        width,
        height,
    };
    Ok(photos::store_photo(&dev.app, owner_id, photo).await?)
}

/// `scene_index` is 0 to 5.
async fn store_scene(dev: &DevState, owner_id: Uuid, scene_index: usize) -> anyhow::Result<Uuid> {
    store_asset(
        dev,
        owner_id,
        &format!("scenes/scene-{scene_index}.jpg"),
        (1200, 750),
    )
    .await
}
