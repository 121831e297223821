//! The release binary.

use std::{
    net::{IpAddr, SocketAddr},
    sync::Arc,
};

use anyhow::Context;
use clap::{Args, Parser};
use mimalloc::MiMalloc;
use tokio::net::TcpListener;
use tonaseki::{
    config::Settings,
    fixtures::{self, ImportArguments},
    http,
    infrastructure::{
        clock::{Clock, SystemClock},
        database::{DatabaseConfig, migrate_database},
        mail::{SmtpConfig, SmtpMailer},
        photo_storage::{S3Config, S3PhotoStorage},
        telemetry,
    },
    membership::{self, StoreConfig},
    server,
    staff::{self, CreateStaffArguments},
    state::{AppState, Services},
};

#[global_allocator]
static ALLOCATOR: MiMalloc = MiMalloc;

/// API server of the Tonaseki app. Each flag can be set as the environment variable of the same name.
#[derive(Parser)]
#[command(version)]
enum Command {
    /// Apply pending migrations, then serve the API, the WebSocket and the staff console
    Serve(Box<ServeArguments>),
    /// Apply pending migrations and exit
    Migrate(DatabaseConfig),
    /// Create an account for the staff console
    CreateStaff {
        #[command(flatten)]
        database: DatabaseConfig,
        #[command(flatten)]
        arguments: CreateStaffArguments,
    },
    /// Load a schedule from a CSV, TSV or xlsx file
    ImportFixtures {
        #[command(flatten)]
        database: DatabaseConfig,
        #[command(flatten)]
        arguments: ImportArguments,
    },
    /// Print the OpenAPI document
    PrintOpenapi,
}

#[derive(Args)]
struct ServeArguments {
    #[arg(long, env, default_value = "127.0.0.1")]
    host: IpAddr,
    #[arg(long, env, default_value_t = 3000)]
    port: u16,
    /// Address of the Prometheus endpoint, such as 127.0.0.1:9100. Disabled when unset.
    #[arg(long, env)]
    metrics_address: Option<SocketAddr>,
    #[command(flatten)]
    database: DatabaseConfig,
    #[command(flatten)]
    settings: Settings,
    #[command(flatten)]
    smtp: SmtpConfig,
    #[command(flatten)]
    s3: S3Config,
    #[command(flatten)]
    store: StoreConfig,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    telemetry::init_logging("warn,tonaseki=info");
    match Command::parse() {
        Command::Serve(arguments) => serve_api(*arguments).await,
        Command::Migrate(database) => migrate_database(&database.connect().await?).await,
        Command::CreateStaff {
            database,
            arguments,
        } => {
            staff::run_create_staff_command(
                &database.connect().await?,
                SystemClock.now(),
                arguments,
            )
            .await
        }
        Command::ImportFixtures {
            database,
            arguments,
        } => {
            fixtures::run_import_command(&database.connect().await?, SystemClock.now(), arguments)
                .await
        }
        Command::PrintOpenapi => {
            println!("{}", http::build_openapi().to_pretty_json()?);
            Ok(())
        }
    }
}

async fn serve_api(arguments: ServeArguments) -> anyhow::Result<()> {
    arguments.settings.validate()?;
    let services = Services {
        clock: Arc::new(SystemClock),
        mailer: Arc::new(SmtpMailer::new(arguments.smtp)?),
        photo_storage: Arc::new(S3PhotoStorage::new(&arguments.s3)),
        push_service: None,
        purchase_verifier: membership::build_purchase_verifier(&arguments.store)?,
    };
    let pool = arguments.database.connect().await?;
    migrate_database(&pool).await?;
    if let Some(address) = arguments.metrics_address {
        telemetry::start_metrics_server(address).await?;
    }

    let address = SocketAddr::new(arguments.host, arguments.port);
    let listener = TcpListener::bind(address)
        .await
        .with_context(|| format!("cannot listen on {address}"))?;
    tracing::info!(address = %listener.local_addr()?, "listening");
    let state = AppState::new(pool, services, arguments.settings);
    server::install_signal_handler(&state)?;
    server::run_server(state.clone(), listener, http::build_router(state)).await;
    Ok(())
}
