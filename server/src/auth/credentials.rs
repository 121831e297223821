//! Parsing and hashing of addresses, passwords and codes.

use std::sync::LazyLock;

use argon2::{
    Argon2,
    password_hash::{PasswordHasher, PasswordVerifier, phc::PasswordHash},
};
use regex::Regex;

use crate::{
    error::{ApiError, ApiResult, FieldErrorCode},
    infrastructure::cpu_pool::run_cpu_task,
    text::build_lookup_key,
    validation::InvalidValue,
};

const MAX_EMAIL_BYTES: usize = 254;
const MIN_PASSWORD_LENGTH: usize = 8;
const MAX_PASSWORD_LENGTH: usize = 128;
pub(super) const CODE_LENGTH: usize = 6;

/// Dots may appear anywhere in the local part, as they do in older Japanese carrier addresses.
static EMAIL_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"^[a-z0-9.!#$%&'*+/=?^_`{|}~-]{1,64}@([a-z0-9]([a-z0-9-]{0,61}[a-z0-9])?\.)+[a-z][a-z0-9-]{0,61}[a-z0-9]$")
        .expect("EMAIL_PATTERN is a valid pattern")
});

pub fn parse_email(input: &str) -> Result<String, InvalidValue> {
    let email = build_lookup_key(input);
    if email.len() > MAX_EMAIL_BYTES || !EMAIL_PATTERN.is_match(&email) {
        return Err(InvalidValue::new(
            FieldErrorCode::InvalidEmail,
            "must be an e-mail address",
        ));
    }
    Ok(email)
}

/// Checks the length only; a password is never normalized.
pub(super) fn parse_password(password: String) -> Result<String, InvalidValue> {
    let length = password.chars().count();
    let code = match length {
        ..MIN_PASSWORD_LENGTH => FieldErrorCode::TooShort,
        MIN_PASSWORD_LENGTH..=MAX_PASSWORD_LENGTH => return Ok(password),
        _ => FieldErrorCode::TooLong,
    };
    let reason = format!(
        "length must be {MIN_PASSWORD_LENGTH}..={MAX_PASSWORD_LENGTH} characters, got {length}"
    );
    Err(InvalidValue::new(code, reason))
}

pub(super) fn parse_code(input: &str) -> Result<String, InvalidValue> {
    let code = build_lookup_key(input).replace('-', "");
    if code.len() != CODE_LENGTH || !code.bytes().all(|byte| byte.is_ascii_digit()) {
        return Err(InvalidValue::new(
            FieldErrorCode::InvalidCode,
            format!("must be {CODE_LENGTH} digits"),
        ));
    }
    Ok(code)
}

pub async fn hash_secret(secret: String) -> ApiResult<String> {
    let hash = run_cpu_task(move || Argon2::default().hash_password(secret.as_bytes())).await?;
    Ok(hash.map_err(ApiError::internal)?.to_string())
}

/// Does the same work when `hash` is `None`, so that timing does not reveal whether an account exists.
pub(super) async fn verify_secret(secret: String, hash: Option<&str>) -> ApiResult<bool> {
    let Some(hash) = hash else {
        hash_secret(secret).await?;
        return Ok(false);
    };
    let hash = PasswordHash::new(hash).map_err(ApiError::internal)?;
    run_cpu_task(move || {
        Argon2::default()
            .verify_password(secret.as_bytes(), &hash)
            .is_ok()
    })
    .await
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn parse_code_reads_full_width_digits_and_spaces() {
        assert_eq!(parse_code("０１２３４５ ").unwrap(), "012345");
    }

    #[test]
    fn parse_email_folds_width_and_case() {
        assert_eq!(
            parse_email(" Ｍｉｏ＠Example.JP ").unwrap(),
            "mio@example.jp"
        );
    }

    #[test]
    fn parse_email_accepts_carrier_dots() {
        assert_eq!(
            parse_email("a..b.@docomo.example").unwrap(),
            "a..b.@docomo.example"
        );
    }

    #[test]
    fn parse_email_rejects_a_second_header_line() {
        assert!(parse_email("a@example.jp\r\nBcc: b@example.jp").is_err());
    }
}
