use std::time::Duration;

use anyhow::{Context, anyhow};
use async_trait::async_trait;
use lettre::{
    Address, AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor,
    message::{Mailbox, header::ContentType},
};
use serde::Serialize;

const SMTP_TIMEOUT: Duration = Duration::from_secs(15);

#[derive(Clone, Serialize)]
pub struct Mail {
    pub to: String,
    pub subject: String,
    pub body: String,
}

#[async_trait]
pub trait Mailer: Send + Sync {
    /// The error is logged, so it must not contain the address or the body.
    async fn send_mail(&self, mail: Mail) -> anyhow::Result<()>;
}

#[derive(clap::Args)]
pub struct SmtpConfig {
    /// Such as smtps://user:password@host, or smtp://user:password@host:587?tls=required.
    #[arg(long, env, hide_env_values = true)]
    pub smtp_url: String,
    /// Sender, such as "Tonaseki <no-reply@example.com>".
    #[arg(long, env)]
    pub mail_from: Mailbox,
}

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    from: Mailbox,
}

impl SmtpMailer {
    pub fn new(config: SmtpConfig) -> anyhow::Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(&config.smtp_url)
            .context("SMTP_URL is not an SMTP URL")?
            .timeout(Some(SMTP_TIMEOUT))
            .build();
        Ok(Self {
            transport,
            from: config.mail_from,
        })
    }
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send_mail(&self, mail: Mail) -> anyhow::Result<()> {
        let recipient = build_address(&mail.to)?;
        let envelope =
            lettre::address::Envelope::new(Some(self.from.email.clone()), vec![recipient.clone()])?;
        let message = Message::builder()
            .envelope(envelope)
            .from(self.from.clone())
            .to(recipient.into())
            .message_id(None)
            .subject(mail.subject)
            .header(ContentType::TEXT_PLAIN)
            .body(mail.body)?;
        // A server's reply text can quote the recipient, so only its status code is reported.
        self.transport
            .send(message)
            .await
            .map_err(|error| match error.status() {
                Some(code) => anyhow!("SMTP server replied with status {code}"),
                None => error.into(),
            })?;
        Ok(())
    }
}

/// Quotes the local part of older carrier addresses (`a..b.@docomo.ne.jp`), as RFC 5321 requires.
fn build_address(email: &str) -> anyhow::Result<Address> {
    let (local_part, domain) = email.rsplit_once('@').context("recipient has no @")?;
    let address = if local_part.split('.').any(str::is_empty) {
        Address::new(format!("\"{local_part}\""), domain)
    } else {
        Address::new(local_part, domain)
    };
    address.context("recipient is not a valid address")
}
