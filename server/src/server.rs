//! Starts and stops everything that one server instance runs.

use std::time::Duration;

use axum::Router;
use tokio::{net::TcpListener, signal};

use crate::{
    chat, http,
    infrastructure::{events, jobs},
    state::AppState,
};

const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(15);

/// Serves `router` until `state.shutdown` is cancelled, then waits for work in progress.
pub async fn run_server(state: AppState, listener: TcpListener, router: Router) {
    state.tasks.spawn(jobs::run_workers(state.clone()));
    state.tasks.spawn(events::run_listener(state.clone()));
    chat::start_message_writers(&state);

    http::accept_connections(&state, listener, router).await;

    state.tasks.close();
    let drain = async {
        state.tasks.wait().await;
        state.pool.close().await;
    };
    if tokio::time::timeout(SHUTDOWN_TIMEOUT, drain).await.is_err() {
        tracing::warn!(
            task_count = state.tasks.len(),
            "graceful shutdown timed out"
        );
    }
}

/// Cancels `state.shutdown` on SIGINT or SIGTERM.
pub fn install_signal_handler(state: &AppState) -> std::io::Result<()> {
    let mut terminate = signal::unix::signal(signal::unix::SignalKind::terminate())?;
    let shutdown = state.shutdown.clone();
    tokio::spawn(async move {
        tokio::select! {
            _ = signal::ctrl_c() => {}
            _ = terminate.recv() => {}
        }
        tracing::info!("shutting down");
        shutdown.cancel();
    });
    Ok(())
}
