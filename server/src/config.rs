//! Typed configuration, read from environment variables or the equivalent flags.

use axum::http::HeaderName;

const MIN_SECRET_KEY_LENGTH: usize = 32;

/// Settings that handlers read, whichever services are handed in.
#[derive(Clone, clap::Args)]
pub struct Settings {
    /// Key material for cursors and address hashes; identical on every instance.
    #[arg(long, env, hide_env_values = true)]
    pub secret_key: String,
    /// Operator's name, shown in mail and on the legal pages.
    #[arg(long, env)]
    pub operator_name: String,
    /// Address at which users reach the operator.
    #[arg(long, env)]
    pub contact_email: String,
    /// Header whose last value is the client's IP address, set by a trusted proxy.
    #[arg(long, env)]
    pub client_ip_header: Option<HeaderName>,
}

impl Settings {
    pub fn validate(&self) -> anyhow::Result<()> {
        let length = self.secret_key.len();
        anyhow::ensure!(
            length >= MIN_SECRET_KEY_LENGTH,
            "SECRET_KEY must be at least {MIN_SECRET_KEY_LENGTH} bytes, got {length}"
        );
        Ok(())
    }
}
