use std::time::Duration;

use anyhow::Context;
use apalis_postgres::PostgresStorage;
use sqlx::{
    PgPool,
    postgres::{PgConnectOptions, PgPoolOptions},
};

use crate::fixtures;

/// Includes the two connections that stay in LISTEN, for events and for jobs.
pub const DEFAULT_POOL_SIZE: u32 = 16;
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);

#[derive(clap::Args)]
pub struct DatabaseConfig {
    /// PostgreSQL address, such as postgres://user:password@host/tonaseki.
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,
    #[arg(long, env, default_value_t = DEFAULT_POOL_SIZE, value_parser = clap::value_parser!(u32).range(6..))]
    pub database_pool_size: u32,
}

impl DatabaseConfig {
    pub async fn connect(&self) -> anyhow::Result<PgPool> {
        let options = self
            .database_url
            .parse()
            .context("DATABASE_URL is not a PostgreSQL URL")?;
        connect_pool(options, self.database_pool_size).await
    }
}

pub async fn connect_pool(options: PgConnectOptions, pool_size: u32) -> anyhow::Result<PgPool> {
    PgPoolOptions::new()
        .max_connections(pool_size)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        // The pool already pings on release; a second ping adds a round trip to every query.
        .test_before_acquire(false)
        // JIT compilation costs more than any of these short queries saves.
        .connect_with(options.options([("jit", "off")]))
        .await
        .context("cannot connect to PostgreSQL at DATABASE_URL")
}

/// Brings the schema and the bundled reference data up to date. Idempotent.
pub async fn migrate_database(pool: &PgPool) -> anyhow::Result<()> {
    PostgresStorage::setup(pool)
        .await
        .context("job queue migration failed")?;
    sqlx::migrate!()
        .run(pool)
        .await
        .context("schema migration failed")?;
    fixtures::load_bundled_data(pool).await
}
