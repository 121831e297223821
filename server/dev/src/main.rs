//! The development server.

use std::{
    net::{IpAddr, SocketAddr},
    path::PathBuf,
};

use anyhow::Context;
use clap::Parser;
use sqlx::{Postgres, migrate::MigrateDatabase};
use tokio::net::TcpListener;
use tonaseki::{
    infrastructure::{
        database::{DEFAULT_POOL_SIZE, connect_pool},
        telemetry,
    },
    server,
};
use tonaseki_dev::{DevState, seed};

/// Creates, migrates and seeds the database, then serves the API with stand-ins for every external service.
#[derive(Parser)]
struct Arguments {
    #[arg(
        long,
        env,
        default_value = "postgres://postgres@127.0.0.1:5432/tonaseki_dev"
    )]
    database_url: String,
    #[arg(long, env, default_value = "127.0.0.1")]
    host: IpAddr,
    #[arg(long, env, default_value_t = 3000)]
    port: u16,
    #[arg(long, env, default_value = concat!(env!("CARGO_MANIFEST_DIR"), "/.photos"))]
    photo_directory: PathBuf,
    /// Leave a new database empty.
    #[arg(long)]
    no_seed: bool,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    telemetry::init_logging("warn,tonaseki_dev=info");
    let arguments = Arguments::parse();

    create_missing_database(&arguments.database_url)
        .await
        .context("cannot open the database; start PostgreSQL, or set DATABASE_URL to a role that may create databases")?;
    let pool = connect_pool(arguments.database_url.parse()?, DEFAULT_POOL_SIZE).await?;
    let dev = DevState::initialize(pool, arguments.photo_directory).await?;
    if !arguments.no_seed {
        seed::seed_once(&dev)
            .await
            .context("seeding failed; drop the database before starting again")?;
        seed::print_test_logins();
    }

    let address = SocketAddr::new(arguments.host, arguments.port);
    let listener = TcpListener::bind(address)
        .await
        .with_context(|| format!("cannot listen on {address}"))?;
    println!("API listening on http://{}", listener.local_addr()?);
    server::install_signal_handler(&dev.app)?;
    server::run_server(dev.app.clone(), listener, dev.build_router()).await;
    Ok(())
}

async fn create_missing_database(database_url: &str) -> sqlx::Result<()> {
    if !Postgres::database_exists(database_url).await? {
        Postgres::create_database(database_url).await?;
    }
    Ok(())
}
