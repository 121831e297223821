use std::sync::Mutex;

use async_trait::async_trait;
use tonaseki::infrastructure::mail::{Mail, Mailer};

/// Keeps mail in memory, and logs it so that a developer can read a sign-in code.
#[derive(Default)]
pub struct CapturedMail(Mutex<Vec<Mail>>);

impl CapturedMail {
    /// Newest first; every recipient when `to` is `None`.
    pub fn list_mail(&self, to: Option<&str>) -> Vec<Mail> {
        let mails = self.0.lock().unwrap();
        mails
            .iter()
            .rev()
            .filter(|mail| to.is_none_or(|to| mail.to == to))
            .cloned()
            .collect()
    }
}

#[async_trait]
impl Mailer for CapturedMail {
    async fn send_mail(&self, mail: Mail) -> anyhow::Result<()> {
        tracing::info!(
            to = mail.to,
            first_line = mail.body.lines().next(),
            "captured mail"
        );
        self.0.lock().unwrap().push(mail);
        Ok(())
    }
}
