//! Password comparison within failure limits, for users and for staff.

use std::net::IpAddr;

use super::credentials::verify_secret;
use crate::{error::ApiResult, infrastructure::attempt_limits::AttemptLimit, state::AppState};

pub struct PasswordLimits {
    pub per_address: AttemptLimit,
    pub per_ip: AttemptLimit,
}

impl PasswordLimits {
    /// Returns whether `password` matches `password_hash`, or fails with `rate_limited`.
    pub async fn verify_password(
        &self,
        state: &AppState,
        email: &str,
        client_ip: IpAddr,
        password: String,
        password_hash: Option<&str>,
    ) -> ApiResult<bool> {
        let email_hash = state.keys.hash_identifier(email);
        let ip_hash = state.keys.hash_identifier(&client_ip.to_string());

        let mut transaction = state.pool.begin().await?;
        self.per_address
            .record_attempt(&mut transaction, &email_hash, state.now())
            .await?;
        self.per_ip
            .record_attempt(&mut transaction, &ip_hash, state.now())
            .await?;
        transaction.commit().await?;

        let is_correct = verify_secret(password, password_hash).await?;
        if is_correct {
            let mut connection = state.pool.acquire().await?;
            self.per_address
                .reset_attempts(&mut connection, &email_hash)
                .await?;
            self.per_ip
                .refund_attempt(&mut connection, &ip_hash)
                .await?;
        }
        Ok(is_correct)
    }
}
