//! The text of every mail, in Japanese and English.

use askama::Template;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{Language, codes::CODE_LIFETIME};
use crate::{
    config::Settings,
    error::{ApiError, ApiResult},
    infrastructure::{
        jobs::{Job, enqueue_job},
        mail::Mail,
    },
    state::AppState,
};

#[derive(Clone, Copy, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Notice {
    PasswordChanged,
    AccountSuspended,
    AccountDeleted,
}

#[derive(Serialize, Deserialize)]
pub struct NoticeMailJob {
    email: String,
    language: Language,
    notice: Notice,
}

enum Content<'a> {
    Code(&'a str),
    Notice(Notice),
}

/// The first line of the rendered text is the subject.
#[derive(Template)]
#[template(path = "mail/ja.txt")]
struct JapaneseMail<'a> {
    content: Content<'a>,
    settings: &'a Settings,
}

#[derive(Template)]
#[template(path = "mail/en.txt")]
struct EnglishMail<'a> {
    content: Content<'a>,
    settings: &'a Settings,
}

/// Reads the address now, so call it before deleting the user.
pub async fn enqueue_notice(
    connection: &mut PgConnection,
    user_id: Uuid,
    notice: Notice,
) -> ApiResult<()> {
    let user = sqlx::query!(
        r#"SELECT email, language AS "language: Language" FROM users WHERE id = $1"#,
        user_id
    )
    .fetch_one(&mut *connection)
    .await?;
    let Some(email) = user.email else {
        return Ok(());
    };
    enqueue_job(
        connection,
        Job::SendNoticeMail(NoticeMailJob {
            email,
            language: user.language,
            notice,
        }),
    )
    .await
}

pub async fn send_notice_mail(state: &AppState, job: &NoticeMailJob) -> ApiResult<()> {
    send_mail(state, &job.email, job.language, Content::Notice(job.notice)).await
}

pub(super) async fn send_code(
    state: &AppState,
    email: &str,
    language: Language,
    code: &str,
) -> ApiResult<()> {
    send_mail(state, email, language, Content::Code(code)).await
}

async fn send_mail(
    state: &AppState,
    email: &str,
    language: Language,
    content: Content<'_>,
) -> ApiResult<()> {
    let settings = &state.settings;
    let text = match language {
        Language::Ja => JapaneseMail { content, settings }.render(),
        Language::En => EnglishMail { content, settings }.render(),
    }
    .map_err(ApiError::internal)?;
    let (subject, body) = text
        .split_once('\n')
        .ok_or_else(|| ApiError::internal("mail template has no subject line"))?;
    let mail = Mail {
        to: email.to_owned(),
        subject: subject.to_owned(),
        body: body.trim().to_owned(),
    };
    state
        .services
        .mailer
        .send_mail(mail)
        .await
        .map_err(|error| ApiError::unavailable("mail server", error))
}
