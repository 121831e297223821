//! Captures reported content as the reporter can see it.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{ReportTarget, ReportTargetType, can_report_user};
use crate::error::{ApiError, ApiResult};

/// Per sender, so that neither side can push the other's messages out of the snapshot.
const MESSAGE_COUNT_PER_SENDER: i64 = 20;

#[derive(Default, PartialEq, Serialize, Deserialize)]
pub struct Snapshot {
    /// The author's; `None` when the author was already deleted.
    pub nickname: Option<String>,
    /// The bio, the body, or the recruitment's note.
    pub text: String,
    pub favourite_player: Option<String>,
    /// The date and venue of a recruitment.
    pub game: Option<String>,
    /// Only when the reporter is an accepted companion.
    pub meeting_note: Option<String>,
    pub photo_ids: Vec<Uuid>,
    /// The conversation between the reporter and the author, oldest first.
    pub messages: Vec<SnapshotMessage>,
}

#[derive(PartialEq, Serialize, Deserialize)]
pub struct SnapshotMessage {
    pub is_from_author: bool,
    pub body: String,
    pub created_at: DateTime<Utc>,
}

/// The author's id and the content.
type Capture = (Uuid, Snapshot);

/// Fails with `not_found` for a target that is unknown, invisible or the reporter's own.
pub(super) async fn capture_snapshot(
    connection: &mut PgConnection,
    reporter_id: Uuid,
    target: ReportTarget,
    now: DateTime<Utc>,
) -> ApiResult<Capture> {
    let id = target.target_id;
    let capture = match target.target_type {
        ReportTargetType::User => Some(capture_user(connection, reporter_id, id).await?),
        ReportTargetType::Post => capture_post(connection, reporter_id, id).await?,
        ReportTargetType::Comment => capture_comment(connection, reporter_id, id).await?,
        ReportTargetType::Message => capture_message(connection, reporter_id, id).await?,
        ReportTargetType::Recruitment => capture_recruitment(connection, reporter_id, id).await?,
    };
    let build_error = || ApiError::not_found("report target");
    let (author_id, snapshot) = capture.ok_or_else(build_error)?;
    if !can_report_user(connection, reporter_id, author_id, now).await? {
        return Err(build_error());
    }
    let nickname = sqlx::query_scalar!(
        "SELECT nickname FROM profiles WHERE user_id = $1",
        author_id
    )
    .fetch_optional(connection)
    .await?;
    Ok((
        author_id,
        Snapshot {
            nickname,
            ..snapshot
        },
    ))
}

async fn capture_user(
    connection: &mut PgConnection,
    reporter_id: Uuid,
    user_id: Uuid,
) -> ApiResult<Capture> {
    let profile = sqlx::query!(
        "SELECT bio, NULLIF(favourite_player, '') AS favourite_player, photo_ids FROM profiles WHERE user_id = $1",
        user_id,
    )
    .fetch_optional(&mut *connection)
    .await?;
    let snapshot = profile.map_or_else(Snapshot::default, |profile| Snapshot {
        text: profile.bio,
        favourite_player: profile.favourite_player,
        photo_ids: profile.photo_ids,
        ..Snapshot::default()
    });
    let messages = list_messages(connection, reporter_id, user_id, i64::MAX).await?;
    Ok((
        user_id,
        Snapshot {
            messages,
            ..snapshot
        },
    ))
}

async fn capture_post(
    connection: &mut PgConnection,
    reporter_id: Uuid,
    post_id: Uuid,
) -> ApiResult<Option<Capture>> {
    let post = sqlx::query!(
        r#"SELECT author_id AS "author_id!", body AS "body!", photo_id FROM visible_posts($1) WHERE id = $2"#,
        reporter_id,
        post_id,
    );
    Ok(post.fetch_optional(connection).await?.map(|post| {
        let photo_ids = post.photo_id.into_iter().collect();
        (
            post.author_id,
            Snapshot {
                text: post.body,
                photo_ids,
                ..Snapshot::default()
            },
        )
    }))
}

async fn capture_comment(
    connection: &mut PgConnection,
    reporter_id: Uuid,
    comment_id: Uuid,
) -> ApiResult<Option<Capture>> {
    let comment = sqlx::query!(
        r#"SELECT comment.author_id AS "author_id!", comment.body AS "body!"
           FROM visible_comments($1) comment JOIN visible_posts($1) post ON post.id = post_id
           WHERE comment.id = $2"#,
        reporter_id,
        comment_id,
    );
    let comment = comment.fetch_optional(connection).await?;
    Ok(comment.map(|comment| {
        (
            comment.author_id,
            Snapshot {
                text: comment.body,
                ..Snapshot::default()
            },
        )
    }))
}

async fn capture_message(
    connection: &mut PgConnection,
    reporter_id: Uuid,
    message_id: Uuid,
) -> ApiResult<Option<Capture>> {
    let message = sqlx::query!(
        r#"SELECT sender_id, sequence_number, body AS "body!"
           FROM messages JOIN conversations ON conversations.id = conversation_id
           WHERE messages.id = $2 AND $1 IN (user_a, user_b) AND body IS NOT NULL AND NOT hidden"#,
        reporter_id,
        message_id,
    );
    let Some(message) = message.fetch_optional(&mut *connection).await? else {
        return Ok(None);
    };
    let messages = list_messages(
        connection,
        reporter_id,
        message.sender_id,
        message.sequence_number,
    )
    .await?;
    Ok(Some((
        message.sender_id,
        Snapshot {
            text: message.body,
            messages,
            ..Snapshot::default()
        },
    )))
}

async fn capture_recruitment(
    connection: &mut PgConnection,
    reporter_id: Uuid,
    recruitment_id: Uuid,
) -> ApiResult<Option<Capture>> {
    let recruitment = sqlx::query!(
        r#"SELECT owner_id AS "owner_id!", note AS "note!", to_char(date, 'YYYY/MM/DD ') || venue AS game,
                  (SELECT meeting_note FROM applications
                   WHERE recruitment_id = $2 AND applicant_id = $1 AND state = 'accepted') AS meeting_note
           FROM visible_recruitments($1) WHERE id = $2"#,
        reporter_id,
        recruitment_id,
    );
    Ok(recruitment
        .fetch_optional(connection)
        .await?
        .map(|recruitment| {
            let snapshot = Snapshot {
                text: recruitment.note,
                game: recruitment.game,
                meeting_note: recruitment.meeting_note,
                ..Snapshot::default()
            };
            (recruitment.owner_id, snapshot)
        }))
}

async fn list_messages(
    connection: &mut PgConnection,
    reporter_id: Uuid,
    author_id: Uuid,
    last_sequence_number: i64,
) -> ApiResult<Vec<SnapshotMessage>> {
    let messages = sqlx::query_as!(
        SnapshotMessage,
        r#"SELECT sender = $2 AS "is_from_author!", body AS "body!", message.created_at
           FROM conversations, unnest(ARRAY[user_a, user_b]) sender, LATERAL (
               SELECT * FROM messages
               WHERE conversation_id = conversations.id AND sender_id = sender
                   AND sequence_number <= $3 AND body IS NOT NULL
               ORDER BY sequence_number DESC LIMIT $4
           ) message
           WHERE user_a = least($1::uuid, $2::uuid) AND user_b = greatest($1::uuid, $2::uuid)
           ORDER BY sequence_number"#,
        reporter_id,
        author_id,
        last_sequence_number,
        MESSAGE_COUNT_PER_SENDER,
    );
    Ok(messages.fetch_all(connection).await?)
}
