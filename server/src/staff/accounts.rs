//! Staff accounts and the `create-staff` command.

use anyhow::Context;
use chrono::{DateTime, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use crate::{
    auth::{hash_secret, parse_email},
    infrastructure::keys::generate_token,
    text::parse_text,
    validation::validate_field,
};

const MAX_NAME_LENGTH: usize = 40;

#[derive(clap::Args)]
pub struct CreateStaffArguments {
    /// The address to sign in with
    #[arg(long)]
    email: String,
    /// The name shown in the audit log
    #[arg(long)]
    name: String,
    /// Replace the name and password of an existing account and revoke its sessions
    #[arg(long)]
    replace: bool,
}

/// Generates the password and prints it once.
pub async fn run_create_staff_command(
    pool: &PgPool,
    now: DateTime<Utc>,
    arguments: CreateStaffArguments,
) -> anyhow::Result<()> {
    let email = validate_field("--email", parse_email(&arguments.email))?;
    let name = validate_field("--name", parse_text(&arguments.name, 1..=MAX_NAME_LENGTH))?;
    let password = generate_token();
    if arguments.replace {
        replace_staff_account(pool, &email, &name, &password).await?;
    } else {
        create_staff_account(pool, &email, &name, &password, now).await?;
    }
    println!("Sign in at /staff\nemail: {email}\npassword: {password}");
    Ok(())
}

pub async fn create_staff_account(
    pool: &PgPool,
    email: &str,
    name: &str,
    password: &str,
    now: DateTime<Utc>,
) -> anyhow::Result<()> {
    let result = sqlx::query!(
        "INSERT INTO staff_accounts (id, email, name, password_hash, created_at)
         VALUES ($1, $2, $3, $4, $5) ON CONFLICT (email) DO NOTHING",
        Uuid::new_v4(),
        email,
        name,
        hash_secret(password.to_owned()).await?,
        now,
    )
    .execute(pool)
    .await
    .context("cannot store the staff account; on a new database, run `tonaseki migrate` first")?;
    anyhow::ensure!(
        result.rows_affected() == 1,
        "a staff account with this --email exists; pass --replace to reset its password"
    );
    Ok(())
}

async fn replace_staff_account(
    pool: &PgPool,
    email: &str,
    name: &str,
    password: &str,
) -> anyhow::Result<()> {
    let password_hash = hash_secret(password.to_owned()).await?;
    let mut transaction = pool.begin().await?;
    let staff_id = sqlx::query_scalar!(
        "UPDATE staff_accounts SET name = $2, password_hash = $3 WHERE email = $1 RETURNING id",
        email,
        name,
        password_hash,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .context("--replace requires an existing staff account with this --email")?;
    sqlx::query!("DELETE FROM staff_sessions WHERE staff_id = $1", staff_id)
        .execute(&mut *transaction)
        .await?;
    Ok(transaction.commit().await?)
}
